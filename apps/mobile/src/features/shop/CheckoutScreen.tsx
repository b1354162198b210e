import type { ReactElement } from 'react';
import { useOnline } from '../../data/connection';
import { CheckingNotice } from '../../components/CheckingNotice';
import { Loaded } from '../../components/Loaded';
import { OrderShipTo } from '../../components/OrderShipTo';
import { PayButton } from '../../components/PayButton';
import { PaymentMethodChooser } from '../../components/PaymentMethodChooser';
import { Screen } from '../../components/Screen';
import { CartPromo } from './CartPromo';
import { useCheckout } from './checkout';
import { CheckoutSummary } from './CheckoutSummary';
import { EmptyCart } from './EmptyCart';

export function CheckoutScreen(): ReactElement {
  const checkout = useCheckout();
  const { cart, price, phase, refusal } = checkout;
  const paying = phase !== 'idle';
  const locked = !useOnline() || paying;
  const cents = price.data?.dueNowCents;
  const hasLines = cart.lines.length > 0;
  // A running payment may itself have taken the code's last use.
  const codeRefusal = price.failure?.fields?.promoCode;
  return (
    <Screen
      title="Checkout"
      testID="checkout-screen"
      footer={
        (hasLines || paying) && (
          <>
            <CheckingNotice
              phase={phase}
              what={checkout.payingEarlierCart ? 'earlier payment' : 'payment'}
              testID="checking-payment"
            />
            <PayButton
              cents={cents}
              label={paying ? 'Paying…' : cents === 0 ? 'Place order' : undefined}
              busy={paying}
              refusal={refusal}
              onPress={checkout.pay}
              testID="pay-order"
            />
          </>
        )
      }
    >
      <Loaded query={checkout.addresses} what="your checkout">
        {(addresses) =>
          hasLines ? (
            <>
              <OrderShipTo
                addresses={addresses}
                chosen={checkout.address}
                onChoose={checkout.chooseAddress}
                disabled={locked}
              />
              <CartPromo
                cart={cart}
                lapsed={paying ? undefined : codeRefusal}
                typed={checkout.typedCode}
                onType={checkout.setTypedCode}
                onChange={checkout.clearRefusal}
                disabled={locked}
              />
              {!codeRefusal && (
                <Loaded query={price} what="your total">
                  {(data) => <CheckoutSummary price={data} promoCode={cart.promoCode ?? null} />}
                </Loaded>
              )}
              {cents !== 0 && (
                <PaymentMethodChooser
                  value={checkout.method}
                  onChange={checkout.setMethod}
                  disabled={locked}
                />
              )}
            </>
          ) : (
            <EmptyCart />
          )
        }
      </Loaded>
    </Screen>
  );
}
