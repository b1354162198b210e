import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const addressScreens: ScreenSpec[] = [
  { name: 'Addresses', path: 'addresses', title: 'Addresses', component: titleOnly('Addresses') },
  {
    name: 'AddressForm',
    path: 'address',
    title: 'Address',
    component: titleOnly('Address'),
    options: { presentation: 'fullScreenModal' },
  },
];
