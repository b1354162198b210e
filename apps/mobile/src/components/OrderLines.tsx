import { formatCents, lineCents, lineTitle, type OrderLine } from '@luggage/core';
import type { ReactElement } from 'react';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { ProductPicture } from './ProductPicture';

export function OrderLines({ lines }: { lines: OrderLine[] }): ReactElement {
  return (
    <Stack gap="sm">
      {lines.map((line) => (
        <Stack row key={line.bagModelId}>
          <ProductPicture product={line} side={48} />
          <Stack grow row spread wrap gap="xs">
            <Text variant="strong" style={{ flexShrink: 1 }}>
              {lineTitle(line)}
            </Text>
            <Text>{formatCents(lineCents(line))}</Text>
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}
