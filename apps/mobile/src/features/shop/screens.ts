import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const shopScreens: ScreenSpec[] = [
  {
    name: 'Shop',
    path: 'shop',
    title: 'Shop',
    component: lazyScreen(async () => (await import('./ShopScreen')).ShopScreen),
  },
  {
    name: 'Product',
    path: 'shop/:productId',
    title: 'Product',
    component: lazyScreen(async () => (await import('./ProductScreen')).ProductScreen),
  },
  {
    name: 'Cart',
    path: 'cart',
    title: 'Cart',
    component: lazyScreen(async () => (await import('./CartScreen')).CartScreen),
  },
  {
    name: 'Checkout',
    path: 'checkout',
    title: 'Checkout',
    component: lazyScreen(async () => (await import('./CheckoutScreen')).CheckoutScreen),
  },
];
