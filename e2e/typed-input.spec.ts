import { BOSTON, boxes } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { wizardOn } from './support/wizard';

test('the Bags step reads measures as typed, covers a high value, and forgives slips', async ({
  page,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const model = (await traveller.call('listProducts')).items.find(({ name }) => name === 'Voyager 28');
  await traveller.call('addOwnedBag', { body: { bagModelId: model.id, quantity: 1 } });
  await wizard.toBags(traveller);
  await expect(get('add-owned-1')).toBeVisible();
  await checkView(page, 'bags-tiles');
  await checkSizes(page, 'bags-tiles');

  await test.step('a double tap leaves the bag open, and a weight below its own is questioned', async () => {
    await get('add-owned-1').dblclick({ position: { x: 40, y: 10 }, delay: 40 });
    await wizard.fillBag({ weightLb: '2 lb 8 oz', nickname: 'Big one' });
    await expect(get('bag-weight-question')).toContainText(
      `${model.emptyWeightLb} lb empty. Is 2.5 lb right`,
    );
    await expect(get('bag-2')).toHaveCount(0);
    await wizard.fillBag({ weightLb: '23 kg' });
    await expect(get('bag-1')).toContainText('23 kg is 50.71 lb');
  });

  await test.step('an oversize box is marked before it has a weight', async () => {
    await wizard.addBag('custom', { lengthIn: '60', widthIn: '30', heightIn: '23' });
    await expect(get('bag-size-error')).toContainText('Length plus girth is 166 in');
    await expect(get('bag-2').locator('[aria-invalid=true]')).toHaveCount(3);
    await checkView(page, 'bags-oversize');
    await wizard.fillBag({ lengthIn: '70 cm', widthIn: '10 3/4', heightIn: '12¼', weightLb: '30' });
    await expect(get('bag-2')).toContainText('27.56 × 10.75 × 12.25 in · 30 lb');
  });

  await test.step('a value above $100 turns coverage on, unless the traveller turned it off', async () => {
    await wizard.fillBag({ declaredValueCents: '2,000' });
    await expect(get('bag-coverage')).toContainText('Covers $2,000.00 for $19.00');
    await tap('bag-coverage');
    await wizard.fillBag({ declaredValueCents: '3000', nickname: '林 📦' });
    await expect(get('bag-coverage')).not.toBeChecked();
    await expect(get('bag-nickname-printed')).toContainText('“Lin”');
    await checkView(page, 'bags-converted');
  });

  await test.step('Duplicate keeps a number in the name, and Undo restores the place', async () => {
    await wizard.fillBag({ nickname: 'Room 5' });
    await tap('bag-duplicate');
    await tap('bag-duplicate');
    await tap('bag-2-toggle');
    await tap('bag-remove');
    await tap('bag-removed-action');
    await expect(page.getByTestId(/^bag-\d-toggle$/)).toHaveText([
      /^Big one/,
      /^Room 5\d/,
      /^Room 5 \(2\)/,
      /^Room 5 \(3\)/,
    ]);
  });
});

test('the address form takes an address as people give it', async ({ page, traveller }) => {
  const get = (name) => page.getByTestId(`address-${name}`);
  await page.goto('/address?zip=33140');
  await expect(get('city')).toHaveValue('Miami Beach');
  await expect(page.getByRole('textbox').first()).toHaveAccessibleName('Street address');
  await checkView(page, 'addresses-form-new');

  await get('line1').fill('\u200b');
  await get('save').click();
  await expect(get('line1-error')).toHaveText('Enter the street address');
  await get('line1').fill('2622 Martin Luther King Junior Boulevard, Box 1234, miami, FL \u202d32140\u202c');
  await expect(get('city-question')).toContainText('32140 is Florahome. Is that right?');
  await checkView(page, 'addresses-form-advice');
  await get('line1-shorter-action').click();

  await get('company').fill('Seagrape Resort');
  await get('phone').fill('617-555-0142 ext. 48213');
  await get('name').fill('محمد عبد الله');
  await expect(get('name-printed')).toContainText('mhmd');
  await checkView(page, 'addresses-form-printed');
  await get('name-printed-action').click();
  await expect(get('name')).toHaveValue(/^mhmd/);
  await get('name').fill('Mohammed Abdullah');

  await get('save').click();
  await expect(page.getByRole('dialog')).toContainText('That is far from Miami');
  await checkView(page, 'addresses-form-doubt');
  await get('doubt-cancel').click();
  await get('zip').fill('33140');
  await expect(get('city')).toHaveValue('miami');
  await get('zip').fill('32140');
  await get('save').click();
  await get('doubt-confirm').click();
  await expect(get('form-screen')).toHaveCount(0);
  expect((await traveller.call('listAddresses')).items[0]).toMatchObject({
    label: 'Seagrape Resort',
    kind: 'business',
    line1: '2622 Martin Luther King Junior Blvd',
    line2: 'Box 1234',
    city: 'Miami',
    phoneExtension: '48213',
  });
});

test('an edit names the open trips that keep the old address, and Make default undoes no edit', async ({
  page,
  traveller,
}) => {
  const get = (name) => page.getByTestId(`address-${name}`);
  const trip = await traveller.book({ parcels: boxes(1) });
  const params = { id: traveller.fromAddressId };
  await traveller.call('makeAddressDefault', { params: { id: traveller.toAddressId } });
  await page.goto('/addresses');
  await expect(get('make-default')).toBeVisible();
  await traveller.call('editAddress', { params, body: { ...BOSTON, city: 'Beacon Hill' } });
  await get('make-default').click();
  await expect(get('card').filter({ has: get('is-default') })).toContainText('Beacon Hill');

  await page.getByRole('button', { name: `Edit ${BOSTON.label}` }).click();
  await expect(get('in-use')).toContainText('1 open trip uses this address');
  await get('line2').fill('Apt 14');
  await get('zip').fill('02114');
  await expect(page.getByText('02114 is listed as Boston')).toBeVisible();
  await expect(get('city')).toHaveValue('Beacon Hill');
  await checkView(page, 'addresses-form-in-use');
  await get('save').click();
  await expect(get('saved-screen')).toContainText('1 trip still has the old address');
  await checkView(page, 'addresses-outdated-trips');
  await page.getByTestId('outdated-trip-change').click();
  await expect(page).toHaveURL(new RegExp(trip.id));
});
