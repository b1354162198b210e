import { quotedTripSchema, quoteRoutes } from '@luggage/core';
import { z } from 'zod';
import { bagDraftSchema } from './bag-draft';
import { collectionDraftSchema, EMPTY_COLLECTION } from './collection-draft';
import { WIZARD_STEPS } from './navigation';

export const LEGS = ['outbound', 'return'] as const;
export type Leg = (typeof LEGS)[number];

/** What each leg of a round trip decides for itself. */
const legChoicesSchema = z.object({
  bags: z.array(bagDraftSchema),
  collection: collectionDraftSchema,
  /** The latest quote, the request that it answers, and when it came by this device's clock. */
  rates: z.object({ request: z.string(), answer: quotedTripSchema, receivedAt: z.number() }).nullable(),
  /** The traveller's own pick. While it is null, the recommendation is followed. */
  serviceCode: z.string().nullable(),
  /** The delivery date that the traveller accepted although it is after the deadline. */
  acceptedLateDate: z.string().nullable(),
  copyTo: z.array(z.object({ email: z.string(), labels: z.boolean() })),
});
export type LegChoices = z.infer<typeof legChoicesSchema>;

const returnLegSchema = legChoicesSchema.extend({
  /** null: the same as on the way out. */
  bags: legChoicesSchema.shape.bags.nullable(),
});

const door = z.object({ line1: z.string(), line2: z.string().nullable(), zip: z.string() }).nullable();
export type Door = z.infer<typeof door>;

/**
 * The trip being put together in the wizard: the way out, and the way back if there is one. A stored draft that
 * does not fit is dropped, so a new field needs a line in `upgrade.ts`.
 */
export const draftSchema = legChoicesSchema.extend({
  fromAddressId: z.string().nullable(),
  toAddressId: z.string().nullable(),
  /** Where those addresses were when the answers that belong to them were given. */
  doors: z.object({ from: door, to: door }),
  /** From an estimate, to find a saved address or to begin a new one. */
  zips: z.object({ from: z.string(), to: z.string() }).nullable(),
  holdFor: z.object({ wanted: z.boolean(), guestName: z.string(), arrivalDate: z.string().nullable() }),
  needBy: z.string().nullable(),
  returnLeg: returnLegSchema.nullable(),
  /** The booked or scheduled trip that this one brings back. */
  returnOf: z.string().nullable(),
  /** The day the traveller heads home, for either kind of return. */
  headsHomeOn: z.string().nullable(),
  /** The scheduled trip that this draft changes. */
  scheduledTripId: z.string().nullable(),
  promoText: z.string(),
  /** The applied code, and what it makes of each leg's quote. */
  promo: quoteRoutes.tryPromo.response
    .extend({ quoteId: z.string(), returnQuoteId: z.string().optional() })
    .nullable(),
  acceptedTerms: z.boolean(),
  paymentMethodRef: z.string(),
  /** Where the traveller left off. */
  step: z.enum(WIZARD_STEPS),
  /** The leg whose part of a step is on show. */
  shownLeg: z.enum(LEGS),
  /** The earlier step that must put something right, and what. */
  sentBack: z.object({ step: z.enum(WIZARD_STEPS), message: z.string() }).nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_LEG: LegChoices = {
  bags: [],
  collection: EMPTY_COLLECTION,
  rates: null,
  serviceCode: null,
  acceptedLateDate: null,
  copyTo: [],
};

export const NO_HOLD: Draft['holdFor'] = { wanted: false, guestName: '', arrivalDate: null };

export const EMPTY_DRAFT: Draft = {
  ...EMPTY_LEG,
  fromAddressId: null,
  toAddressId: null,
  doors: { from: null, to: null },
  zips: null,
  holdFor: NO_HOLD,
  needBy: null,
  returnLeg: null,
  returnOf: null,
  headsHomeOn: null,
  scheduledTripId: null,
  promoText: '',
  promo: null,
  acceptedTerms: false,
  paymentMethodRef: '',
  step: 'FromTo',
  shownLeg: 'outbound',
  sentBack: null,
};
