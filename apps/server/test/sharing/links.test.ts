import { LIMITS } from '@luggage/core';
import { expect, test } from 'vitest';
import { placesHolding } from '../account/traces';
import { schedule } from '../support/plans';
import { startTestServer, useServer } from '../support/server';
import { BOX, boxes } from '../support/travellers';
import { about, allMailSent, bookFor, person } from './people';

const server = useServer();
const ONE_BAG = { parcels: boxes(1) };

async function shared(changes = ONE_BAG) {
  const traveller = await server.traveller();
  const trip = await traveller.book(changes);
  return { traveller, trip, link: await traveller.call('shareTrip', about(trip)) };
}
const view = ({ token }) => server.anonymous.try('getSharedTrip', { params: { token } });
const statusesOf = async (link) => [(await view(link)).status, (await fetch(link.url)).status];
const scan = ({ parcels: [{ trackingNumber }] }, kind) =>
  server.sandbox.call('addScan', { body: { trackingNumber, kind } });

test('a link shows towns, bags and events, and nothing private, whatever the carrier writes', async () => {
  const { traveller, trip, link } = await shared({
    parcels: [{ ...BOX, nickname: 'Cello' }, BOX],
    driverNote: 'Gate code zebra',
    holdFor: { guestName: 'Robin Okafor', arrivalDate: '2027-03-19' },
  });
  await server.setClock('2027-03-15T15:00:00Z');
  await view(link);
  await server.services.db.runSql(
    "update tracking_events set description = 'Signed for by Whitlock at 24 Beacon Street', city = '<b>Salem'",
  );
  const { body } = await view(link);
  expect(body).toMatchObject({
    status: 'in_transit',
    fromTown: 'Boston, MA',
    toTown: 'Miami, FL',
    estDeliveryDate: '2027-03-17',
    parcels: [1, 2].map((position) => ({ position, status: 'in_transit' })),
  });
  const response = await fetch(link.url);
  const page = await response.text();
  for (const words of [
    '2 bags from Boston, MA to Miami, FL',
    'March 17',
    'Bag 2',
    '&lt;b&gt;Salem',
    'Label created',
  ])
    expect(page).toContain(words);

  const people = ['Dana', 'Whitlock', 'Okafor', 'Cello', traveller.email, '555-01', '55501'];
  const numbers = [
    trip.id,
    trip.reference,
    ...trip.parcels.flatMap(({ id, trackingNumber }) => [id, trackingNumber]),
  ];
  for (const secret of [...people, ...numbers, 'Beacon', 'Biscayne', 'Seagrape', 'zebra', '$', 'Cents'])
    expect(page + JSON.stringify(body)).not.toContain(secret);
  expect(page).not.toMatch(/<script|<b>|src=|https?:/);
  expect(Buffer.byteLength(page)).toBeLessThan(5_000);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test('it asks the carrier at most once in 5 minutes, and shows what is stored when there is no answer', async () => {
  const { trip, link } = await shared();
  await view(link);
  await scan(trip, 'in_transit');
  expect((await view(link)).body.status).toBe('labeled');
  await server.setClock('2027-03-09T15:20:00Z');
  await server.fault({ call: 'track', mode: 'fail', times: 1_000 });
  expect((await view(link)).body.status).toBe('labeled');
  await server.sandbox.call('clearFaults');
  await expect.poll(async () => (await view(link)).body.status).toBe('in_transit');
});

test('a trip has one link, which its owner alone can withdraw, and a withdrawn one never comes back', async () => {
  const { traveller, trip, link } = await shared();
  expect(await traveller.call('shareTrip', about(trip))).toEqual(link);
  expect((await (await server.traveller()).try('unshareTrip', about(trip))).status).toBe(404);
  expect(await statusesOf(link)).toEqual([200, 200]);
  await traveller.call('unshareTrip', about(trip));
  expect((await traveller.trip(trip.id)).shareUrl).toBeNull();
  expect(await statusesOf(await traveller.call('shareTrip', about(trip)))).toEqual([200, 200]);
  expect(await statusesOf(link)).toEqual([404, 404]);
  expect(await (await fetch(link.url)).text()).toContain('Ask whoever sent it for a new one');
});

test('a later copy does not bring a withdrawn link back', async () => {
  const [traveller, student] = [await server.traveller(), person(true)];
  const trip = await bookFor(traveller, [student], ONE_BAG);
  await traveller.call('unshareTrip', about(trip));
  await traveller.call('cancelTrip', about(trip));
  await allMailSent(server);
  expect((await server.mailsTo(student.email)).at(-1).html).not.toContain('/track/');
  expect((await traveller.trip(trip.id)).shareUrl).toBeNull();
});

test('a scheduled trip can be shared, and the link ends 30 days after the trip', async () => {
  const traveller = await server.traveller();
  const trip = await schedule(traveller, ONE_BAG);
  const link = await traveller.call('shareTrip', about(trip));
  expect((await view(link)).body).toMatchObject({
    status: 'scheduled',
    parcels: [{ status: null, events: [] }],
  });
  await traveller.call('cancelTrip', about(trip));
  await server.setClock('2027-04-08T14:59:00Z');
  expect(await statusesOf(link)).toEqual([200, 200]);
  await server.setClock('2027-04-08T16:01:00Z');
  expect(await statusesOf(link)).toEqual([404, 404]);
  expect((await traveller.try('shareTrip', about(trip))).body.code).toBe('trip_ended');
});

test('the link, the copies and their e-mails, sent or waiting, go with the account', async () => {
  const [traveller, student] = [await server.traveller(), person(true)];
  const trip = await bookFor(traveller, [student], ONE_BAG);
  const link = await traveller.call('shareTrip', about(trip));
  await allMailSent(server);
  await server.fault({ call: 'sendMail', mode: 'fail', times: 1_000 });
  await traveller.call('cancelTrip', about(trip));
  const traces = () => placesHolding(server, [student.email, link.token]);
  expect(await traces()).toEqual(
    expect.arrayContaining(['public.copies', 'public.mails', expect.stringMatching(/^mail\//)]),
  );
  await traveller.call('deleteAccount', { body: { confirm: 'DELETE' } });
  expect(await statusesOf(link)).toEqual([404, 404]);
  await server.setClock('2027-03-09T15:50:00Z');
  await expect.poll(traces).toEqual([]);
});

test('one network can open links only so often', async () => {
  const limited = await startTestServer({ RATE_LIMITS: 'on' });
  try {
    for (const path of ['/track', '/api/tracking']) {
      const open = async () => (await fetch(`${limited.url}${path}/unknown`)).status;
      for (let views = 0; views < LIMITS.linkViewsPerMinute; views++) expect(await open()).toBe(404);
      expect(await open()).toBe(429);
    }
  } finally {
    await limited.stop();
  }
});
