import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../apps/server/test/support/travellers';
import { expect, signIn, test } from './support/fixtures';
import { layoutFlaws, rawWords, scaleText } from './support/flaws';
import { furnish, type Row, SIGNED_OUT, signedInRows } from './support/screen-table';
import { checkSizes, checkView } from './support/views';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true }).first();

/** The names in every feature's `screens.ts`, which is read as text because it imports React Native. */
function routesOfApp() {
  const features = 'apps/mobile/src/features';
  const sources = readdirSync(features).map((name) => readFileSync(`${features}/${name}/screens.ts`, 'utf8'));
  const named = /name: '(\w+)'|^ +([A-Z]\w+): '/gm;
  return [...sources.join('\n').matchAll(named)].map(([, screen, step]) => screen ?? step).sort();
}

/** Checks a screen as its URL loads it, then opens each screen that it leads to and comes back. */
async function walk(page: Page, rows: Row[], row: Row) {
  await test.step(row.name, async () => {
    await expect(page).toHaveURL(row.url);
    await page.reload();
    await expect(shown(page, row.ready)).toBeVisible();
    await expect(shown(page, 'loading')).toBeHidden();
    await row.fill?.(page);
    await checkView(page, `screen-${row.name}`);
    await checkSizes(page, `screen-${row.name}`);
  });
  for (const next of rows.filter(({ from }) => from?.[0] === row.name)) {
    await shown(page, next.from[1]).click();
    await walk(page, rows, next);
    await page.goBack();
    await expect(page).toHaveURL(row.url);
    await expect(shown(page, row.ready), `back from ${next.name}`).toBeVisible();
  }
}

/** From now on the app starts as on a device that has kept its user, draft and cart, but no answer. */
const forgetAnswers = (page: Page) => page.addInitScript(() => localStorage.removeItem('saved-answers'));

/** Opens each row's URL, and waits for the test id that shows a state. */
async function tour(page: Page, rows: Row[], state: string, testId: string) {
  for (const { name, url } of rows) {
    await page.goto(url);
    const screen = page.getByRole('main');
    await expect(screen.first()).toBeVisible();
    await expect(page.getByTestId('opening')).toHaveCount(0);
    await expect(screen.getByTestId(testId).first(), `${name}, ${state}`).toBeVisible();
    await expect(screen.getByText(/^No .* yet$|^Nothing |is empty$/)).toHaveCount(0);
    if (process.env.SCREENSHOTS) await checkView(page, `screen-${name}-${state}`);
  }
}

test('every screen opens by its URL, goes back, fits any size, and owns up to a failed load', async ({
  page,
  server,
  traveller,
}) => {
  test.setTimeout(process.env.SCREENSHOTS ? 600_000 : 240_000);
  const rows = signedInRows(await furnish(server, traveller));
  const names = new Set([...rows, ...SIGNED_OUT].map(({ name }) => name.split('-')[0]));
  expect([...names].sort(), 'every route has a row').toEqual(routesOfApp());

  await walk(page, rows, rows[0]);

  await test.step('a list is read again when its screen regains the focus', async () => {
    await shown(page, 'tab-account').click();
    await expect(shown(page, 'account-screen')).toBeVisible();
    const { id } = await traveller.book({ pickupDate: '2027-03-16' });
    await shown(page, 'tab-home').click();
    await expect(shown(page, `trip-${id}`)).toBeVisible();
  });

  const loading = rows.filter(({ loads }) => loads);
  // Unlike `page.route`, this leaves the browser's cache on, which makes each start quicker.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.setBlockedURLs', { urls: [`${server.url}/api/*`] });
  if (process.env.SCREENSHOTS) await tour(page, rows, 'offline', 'offline-banner');
  await forgetAnswers(page);
  await tour(page, loading, 'unreachable', 'load-failed');
  if (!process.env.SCREENSHOTS) return;

  await devtools.detach();
  await page.route('**/api/**', (route) => route.fulfill({ status: 500, json: {} }));
  await tour(page, loading, 'error', 'load-failed');
  await page.route('**/api/**', () => undefined);
  await tour(page, loading, 'loading', 'loading');
});

test('the checks of a view notice what they are meant to', async ({ page }) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px" data-testid="blank"></button>
    <button style="width: 60px; height: 43px">Small</button>
    <div style="width: 40px">LW4643380853527907</div>
    <div style="width: 200px; height: 8px; overflow: hidden">Clipped</div>
    <div style="width: 120px"><div dir="auto">Unbreakable</div></div>
    <p>in_transit on 2027-03-09 for $1250.00 or $12.5, not $1,250.00 or $149</p>`);
  const flaws = ['no name: blank', '60 × 43: Small', 'cut off: LW4643380853527907', 'cut off: Clipped'];
  expect(await page.evaluate(layoutFlaws)).toEqual(flaws);
  await page.evaluate(scaleText, 2);
  expect(await page.evaluate(layoutFlaws)).toEqual([...flaws, 'cut off: Unbreakable']);
  expect(await page.evaluate(rawWords)).toEqual(['in_transit', '2027-03-09', '$1250', '$12.5']);
});

test('every signed-out screen opens by its URL, goes back and fits any size', async ({ page, server }) => {
  await page.goto(SIGNED_OUT[0].url);
  await walk(page, SIGNED_OUT, SIGNED_OUT[0]);
  if (!process.env.SCREENSHOTS) return;

  const rows = signedInRows(await furnish(server, await server.traveller()));
  const body = { name: 'Sam Ortega', email: 'sam.ortega@example.com', password: PASSWORD };
  await server.anonymous.call('signUp', { body });
  await signIn(page, body.email);
  for (const { name, url, empty } of rows.filter((row) => row.empty)) {
    await page.goto(url);
    await expect(shown(page, empty)).toBeVisible();
    await checkView(page, `screen-${name}-empty`);
  }
});
