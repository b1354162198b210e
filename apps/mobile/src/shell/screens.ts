import type { ComponentType } from 'react';
import { PUBLIC_SCREENS, type ScreenSpec, SIGNED_OUT_SCREENS, TABS, WIZARD_STEPS } from '../data/navigation';
import { accountScreens } from '../features/account/screens';
import { addressScreens } from '../features/addresses/screens';
import { adminScreens } from '../features/admin/screens';
import { bagScreens } from '../features/bags/screens';
import { bookingScreens } from '../features/booking/screens';
import { homeScreens } from '../features/home/screens';
import { labelScreens } from '../features/labels/screens';
import { orderScreens } from '../features/orders/screens';
import { priceScreens } from '../features/prices/screens';
import { changeScreens } from '../features/changes/screens';
import { shopScreens } from '../features/shop/screens';
import { signInScreens } from '../features/sign-in/screens';
import { tripScreens } from '../features/trips/screens';
import { componentOf } from './screen-components';

export type AppScreen = ScreenSpec & { component: ComponentType };

const screens: AppScreen[] = [
  ...signInScreens,
  ...priceScreens,
  ...homeScreens,
  ...bookingScreens,
  ...tripScreens,
  ...labelScreens,
  ...changeScreens,
  ...shopScreens,
  ...orderScreens,
  ...adminScreens,
  ...accountScreens,
  ...addressScreens,
  ...bagScreens,
].map((spec) => ({ ...spec, component: componentOf(spec.name) }));

function named<Name extends ScreenSpec['name']>(names: readonly Name[]): (AppScreen & { name: Name })[] {
  return names.flatMap((name) =>
    screens.filter((screen) => screen.name === name).map((screen) => ({ ...screen, name })),
  );
}

export const signedOutScreens = named([...SIGNED_OUT_SCREENS, ...PUBLIC_SCREENS]);
export const tabScreens = named(TABS);
export const wizardScreens = named(WIZARD_STEPS);

const placed = new Set<string>([...SIGNED_OUT_SCREENS, ...TABS, ...WIZARD_STEPS]);
export const stackScreens = screens.filter((screen) => !placed.has(screen.name));
