import { counted, formatCents, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { AmountLine } from '../../kit/AmountLine';
import { Card } from '../../kit/Card';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { DiscountLine } from '../../components/DiscountLine';
import { PaymentNote } from '../../components/PaymentNote';

export function Receipt({ trip }: { trip: Trip }): ReactElement {
  const { pickupCents, coverageCents, discountCents, refund } = trip;
  return (
    <Stack>
      <Text variant="section">Receipt</Text>
      <Card testID="receipt">
        <AmountLine
          label={`Shipping, ${counted(trip.parcels.length, 'bag')}`}
          value={formatCents(trip.subtotalCents - pickupCents)}
          testID="receipt-line"
        />
        {pickupCents > 0 && (
          <AmountLine label="Pickup" value={formatCents(pickupCents)} testID="receipt-line" />
        )}
        {coverageCents > 0 && (
          <AmountLine
            label="Declared value coverage"
            value={formatCents(coverageCents)}
            testID="receipt-line"
          />
        )}
        <DiscountLine code={trip.promoCode} cents={discountCents} testID="receipt-line" />
        <AmountLine label="Tax" value={formatCents(trip.taxCents)} testID="receipt-line" />
        <AmountLine total label="Total paid" value={formatCents(trip.totalCents)} testID="receipt-total" />
        {refund && (
          <AmountLine
            label={refund.state === 'refunded' ? 'Refunded' : 'Refund on its way'}
            value={formatCents(refund.amountCents)}
            saving={refund.state === 'refunded'}
            testID="receipt-refund"
          />
        )}
        <PaymentNote notice={trip.paymentNotice} />
      </Card>
    </Stack>
  );
}
