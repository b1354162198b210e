import { beforeAll, expect, test } from 'vitest';
import { NOTHING_LIVE, watchBooks } from '../support/books';
import { schedule } from '../support/plans';
import { useServer } from '../support/server';
import { boxes } from '../support/travellers';
import { newStaff, runJobs } from './set-up';

const server = useServer();
let staff;
beforeAll(async () => void (staff = await newStaff(server)));

const cardOf = async ({ reference }) =>
  (await staff.call('listRecords', { query: { search: reference } })).items[0];
const deedsOn = async (trip) =>
  (await cardOf(trip)).history.map(({ action, by }) => `${action} by ${by.name}`);
const act = (name, { id }, rest = {}) => staff.try(name, { params: { id }, ...rest });

async function scannedTrip(kind) {
  const traveller = await server.traveller();
  const trip = await traveller.book({ parcels: boxes(1), driverNote: 'Gate code 4821' });
  await server.sandbox.call('addScan', { body: { trackingNumber: trip.parcels[0].trackingNumber, kind } });
  await traveller.call('trackTrip', { params: { id: trip.id } });
  return { traveller, trip };
}

test('staff see a trip’s addresses, phones, money and scans, but not its gate code', async () => {
  const { trip } = await scannedTrip('in_transit');
  const card = await cardOf(trip);
  expect(card.trip).toMatchObject({
    from: { line1: '24 Beacon Street', phone: '6175550142' },
    to: { company: 'Seagrape Hotel', phone: '3055550177' },
    payments: [{ kind: 'charge', amountCents: trip.totalCents }],
  });
  expect(JSON.stringify(card)).not.toContain('Gate code');
  const { parcels } = (await act('getTripScans', trip)).body;
  expect(parcels[0].events.map(({ kind }) => kind)).toEqual(['label_created', 'in_transit']);

  expect((await act('cancelTripAsStaff', trip)).body.code).toBe('already_scanned');
  expect(await deedsOn(trip)).toEqual([]);
});

test('a resend and a cancellation reach the traveller, and each is recorded once', async () => {
  const books = await watchBooks(server);
  const traveller = await server.traveller();
  const trip = await traveller.book({ parcels: boxes(1) });
  await expect.poll(() => server.mailsTo(traveller.email)).toHaveLength(1);
  expect((await act('resendLabelsAsStaff', trip)).status).toBe(200);
  expect((await act('resendLabelsAsStaff', trip)).body.code).toBe('resend_too_soon');
  await expect.poll(() => server.mailsTo(traveller.email)).toHaveLength(2);

  expect((await act('cancelTripAsStaff', trip)).body.status).toBe('cancelled');
  expect((await act('cancelTripAsStaff', trip)).status).toBe(200);
  expect(await books()).toMatchObject(NOTHING_LIVE);
  expect(await deedsOn(trip)).toEqual(['resend by Priya Raman', 'cancel by Priya Raman']);
  await expect.poll(() => server.mailsTo(traveller.email)).toHaveLength(3);
});

test('a scheduled trip shows as unpaid, has no labels to resend, and can be cancelled', async () => {
  const trip = await schedule(await server.traveller());
  expect((await cardOf(trip)).trip).toMatchObject({
    status: 'scheduled',
    booksOn: '2027-04-27',
    payments: [],
  });
  expect((await act('resendLabelsAsStaff', trip)).body.code).toBe('not_booked');
  expect((await act('cancelTripAsStaff', trip)).body).toMatchObject({ status: 'cancelled', refund: null });
  expect(await deedsOn(trip)).toEqual(['cancel by Priya Raman']);
});

test('closing refunds once, never more than remains paid, and lets the account be deleted', async () => {
  const books = await watchBooks(server);
  const { traveller, trip } = await scannedTrip('exception');
  const task = (await staff.call('listFlags')).items.find(({ reference }) => reference === trip.reference);
  expect(task).toMatchObject({ kind: 'exception', actions: [] });
  expect((await act('resolveFlag', task)).body.code).toBe('cannot_resolve');
  const close = (refundCents, key) =>
    act('closeTrip', trip, { body: { reason: 'Dana’s bag is lost', refundCents }, key });
  expect((await close(trip.totalCents + 1, 'first')).body.fields.refundCents).toMatch(/what remains paid/);

  const answers = await Promise.all([close(2_500, 'first'), close(2_500, 'first')]);
  expect(answers.map(({ body }) => body.status)).toEqual(['closed', 'closed']);
  expect((await close(2_500, 'second')).body.code).toBe('trip_ended');
  // The bag was scanned before its pickup day, so that fee comes back too.
  expect((await books()).keptCents).toBe(trip.totalCents - 2_500 - trip.pickupCents);
  expect((await cardOf(trip)).history).toMatchObject([{ action: 'close', reason: 'Dana’s bag is lost' }]);
  expect((await staff.call('listFlags')).items.map(({ reference }) => reference)).not.toContain(
    trip.reference,
  );
  await expect
    .poll(async () => (await server.mailsTo(traveller.email)).map(({ text }) => text).join())
    .toMatch(/Reason: Dana’s bag is lost[^]*\$43\.20/);

  const { runSql } = server.services.db;
  expect((await runSql('select next_poll_at from trips where id = $1', [trip.id])).rows).toEqual([
    { next_poll_at: null },
  ]);
  await traveller.call('deleteAccount', { body: { confirm: 'DELETE' } });
  await runJobs(server);
  await expect
    .poll(async () => JSON.stringify(await staff.call('listStaffActivity')))
    .not.toContain('Dana’s bag');
});
