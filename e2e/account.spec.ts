import { codeSentBy, otherThan } from '../apps/server/test/account/codes';
import { addPasskey } from '../apps/server/test/account/handoffs';
import { buy } from '../apps/server/test/admin/set-up';
import { boxes, PASSWORD, TODAY } from '../apps/server/test/support/travellers';
import { expect, signIn, test } from './support/fixtures';
import { checkView } from './support/views';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const home = (page) => page.getByRole('button', { name: /Ship luggage/ });
const storedText = (page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]));

const supportMailsFrom = async (server, { email }) =>
  (await server.mailsTo('support@luggage-shipping.example')).filter((mail) => mail.replyTo.text === email);

async function openFromAccount(page, item) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, item).click();
}

async function signOut(page) {
  await openFromAccount(page, 'Sign out');
  await page.getByTestId('sign-out-dialog-confirm').click();
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
}

/** A virtual authenticator lives only as long as its window, so each is given the passkeys made so far. */
async function openPasskeyWindow(page, opener, credentials) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, opener).click()]);
  await popup.waitForLoadState();
  const devtools = await page.context().newCDPSession(popup);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  for (const credential of credentials)
    await devtools.send('WebAuthn.addCredential', { authenticatorId, credential });
  devtools.on('WebAuthn.credentialAdded', ({ credential }) => credentials.push(credential));
  return popup;
}

async function enterPasskeyPassword(page, password = PASSWORD) {
  await page.getByTestId('passkey-password').fill(password);
  await button(page, 'Continue').click();
}

test('a passkey is added, signs in, and is removed, and no script can read the refresh token', async ({
  page,
  context,
  traveller,
}) => {
  const credentials = [];
  await openFromAccount(page, 'Passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await checkView(page, 'account-passkeys-empty');
  await button(page, 'Add a passkey').click();
  await enterPasskeyPassword(page, 'a guess');
  await expect(page.getByText('That isn’t your password')).toBeVisible();
  await checkView(page, 'account-passkey-password');
  await enterPasskeyPassword(page);
  const adding = await openPasskeyWindow(page, 'Create passkey', credentials);
  await checkView(adding, 'account-passkey-window');
  await button(adding, 'Continue').click();
  await expect(page.getByTestId('passkey')).toContainText('Not used yet');

  await button(page, 'Add a passkey').click();
  await enterPasskeyPassword(page);
  const again = await openPasskeyWindow(page, 'Create passkey', credentials);
  await button(again, 'Continue').click();
  await expect(again.getByRole('alert')).toContainText('already has a passkey');
  await again.close();
  await expect(page.getByTestId('passkey-adding')).toBeHidden();
  await page.goBack();
  await signOut(page);
  await checkView(page, 'account-sign-in');

  await button(await openPasskeyWindow(page, 'Use a passkey', credentials), 'Continue').click();
  await expect(home(page)).toBeVisible();
  await page.goto('/account/passkeys');
  await expect(page.getByTestId('passkey')).toContainText('Used ');
  await checkView(page, 'account-passkeys');

  const [cookie] = await context.cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(await storedText(page)).toContain(traveller.email);
  expect(await storedText(page)).not.toContain(cookie.value);
  const refreshed = await page.evaluate(async () => {
    const answer = await fetch('/api/auth/refresh', {
      method: 'POST',
      headers: { 'x-token-transport': 'cookie' },
    });
    return Object.keys(await answer.json());
  });
  expect(refreshed).toEqual(['accessToken', 'user']);

  await page.getByRole('button', { name: /^Remove .*passkey$/i }).click();
  await page.getByTestId('passkey-removal-confirm').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
});

test('a forgotten password is reset, then the name and e-mail address are changed', async ({
  page,
  server,
}) => {
  const traveller = await server.traveller();
  const { email } = traveller;
  await addPasskey(traveller);
  const password = `${PASSWORD} staple`;
  await page.goto('/');
  await button(page, 'Forgot password?').click();
  await page.getByTestId('reset-email').fill(` ${email.toUpperCase()}`);
  await checkView(page, 'account-reset');
  const code = await codeSentBy(server, email, () => button(page, 'Send code').click());
  await expect(page.getByTestId('reset-code')).toBeVisible();
  await page.reload();
  await page.getByTestId('reset-email').fill(email);
  await button(page, 'I already have a code').click();
  await page.getByTestId('reset-code').fill(otherThan(code));
  await page.getByTestId('reset-password').fill(password);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await checkView(page, 'account-reset-code');
  await page.getByTestId('reset-code').fill(code);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText('Password changed, and 1 passkey removed')).toBeVisible();
  await expect(home(page)).toBeVisible();

  const newEmail = `dana.${email.slice(10, 14)}@example.com`;
  await server.sandbox.call('grantStaff', { body: { email } });
  await openFromAccount(page, 'Profile');
  await page.getByTestId('profile-name').fill('Dana Okafor');
  await button(page, 'Save name').click();
  await expect(page.getByText('Name saved')).toBeVisible();
  await button(page, 'Change e-mail').click();
  await page.getByTestId('new-email').fill(newEmail);
  await page.getByTestId('new-email-password').fill(PASSWORD);
  await button(page, 'Send code').click();
  await expect(page.getByText('That isn’t your password')).toBeVisible();
  await page.getByTestId('new-email-password').fill(password);
  await codeSentBy(server, newEmail, () => button(page, 'Send code').click());
  const resent = await codeSentBy(server, newEmail, () => button(page, 'Send a new code').click());
  await button(page, 'Cancel').click();
  await button(page, 'Change e-mail').click();
  await button(page, 'I already have a code').click();
  await page.getByTestId('new-email-code').fill(resent);
  await checkView(page, 'account-profile');
  await button(page, 'Confirm new e-mail').click();
  await expect(page.getByTestId('profile-email')).toHaveText(newEmail);

  await button(page, 'Back').click();
  await expect(page.getByTestId('profile-summary')).toHaveText(`Dana Okafor${newEmail}`);
  await expect(button(page, 'Orders Admin')).toBeVisible();
  await checkView(page, 'account-menu');
  await signOut(page);
  await signIn(page, newEmail, password);
});

