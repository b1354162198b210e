import type { Page } from '@playwright/test';
import { formatCents, formatDelivery } from '@luggage/core';
import { BOX, boxes, DROPOFF } from '../apps/server/test/support/travellers';
import { expect, test, type Traveller } from './support/fixtures';
import { checkView } from './support/views';
import { wizardOn } from './support/wizard';

// For most of Boston's day, it is already tomorrow here.
test.use({ timezoneId: 'Pacific/Kiritimati' });

const CHICAGO = { latitude: 41.88271, longitude: -87.62334 };

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const rows = (page: Page) => page.getByTestId('location-list').getByRole('radio');

async function reachCollection(page: Page, traveller: Traveller, bag: string) {
  const wizard = wizardOn(page);
  await wizard.toBags(traveller);
  await wizard.addBag(bag, { weightLb: '30' });
  await wizard.leave('Bags');
  await expect(page.getByTestId('collection-fee')).toBeVisible();
}

async function payAndOpen(page: Page, traveller: Traveller) {
  const wizard = wizardOn(page);
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await wizard.pay();
  return traveller.trip((await wizard.booked()).tripId);
}

async function chooseTime(page: Page, field: string, time: string) {
  await page.getByTestId(field).click();
  await page.getByTestId(`${field}-${time}`).click();
}

/** Reads the pickups that the carrier took on from now, and has not cancelled. */
async function watchPickups(server) {
  const earlier = new Set((await server.ledger()).pickups.map(({ reference }) => reference));
  return async () =>
    (await server.ledger()).pickups.filter(
      ({ reference, cancelled }) => !cancelled && !earlier.has(reference),
    );
}

test('a pickup is booked for the day that the screen, the server and the e-mail all name', async ({
  page,
  server,
  traveller,
}) => {
  const livePickups = await watchPickups(server);
  await server.setClock('2027-05-26T15:00:00Z');
  await reachCollection(page, traveller, 'suitcase');
  const step = page.getByTestId('step-Collection');
  const offered = await traveller.call('getCollectionOptions', {
    query: { addressId: traveller.fromAddressId },
  });
  await expect(page.getByTestId('collection-fee')).toContainText(formatCents(offered.pickupFeeCents));
  await expect(page.getByTestId('pickup-day').getByRole('radio', { disabled: false })).toHaveCount(10);
  await expect(step.getByRole('radio', { name: 'Tomorrow, Thursday, May 27' })).toBeChecked();
  await expect(step.getByText('Closed Mon, May 31 for Memorial Day.')).toBeVisible();

  await page.getByTestId('pickup-day-2027-05-27').click();
  await chooseTime(page, 'close-time', '10:30');
  await page.getByTestId('continue-Collection').click();
  await expect(page.getByTestId('close-time-error')).toHaveText('Give the driver at least 2 hours');
  await chooseTime(page, 'close-time', '11:00');
  await page.getByTestId('pickup-spot-side_door').click();
  await page.getByTestId('driver-note').fill('Ring twice. '.repeat(6));
  await expect(page.getByTestId('driver-note-error')).toContainText('at most 60 characters');
  await page.getByTestId('driver-note').fill('Gate code 4417#');
  await checkView(page, 'collection-pickup');

  // The draft is picked up a day later, when its day is no longer on offer.
  await server.setClock('2027-05-27T15:00:00Z');
  await page.reload();
  await expect(page.getByTestId('pickup-day-error')).toContainText('Thu, May 27 isn’t available');
  await expect(page.getByTestId('pickup-day').getByRole('radio', { checked: true })).toHaveCount(0);
  await checkView(page, 'collection-pickup-day-gone');
  await page.getByTestId('pickup-day-2027-06-01').click();

  const trip = await payAndOpen(page, traveller);
  expect(trip).toMatchObject({ pickupDate: '2027-06-01', readyTime: '09:00', closeTime: '11:00' });
  expect(await livePickups()).toMatchObject([
    { date: '2027-06-01', spot: 'side_door', note: 'Gate code 4417#' },
  ]);
  await expect(page.getByTestId('pickup-when')).toContainText('Tue, Jun 1, 9 AM to 11 AM');
  await expect(page.getByTestId('pickup-confirmation')).toHaveText(trip.pickupConfirmation);
  await expect
    .poll(async () => (await server.mailsTo(traveller.email)).at(-1)?.text)
    .toMatch(/Tue(sday)?, June? 1\b/);
  await page.getByTestId('switch-to-dropoff').scrollIntoViewIfNeeded();
  await checkView(page, 'collection-card-pickup');

  await page.goto('/');
  await reachCollection(page, traveller, 'suitcase');
  await expect(page.getByTestId('pickup-spot-side_door')).toBeChecked();
  await expect(page.getByTestId('driver-note')).toHaveValue('Gate code 4417#');
});

