import { expect, test } from '@jest/globals';
import { setTimeout as delay } from 'node:timers/promises';
import { launch, launchAs } from './support/app';
import { device, filesIn } from './support/device';
import { server } from './support/network';

const callsTo = (path) => device.network.log.filter((call) => call.path === `/api${path}`);
const answerOf = ([call]) => JSON.parse(call.answer);

test('renews an expired token once for parallel calls, and stores the refresh token securely', async () => {
  const traveller = await server.traveller();
  const app = await launchAs(traveller);
  await app.until(() => expect(callsTo('/trips')).toHaveLength(2));
  await app.find('no-trips');
  const first = answerOf(callsTo('/auth/signin'));
  expect([...device.keychain.values()]).toEqual([first.refreshToken]);

  // Tokens that are signed in the same second are the same.
  const [trip] = await Promise.all([traveller.book(), delay(1000)]);
  device.network.expired = first.accessToken;
  await app.returnToFront();
  await app.find(`trip-${trip.id}`);
  await app.until(() => expect(callsTo('/trips')).toHaveLength(6));
  expect(callsTo('/trips').filter(({ status }) => status === 401)).toHaveLength(2);
  expect(callsTo('/auth/refresh')).toHaveLength(1);
  const second = answerOf(callsTo('/auth/refresh'));
  expect([...device.keychain.values()]).toEqual([second.refreshToken]);

  await app.until(() => expect(filesIn()).not.toEqual([]));
  const cache = () => [...device.storage.values()].join();
  expect(cache()).toContain(trip.id);
  expect(filesIn().filter((uri) => !/\/label[^/]*\.(pdf|png)$/.test(uri))).toEqual([]);
  for (const { accessToken, refreshToken } of [first, second]) {
    expect(cache()).not.toContain(accessToken);
    expect(cache()).not.toContain(refreshToken);
  }

  await app.tap('tab-account');
  await app.tap('sign-out');
  await app.tap('sign-out-dialog-confirm');
  await app.find('sign-in-screen');
  await app.until(() => expect(callsTo('/auth/signout')).toHaveLength(1));
  expect([device.keychain.size, filesIn()]).toEqual([0, []]);
  expect(cache()).not.toMatch(new RegExp(`${trip.id}|${traveller.email}`));
  const reuse = await server.anonymous.try('refresh', { body: { refreshToken: second.refreshToken } });
  expect(reuse.status).toBe(401);
});

test('hands passkey sign-in to the system’s browser, with a return address that the server accepts', async () => {
  const app = await launch();
  await app.tap('sign-in-passkey');
  await app.until(() => expect(device.network.log).toHaveLength(1));
  const [{ status, body }] = device.network.log;
  const { codeChallenge, redirectUri } = JSON.parse(body);
  expect(status).toBe(200);
  expect(redirectUri).toMatch(/^luggageshipping:\/\//);
  const [page, returnTo] = device.authBrowser.mock.calls[0];
  expect(page.startsWith(`${server.url}/api/`)).toBe(true);
  expect(page).toContain(`code_challenge=${codeChallenge}`);
  expect(returnTo).toBe(redirectUri);
});
