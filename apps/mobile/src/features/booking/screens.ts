import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const bookingScreens: ScreenSpec[] = [
  { name: 'FromTo', path: 'book/addresses', title: 'From and to', component: titleOnly('From and to') },
  { name: 'Bags', path: 'book/bags', title: 'Bags', component: titleOnly('Bags') },
  { name: 'Collection', path: 'book/collection', title: 'Collection', component: titleOnly('Collection') },
  { name: 'Rates', path: 'book/rates', title: 'Rates', component: titleOnly('Rates') },
  { name: 'Review', path: 'book/review', title: 'Review & pay', component: titleOnly('Review & pay') },
];
