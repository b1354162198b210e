import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const bagScreens: ScreenSpec[] = [
  { name: 'MyBags', path: 'my-bags', title: 'My bags', component: titleOnly('My bags') },
  { name: 'AddBag', path: 'my-bags/add', title: 'Add a bag', component: titleOnly('Add a bag') },
];
