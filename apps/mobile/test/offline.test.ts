import { expect, test } from '@jest/globals';
import { isDisabled, isIos, launch, launchAs, signIn, timers } from './support/app';
import { device, filesIn, setConnected } from './support/device';
import { server } from './support/network';

const STORE = 'persist:account';
const ANSWERS = 'saved-answers';

test('starts offline from the cache with no access token, and comes back by itself', async () => {
  const traveller = await server.traveller();
  const { parcels } = traveller.quoteBody();
  const trip = await traveller.book({ parcels: parcels.slice(0, 1) });
  let app = await launchAs(traveller);
  await app.find(`trip-${trip.id}`);
  await app.tap('tab-account');
  await app.tap('to-addresses');
  await app.read(/Biscayne/);
  // The label was never opened. It is on both papers, and on Android as a picture too.
  await app.until(() => expect(filesIn()).toHaveLength(isIos ? 2 : 3));
  await app.until(() => expect(device.storage.get(ANSWERS)).toContain('Biscayne'));

  setConnected(false);
  app = await launch();
  await app.find('offline-banner');
  await app.tap('tab-account');
  await app.tap('to-addresses');
  await app.read(/Biscayne/);
  await app.tap('back');
  await app.tap('tab-home');
  await app.tap(`trip-${trip.id}`);
  await app.read(trip.parcels[0].trackingNumber);
  expect(isDisabled(await app.find('cancel-trip'))).toBe(true);
  await app.tap('view-label-1');
  await (isIos ? app.find('label-pdf') : app.labelled(/^Label for/));
  await app.tap('print-labels');
  await app.until(() => expect(device.print).toHaveBeenCalled());
  await app.tap('back');

  const { log } = device.network;
  log.length = 0;
  setConnected(true);
  await app.gone('offline-banner');
  expect(isDisabled(await app.find('cancel-trip'))).toBe(false);
  await app.until(() =>
    expect(log).toContainEqual(expect.objectContaining({ path: `/api/trips/${trip.id}` })),
  );
  expect(log.filter(({ status }) => status !== 200)).toEqual([]);
  expect(log.filter(({ path }) => path === '/api/auth/refresh')).toHaveLength(1);
});

test('saves no labels in the background while the wizard is open', async () => {
  const traveller = await server.traveller();
  const app = await launchAs(traveller);
  await app.find('no-trips');
  await app.tap('ship-luggage');
  await app.find('step-FromTo');
  await traveller.book({ parcels: traveller.quoteBody().parcels.slice(0, 1) });
  const earlier = timers.length;
  await app.returnToFront();
  // It would start after its first rest.
  await app.until(() =>
    expect(timers.slice(earlier).filter(({ ms }) => ms === 1_000).length).toBeGreaterThan(1),
  );
  expect(filesIn()).toEqual([]);
  await app.tap('back');
  await app.until(() => expect(filesIn()).toHaveLength(isIos ? 2 : 3));
});

test('drops what it cannot read of the cache, and keeps the rest', async () => {
  const traveller = await server.traveller();
  device.storage.set(STORE, '{"user":"{\\"id');
  let app = await launch();
  await signIn(app, traveller);
  await app.read('No trips yet');

  const whole = JSON.parse(device.storage.get(ANSWERS));
  const damaged = JSON.stringify({ ...whole, answers: { activeTrips: { items: [7] } } });
  const anothers = JSON.stringify({ ...whole, userId: 'someone else' });
  for (const answers of [damaged, anothers, '{"userId']) {
    device.storage = new Map([...device.storage, [ANSWERS, answers]]);
    setConnected(false);
    app = await launch();
    await app.read('Hello, Dana');
    await app.find('offline-banner');
    expect(app.has('no-trips')).toBe(false);
    setConnected(true);
    await app.find('no-trips');
  }
});

test('gives up on a silent server after 15 seconds, without calling that offline', async () => {
  const app = await launchAs(await server.traveller());
  await app.find('no-trips');
  device.network.stalled = true;
  const earlier = timers.length;
  await app.returnToFront();
  const deadlines = () => timers.slice(earlier).filter(({ ms }) => ms === 15_000);
  await app.until(() => expect(deadlines()).toHaveLength(2));
  for (const { fire } of deadlines()) fire();
  await app.read(/took too long/);
  expect(app.has('offline-banner')).toBe(false);
});
