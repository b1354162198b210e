import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { NothingHere } from '../../kit/NothingHere';
import { BackToShop } from './BackToShop';

export function EmptyCart(): ReactElement {
  return (
    <NothingHere
      icon={ShoppingCart}
      title="Your cart is empty"
      message="Add a bag or an accessory, and it waits for you here."
      testID="empty-cart"
    >
      <BackToShop />
    </NothingHere>
  );
}
