import { useTrip, useTrips } from '../../data/trips';
import type { Option } from '../../kit/option';
import { tripRoute } from '../../components/trip-text';

export const NO_TRIP = 'none';

/** What a message can be about: the trip that the user came from, their recent ones, or none. */
export function useTripTopics(cameFrom: string | undefined): Option<string>[] {
  const trips = [
    useTrip(cameFrom).data ?? [],
    useTrips('active').data ?? [],
    useTrips('past').data ?? [],
  ].flat();
  const labels = new Map(
    trips.map((trip) => [trip.id, [trip.reference, tripRoute(trip)].filter(Boolean).join(' · ')]),
  );
  return [
    { value: NO_TRIP, label: 'No particular trip' },
    ...Array.from(labels, ([value, label]) => ({ value, label })),
  ];
}
