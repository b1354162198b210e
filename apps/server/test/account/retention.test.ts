import { expect, test } from 'vitest';
import { newStaff } from '../admin/set-up';
import { skipMinutes, watchBooks } from '../support/books';
import { useServer } from '../support/server';
import { boxes } from '../support/travellers';
import { placesHolding } from './traces';

const server = useServer();
const skipDays = (days: number) => skipMinutes(server, days * 24 * 60);
const count = async (table: string) =>
  (await server.services.db.runSql(`select count(*)::int as rows from ${table}`)).rows[0].rows;

test('each record goes at its stated time, receipts and the ledger stay, and a purged key never charges', async () => {
  const [traveller, staff] = [await server.traveller(), await newStaff(server)];
  const trip = await traveller.book({ parcels: boxes(1) });
  const [params, bag] = [{ id: trip.id }, { id: trip.parcels[0].id }];
  const product = (await traveller.call('listProducts')).items.find(({ series }) => series === 'I');
  const cart = { lines: [{ bagModelId: product.id, qty: 1 }], shipToAddressId: traveller.fromAddressId };
  const { dueNowCents } = await traveller.call('previewOrder', { body: cart });
  const body = { ...cart, paymentMethodRef: 'test_card', expectedTotalCents: dueNowCents };
  await traveller.call('placeOrder', { body, key: 'used-once' });
  await traveller.call('closeKey', { body: { key: 'never-sent' } });
  await traveller.call('contactSupport', { body: { message: 'My gate code is marmalade' } });

  await skipDays(10);
  await skipDays(29);
  await traveller.call('getLabel', { params: bag });
  await skipDays(2);
  expect(await count('labels where pdf is not null')).toBe(0);
  expect((await traveller.trip(trip.id)).parcels[0].labelUrl).toBe(null);
  expect(await traveller.try('getLabel', { params: bag })).toMatchObject({
    status: 410,
    body: { code: 'label_expired' },
  });

  await skipDays(48);
  expect(await count('attempts')).toBe(3);
  await skipDays(12);
  expect([await count('attempts'), await server.mailsTo(traveller.email)]).toEqual([0, []]);
  expect(await placesHolding(server, ['marmalade'])).toContain('public.mails');
  const [message] = (await staff.call('listFlags')).items;
  await staff.call('resolveFlag', { params: { id: message.id } });
  await skipDays(1);
  expect([await count('mails'), await placesHolding(server, ['marmalade'])]).toEqual([0, []]);

  const slowest = () => Promise.all(['tracking_events', 'staff_flags', 'staff_actions'].map(count));
  expect(await slowest()).not.toContain(0);
  await skipDays(5 * 365);
  expect(await slowest()).toEqual([0, 0, 0]);
  expect((await traveller.call('trackParcel', { params: bag })).events).toMatchObject([
    { kind: 'delivered' },
  ]);
  expect((await traveller.trip(trip.id)).payments).toEqual(trip.payments);
  expect((await traveller.call('getTripReceipt', { params })).subarray(0, 4).toString()).toBe('%PDF');

  const books = await watchBooks(server);
  for (const key of ['used-once', 'never-sent']) {
    expect((await traveller.try('placeOrder', { body, key })).body.code).toBe('key_expired');
    expect((await traveller.call('closeKey', { body: { key } })).failure.code).toBe('key_expired');
  }
  expect(await books()).toMatchObject({ captures: 0, holds: 0 });
});
