import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** What the web build of release 0.1.0 left in a browser that lost the network at Pay. Never edit it. */
const V1 = JSON.parse(readFileSync('apps/mobile/test/fixtures/device-v1.generated.json', 'utf8'));
const [activeId] = V1.answers.saved.tripIds.active;
const [pastId] = V1.answers.saved.tripIds.past;

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

/** Every value in it, wherever it stands, so that an upgrade may move and rename but not lose. */
const valuesIn = (stored): unknown[] =>
  stored === null ? [] : typeof stored === 'object' ? Object.values(stored).flatMap(valuesIn) : [stored];

function lostValues(before, after) {
  const kept = valuesIn(after);
  return valuesIn(before).filter((value) => !kept.includes(value) || !kept.splice(kept.indexOf(value), 1));
}

const labelFiles = (page: Page, toSave: string[] = []) =>
  page.evaluate(
    (keys) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('labels');
        opening.onupgradeneeded = () => opening.result.createObjectStore('files');
        opening.onsuccess = () => {
          const files = opening.result.transaction('files', 'readwrite').objectStore('files');
          for (const key of keys) files.put(new TextEncoder().encode(key), key);
          const all = files.getAllKeys();
          files.transaction.oncomplete = () => resolve(all.result as string[]);
        };
      }),
    toSave,
  );

test('a device that is upgraded while offline opens with all that the first release stored', async ({
  page,
}) => {
  await page.goto('/api/health');
  await page.evaluate((records) => void Object.assign(localStorage, records), {
    'persist:account': JSON.stringify(mapValues(V1.account, JSON.stringify)),
    'saved-answers': JSON.stringify(V1.answers),
    'support-draft': JSON.stringify(V1.supportDraft),
  });
  await labelFiles(page, V1.labelFiles);
  await page.route('**/api/**', (route) => route.abort());

  await page.goto('/addresses');
  await expect(page.getByText(/1100 Biscayne Boulevard/)).toBeVisible();
  const account = async () =>
    mapValues(JSON.parse(await page.evaluate(() => localStorage['persist:account'])), JSON.parse);
  await expect.poll(async () => (await account())._persist.version).toBeGreaterThan(1);
  const upgraded = await account();
  for (const part of ['user', 'draft', 'cart', 'pending'])
    expect(lostValues(V1.account[part], upgraded[part]), `Lost from ${part}`).toEqual([]);

  await page.goto('/my-bags');
  await expect(page.getByText('Weekender 22')).toBeVisible();
  await page.goto('/shop');
  await expect(page.getByTestId('product-S1-FAIRWAY')).toBeVisible();
  await page.goto('/cart');
  await expect(page.getByText('Weekender 22')).toBeVisible();
  await page.goto('/support');
  await expect(page.getByTestId('support-message')).toHaveValue(V1.supportDraft.message);

  await page.goto('/');
  await expect(page.getByTestId('open-call')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(page.getByTestId(`trip-${pastId}`)).toContainText('Cancelled');
  await page.getByRole('radio', { name: 'Active' }).click();
  await page.getByTestId(`trip-${activeId}`).click();
  const { parcels } = V1.answers.saved.trips.find(({ id }) => id === activeId);
  await expect(page.getByTestId('tracking-number')).toHaveText(
    parcels.map((parcel) => parcel.trackingNumber),
  );

  // A file that the app no longer knew by its name would have been removed by now.
  const namesOf = (keys) => keys.map((key) => key.split('/')[1]).sort();
  expect(namesOf(await labelFiles(page))).toEqual(namesOf(V1.labelFiles));
  await page.getByTestId('open-labels').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download', exact: true }).click(),
  ]);
  expect(V1.labelFiles).toContain(readFileSync(await download.path(), 'utf8'));
});
