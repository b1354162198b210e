import { BOSTON, boxes, PASSWORD } from '../apps/server/test/support/travellers';
import { expect, signIn, test } from './support/fixtures';
import { checkView } from './support/views';

async function open(page, item) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByTestId(item).click();
}

async function fillAddress(page, values) {
  for (const [name, value] of Object.entries(values)) await page.getByTestId(`address-${name}`).fill(value);
}

test('Check 1: a new account has no trips and no bags; bags can then be added and removed', async ({
  page,
  server,
}) => {
  const email = `new-${test.info().repeatEachIndex}@example.com`;
  await server.anonymous.call('signUp', { body: { email, password: PASSWORD, name: 'Dana Whitlock' } });
  await signIn(page, email);
  await expect(page.getByText('No trips yet')).toBeVisible();
  await open(page, 'to-my-bags');
  await expect(page.getByText('No bags yet')).toBeVisible();
  await checkView(page, 'bags-list-empty');

  await page.getByTestId('my-bags-add').click();
  await page.getByTestId('add-bag-save').click();
  await expect(page.getByTestId('add-bag-error')).toHaveText('Choose the bag that you own');
  await page.getByRole('radio', { name: /Voyager 28/ }).click();
  await page.getByRole('button', { name: 'Increase quantity' }).click();
  await checkView(page, 'bags-add');
  await page.getByTestId('add-bag-save').dblclick();
  await expect(page.getByTestId('owned-bag')).toHaveText(/Voyager 28.*28 × 18 × 12 in/);
  await expect(page.getByTestId('owned-bag-quantity')).toHaveText('2');
  await page.getByTestId('owned-bag-quantity-less').click();
  await expect(page.getByTestId('owned-bag-quantity')).toHaveText('1');
  await page.getByTestId('owned-bag-quantity-more').click();
  await expect(page.getByTestId('owned-bag-quantity')).toHaveText('2');
  await checkView(page, 'bags-list');

  await page.getByRole('button', { name: 'Remove Voyager 28' }).click();
  await page.getByRole('button', { name: 'Remove all 2' }).click();
  await expect(page.getByText('No bags yet')).toBeVisible();
});

test('Check 2: an address in Hawaii is refused, and what was typed stays', async ({ page, traveller }) => {
  await open(page, 'to-addresses');
  await page.getByTestId('address-add').click();
  await expect(page.getByTestId('address-name')).toHaveValue('Dana Whitlock');
  await fillAddress(page, {
    label: 'Waikiki',
    line1: '2259 Kalakaua Avenue',
    zip: '96815',
    phone: '808 555 0142',
  });
  await expect(page.getByTestId('address-city')).toHaveValue('Honolulu');
  await page.getByTestId('address-save').click();
  await expect(page.getByTestId('address-state-error')).toHaveText('Outside service area');
  await checkView(page, 'addresses-form-refused');

  await page.getByTestId('address-state').click();
  await page.getByRole('radio', { name: 'California' }).click();
  await expect(page.getByTestId('address-zip-error')).toHaveText('Outside service area');
  await fillAddress(page, { city: 'Beacon Hill', line2: 'x'.repeat(36), zip: '02108' });
  await expect(page.getByTestId('address-zip-error')).toHaveText(
    'This ZIP code is in Massachusetts, not California',
  );
  await expect(page.getByTestId('address-city')).toHaveValue('Beacon Hill');
  await expect(page.getByTestId('address-line2-error')).toHaveText('Use at most 35 characters');
  expect((await traveller.call('listAddresses')).items).toHaveLength(2);

  await page.getByTestId('address-form-screen').getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('address-line1')).toHaveValue('2259 Kalakaua Avenue');
});

test('adds, edits, prefers, finds and deletes addresses', async ({ page, traveller }) => {
  await traveller.book({ parcels: boxes(1) });
  const card = (text) => page.getByTestId('address-card').filter({ hasText: text });
  await open(page, 'to-addresses');

  await page.getByTestId('address-add').click();
  await fillAddress(page, {
    label: 'Campus',
    line1: '450 Serra Mall',
    zip: '943052004',
    phone: '+1 (650) 555-0142',
  });
  await expect(page.getByTestId('address-state')).toHaveText('California');
  await checkView(page, 'addresses-form');
  await page.getByTestId('address-save').dblclick();
  await expect(card('Campus')).toContainText('Stanford, CA 94305-2004');
  expect((await traveller.call('listAddresses')).items).toHaveLength(3);

  await page.getByRole('button', { name: 'Edit Campus' }).click();
  await expect(page).toHaveURL(/addressId/);
  const editCampus = page.url();
  await fillAddress(page, { line1: '633 Clark Street', zip: '60208' });
  await expect(page.getByTestId('address-city')).toHaveValue('Evanston');
  await page.getByTestId('address-save').click();
  await expect(card('Campus')).toContainText('Evanston, IL 60208');

  await page.getByRole('button', { name: 'Make default: Campus' }).click();
  await expect(
    page.getByTestId('address-card').filter({ has: page.getByTestId('address-is-default') }),
  ).toHaveText([/^Campus/]);
  await checkView(page, 'addresses-list');

  await page.getByRole('button', { name: 'Delete Hotel' }).click();
  await page.getByTestId('address-delete-dialog-confirm').click();
  await expect(page.getByRole('dialog')).toContainText('An active trip uses this address');
  await checkView(page, 'addresses-delete-refused');
  await page.getByTestId('address-delete-dialog-cancel').click();

  for (let unit = 1; unit <= 60; unit++)
    await traveller.call('addAddress', { body: { ...BOSTON, label: `Rental ${unit}` } });
  await page.reload();
  await expect(page.getByTestId('address-search')).toBeVisible();
  await page.getByTestId('address-add').click();
  await fillAddress(page, { zip: '60208' });
  await expect(page.getByTestId('address-city')).toHaveValue('Evanston');
  expect(await page.getByTestId('address-card').count(), 'rows drawn while covered').toBeLessThan(30);
  await page.goto('/addresses');
  await page.getByTestId('address-search').fill('miami SEAGRAPE');
  await expect(page.getByTestId('address-card')).toHaveText([/^Hotel/]);
  await page.getByTestId('address-search').fill('60208');
  await page.getByRole('button', { name: 'Delete Campus' }).click();
  await page.getByTestId('address-delete-dialog-confirm').click();
  await expect(page.getByText('No address matches')).toBeVisible();
  await page.goto(editCampus);
  await expect(page.getByTestId('address-missing')).toBeVisible();
});
