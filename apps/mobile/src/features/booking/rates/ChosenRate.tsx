import { formatCents, formatDay, type Quote } from '@luggage/core';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../../kit/announce';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';

/** Keeps the choice in sight while the list scrolls, and announces each change of price. */
export function ChosenRate({ quote, back }: { quote: Quote; back: Quote | undefined }): ReactElement {
  const name = back ? 'Both ways' : quote.serviceName;
  const price = formatCents(quote.totalCents + (back?.totalCents ?? 0));
  useAnnouncement(`${name}, ${price}`);
  return (
    <Stack row spread aria-live="polite" testID="chosen-rate">
      <Text muted maxFontSizeMultiplier={1.4} style={{ flex: 1 }}>
        {back ? name : `${name} · ${formatDay(quote.estDeliveryDate)}`}
      </Text>
      <Text variant="price" maxFontSizeMultiplier={1.4}>
        {price}
      </Text>
    </Stack>
  );
}
