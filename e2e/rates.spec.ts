import { formatCents } from '@luggage/core';
import type { Page } from '@playwright/test';
import { clientOf } from '../apps/server/test/support/client';
import { BOSTON, PASSWORD, TODAY } from '../apps/server/test/support/travellers';
import { expect, resume, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { centsIn, countTaps, wizardOn } from './support/wizard';

const CHICAGO = { ...BOSTON, line1: '200 South Halsted Street', city: 'Chicago', state: 'IL', zip: '60607' };
const SCOTTSDALE = { ...BOSTON, label: 'Casita', city: 'Scottsdale', state: 'AZ', zip: '85251' };
const JANUARY = '2027-01-06T16:00:00Z';

const rows = (page: Page) => page.getByTestId(/^rate-/).filter({ visible: true });

async function expectAllInSight(page: Page) {
  await expect(rows(page)).toHaveCount(7);
  for (const row of await rows(page).all()) await expect(row).toBeInViewport({ ratio: 1 });
}

test('a visitor sees golf prices in three taps, and books them through sign-up', async ({ page, server }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await server.setClock(JANUARY);
  await page.clock.setSystemTime(JANUARY);
  await page.goto('/');
  await expect(get('see-prices')).toBeInViewport();
  await checkView(page, 'prices-from-sign-in');
  const taps = await countTaps(page);
  await tap('see-prices');
  await expect(get('prices-from')).toBeFocused();
  await page.keyboard.type('60607\n');
  await expect(get('prices-to')).toBeFocused();
  await page.keyboard.type('85251');
  await tap('prices-bag-golf');
  await tap('show-prices');
  await expectAllInSight(page);
  expect(await taps()).toBe(3);
  await expect(get('prices-summary')).toContainText('Chicago, IL → Scottsdale, AZ');

  await page.goBack();
  await get('prices-to').fill('96815');
  await tap('show-prices');
  await expect(get('prices-to-error')).toHaveText('Outside service area');
  await get('prices-to').fill('85251');
  await get('prices-weight').fill('160');
  await tap('show-prices');
  await expect(get('prices-weight-error')).toHaveText('Weight must be from 1 to 150 lb');
  await get('prices-weight').fill('42');
  await tap('prices-count-more');
  await wizard.pickDate('prices-need-by', '2027-01-17');
  await checkView(page, 'prices-form');
  await tap('show-prices');
  await expect(get('rate-ground')).toContainText(/Recommended.*Leaves by Fri, Jan 8/);
  await expect(get('rate-two_day')).toContainText('Leaves by Tue, Jan 12');
  await expectAllInSight(page);
  await checkView(page, 'prices-need-by');
  await tap('rate-two_day');
  const estimated = await get('price-two_day').innerText();

  await tap('book-this');
  await get('sign-up-name').fill('Sam Ortega');
  await get('sign-up-email').fill(`sam-${Date.now()}@example.com`);
  await get('sign-up-password').fill(PASSWORD);
  const signedUp = page.waitForResponse('**/auth/signup');
  await tap('sign-up-submit');
  await wizard.at('FromTo');
  await expect(get('from-add')).toContainText('60607');

  const client = clientOf(server.url, (await (await signedUp).json()).accessToken);
  await client.call('addAddress', { body: CHICAGO });
  await client.call('addAddress', { body: SCOTTSDALE });
  await page.reload();
  await expect(get('need-by')).toHaveText('Sunday, January 17, 2027');
  await wizard.leave('FromTo');
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  await expect(get('rate-two_day')).toBeChecked();
  await expect(get('rate-two_day')).toContainText('Arrives Thu, Jan 14');
  await expect(get('price-two_day')).toHaveText(estimated);
  await expect(get('rate-two_day')).toContainText(/\$[\d.]+ a bag/);
  await expect(get('step-Rates')).toContainText('Each total adds pickup to the bags’ prices');
  await expectAllInSight(page);
  await checkView(page, 'rates-two-bags');
  await tap('details-two_day');
  await expect(get('charges-two_day')).toContainText('Golf clubs 2');
});

test('a signed-in traveller has prices too, and is told when a day is too soon', async ({
  page,
  traveller,
}) => {
  const { get, tap, at, pickDate } = wizardOn(page);
  await page.clock.setSystemTime(TODAY);
  await checkView(page, 'prices-from-home');
  await tap('home-see-prices');
  await expect(get('show-prices')).toBeVisible();
  await checkView(page, 'prices-empty-form');
  await get('prices-from').fill('02108-1234');
  await get('prices-to').fill('33132');
  await pickDate('prices-need-by', '2027-03-10');
  await tap('show-prices');
  await expect(get('too-soon')).toContainText('No service can arrive by Wed, Mar 10');
  await tap('collection-method-dropoff');
  await expect(get('rate-next_day_saver')).toContainText('Leaves by Tue, Mar 9');
  await expect(get('rate-ground')).toContainText('Too late');
  await expect(page.getByRole('radio', { name: /Ground/ })).toHaveCount(0);
  await checkView(page, 'prices-tight');
  await tap('book-this');
  await at('FromTo');
  await expect(get(`to-${traveller.toAddressId}`)).toBeChecked();
  await page.goBack();
  await expect(get('continue-draft')).toContainText('Miami');
});

test('the Rates step follows the deadline, the spare day and the traveller’s own pick', async ({
  page,
  server,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await server.setClock(JANUARY);
  const traveller = await server.traveller({ from: CHICAGO, to: SCOTTSDALE });
  await resume(page, traveller);
  const price = async (code: string) => centsIn(await get(`price-${code}`).innerText());

  /** From any step, changes the dates and comes to Rates for that pickup day. */
  async function ratesFor(pickupDay: string, changeDates?: () => Promise<void>) {
    await page.goto(changeDates ? '/book/addresses' : '/book/collection');
    if (changeDates) {
      await changeDates();
      await wizard.leave('FromTo');
      await wizard.leave('Bags');
    }
    await tap(`pickup-day-${pickupDay}`);
    await wizard.leave('Collection');
  }

  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await wizard.pickDate('need-by', '2027-01-17');
  await wizard.leave('FromTo');
  await wizard.addBag('golf', { weightLb: '42' });
  await wizard.leave('Bags');

  await test.step('Ground with no day to spare beats a dear one with a day, which is offered beside', async () => {
    await ratesFor('2027-01-11');
    await expect(get('rate-ground')).toBeChecked();
    await expect(get('rate-ground')).toContainText('Recommended');
    await expect(get('rate-ground')).not.toContainText('a bag');
    const extra = formatCents((await price('three_day')) - (await price('ground')));
    await expect(get('details-ground')).toContainText(`3-Day Express leaves one, for ${extra} more`);
    await expectAllInSight(page);
    await checkView(page, 'rates-no-spare-day');
  });

  await test.step('a saving is measured from the chosen service', async () => {
    const ground = await price('ground');
    await ratesFor('2027-01-13');
    await expect(get('rate-two_day')).toBeChecked();
    await expect(get('ship-earlier')).toContainText(`save ${formatCents((await price('two_day')) - ground)}`);
    await expectAllInSight(page);
    await checkView(page, 'rates-ship-earlier');
    await checkSizes(page, 'rates-ship-earlier');
    await wizard.leave('Rates');
  });

  await test.step('a preselected service follows the dates, and a picked one stays', async () => {
    await ratesFor('2027-01-08');
    await expect(get('rate-ground')).toBeChecked();
    await expect(get('details-ground')).toContainText('1 business day to spare');
    const ground = await price('ground');
    await tap('rate-next_day');
    await ratesFor('2027-01-13');
    await expect(get('rate-next_day')).toBeChecked();
    await expect(get('ship-earlier')).toContainText(
      `save ${formatCents((await price('next_day')) - ground)}`,
    );
    await tap('ship-earlier-action');
    await expect(get('rate-ground')).toBeChecked();
    await expect(get('rate-ground')).toContainText('Arrives Thu, Jan 14');
  });

  await test.step('a guest who arrives before the need-by date sets the deadline', async () => {
    await ratesFor('2027-01-07', async () => {
      await tap('hold-for');
      await wizard.pickDate('arrival-date', '2027-01-08');
      await wizard.pickDate('need-by', '2027-01-25');
    });
    await expect(get('rate-ground')).toContainText('Too late');
    await expect(get('rate-next_day_saver')).toContainText('Recommended');
  });

  await test.step('arriving weeks early is a warning, with the later day', async () => {
    await ratesFor('2027-01-08', async () => {
      await tap('hold-for');
      await wizard.pickDate('need-by', '2027-01-30');
    });
    await expect(get('too-early')).toContainText('Arrives 16 days early');
    await expect(get('step-Rates')).not.toContainText(/Recommended|to spare/);
    await expectAllInSight(page);
    await checkView(page, 'rates-too-early');
    await tap('too-early-action');
    await expect(get('rate-ground')).toContainText(/Recommended.*Arrives Thu, Jan 28/);
  });
});
