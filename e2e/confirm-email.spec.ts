import { otherThan } from '../apps/server/test/account/codes';
import { startMailServer } from '../apps/server/test/labels/mail-server';
import { controlsOf, TEST_SETTINGS } from '../apps/server/test/support/controls';
import { createStorage } from '../apps/server/test/support/databases';
import { takeCode } from '../apps/server/test/support/inboxes';
import { spawnServer } from '../apps/server/test/support/process';
import { PASSWORD } from '../apps/server/test/support/travellers';
import { test as base, expect } from './support/fixtures';
import { checkSizes, checkView } from './support/views';

/** Its server sends real mail, which is what makes a new account confirm its address. */
const test = base.extend({
  running: [
    async ({}, provide) => {
      const [smtp, storage] = [await startMailServer(), await createStorage()];
      const { url, stop } = await spawnServer({ ...TEST_SETTINGS, ...storage.env, SMTP_URL: smtp.url });
      await provide(controlsOf(url, storage.env.DATA_DIR));
      await stop().then(storage.remove).then(smtp.stop);
    },
    { scope: 'worker' },
  ],
});

test('a mistyped address is corrected and confirmed across a restart, before any other screen opens', async ({
  page,
}) => {
  const [mistyped, email] = ['dana.whitlokc@example.com', 'dana.whitlock@example.com'];
  await page.goto('/sign-up');
  await page.getByTestId('sign-up-name').fill('Dana Whitlock');
  await page.getByTestId('sign-up-email').fill(mistyped);
  await page.getByTestId('sign-up-password').fill(PASSWORD);
  await page.getByTestId('sign-up-submit').click();
  await expect(page.getByTestId('confirm-address-email')).toHaveText(mistyped);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await checkView(page, 'account-confirm');
  await checkSizes(page, 'account-confirm');

  await page.getByTestId('correct-address').click();
  await page.getByTestId('new-email').fill(email);
  await page.getByTestId('new-email-password').fill(PASSWORD);
  await checkView(page, 'account-confirm-correct');
  await page.getByTestId('new-email-send').click();
  await expect(page.getByTestId('confirm-address-email')).toHaveText(email);
  await takeCode(email);
  await page.getByTestId('resend-code').click();
  const code = await takeCode(email);

  await page.goto('/addresses');
  await expect(page.getByTestId('confirm-address-email')).toHaveText(email);
  await page.getByTestId('confirm-address-code').fill(otherThan(code));
  await page.getByTestId('confirm-address-submit').click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await page.getByTestId('confirm-address-code').fill(code);
  await page.getByTestId('confirm-address-submit').click();
  await expect(page.getByTestId('addresses-empty')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('no-trips')).toBeVisible();
});

test('"Book this" waits through sign-up, a restart and the code', async ({ page }) => {
  const email = 'sam.ortega@example.com';
  await page.goto('/prices/60607/85251?bag=skis');
  await page.getByTestId('book-this').click();
  await page.getByTestId('sign-up-name').fill('Sam Ortega');
  await page.getByTestId('sign-up-email').fill(email);
  await page.getByTestId('sign-up-password').fill(PASSWORD);
  await page.getByTestId('sign-up-submit').click();
  const code = await takeCode(email);
  await expect(page.getByTestId('confirm-address-email')).toHaveText(email);
  await page.reload();
  await page.getByTestId('confirm-address-code').fill(code);
  await page.getByTestId('confirm-address-submit').click();
  await expect(page.getByTestId('to-add')).toContainText('85251');
});
