import type { Address } from '@luggage/core';
import { useEffect } from 'react';
import { useAddressGone } from '../../../data/addresses';
import { doorsSeen, draftChanged } from '../../../data/draft';
import { doorOf } from '../../../data/draft-starts';
import { store, useAppDispatch, useAppSelector } from '../../../data/store';
import { reportAddressGone } from '../quoting';

const HOLD_DROPPED =
  'The To address has changed, so “Hold for” was taken off. Turn it on again if you need it.';

/** The default address, or else the newest, in the ZIP code of an estimate. */
function savedIn(zip: string, addresses: Address[]): Address | undefined {
  const inZip = addresses.filter((address) => address.zip.startsWith(zip));
  return inZip.find(({ isDefault }) => isDefault) ?? inZip[0];
}

/**
 * The trip's two addresses, filled in where they can be guessed. The first step stays mounted behind the
 * others, so this notices for all of them when an address is edited or deleted.
 */
export function useEnds(addresses: Address[] | undefined): Record<'from' | 'to', Address | undefined> {
  const dispatch = useAppDispatch();
  const fromId = useAppSelector((state) => state.draft.fromAddressId);
  const toId = useAppSelector((state) => state.draft.toAddressId);
  const zips = useAppSelector((state) => state.draft.zips);
  const [from, to] = [fromId, toId].map((id) => addresses?.find((address) => address.id === id));

  const unused = addresses?.filter(({ id }) => id !== fromId && id !== toId) ?? [];
  const likelyFrom = zips ? savedIn(zips.from, unused) : unused.find(({ isDefault }) => isDefault);
  const fromGuess = fromId ? undefined : likelyFrom?.id;
  const toGuess = toId || !zips ? undefined : savedIn(zips.to, unused)?.id;
  useEffect(() => {
    if (fromGuess) dispatch(draftChanged({ fromAddressId: fromGuess }));
    else if (toGuess) dispatch(draftChanged({ toAddressId: toGuess }));
  }, [dispatch, fromGuess, toGuess]);

  const gone = [useAddressGone(fromId), useAddressGone(toId)].includes(true);
  useEffect(() => {
    if (gone) reportAddressGone();
  }, [gone]);

  const known = !!from === !!fromId && !!to === !!toId;
  useEffect(() => {
    if (!known) return;
    const wasHeld = store.getState().draft.holdFor.wanted;
    dispatch(doorsSeen({ from: from ? doorOf(from) : null, to: to ? doorOf(to) : null }));
    if (wasHeld && !store.getState().draft.holdFor.wanted)
      dispatch(draftChanged({ sentBack: { step: 'FromTo', message: HOLD_DROPPED } }));
  }, [dispatch, known, from, to]);

  return { from, to };
}
