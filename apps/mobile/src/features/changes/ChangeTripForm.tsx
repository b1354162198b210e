import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { BagListEditor, type BagListHandle } from '../../components/bags/BagListEditor';
import { CheckingNotice } from '../../components/CheckingNotice';
import { FailureNotice } from '../../components/FailureNotice';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Screen } from '../../components/Screen';
import { useAddresses } from '../../data/addresses';
import type { BagDraft } from '../../data/bag-draft';
import { useOnline } from '../../data/connection';
import { useAppNavigation } from '../../data/navigation';
import { AmountLine } from '../../kit/AmountLine';
import { BelowTheFold } from '../../kit/BelowTheFold';
import { Button } from '../../kit/Button';
import { ErrorText } from '../../kit/ErrorText';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { differenceText } from './change-text';
import type { Changing } from './ChangeFrame';
import { ChangeReview } from './ChangeReview';
import { useTripOptions } from './collection-plan';
import { bagNumber, bagsOf, changeBodyOf, type Edits, type Opening, openingEdits, wantedTrip } from './edits';
import { PartEditor } from './PartEditor';
import { Pinned } from './Pinned';
import { useChangePreview } from './preview';
import { PreviewFailure } from './PreviewFailure';
import { type Part, TripParts } from './TripParts';

const NO_BAGS = 'A trip needs a bag. To ship none, go back and cancel it';

/** The bags are edited in place, each other part on a page of its own, and Review confirms them together. */
export function ChangeTripForm({
  opening,
  ...changing
}: Changing<'changeTrip'> & { opening: Opening }): ReactElement {
  const { trip, call, locked } = changing;
  const navigation = useAppNavigation();
  const online = useOnline();
  const [edits, setEdits] = useState(() => openingEdits(trip, opening));
  const opensOnReview = !!(opening.address ?? opening.remove);
  const [page, setPage] = useState<Part | 'review' | undefined>(opensOnReview ? 'review' : undefined);
  const bagList = useRef<BagListHandle>(null);
  const wanted = wantedTrip(trip, edits, useAddresses().data);
  const options = useTripOptions(trip, edits.fromAddressId);
  const body = changeBodyOf(trip, edits, wanted);
  const preview = useChangePreview(trip.id, body);
  const touched = Object.values(edits).some(Boolean) && preview.data?.changes.length !== 0;

  // A review that the screen opened on leads back to where the traveller came from.
  const reviewsEdits = page === 'review' && !opensOnReview && !locked;
  usePreventRemove(reviewsEdits, () => setPage(undefined));

  const editBags = useCallback(
    (update: (bags: BagDraft[]) => BagDraft[]) =>
      setEdits((was) => ({ ...was, bags: update(was.bags ?? bagsOf(trip)) })),
    [trip],
  );
  const edit = (changes: Edits): void => setEdits((was) => ({ ...was, ...changes }));

  function open(next: Part | 'review'): void {
    if (locked || !bagList.current?.check()) return;
    call.clearRefusal();
    setPage(next === 'review' && !body ? 'timing' : next);
  }

  if (page === 'review' && body) {
    const onBack = (): void => (reviewsEdits ? setPage(undefined) : navigation.goBack());
    return <ChangeReview {...changing} {...{ wanted, body, preview, onBack }} options={options.data} />;
  }
  if (page && page !== 'review')
    return (
      <PartEditor
        key={page}
        part={page}
        {...{ trip, edits, wanted, options, preview }}
        onEdit={edit}
        onOpen={setPage}
      />
    );

  const outcome = preview.failure ? (
    <PreviewFailure trip={trip} failure={preview.failure} onRetry={preview.refetch} />
  ) : (
    <AmountLine
      label="Difference"
      value={preview.data ? differenceText(preview.data.differenceCents) : '…'}
      testID="change-difference"
    />
  );
  const footer = (
    <>
      <Pinned>
        <CheckingNotice phase={call.phase} what="change" testID="change-checking" />
        <FailureNotice failure={touched ? undefined : call.refusal} />
        {wanted.bags.length === 0 ? <ErrorText message={NO_BAGS} testID="no-bags" /> : touched && outcome}
      </Pinned>
      <Button
        label="Review change"
        disabled={!online || locked}
        onPress={() => open('review')}
        testID="review-change"
      />
    </>
  );
  return (
    <Screen
      title="Change trip"
      subtitle="No fee, only any difference in price"
      footer={footer}
      testID="change-screen"
    >
      <Stack gap="sm">
        <Text variant="overline">Bags</Text>
        <BagListEditor
          ref={bagList}
          closed
          bags={wanted.bags}
          onChange={editBags}
          numberOf={(key) => bagNumber(trip, wanted.bags, key)}
        />
      </Stack>
      <BelowTheFold>
        <TripParts trip={trip} wanted={wanted} preview={preview.data} onOpen={open} />
      </BelowTheFold>
      <LeaveGuard when={touched && !locked} />
    </Screen>
  );
}
