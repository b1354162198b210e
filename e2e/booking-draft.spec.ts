import { BOSTON, DROPOFF, MIAMI } from '../apps/server/test/support/travellers';
import { expect, test } from './support/fixtures';
import { wizardOn } from './support/wizard';

test('an unfinished trip is continued, is replaced only on request, and leaves a gate code at its door', async ({
  page,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const booked = await traveller.book({ ...DROPOFF, noPrinter: true });
  const edit = (id, body) => traveller.call('editAddress', { params: { id }, body });
  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await expect(get('coming-back')).toBeInViewport({ ratio: 1 });
  await expect(get('hold-for')).toContainText('Staying at Seagrape Hotel?');
  await tap('hold-for');
  await wizard.pickDate('arrival-date', '2027-03-20');
  await wizard.leave('FromTo');
  await wizard.addBag();
  await wizard.leave('Bags');
  await expect(get('pickup-day-2027-03-12')).toBeChecked();
  await expect(get('pickup-day-2027-03-12')).toContainText(/\$[\d.]+Due Mar 18/);
  await expect(get('pickup-day-2027-03-19')).toContainText('Too late');
  await get('driver-note').fill('Gate code 4417#');
  await tap('close-Collection');

  await tap(`trip-${booked.id}`);
  await tap('ship-again');
  await expect(get('replace-draft')).toContainText('1 bag to Miami');
  await tap('replace-draft-cancel');
  await page.goto('/');
  await expect(get('continue-draft')).toContainText('Step 3 of 5');
  await tap('continue-draft');
  await expect(get('driver-note')).toHaveValue('Gate code 4417#');

  await edit(traveller.fromAddressId, { ...BOSTON, line1: '9 Joy Street' });
  await edit(traveller.toAddressId, { ...MIAMI, line1: '50 Ocean Drive' });
  await page.reload();
  await expect(get('sent-back')).toContainText('“Hold for” was taken off');
  await wizard.leave('FromTo');
  await wizard.leave('Bags');
  await expect(get('driver-note')).toHaveValue('');

  await page.goto(`/trips/${booked.id}`);
  await expect(get('ship-again')).toContainText('50 Ocean Drive');
  await tap('book-return');
  await tap('replace-draft-confirm');
  await expect(get('no-printer')).toBeChecked();
});

test('a draft of a scheduled trip never becomes a second trip', async ({ page, server, traveller }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const quoted = await traveller.quote({ pickupDate: '2027-03-24', planAhead: true });
  const { id } = await traveller.call(
    'scheduleTrip',
    traveller.payment(quoted, { paymentMethodRef: 'test_card_low_limit' }),
  );
  await server.setClock('2027-03-10T15:00:00Z');
  await expect.poll(async () => (await traveller.trip(id)).failure).not.toBeNull();
  await page.goto(`/trips/${id}`);
  await tap('decide');
  await expect(get('rate-ground')).toBeChecked();
  await wizard.leave('Rates');
  await tap('close-Review');

  await page.goto('/');
  await tap('ship-luggage');
  await tap('replace-draft-cancel');
  await tap('continue-draft');
  await wizard.at('Review');
  // Decided on another device meanwhile.
  await traveller.book({ tripId: id, pickupDate: '2027-03-24' });
  await wizard.applyPromo('ship25');
  await tap('schedule-ended-action');
  await expect(page).toHaveURL(new RegExp(id));
  expect((await traveller.call('listTrips')).items).toHaveLength(1);
});
