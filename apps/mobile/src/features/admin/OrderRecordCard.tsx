import {
  awaitsShipping,
  formatCents,
  formatMoment,
  formatShipDate,
  lineTitle,
  type Order,
  orderAllows,
  type OrderRecord,
} from '@luggage/core';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { AmountLine } from '../../kit/AmountLine';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { PaymentNote } from '../../components/PaymentNote';
import { ContactLines } from './ContactLines';
import { StaffCard } from './StaffCard';
import { STAFF_ORDER_CHIPS, subjectTitle } from './status-text';

interface Props {
  record: OrderRecord;
  onShip: (order: Order) => void;
  onRequestBalance: (order: Order) => void;
}

export function OrderRecordCard({ record, onShip, onRequestBalance }: Props): ReactElement {
  const disabled = !useOnline();
  const { order } = record;
  const { reference, shipTo, refund } = order;
  return (
    <StaffCard
      title={subjectTitle({ subjectKind: 'order', reference })}
      chip={STAFF_ORDER_CHIPS[order.status]}
      about={record}
      testID="admin-order"
    >
      <Stack gap="xs">
        {order.lines.map((line) => (
          <Text key={line.bagModelId} variant="strong">{`${lineTitle(line)} (${line.sku})`}</Text>
        ))}
        {shipTo && <ContactLines address={shipTo} />}
        {order.trackingNumber && <Text selectable>{`Tracking number ${order.trackingNumber}`}</Text>}
        <Text variant="note">{`Ordered ${formatMoment(order.createdAt)}`}</Text>
        {order.estShipDate && awaitsShipping(order.status) && (
          <Text variant="note">{`Estimated ship date ${formatShipDate(order.estShipDate)}`}</Text>
        )}
        <AmountLine
          label="Paid"
          value={`${formatCents(order.paidCents)} of ${formatCents(order.totalCents)}`}
        />
        {refund && (
          <AmountLine
            label={refund.state === 'refunded' ? 'Refunded' : 'Refund under way'}
            value={formatCents(refund.amountCents)}
          />
        )}
        <PaymentNote notice={order.paymentNotice} />
      </Stack>
      {orderAllows(order, 'request_balance') && (
        <Button
          kind="outlined"
          label="Request balance"
          spokenLabel={`Request balance for ${reference}`}
          disabled={disabled}
          onPress={() => onRequestBalance(order)}
          testID="admin-request-balance"
        />
      )}
      {orderAllows(order, 'ship') && (
        <Button
          kind="outlined"
          label="Mark shipped"
          spokenLabel={`Mark shipped: ${reference}`}
          disabled={disabled}
          onPress={() => onShip(order)}
          testID="admin-mark-shipped"
        />
      )}
    </StaffCard>
  );
}
