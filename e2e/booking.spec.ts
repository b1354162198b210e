import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { barcodesIn } from '../apps/server/test/labels/barcodes';
import { BOSTON, MIAMI, PASSWORD } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { checkView } from './support/views';
import { TYPED_BOX, wizardOn } from './support/wizard';

test('Check 6: a new user books three bags, and one e-mail holds three labels that scan', async ({
  page,
  server,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const email = `new-${randomUUID()}@example.com`;
  await page.goto('/');
  await tap('to-sign-up');
  await get('sign-up-name').fill('Dana Whitlock');
  await get('sign-up-email').fill(email);
  await get('sign-up-password').fill(PASSWORD);
  await tap('sign-up-submit');

  await wizard.open();
  await expect(get('from-add')).toBeVisible();
  await tap('continue-FromTo');
  await expect(get('from-error')).toHaveText('Choose or add the address to ship from');
  await checkView(page, 'booking-addresses-empty');
  for (const [end, address] of Object.entries({ from: BOSTON, to: MIAMI })) {
    await tap(`${end}-add`);
    for (const field of ['label', 'name', 'line1', 'phone', 'zip'])
      await get(`address-${field}`).fill(address[field]);
    await expect(get('address-city')).toHaveValue(address.city);
    await tap('address-save');
    await expect(get(`${end}-chooser`).getByRole('radio', { checked: true })).toContainText(address.line1);
  }
  await wizard.leave('FromTo');

  await tap('continue-Bags');
  await expect(get('step-problem')).toHaveText('Add at least one bag');
  await wizard.addBag('large-suitcase', { weightLb: '48' });
  await wizard.addBag('carry-on', { weightLb: '22,5 lb' });
  await wizard.addBag('medium-box', { weightLb: '35', declaredValueCents: '$1,250.00' });
  await expect(get('bag-3').getByText('$', { exact: true })).toHaveCount(0);
  await expect(get('bag-coverage')).toBeChecked();
  await checkView(page, 'booking-bags');
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  await checkView(page, 'booking-rates');
  await wizard.leave('Rates');
  await checkView(page, 'booking-review');

  await tap('continue-Review');
  await expect(get('accept-terms')).toBeFocused();
  await expect(get('labels-email')).toHaveText(email);
  await checkView(page, 'booking-review-unconfirmed');
  await wizard.pay();
  const { numbers } = await wizard.booked();
  expect(new Set(numbers).size).toBe(3);
  await expect(page.getByTestId(/^view-label-/)).toHaveCount(3);

  const labelMails = async () => (await server.mailsTo(email)).filter((mail) => mail.attachments.length > 0);
  await expect.poll(labelMails).toHaveLength(1);
  const [{ attachments }] = await labelMails();
  const pages = await barcodesIn(
    attachments.find((file) => file.contentType === 'application/pdf').content,
    203,
  );
  const scanned = pages.flat().filter(({ format }) => format === 'Code128');
  expect(scanned.map(({ text }) => text)).toEqual(numbers);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await wizard.open();
  await expect(get('start-over')).toHaveCount(0);
});

test('Checks 3, 4, 5 and 9: a custom box is checked, priced and covered, and the draft survives', async ({
  page,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toBags(traveller);

  await test.step('Check 4: 160 lb blocks Rates with a weight error', async () => {
    await wizard.addBag('custom', { ...TYPED_BOX, weightLb: '160', declaredValueCents: '600' });
    await tap('bag-1-toggle');
    await tap('continue-Bags');
    await expect(get('bag-weightLb-error')).toHaveText('Weight must be from 1 to 150 lb');
    await expect(get('bag-weightLb')).toBeFocused();
    await checkView(page, 'booking-bags-error');
    await page.goto('/book/rates');
    await wizard.at('Bags');
    await expect(get('bag-weightLb')).toHaveValue('160');
  });

  await wizard.fillBag({ lengthIn: '108', weightLb: '40', heightIn: '13' });
  await tap('continue-Bags');
  await expect(get('bag-size-error')).toContainText('Length plus girth is 166 in');
  await wizard.fillBag(TYPED_BOX);
  await tap('bag-coverage');
  await expect(get('bag-coverage')).toContainText('limited to $100');
  await tap('bag-coverage');
  await wizard.leave('Bags');
  await wizard.leave('Collection');

  await test.step('Check 3: ground and next-day air have prices', async () => {
    await expect(page.getByTestId(/^price-/)).toHaveText(Array(7).fill(/^\$[\d,]+\.\d\d$/));
    await expect(get('rate-ground')).toContainText('Cheapest');
    await expect(get('rate-next_day')).toContainText('Next-Day Air');
    await expect(get('rate-next_day_early')).toContainText('Fastest');
    await expect(get('countdown')).toHaveText(/Prices held for 1[45] minutes/);
  });
  await tap('rate-two_day');
  const price = await get('price-two_day').innerText();
  await wizard.leave('Rates');
  await page.reload();

  await test.step('Check 5: $600 with coverage on costs $5.00', async () => {
    await expect(get('line-coverage')).toHaveText('$5.00');
    await expect(get('review-total')).toHaveText(price);
  });

  await test.step('Check 9: an expired code leaves the total unchanged', async () => {
    const before = await wizard.total();
    await wizard.applyPromo(' summer24 ');
    await expect(get('promo-error')).toHaveText('Code expired');
    expect(await wizard.total()).toBe(before);
    await checkView(page, 'booking-review-code-expired');
  });

  await page.goBack();
  await expect(get('rate-two_day')).toBeChecked();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await wizard.at('Collection');
  await tap('close-Collection');
  await wizard.open();
  await wizard.leave('FromTo');
  await expect(get('bag-declaredValueCents')).toHaveValue('600');
  await page.goBack();
  await tap('start-over');
  await tap('start-over-dialog-confirm');
  await expect(get(`to-${traveller.toAddressId}`)).not.toBeChecked();
  await expect(get(`from-${traveller.fromAddressId}`)).toBeChecked();
});

test('Check 12: both owned bags are offered with their dimensions', async ({ page, traveller }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const { items } = await traveller.call('listProducts');
  const model = items.find(({ name }) => name === 'Voyager 28');
  await traveller.call('addOwnedBag', { body: { bagModelId: model.id, quantity: 2 } });
  await wizard.toBags(traveller);
  await expect(page.getByTestId(/^add-owned-/)).toHaveText(Array(2).fill(/Voyager 28\s*28 × 18 × 12 in/));
  await checkView(page, 'booking-bags-empty');

  await wizard.addBag('owned-1', { weightLb: '35' });
  await wizard.addBag('owned-1', { weightLb: '41', declaredValueCents: '300' });
  await expect(get('bag-2')).toContainText('28 × 18 × 12 in · 41 lb');
  await expect(get('bag-duplicate')).toBeDisabled();
  await tap('bag-remove');
  await expect(get('bag-2')).toHaveCount(0);
  await tap('bag-removed-action');
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await expect(get('line-coverage')).toHaveText('$2.00');
});

test('a resumed draft leads back to the day that has passed and the address that has gone', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toRates(traveller);
  await server.setClock('2027-03-18T15:00:00Z');
  await tap('refresh-rates');
  await wizard.at('Collection');
  await expect(get('sent-back')).toContainText('Choose a business day from Fri, Mar 19');
  await tap('pickup-day-2027-03-19');
  await wizard.leave('Collection');

  await traveller.call('removeAddress', { params: { id: traveller.toAddressId } });
  for (let number = 1; number <= 24; number++) {
    const body = { ...MIAMI, label: `Marina ${number}`, line1: `${number} Harbor Drive` };
    await traveller.call('addAddress', { body });
  }
  await page.reload();
  await wizard.at('FromTo');
  await expect(get('sent-back')).toContainText('no longer saved');
  await tap('to-change');
  await get('address-search').fill('harbor 17 MARINA');
  await checkView(page, 'booking-addresses-search');
  await get('address-sheet')
    .getByRole('radio', { name: /Marina 17/ })
    .click();
  await tap('swap');
  await expect(get('from-chooser')).toContainText('17 Harbor Drive');
  await expect(get('to-chooser')).toContainText(BOSTON.line1);
  await wizard.leave('FromTo');
  await wizard.leave('Bags');
  await wizard.leave('Collection');
});

test('a failing carrier gives a retry banner, and a late reply never replaces a newer one', async ({
  page,
  server,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toRates(traveller);
  const oldPrice = await get('price-ground').innerText();
  await server.fault({ call: 'quote', mode: 'fail', times: 20 });
  await tap('refresh-rates');
  await expect(get('retry-banner')).toBeVisible();
  await checkView(page, 'booking-rates-failed');
  await server.sandbox.call('clearFaults');

  const network = new EventEmitter();
  const answered = once(network, 'answered');
  const holdReply = async (route) => {
    const response = await route.fetch();
    network.emit('answered');
    await once(network, 'released');
    await route.fulfill({ response });
  };
  await page.route('**/trips/quote', holdReply, { times: 1 });
  await tap('retry-banner-action');
  await answered;
  await expect(page.getByRole('progressbar', { name: 'Getting prices' })).toBeVisible();
  await checkView(page, 'booking-rates-loading');
  await page.goBack();
  await wizard.at('Collection');
  await page.goBack();
  await wizard.fillBag({ weightLb: '70' });
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  const newPrice = await get('price-ground').innerText();
  expect(newPrice).not.toBe(oldPrice);

  const lateReply = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/quote'));
  network.emit('released');
  await lateReply;
  await wizard.leave('Rates');
  await expect(get('review-total')).toHaveText(newPrice);
  await wizard.pay();
  await wizard.booked();
});
