import { expect, test } from 'vitest';
import { NOTHING_LIVE, watchBooks } from '../support/books';
import { useServer } from '../support/server';
import { BOSTON, BOX, DROPOFF } from '../support/travellers';

const server = useServer();

const near = async (traveller, zip: string) =>
  (await traveller.call('listLocations', { query: { zip } })).items;
const dropOff = ({ id, zip }, shipDate: string) => ({
  ...DROPOFF,
  parcels: [BOX],
  shipDate,
  location: { id, zip },
});
const tryQuote = async (traveller, changes) =>
  (await traveller.try('quoteTrip', { body: traveller.quoteBody(changes) })).body;

test('a counter far from the From address is refused, and one in the next town is not', async () => {
  const traveller = await server.traveller();
  const [[losAngeles], [worcester]] = await Promise.all([near(traveller, '90012'), near(traveller, '01608')]);
  expect(await tryQuote(traveller, dropOff(losAngeles, '2027-03-11'))).toMatchObject({
    code: 'location_too_far',
    fields: { location: expect.stringMatching(/2,\d{3} mi from the From address.*change From/) },
  });
  expect((await traveller.book(dropOff(worcester, '2027-03-11'))).dropoffLocation).toEqual(worcester);
});

test('a counter over a time zone line closes by its own clock', async () => {
  const traveller = await server.traveller({
    from: { ...BOSTON, city: 'Michigan City', state: 'IN', zip: '46360' },
  });
  const counter = (await near(traveller, '46601')).find(
    ({ kind, timeZone }) => kind === 'partner' && timeZone !== 'America/Chicago',
  );
  // 4:05 PM at the From address, and after 5 at the counter.
  await server.setClock('2027-03-09T22:05:00Z');
  expect(await tryQuote(traveller, dropOff(counter, '2027-03-09'))).toMatchObject({
    fields: { location: expect.stringContaining('last drop-off here has passed') },
  });
});

test('paying at 4:06 for a counter that closed at 4 charges nothing', async () => {
  await server.setClock('2027-03-10T20:55:00Z');
  const traveller = await server.traveller();
  const books = await watchBooks(server);
  const counter = (await near(traveller, '02108')).find(({ hours }) => hours[3].lastDropoff === '16:00');
  const quoted = await traveller.quote(dropOff(counter, '2027-03-10'));
  await server.setClock('2027-03-10T21:06:00Z');
  expect((await traveller.try('payForTrip', traveller.payment(quoted))).body).toMatchObject({
    fields: { location: expect.stringContaining('last drop-off here has passed') },
  });
  expect(await books()).toMatchObject(NOTHING_LIVE);
});
