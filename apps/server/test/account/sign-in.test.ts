import { randomUUID } from 'node:crypto';
import { TOKEN_TRANSPORT_HEADER } from '@luggage/core';
import { describe, expect, test } from 'vitest';
import { newAuthenticator } from '../../../../bench/lib/authenticator';
import { isOwnReturn } from '../../src/features/passkeys/handoffs';
import { clientOf } from '../support/client';
import { useServer } from '../support/server';
import { PASSWORD } from '../support/travellers';
import { codeSentBy, otherThan } from './codes';
import { addPasskey, beginHandoff, earnCode } from './handoffs';

const server = useServer({ RATE_LIMITS: 'on' });

const newAddress = () => `dana-${randomUUID()}@example.com`;
const post = (route, body, headers?) => server.anonymous.try(route, { body, headers });
const signIn = (email, password = PASSWORD) => post('signIn', { email, password });
const refresh = (refreshToken) => post('refresh', { refreshToken });
const statusWith = async (accessToken) => (await clientOf(server.url, accessToken).try('getAccount')).status;
const runSql = (text) => server.services.db.runSql(text);

async function newUser(email = newAddress()) {
  const { body } = await post('signUp', { email, password: PASSWORD, name: 'Dana Whitlock' });
  return { ...body, ...clientOf(server.url, body.accessToken), email };
}

async function statusesOf(times, action) {
  const statuses = [];
  while (statuses.length < times) statuses.push((await action()).status);
  return statuses;
}

describe('passwords and tokens', () => {
  test('an address is one account in any case and spacing, while a password is exact', async () => {
    const email = newAddress();
    const typed = `  ${email.toUpperCase()} `;
    const { body } = await post('signUp', { email: typed, password: PASSWORD, name: '  Dana \n Whitlock ' });
    expect(body.user).toMatchObject({ email, name: 'Dana Whitlock', role: 'traveller' });
    expect((await signIn(typed)).body.user).toEqual(body.user);
    expect(await post('signUp', { email, password: PASSWORD, name: 'Twin' })).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });

    const wrong = await signIn(email, PASSWORD.toUpperCase());
    expect(wrong.status).toBe(401);
    expect((await signIn(newAddress())).body).toEqual(wrong.body);
    const refused = await post('signUp', { email: 'dana@', password: 'short', name: ' ' });
    expect(Object.keys(refused.body.fields)).toEqual(['email', 'password', 'name']);
  });

  test('a refresh token rotates, can be repeated briefly, and ends its sign-in when reused later', async () => {
    const user = await newUser();
    const otherDevice = (await signIn(user.email)).body;
    const [first, twin] = await Promise.all([refresh(user.refreshToken), refresh(user.refreshToken)]);
    expect(first.body.refreshToken).not.toBe(user.refreshToken);
    expect(twin.body.refreshToken).toBe(first.body.refreshToken);
    expect(JSON.stringify((await runSql('select * from sign_ins')).rows)).not.toContain(
      first.body.refreshToken,
    );

    expect((await refresh(`${user.refreshToken}x`)).status).toBe(401);
    expect(await statusWith(first.body.accessToken)).toBe(200);

    await runSql(`update sign_ins set rotated_at = rotated_at - interval '2 minutes'`);
    expect((await refresh(user.refreshToken)).status).toBe(401);
    expect(await refresh(first.body.refreshToken)).toMatchObject({
      status: 401,
      body: { message: expect.stringContaining('used from two places') },
    });
    expect(await statusWith(first.body.accessToken)).toBe(401);
    expect((await refresh(otherDevice.refreshToken)).status).toBe(200);
  });

  test('a browser gets its refresh token only as a cookie, and signing out ends both tokens', async () => {
    const { email } = await newUser();
    const transport = { [TOKEN_TRANSPORT_HEADER]: 'cookie' };
    const { body, headers } = await post('signIn', { email, password: PASSWORD }, transport);
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toMatch(/Path=\/api\/auth; HttpOnly; SameSite=Strict/);
    const cookie = headers.get('set-cookie').split(';')[0];
    expect((await post('refresh', {}, { cookie })).status).toBe(401);

    const renewed = await post('refresh', {}, { ...transport, cookie });
    expect(renewed.body).toEqual({ accessToken: expect.any(String), user: body.user });
    const latest = { ...transport, cookie: renewed.headers.get('set-cookie').split(';')[0] };
    expect((await post('signOut', {}, latest)).headers.get('set-cookie')).toContain('Max-Age=0');
    expect((await post('refresh', {}, latest)).status).toBe(401);
    expect(await statusWith(renewed.body.accessToken)).toBe(401);
  });
});

