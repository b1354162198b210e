import { type CollectionOptions, daysOnSale, formatDay, type Trip } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import {
  type CollectionDraft,
  collectionOfTrip,
  toCollectionInput,
  withShipDate,
} from '../../data/collection-draft';
import { useAppNavigation } from '../../data/navigation';
import { canChange, isHandoverOver, lastPaymentMethod } from '../../data/trip-state';
import { ErrorText } from '../../kit/ErrorText';
import { Text } from '../../kit/Text';
import { CheckingNotice } from '../../components/CheckingNotice';
import { PayButton } from '../../components/PayButton';
import { PaymentMethodChooser } from '../../components/PaymentMethodChooser';
import { Screen } from '../../components/Screen';
import type { Changing } from './ChangeFrame';
import { isTripsOwn, useChangeCheck, useTripOptions, withStandingDay } from './collection-plan';
import { CollectionEditor } from './CollectionEditor';
import { Pinned } from './Pinned';
import { useChangePreview } from './preview';
import { needsNewQuote, NewQuoteButton } from './PreviewFailure';
import { ReschedulePreview } from './ReschedulePreview';

type Method = CollectionDraft['method'];

/** The trip's own arrangement, on the first day on offer if its day has gone by. */
function startingDraft(trip: Trip, method: Method, options: CollectionOptions | undefined): CollectionDraft {
  const draft = { ...collectionOfTrip(trip), method };
  const day =
    options && daysOnSale(method, withStandingDay(options, trip)).find(({ date }) => date >= trip.shipDate);
  return day ? withShipDate(draft, day.date) : draft;
}

const UNCHANGED = {
  pickup: 'This is your pickup as it stands. Change the day, the times or the note',
  dropoff: 'This is your drop-off as it stands. Change the day or the location',
};

export function RescheduleForm(props: Changing<'reschedule'> & { method: Method }): ReactElement {
  const { trip, method, call, locked, openWizard } = props;
  const navigation = useAppNavigation();
  const options = useTripOptions(trip);
  const [edited, setEdited] = useState<CollectionDraft>();
  const [problem, setProblem] = useState<string>();
  const [paymentMethodRef, setPaymentMethodRef] = useState(lastPaymentMethod(trip));
  const draft = edited ?? startingDraft(trip, method, options.data);
  const bags = trip.parcels.filter(({ status }) => status === 'labeled');
  const check = useChangeCheck(trip, draft, options.data, bags);
  // The preview depends on none of these, so changing them asks for no new one.
  const timing = toCollectionInput({ ...draft, spot: null, note: '', location: null, noPrinter: false });
  const previewed = timing && check.offered ? { collection: timing } : null;
  const preview = useChangePreview(trip.id, previewed);
  const cents = preview.data?.differenceCents;
  const charges = cents !== undefined && cents > 0;

  function edit(changed: CollectionDraft): void {
    if (locked) return;
    setEdited(changed);
    setProblem(undefined);
    call.clearRefusal();
  }

  function confirm(): void {
    const input = toCollectionInput(draft);
    if (!options.data) void options.refetch();
    if (!input || !check.passes()) return;
    if (isTripsOwn(draft, trip)) return setProblem(UNCHANGED[draft.method]);
    if (cents === undefined) return void preview.refetch();
    const body = { ...input, expectedDifferenceCents: cents, ...(charges && { paymentMethodRef }) };
    call.start({ params: { id: trip.id }, body });
  }

  const footer = (
    <>
      <Pinned>
        <ErrorText message={problem} testID="reschedule-problem" />
        <CheckingNotice phase={call.phase} what="change" testID="reschedule-checking" />
        {check.offered && !locked && <ReschedulePreview trip={trip} draft={draft} preview={preview} />}
      </Pinned>
      {needsNewQuote(trip, preview.failure) ? (
        <NewQuoteButton trip={trip} edits={{ collection: draft }} openWizard={openWizard} />
      ) : (
        <PayButton
          cents={cents}
          label={charges ? undefined : `Confirm ${draft.method === 'pickup' ? 'pickup' : 'drop-off'}`}
          busy={locked || (!!previewed && !preview.data && !preview.failure)}
          refusal={call.refusal}
          onPress={confirm}
          testID="confirm-reschedule"
        />
      )}
    </>
  );

  return (
    <Screen title="Change collection" testID="reschedule-screen" footer={footer}>
      {trip.collection === 'pickup' && !isHandoverOver(trip) && (
        <Text
          muted
        >{`Changing is free. Your pickup on ${formatDay(trip.shipDate)} stands until the change is confirmed.`}</Text>
      )}
      <CollectionEditor
        trip={trip}
        draft={draft}
        onChange={edit}
        options={options}
        from={trip.from}
        check={check}
        bags={bags}
        onChangeFrom={
          canChange(trip) ? () => navigation.replace('ChangeTrip', { tripId: trip.id }) : undefined
        }
      />
      {charges && (
        <PaymentMethodChooser value={paymentMethodRef} onChange={setPaymentMethodRef} disabled={locked} />
      )}
    </Screen>
  );
}
