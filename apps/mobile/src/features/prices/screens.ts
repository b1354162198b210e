import type { ScreenSpec } from '../../data/navigation';

export const priceScreens: ScreenSpec[] = [
  { name: 'SeePrices', path: 'prices', title: 'See prices' },
  { name: 'Prices', path: 'prices/:fromZip/:toZip', title: 'Prices' },
];
