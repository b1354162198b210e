import { type CollectionInput, type CollectionOptions, formatDay, type Trip } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useCollectionOptions, useReschedulePreview } from '../../data/collection';
import {
  type CollectionDraft,
  collectionOfTrip,
  offeredDays,
  toCollectionInput,
  withShipDate,
} from '../../data/collection-draft';
import type { Failure } from '../../data/failure';
import type { CallPhase } from '../../data/keyed-call';
import { ErrorText } from '../../kit/ErrorText';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { CheckingNotice } from '../../components/CheckingNotice';
import { useCollectionCheck } from '../../components/collection/collection-check';
import { CollectionFields } from '../../components/collection/CollectionFields';
import { MethodSelector } from '../../components/collection/MethodSelector';
import { Loaded } from '../../components/Loaded';
import { PayButton } from '../../components/PayButton';
import { Screen } from '../../components/Screen';
import { ChangePreview } from './ChangePreview';

interface Props {
  trip: Trip;
  method: CollectionDraft['method'];
  phase: CallPhase;
  refusal: Failure | undefined;
  onEdit: () => void;
  onConfirm: (body: CollectionInput) => void;
}

/** The trip's own arrangement, on the first day on offer if its day has gone by. */
function startingDraft(
  trip: Trip,
  method: Props['method'],
  options: CollectionOptions | undefined,
): CollectionDraft {
  const draft = { ...collectionOfTrip(trip), method };
  const day = options && offeredDays(method, options).find(({ date }) => date >= trip.shipDate);
  return day ? withShipDate(draft, day.date) : draft;
}

export function RescheduleForm({ trip, method, phase, refusal, onEdit, onConfirm }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const options = useCollectionOptions({ query: { addressId: trip.fromAddressId, tripId: trip.id } });
  const [edited, setEdited] = useState<CollectionDraft>();
  const [problem, setProblem] = useState<string>();
  const draft = edited ?? startingDraft(trip, method, options.data);
  const check = useCollectionCheck(draft, options.data, trip.parcels);
  const input = toCollectionInput(draft);
  const unchanged = JSON.stringify(input) === JSON.stringify(toCollectionInput(collectionOfTrip(trip)));
  // The estimate depends on none of these, so changing them asks for no new one.
  const timing = toCollectionInput({ ...draft, spot: null, note: '', location: null, noPrinter: false });
  const previewed = timing && check.offered ? { params: { id: trip.id }, body: timing } : null;
  const preview = useReschedulePreview(previewed);

  function edit(changed: CollectionDraft): void {
    if (phase !== 'idle') return;
    setEdited(changed);
    setProblem(undefined);
    onEdit();
  }

  function confirm(): void {
    if (!options.data) void options.refetch();
    if (!input || !check.passes()) return;
    if (unchanged) setProblem('This is your pickup as it stands. Change the day, the times or the note');
    else if (preview.data) onConfirm(input);
    else void preview.refetch();
  }

  const footer = (
    <>
      {/* Capped, so that large text cannot push the form off a small screen. */}
      <ScrollView tabIndex={0} style={{ maxHeight: height / 4 }} contentContainerStyle={styles.outcome}>
        <ErrorText message={problem} testID="reschedule-problem" />
        <CheckingNotice phase={phase} what="change" testID="reschedule-checking" />
        {check.offered && phase === 'idle' && <ChangePreview trip={trip} preview={preview} />}
      </ScrollView>
      <PayButton
        cents={preview.data?.refundCents}
        label={draft.method === 'pickup' ? 'Confirm new pickup' : 'Confirm drop-off'}
        busy={phase !== 'idle' || (!!previewed && !preview.data && !preview.failure)}
        refusal={refusal}
        onPress={confirm}
        testID="confirm-reschedule"
      />
    </>
  );

  return (
    <Screen title="Change collection" testID="reschedule-screen" footer={footer}>
      <Text muted>
        Changing is free, and your labels stay the same.
        {!trip.pickupMissed &&
          ` Your pickup on ${formatDay(trip.shipDate)} stands until the change is confirmed.`}
      </Text>
      <MethodSelector value={draft.method} onChange={(other) => edit({ ...draft, method: other })} />
      <Loaded query={options} what="collection days">
        {(offered) => (
          <CollectionFields
            draft={draft}
            onChange={edit}
            options={offered}
            from={trip.from}
            check={check}
            bags={trip.parcels}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ outcome: { gap: space.sm } });
