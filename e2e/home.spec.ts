import { LIMITS } from '@luggage/core';
import { boxes } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { checkView } from './support/views';

const CARDS = /^trip-[\da-f]{8}/;

test('Home leads with the nearest pickup, and scrolling to the end loads the older past trips', async ({
  page,
  traveller,
}) => {
  const oldest = await traveller.book({ parcels: boxes(1), pickupDate: '2027-03-10' });
  const trips = [oldest];
  while (trips.length <= LIMITS.pageSize) trips.push(await traveller.book({ parcels: boxes(1) }));
  await page.reload();
  const first = page.getByTestId(CARDS).first();
  await expect(first).toContainText(/Pickup Wed, Mar 10, 9 AM to 5 PM.*Arrives/);
  await expect(first).not.toContainText('$');

  for (const { id } of trips) await traveller.call('cancelTrip', { params: { id } });
  await page.reload();
  await page.getByTestId('trip-scope-past').click();
  await first.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByTestId(`trip-${oldest.id}`)).toBeInViewport({ timeout: 250 });
  }).toPass({ timeout: 30_000, intervals: [50] });
});

test('Refresh asks the carrier, and Home says what became of each trip', async ({
  page,
  server,
  traveller,
}) => {
  const [missed, split] = [await traveller.book(), await traveller.book({ parcels: boxes(2) })];
  const late = await traveller.book({ parcels: boxes(1) });
  await traveller.book({ pickupDate: '2027-03-23' });
  for (const { pickupConfirmation: confirmation } of [missed, split, late])
    await server.sandbox.call('missPickup', { body: { confirmation } });
  for (const { parcels } of [split, late])
    await server.sandbox.call('addScan', {
      body: { trackingNumber: parcels[0].trackingNumber, kind: 'in_transit' },
    });
  const card = ({ id }) => page.getByTestId(`trip-${id}`);

  await server.fault({ call: 'track', mode: 'fail', times: 50 });
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId('home-check-failed')).toBeVisible();
  await expect(card(late)).toContainText('Labels ready');
  await server.sandbox.call('clearFaults');
  await page.getByTestId('home-check-failed-action').click();
  await expect(card(late)).toContainText(/In transit.*Arrives/);
  await expect(page.getByTestId('home-check-failed')).toBeHidden();

  await server.setClock('2027-03-22T15:00:00Z');
  await page.getByTestId('refresh').click();
  await expect(page.getByTestId(CARDS)).toHaveText([
    /1 bag was not collected/,
    /Not collected.*Pickup missed on Thu, Mar 11/,
    /Late/,
    /Pickup Tue, Mar 23/,
  ]);
  for (const trip of [missed, split, late]) await expect(card(trip)).not.toContainText('Arrives');
  await card(late).scrollIntoViewIfNeeded();
  await checkView(page, 'home-trouble');

  await server.setClock('2027-04-05T15:00:00Z');
  await expect.poll(async () => (await traveller.trip(missed.id)).cancelsOn).not.toBeNull();
  await page.getByTestId('refresh').click();
  await expect(card(missed)).toContainText('We cancel and refund it on');
});
