import type { ScreenSpec } from '../../data/navigation';

export const orderScreens: ScreenSpec[] = [
  { name: 'Orders', path: 'orders', title: 'Orders' },
  { name: 'PayBalance', path: 'orders/:orderId/balance', title: 'Pay balance' },
];
