import { readFile } from 'node:fs/promises';
import { formatCents } from '@luggage/core';
import type { Page } from '@playwright/test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { BOX, boxes, DROPOFF } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { savedFiles } from './support/saved-files';
import { checkSizes, checkView } from './support/views';
import { centsIn } from './support/wizard';

const BAGS = [{ ...BOX, nickname: 'Golf clubs' }, BOX, BOX];

/** Screens further down the stack stay in the page. */
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function confirmCancel(page: Page) {
  await button(page, 'Cancel trip').click();
  await button(page, 'Yes, cancel it').click();
}

/** The share of a picture's pixels that are dark, once the browser has decoded it. */
const inkOf = (page: Page, testId: string) =>
  page
    .getByTestId(testId)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const pen = new OffscreenCanvas(200, 200).getContext('2d');
      pen.drawImage(image, 0, 0, 200, 200);
      const { data } = pen.getImageData(0, 0, 200, 200);
      return data.filter((value, at) => at % 4 === 0 && value < 128 && data[at + 3] > 0).length / 40_000;
    });

async function expectDrawn(page: Page, testId: string) {
  const ink = await inkOf(page, testId);
  expect(ink).toBeGreaterThan(0.03);
  expect(ink).toBeLessThan(0.6);
}

async function downloadedPages(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  const pdf = await PDFDocument.load(await readFile(await download.path()));
  return {
    name: download.suggestedFilename(),
    inches: pdf.getPages().map((sheet) => `${sheet.getWidth() / 72} × ${sheet.getHeight() / 72}`),
  };
}

test('a booked trip shows its bags, receipt and labels, resends once, and is cancelled with a refund', async ({
  page,
  server,
  traveller,
}) => {
  const holdFor = { guestName: 'Dana Whitlock', arrivalDate: '2027-03-19' };
  const promoCode = `TRIP${Date.now()}`;
  await server.sandbox.call('addPromo', {
    body: { code: promoCode, amountOffCents: 2500, appliesTo: 'trip', validUntil: '2027-12-31', maxUses: 5 },
  });
  const quote = await traveller.quote({ parcels: BAGS, holdFor });
  const expectedTotalCents = quote.quotes[0].totalCents - 2500;
  const trip = await traveller.call(
    'payForTrip',
    traveller.payment(quote, { promoCode, expectedTotalCents }),
  );
  const numbers = trip.parcels.map((parcel) => parcel.trackingNumber);

  await page.goto(`/trips/${trip.id}?justBooked=true`);
  await expect(page.getByTestId('booked')).toContainText(trip.reference);
  await expect(page.getByTestId('trip-to')).toContainText('Hold for Dana Whitlock, arriving Fri, Mar 19');
  await expect(page.getByTestId('tracking-number')).toHaveText(numbers);
  await expect(page.getByTestId('label-mail')).toContainText(`Sent to ${traveller.email}`);
  const lines = await page.getByTestId('receipt-line').allTextContents();
  expect(lines).toHaveLength(7);
  expect(lines.reduce((total, line) => total + centsIn(line), 0)).toBe(expectedTotalCents);
  await expect(page.getByTestId('receipt-total')).toHaveText(formatCents(expectedTotalCents));
  await expect(page.getByTestId('receipt')).toContainText('no money moved');
  await checkView(page, 'trips-detail-booked');

  await page.getByTestId('resend-label-2').click();
  await expect(page.getByTestId('resend-label-1')).toHaveText('Resend in 5 minutes');
  await expect(page.getByTestId('resend-label-3')).toBeDisabled();
  await expect.poll(async () => (await server.mailsTo(traveller.email)).length).toBe(2);
  await checkView(page, 'trips-detail-bags');
  await checkSizes(page, 'trips-detail-bags');
  await server.setClock(
    new Date(Date.parse((await traveller.trip(trip.id)).labelMail.resendAt) - 3000).toISOString(),
  );
  await button(page, 'Refresh').click();
  await expect(page.getByTestId('resend-label-1')).toHaveText('Resend label e-mail');
  await expect(page.getByTestId('resend-label-1')).toBeEnabled();

  await button(page, 'View label for Golf clubs').click();
  await expectDrawn(page, 'label-picture-1');
  await expect(page.getByTestId('label-picture-2')).toHaveCount(0);
  await checkView(page, 'trips-label');
  await page.getByRole('radio', { name: '4 × 6 in' }).click();
  expect((await downloadedPages(page)).inches).toEqual(['4 × 6']);
  await page.getByTestId('label-choice').click();
  await page.getByRole('radio', { name: 'All 3 bags' }).click();
  await page.getByRole('radio', { name: 'US Letter' }).click();
  await expectDrawn(page, 'label-picture-3');
  expect(await downloadedPages(page)).toEqual({
    name: `labels-${trip.reference}-letter.pdf`,
    inches: ['8.5 × 11', '8.5 × 11', '8.5 × 11'],
  });
  await button(page, 'Back').click();

  await server.fault({ call: 'refund', mode: 'fail', times: 100 });
  await button(page, 'Cancel trip').click();
  await expect(page.getByTestId('cancel-dialog')).toContainText(`refund ${formatCents(expectedTotalCents)}`);
  await checkView(page, 'trips-cancel-question');
  await checkSizes(page, 'trips-cancel-question');
  await button(page, 'Yes, cancel it').click();
  const notice = page.getByTestId('cancellation-notice');
  await expect(notice).toContainText(`${formatCents(expectedTotalCents)} is on its way back`);
  await server.sandbox.call('clearFaults');
  await expect(notice).toContainText(`${formatCents(expectedTotalCents)} has been refunded`);
  await expect(notice).toBeInViewport();
  const ledger = await server.ledger();
  expect(ledger.payments.find((paid) => paid.amountCents === expectedTotalCents).refundedCents).toBe(
    expectedTotalCents,
  );
  expect(
    ledger.labels.filter((label) => numbers.includes(label.trackingNumber) && label.voided),
  ).toHaveLength(3);
  await expect(button(page, /View label/)).toHaveCount(0);
  await expect.poll(() => savedFiles(page)).toEqual([]);
  await checkView(page, 'trips-detail-cancelled');
  await page.goto(`/trips/${trip.id}/labels`);
  await expect(page.getByTestId('no-label')).toContainText('Label voided');
});