test('a drop-off is booked at a location that takes the bags and prints their labels', async ({
  page,
  server,
  traveller,
}) => {
  const livePickups = await watchPickups(server);
  const { items, notice } = await traveller.call('listLocations', { query: { zip: '02108' } });
  const depots = items.filter(({ kind }) => kind === 'staffed');
  const counter = items.find(({ kind }) => kind === 'partner');
  await reachCollection(page, traveller, 'skis');
  await page.getByTestId('collection-method-dropoff').click();
  await page.getByTestId('dropoff-day-2027-03-09').click();
  await expect(rows(page)).toHaveCount(items.length);
  await expect(rows(page).first()).toContainText(depots[0].name);
  await expect(rows(page).first()).toContainText(/Last drop-off \d.*\d miPrints labels$/);
  await expect(rows(page).first()).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId(`refusal-${counter.id}`)).toHaveText('Skis: over this counter’s 48 in limit');
  await expect(page.getByTestId(`location-${counter.id}`)).toBeDisabled();
  await expect(page.getByTestId('step-Collection').getByText(notice)).toBeVisible();
  await checkView(page, 'collection-dropoff');

  await page.getByTestId('toggle-map').click();
  await expect(page.getByTestId(`pin-${counter.id}`)).toBeDisabled();
  // A click fails if another pin lies over this one.
  for (const { id, name } of depots.toReversed()) {
    await page.getByTestId(`pin-${id}`).click();
    await expect(page.getByTestId('map-caption')).toContainText(name);
  }
  await checkView(page, 'collection-dropoff-map');

  await page.getByTestId('toggle-map').click();
  await expect(page.getByTestId(`location-${depots[0].id}`)).toBeChecked();
  await page.getByTestId('no-printer').click();
  await expect(rows(page)).toHaveCount(items.filter(({ printsLabels }) => printsLabels).length);
  const trip = await payAndOpen(page, traveller);
  expect(trip).toMatchObject({
    shipDate: '2027-03-09',
    noPrinter: true,
    pickupCents: 0,
    dropoffLocation: depots[0],
  });
  expect(await livePickups()).toEqual([]);
  await expect(page.getByTestId('dropoff-where')).toContainText(`Tue, Mar 9${depots[0].name}`);
  await page.getByTestId('show-locations').scrollIntoViewIfNeeded();
  await checkView(page, 'collection-card-dropoff');
  await page.getByRole('button', { name: 'Show other locations' }).click();
  await expect(page.getByTestId(`location-${depots[0].id}`)).toBeChecked();
  await expect(page.getByTestId(`location-${depots[1].id}`)).toBeEnabled();
  await page.getByTestId(`location-${depots[1].id}`).click();
  await expect.poll(() => traveller.trip(trip.id)).toMatchObject({ dropoffLocation: depots[1] });
});

