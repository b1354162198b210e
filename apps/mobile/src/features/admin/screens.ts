import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const adminScreens: ScreenSpec[] = [
  {
    name: 'OrdersAdmin',
    path: 'admin',
    title: 'Orders Admin',
    component: lazyScreen(async () => (await import('./OrdersAdminScreen')).OrdersAdminScreen),
  },
];
