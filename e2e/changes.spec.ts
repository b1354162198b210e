import { readFile } from 'node:fs/promises';
import { formatCents, netPaidCents } from '@luggage/core';
import type { Page } from '@playwright/test';
import { boxes, DROPOFF, PASSWORD, PICKUP } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { savedFiles } from './support/saved-files';
import { checkSizes, checkView } from './support/views';
import { centsIn, wizardOn } from './support/wizard';

function on(page: Page) {
  const get = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const sumOf = async (testId: string) =>
    (await get(testId).allInnerTexts()).map(centsIn).reduce((sum, cents) => sum + cents);
  return { get, sumOf, tap: (testId: string) => get(testId).click() };
}

async function bookBothWays(traveller, outbound, pickupDate: string) {
  const { fromAddressId: toAddressId, toAddressId: fromAddressId } = traveller;
  const there = await traveller.quote(outbound);
  const home = { fromAddressId, toAddressId, returnOf: there.tripId, pickupDate, planAhead: true };
  const [back] = (await traveller.quote(home)).quotes;
  const returnLeg = { quoteId: back.id, expectedTotalCents: back.totalCents };
  return traveller.call('payForTrip', traveller.payment(there, { returnLeg }));
}

test('a bag is re-weighed in five taps, and a typo and a spare bag are put right', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, sumOf } = on(page);
  const booked = await traveller.book({ needBy: '2027-03-19' });
  const picture = async () => (await savedFiles(page)).filter((key) => key.endsWith('label-2.png'));
  await page.goto(`/trips/${booked.id}`);
  await expect(get('trip-summary')).toBeVisible();
  await expect.poll(picture).toHaveLength(1);
  const [oldPicture] = await picture();

  await page.evaluate(() => addEventListener('pointerdown', () => (window.name += '.'), true));
  for (const control of ['change-trip', 'bag-2-toggle', 'bag-weightLb']) await tap(control);
  await get('bag-weightLb').fill('48');
  await tap('review-change');
  await expect(get('change-list')).toContainText('Bag 2: weight 48 lb (was 40 lb)');
  await expect(get('change-labels')).toContainText('Bag 2 gets a new label');
  await expect(get('change-arrival')).toContainText('In time for Fri, Mar 19');
  const extra = await sumOf('change-line');
  await expect(get('confirm-change')).toHaveText(`Pay ${formatCents(extra)}`);
  await checkView(page, 'changes-review');
  await checkSizes(page, 'changes-review');
  await tap('confirm-change');
  await expect(get('receipt-total')).toHaveText(formatCents(booked.totalCents + extra));
  expect(await page.evaluate(() => window.name)).toHaveLength(5);
  await expect.poll(picture).toEqual([expect.not.stringContaining(oldPicture)]);

  for (const control of ['change-trip', 'bag-1-toggle', 'bag-remove', 'edit-to', 'correct-address'])
    await tap(control);
  await get('address-line2').fill('Apt 14');
  await tap('address-save');
  await expect(get('edit-to')).toContainText('Apt 14');
  await tap('edit-speed');
  await expect(get('speed-ground')).toContainText('less');
  await checkView(page, 'changes-speed');
  await tap('speed-ground');
  await tap('review-change');
  await expect(get('change-labels')).toContainText('Bag 2 and Bag 3 get new labels');
  await server.fault({ call: 'buyLabel', mode: 'refuse' });
  await tap('confirm-change');
  await expect(get('refusal')).toContainText('Your trip is as it was');
  await tap('confirm-change');
  await expect(get('trip-to')).toContainText('Apt 14');
  await expect(get('receipt-entry').last()).toContainText(/Refunded for a change.*Tue, Mar 9/);
  const changed = await traveller.trip(booked.id);
  expect([await sumOf('receipt-line'), await sumOf('receipt-payment')]).toEqual([
    changed.totalCents,
    netPaidCents(changed.payments),
  ]);
  await get('receipt').scrollIntoViewIfNeeded();
  await checkView(page, 'changes-receipt');
  const [download] = await Promise.all([page.waitForEvent('download'), tap('save-receipt')]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});

