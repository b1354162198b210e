import { shipDateOf } from '@luggage/core';
import { referenceFor } from '../../checkout/procedure';
import type { LabelRequest } from '../../ports/carrier';
import { bagOf, type Agreement } from '../trips/agreement';

/** One for each of the trip's parcels. */
export function labelRequestsOf(
  attemptId: string,
  tripReference: string,
  agreement: Agreement,
): LabelRequest[] {
  const { from, to, holdFor, serviceCode, collection, parcels } = agreement;
  return parcels.map((parcel) => ({
    reference: referenceFor(attemptId, `label${parcel.position}`),
    parcel: bagOf(parcel),
    position: parcel.position,
    // Bags keep their numbers, so the highest stands for the count.
    parcelCount: Math.max(...parcels.map(({ position }) => position)),
    tripReference,
    from,
    to,
    holdFor,
    serviceCode,
    shipDate: shipDateOf(collection),
    collection: collection.collection,
  }));
}
