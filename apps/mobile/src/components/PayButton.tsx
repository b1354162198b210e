import { formatCents } from '@luggage/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useOnline } from '../data/connection';
import type { Failure } from '../data/failure';
import { Button } from '../kit/Button';
import { FailureNotice } from './FailureNotice';
import { useReadyForTap } from '../kit/tap-guard';

interface Props {
  /** What a tap charges or refunds, once that is known. */
  cents: number | undefined;
  /** "Pay $12.00" unless given. */
  label?: string;
  /** The call is open, or its amount is being worked out. */
  busy: boolean;
  /** Why the last tap had no effect. Its "Try again" counts as a tap on the button. */
  refusal: Failure | undefined;
  onPress: () => void;
  testID: string;
}

/**
 * The button for whatever moves money, for a screen's footer. It takes no tap just after it appears or its amount
 * changes, since that would be the second half of a double tap on whatever stood there before.
 */
export function PayButton({ cents, label, busy, refusal, onPress, testID }: Props): ReactElement {
  const online = useOnline();
  const focused = useIsFocused();
  const { height } = useWindowDimensions();
  const words = label ?? (cents === undefined ? 'Pay' : `Pay ${formatCents(cents)}`);
  const ready = useReadyForTap(online && focused && !busy ? `${words} ${cents}` : null);
  return (
    <>
      {refusal && !busy && (
        // Capped, so that large text cannot push the page off a small screen.
        <ScrollView tabIndex={0} style={{ maxHeight: height / 4 }}>
          <FailureNotice failure={refusal} onRetry={() => ready && onPress()} />
        </ScrollView>
      )}
      <Button label={words} busy={busy} disabled={!ready} onPress={onPress} testID={testID} />
    </>
  );
}
