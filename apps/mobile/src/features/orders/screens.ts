import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const orderScreens: ScreenSpec[] = [
  { name: 'Orders', path: 'orders', title: 'Orders', component: titleOnly('Orders') },
  {
    name: 'PayBalance',
    path: 'orders/:orderId/balance',
    title: 'Pay balance',
    component: titleOnly('Pay balance'),
  },
];
