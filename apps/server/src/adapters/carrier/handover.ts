import { addMinutes, instantAt } from '@luggage/core';
import type { LabelRecord, PickupRecord } from './tables';
import { TARIFF } from './tariff';

/** When the carrier first scans a parcel. */
export interface Handover {
  collection: 'pickup' | 'dropoff';
  date: string;
  at: Date;
}

const MINUTES_INTO_WINDOW = 60;
const MINUTES_AFTER_LAST_DROPOFF = 20;

function standingAt(instant: Date, pickups: PickupRecord[]): PickupRecord | undefined {
  return pickups.findLast(
    ({ createdAt, cancelledAt }) => createdAt <= instant && (!cancelledAt || cancelledAt > instant),
  );
}

/**
 * `pickups` are those that name the label, oldest first. A driver comes for the one that stands at its own
 * hour, so cancelling or replacing it afterwards does not take back a scan.
 */
export function handoverOf(label: LabelRecord, pickups: PickupRecord[], timeZone: string): Handover | null {
  for (const pickup of pickups) {
    const at = addMinutes(instantAt(pickup.date, pickup.readyTime, timeZone), MINUTES_INTO_WINDOW);
    if (!pickup.missed && standingAt(at, pickups) === pickup)
      return { collection: 'pickup', date: pickup.date, at };
  }
  if (pickups.some((pickup) => !pickup.cancelledAt)) return null;

  const booked = label.collection === 'dropoff' ? label.shipDate : null;
  const date = label.dropoffDate ?? pickups.findLast((pickup) => pickup.dropoffDate)?.dropoffDate ?? booked;
  if (!date) return null;
  const at = addMinutes(instantAt(date, TARIFF.lastDropoff, timeZone), MINUTES_AFTER_LAST_DROPOFF);
  return at > label.createdAt ? { collection: 'dropoff', date, at } : null;
}