test('cancelling says only what the server confirms', async ({ page, server, traveller }) => {
  const notice = page.getByTestId('cancellation-notice');
  const voided = async ({ parcels }) => {
    const { labels } = await server.ledger();
    return parcels.map(
      (parcel) => labels.find((label) => label.trackingNumber === parcel.trackingNumber).voided,
    );
  };

  await test.step('a request that never arrives, then one whose answer is lost', async () => {
    const trip = await traveller.book({ parcels: boxes(1) });
    await page.goto(`/trips/${trip.id}`);
    await page.route('**/cancel', (route) => route.fulfill({ status: 504, body: 'Gateway Timeout' }), {
      times: 1,
    });
    await confirmCancel(page);
    await expect(notice).toContainText('this trip is still booked');
    expect(await voided(trip)).toEqual([false]);
    await page.route('**/cancel', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await confirmCancel(page);
    await expect(notice).toContainText('Trip cancelled');
    expect(await voided(trip)).toEqual([true]);
  });

  await test.step('a scan that the app has not heard of', async () => {
    const trip = await traveller.book({ parcels: boxes(2) });
    await page.goto(`/trips/${trip.id}`);
    await server.sandbox.call('addScan', {
      body: { trackingNumber: trip.parcels[1].trackingNumber, kind: 'in_transit' },
    });
    await confirmCancel(page);
    await expect(notice).toContainText('The carrier already has at least one of these bags');
    await expect(page.getByTestId('trip-status')).toHaveText('In transit');
    await expect(button(page, 'Cancel trip')).toHaveCount(0);
    expect(await voided(trip)).toEqual([false, false]);
  });

  await test.step('a cancellation on another device, seen only as a gap in the active list', async () => {
    const trip = await traveller.book({ parcels: boxes(1) });
    await page.route('**/trips?scope=past*', (route) =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await page.goto('/');
    await expect(shown(page, `trip-${trip.id}`)).toBeVisible();
    await expect.poll(() => savedFiles(page, trip.id)).toHaveLength(3);
    await traveller.call('cancelTrip', { params: { id: trip.id } });
    await button(page, 'Refresh').click();
    await expect.poll(() => savedFiles(page, trip.id)).toEqual([]);
  });

  await test.step('a carrier that keeps the second label', async () => {
    const trip = await traveller.book({ parcels: boxes(2) });
    const files = () => savedFiles(page, trip.id);
    await page.goto(`/trips/${trip.id}`);
    await expect(page.getByTestId('trip-summary')).toBeVisible();
    await expect.poll(files).toHaveLength(8);
    await server.fault({ call: 'voidLabel', mode: 'refuse', parcel: 2 });
    await confirmCancel(page);
    await expect(notice).toContainText('voided 1 of 2 labels');
    await expect(notice).toContainText(`${formatCents(trip.parcels[0].shareCents)} has been refunded`);
    await expect(page.getByTestId('parcel-status')).toHaveText(['Label voided', 'Labeled']);
    await expect.poll(async () => (await files()).filter((key) => !/(bag|label)-2/.test(key))).toEqual([]);
    await expect(notice).toBeInViewport({ ratio: 1 });
    await checkView(page, 'trips-detail-partly-cancelled');
    await button(page, 'Finish cancelling').click();
    await button(page, 'Yes, cancel it').click();
    await expect(notice).toContainText(`${formatCents(trip.totalCents)} has been refunded`);
    expect(await voided(trip)).toEqual([true, true]);
  });
});

test('a trip is followed from labeled to delivered, through an exception', async ({
  page,
  server,
  traveller,
}) => {
  const trip = await traveller.book({ parcels: BAGS });
  const scan = (at: number, kind: string) =>
    server.sandbox.call('addScan', { body: { trackingNumber: trip.parcels[at].trackingNumber, kind } });
  const refreshAt = async (now: string) => {
    await server.setClock(now);
    await button(page, 'Refresh').click();
  };
  await button(page, 'Refresh').click();
  await shown(page, `trip-${trip.id}`).click();
  await expect(page.getByTestId('trip-status')).toHaveText('Labels ready');

  await refreshAt('2027-03-12T18:00:00Z');
  await expect(page.getByTestId('trip-status')).toHaveText('In transit');
  await expect(shown(page, 'checked-at')).toContainText('Fri, Mar 12 at 11 AM');
  await expect(button(page, 'Cancel trip')).toHaveCount(0);

  await scan(0, 'exception');
  await scan(1, 'delivered');
  await refreshAt('2027-03-12T18:10:00Z');
  await expect(page.getByTestId('exception-notice')).toContainText('Golf clubs');
  await expect(page.getByTestId('trip-progress')).toHaveText('1 of 3 delivered');
  await expect(page.getByTestId('parcel-status')).toHaveText(['Needs attention', 'Delivered', 'In transit']);
  await checkView(page, 'trips-detail-exception');

  await page.getByTestId('track-parcel-3').click();
  await expect(page.getByTestId('tracking-event').first()).toBeVisible();
  await refreshAt('2027-03-24T18:00:00Z');
  await expect(page.getByTestId('tracking-event').first()).toContainText(/Delivered.*Miami, FL/);
  const { events } = await traveller.call('trackParcel', { params: { id: trip.parcels[2].id } });
  await expect(page.getByTestId('tracking-event')).toContainText(
    events.map((event) => event.description).reverse(),
  );
  await checkView(page, 'trips-tracking');

  await scan(0, 'delivered');
  await button(page, 'Back').click();
  await refreshAt('2027-03-24T18:10:00Z');
  await expect(page.getByTestId('trip-status')).toHaveText('Delivered');
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing on its way')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(shown(page, `trip-${trip.id}`)).toContainText('Delivered');

  await shown(page, `trip-${trip.id}`).click();
  await button(page, /Book the return/).click();
  await expect(page).toHaveURL(/book\/collection/);
});

test('offline from a cold start, a trip, its counter codes and its labels open; signing out removes them', async ({
  page,
  traveller,
}) => {
  const { items } = await traveller.call('listLocations', { query: { zip: '02108' } });
  const { id } = items.find((place) => place.kind === 'staffed');
  const trip = await traveller.book({
    ...DROPOFF,
    pickupDate: undefined,
    readyTime: undefined,
    closeTime: undefined,
    location: { id, zip: '02108' },
    noPrinter: true,
    parcels: BAGS.slice(0, 2),
  });
  // The list alone is enough for the labels to be saved, and an error page is not taken for one.
  await page.route(
    '**/label.png',
    (route) => route.fulfill({ contentType: 'text/html', body: 'Wi-Fi sign-in' }),
    { times: 1 },
  );
  await expect(async () => {
    await button(page, 'Refresh').click();
    await expect.poll(() => savedFiles(page), { timeout: 2000 }).toHaveLength(10);
  }).toPass();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await shown(page, `trip-${trip.id}`).click();
  await expectDrawn(page, 'counter-code-1');
  await expectDrawn(page, 'counter-code-2');
  await expect(page.getByTestId('resend-label-1')).toBeDisabled();
  await expect(button(page, 'Cancel trip')).toBeDisabled();
  await page.getByTestId('parcel-1').scrollIntoViewIfNeeded();
  await checkView(page, 'trips-counter-codes-offline');
  await page.getByTestId('view-label-1').click();
  await expectDrawn(page, 'label-picture-1');
  expect((await downloadedPages(page)).inches).toEqual(['8.5 × 11']);

  await page.unroute('**/api/**');
  await page.goto('/account');
  await page.getByTestId('sign-out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => savedFiles(page)).toEqual([]);
});
