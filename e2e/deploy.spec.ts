import { expect, test } from './support/fixtures';

const LATER_SCRIPT = /later-screens-\w+\.js/;

test('a tab from before a deploy reloads into the screen whose script is gone', async ({ page, server }) => {
  // The first visit gets an index of another version, whose lazy script the server no longer has.
  let visits = 0;
  page.on('request', (request) => void (request.isNavigationRequest() && visits++));
  await page.route(
    `${server.url}/`,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replaceAll('.js"', '.js?earlier"') });
    },
    { times: 1 },
  );
  await page.route(LATER_SCRIPT, (route) =>
    visits === 1 ? route.fulfill({ status: 404 }) : route.fallback(),
  );

  await page.goto('/');
  await page.getByText('Forgot password?').click();
  await expect(page.getByRole('heading', { name: /Reset/ })).toBeVisible();
  expect(visits).toBe(2);
});

test('a script that is missing from the current version causes no reload loop', async ({ page }) => {
  let visits = 0;
  page.on('request', (request) => void (request.isNavigationRequest() && visits++));
  await page.route(LATER_SCRIPT, (route) => route.fulfill({ status: 404 }));
  await page.goto('/reset-password');
  await expect(page.getByTestId('crash-restart')).toBeVisible();
  expect(visits).toBe(1);
});
