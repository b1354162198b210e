import { expect, jest, test } from '@jest/globals';
import { PASSKEY_APP_RETURN } from '@luggage/core';
import { complaints, launch, launchAs } from './support/app';
import { device } from './support/device';
import { server } from './support/network';
import { addBox, openWizard } from './support/wizard';

test('finds drop-off locations with location refused and granted, on the app’s own map', async () => {
  const traveller = await server.traveller();
  const app = await launchAs(traveller);
  await openWizard(app, traveller);
  await addBox(app);
  await app.tap('continue-Bags');
  await app.tap('collection-method-dropoff');
  await app.tap('toggle-map');
  const layout = { x: 0, y: 0, width: 358, height: 300 };
  await app.fire(await app.find('distance-map'), 'layout', { nativeEvent: { layout } });
  await app.tap(/^pin-/);

  await app.tap('use-my-location');
  await app.find('location-problem');
  await app.read(/ from .*02108/);
  device.position = { latitude: 41.88, longitude: -87.63 };
  await app.tap('use-my-location');
  await app.tap('toggle-map');
  await app.read(/Chicago/);
  expect(device.network.log.map(({ path, body }) => path + body).join()).not.toContain('41.88');
});

test('opens the other screens with no warning, and no text outside a Text', async () => {
  const traveller = await server.traveller();
  const trip = await traveller.book();
  await server.sandbox.call('grantStaff', { body: { email: traveller.email } });
  const app = await launchAs(traveller);
  async function visit(control, content) {
    await app.tap(control);
    await app.read(content);
    await app.tap('back');
  }

  await app.openLink(`luggageshipping://trips/${trip.id}`);
  await visit('track-parcel-1', /Label created/);
  await visit('move-pickup', 'Ready from');
  await visit('share-trip', 'Tracking link');
  await app.tap('change-trip');
  await visit('edit-speed', 'Same price');
  await app.tap('bag-2-toggle');
  await app.type('bag-weightLb', '48');
  await app.tap('review-change');
  await app.tap('confirm-change');
  await app.read('Charged for a change');
  await app.tap('save-receipt');
  await app.until(() => expect(device.share.mock.calls[0][0]).toContain(`receipt-${trip.reference}.pdf`));
  await app.tap('back');

  await app.tap('tab-shop');
  await app.tap(/^product-s1/i);
  await app.tap('add-to-cart');
  await app.tap('view-cart');
  await app.tap('check-out');
  await app.read(/^Pay \$/);
  await app.tap('pay-order');
  await app.find(/^order-/);

  await app.tap('tab-account');
  await visit('to-my-bags', /No bags/);
  await visit('to-profile', /e-mail/i);
  await app.tap('to-passkeys');
  // On Android the passkey browser's answer also reaches the navigator, which must stay put.
  await app.openLink(`${PASSKEY_APP_RETURN}?code=1&state=2`);
  await app.read(/No passkeys/);
  await app.tap('back');
  await visit('to-support', 'Message');
  await visit('to-delete-account', /DELETE/);
  await visit('to-orders-admin', 'Mark shipped');
  await app.tap('to-addresses');
  await app.tap('address-add');
  await app.type('address-zip', '60601');
  await app.until(() => expect(app.screen.getByTestId('address-city').props.value).toBe('Chicago'));
});

test('offers a way on when a screen crashes', async () => {
  await launchAs(await server.traveller());
  jest.doMock('lucide-react-native/icons/house', () => () => {
    throw new Error('The tab bar broke');
  });
  const app = await launch();
  jest.dontMock('lucide-react-native/icons/house');
  await app.tap('crash-restart');
  expect(device.reload).toHaveBeenCalledTimes(1);
  expect(device.keychain.size).toBe(1);

  await app.tap('crash-sign-out');
  await app.until(() => expect(device.reload).toHaveBeenCalledTimes(2));
  expect(device.keychain.size).toBe(0);
  expect(complaints.splice(0)).toEqual([expect.stringContaining('The tab bar broke')]);
});
