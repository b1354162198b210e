import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const adminScreens: ScreenSpec[] = [
  { name: 'OrdersAdmin', path: 'admin', title: 'Orders Admin', component: titleOnly('Orders Admin') },
];
