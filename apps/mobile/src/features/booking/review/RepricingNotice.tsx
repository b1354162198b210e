import { formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { Notice } from '../../../kit/Notice';
import { FailureNotice } from '../../../components/FailureNotice';
import { ScrollIntoView } from '../ScrollIntoView';
import type { Checkout } from './checkout';

/** What came of working out the price again: the new total, or why there is none. */
export function RepricingNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { pricingFailure, repricing, oldTotalCents, amounts, retryPricing } = checkout;
  if (repricing) return null;
  if (pricingFailure) {
    return (
      <ScrollIntoView>
        <FailureNotice failure={pricingFailure} onRetry={retryPricing} />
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
