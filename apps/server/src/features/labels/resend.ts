import { counted, isBookedTrip, LIMITS, type Trip } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { conflict, Refusal } from '../../errors';
import { queueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { closeStaffTask } from '../../staff-queue/tasks';
import { queueCopies } from '../trips/copy-mails';
import { lockTrip } from '../trips/queries';
import { trips } from '../trips/tables';
import { getTrip } from '../trips/view';
import { labelsMail } from './trip-mails';

export class TooSoon extends Refusal {
  constructor(readonly waitSeconds: number) {
    const wait =
      waitSeconds < 60 ? counted(waitSeconds, 'second') : counted(Math.ceil(waitSeconds / 60), 'minute');
    super(
      429,
      'resend_too_soon',
      `Labels can be e-mailed once every ${LIMITS.resendMinutes} minutes. Try again in ${wait}`,
    );
  }
}

function refuseUnlessDue({ status, activity, labelMail, asOf }: Trip): void {
  if (!isBookedTrip(status)) throw conflict('not_booked', 'This trip isn’t booked, so it has no labels yet');
  if (status === 'cancelled' || activity === 'cancelling')
    throw conflict('label_voided', 'The labels of a cancelled trip can’t be sent again');
  if (status === 'delivered')
    throw conflict('already_delivered', 'These bags were delivered, so their labels are used up');
  if (status === 'closed') throw conflict('trip_ended', 'The labels of a closed trip can’t be sent again');
  if (labelMail?.resendAt)
    throw new TooSoon(Math.ceil((Date.parse(labelMail.resendAt) - Date.parse(asOf)) / 1000));
}

export async function resendLabels(services: Services, userId: string, tripId: string): Promise<Trip> {
  const { db, clock } = services;
  refuseUnlessDue(await getTrip(services, userId, tripId));
  return db.transaction(async () => {
    // Under the lock, each of several requests sees what the one before it did.
    const { labelMailId: earlierMailId } = await lockTrip(services, tripId);
    refuseUnlessDue(await getTrip(services, userId, tripId));
    // The new mail takes over from a failed one, and is flagged itself if it fails too.
    if (earlierMailId) await closeStaffTask(services, earlierMailId);
    const mail = { userId, subjectId: tripId, data: { resent: true } } as const;
    const labelMailId = await queueMail(services, labelsMail, mail);
    await queueCopies(services, labelsMail, mail);
    await db.orm.update(trips).set({ labelMailId, resentAt: clock.now() }).where(eq(trips.id, tripId));
    return getTrip(services, userId, tripId);
  });
}
