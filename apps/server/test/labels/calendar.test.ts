import { expect, test } from 'vitest';
import { about, allMailSent, changeTrip } from '../sharing/people';
import { useServer } from '../support/server';
import { boxes, DROPOFF, PICKUP } from '../support/travellers';

const server = useServer();

/** The properties of the calendar entry in the latest e-mail. */
async function latestEntry({ email }) {
  await allMailSent(server);
  const { attachments, text } = (await server.mailsTo(email)).at(-1);
  const file = attachments.find(({ contentType }) => contentType === 'text/calendar');
  if (!file) return null;
  const lines = file.content
    .toString()
    .replaceAll('\r\n ', '')
    .matchAll(/^([A-Z]+)[:;](.*)$/gm);
  const entry = Object.fromEntries([...lines].map(([, name, value]) => [name, value]));
  expect(file.headers.get('content-type').params.method).toBe(entry.METHOD);
  return { ...entry, text };
}

test('one calendar entry follows the pickup through a move, a drop-off, a new pickup and a cancellation', async () => {
  const traveller = await server.traveller();
  const trip = await traveller.book({ parcels: boxes(1) });
  const entries = [await latestEntry(traveller)];
  for (const step of [
    () => traveller.call('reschedule', { ...about(trip), body: { ...PICKUP, pickupDate: '2027-03-12' } }),
    () => traveller.call('reschedule', { ...about(trip), body: { ...DROPOFF, noPrinter: true } }),
    () => changeTrip(traveller, trip, { collection: { ...PICKUP, pickupDate: '2027-03-16' } }),
    () => traveller.call('cancelTrip', about(trip)),
  ]) {
    await step();
    entries.push(await latestEntry(traveller));
  }

  expect(entries.map(({ METHOD, STATUS, DTSTART, TRIGGER }) => [METHOD, STATUS, DTSTART, TRIGGER])).toEqual([
    ['PUBLISH', 'CONFIRMED', '20270311T140000Z', '-PT1H'],
    ['PUBLISH', 'CONFIRMED', '20270312T140000Z', '-PT1H'],
    ['CANCEL', 'CANCELLED', '20270312T140000Z', undefined],
    ['PUBLISH', 'CONFIRMED', '20270316T130000Z', '-PT1H'],
    ['CANCEL', 'CANCELLED', '20270316T130000Z', undefined],
  ]);
  for (const [at, { UID, ORGANIZER, SEQUENCE }] of entries.entries()) {
    expect(UID).toBe(`pickup-${trip.id}`);
    expect(ORGANIZER).toContain(`mailto:${server.services.settings.mailFrom}`);
    expect(Number(SEQUENCE)).toBeGreaterThan(Number(entries[at - 1]?.SEQUENCE ?? -1));
  }
  expect(entries[2].text).toContain(
    'There is nothing to print. Open this trip in the app and show each bag’s code',
  );
  expect(entries[2].text).not.toContain('Keep the labels');
});

test('cancelling a trip that never had a pickup cancels no entry', async () => {
  const traveller = await server.traveller();
  await traveller.call('cancelTrip', about(await traveller.book({ ...DROPOFF, parcels: boxes(1) })));
  expect(await latestEntry(traveller)).toBeNull();
});
