import { formatCents, type ServicePrice } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';

export function ChargeList({ quote, bagNames }: { quote: ServicePrice; bagNames: string[] }): ReactElement {
  return (
    <Stack testID={`charges-${quote.serviceCode}`}>
      {quote.parcels.map(({ charges, coverageCents, weightNote }, at) => (
        <Stack key={at} gap="xs">
          <Text variant="strong">{bagNames[at]}</Text>
          {weightNote && <Text variant="note">{weightNote}</Text>}
          {charges.map(({ label, cents }) => (
            <AmountLine key={label} label={label} value={formatCents(cents)} />
          ))}
          {coverageCents > 0 && <AmountLine label="Coverage" value={formatCents(coverageCents)} />}
        </Stack>
      ))}
      <Rule />
      <Stack gap="xs">
        {quote.pickupCents > 0 && (
          <AmountLine label="Pickup, once a trip" value={formatCents(quote.pickupCents)} />
        )}
        <AmountLine label="Tax" value={formatCents(quote.taxCents)} />
      </Stack>
    </Stack>
  );
}
