import { closureBody, formatCents, netPaidCents, readCents, type Trip } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { PayButton } from '../../components/PayButton';
import { useCloseTrip } from '../../data/admin';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';
import { showToast } from '../../kit/toast';

const typedClosure = closureBody.extend({
  refundCents: z.string().transform((text, context) => {
    const amount = readCents(text);
    if (amount.ok) return amount.value;
    context.addIssue(amount.message);
    return z.NEVER;
  }),
});

function buttonLabel(cents: number | undefined): string {
  if (cents === undefined) return 'Close trip';
  return cents === 0 ? 'Close without a refund' : `Close and refund ${formatCents(cents)}`;
}

export function CloseTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const closeTrip = useCloseTrip();
  // A refusal leaves the key unused, so one key serves every try.
  const [idempotencyKey] = useState(() => uuid.v4());
  const form = useZodForm(typedClosure, { reason: '', refundCents: '' }, async (body) => {
    const outcome = await closeTrip.run({ params: { id: trip.id }, body, idempotencyKey });
    if (!outcome.ok) return outcome;
    showToast('Trip closed');
    return onClose();
  });
  const typed = readCents(useWatch({ control: form.control, name: 'refundCents' }));
  const cents = typed.ok ? typed.value : undefined;
  return (
    <Sheet
      visible
      title={`Close trip ${trip.reference}`}
      onClose={onClose}
      testID="admin-close"
      footer={
        <PayButton
          cents={cents}
          label={buttonLabel(cents)}
          busy={form.busy}
          refusal={form.failure}
          onPress={form.submit}
          testID="admin-close-confirm"
        />
      }
    >
      <Text muted>
        Tracking stops, and unused labels are voided.
        {trip.returnTripId && ' If no bag was delivered, a scheduled return is cancelled.'} This can’t be
        undone.
      </Text>
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint="The traveller gets it by e-mail"
        multiline
        testID="admin-close-reason"
      />
      <FormField
        form={form}
        name="refundCents"
        label="Refund in dollars"
        hint={`From 0 up to the ${formatCents(netPaidCents(trip.payments))} that remains paid`}
        inputMode="decimal"
        // Only the guarded button moves money.
        onSubmitEditing={undefined}
        testID="admin-close-refund"
      />
      {trip.pickupCents > 0 && trip.pickupOutcome !== 'made' && (
        <Text variant="note">
          If the pickup never happened, any fee still paid for it is refunded as well.
        </Text>
      )}
    </Sheet>
  );
}
