import { randomUUID } from 'node:crypto';
import { addMinutes } from '@luggage/core';
import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../labels/mail-server';
import { allRoutes, clientOf } from '../support/client';
import { takeCode } from '../support/inboxes';
import { useServer } from '../support/server';
import { BOSTON, PASSWORD } from '../support/travellers';
import { otherThan } from './codes';
import { placesHolding } from './traces';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = useServer({ SMTP_URL: smtp.url });

const newAddress = () => `dana-${randomUUID()}@example.com`;
const post = (route, body) => server.anonymous.try(route, { body });
const confirm = (user, code) => user.try('confirmEmailChange', { body: { code } });
const moveTo = (user, email) => user.try('askForEmailChange', { body: { email, password: PASSWORD } });
const passMinutes = (minutes) =>
  server.setClock(addMinutes(server.services.clock.now(), minutes).toISOString());

async function signUp(email = newAddress(), name = 'Dana Whitlock') {
  const body = await server.anonymous.call('signUp', { body: { email, password: PASSWORD, name } });
  return { ...body, ...clientOf(server.url, body.accessToken), email, code: await takeCode(email) };
}

test('a new account can read, but stores and pays for nothing until its code is entered', async () => {
  const dana = await signUp();
  expect(dana.user.emailConfirmed).toBe(false);
  await server.sandbox.call('grantStaff', { body: { email: dana.email } });
  const open = [];
  for (const [name, { access, method }] of Object.entries(allRoutes)) {
    if (access !== 'staff' && (access !== 'user' || method === 'GET')) continue;
    const { status, body } = await dana.try(name, { params: { id: randomUUID() } });
    if (status !== 403 || body.code !== 'email_unconfirmed') open.push(name);
  }
  expect(open.sort()).toEqual([
    'askForEmailChange',
    'confirmEmailChange',
    'deleteAccount',
    'previewOrder',
    'resendConfirmation',
  ]);
  expect((await dana.call('listProducts')).items).not.toEqual([]);

  const code = await takeCode(dana.email);
  expect((await confirm(dana, dana.code)).body.code).toBe('wrong_code');
  expect((await confirm(dana, otherThan(code))).body.code).toBe('wrong_code');
  expect((await confirm(dana, code)).body).toMatchObject({ email: dana.email, emailConfirmed: true });
  await dana.call('addAddress', { body: BOSTON });
  expect((await dana.try('resendConfirmation')).body.code).toBe('already_confirmed');
  expect((await post('signUp', { email: dana.email, password: PASSWORD, name: 'Twin' })).status).toBe(409);
});

test('once a mistyped address is corrected, its owner has no hold on the account and hears no more', async () => {
  const dana = await signUp();
  await post('askForPasswordReset', { email: dana.email });
  const resetCode = await takeCode(dana.email);
  const email = newAddress();
  expect((await moveTo(dana, email)).body).toMatchObject({ email, emailConfirmed: false });

  expect((await confirm(dana, dana.code)).body.code).toBe('wrong_code');
  for (const address of [dana.email, email])
    expect(
      (await post('resetPassword', { email: address, code: resetCode, password: PASSWORD })).status,
    ).toBe(400);
  expect((await confirm(dana, await takeCode(email))).body).toMatchObject({ email, emailConfirmed: true });
  await passMinutes(1);
  expect(smtp.received.filter(({ recipients }) => recipients.includes(dana.email))).toEqual([]);
});

test('a fresh sign-up erases an unconfirmed account and its sign-ins', async () => {
  const first = await signUp(newAddress(), 'Ignatius Featherstone');
  const second = await signUp(first.email);
  expect(second.user.id).not.toBe(first.user.id);
  expect((await first.try('getAccount')).status).toBe(401);
  expect((await post('refresh', { refreshToken: first.refreshToken })).status).toBe(401);
  expect((await confirm(second, first.code)).body.code).toBe('wrong_code');
  expect((await confirm(second, second.code)).body.emailConfirmed).toBe(true);
  await passMinutes(1);
  await expect.poll(() => placesHolding(server, ['Featherstone'])).toEqual([]);
});

test('an unconfirmed account keeps nobody from moving to its address, and a reset confirms one', async () => {
  const [squatter, dana] = [await signUp(), await server.traveller()];
  await moveTo(dana, squatter.email);
  expect((await squatter.try('getAccount')).status).toBe(200);
  expect((await confirm(dana, await takeCode(squatter.email))).body.email).toBe(squatter.email);
  expect((await squatter.try('getAccount')).status).toBe(401);

  const { email } = await signUp();
  await post('askForPasswordReset', { email });
  const { body } = await post('resetPassword', { email, code: await takeCode(email), password: PASSWORD });
  expect((await clientOf(server.url, body.accessToken).call('getAccount')).emailConfirmed).toBe(true);
});

test('a support message outlives its account until it is delivered, and is then erased', async () => {
  const staff = await server.traveller();
  await server.sandbox.call('grantStaff', { body: { email: staff.email } });
  const traveller = await server.traveller({ name: 'Marisol Quintanilla' });
  const traces = () => placesHolding(server, ['Quintanilla', traveller.email]);
  const received = () => smtp.received.filter(({ text }) => text.includes('Why I am leaving'));
  const flags = async () => (await staff.call('listFlags')).items;

  smtp.refuse.recipient = 451;
  await traveller.call('contactSupport', { body: { message: 'Why I am leaving' } });
  await traveller.call('deleteAccount', { body: { confirm: 'DELETE' } });
  await passMinutes(1);
  await expect.poll(traces).toEqual(['public.mails']);

  smtp.refuse.recipient = 550;
  await expect.poll(() => passMinutes(1).then(flags)).toMatchObject([{ traveller: null }]);
  await server.services.db.runSql(`update users set erase_after = now() where id = $1`, [traveller.user.id]);
  await passMinutes(1);
  smtp.refuse.recipient = 0;
  await staff.call('retryFlag', { params: { id: (await flags())[0].id } });
  await expect.poll(received).toMatchObject([{ replyTo: { text: traveller.email } }]);
  await expect.poll(() => passMinutes(1).then(traces)).toEqual([]);
});

test('a support message that can never be delivered is erased within 30 days', async () => {
  const traveller = await server.traveller({ name: 'Ottoline Brackenbury' });
  await server.fault({ call: 'sendMail', mode: 'fail', times: 100 });
  await traveller.call('contactSupport', { body: { message: 'Goodbye' } });
  await traveller.call('deleteAccount', { body: { confirm: 'DELETE' } });
  await passMinutes(1);
  await expect.poll(() => placesHolding(server, ['Brackenbury'])).toEqual(['public.mails']);
  await passMinutes(29 * 24 * 60);
  await expect.poll(() => placesHolding(server, ['Brackenbury'])).toEqual([]);
});
