import { randomUUID } from 'node:crypto';
import { LIMITS } from '@luggage/core';
import { expect, test } from 'vitest';
import { clientOf } from '../support/client';
import { useServer } from '../support/server';
import { PASSWORD } from '../support/travellers';
import { codeSentBy, otherThan } from './codes';

// Every call goes to this server on loopback, which is told to believe the forwarded address.
const server = useServer({ RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1,::1' });

let networks = 0;
const newNetwork = () => `2001:db8:${(++networks).toString(16)}::1`;
const newAddress = () => `dana-${randomUUID()}@example.com`;
const from = (network) => ({ 'x-forwarded-for': network });
const post = (network, route, body) => server.anonymous.try(route, { body, headers: from(network) });
const signIn = (network, email, password = PASSWORD) => post(network, 'signIn', { email, password });
const guess = (network, email) => signIn(network, email, 'a guess');

async function newUser(home = newNetwork()) {
  const email = newAddress();
  const { body } = await post(home, 'signUp', { email, password: PASSWORD, name: 'Dana Whitlock' });
  return { ...clientOf(server.url, body.accessToken), email, home };
}

/** How many of the answers had each status. They are sent 20 at a time, as a guesser would. */
async function tally(times, action) {
  const counts = {};
  for (let sent = 0; sent < times; sent += 20) {
    const batch = Array.from({ length: Math.min(20, times - sent) }, (_, at) => action(sent + at));
    for (const { status } of await Promise.all(batch)) counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test.each([
  ['one IPv6 /64', (turn) => `2001:db8:ffff:1:${turn}::7`],
  ['one IPv4 address on many ports', (turn) => `203.0.113.7:${40_000 + turn}`],
  ['one IPv6 address on many ports', (turn) => `[2001:db8:ffff:2::7]:${40_000 + turn}`],
  ['an IPv4 address written both ways', (turn) => `${turn % 2 ? '::ffff:' : ''}203.0.113.8`],
])('guesses from %s stop at ten, and the owner still signs in', async (_, addressOf) => {
  const { email } = await newUser();
  expect(await tally(14, (turn) => guess(addressOf(turn), email))).toEqual({ 401: 10, 429: 4 });
  expect((await signIn(newNetwork(), email)).status).toBe(200);
});

test('guesses from many networks are bounded, and the owner signs in at home or resets anywhere', async () => {
  const { email, home } = await newUser();
  expect(await tally(60, () => guess(newNetwork(), email))).toEqual({ 401: 50, 429: 10 });
  expect((await signIn(home, email)).status).toBe(200);

  const away = newNetwork();
  const code = await codeSentBy(server, email, () => post(away, 'askForPasswordReset', { email }));
  expect((await post(away, 'resetPassword', { email, code, password: PASSWORD })).status).toBe(200);
  expect((await signIn(away, email)).status).toBe(200);
});

test('one guest’s retries leave a hotel’s other guests alone', async () => {
  const hotel = newNetwork();
  const [forgetful, neighbour] = [await newUser(), await newUser()];
  const { email } = forgetful;
  expect(await tally(310, () => guess(hotel, email))).toEqual({ 401: 10, 429: 300 });
  expect(await tally(110, () => post(hotel, 'askForPasswordReset', { email }))).toEqual({ 200: 5, 429: 105 });
  expect(await tally(210, () => post(hotel, 'signUp', { email, password: PASSWORD, name: 'Dana' }))).toEqual({
    409: 10,
    429: 200,
  });
  expect((await post(hotel, 'askForPasswordReset', { email: neighbour.email })).status).toBe(200);
  expect((await signIn(hotel, neighbour.email)).status).toBe(200);
  expect((await (await newUser(hotel)).try('getAccount')).status).toBe(200);
});

test('one network’s tries at many addresses are bounded, and do not stop those who have been there', async () => {
  const hotel = newNetwork();
  const regular = await newUser(hotel);
  const ask = (email) => post(hotel, 'askForPasswordReset', { email });
  expect(await tally(105, () => ask(newAddress()))).toEqual({ 200: 100, 429: 5 });
  expect((await ask(regular.email)).status).toBe(200);

  const flood = () => server.anonymous.try('getPasskeyPage', { headers: from(hotel) });
  expect((await tally(LIMITS.requestsPerMinute, flood))[429]).toBeGreaterThan(0);
  expect((await regular.try('getAccount', { headers: from(hotel) })).status).toBe(200);
});

test('a stranger can neither replace nor use up the owner’s reset code', async () => {
  const { email } = await newUser();
  const [stranger, away] = [newNetwork(), newNetwork()];
  const ask = (network) => post(network, 'askForPasswordReset', { email });
  const reset = (network, code) => post(network, 'resetPassword', { email, code, password: PASSWORD });
  const code = await codeSentBy(server, email, () => ask(away));
  expect(await tally(12, () => ask(stranger))).toEqual({ 200: 5, 429: 7 });
  expect(await tally(12, () => reset(stranger, otherThan(code)))).toEqual({ 400: 12 });

  expect((await reset(stranger, code)).body.code).toBe('wrong_code');
  expect((await reset(away, code)).status).toBe(200);
});

test('a reset code works after the phone has changed network', async () => {
  const { email, home } = await newUser();
  const code = await codeSentBy(server, email, () => post(home, 'askForPasswordReset', { email }));
  expect((await post(newNetwork(), 'resetPassword', { email, code, password: PASSWORD })).status).toBe(200);
});
