import { type Address, type Estimate } from '@luggage/core';
import { readBag } from '../../../data/bag-draft';
import { useEstimate } from '../../../data/estimates';
import { deadlineOfLeg, type LegDraft } from '../../../data/legs';
import type { Loadable } from '../../../data/loadable';

export interface Shipment {
  trip: LegDraft;
  from: Address | undefined;
  to: Address | undefined;
}

/** Prices a leg on the given days, or on the `best` days for its deadline. No days asks for nothing. */
export function useDayEstimate({ trip, from, to }: Shipment, days: string[] | 'best'): Loadable<Estimate> {
  const parcels = trip.bags.flatMap((bag) => readBag(bag).parcel ?? []);
  const ready = from && to && parcels.length > 0 && days.length > 0;
  return useEstimate(
    ready
      ? {
          body: {
            fromZip: from.zip,
            toZip: to.zip,
            fromKind: from.kind,
            toKind: to.kind,
            fromState: from.state,
            parcels,
            collection: trip.collection.method,
            needBy: deadlineOfLeg(trip),
            shipDates: days === 'best' ? null : days,
          },
        }
      : null,
  );
}
