import { type ReactElement, useState } from 'react';
import { useKeyedCall } from '../../data/keyed-call';
import { useAppNavigation, useParams } from '../../data/navigation';
import { useOrder } from '../../data/orders';
import { Card } from '../../kit/Card';
import { Notice } from '../../kit/Notice';
import { CheckingNotice } from '../../components/CheckingNotice';
import { Loaded } from '../../components/Loaded';
import { OrderLines } from '../../components/OrderLines';
import { PayButton } from '../../components/PayButton';
import { PaymentMethodChooser } from '../../components/PaymentMethodChooser';
import { Screen } from '../../components/Screen';
import { describeOrderStatus } from './order-status';
import { OrderFacts } from './OrderFacts';

export function PayBalanceScreen(): ReactElement {
  const navigation = useAppNavigation();
  const params = { id: useParams('PayBalance').orderId };
  const loaded = useOrder({ params });
  const [method, setMethod] = useState('');
  const { phase, refusal, start } = useKeyedCall('payBalance', {
    scope: params.id,
    onDone: () => navigation.popTo('Tabs', { screen: 'Orders' }),
  });
  const dueCents = loaded.data?.status === 'balance_due' ? loaded.data.balanceCents : undefined;
  const paying = phase !== 'idle';

  function pay(): void {
    if (dueCents !== undefined)
      start({ params, body: { paymentMethodRef: method, expectedTotalCents: dueCents } });
  }

  return (
    <Screen
      title="Pay balance"
      subtitle={loaded.data && `Order ${loaded.data.reference}`}
      testID="pay-balance-screen"
      footer={
        (dueCents !== undefined || paying) && (
          <>
            <CheckingNotice phase={phase} what="payment" testID="checking-payment" />
            <PayButton
              cents={dueCents}
              label={paying ? 'Paying…' : dueCents === 0 ? 'Place order' : undefined}
              busy={paying}
              refusal={refusal}
              onPress={pay}
              testID="pay-balance-now"
            />
          </>
        )
      }
    >
      <Loaded query={loaded} what="this order">
        {(order) => (
          <>
            {dueCents === undefined && (
              <Notice kind="info" title="No balance is due" message={describeOrderStatus(order)} />
            )}
            <Card>
              <OrderLines lines={order.lines} />
              <OrderFacts order={order} />
            </Card>
            {dueCents !== undefined && (
              <PaymentMethodChooser value={method} onChange={setMethod} disabled={paying} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
