import { LIMITS, type OwnedBag, type Product } from '@luggage/core';
import { nanoid } from '@reduxjs/toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type Ref, useCallback, useEffect, useImperativeHandle, useState } from 'react';
import {
  BAG_FIELDS,
  type BagDraft,
  type BagField,
  type BagValues,
  editedBag,
  readBag,
  withBagAdded,
} from '../../data/bag-draft';
import { useOwnedBags } from '../../data/bags';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Sheet } from '../../kit/Sheet';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { FailureNotice } from '../FailureNotice';
import { BagCard } from './BagCard';
import type { FocusRequest } from './BagFields';
import { BagPicker } from './BagPicker';

const DOUBLE_TAP_MS = 400;

export interface BagListHandle {
  /** Whether there is a bag and none is at fault. Otherwise opens the first fault. */
  check: () => boolean;
}

interface Props {
  bags: BagDraft[];
  /** Takes an update, as the setter of `useState` does. Keep it the same between renders. */
  onChange: (update: (bags: BagDraft[]) => BagDraft[]) => void;
  /** Starts with every bag closed, rather than the last one open. */
  closed?: boolean;
  /** For a booked bag, which keeps its number when others are removed. */
  numberOf?: (key: string) => number;
  ref?: Ref<BagListHandle>;
}

function firstFault(bag: BagDraft): BagField | undefined {
  const { problems } = readBag(bag);
  return BAG_FIELDS.find((field) => problems[field]);
}

function spareUnits(owned: OwnedBag[], bags: BagDraft[]): Product[] {
  return owned.flatMap(({ model, quantity }) => {
    const unused = quantity - bags.filter((bag) => bag.bagModelId === model.id).length;
    return Array.from({ length: Math.min(unused, LIMITS.parcelsPerTrip - bags.length) }, () => model);
  });
}

/** Adds, edits, duplicates and removes the bags of a trip. A bag keeps its key through edits and Undo. */
export function BagListEditor({ bags, onChange, closed, numberOf, ref }: Props): ReactElement {
  const owned = useOwnedBags();
  const [open, setOpen] = useState<FocusRequest & { key: string | undefined }>({
    key: closed ? undefined : bags.at(-1)?.key,
    field: undefined,
  });
  const [checked, setChecked] = useState(false);
  const [picking, setPicking] = useState(false);
  const [removed, setRemoved] = useState<{ bag: BagDraft; position: number }>();
  // The second tap of a double tap would land on whatever took the tile's place.
  const [justPicked, setJustPicked] = useState(false);
  const spareBags = spareUnits(owned.data ?? [], bags);
  const full = bags.length >= LIMITS.parcelsPerTrip;

  useEffect(() => {
    if (!justPicked) return undefined;
    const timer = setTimeout(() => setJustPicked(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justPicked]);

  useImperativeHandle(ref, () => ({
    check(): boolean {
      const faulty = bags.find(firstFault);
      if (!faulty) return bags.length > 0;
      setChecked(true);
      setOpen({ key: faulty.key, field: firstFault(faulty) });
      return false;
    },
  }));

  const add = useCallback(
    (values: BagValues) => {
      const key = nanoid();
      onChange((before) => withBagAdded(before, values, key));
      setChecked(false);
      setRemoved(undefined);
      setOpen({ key, field: firstFault({ ...values, key }) });
    },
    [onChange],
  );

  const edit = useCallback(
    (key: string, changes: Partial<BagValues>) => {
      setJustPicked(false);
      onChange((before) => before.map((bag) => (bag.key === key ? editedBag(bag, changes) : bag)));
    },
    [onChange],
  );

  const remove = useCallback(
    (bag: BagDraft, position: number) => {
      onChange((before) => before.filter(({ key }) => key !== bag.key));
      setRemoved({ bag, position });
    },
    [onChange],
  );

  const toggle = useCallback((key: string) => {
    setOpen((was) => ({ key: was.key === key ? undefined : key, field: undefined }));
  }, []);

  function pick(values: BagValues): void {
    add(values);
    setPicking(false);
    setJustPicked(true);
  }

  function restore(bag: BagDraft, position: number): void {
    onChange((before) => [...before.slice(0, position - 1), bag, ...before.slice(position - 1)]);
    setRemoved(undefined);
  }

  const picker = (
    <>
      {!owned.data && <FailureNotice failure={owned.failure} onRetry={owned.refetch} />}
      <BagPicker spareBags={spareBags} onPick={pick} />
    </>
  );
  return (
    <Stack gap="lg" pointerEvents={justPicked ? 'none' : 'auto'}>
      {bags.length > 0 && (
        <Stack>
          {bags.map((bag, at) => (
            <BagCard
              key={bag.key}
              bag={bag}
              model={owned.data?.find(({ bagModelId }) => bagModelId === bag.bagModelId)?.model}
              position={at + 1}
              number={numberOf?.(bag.key) ?? at + 1}
              focusOn={open.key === bag.key ? open : undefined}
              checked={checked}
              canDuplicate={!full && (!bag.bagModelId || spareBags.some(({ id }) => id === bag.bagModelId))}
              onEdit={edit}
              onToggle={toggle}
              onDuplicate={add}
              onRemove={remove}
            />
          ))}
        </Stack>
      )}
      {removed && (
        <Notice
          kind="info"
          message={`Removed ${removed.bag.nickname.trim() || 'a bag'}.`}
          action={{ label: 'Undo', onPress: () => restore(removed.bag, removed.position) }}
          testID="bag-removed"
        />
      )}
      {bags.length === 0 && picker}
      {bags.length > 0 && !full && (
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
    </Stack>
  );
}
