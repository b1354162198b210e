import type { ScreenSpec } from '../../data/navigation';

export const shopScreens: ScreenSpec[] = [
  { name: 'Shop', path: 'shop', title: 'Shop' },
  { name: 'Product', path: 'shop/:productId', title: 'Product' },
  { name: 'Cart', path: 'cart', title: 'Cart' },
  { name: 'Checkout', path: 'checkout', title: 'Checkout' },
];
