import { type Order, orderAllows } from '@luggage/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { StateChip } from '../../kit/StateChip';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, space } from '../../kit/tokens';
import { OrderLines } from '../../components/OrderLines';
import { PaymentNote } from '../../components/PaymentNote';
import { Unfold } from '../../device/Motion';
import { ORDER_CHIPS, describeOrderStatus } from './order-status';
import { OrderFacts } from './OrderFacts';

export function OrderCard({ order, onCancel }: { order: Order; onCancel: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const { id, reference } = order;
  const detailsLabel = open ? 'Hide details' : 'Details';
  return (
    <Card testID={`order-${id}`} style={{ paddingBottom: space.xs }}>
      <Stack row spread wrap gap="sm">
        <Text variant="heading" selectable>
          {reference}
        </Text>
        <StateChip {...ORDER_CHIPS[order.status]} testID="order-status" />
      </Stack>
      <OrderLines lines={order.lines} />
      <Text>{describeOrderStatus(order)}</Text>
      <PaymentNote notice={order.paymentNotice} />
      {order.status === 'balance_due' && (
        <Button
          label="Pay balance"
          spokenLabel={`Pay balance of ${reference}`}
          disabled={!online}
          onPress={() => navigation.navigate('PayBalance', { orderId: id })}
          testID="pay-balance"
        />
      )}
      {open && (
        <Unfold style={{ gap: space.md }}>
          <OrderFacts order={order} />
        </Unfold>
      )}
      <Stack gap="xs">
        <Rule />
        <Stack row spread wrap gap="sm">
          <TextLink
            icon={open ? ChevronUp : ChevronDown}
            label={detailsLabel}
            spokenLabel={`${detailsLabel} of ${reference}`}
            color={color.text}
            onPress={() => setOpen(!open)}
            testID="order-details"
          />
          {orderAllows(order, 'cancel') && (
            <TextLink
              label="Cancel order"
              spokenLabel={`Cancel order ${reference}`}
              disabled={!online}
              onPress={onCancel}
              testID="cancel-order"
            />
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
