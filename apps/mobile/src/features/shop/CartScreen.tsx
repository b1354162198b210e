import { formatCents, priceCart } from '@luggage/core';
import type { ReactElement } from 'react';
import { useProducts } from '../../data/bags';
import { useAppNavigation } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { AmountLine } from '../../kit/AmountLine';
import { Button } from '../../kit/Button';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { linesOnSale } from './cart-lines';
import { CartItem } from './CartItem';
import { DueLines } from './DueLines';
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
          {price.orders.some((order) => order.preorder) && <Rule />}
          <DueLines price={price} testID="cart-due" />
          <Text variant="note">Tax and promo codes come at checkout.</Text>
        </Stack>
      )}
    </Screen>
  );
}
