import { formatCents, formatDay, sum } from '@luggage/core';
import type { ReactElement } from 'react';
import { LEG_NAMES } from '../../../data/legs';
import { AmountLine } from '../../../kit/AmountLine';
import { Card } from '../../../kit/Card';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { color, space } from '../../../kit/tokens';
import { type LegCharge, whenCharged } from './charges';

const APART = { columnGap: space.md };

/** Each leg's total and the day it is charged, and their sum. */
export function RoundTripTotals({ charges }: { charges: LegCharge[] }): ReactElement {
  const totalCents = sum(charges.map((charge) => charge.totalCents));
  return (
    <Card style={{ backgroundColor: color.fill, borderColor: color.fill }}>
      {charges.map((charge) => (
        <Stack key={charge.leg} gap="none" testID={`charge-${charge.leg}`}>
          <Stack row spread wrap gap="none" style={APART}>
            <Text variant="action">{LEG_NAMES[charge.leg]}</Text>
            <Text variant="action" testID={`total-${charge.leg}`}>
              {formatCents(charge.totalCents)}
            </Text>
          </Stack>
          <Stack row spread wrap gap="none" style={APART}>
            <Text variant="note">{`Arrives ${formatDay(charge.quote.estDeliveryDate)}`}</Text>
            <Text variant="note">{`Charged ${whenCharged(charge)}`}</Text>
          </Stack>
        </Stack>
      ))}
      <AmountLine total label="Both ways" value={formatCents(totalCents)} testID="review-total" />
    </Card>
  );
}
