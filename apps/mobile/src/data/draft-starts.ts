import type { PostalAddress, Trip } from '@luggage/core';
import { nanoid } from '@reduxjs/toolkit';
import { type BagValues, bagValuesOf } from './bag-draft';
import { type CollectionDraft, collectionOfTrip, EMPTY_COLLECTION } from './collection-draft';
import { type Door, type Draft, EMPTY_DRAFT, NO_HOLD } from './draft-schema';

// Each of these makes a whole draft. `useStartDraft` puts it in place of the current one, and opens its `step`.

export function doorOf({ line1, line2, zip }: PostalAddress): Door {
  return { line1, line2, zip };
}

interface Estimate {
  fromZip: string;
  toZip: string;
  bags: BagValues[];
  collection: CollectionDraft['method'];
  needBy: string | null;
  /** null leaves the day, or the service, to the recommendation. */
  shipDate: string | null;
  serviceCode: string | null;
}

export function draftFromEstimate(estimate: Estimate): Draft {
  const { fromZip, toZip, bags, collection, needBy, shipDate, serviceCode } = estimate;
  return {
    ...EMPTY_DRAFT,
    zips: { from: fromZip.slice(0, 5), to: toZip.slice(0, 5) },
    bags: bags.map((bag) => ({ ...bag, key: nanoid() })),
    collection: { ...EMPTY_COLLECTION, method: collection, date: shipDate },
    needBy,
    serviceCode,
  };
}

/** The same addresses, bags and way of collection, on a day still to be chosen. */
export function draftToShipAgain(trip: Trip): Draft {
  const removed = (status: string | null): boolean => status === 'voided' && trip.status !== 'cancelled';
  return {
    ...EMPTY_DRAFT,
    fromAddressId: trip.fromAddressId,
    toAddressId: trip.toAddressId,
    bags: trip.parcels
      .filter(({ status }) => !removed(status))
      .map((parcel) => ({ ...bagValuesOf(parcel), key: parcel.id })),
    collection: { ...EMPTY_COLLECTION, method: trip.collection, noPrinter: trip.noPrinter },
    step: 'Collection',
  };
}

export function draftOfReturn(trip: Trip): Draft {
  return {
    ...draftToShipAgain(trip),
    fromAddressId: trip.toAddressId,
    toAddressId: trip.fromAddressId,
    // A return has no return of its own, so its way back is a new trip.
    returnOf: trip.returnOf ? null : trip.id,
  };
}

/** A new trip with all of this one's answers, its dates included: for one that was cancelled. */
export function draftCopyOf(trip: Trip): Draft {
  return {
    ...draftToShipAgain(trip),
    doors: { from: doorOf(trip.from), to: doorOf(trip.to) },
    holdFor: trip.holdFor ? { wanted: true, ...trip.holdFor } : NO_HOLD,
    needBy: trip.needBy,
    collection: collectionOfTrip(trip),
    serviceCode: trip.serviceCode,
    returnOf: trip.returnOf,
    copyTo: trip.copyTo.filter(({ stopped }) => !stopped).map(({ email, labels }) => ({ email, labels })),
    step: 'FromTo',
  };
}

/** Changes a scheduled trip, or decides one whose booking failed. The schedule stands until Review's button is tapped. */
export function draftOfScheduled(trip: Trip): Draft {
  const { promoCode: code, discountCents, taxCents, totalCents } = trip;
  return {
    ...draftCopyOf(trip),
    scheduledTripId: trip.id,
    // Priced for no quote yet, so Review applies it afresh.
    promo: code ? { code, discountCents, taxCents, totalCents, quoteId: '' } : null,
    paymentMethodRef: trip.paymentMethodRef ?? '',
    step: trip.failure ? 'Rates' : 'FromTo',
  };
}
