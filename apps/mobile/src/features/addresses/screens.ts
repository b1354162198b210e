import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const addressScreens: ScreenSpec[] = [
  {
    name: 'Addresses',
    path: 'addresses',
    title: 'Addresses',
    component: lazyScreen(async () => (await import('./AddressesScreen')).AddressesScreen),
  },
  {
    name: 'AddressForm',
    path: 'address',
    title: 'Address',
    component: lazyScreen(async () => (await import('./AddressFormScreen')).AddressFormScreen),
    options: { presentation: 'fullScreenModal' },
  },
];
