import { counted, LIMITS, type OwnedBag, type Product } from '@luggage/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { BAG_FIELDS, type BagDraft, type BagField, type BagValues, readBag } from '../../../data/bag-draft';
import { useOwnedBags } from '../../../data/bags';
import { bagAdded, bagRemoved } from '../../../data/draft';
import { store, useAppDispatch, useAppSelector } from '../../../data/store';
import { Button } from '../../../kit/Button';
import { Notice } from '../../../kit/Notice';
import { Sheet } from '../../../kit/Sheet';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { FailureNotice } from '../../../components/FailureNotice';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';
import { BagCard } from './BagCard';
import type { FocusRequest } from './BagFields';
import { BagPicker } from './BagPicker';

function firstFault(bag: BagDraft): BagField | undefined {
  const { problems } = readBag(bag);
  return BAG_FIELDS.find((field) => problems[field]);
}

/** Looks the bag up at the tap, so that a card's buttons need no render when it is typed in. */
function withBagAt(position: number, act: (bag: BagDraft) => void): void {
  const bag = store.getState().draft.bags[position - 1];
  if (bag) act(bag);
}

function spareUnits(owned: OwnedBag[], usedModelIds: (string | null)[]): Product[] {
  return owned.flatMap(({ model, quantity }) => {
    const unused = quantity - usedModelIds.filter((id) => id === model.id).length;
    const length = Math.min(unused, LIMITS.parcelsPerTrip - usedModelIds.length);
    return Array.from({ length }, () => model);
  });
}

export function BagsStep(): ReactElement {
  const dispatch = useAppDispatch();
  const next = useNextStep('Bags');
  const owned = useOwnedBags();
  const keys = useAppSelector((state) => state.draft.bags.map((bag) => bag.key), shallowEqual);
  const modelIds = useAppSelector((state) => state.draft.bags.map((bag) => bag.bagModelId), shallowEqual);
  const [open, setOpen] = useState<FocusRequest & { key: string | undefined }>({
    key: keys.at(-1),
    field: undefined,
  });
  const [checked, setChecked] = useState(false);
  const [picking, setPicking] = useState(false);
  const [removed, setRemoved] = useState<BagDraft>();
  const spareBags = spareUnits(owned.data ?? [], modelIds);
  const full = keys.length >= LIMITS.parcelsPerTrip;

  const add = useCallback(
    (values: BagValues) => {
      const bag = dispatch(bagAdded(values)).payload;
      setPicking(false);
      setChecked(false);
      setRemoved(undefined);
      setOpen({ key: bag.key, field: firstFault(bag) });
    },
    [dispatch],
  );

  const duplicate = useCallback((position: number) => withBagAt(position, add), [add]);

  const remove = useCallback(
    (position: number) =>
      withBagAt(position, (bag) => {
        dispatch(bagRemoved(bag.key));
        setRemoved(bag);
      }),
    [dispatch],
  );

  const toggle = useCallback((position: number) => {
    withBagAt(position, ({ key }) =>
      setOpen((was) => ({ key: was.key === key ? undefined : key, field: undefined })),
    );
  }, []);

  function onContinue(): void {
    const { bags } = store.getState().draft;
    const faulty = bags.find(firstFault);
    if (bags.length > 0 && !faulty) return next();
    setChecked(true);
    if (faulty) setOpen({ key: faulty.key, field: firstFault(faulty) });
  }

  const picker = (
    <>
      {!owned.data && <FailureNotice failure={owned.failure} onRetry={owned.refetch} />}
      <BagPicker spareBags={spareBags} onPick={add} />
    </>
  );
  return (
    <WizardFrame
      step="Bags"
      question="What are you shipping?"
      note="Each bag gets its own label and tracking number."
      continueLabel={keys.length > 0 ? `Continue with ${counted(keys.length, 'bag')}` : undefined}
      problem={checked && keys.length === 0 ? 'Add at least one bag' : undefined}
      onContinue={onContinue}
    >
      {keys.length > 0 && (
        <Stack>
          {keys.map((key, at) => (
            <BagCard
              key={key}
              position={at + 1}
              focusOn={open.key === key ? open : undefined}
              checked={checked}
              canDuplicate={!full && (!modelIds[at] || spareBags.some(({ id }) => id === modelIds[at]))}
              onToggle={toggle}
              onDuplicate={duplicate}
              onRemove={remove}
            />
          ))}
        </Stack>
      )}
      {removed && (
        <Notice
          kind="info"
          message={`Removed ${removed.nickname.trim() || 'a bag'}.`}
          action={{ label: 'Undo', onPress: () => add(removed) }}
          testID="bag-removed"
        />
      )}
      {keys.length === 0 && picker}
      {keys.length > 0 && !full && (
        <Button
          kind="outlined"
          icon={Plus}
          label="Add another bag"
          onPress={() => setPicking(true)}
          testID="add-bag"
        />
      )}
      {full && (
        <Text muted>{`A trip takes up to ${LIMITS.parcelsPerTrip} bags. Book a second trip for more.`}</Text>
      )}
      <Sheet visible={picking} title="Add a bag" onClose={() => setPicking(false)} testID="bag-sheet">
        {picker}
      </Sheet>
    </WizardFrame>
  );
}
