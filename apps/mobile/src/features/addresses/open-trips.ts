import type { Address, PostalAddress, Trip } from '@luggage/core';
import { useEffect } from 'react';
import { useTrips } from '../../data/trips';

export interface TripEnd {
  trip: Trip;
  end: 'from' | 'to';
}

const SHIPPED_BY = [
  'name',
  'company',
  'line1',
  'line2',
  'city',
  'state',
  'zip',
  'phone',
  'phoneExtension',
  'kind',
] as const;

/** Whether a trip's own copy no longer matches the saved address. */
export function isOutdated({ trip, end }: TripEnd, saved: PostalAddress): boolean {
  return SHIPPED_BY.some((field) => trip[end][field] !== saved[field]);
}

/** The open trips that were booked from or to a saved address. */
export function useOpenTrips(address: Address | undefined): TripEnd[] {
  const { data = [], hasMore, loadingMore, failure, loadMore } = useTrips('active');
  const needsMore = !!address && hasMore && !loadingMore && !failure;
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, loadMore]);
  return data.flatMap((trip) =>
    (['from', 'to'] as const)
      .filter((end) => trip[`${end}AddressId`] === address?.id)
      .map((end) => ({ trip, end })),
  );
}
