import type { Page } from '@playwright/test';
import { boxes, PASSWORD } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { wizardOn } from './support/wizard';

const MESSAGE = 'Can I send two pairs of skis in one bag?';
const stored = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

/** As when it runs out, or the password is reset elsewhere. */
async function endSignIn(page: Page, server) {
  const [{ value: refreshToken }] = await page.context().cookies();
  await server.anonymous.call('signOut', { body: { refreshToken } });
  await page.goto('/');
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
}

async function signIn(page: Page, { email }) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(PASSWORD);
  await page.getByTestId('sign-in-submit').click();
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

/** Leaves a draft, a cart and a message, and gives a text that shows each in storage. */
async function beginThings(page: Page, traveller) {
  await page.goto('/support');
  await page.getByTestId('support-message').fill(MESSAGE);
  await page.goto('/shop');
  await page.getByTestId('product-S1-WEEKENDER').click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect.poll(() => stored(page)).toContain('qty');
  await page.goto('/');
  const wizard = wizardOn(page);
  await wizard.toBags(traveller);
  await wizard.addBag();
  await wizard.fillBag({ nickname: 'Ski boots' });
  await expect.poll(() => stored(page)).toContain('Ski boots');
  return [MESSAGE, 'qty', 'Ski boots'];
}

test('a sign-in that ends by itself gives unfinished work back to the same user, and to nobody else', async ({
  page,
  server,
  traveller,
}) => {
  const { reference } = await traveller.book({ parcels: boxes(1) });
  const traces = await beginThings(page, traveller);
  const wizard = wizardOn(page);
  for (const step of ['Bags', 'Collection', 'Rates']) await wizard.leave(step);
  await page.route('**/pay', (route) => route.fetch().then(() => route.abort()));
  await page.route('**/keys/**', (route) => route.abort());
  await wizard.pay();
  await expect.poll(() => stored(page)).toContain('idempotencyKey');

  await endSignIn(page, server);
  await expect.poll(() => stored(page)).not.toContain(reference);
  await page.reload();
  await expect(page.getByTestId('sign-in-ended')).toBeVisible();
  await signIn(page, traveller);
  await expect(page.getByTestId('open-call')).toBeVisible();
  await page.goto('/cart');
  await expect(page.getByTestId('cart-due-now')).toHaveText('$149.00');
  await page.goto('/support');
  await expect(page.getByTestId('support-message')).toHaveValue(MESSAGE);
  expect(await stored(page)).toContain('Ski boots');

  await endSignIn(page, server);
  await signIn(page, await server.traveller());
  for (const trace of [...traces, 'idempotencyKey', traveller.email])
    await expect.poll(() => stored(page)).not.toContain(trace);
});

test('signing out leaves nothing of the user on the device', async ({ page, traveller }) => {
  const traces = await beginThings(page, traveller);
  await page.goto('/account');
  await page.getByTestId('sign-out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await expect(page.getByTestId('sign-in-ended')).toHaveCount(0);
  for (const trace of [...traces, 'Biscayne', traveller.user.id])
    await expect.poll(() => stored(page)).not.toContain(trace);
});
