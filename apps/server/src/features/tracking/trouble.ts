// Keeps a stuck trip in the staff queue for exactly as long as it is stuck.
import { addMinutes, dateIn, daysBetween, formatDay, isActiveTrip } from '@luggage/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Services } from '../../services';
import { staffTasks, TROUBLE_KINDS, type TroubleKind } from '../../staff-queue/tables';
import { addStaffTask, closeStaffTask } from '../../staff-queue/tasks';
import { subjectOf } from '../trips/money';
import { CANCELLING_DAY, cancellingMoment, isUnderWay } from '../trips/progress';
import { liveParcels, type StoredParcel, type StoredTrip } from '../trips/queries';

const SILENT_MINUTES = 24 * 60;

interface Trouble {
  kind: TroubleKind;
  reason: string;
}

/** Worst first. Bags go by number, since a task holds no personal data. */
function bagTroubles(trip: StoredTrip): Trouble[] {
  const about = (kind: TroubleKind, has: (bag: StoredParcel) => boolean, what: string): Trouble[] => {
    const numbers = liveParcels(trip).flatMap((bag) => (has(bag) ? bag.position : []));
    const bags = `${numbers.length === 1 ? 'Bag' : 'Bags'} ${numbers.join(', ')}`;
    return numbers.length > 0 ? [{ kind, reason: `${bags}: ${what}` }] : [];
  };
  return [
    ...about('exception', ({ status }) => status === 'exception', 'the carrier reports an exception'),
    ...about('late', (bag) => bag.late && isUnderWay(bag), 'late, and still not delivered'),
    ...about(
      'left_behind',
      (bag) => bag.leftBehind && bag.status === 'labeled',
      'left behind when the others went',
    ),
  ];
}

function troublesOf(trip: StoredTrip, now: Date, unanswered: boolean): Trouble[] {
  const troubles = bagTroubles(trip);
  const daysOn = daysBetween(trip.shipDate, dateIn(now, trip.timeZone));
  const cancelsAt = cancellingMoment(trip);
  if (cancelsAt && daysOn > CANCELLING_DAY) {
    const standing =
      cancelsAt > now
        ? `It will be cancelled on ${formatDay(dateIn(cancelsAt, trip.timeZone))}`
        : `It could not be cancelled automatically. ${trip.failure?.message ?? 'We keep trying'}`;
    const reason = `Nothing has been scanned since its ship day, ${formatDay(trip.shipDate)}. ${standing}`;
    troubles.push({ kind: 'never_scanned', reason: reason.replace(/\.$/, '') });
  }
  if (unanswered && daysOn > 0 && (trip.checkedAt ?? trip.createdAt) < addMinutes(now, -SILENT_MINUTES))
    troubles.push({ kind: 'no_tracking', reason: 'The carrier has given no tracking for over a day' });
  return troubles;
}

/** With the trip locked. `unanswered` says that the carrier was asked about it just now, in vain. */
export async function updateTroubleTask(
  services: Services,
  trip: StoredTrip,
  { unanswered = false } = {},
): Promise<void> {
  if (!isActiveTrip(trip.status)) return closeStaffTask(services, trip.id);
  const troubles = troublesOf(trip, services.clock.now(), unanswered);
  const reason = troubles.map((trouble) => trouble.reason).join('. ');
  if (troubles[0])
    return addStaffTask(services, { ...subjectOf(trip), kind: troubles[0].kind, sourceId: trip.id, reason });
  // A task of another kind, from a cancellation that stopped halfway, waits for staff.
  const { sourceId, kind, resolvedAt } = staffTasks;
  const isOurs = and(eq(sourceId, trip.id), isNull(resolvedAt), inArray(kind, [...TROUBLE_KINDS]));
  if (await services.db.orm.$count(staffTasks, isOurs)) await closeStaffTask(services, trip.id);
}
