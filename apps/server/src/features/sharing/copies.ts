import { hasEnded, LIMITS, type CopyInput, type Trip } from '@luggage/core';
import { eq } from 'drizzle-orm';
import { conflict, Refusal } from '../../errors';
import type { Services } from '../../services';
import { labelsMail } from '../labels/trip-mails';
import { copiesOf, saveCopies } from '../trips/copies';
import { queueCopies, refuseTooManyCopies } from '../trips/copy-mails';
import { liveParcels, lockTrip, ownedTrip } from '../trips/queries';
import { ensureShareToken } from '../trips/share-link';
import { copies, type CopyRow, type TripRow } from '../trips/tables';
import { getTrip } from '../trips/view';
import { linkMail } from './link-mail';

/** Each person's first e-mail about a booked trip: the labels, or else the tracking link. */
export async function welcomeCopies(
  services: Services,
  { id, userId }: Pick<TripRow, 'id' | 'userId'>,
  people: CopyRow[],
): Promise<void> {
  if (people.length === 0) return;
  await ensureShareToken(services, id);
  const mail = { userId, subjectId: id, data: null };
  await queueCopies(services, labelsMail, mail, { to: people.filter(({ labels }) => labels) });
  await queueCopies(services, linkMail, mail, { to: people.filter(({ labels }) => !labels) });
}

async function refuseTooManyAddresses({ db }: Services, tripId: string): Promise<void> {
  if ((await db.orm.$count(copies, eq(copies.tripId, tripId))) <= LIMITS.copyAddressesPerTrip) return;
  const message = `A trip can be sent to at most ${LIMITS.copyAddressesPerTrip} different addresses in all. Share its tracking link instead`;
  throw new Refusal(429, 'rate_limited', message);
}

export async function setCopies(
  services: Services,
  userId: string,
  tripId: string,
  wanted: CopyInput[],
): Promise<Trip> {
  const notBooked = conflict('not_booked', 'This trip isn’t booked. Send copyTo when you pay or schedule');
  await ownedTrip(services, userId, tripId, notBooked);
  await services.db.transaction(async () => {
    const trip = await lockTrip(services, tripId);
    const before = await copiesOf(services, tripId);
    await saveCopies(services, tripId, wanted);
    const newcomers = (await copiesOf(services, tripId)).filter(
      (copy) => !before.some(({ id, labels }) => id === copy.id && (labels || !copy.labels)),
    );
    if (newcomers.length === 0) return;
    if (hasEnded(trip.status)) throw conflict('trip_ended', 'This trip is over, so there is nothing to send');
    await refuseTooManyAddresses(services, tripId);
    if (trip.status === 'scheduled') return;
    await refuseTooManyCopies(services, userId, newcomers);
    // Once every bag has left, there is nothing to print.
    const isWaiting = liveParcels(trip).some(({ status }) => status === 'labeled');
    await welcomeCopies(
      services,
      trip,
      newcomers.map((copy) => ({ ...copy, labels: copy.labels && isWaiting })),
    );
  });
  return getTrip(services, userId, tripId);
}
