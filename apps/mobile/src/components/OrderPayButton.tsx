import { formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { useOnline } from '../data/connection';
import type { Failure } from '../data/failure';
import type { KeyedCall } from '../data/keyed-call';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { FailureNotice } from './FailureNotice';

interface Props {
  phase: KeyedCall<'placeOrder'>['phase'];
  /** Unknown while the price loads. */
  cents: number | undefined;
  refusal: Failure | undefined;
  onPress: () => void;
  testID: string;
}

function labelOf(cents: number | undefined): string {
  if (cents === 0) return 'Place order';
  return cents === undefined ? 'Pay' : `Pay ${formatCents(cents)}`;
}

/** For a screen's footer, where the outcome of a payment cannot scroll out of sight. */
export function OrderPayButton({ phase, cents, refusal, ...button }: Props): ReactElement {
  const online = useOnline();
  const idle = phase === 'idle';
  return (
    <>
      {idle && <FailureNotice failure={refusal} />}
      {phase === 'checking' && (
        <Notice
          kind="info"
          title="Checking your payment"
          message="We’ll show how it ended as soon as we know. You won’t be charged twice."
          testID="checking-payment"
        />
      )}
      <Button {...button} label={idle ? labelOf(cents) : 'Paying…'} busy={!idle} disabled={!online} />
    </>
  );
}
