import { expect, jest, test } from '@jest/globals';
import { launchAs } from './support/app';
import { server } from './support/network';
import { addBox, openWizard } from './support/wizard';

test('steps back through the wizard, keeps the draft, and leaves the app only from Home', async () => {
  const traveller = await server.traveller();
  const app = await launchAs(traveller);
  const exit = jest.spyOn(jest.requireActual('react-native').BackHandler, 'exitApp');
  await openWizard(app, traveller);
  await addBox(app);
  await app.tap('continue-Bags');
  await app.find('ready-time');
  await app.tap('continue-Collection');
  await app.tap('rate-ground');
  await app.tap('continue-Rates');
  await app.find('step-Review');

  for (const behind of ['step-Rates', 'step-Collection', 'step-Bags', 'step-FromTo', 'home-screen']) {
    expect(app.has(behind)).toBe(false);
    await app.pressAndroidBack();
    await app.find(behind);
  }
  expect(exit).not.toHaveBeenCalled();
  await app.pressAndroidBack();
  expect(exit).toHaveBeenCalledTimes(1);

  await app.tap('ship-luggage');
  await app.tap('continue-FromTo');
  await app.read(/40 lb/);
});
