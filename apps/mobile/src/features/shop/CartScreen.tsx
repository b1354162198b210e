import { formatCents, priceCart } from '@luggage/core';
import type { ReactElement } from 'react';
import { useProducts } from '../../data/bags';
import { useAppNavigation } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { AmountLine } from '../../kit/AmountLine';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { linesOnSale } from './cart-lines';
import { CartItem } from './CartItem';
import { EmptyCart } from './EmptyCart';

export function CartScreen(): ReactElement {
  const navigation = useAppNavigation();
  const products = useProducts();
  const lines = useAppSelector((state) => state.cart.lines);
  const price = priceCart(linesOnSale(lines, products.data));
  const canBuy = price.orders.length > 0;
  return (
    <Screen
      title="Cart"
      onRefresh={products.refetch}
      footer={
        canBuy && (
          <Button label="Check out" onPress={() => navigation.navigate('Checkout')} testID="check-out" />
        )
      }
      testID="cart-screen"
    >
      {lines.length === 0 ? (
        <EmptyCart />
      ) : (
        <Loaded query={products} what="today’s prices">
          {(catalogue) => (
            <Stack>
              {lines.map((line) => (
                <CartItem
                  key={line.product.id}
                  line={line}
                  onSale={catalogue.find(({ id }) => id === line.product.id)}
                />
              ))}
            </Stack>
          )}
        </Loaded>
      )}
      {canBuy && (
        <Stack gap="sm">
          <AmountLine label="Items" value={formatCents(price.subtotalCents)} />
          {price.dueLaterCents > 0 && (
            <AmountLine label="Due before your pre-order ships" value={formatCents(price.dueLaterCents)} />
          )}
          <AmountLine total label="Due now" value={formatCents(price.dueNowCents)} testID="cart-due-now" />
          <Text variant="note">Tax and promo codes come at checkout.</Text>
        </Stack>
      )}
    </Screen>
  );
}
