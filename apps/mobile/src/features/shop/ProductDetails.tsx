import { depositOf, formatShipDate, formatSides, type Product } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { Gallery } from './Gallery';
import { preorderLabel, SERIES_NAMES, shelfPrice } from './product-text';

export function ProductDetails({ product }: { product: Product }): ReactElement {
  const { isPreorder, estShipDate, priceCents } = product;
  return (
    <>
      <Gallery product={product} />
      <Stack gap="sm">
        <Stack row wrap>
          <Text variant="bigPrice" testID="product-price">
            {shelfPrice(priceCents)}
          </Text>
          <StateChip
            label={isPreorder ? preorderLabel(product) : 'In stock'}
            tone={isPreorder ? 'waiting' : 'good'}
            testID="availability"
          />
        </Stack>
        <Text>{product.description}</Text>
      </Stack>
      <Card>
        <AmountLine label="Category" value={SERIES_NAMES[product.series]} />
        <AmountLine label="Size" value={formatSides(product)} />
        <AmountLine
          label={product.series === 'accessory' ? 'Weight' : 'Empty weight'}
          value={`${product.emptyWeightLb} lb`}
        />
        {isPreorder && estShipDate && (
          <AmountLine label="Estimated ship date" value={formatShipDate(estShipDate)} />
        )}
      </Card>
      {isPreorder && (
        <Text variant="note">
          Pay {shelfPrice(depositOf(product))} today. We’ll e-mail you for the rest, with any tax, before it
          ships. Until it does, you can cancel for a full refund.
        </Text>
      )}
    </>
  );
}