test('a drop-off becomes a pickup, keeps its visit for a new gate code, and leaves a bag behind', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap } = on(page);
  const { id, parcels } = await traveller.book({ ...DROPOFF, parcels: boxes(2) });
  await page.goto(`/trips/${id}`);
  await tap('change-dropoff');
  await tap('collection-method-pickup');
  await tap('pickup-day-2027-03-12');
  await expect(get('day-change')).toHaveText('The day changes from Thu, Mar 11 to Fri, Mar 12.');
  await expect(get('confirm-reschedule')).toContainText('Pay $');
  await tap('confirm-reschedule');
  await expect(get('pickup-when')).toContainText('Fri, Mar 12');
  const { pickupConfirmation: confirmation } = await traveller.trip(id);
  await server.sandbox.call('missPickup', { body: { confirmation } });

  await server.setClock('2027-03-12T13:00:00Z');
  await page.goto(`/trips/${id}/collection/pickup`);
  await get('driver-note').fill('Gate 4471');
  await expect(get('day-change')).toHaveCount(0);
  await tap('confirm-reschedule');
  await expect(get('collection-card')).toContainText('Gate 4471');
  await expect(get('pickup-confirmation')).toHaveText(confirmation);

  await server.sandbox.call('addScan', {
    body: { trackingNumber: parcels[0].trackingNumber, kind: 'in_transit' },
  });
  await server.setClock('2027-03-13T02:00:00Z');
  await tap('refresh');
  await expect(get('left-behind')).toContainText('Bag 2 was left behind');
  await checkView(page, 'changes-left-behind');
  await tap('left-pickup');
  await tap('confirm-reschedule');
  await expect(get('pickup-when')).toContainText(/Mon, Mar 15.*Still to go: Bag 2/);
  await server.sandbox.call('missPickup', {
    body: { confirmation: (await traveller.trip(id)).pickupConfirmation },
  });
  await server.setClock('2027-03-16T02:00:00Z');
  await tap('refresh');
  await tap('left-remove-2');
  await expect(get('confirm-change')).toContainText('back');
  await tap('confirm-change');
  await expect(get('tracking-number')).toHaveText([parcels[0].trackingNumber]);

  await server.fault({ call: 'track', mode: 'fail', times: 100 });
  await server.setClock('2027-03-30T15:00:00Z');
  await tap('refresh');
  await expect(get('retry-banner')).toContainText('The carrier didn’t answer');
  await server.sandbox.call('clearFaults');
  await tap('retry-banner-action');
  await expect(get('trip-status')).toHaveText('Late');
  await expect(get('trip-delivery')).not.toContainText('Expected');
  await checkView(page, 'changes-late');
  await tap('late-notice-action');
  await expect(page).toHaveURL(new RegExp(`support.*${parcels[0].id}`));
});

test('the legs of a round trip keep their order, link to each other, and are cancelled together', async ({
  page,
  traveller,
}) => {
  const { get, tap } = on(page);
  const out = await bookBothWays(traveller, {}, '2027-03-25');
  await page.goto(`/trips/${out.id}?justBooked=true`);
  await expect(get('booked')).toContainText('Your return on Thu, Mar 25 is scheduled');
  await tap('move-pickup');
  await tap('pickup-day-2027-03-23');
  await expect(get('refusal')).toContainText(/The return can’t leave.*move the return first/);
  await tap('back');
  await tap('other-leg');
  await expect(get('schedule-card')).toContainText('is charged on Thu, Mar 11');
  await checkView(page, 'changes-scheduled');
  for (const control of [
    'cancel-trip',
    'cancel-dialog-confirm',
    'other-leg-notice-action',
    'cancel-dialog-confirm',
  ])
    await tap(control);
  await expect(get('other-leg-notice')).toContainText(`${formatCents(out.totalCents)} has been refunded`);
});

