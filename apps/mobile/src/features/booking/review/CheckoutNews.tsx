import { formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { Notice } from '../../../kit/Notice';
import { FailureNotice } from '../../../components/FailureNotice';
import { ScrollIntoView } from '../ScrollIntoView';
import type { Checkout } from './checkout';

/** Why the last tap on Pay booked nothing. */
export function CheckoutNews({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { failure, repricing, oldTotalCents, amounts, retry } = checkout;
  if (repricing) return null;
  if (failure) {
    return (
      <ScrollIntoView>
        <FailureNotice failure={failure} onRetry={retry} />
      </ScrollIntoView>
    );
  }
  if (oldTotalCents === undefined) return null;
  const [was, now] = [oldTotalCents, amounts.totalCents].map(formatCents);
  return (
    <ScrollIntoView>
      <Notice
        kind="warning"
        title="Your quote expired, so we got a new one"
        message={`${was === now ? `The price is still ${now}` : `It was ${was} and is now ${now}`}. Nothing has been charged. Tap Pay to book at this price.`}
        testID="requoted"
      />
    </ScrollIntoView>
  );
}