test('a counter must be near From, print if it has to, and still be open when paying', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const errors: string[] = [];
  page.on('console', (message) => /negative/i.test(message.text()) && errors.push(message.text()));
  const { items } = await traveller.call('listLocations', { query: { zip: '02108' } });
  const plain = items.find(({ printsLabels }) => !printsLabels);
  const closesAtFour = items.find(({ hours }) => hours[2].lastDropoff === '16:00');
  await server.setClock('2027-03-09T20:55:00Z');
  await reachCollection(page, traveller, 'suitcase');
  await tap('collection-method-dropoff');
  await tap('dropoff-day-2027-03-09');

  await get('search-zip').fill('90012');
  await expect(get('too-far')).toContainText('Too far from Boston, MA');
  await expect(page.getByTestId('location-list').getByRole('radio', { disabled: false })).toHaveCount(0);
  await checkView(page, 'collection-too-far');
  await tap('change-from');
  await wizard.leave('FromTo');
  await wizard.leave('Bags');

  await tap(`location-${plain.id}`);
  await tap('toggle-map');
  await expect(get('map-caption')).toContainText(plain.name);
  await tap('no-printer');
  await expect(get('map-caption')).toContainText('Tap a pin to choose');
  await tap('no-printer');
  await tap(`pin-${closesAtFour.id}`);
  await wizard.leave('Collection');
  await wizard.leave('Rates');

  await expect(get('trip-summary')).toContainText(`${closesAtFour.addressLine}, ${closesAtFour.city}, MA`);
  const payments = (await server.ledger()).payments.length;
  await server.setClock('2027-03-09T21:06:00Z');
  await wizard.pay();
  await wizard.at('Collection');
  await expect(get('sent-back')).toContainText('last drop-off here has passed');
  await expect(get('location-error')).toContainText('Choose another location');
  expect((await server.ledger()).payments).toHaveLength(payments);
  expect(errors).toEqual([]);
});

test('the list follows a typed ZIP or a granted location, and outlasts one that is denied or hangs', async ({
  page,
  context,
  traveller,
}) => {
  const trip = await traveller.book({ ...DROPOFF, parcels: [BOX] });
  const sent: string[] = [];
  page.on('request', (request) =>
    sent.push(`${request.url()} ${request.postData()} ${JSON.stringify(request.headers())}`),
  );
  await page.clock.install();
  // Wide enough for the map to stand beside the list.
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.goto(`/trips/${trip.id}/locations`);
  const [caption, locateProblem, zip] = ['map-caption', 'location-problem', 'search-zip'].map((id) =>
    page.getByTestId(id),
  );
  await expect(caption).toContainText('Boston, MA 02108');
  await checkView(page, 'collection-locations');

  // Granting nothing denies everything else.
  await context.grantPermissions([]);
  await page.getByTestId('use-my-location').click();
  await expect(locateProblem).toHaveText(
    'Location access is off. These locations are near Boston, MA 02108.',
  );
  await expect(rows(page).first()).toContainText(', MA');
  await checkView(page, 'collection-locations-denied');

  for (const [typed, problem] of [
    ['96815', 'Outside service area'],
    ['00000', 'No US address has this ZIP code'],
  ]) {
    await zip.fill(typed);
    await expect(page.getByTestId('search-zip-error')).toHaveText(problem);
    await expect(rows(page).first()).toContainText(', MA');
  }
  await zip.fill(' 81611-1234 ');
  await expect(caption).toContainText('Aspen, CO 81611');
  await expect(rows(page).first()).toContainText(', CO');
  await checkView(page, 'collection-locations-rural');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(CHICAGO);
  await page.getByTestId('use-my-location').click();
  await expect(caption).toContainText('near you');
  await expect(rows(page).first()).toContainText('Chicago, IL');
  expect(sent.filter((request) => /\/api\/locations\?zip=606\d\d /.test(request))).toHaveLength(1);
  expect(sent.filter((request) => /41\.88|87\.62/.test(request))).toEqual([]);

  await zip.fill('02108');
  await expect(caption).toContainText('Boston');
  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => undefined));
  await page.getByTestId('use-my-location').click();
  await expect(rows(page).nth(1)).toBeEnabled();
  await page.clock.fastForward(10_000);
  await expect(locateProblem).toContainText(
    'We couldn’t find your location. These locations are near Boston',
  );
  await expect(page.getByTestId('use-my-location')).toBeEnabled();
});

