import { sum } from '@luggage/core';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();

test('books three bags for the quoted total, and cancels them for a full refund', async () => {
  const traveller = await server.traveller();
  const quoted = await traveller.quote();
  const trip = await traveller.call('payForTrip', traveller.payment(quoted));
  expect(trip).toMatchObject({
    status: 'labeled',
    totalCents: quoted.quotes[0].totalCents,
    coverageCents: 1_500,
  });
  expect(new Set(trip.parcels.map((parcel) => parcel.trackingNumber)).size).toBe(3);
  expect(sum(trip.parcels.map((parcel) => parcel.shareCents)) + trip.pickupCents).toBe(trip.totalCents);
  expect((await traveller.call('listTrips')).items.map(({ id }) => id)).toEqual([trip.id]);

  const cancelled = await traveller.call('cancelTrip', { params: { id: trip.id } });
  expect(cancelled).toMatchObject({
    status: 'cancelled',
    refund: { amountCents: trip.totalCents, state: 'refunded' },
  });
  expect((await server.ledger()).payments.at(-1)).toMatchObject({
    state: 'captured',
    refundedCents: trip.totalCents,
  });
});
