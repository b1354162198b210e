import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const bagScreens: ScreenSpec[] = [
  {
    name: 'MyBags',
    path: 'my-bags',
    title: 'My bags',
    component: lazyScreen(async () => (await import('./MyBagsScreen')).MyBagsScreen),
  },
  {
    name: 'AddBag',
    path: 'my-bags/add',
    title: 'Add a bag',
    component: lazyScreen(async () => (await import('./AddBagScreen')).AddBagScreen),
  },
];
