import { randomUUID } from 'node:crypto';
import { clientOf } from './client';
import { takeCode } from './inboxes';

/** A Tuesday, 10:00 in Boston. Pickup days then run from 03-10 to 03-23. */
export const TODAY = '2027-03-09T15:00:00Z';
export const PASSWORD = 'correct horse battery';

export const BOSTON = {
  label: 'Home',
  name: 'Dana Whitlock',
  line1: '24 Beacon Street',
  city: 'Boston',
  state: 'MA',
  zip: '02108',
  phone: '(617) 555-0142',
  kind: 'residential',
};
export const MIAMI = {
  label: 'Hotel',
  name: 'Dana Whitlock',
  company: 'Seagrape Hotel',
  line1: '1100 Biscayne Boulevard',
  city: 'Miami',
  state: 'FL',
  zip: '33132',
  phone: '(305) 555-0177',
  kind: 'business',
};
export const BOX = {
  kind: 'own',
  packaging: 'box',
  lengthIn: 20,
  widthIn: 16,
  heightIn: 12,
  weightLb: 40,
  declaredValueCents: 60_000,
  coverage: true,
};
export const PICKUP = {
  collection: 'pickup',
  pickupDate: '2027-03-11',
  readyTime: '09:00',
  closeTime: '17:00',
};
export const DROPOFF = { collection: 'dropoff', shipDate: '2027-03-11' };

export const boxes = (count: number) => Array.from({ length: count }, () => BOX);

/** A signed-up user with two addresses, and short ways to quote and pay as them. */
export async function newTraveller(url: string, { from = BOSTON, to = MIAMI, name = 'Dana Whitlock' } = {}) {
  const email = `traveller-${randomUUID()}@example.com`;
  const signedUp = await clientOf(url).call('signUp', {
    body: { email, password: PASSWORD, name },
  });
  const { accessToken, refreshToken } = signedUp;
  const client = clientOf(url, accessToken);
  const user = signedUp.user.emailConfirmed
    ? signedUp.user
    : await client.call('confirmEmailChange', { body: { code: await takeCode(email) } });
  const fromAddressId = (await client.call('addAddress', { body: from })).id;
  const toAddressId = (await client.call('addAddress', { body: to })).id;

  const quoteBody = (changes = {}) => ({
    fromAddressId,
    toAddressId,
    ...PICKUP,
    parcels: boxes(3),
    ...changes,
  });
  const quote = (changes?) => client.call('quoteTrip', { body: quoteBody(changes) });
  /** The input of `payForTrip` for the slowest service. */
  const payment = ({ tripId, quotes: [chosen] }, changes = {}) => ({
    params: { id: tripId },
    body: {
      quoteId: chosen.id,
      paymentMethodRef: 'test_card',
      expectedTotalCents: chosen.totalCents,
      acceptedTerms: true,
      ...changes,
    },
  });
  const book = async (changes?) => client.call('payForTrip', payment(await quote(changes)));
  const trip = (id: string) => client.call('getTrip', { params: { id } });

  return {
    ...client,
    user,
    email,
    refreshToken,
    fromAddressId,
    toAddressId,
    quoteBody,
    quote,
    payment,
    book,
    trip,
  };
}
