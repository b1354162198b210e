import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const orderScreens: ScreenSpec[] = [
  {
    name: 'Orders',
    path: 'orders',
    title: 'Orders',
    component: lazyScreen(async () => (await import('./OrdersScreen')).OrdersScreen),
  },
  {
    name: 'PayBalance',
    path: 'orders/:orderId/balance',
    title: 'Pay balance',
    component: lazyScreen(async () => (await import('./PayBalanceScreen')).PayBalanceScreen),
  },
];
