import { CART_LIMITS } from '@luggage/core';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { useProducts } from '../../data/bags';
import { cartQuantitySet } from '../../data/cart';
import { useAppNavigation, useParams } from '../../data/navigation';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { Stepper } from '../../kit/Stepper';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { BackToShop } from './BackToShop';
import { CartButton } from './CartButton';
import { ProductDetails } from './ProductDetails';

export function ProductScreen(): ReactElement {
  const { productId } = useParams('Product');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const products = useProducts();
  const product = products.data?.find(({ id }) => id === productId);
  const inCart = useAppSelector(
    (state) => state.cart.lines.find((line) => line.product.id === productId)?.qty,
  );
  const setQuantity = (qty: number): void => void (product && dispatch(cartQuantitySet({ product, qty })));

  const actions = inCart ? (
    <Stack row wrap>
      <Stepper
        label="quantity in cart"
        value={inCart}
        min={0}
        max={CART_LIMITS.qtyPerLine}
        onChange={setQuantity}
        testID="quantity"
      />
      <Button
        label="View cart"
        onPress={() => navigation.navigate('Cart')}
        testID="view-cart"
        style={{ flexGrow: 1 }}
      />
    </Stack>
  ) : (
    <Button label="Add to cart" onPress={() => setQuantity(1)} testID="add-to-cart" />
  );
  return (
    <Screen
      title={product?.name ?? 'Product'}
      right={<CartButton />}
      footer={product && actions}
      testID="product-screen"
    >
      <Loaded query={products} what="this product">
        {() =>
          product ? (
            <ProductDetails product={product} />
          ) : (
            <NothingHere icon={PackageX} title="No longer sold" message="This product has left the shop.">
              <BackToShop />
            </NothingHere>
          )
        }
      </Loaded>
    </Screen>
  );
}