test('a day across the edge of those on sale, or a failed booking, leads to a new quote', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap } = on(page);
  const booked = await traveller.book({ parcels: boxes(1) });
  await page.goto(`/trips/${booked.id}/collection/pickup`);
  for (const control of [
    'later-day',
    'calendar-2027-03-30',
    'new-quote',
    'cancel-dialog-confirm',
    'rate-ground',
    'continue-Rates',
    'accept-terms',
    'continue-Review',
  ])
    await tap(control);
  await expect(get('booked')).toContainText(/You’re scheduled.*On Tue, Mar 16 we charge/);
  expect((await traveller.trip(booked.id)).status).toBe('cancelled');

  for (const control of [
    'change-trip',
    'edit-collection',
    'later-day',
    'calendar-2027-03-15',
    'part-done',
    'review-change',
    'new-quote',
    'rate-ground',
    'continue-Rates',
    'accept-terms',
    'continue-Review',
  ])
    await tap(control);
  await expect(get('booked')).toContainText(/You’re booked.*Mon, Mar 15/);

  const later = await traveller.quote({ pickupDate: '2027-05-11', planAhead: true });
  const declined = await traveller.call(
    'scheduleTrip',
    traveller.payment(later, { paymentMethodRef: 'test_card_low_limit' }),
  );
  await server.setClock('2027-04-27T13:00:00Z');
  await page.goto(`/trips/${declined.id}`);
  await expect(get('decision-notice')).toContainText('unbooked after Tue, May 11');
  await checkView(page, 'changes-decision');
  await tap('decide');
  await expect(get('rate-ground')).toBeVisible();
});

test('an e-mail’s link survives signing in, and a trip is shared and withdrawn', async ({
  page,
  context,
  server,
}) => {
  const { get, tap } = on(page);
  const traveller = await server.traveller();
  const { id } = await traveller.book({ parcels: boxes(1) });
  async function follow(path: string) {
    await page.goto(path);
    await get('sign-in-email').fill(traveller.email);
    await get('sign-in-password').fill(PASSWORD);
    await tap('sign-in-submit');
    await expect(page).toHaveURL(path);
  }
  await follow('/orders');
  await expect(get('no-orders')).toBeVisible();
  const [{ value: refreshToken }] = await context.cookies();
  await server.anonymous.call('signOut', { body: { refreshToken } });
  await follow(`/trips/${id}`);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap('share-trip');
  await tap('share-link');
  const url = await get('share-url').innerText();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  const status = async () => (await page.request.get(new URL(url).pathname)).status();
  expect(await status()).toBe(200);
  await tap('copies-add');
  await get('copy-email').fill(`student-${id}@example.com`);
  await tap('copy-save');
  await expect(get('copies-1')).toContainText('Labels and tracking');
  await expect.poll(() => server.mailsTo(`student-${id}@example.com`)).toHaveLength(1);
  await checkView(page, 'changes-share');
  await tap('withdraw-link');
  await tap('withdraw-dialog-confirm');
  await expect(get('share-url')).toHaveCount(0);
  expect(await status()).toBe(404);
});

