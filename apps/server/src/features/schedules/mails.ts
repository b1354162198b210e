import type { Email } from '../../mail/blocks';
import type { MailKind } from '../../mail/outbox';
import { getTrip } from '../trips/view';
import { comingChargeEmail, decisionEmail, lowerPriceEmail, planEmail, type ScheduledTrip } from './emails';

/** Each is withdrawn if its trip has been booked or cancelled before it could be sent. */
function scheduleMail<Data>(
  name: string,
  write: (trip: ScheduledTrip, data: Data) => Email | null,
): MailKind<Data> {
  return {
    name,
    subjectKind: 'trip',
    async compose(services, { userId, subjectId, data }) {
      const { booksOn, ...trip } = await getTrip(services, userId, subjectId);
      return booksOn ? write({ ...trip, booksOn }, data) : null;
    },
  };
}

export const planMail = scheduleMail('trip scheduled', planEmail);
export const comingChargeMail = scheduleMail<null>('coming charge', comingChargeEmail);
export const lowerPriceMail = scheduleMail('lower price', lowerPriceEmail);
export const decisionMail = scheduleMail('decision needed', decisionEmail);
