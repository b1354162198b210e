import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const shopScreens: ScreenSpec[] = [
  { name: 'Shop', path: 'shop', title: 'Shop', component: titleOnly('Shop') },
  { name: 'Product', path: 'shop/:productId', title: 'Product', component: titleOnly('Product') },
  { name: 'Cart', path: 'cart', title: 'Cart', component: titleOnly('Cart') },
  { name: 'Checkout', path: 'checkout', title: 'Checkout', component: titleOnly('Checkout') },
];
