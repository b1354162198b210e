import { test as base, expect, type Page } from '@playwright/test';
import { controlsOf, TEST_SETTINGS } from '../../apps/server/test/support/controls';
import { createStorage } from '../../apps/server/test/support/databases';
import { spawnServer } from '../../apps/server/test/support/process';
import { PASSWORD, TODAY } from '../../apps/server/test/support/travellers';

export { expect };

type Server = ReturnType<typeof controlsOf>;
export type Traveller = Awaited<ReturnType<Server['traveller']>>;

/** Where the app keeps its store in the browser. */
const STORED_STATE = 'persist:account';

/** Opens Home as on a device that has signed in before, which is quicker than the form. */
export async function resume(page: Page, { url, user, refreshToken }: Traveller) {
  const cookie = { name: 'luggage_refresh', value: refreshToken, path: '/api/auth', httpOnly: true };
  await page.context().addCookies([{ ...cookie, domain: new URL(url).hostname, sameSite: 'Strict' }]);
  const stored = JSON.stringify({ user: JSON.stringify(user), _persist: JSON.stringify({ version: 1 }) });
  await page.addInitScript(([key, value]) => void (localStorage[key] ??= value), [STORED_STATE, stored]);
  await page.goto('/');
  await expect(page.getByTestId('no-trips')).toBeVisible();
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.goto('/');
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('button', { name: /Ship luggage/ })).toBeVisible();
}

export const test = base.extend<
  { server: Server; traveller: Traveller; ownHostOnly: void },
  { running: Server }
>({
  // A server for each worker, so that one test's clock and faults reach no other.
  running: [
    async ({}, provide) => {
      const storage = await createStorage();
      const { url, stop } = await spawnServer({ ...TEST_SETTINGS, ...storage.env });
      await provide(controlsOf(url, storage.env.DATA_DIR));
      await stop().then(storage.remove);
    },
    { scope: 'worker' },
  ],
  server: async ({ running }, provide) => {
    await running.sandbox.call('clearFaults');
    await running.setClock(TODAY);
    await provide(running);
  },
  baseURL: ({ server }, provide) => provide(server.url),

  /** Signed in, on Home, with a Boston home and a Miami hotel saved. */
  traveller: async ({ server, page }, provide) => {
    const traveller = await server.traveller();
    await resume(page, traveller);
    await provide(traveller);
  },

  // Every test also shows that the app calls no host but ours, and that no script of it crashes.
  ownHostOnly: [
    async ({ context, server }, provide) => {
      const strays: string[] = [];
      context.on('request', (request) => {
        if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(`${server.url}/`))
          strays.push(request.url());
      });
      context.on('weberror', (crash) => strays.push(String(crash.error().stack)));
      await provide();
      expect(strays).toEqual([]);
    },
    { auto: true },
  ],
});
