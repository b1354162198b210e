import {
  formatAddress,
  formatCents,
  type Order,
  type OrderAddressPrice,
  type PostalAddress,
} from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { CheckingNotice } from '../../components/CheckingNotice';
import { FailureNotice } from '../../components/FailureNotice';
import { Loaded } from '../../components/Loaded';
import { OrderShipTo } from '../../components/OrderShipTo';
import { PayButton } from '../../components/PayButton';
import { PaymentMethodChooser } from '../../components/PaymentMethodChooser';
import { useAddresses } from '../../data/addresses';
import { useKeyedCall } from '../../data/keyed-call';
import { useOrderAddressPrice } from '../../data/orders';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';
import { TaxChange } from './TaxChange';

const asPrinted = (address: PostalAddress | null): string =>
  address ? [address.name, address.company, formatAddress(address), address.phone].join() : '';

function buttonLabel({ differenceCents }: OrderAddressPrice): string {
  const amount = formatCents(Math.abs(differenceCents));
  if (differenceCents === 0) return 'Change address';
  return differenceCents > 0 ? `Change and pay ${amount}` : `Change and get ${amount} back`;
}

export function ChangeAddressSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const params = { id: order.id };
  // It steps aside for the address form, and comes back with the new address chosen.
  const focused = useIsFocused();
  const addresses = useAddresses();
  const [chosenId, setChosenId] = useState<string>();
  const [method, setMethod] = useState('');
  const others = addresses.data?.filter((address) => asPrinted(address) !== asPrinted(order.shipTo)) ?? [];
  const chosen = others.find(({ id }) => id === chosenId);
  const price = useOrderAddressPrice(chosen ? { params, body: { shipToAddressId: chosen.id } } : null);
  const { phase, refusal, clearRefusal, start } = useKeyedCall('changeOrderAddress', {
    scope: order.id,
    onDone: onClose,
    onRefused: () => void price.refetch(),
  });
  const busy = phase !== 'idle';

  function choose(addressId: string): void {
    setChosenId(addressId);
    clearRefusal();
  }

  function change(): void {
    if (!chosen || !price.data) return;
    const { totalCents, differenceCents } = price.data;
    start({
      params,
      body: {
        shipToAddressId: chosen.id,
        expectedTotalCents: totalCents,
        expectedDifferenceCents: differenceCents,
        paymentMethodRef: differenceCents > 0 ? method : undefined,
      },
    });
  }

  return (
    <Sheet
      visible={focused}
      title="Change address"
      onClose={onClose}
      testID="order-address-sheet"
      footer={
        (price.data || busy) && (
          <>
            <CheckingNotice phase={phase} what="address change" testID="checking-payment" />
            <PayButton
              cents={price.data?.differenceCents}
              label={price.data && !busy ? buttonLabel(price.data) : 'Changing…'}
              busy={busy}
              refusal={refusal}
              onPress={change}
              testID="order-address-confirm"
            />
          </>
        )
      }
    >
      {!price.data && <FailureNotice failure={refusal} />}
      {order.shipTo && (
        <Text muted>{`${order.reference} is addressed to ${formatAddress(order.shipTo)}.`}</Text>
      )}
      <Loaded query={addresses} what="your addresses">
        {() => <OrderShipTo addresses={others} chosen={chosen} onChoose={choose} disabled={busy} />}
      </Loaded>
      {chosen && (
        <Loaded query={price} what="the tax there">
          {(next) => (
            <>
              <TaxChange order={order} next={next} />
              {next.differenceCents > 0 && (
                <PaymentMethodChooser value={method} onChange={setMethod} disabled={busy} />
              )}
            </>
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