describe('password reset', () => {
  const NEW_PASSWORD = 'a brand new password';
  const askForCode = (email) => codeSentBy(server, email, () => post('askForPasswordReset', { email }));
  const reset = (email, code) => post('resetPassword', { email, code, password: NEW_PASSWORD });

  test('lifts a lock-out, ends every other sign-in, and works once', async () => {
    const user = await newUser();
    expect(await statusesOf(10, () => signIn(user.email, 'a guess'))).toEqual(Array(10).fill(401));
    expect((await signIn(user.email)).body.message).toMatch(/^Too many sign-in attempts.*15 minutes$/);

    const code = await askForCode(user.email);
    const stored = await runSql('select m::text from mails m union all select c::text from mailed_codes c');
    expect(JSON.stringify(stored.rows)).not.toContain(code);
    const spaced = ` ${code.slice(0, 4)} ${code.slice(4)} `;
    const answers = await Promise.all([reset(user.email.toUpperCase(), spaced), reset(user.email, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);

    expect(await statusWith(answers.find(({ status }) => status === 200).body.accessToken)).toBe(200);
    expect(await statusWith(user.accessToken)).toBe(401);
    expect(await refresh(user.refreshToken)).toMatchObject({
      status: 401,
      body: { message: expect.stringContaining('password was reset') },
    });
    expect((await signIn(user.email)).status).toBe(401);
    expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a code ends when it is replaced, guessed at five times, or old', async () => {
    const { email } = await newUser();
    const replaced = await askForCode(email);
    const code = await askForCode(email);
    expect((await reset(email, replaced)).body.code).toBe('wrong_code');
    await statusesOf(4, () => reset(email, otherThan(code)));
    expect((await reset(email, code)).body.code).toBe('wrong_code');

    const old = await askForCode(email);
    await runSql(`update mailed_codes set expires_at = expires_at - interval '31 minutes'`);
    expect((await reset(email, old)).body.code).toBe('wrong_code');
    expect((await signIn(email)).status).toBe(200);
  });

  test('answers, and limits, the same whether or not the account exists', async () => {
    const [known, unknown] = [(await newUser()).email, newAddress()];
    for (const email of [known, unknown])
      expect(await statusesOf(6, () => post('askForPasswordReset', { email }))).toEqual([
        200, 200, 200, 200, 200, 429,
      ]);
    expect((await reset(unknown, '00000000')).body).toEqual((await reset(known, '00000000')).body);
    expect(await server.mailsTo(unknown)).toEqual([]);
  });
});

describe('profile', () => {
  const ask = (user, email, password = PASSWORD) =>
    user.try('askForEmailChange', { body: { email, password } });
  const confirm = (user, code) => user.try('confirmEmailChange', { body: { code } });

  test('shows a new name and a new role under the same token', async () => {
    const user = await newUser();
    await user.call('renameAccount', { body: { name: ' Dana  Okafor ', role: 'staff' } });
    expect(await user.call('getAccount')).toMatchObject({ name: 'Dana Okafor', role: 'traveller' });
    await server.sandbox.call('grantStaff', { body: { email: user.email } });
    expect((await user.call('getAccount')).role).toBe('staff');
  });

  test('a new address takes the password and a code, and the old one is told and loses its hold', async () => {
    const user = await newUser();
    const email = newAddress();
    expect(await ask(user, email, 'a guess')).toMatchObject({
      status: 400,
      body: { code: 'wrong_password' },
    });
    const resetCode = await codeSentBy(server, user.email, () =>
      post('askForPasswordReset', { email: user.email }),
    );
    const code = await codeSentBy(server, email, () => ask(user, ` ${email.toUpperCase()}`));
    expect((await confirm(user, otherThan(code))).body.code).toBe('wrong_code');
    expect((await signIn(email)).status).toBe(401);

    expect((await confirm(user, code)).body.email).toBe(email);
    expect((await confirm(user, code)).body.code).toBe('wrong_code');
    expect((await signIn(email)).body.user.id).toBe(user.user.id);
    expect((await signIn(user.email)).status).toBe(401);
    expect((await post('resetPassword', { email, code: resetCode, password: PASSWORD })).status).toBe(400);
    await expect
      .poll(async () => (await server.mailsTo(user.email)).at(-1).subject)
      .toBe('Your e-mail address was changed');
  });

  test('refuses an address that is taken, before or after the code is sent, and limits codes', async () => {
    const user = await newUser();
    const email = newAddress();
    const code = await codeSentBy(server, email, () => ask(user, email));
    await newUser(email);
    expect((await confirm(user, code)).body.code).toBe('email_taken');
    expect((await ask(user, email)).body.code).toBe('email_taken');
    expect(await statusesOf(4, () => ask(user, newAddress()))).toEqual([200, 200, 200, 429]);
    expect((await user.call('getAccount')).email).toBe(user.email);
  });
});

describe('support', () => {
  const received = async ({ email }) =>
    (await server.mailsTo(server.services.settings.supportEmail)).filter(
      (mail) => mail.replyTo.text === email,
    );

  test('gets the message as plain words, with its trip and a Reply-To, even after a mail failure', async () => {
    const traveller = await server.traveller({ name: '<b>Dana</b>' });
    const { tripId } = await traveller.quote();
    const message = 'My bag is <script>late</script> & wet.\r\n\r\nCafé\u0007 ☂';
    await server.fault({ call: 'sendMail', mode: 'fail' });
    await traveller.call('contactSupport', {
      body: { subject: 'Help\r\nBcc: other@example.com', message, tripId },
    });

    await expect.poll(() => received(traveller)).toHaveLength(1);
    const [mail] = await received(traveller);
    expect(mail.subject).toBe('Support: Help Bcc: other@example.com');
    expect(mail.bcc).toBeUndefined();
    expect(mail.text).toContain('My bag is <script>late</script> & wet.\n\nCafé ☂');
    expect(mail.text).toContain('Boston, MA to Miami, FL');
    expect(mail.html).toContain('&lt;script&gt;late');
    expect(mail.html).not.toMatch(/<script|<b>/);

    const stranger = await newUser();
    const send = (body) => stranger.try('contactSupport', { body });
    expect((await send({ message: 'Hello', tripId })).status).toBe(404);
    expect((await send({ message: ' \n ' })).body.fields).toEqual({ message: 'Tell us how we can help' });
    expect(await statusesOf(11, () => send({ message: 'Hello' }))).toEqual([...Array(10).fill(200), 429]);
  });
});

describe('passkeys', () => {
  test('sign in once for each code, only with its verifier, and no longer once removed', async () => {
    const user = await newUser();
    const { authenticator, passkey } = await addPasskey(user);
    const { redirectTo, answer, proof } = await earnCode(server.anonymous, 'sign_in', authenticator);
    expect(redirectTo).toBe(`luggageshipping://passkey?code=${proof.code}&state=a%26b%3Dc`);
    expect((await post('checkUsedPasskey', answer)).body.code).toBe('handoff_ended');
    expect((await post('signInWithPasskey', { ...proof, codeVerifier: answer.codeChallenge })).status).toBe(
      400,
    );
    expect((await post('signInWithPasskey', { ...proof, code: 'made-up' })).status).toBe(400);
    expect((await post('signInWithPasskey', proof)).body.user).toEqual(user.user);
    expect((await post('signInWithPasskey', proof)).status).toBe(400);
    expect((await user.call('listOwnPasskeys')).items).toEqual([
      { ...passkey, lastUsedAt: expect.any(String) },
    ]);
    await expect
      .poll(async () => (await server.mailsTo(user.email))[0]?.subject)
      .toMatch(/passkey was added/);

    const late = await earnCode(server.anonymous, 'sign_in', authenticator);
    await runSql(`update passkey_handoffs set expires_at = expires_at - interval '3 minutes'`);
    expect((await post('signInWithPasskey', late.proof)).status).toBe(400);

    const params = { id: passkey.id };
    expect((await (await newUser()).try('removePasskey', { params })).status).toBe(404);
    await user.call('removePasskey', { params });
    await expect(earnCode(server.anonymous, 'sign_in', authenticator)).rejects.toThrow('unknown_passkey');
  });

  test('need the password, and go at a reset, which says so', async () => {
    const user = await newUser();
    const body = { codeChallenge: 'c'.repeat(43), state: 'state', redirectUri: 'luggageshipping://passkey' };
    expect((await user.try('beginAddingPasskey', { body })).body.fields).toHaveProperty('password');
    const guess = () => user.try('beginAddingPasskey', { body: { ...body, password: 'a guess' } });
    expect((await guess()).body.code).toBe('wrong_password');
    expect((await post('getPasskeyOptions', body)).body.code).toBe('handoff_ended');

    const { authenticator } = await addPasskey(user);
    const halfAdded = await earnCode(user, 'add', newAuthenticator(server.url));
    const halfUsed = await earnCode(server.anonymous, 'sign_in', authenticator);
    expect(await statusesOf(11, guess)).toEqual([...Array(10).fill(400), 429]);
    const { email } = user;
    const code = await codeSentBy(server, email, () => post('askForPasswordReset', { email }));
    const reset = (await post('resetPassword', { email, code, password: PASSWORD })).body;
    expect(reset.passkeysRemoved).toBe(1);

    const owner = clientOf(server.url, reset.accessToken);
    expect((await owner.try('addPasskey', { body: halfAdded.proof })).status).toBe(400);
    expect((await post('signInWithPasskey', halfUsed.proof)).status).toBe(400);
    await expect(earnCode(server.anonymous, 'sign_in', authenticator)).rejects.toThrow('unknown_passkey');
    await expect.poll(async () => (await server.mailsTo(email)).at(-1).text).toContain('removed 1 passkey');
    await addPasskey(owner);
  });

  test('the window alone adds nothing, and its code serves no other user or purpose', async () => {
    const user = await newUser();
    const { proof } = await earnCode(user, 'add', newAuthenticator(server.url));
    expect((await user.call('listOwnPasskeys')).items).toEqual([]);
    expect((await post('signInWithPasskey', proof)).status).toBe(400);
    expect((await (await newUser()).try('addPasskey', { body: proof })).status).toBe(400);
    expect((await user.try('addPasskey', { body: proof })).status).toBe(200);
  });

  test('refuse another site, another challenge, an unverified user and nonsense', async () => {
    const user = await newUser();
    const { authenticator } = await addPasskey(user);
    const origin = 'https://elsewhere.example';
    const { codeChallenge, options } = await beginHandoff(server.anonymous, 'beginPasskeySignIn');
    for (const credential of [
      authenticator.use(options, { origin }),
      authenticator.use({ ...options, challenge: 'c3RhbGU' }),
      authenticator.use(options, { verified: false }),
    ])
      expect((await post('checkUsedPasskey', { codeChallenge, credential })).body.code).toBe(
        'passkey_not_verified',
      );

    const adding = await beginHandoff(user, 'beginAddingPasskey');
    const made = newAuthenticator(server.url).make(adding.options, { origin });
    for (const credential of [made, { ...made, response: { ...made.response, attestationObject: 'AAAA' } }])
      expect((await post('checkMadePasskey', { ...adding, credential })).body.code).toBe(
        'passkey_not_verified',
      );
  });

  test('hand back only to our own addresses', async () => {
    const begin = (address) => beginHandoff(server.anonymous, 'beginPasskeySignIn', address);
    const expoGo = 'exp://phone.example:8081/--/passkey';
    for (const address of [`${server.url}/passkey`, expoGo]) await begin(address);
    for (const address of [
      'https://elsewhere.example/passkey',
      `${server.url}@elsewhere.example/passkey`,
      `${server.url}/passkey?next=elsewhere`,
      'luggageshipping2://passkey',
      'javascript:void(0)',
    ])
      await expect(begin(address)).rejects.toThrow('foreign_redirect');

    const live = { production: true, publicUrl: 'https://bags.example.com', port: 3000 };
    const allowed = [expoGo, 'http://localhost:3000/passkey', 'https://bags.example.com/passkey'].filter(
      (address) => isOwnReturn(live, address),
    );
    expect(allowed).toEqual(['https://bags.example.com/passkey']);
  });
});
