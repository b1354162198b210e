import { CART_LIMITS, formatCents, type Product } from '@luggage/core';
import type { ReactElement } from 'react';
import { type CartLine, cartQuantitySet } from '../../data/cart';
import { useAppDispatch } from '../../data/store';
import { Card } from '../../kit/Card';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { Stepper } from '../../kit/Stepper';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { ProductPicture } from '../../components/ProductPicture';
import { preorderLabel, shelfPrice } from './product-text';

interface Props {
  line: CartLine;
  /** The product as it is sold now, if it still is. */
  onSale: Product | undefined;
}

export function CartItem({ line, onSale }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const product = onSale ?? line.product;
  const { name, sku, priceCents } = product;
  const setQuantity = (qty: number): void => void dispatch(cartQuantitySet({ product, qty }));
  return (
    <Card testID={`cart-${sku}`}>
      <Stack row>
        <ProductPicture product={product} side={72} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          {onSale && (
            <>
              <Text variant="note">{product.isPreorder ? preorderLabel(product) : 'In stock'}</Text>
              <Text variant="price">{formatCents(priceCents * line.qty)}</Text>
            </>
          )}
        </Stack>
      </Stack>
      {!onSale && <Notice kind="trouble" message="No longer sold. It is left out of your order." />}
      {priceCents !== line.product.priceCents && (
        <Notice
          kind="warning"
          message={`The price has changed from ${shelfPrice(line.product.priceCents)} to ${shelfPrice(priceCents)}.`}
        />
      )}
      <Stack row spread wrap>
        {onSale && (
          <Stepper
            label={`quantity of ${name}`}
            value={line.qty}
            min={1}
            max={CART_LIMITS.qtyPerLine}
            onChange={setQuantity}
            testID={`quantity-${sku}`}
          />
        )}
        <TextLink
          label="Remove"
          spokenLabel={`Remove ${name}`}
          onPress={() => setQuantity(0)}
          testID={`remove-${sku}`}
        />
      </Stack>
    </Card>
  );
}
