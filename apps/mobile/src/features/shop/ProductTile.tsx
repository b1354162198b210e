import type { Product } from '@luggage/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../data/navigation';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { space, tones } from '../../kit/tokens';
import { ProductPicture } from '../../components/ProductPicture';
import { preorderLabel, SERIES_NAMES, shelfPrice } from './product-text';

export function ProductTile({ product }: { product: Product }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      testID={`product-${product.sku}`}
      style={{ gap: space.sm, paddingBottom: space.sm }}
    >
      <ProductPicture product={product} />
      <Stack gap="none">
        <Text variant="overline">{SERIES_NAMES[product.series]}</Text>
        <Text variant="heading">{product.name}</Text>
        <Text>{shelfPrice(product.priceCents)}</Text>
        {product.isPreorder && (
          <Text variant="chip" color={tones.waiting.text}>
            {preorderLabel(product)}
          </Text>
        )}
      </Stack>
    </Tappable>
  );
}
