import {
  dropoffLocationSchema,
  pickupSpot,
  type Address,
  type CollectionInput,
  type Trip,
} from '@luggage/core';
import { z } from 'zod';

/** How the bags reach the carrier. Both ways keep their answers, so switching between them loses nothing. */
export const collectionDraftSchema = z.object({
  method: z.enum(['pickup', 'dropoff']),
  date: z.string().nullable(),
  /** The day is the app's suggestion, so it moves with the recommendation. */
  dateSuggested: z.boolean(),
  readyTime: z.string(),
  closeTime: z.string(),
  spot: pickupSpot.nullable(),
  note: z.string(),
  location: dropoffLocationSchema.nullable(),
  noPrinter: z.boolean(),
  /** The From address that the spot, note and location belong to. */
  addressId: z.string().nullable(),
});
export type CollectionDraft = z.infer<typeof collectionDraftSchema>;

export const EMPTY_COLLECTION: CollectionDraft = {
  method: 'pickup',
  date: null,
  dateSuggested: false,
  readyTime: '09:00',
  closeTime: '17:00',
  spot: null,
  note: '',
  location: null,
  noPrinter: false,
  addressId: null,
};

/** The collection fields of a quote or a reschedule; null until a day is chosen. */
export function toCollectionInput(draft: CollectionDraft): CollectionInput | null {
  if (draft.date === null) return null;
  if (draft.method === 'dropoff') {
    return {
      collection: 'dropoff',
      shipDate: draft.date,
      location: draft.location && { id: draft.location.id, zip: draft.location.zip },
      noPrinter: draft.noPrinter,
    };
  }
  return {
    collection: 'pickup',
    pickupDate: draft.date,
    readyTime: draft.readyTime,
    closeTime: draft.closeTime,
    pickupSpot: draft.spot,
    driverNote: draft.note.trim() || null,
  };
}

export function withShipDate(draft: CollectionDraft, date: string): CollectionDraft {
  return { ...draft, date, dateSuggested: false };
}

export function withoutAddress(draft: CollectionDraft): CollectionDraft {
  return { ...draft, addressId: null, spot: null, note: '', location: null };
}

/** Another From address brings its own spot and note: a gate code must never follow the traveller elsewhere. */
export function withFromAddress(draft: CollectionDraft, address: Address): CollectionDraft {
  if (draft.addressId === address.id) return draft;
  const { id: addressId, pickupSpot: spot, driverNote } = address;
  return { ...draft, addressId, spot, note: driverNote ?? '', location: null };
}

export function collectionOfTrip(trip: Trip): CollectionDraft {
  return {
    method: trip.collection,
    date: trip.shipDate,
    dateSuggested: false,
    readyTime: trip.readyTime ?? EMPTY_COLLECTION.readyTime,
    closeTime: trip.closeTime ?? EMPTY_COLLECTION.closeTime,
    spot: trip.pickupSpot,
    note: trip.driverNote ?? '',
    location: trip.dropoffLocation,
    noPrinter: trip.noPrinter,
    addressId: trip.fromAddressId,
  };
}
