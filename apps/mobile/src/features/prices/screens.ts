import { lazyScreen } from '../../components/lazy-screen';
import type { ScreenSpec } from '../../data/navigation';

export const priceScreens: ScreenSpec[] = [
  {
    name: 'SeePrices',
    path: 'prices',
    title: 'See prices',
    component: lazyScreen(async () => (await import('./SeePricesScreen')).SeePricesScreen),
  },
  {
    name: 'Prices',
    path: 'prices/:fromZip/:toZip',
    title: 'Prices',
    component: lazyScreen(async () => (await import('./PricesScreen')).PricesScreen),
  },
];
