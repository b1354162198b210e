import { booksOnFor, type ChangePreview, type CollectionOptions, formatCents } from '@luggage/core';
import Equal from 'lucide-react-native/icons/equal';
import { type ReactElement, useState } from 'react';
import { CheckingNotice } from '../../components/CheckingNotice';
import { PayButton } from '../../components/PayButton';
import { PaymentMethodChooser } from '../../components/PaymentMethodChooser';
import { Screen } from '../../components/Screen';
import { deadlineOfLeg } from '../../data/legs';
import type { Loadable } from '../../data/loadable';
import { isHandoverOver, lastPaymentMethod } from '../../data/trip-state';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { Skeleton } from '../../kit/Skeleton';
import type { Changing } from './ChangeFrame';
import { ChangeSummary } from './ChangeSummary';
import { asDraft, type WantedTrip } from './edits';
import type { ChangeBody } from './preview';
import { needsNewQuote, NewQuoteButton, PreviewFailure } from './PreviewFailure';

interface Props extends Changing<'changeTrip'> {
  wanted: WantedTrip;
  body: ChangeBody;
  preview: Loadable<ChangePreview>;
  options: CollectionOptions | undefined;
  onBack: () => void;
}

function confirmLabel(cents: number): string {
  if (cents > 0) return `Pay ${formatCents(cents)}`;
  return cents < 0 ? `Confirm and get ${formatCents(-cents)} back` : 'Confirm change';
}

export function ChangeReview(props: Props): ReactElement {
  const { trip, call, locked, openWizard, wanted, body, preview, options, onBack } = props;
  const [paymentMethodRef, setPaymentMethodRef] = useState(lastPaymentMethod(trip));
  const failure = locked ? undefined : preview.failure;
  const shown = failure ? undefined : preview.data;
  const isEmpty = shown?.changes.length === 0 && !locked;
  const shipDate = wanted.collection.date ?? trip.shipDate;
  const booksOn = trip.booksOn && ((options && booksOnFor(shipDate, options)) ?? trip.booksOn);
  const dueCents = shown && !booksOn ? shown.differenceCents : 0;

  function confirm(): void {
    if (!shown) return;
    const payment = dueCents > 0 && { paymentMethodRef };
    call.start({
      params: { id: trip.id },
      body: { ...body, ...payment, expectedDifferenceCents: shown.differenceCents },
    });
  }

  function mainAction(): ReactElement {
    if (needsNewQuote(trip, failure))
      return <NewQuoteButton trip={trip} edits={asDraft(wanted)} openWizard={openWizard} />;
    if (failure || isEmpty)
      return <Button kind="outlined" label="Go back" onPress={onBack} testID="keep-editing" />;
    return (
      <PayButton
        cents={shown?.differenceCents}
        label={confirmLabel(dueCents)}
        busy={locked || !shown}
        refusal={call.refusal}
        onPress={confirm}
        testID="confirm-change"
      />
    );
  }

  const footer = (
    <>
      <CheckingNotice phase={call.phase} what="change" testID="change-checking" />
      {mainAction()}
    </>
  );
  return (
    <Screen title="Review change" onBack={onBack} footer={footer} testID="change-screen">
      {failure && <PreviewFailure trip={trip} failure={failure} onRetry={preview.refetch} />}
      {!failure && !shown && <Skeleton label="Working out the change" />}
      {isEmpty && (
        <NothingHere
          icon={Equal}
          title="No change yet"
          message="This is your trip as it stands."
          testID="no-change"
        />
      )}
      {shown && !isEmpty && (
        <ChangeSummary
          trip={trip}
          preview={shown}
          deadline={deadlineOfLeg(wanted)}
          willShip={!isHandoverOver(trip) || !!body.collection}
          booksOn={booksOn}
        />
      )}
      {dueCents > 0 && (
        <PaymentMethodChooser value={paymentMethodRef} onChange={setPaymentMethodRef} disabled={locked} />
      )}
    </Screen>
  );
}
