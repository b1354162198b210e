// What a booked trip's scans and the calendar say of it.
import { addDays, addMinutes, dateIn, instantAt, isActiveTrip } from '@luggage/core';
import { locateZip } from '@luggage/core/zips';
import { currentPickup, liveParcels, type StoredParcel, type StoredTrip } from './queries';
import type { PickupRow, TripRow } from './tables';

/** Counted from the latest ship day, with nothing scanned. */
const WARNING_DAY = 23;
export const CANCELLING_DAY = 30;
const NOTICE_MINUTES = 7 * 24 * 60;
const EARLY_DRIVER_MINUTES = 60;

export function isUnderWay({ status }: Pick<StoredParcel, 'status'>): boolean {
  return status === 'in_transit' || status === 'out_for_delivery' || status === 'exception';
}

/** A bag whose first scan lies outside the window reached the carrier in some other way. */
export function wasCollected({ parcels, timeZone }: StoredTrip, pickup: PickupRow): boolean {
  const opens = addMinutes(instantAt(pickup.date, pickup.readyTime, timeZone), -EARLY_DRIVER_MINUTES);
  const closes = instantAt(pickup.date, pickup.closeTime, timeZone);
  return parcels.some(
    ({ id, firstScanAt: at }) => pickup.parcelIds.includes(id) && at !== null && at >= opens && at <= closes,
  );
}

export function isPickupMissed(trip: StoredTrip): boolean {
  return currentPickup(trip)?.outcome === 'missed' && trip.status === 'labeled';
}

/** The latest day on which the carrier took over one of the bags. */
export function handoverDay(trip: StoredTrip): string | null {
  const times = liveParcels(trip).flatMap(({ firstScanAt }) => firstScanAt?.getTime() ?? []);
  return times.length > 0 ? dateIn(new Date(Math.max(...times)), trip.timeZone) : null;
}

/** That day, if the stored estimate still counts from an earlier one. */
export function delayedHandover(trip: StoredTrip): string | null {
  const day = handoverDay(trip);
  return day && day > trip.shipDate ? day : null;
}

export function dayAtDestination({ to, timeZone }: TripRow, now: Date): string {
  return dateIn(now, locateZip(to.zip)?.timeZone ?? timeZone);
}

/** `null` while it cannot come true. */
export function estimateOf(trip: StoredTrip, now: Date): string | null {
  if (!isActiveTrip(trip.status)) return trip.estDeliveryDate;
  const missedItsDay = trip.status === 'labeled' && !trip.handoverCheckAt;
  const hasPassed = dayAtDestination(trip, now) > trip.estDeliveryDate;
  return missedItsDay || hasPassed || delayedHandover(trip) ? null : trip.estDeliveryDate;
}

export function warningMoment({ shipDate, timeZone }: TripRow): Date {
  return instantAt(addDays(shipDate, WARNING_DAY), '00:00', timeZone);
}

/** `null` unless the traveller was warned. A scan ends the warning, and so does a later ship day. */
export function cancellingMoment(trip: TripRow): Date | null {
  const { status, warnedAt, shipDate, timeZone } = trip;
  if (status !== 'labeled' || !warnedAt || warnedAt < warningMoment(trip)) return null;
  const onTheDay = instantAt(addDays(shipDate, CANCELLING_DAY), '00:00', timeZone);
  const afterNotice = addMinutes(warnedAt, NOTICE_MINUTES);
  afterNotice.setUTCSeconds(0, 0);
  return afterNotice > onTheDay ? afterNotice : onTheDay;
}
