import { formatAddress, isCancelledOrder, type Order, orderAllows } from '@luggage/core';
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
import { ReceiptLink } from '../../components/ReceiptLink';
import { Unfold } from '../../device/Motion';
import { ORDER_CHIPS, describeOrderStatus } from './order-status';
import { OrderFacts } from './OrderFacts';

interface Props {
  order: Order;
  onChangeAddress: () => void;
  onCancel: () => void;
}

export function OrderCard({ order, onChangeAddress, onCancel }: Props): ReactElement {
  const navigation = useAppNavigation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const { id, reference, shipTo, trackingNumber } = order;
  const changeable = orderAllows(order, 'cancel');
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
      {trackingNumber && (
        <Stack gap="none">
          <Text variant="note">Tracking number</Text>
          <Text variant="strong" selectable testID="order-tracking">
            {trackingNumber}
          </Text>
        </Stack>
      )}
      {shipTo && !isCancelledOrder(order.status) && (
        <Stack row spread gap="sm">
          <Text variant="note" style={{ flex: 1 }} testID="order-address">
            {`To ${shipTo.name}, ${formatAddress(shipTo)}`}
          </Text>
          {changeable && (
            <TextLink
              label="Change"
              spokenLabel={`Change the address of ${reference}`}
              disabled={!online}
              onPress={onChangeAddress}
              testID="change-order-address"
            />
          )}
        </Stack>
      )}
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
          <Stack row spread wrap gap="sm">
            <ReceiptLink of="order" id={id} reference={reference} />
            <TextLink
              label="Get help"
              color={color.text}
              spokenLabel={`Get help with ${reference}`}
              onPress={() => navigation.navigate('Support', { orderId: id })}
              testID="order-help"
            />
          </Stack>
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
          {changeable && (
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
