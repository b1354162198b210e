import { expect, test } from '@jest/globals';
import { isDisabled, launchAs } from './support/app';
import { device } from './support/device';
import { server } from './support/network';

test('a payment that did not get out is not repeated once the app has been in the background', async () => {
  const traveller = await server.traveller();
  const app = await launchAs(traveller);
  await app.tap('tab-shop');
  await app.tap('product-AC-SCALE');
  await app.tap('add-to-cart');
  await app.tap('view-cart');
  await app.tap('check-out');
  await app.read('Pay $24.00');
  await app.find('pay-order', (button) => !isDisabled(button));

  device.network.connected = false;
  await app.tap('pay-order');
  await app.find('checking-payment');
  await app.sendToBack();
  device.network.connected = true;
  await app.returnToFront();
  await app.read(/nothing was charged/);
  expect((await traveller.call('listOrders')).items).toEqual([]);

  await app.tap('pay-order');
  await app.find('order-status');
  expect((await traveller.call('listOrders')).items).toHaveLength(1);
});
