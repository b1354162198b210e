// New estimates and lateness. Only the carrier knows its business days: they are those that it gives rates for.
import { addDays, daysBetween } from '@luggage/core';
import type { Rates } from '../../ports/carrier';
import type { Services } from '../../services';
import { bagOf } from '../trips/agreement';
import { dayAtDestination, delayedHandover, isUnderWay } from '../trips/progress';
import { liveParcels, type StoredTrip } from '../trips/queries';
import type { TripRow } from '../trips/tables';

/** So many days in a row hold a business day, whatever the carrier's calendar. */
const SURE_DAYS = 5;

export interface Timing {
  /** For bags that were handed over after their ship day. */
  newDates: Pick<TripRow, 'shipDate' | 'estDeliveryDate'> | null;
  isLate: boolean;
}

async function firstBusinessDay(
  { carrier }: Services,
  trip: StoredTrip,
  from: string,
): Promise<Rates['days'][number] | undefined> {
  const rated = await carrier.quote({
    from: trip.from,
    to: trip.to,
    parcels: liveParcels(trip).map(bagOf),
    collection: 'dropoff',
    shipDates: Array.from({ length: SURE_DAYS }, (_, days) => addDays(from, days)),
    deadline: null,
  });
  return rated.state === 'done' ? rated.value.days[0] : undefined;
}

async function datesFrom(
  services: Services,
  trip: StoredTrip,
  shipDate: string,
): Promise<Timing['newDates']> {
  const day = await firstBusinessDay(services, trip, shipDate);
  const rate = day?.services.find(({ serviceCode }) => serviceCode === trip.serviceCode);
  return rate ? { shipDate, estDeliveryDate: rate.estDeliveryDate } : null;
}

async function isBusinessDayPast(services: Services, trip: StoredTrip): Promise<boolean> {
  const today = dayAtDestination(trip, services.clock.now());
  const daysPast = daysBetween(trip.estDeliveryDate, today);
  const handedOver = delayedHandover(trip);
  // The carrier has given no new estimate, so the old one is moved by the delay.
  if (handedOver) return daysPast - daysBetween(trip.shipDate, handedOver) >= SURE_DAYS;
  if (daysPast <= 0 || daysPast >= SURE_DAYS) return daysPast > 0;
  const next = await firstBusinessDay(services, trip, addDays(trip.estDeliveryDate, 1));
  return next !== undefined && next.shipDate <= today;
}

/** With no transaction open, and just after the carrier has answered for every bag. */
export async function timingOf(services: Services, trip: StoredTrip): Promise<Timing> {
  const handedOver = delayedHandover(trip);
  const newDates = handedOver ? await datesFrom(services, trip, handedOver) : null;
  const canTurnLate = liveParcels(trip).some((bag) => isUnderWay(bag) && !bag.late);
  return { newDates, isLate: canTurnLate && (await isBusinessDayPast(services, { ...trip, ...newDates })) };
}
