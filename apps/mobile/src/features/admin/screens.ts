import type { ScreenSpec } from '../../data/navigation';

export const adminScreens: ScreenSpec[] = [{ name: 'OrdersAdmin', path: 'admin', title: 'Orders Admin' }];
