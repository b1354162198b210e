import type { ReactElement } from 'react';
import { useOnline } from '../../../data/connection';
import { draftChanged } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { PromoEntry } from '../../../components/PromoEntry';
import { ScrollIntoView } from '../ScrollIntoView';
import type { Checkout } from './checkout';

export function PromoField({ checkout }: { checkout: Checkout }): ReactElement {
  const { promo, applyCode, repricing, codeUnchecked } = checkout;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const text = useAppSelector((state) => state.draft.promoText);
  const code = useAppSelector((state) => state.draft.promo?.code);
  const type = (promoText: string): void => {
    promo.drop();
    checkout.payment.clearRefusal();
    dispatch(draftChanged({ promoText }));
  };
  return (
    <ScrollIntoView when={!!promo.error}>
      <PromoEntry
        typed={text}
        onType={type}
        onApply={() => void applyCode(text)}
        onRemove={() => type('')}
        applied={code}
        error={codeUnchecked && code ? 'We couldn’t check this code just now' : promo.error}
        busy={promo.busy}
        disabled={!online || repricing}
        testID="promo"
      />
    </ScrollIntoView>
  );
}
