import type { ScreenSpec } from '../../data/navigation';

export const bagScreens: ScreenSpec[] = [
  { name: 'MyBags', path: 'my-bags', title: 'My bags' },
  { name: 'AddBag', path: 'my-bags/add', title: 'Add a bag' },
];