test('a speed, guest and address are changed on a schedule, and a moved price needs a new tap', async ({
  page,
  traveller,
}) => {
  const { get, tap, sumOf } = on(page);
  const later = await traveller.quote({ pickupDate: '2027-04-06', planAhead: true, parcels: boxes(1) });
  const { id } = await traveller.call('scheduleTrip', traveller.payment(later));
  await page.goto(`/address?addressId=${traveller.toAddressId}`);
  await expect(get('address-in-use')).toBeVisible();
  await get('address-line2').fill('Suite 9');
  for (const control of [
    'address-save',
    'outdated-trip-change',
    'confirm-change',
    'change-trip',
    'edit-speed',
    'speed-two_day',
    'edit-timing',
    'hold-for',
  ])
    await tap(control);
  await get('guest-name').fill('Sam Whitlock');
  await wizardOn(page).pickDate('arrival-date', '2027-04-09');
  await checkView(page, 'changes-guest');
  await tap('part-done');
  await checkView(page, 'changes-overview');
  await tap('review-change');
  await expect(get('change-arrival')).toContainText('In time for Thu, Apr 8');
  expect(await sumOf('change-line')).toBe(await sumOf('change-total'));
  await checkView(page, 'changes-review-schedule');
  await tap('confirm-change');
  await expect(get('trip-to')).toContainText(/Suite 9.*Hold for Sam Whitlock/);
  const changed = await traveller.trip(id);
  expect(changed).toMatchObject({ status: 'scheduled', serviceCode: 'two_day', payments: [] });
  await expect(get('schedule-card')).toContainText(formatCents(changed.totalCents));

  const booked = await traveller.book({ parcels: boxes(1) });
  await page.goto(`/trips/${booked.id}/change`);
  for (const control of ['edit-speed', 'speed-three_day', 'review-change']) await tap(control);
  await expect(get('confirm-change')).toContainText('Pay $');
  // Another device lightens the bag.
  const body = { parcels: [{ id: booked.parcels[0].id, weightLb: 30 }] };
  const lighter = await traveller.call('previewChange', { params: booked, body });
  await traveller.call('changeTrip', {
    params: booked,
    body: { ...body, expectedDifferenceCents: lighter.differenceCents },
  });
  await tap('confirm-change');
  await expect(get('refusal')).toContainText('Nothing has changed');
  expect((await traveller.trip(booked.id)).serviceCode).toBe('ground');
  const { differenceCents } = await traveller.call('previewChange', {
    params: booked,
    body: { serviceCode: 'three_day' },
  });
  await expect(get('confirm-change')).toHaveText(`Pay ${formatCents(differenceCents)}`);
  await tap('confirm-change');
  await expect(get('trip-delivery')).toContainText('3-Day Express');
});

test('a return that alone fails, a pickup still to be called off and an unused trip each say so', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap } = on(page);
  await server.fault({ call: 'buyLabel', mode: 'refuse', parcel: 2 });
  const out = await bookBothWays(traveller, { parcels: boxes(1) }, '2027-03-19');
  await page.goto(`/trips/${out.id}?justBooked=true`);
  await expect(get('booked')).toContainText('Your outbound trip is booked');
  await expect(get('other-leg-notice')).toContainText('Your return isn’t booked');
  await checkView(page, 'changes-return-failed');

  const { id } = await traveller.book({ parcels: boxes(1) });
  await server.fault({ call: 'cancelPickup', mode: 'fail', times: 100 });
  const moved = await traveller.call('reschedule', {
    params: { id },
    body: { ...PICKUP, pickupDate: '2027-03-12' },
  });
  await page.goto(`/trips/${id}`);
  await expect(get('old-pickup-notice')).toContainText('a driver may still come');
  await server.sandbox.call('clearFaults');
  await server.sandbox.call('missPickup', { body: { confirmation: moved.pickupConfirmation } });
  await server.setClock('2027-03-09T16:00:00Z');
  await server.setClock('2027-04-05T16:00:00Z');
  await tap('refresh');
  await expect(get('cancels-on')).toContainText('we cancel this trip on Mon, Apr 12');
  await expect(get('old-pickup-notice')).toHaveCount(0);
  await checkView(page, 'changes-unused');

  await server.sandbox.call('grantStaff', { body: { email: traveller.email } });
  await traveller.call('closeTrip', { params: { id }, body: { reason: 'Not needed', refundCents: 1_000 } });
  await tap('refresh');
  await expect(get('closed-notice')).toContainText(
    `${formatCents(1_000 + moved.pickupCents)} has been refunded`,
  );
  await checkView(page, 'changes-closed');
});
