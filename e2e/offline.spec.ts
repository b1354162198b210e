import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';
import { boxes } from '../apps/server/test/support/travellers';
import { expect, signIn, test } from './support/fixtures';

/** Screens further down the stack stay in the page. */
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const showList = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const cutNetwork = (page: Page) => page.route('**/api/**', (route) => route.abort());
const savedAnswers = (page: Page) => page.evaluate(() => localStorage['saved-answers'] ?? '');

/** Over five minutes after a test's first Refresh, so that the carrier is asked again. */
const NEXT_CHECK = '2027-03-09T15:10:00Z';

const scan = (server, { parcels: [{ trackingNumber }] }, kind: string) =>
  server.sandbox.call('addScan', { body: { trackingNumber, kind } });

test('a trip that is delivered while Home is open moves to Past on Refresh', async ({
  page,
  server,
  traveller,
}) => {
  const trip = await traveller.book({ parcels: boxes(1) });
  await tap(page, 'Refresh');
  await expect(shown(page, `trip-${trip.id}`)).toContainText('Labels ready');

  await scan(server, trip, 'delivered');
  await server.setClock(NEXT_CHECK);
  await tap(page, 'Refresh');
  await expect(page.getByTestId('no-trips')).toContainText('Nothing on its way');
  await showList(page, 'Past');
  await expect(shown(page, `trip-${trip.id}`)).toContainText('Delivered');
});

test('Addresses and My bags open offline after a restart, though neither was ever opened', async ({
  page,
  server,
}) => {
  const traveller = await server.traveller();
  const [{ id: bagModelId, name }] = (await traveller.call('listProducts')).items.filter(
    ({ series }) => series === 'I',
  );
  await traveller.call('addOwnedBag', { body: { bagModelId, quantity: 1 } });
  await signIn(page, traveller.email);
  for (const text of ['Biscayne', '"quantity"', '"products"'])
    await expect.poll(() => savedAnswers(page)).toContain(text);

  await cutNetwork(page);
  await page.goto('/account');
  await page.getByTestId('to-addresses').click();
  await expect(page.getByText(/1100 Biscayne Boulevard/)).toBeVisible();
  await tap(page, 'Back');
  await page.getByTestId('to-my-bags').click();
  await expect(page.getByTestId('my-bags-screen').getByText(name)).toBeVisible();
});

test('what Trip detail learns shows everywhere offline, with the whole timeline and the same resend wait', async ({
  page,
  server,
  traveller,
}) => {
  const trip = await traveller.book({ parcels: boxes(1) });
  const card = shown(page, `trip-${trip.id}`);
  await tap(page, 'Refresh');
  await card.click();
  await expect(page.getByTestId('label-mail')).toContainText('Sent to');
  await page.getByTestId('resend-label-1').click();
  await expect(page.getByTestId('resend-label-1')).toHaveText('Resend in 5 minutes');

  await test.step('the wait goes on through a restart', async () => {
    await cutNetwork(page);
    // Drops any answer still on its way, which would be stamped with the later time.
    await page.reload();
    await page.clock.setSystemTime(Date.now() + 3 * 60_000);
    await page.reload();
    await expect(page.getByTestId('resend-label-1')).toHaveText('Resend in 2 minutes');
    await page.unroute('**/api/**');
    await page.goto('/');
    await card.click();
  });

  await scan(server, trip, 'in_transit');
  await server.setClock(NEXT_CHECK);
  await scan(server, trip, 'delivered');
  await tap(page, 'Refresh');
  await expect(page.getByTestId('trip-status')).toHaveText('Delivered');
  const { events } = await traveller.call('trackParcel', { params: { id: trip.parcels[0].id } });
  expect(events.length).toBeGreaterThan(1);
  await expect.poll(() => savedAnswers(page)).toContain(events[0].description);

  await cutNetwork(page);
  await tap(page, 'Back');
  for (const restart of [false, true]) {
    if (restart) await page.goto('/');
    await expect(page.getByTestId('no-trips')).toContainText('Nothing on its way');
    await showList(page, 'Past');
    await expect(card).toContainText('Delivered');
  }
  await card.click();
  await page.getByTestId('track-parcel-1').click();
  await expect(page.getByTestId('tracking-event')).toHaveCount(events.length);
});

test('a slow list does not undo a cancellation that overtook it', async ({ page, traveller }) => {
  const trip = await traveller.book({ parcels: boxes(1) });
  await tap(page, 'Refresh');
  await expect(shown(page, `trip-${trip.id}`)).toBeVisible();
  const slowList = new EventEmitter();
  await page.route(
    '**/trips?scope=active',
    async (route) => {
      const response = await route.fetch();
      slowList.emit('answered');
      await once(slowList, 'release');
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await Promise.all([once(slowList, 'answered'), tap(page, 'Refresh')]);
  await shown(page, `trip-${trip.id}`).click();
  await tap(page, 'Cancel trip');
  await tap(page, 'Yes, cancel it');
  await expect(page.getByTestId('cancellation-notice')).toContainText('has been refunded');

  await cutNetwork(page);
  slowList.emit('release');
  await tap(page, 'Back');
  await expect(page.getByTestId('offline-banner').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('no-trips')).toContainText('Nothing on its way');
});