test('a support message survives a lost reply and a reload, is sent once, and signing out clears the device', async ({
  page,
  context,
  server,
  traveller,
}) => {
  const trip = await traveller.book({ parcels: boxes(1) });
  const message = 'The hotel has changed its loading dock.\nCan the driver use the 11th Street door?';
  await page.goto(`/support?tripId=${trip.id}&parcelId=${trip.parcels[0].id}`);
  await page.getByTestId('support-subject').fill('Delivery door');
  await page.getByTestId('support-message').fill(message);
  await page.route('**/api/support', (route) =>
    route.request().method() === 'POST'
      ? route.fetch().then(() => route.fulfill({ status: 502 }))
      : route.continue(),
  );
  await button(page, 'Send message').click();
  await expect(page.getByTestId('retry-banner')).toBeVisible();
  await checkView(page, 'account-support-failed');
  await page.unroute('**/api/support');

  await page.goto('/support');
  await expect(page.getByTestId('support-message')).toHaveValue(message);
  await expect(page.getByTestId('support-trip')).toContainText(trip.reference);
  await expect(page.getByTestId('support-bag')).toContainText('Declared value $600.00, with coverage');
  await button(page, 'Send message').click();
  await expect(page.getByText('Message sent')).toBeVisible();
  await checkView(page, 'account-support-sent');
  const received = () => supportMailsFrom(server, traveller);
  // Setting the clock sends whatever is queued.
  await server.setClock(TODAY);
  await expect.poll(received).toHaveLength(1);
  const [{ subject, text }] = await received();
  expect(subject).toBe(`Support: ${trip.reference} · Delivery door`);
  expect(text).toContain(trip.parcels[0].trackingNumber);
  expect(text).toContain(message);
  expect(text).toContain(trip.reference);

  await button(page, 'Back').click();
  await openFromAccount(page, 'Support');
  await expect(page.getByTestId('support-message')).toHaveValue('');
  await page.getByTestId('support-message').fill('An unsent thought');
  await button(page, 'Back').click();
  const personal = /Whitlock|example\.com|Beacon|unsent thought/g;
  expect(new Set((await storedText(page)).match(personal)).size).toBe(4);
  await signOut(page);
  await expect.poll(() => storedText(page)).not.toMatch(personal);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('a sign-in that ends says why, and a message about an order is then still there to send', async ({
  page,
  server,
  traveller,
}) => {
  const { email } = traveller;
  const order = await buy(traveller, 'I');
  await openFromAccount(page, 'Support');
  await page.getByTestId('support-trip').click();
  await page.getByText(order.reference).click();
  await page.getByTestId('support-message').fill('Can it come in blue?');

  const code = await codeSentBy(server, email, () =>
    server.anonymous.call('askForPasswordReset', { body: { email } }),
  );
  await server.anonymous.call('resetPassword', { body: { email, code, password: PASSWORD } });
  await button(page, 'Send message').click();
  await expect(page.getByTestId('sign-in-ended')).toContainText('Your password was reset');
  await expect(page.getByTestId('sign-in-email')).toHaveValue(email);
  await checkView(page, 'account-sign-in-ended');
  await page.getByTestId('sign-in-password').fill(PASSWORD);
  await button(page, 'Sign in').click();

  await openFromAccount(page, 'Support');
  await expect(page.getByTestId('support-trip')).toContainText(order.reference);
  await button(page, 'Send message').click();
  await expect(page.getByText('Message sent')).toBeVisible();
  await expect
    .poll(() => supportMailsFrom(server, traveller))
    .toMatchObject([{ subject: expect.stringContaining(order.reference) }]);
});

test('deleting the account waits for a booked trip, then signs out for good', async ({
  page,
  context,
  server,
  traveller,
}) => {
  const trip = await traveller.book({ parcels: boxes(1) });
  await openFromAccount(page, 'Delete account');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Type DELETE, in capitals, to confirm')).toBeVisible();
  await page.getByTestId('delete-account-confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page.getByTestId('refusal')).toContainText('Cancel it for a full refund');
  await checkView(page, 'account-delete-refused');
  await button(page, 'Open the trip').click();
  await expect(page.getByTestId('tracking-number')).toHaveText(trip.parcels[0].trackingNumber);
  await page.goto('/');

  await traveller.call('cancelTrip', { params: { id: trip.id } });
  await expect.poll(async () => (await traveller.trip(trip.id)).refund?.state).toBe('refunded');
  await openFromAccount(page, 'Delete account');
  await page.getByTestId('delete-account-confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Whitlock|example\.com/);
  expect(await context.cookies()).toEqual([]);
  const body = { email: traveller.email, password: PASSWORD };
  expect((await server.anonymous.try('signIn', { body })).status).toBe(401);
});
