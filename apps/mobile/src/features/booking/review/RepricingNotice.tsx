import { formatCents } from '@luggage/core';
import type { ReactElement } from 'react';
import { Notice } from '../../../kit/Notice';
import { PricingFailure } from '../PricingFailure';
import { ScrollIntoView } from '../ScrollIntoView';
import type { Checkout, Superseded } from './checkout';

function titleOf(before: Superseded, scheduling: boolean): string {
  if (before.scheduling && !scheduling) return 'Your ship day is now near enough to book and pay today';
  return before.cause === 'total_changed'
    ? 'The price has changed'
    : 'Your quote expired, so we got a new one';
}

/** What came of working out the price again: the new total, or why there is none. */
export function RepricingNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { pricingFailure, repricing, superseded, totalCents, scheduling, retryPricing } = checkout;
  if (repricing) return null;
  if (pricingFailure) {
    return (
      <ScrollIntoView>
        <PricingFailure failure={pricingFailure} onRetry={retryPricing} />
      </ScrollIntoView>
    );
  }
  if (!superseded) return null;
  const [was, now] = [superseded.totalCents, totalCents].map(formatCents);
  const price = was === now ? `The price is still ${now}` : `It was ${was} and is now ${now}`;
  return (
    <ScrollIntoView>
      <Notice
        kind="warning"
        title={titleOf(superseded, scheduling)}
        message={`${price}. Nothing has been charged. Tap ${scheduling ? 'Schedule to agree to' : 'Pay to book at'} this price.`}
        testID="requoted"
      />
    </ScrollIntoView>
  );
}