test('a pickup outlasts a failed move, is moved, and is then switched to a drop-off', async ({
  page,
  server,
  traveller,
}) => {
  const livePickups = await watchPickups(server);
  const booked = await traveller.book({ parcels: boxes(2), needBy: '2027-03-19' });
  const confirm = page.getByTestId('confirm-reschedule');
  await page.goto(`/trips/${booked.id}`);
  await page.getByRole('button', { name: 'Move pickup' }).click();
  await expect(page.getByTestId('new-delivery')).toHaveText(
    formatDelivery(booked.estDeliveryDate, booked.dueBy),
  );
  await confirm.click();
  await expect(page.getByTestId('reschedule-problem')).toContainText('as it stands');

  await page.getByTestId('pickup-day-2027-03-18').click();
  await expect(page.getByTestId('arrives-late')).toContainText('after Fri, Mar 19');
  await checkView(page, 'collection-move-late');
  await page.getByTestId('pickup-day-2027-03-12').click();
  await server.fault({ call: 'schedulePickup', mode: 'refuse' });
  await confirm.click();
  await expect(shown(page, 'refusal')).toContainText('Your earlier pickup still stands');
  expect(await livePickups()).toMatchObject([
    { date: '2027-03-11', confirmation: booked.pickupConfirmation },
  ]);
  await checkView(page, 'collection-move-refused');

  // The change is made but its answer never arrives, so the app has to ask again.
  const promised = await page.getByTestId('new-delivery').innerText();
  await page.route('**/api/trips/*/collection', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await confirm.click();
  await expect(page.getByTestId('pickup-when')).toContainText('Fri, Mar 12, 9 AM to 5 PM');
  await expect(page.getByTestId('reschedule-screen')).toBeHidden();
  const moved = await traveller.trip(booked.id);
  expect(formatDelivery(moved.estDeliveryDate, moved.dueBy)).toBe(promised);
  await expect
    .poll(livePickups)
    .toMatchObject([{ date: '2027-03-12', confirmation: moved.pickupConfirmation }]);

  await page.getByRole('button', { name: 'Switch to drop-off' }).click();
  await expect(page.getByTestId('pickup-refund')).toHaveText(formatCents(booked.pickupCents));
  await checkView(page, 'collection-switch');
  await rows(page).first().click();
  await confirm.click();
  await expect(page.getByTestId('dropoff-where')).toContainText('Fri, Mar 12');
  await expect.poll(livePickups).toEqual([]);
  await expect
    .poll(() => traveller.trip(booked.id))
    .toMatchObject({
      refund: { amountCents: booked.pickupCents, state: 'refunded' },
      parcels: booked.parcels.map(({ trackingNumber }) => ({ trackingNumber })),
    });
});

test('a missed pickup offers both ways on, until a bag is scanned', async ({ page, server, traveller }) => {
  const livePickups = await watchPickups(server);
  const booked = await traveller.book({ parcels: [BOX], pickupSpot: 'front_desk' });
  await server.sandbox.call('missPickup', { body: { confirmation: booked.pickupConfirmation } });
  await server.setClock('2027-03-11T23:30:00Z');
  await page.goto(`/trips/${booked.id}`);
  await expect(page.getByTestId('not-collected')).toContainText('Not collected');
  await page.getByRole('button', { name: 'Switch to drop-off' }).scrollIntoViewIfNeeded();
  await checkView(page, 'collection-card-missed');

  await page.getByRole('button', { name: 'Book another pickup' }).click();
  await expect(page.getByTestId('pickup-day-2027-03-12')).toBeChecked();
  await page.getByTestId('confirm-reschedule').click();
  await expect(page.getByTestId('pickup-when')).toContainText('Fri, Mar 12');
  await expect(page.getByTestId('not-collected')).toBeHidden();
  await expect.poll(livePickups).toMatchObject([{ date: '2027-03-12', spot: 'front_desk' }]);

  await page.getByRole('button', { name: 'Move pickup' }).click();
  await page.getByTestId('pickup-day-2027-03-15').click();
  await server.sandbox.call('addScan', {
    body: { trackingNumber: booked.parcels[0].trackingNumber, kind: 'in_transit' },
  });
  await page.getByTestId('confirm-reschedule').click();
  await expect(page.getByTestId('no-pickup')).toContainText('The carrier already has');
  await page.getByRole('button', { name: 'Back to the trip' }).click();
  await expect(page.getByTestId('pickup-when')).toContainText('Fri, Mar 12');
  await expect(page.getByTestId('move-pickup')).toBeHidden();
});
