import { expect, test } from '@jest/globals';
import { launch, textOf } from './support/app';
import { server } from './support/network';

test('a visitor sees a price, signs in, and is quoted the same', async () => {
  const home = { label: 'Home', name: 'Dana Whitlock', line1: '24 Bay Road', phone: '3055550177' };
  const to = { ...home, city: 'Miami', state: 'FL', zip: '33132', kind: 'residential' };
  const { email, toAddressId } = await server.traveller({ to });
  const app = await launch();
  await app.tap('see-prices');
  await app.type('prices-from', '02108');
  await app.type('prices-to', to.zip);
  await app.tap('show-prices');
  await app.tap('rate-two_day');
  const estimated = textOf(await app.find('price-two_day'));

  await app.tap('book-this');
  await app.tap('to-sign-in');
  await app.type('sign-in-email', email);
  await app.type('sign-in-password', server.password);
  await app.tap('sign-in-submit');
  await app.find(`to-${toAddressId}`);
  await app.tap('continue-FromTo');
  await app.tap('continue-Bags');
  await app.find('collection-fee');
  await app.tap('continue-Collection');
  expect(textOf(await app.find('chosen-rate'))).toMatch(/^2-Day Express ·/);
  expect(textOf(await app.find('price-two_day'))).toBe(estimated);
});
