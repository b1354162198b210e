import {
  formatCents,
  formatMoment,
  netPaidCents,
  paymentTitle,
  signedCents,
  type Trip,
  tripPriceLines,
} from '@luggage/core';
import type { ReactElement } from 'react';
import { wasBooked } from '../../data/trip-state';
import { AmountLine } from '../../kit/AmountLine';
import { Card } from '../../kit/Card';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { PaymentNote } from '../../components/PaymentNote';
import { ReceiptLink } from '../../components/ReceiptLink';
import { SignedLine } from '../../components/SignedLine';

/** Each charge and refund, and what they come to. */
function Payments({ trip: { payments, refund } }: { trip: Trip }): ReactElement {
  const refunds = payments.filter(({ kind }) => kind === 'refund');
  const owedCents = (refund?.amountCents ?? 0) + netPaidCents(refunds);
  return (
    <>
      {payments.length > 0 && <Rule />}
      {payments.map((entry) => (
        <Stack key={entry.id} gap="none" testID="receipt-entry">
          <SignedLine label={paymentTitle(entry)} cents={signedCents(entry)} testID="receipt-payment" />
          <Text variant="small">{formatMoment(entry.createdAt)}</Text>
          {entry.note && <Text variant="small">{entry.note}</Text>}
        </Stack>
      ))}
      <AmountLine
        total
        label={refunds.length > 0 ? 'Paid after refunds' : 'Total paid'}
        value={formatCents(netPaidCents(payments))}
        testID="receipt-total"
      />
      {owedCents > 0 && (
        <Text variant="note">{`${formatCents(owedCents)} of this comes back once the carrier has voided the old labels.`}</Text>
      )}
    </>
  );
}

export function Receipt({ trip }: { trip: Trip }): ReactElement | null {
  const paid = wasBooked(trip);
  if (!paid && trip.status === 'cancelled') return null;
  return (
    <Stack>
      <Text variant="section">{paid ? 'Receipt' : 'Price'}</Text>
      <Card testID="receipt">
        {tripPriceLines(trip).map((line) => (
          <SignedLine key={line.label} {...line} testID="receipt-line" />
        ))}
        <AmountLine
          total={!paid}
          label={paid ? 'Price of the trip' : 'Agreed total'}
          value={formatCents(trip.totalCents)}
          testID="receipt-price"
        />
        {paid ? (
          <>
            <Payments trip={trip} />
            <PaymentNote notice={trip.paymentNotice} />
            {trip.reference && <ReceiptLink of="trip" id={trip.id} reference={trip.reference} />}
          </>
        ) : (
          <Text variant="note">Nothing has been charged yet.</Text>
        )}
      </Card>
    </Stack>
  );
}
