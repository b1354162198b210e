import { LIMITS, PAYMENT_METHODS, quotedTripSchema, quoteRoutes, type Trip } from '@luggage/core';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { type BagDraft, bagDraftSchema, type BagValues, bagValuesOf, freeNickname } from './bag-draft';
import { type CollectionDraft, collectionDraftSchema, EMPTY_COLLECTION } from './collection-draft';
import { WIZARD_STEPS } from './navigation';

/** The trip being put together in the wizard. A stored draft that does not fit this is dropped. */
export const draftSchema = z.object({
  fromAddressId: z.string().nullable(),
  toAddressId: z.string().nullable(),
  holdFor: z.object({ wanted: z.boolean(), guestName: z.string(), arrivalDate: z.string().nullable() }),
  needBy: z.string().nullable(),
  bags: z.array(bagDraftSchema),
  collection: collectionDraftSchema,
  /** The latest quote, the request that it answers, and when it came by this device's clock. */
  rates: z.object({ request: z.string(), answer: quotedTripSchema, receivedAt: z.number() }).nullable(),
  serviceCode: z.string().nullable(),
  /** The delivery date that the traveller accepted although it is after `needBy`. */
  acceptedLateDate: z.string().nullable(),
  promoText: z.string(),
  /** The applied code, and what it makes of one quote. */
  promo: quoteRoutes.tryPromo.response.extend({ quoteId: z.string() }).nullable(),
  acceptedTerms: z.boolean(),
  paymentMethodRef: z.string(),
  /** Why the server sent the traveller back to a step. */
  setback: z.object({ step: z.enum(WIZARD_STEPS), message: z.string() }).nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

const initialState: Draft = {
  fromAddressId: null,
  toAddressId: null,
  holdFor: { wanted: false, guestName: '', arrivalDate: null },
  needBy: null,
  bags: [],
  collection: EMPTY_COLLECTION,
  rates: null,
  serviceCode: null,
  acceptedLateDate: null,
  promoText: '',
  promo: null,
  acceptedTerms: false,
  paymentMethodRef: PAYMENT_METHODS[0].ref,
  setback: null,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged(draft, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(draft, payload);
    },
    draftCleared: () => initialState,
    /** Copies a trip's addresses, bags and way of collection. Its dates are left for the traveller to choose. */
    draftFromTrip(_draft, { payload: { trip, reversed } }: PayloadAction<{ trip: Trip; reversed: boolean }>) {
      return {
        ...initialState,
        fromAddressId: reversed ? trip.toAddressId : trip.fromAddressId,
        toAddressId: reversed ? trip.fromAddressId : trip.toAddressId,
        bags: trip.parcels.map((parcel) => ({ ...bagValuesOf(parcel), key: parcel.id })),
        collection: { ...EMPTY_COLLECTION, method: trip.collection },
      };
    },
    collectionChanged(draft, { payload }: PayloadAction<CollectionDraft>) {
      draft.collection = payload;
    },
    bagAdded: {
      prepare: (bag: BagValues) => ({ payload: { ...bag, key: nanoid() } }),
      reducer(draft, { payload }: PayloadAction<BagDraft>) {
        if (draft.bags.length >= LIMITS.parcelsPerTrip) return;
        draft.bags.push({ ...payload, nickname: freeNickname(payload.nickname, draft.bags) });
      },
    },
    bagChanged(draft, { payload }: PayloadAction<Partial<BagDraft> & { key: string }>) {
      draft.bags = draft.bags.map((bag) => (bag.key === payload.key ? { ...bag, ...payload } : bag));
    },
    bagRemoved(draft, { payload }: PayloadAction<string>) {
      draft.bags = draft.bags.filter((bag) => bag.key !== payload);
    },
  },
});

export const {
  draftChanged,
  draftCleared,
  draftFromTrip,
  collectionChanged,
  bagAdded,
  bagChanged,
  bagRemoved,
} = draftSlice.actions;
