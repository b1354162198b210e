import { formatCents, sum } from '@luggage/core';
import { expect, test } from 'vitest';
import { offThread } from '../../src/printing/pool';
import { textIn } from '../labels/barcodes';
import { newShopper } from '../shop/shoppers';
import { schedule } from '../support/plans';
import { useServer } from '../support/server';
import { BOX } from '../support/travellers';
import { about, changeTrip } from './people';

const server = useServer({ SELLER: 'Example Bags LLC | 1 Harbor Way | Boston, MA 02110' });

const wordsIn = async (pdf) => (await textIn(pdf)).join(' ').replace(/\s+/g, ' ');

test('a trip’s receipt has the seller, each line, and every charge and refund with its day and method', async () => {
  const traveller = await server.traveller({ name: 'Nguyễn Дмитрий 林' });
  const trip = await traveller.book({ pickupDate: '2027-03-18', parcels: [{ ...BOX, nickname: 'Cello' }] });
  await server.setClock('2027-03-11T03:00:00Z');
  const heavier = { parcels: [{ id: trip.parcels[0].id, weightLb: 44 }] };
  const { totalCents, parcels } = await changeTrip(traveller, trip, heavier, 'test_card_low_limit');
  await server.setClock('2027-03-12T15:00:00Z');
  await traveller.call('cancelTrip', about(trip));

  const { body, headers } = await traveller.try('getTripReceipt', about(trip));
  expect(headers.get('content-disposition')).toContain(`receipt-${trip.reference}.pdf`);
  const [first, extra] = [trip.totalCents, totalCents - trip.totalCents].map((cents) => formatCents(cents));
  const words = await wordsIn(body);
  for (const line of [
    'Example Bags LLC 1 Harbor Way Boston, MA 02110',
    'Nguyễn Дмитрий Lin',
    'First paid Mar 9, 2027 Issued Mar 12, 2027',
    `Bag 1 (Cello) ${formatCents(parcels[0].rateCents)}`,
    `Total ${formatCents(totalCents)}`,
    `Charged for the booking ${first} Mar 9, 2027 · Test card`,
    `Charged for a change ${extra} Mar 10, 2027 · Low-limit test card`,
    `Refunded for cancelling -${extra} Mar 12, 2027 · Low-limit test card`,
    `Refunded for cancelling -${first} Mar 12, 2027 · Test card`,
    'Paid in all $0.00 This trip was cancelled.',
    trip.paymentNotice,
  ])
    expect(words).toContain(line);
});

test('a trip that was never booked has none', async () => {
  const traveller = await server.traveller();
  const refusalFor = async (id) => (await traveller.try('getTripReceipt', about({ id }))).body.code;
  expect(await refusalFor((await traveller.quote()).tripId)).toBe('not_booked');
  const trip = await schedule(traveller);
  expect(await refusalFor(trip.id)).toBe('not_booked');
  await traveller.call('cancelTrip', about(trip));
  expect(await refusalFor(trip.id)).toBe('not_booked');
});

test('a pre-order’s receipt says what is still due, until the balance is paid', async () => {
  const shopper = await newShopper(server);
  const order = await shopper.balanceDue();
  const receipt = async () => wordsIn(await shopper.call('getOrderReceipt', about(order)));
  const [balance, total] = [order.balanceCents, order.totalCents].map((cents) => formatCents(cents));
  expect(await receipt()).toContain(`Paid in all $100.00 The balance of ${balance} is due`);
  await shopper.call('payBalance', shopper.balance(order));
  const words = await receipt();
  for (const line of [`Total ${total}`, `Charged for the balance ${balance}`, `Paid in all ${total}`])
    expect(words).toContain(line);
  expect(words).not.toContain('is due');
});

test('many lines run on over numbered pages, and none is lost', async () => {
  const lines = Array.from({ length: 80 }, (_, at) => ({ label: `Item ${at + 1}`, cents: 101 * (at + 1) }));
  const tables = [{ heading: 'Price', lines, totalLabel: 'Total' }];
  const pdf = await offThread('receipt')({ subject: 'Order 1', seller: ['Seller'], facts: [], tables });
  const words = await wordsIn(pdf);
  for (const { label, cents } of lines) expect(words).toContain(`${label} ${formatCents(cents)}`);
  expect(words).toContain(`Total ${formatCents(sum(lines.map(({ cents }) => cents)))}`);
  expect(words.match(/Page \d of \d/g)).toEqual(['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
});
