// Cancelling a trip that nothing was bought for. One transaction does it, so it needs no attempt.
import { counted, formatDay, formatTown } from '@luggage/core';
import { and, eq } from 'drizzle-orm';
import { queueMail, type MailKind } from '../../mail/outbox';
import type { Services } from '../../services';
import { releasePromoUse } from '../promos/trip-use';
import { NO_SCHEDULE } from '../schedules/timing';
import { takeDraft } from '../trips/draft-store';
import { tripButton } from '../trips/email-blocks';
import { lockLegs } from '../trips/legs';
import { updateTrip, type StoredTrip } from '../trips/queries';
import { pickups, trips } from '../trips/tables';
import { getTrip } from '../trips/view';
import { CAUSE_TEXTS, type CancelCause } from './cancellation-email';

export const scheduleCancelledMail: MailKind<{ cause: CancelCause }> = {
  name: 'schedule cancelled',
  subjectKind: 'trip',
  async compose(services, { userId, subjectId, data }) {
    const { reference, parcels, from, to, shipDate } = await getTrip(services, userId, subjectId);
    const plan = `${counted(parcels.length, 'bag')} from ${formatTown(from)} to ${formatTown(to)}`;
    return {
      subject: `Trip ${reference} is cancelled`,
      title: 'Your scheduled trip is cancelled',
      button: tripButton({ id: subjectId }),
      blocks: [
        {
          kind: 'paragraph',
          text: `${CAUSE_TEXTS[data.cause]}Your ${plan}, planned for ${formatDay(shipDate)}, will not be shipped.`,
        },
        { kind: 'paragraph', text: 'Nothing was charged for this trip, and nothing will be.' },
      ],
    };
  },
};

async function endSchedule(services: Services, trip: StoredTrip): Promise<void> {
  await takeDraft(services, trip.id);
  await updateTrip(services, trip.id, { ...NO_SCHEDULE, status: 'cancelled', failure: null });
  await services.db.orm.update(pickups).set({ state: 'cancelled' }).where(eq(pickups.tripId, trip.id));
  await releasePromoUse(services, trip);
}

/** With both legs locked. */
export async function cancelSchedule(
  services: Services,
  trip: StoredTrip,
  cause: CancelCause,
): Promise<void> {
  await endSchedule(services, trip);
  await queueMail(services, scheduleCancelledMail, {
    userId: trip.userId,
    subjectId: trip.id,
    data: { cause },
  });
}

/** For an account that is being deleted, and has no attempt running. */
export async function cancelSchedulesOf(services: Services, userId: string): Promise<void> {
  const scheduled = await services.db.orm
    .select({ id: trips.id, returnOf: trips.returnOf })
    .from(trips)
    .where(and(eq(trips.userId, userId), eq(trips.status, 'scheduled')));
  for (const leg of scheduled) {
    const { trip } = await lockLegs(services, leg);
    if (trip.status === 'scheduled') await endSchedule(services, trip);
  }
}
