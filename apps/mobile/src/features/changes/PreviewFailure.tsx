import { formatCents, formatDay, type Trip } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import { useCancelTrip } from '../../data/cancellation';
import type { Draft } from '../../data/draft';
import { draftCopyOf, draftOfScheduled } from '../../data/draft-starts';
import type { Failure } from '../../data/failure';
import { canChange } from '../../data/trip-state';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { useDismissal } from '../../kit/dismissal';
import { Notice } from '../../kit/Notice';

/** The day has crossed the edge of those on sale, one way or the other. */
const NEW_QUOTE_REASONS: Record<string, string | undefined> = {
  too_far_ahead:
    'Labels can’t be moved that far. You can cancel this trip for a full refund, and schedule it for that day.',
  payment_needed:
    'Labels for that day are on sale already, so it is paid for now. Your schedule stands until you pay.',
};

export function needsNewQuote(trip: Trip, failure: Failure | undefined): boolean {
  return canChange(trip) && !!failure && failure.code in NEW_QUOTE_REASONS;
}

/** Why the change cannot be made as it stands. */
export function PreviewFailure({
  trip,
  failure,
  onRetry,
}: {
  trip: Trip;
  failure: Failure;
  onRetry: () => unknown;
}): ReactElement {
  const reason = NEW_QUOTE_REASONS[failure.code];
  if (reason)
    return (
      <Notice
        pinned
        kind="info"
        message={canChange(trip) ? reason : 'A bag left behind must go within the next 10 business days.'}
        testID="needs-new-quote"
      />
    );
  const remedy = trip.returnOf
    ? 'Choose a later day.'
    : 'Choose an earlier day or a faster speed, or move the return first.';
  const message = failure.code === 'return_too_early' ? `${failure.message}. ${remedy}` : failure.message;
  return <FailureNotice failure={{ ...failure, message }} onRetry={onRetry} />;
}

interface Props {
  trip: Trip;
  /** What the traveller has changed so far. */
  edits: Partial<Draft> & Pick<Draft, 'collection'>;
  openWizard: (draft: Draft) => void;
}

/** Carries the change over to the wizard: at once for a scheduled trip, and after cancelling for a booked one. */
export function NewQuoteButton({ trip, edits, openWizard }: Props): ReactElement {
  const cancellation = useCancelTrip();
  const [asking, setAsking] = useState(false);
  const dismissal = useDismissal(() => setAsking(false));
  const { id, returnOf, returnTripId, refundableCents } = trip;
  const quote = (draft: Draft): void => openWizard({ ...draft, ...edits, step: 'Rates' });
  if (trip.status === 'scheduled')
    return (
      <Button label="See prices and pay" onPress={() => quote(draftOfScheduled(trip))} testID="new-quote" />
    );

  async function cancel(): Promise<void> {
    const outcome = await cancellation.run({ params: { id }, body: {} });
    if (outcome.ok) quote({ ...draftCopyOf(trip), returnOf });
  }

  const day = formatDay(edits.collection.date ?? trip.shipDate);
  return (
    <>
      <FailureNotice failure={cancellation.failure} />
      <Button
        busy={cancellation.busy}
        label="Cancel and schedule"
        onPress={() => setAsking(true)}
        testID="new-quote"
      />
      {asking && (
        <Dialog
          visible
          destructive
          title="Cancel this trip, then schedule it?"
          message={`We’ll refund ${formatCents(refundableCents)}, and your labels will stop working. Next you see the prices for ${day}, with everything filled in.${returnTripId ? ' Your return stays as it is.' : ''}`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep trip"
          onConfirm={() => dismissal.closeThen(() => void cancel())}
          dismissal={dismissal}
          onClose={() => setAsking(false)}
          testID="cancel-dialog"
        />
      )}
    </>
  );
}
