import type { Trip } from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import { useOnline } from '../../data/connection';
import { selectTrip } from '../../data/known-trips';
import type { Loadable } from '../../data/loadable';
import { useAppSelector } from '../../data/store';
import { todayOf } from '../../data/trip-state';
import { useTrip } from '../../data/trips';

const POLL_MS = 2_000;

function isSettling(trip: Trip): boolean {
  const { activity, labelMail, refund, booksOn, failure, pickupCancelPending } = trip;
  const booksNow = booksOn !== null && !failure && booksOn <= todayOf(trip);
  return (
    activity !== null ||
    booksNow ||
    pickupCancelPending ||
    labelMail?.state === 'sending' ||
    refund?.state === 'pending'
  );
}

/** A trip that reloads by itself while the server is working on it, or while its state is `inDoubt`. */
export function useFollowedTrip(tripId: string | null | undefined, inDoubt: boolean): Loadable<Trip> {
  const settling = useAppSelector((state) => {
    const trip = selectTrip(state, tripId);
    return trip !== undefined && isSettling(trip);
  });
  const focused = useIsFocused();
  const online = useOnline();
  return useTrip(tripId, { pollMs: focused && online && (settling || inDoubt) ? POLL_MS : 0 });
}
