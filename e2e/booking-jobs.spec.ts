import { formatCents } from '@luggage/core';
import { BOSTON, MIAMI } from '../apps/server/test/support/travellers';
import { expect, resume, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { centsIn, countTaps, wizardOn } from './support/wizard';

const savingIn = (text: string) => centsIn(/saves? (\$[\d,.]+\d)/.exec(text)[1]);

test('a golfer ships to a resort, and back in at most 8 taps', async ({ page, traveller }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await checkView(page, 'booking-addresses');
  await tap('hold-for');
  await tap('continue-FromTo');
  await expect(get('arrival-date-error')).toBeVisible();
  await wizard.pickDate('arrival-date', '2027-03-20');
  await expect(get('need-by')).toHaveText('Friday, March 19, 2027');
  await checkView(page, 'booking-addresses-hold-for');
  await wizard.leave('FromTo');
  await wizard.addBag('golf', { weightLb: '42' });
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  await expect(get('rate-ground')).toContainText('Recommended');
  await expect(get('details-ground')).toContainText(/business days? to spare/);
  await tap('details-ground');
  await expect(get('saving-tips')).toContainText('Golf clubs: shipping in a cardboard box saves $');
  await wizard.leave('Rates');
  await wizard.pay();
  const out = await traveller.trip((await wizard.booked()).tripId);
  expect(out.holdFor).toEqual({ guestName: MIAMI.name, arrivalDate: '2027-03-20' });

  const taps = await countTaps(page);
  await tap('book-return');
  await expect(get(`pickup-day-${out.estDeliveryDate}`)).toBeChecked();
  await expect(get(`pickup-day-${out.shipDate}`)).toHaveCount(0);
  await tap('pickup-day-2027-03-23');
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await wizard.pay();
  const back = await traveller.trip((await wizard.booked()).tripId);
  expect(await taps()).toBe(6);
  expect(back).toMatchObject({
    status: 'labeled',
    returnOf: out.id,
    from: out.to,
    to: out.from,
    holdFor: null,
    parcels: [{ nickname: 'Golf clubs', lengthIn: 48, weightLb: 42 }],
  });
});

test('a skier learns why an 80 × 14 × 12 in bag costs more, and saves what was promised', async ({
  page,
  traveller,
}) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toBags(traveller);
  await wizard.addBag('skis', { lengthIn: '80', widthIn: '14', heightIn: '12', weightLb: '30' });
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  await tap('details-ground');
  await expect(get('charges-ground')).toContainText('Billed as 97 lb because of its size');
  await expect(get('saving-tips')).toContainText('Skis: 2 in shorter avoids the large-parcel fee');
  await checkView(page, 'booking-rates-charges');
  const promised =
    centsIn(await get('price-ground').innerText()) - savingIn(await get('saving-tips').innerText());

  await tap('saving-tips-action');
  await wizard.fillBag({ lengthIn: '78' });
  await wizard.leave('Bags');
  await wizard.leave('Collection');
  await wizard.leave('Rates');
  await wizard.pay();
  expect((await traveller.trip((await wizard.booked()).tripId)).totalCents).toBe(promised);
});

test('a student drops off eight equal boxes with a promo code', async ({ page, traveller }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  await wizard.toBags(traveller);
  await wizard.addBag('medium-box', { weightLb: '53' });
  for (let count = 1; count < 8; count++) await tap('bag-duplicate');
  await expect(get('bag-8')).toContainText('Medium box 8');
  await wizard.leave('Bags');
  await tap('collection-method-dropoff');
  await wizard.leave('Collection');
  await tap('details-ground');
  await expect(get('saving-tips')).toContainText(/Every bag: 3 lb lighter .*saves \$[\d.]+ in all/);
  await wizard.leave('Rates');
  await wizard.applyPromo('welcome10');
  await expect(get('promo-applied')).toBeVisible();
  const totalCents = await wizard.total();
  await wizard.pay();
  const { tripId, numbers } = await wizard.booked();
  expect(new Set(numbers).size).toBe(8);
  expect(await traveller.trip(tripId)).toMatchObject({ totalCents, promoCode: 'WELCOME10', pickupCents: 0 });
});

test('a cruise passenger in Seattle gets her bags to Miami by Friday', async ({ page, server }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const seattle = { ...BOSTON, line1: '410 Pine Street', city: 'Seattle', state: 'WA', zip: '98101' };
  const traveller = await server.traveller({ from: seattle });
  await resume(page, traveller);
  await wizard.open();
  await tap(`to-${traveller.toAddressId}`);
  await tap('need-by');
  await expect(get('calendar-2027-03-08')).toBeDisabled();
  await checkView(page, 'booking-calendar');
  await checkSizes(page, 'booking-calendar');
  await tap('calendar-2027-03-12');
  await wizard.leave('FromTo');
  await wizard.addBag('suitcase', { weightLb: '44' });
  await wizard.leave('Bags');
  await tap('pickup-day-2027-03-11');
  await wizard.leave('Collection');

  await expect(get('details-next_day_saver')).toContainText('No day to spare');
  await expect(get('rate-ground')).toContainText('Too late');
  await checkView(page, 'booking-rates-need-by');
  await tap('rate-ground');
  await checkView(page, 'booking-rates-late');
  await tap('late-cancel');
  await expect(get('rate-next_day_saver')).toBeChecked();
  const promised =
    centsIn(await get('price-next_day_saver').innerText()) - savingIn(await get('ship-earlier').innerText());
  await tap('rate-ground');
  await tap('late-confirm');
  await expect(get('rate-ground')).toBeChecked();

  await expect(get('ship-earlier')).toContainText(`for ${formatCents(promised)}`);
  await tap('ship-earlier-action');
  await expect(get('rate-two_day')).toBeChecked();
  await wizard.leave('Rates');
  await wizard.pay();
  expect(await traveller.trip((await wizard.booked()).tripId)).toMatchObject({
    shipDate: '2027-03-10',
    estDeliveryDate: '2027-03-12',
    totalCents: promised,
  });
});
