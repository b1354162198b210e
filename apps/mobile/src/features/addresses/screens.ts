import type { ScreenSpec } from '../../data/navigation';

export const addressScreens: ScreenSpec[] = [
  { name: 'Addresses', path: 'addresses', title: 'Addresses' },
  { name: 'AddressForm', path: 'address', title: 'Address', options: { presentation: 'fullScreenModal' } },
];
