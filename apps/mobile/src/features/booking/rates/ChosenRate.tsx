import { formatCents, formatDay, type Quote } from '@luggage/core';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../kit/announce';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';

/** Keeps the choice in sight while the list scrolls, and announces each change of price. */
export function ChosenRate({ quote }: { quote: Quote }): ReactElement {
  const price = formatCents(quote.totalCents);
  useAnnouncement(`${quote.serviceName}, ${price}`);
  return (
    <Stack row spread aria-live="polite" testID="chosen-rate">
      <Text muted maxFontSizeMultiplier={1.4} style={{ flex: 1 }}>
        {`${quote.serviceName} · ${formatDay(quote.estDeliveryDate)}`}
      </Text>
      <Text variant="price" maxFontSizeMultiplier={1.4}>
        {price}
      </Text>
    </Stack>
  );
}
