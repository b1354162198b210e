import { isSamePlace, LIMITS } from '@luggage/core';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { type BagDraft, type BagValues, freeNickname } from './bag-draft';
import { type CollectionDraft, withoutAddress } from './collection-draft';
import { type Door, type Draft, EMPTY_DRAFT, NO_HOLD } from './draft-schema';

export { type Draft, draftSchema } from './draft-schema';

/** Whether replacing the draft would lose something that the traveller entered. */
export function isBegun({ bags, toAddressId }: Draft): boolean {
  return bags.length > 0 || toAddressId !== null;
}

function hasMoved(was: Door, now: Door): boolean {
  return was !== null && (now === null || !isSamePlace(was, now));
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState: EMPTY_DRAFT,
  reducers: {
    draftChanged(draft, { payload }: PayloadAction<Partial<Draft>>) {
      // The traveller vouched for the bags as they were.
      if (payload.bags && JSON.stringify(payload.bags) !== JSON.stringify(draft.bags)) draft.acceptedTerms = false;
      Object.assign(draft, payload);
    },
    draftCleared: () => EMPTY_DRAFT,
    /** Takes a draft made by `draft-starts.ts`. */
    draftStarted: (_draft, { payload }: PayloadAction<Draft>) => payload,
    /** A gate code, a counter and "Hold for" belong to a door, so they go when it is swapped or edited. */
    doorsSeen(draft, { payload: doors }: PayloadAction<Draft['doors']>) {
      if (hasMoved(draft.doors.from, doors.from)) draft.collection = withoutAddress(draft.collection);
      if (hasMoved(draft.doors.to, doors.to)) {
        draft.holdFor = NO_HOLD;
        if (draft.returnLeg) draft.returnLeg.collection = withoutAddress(draft.returnLeg.collection);
      }
      draft.doors = doors;
    },
    collectionChanged(draft, { payload }: PayloadAction<CollectionDraft>) {
      draft.collection = payload;
    },
    bagAdded: {
      prepare: (bag: BagValues) => ({ payload: { ...bag, key: nanoid() } }),
      reducer(draft, { payload }: PayloadAction<BagDraft>) {
        if (draft.bags.length >= LIMITS.parcelsPerTrip) return;
        draft.bags.push({ ...payload, nickname: freeNickname(payload.nickname, draft.bags) });
      },
    },
    bagChanged(draft, { payload }: PayloadAction<Partial<BagDraft> & { key: string }>) {
      draft.bags = draft.bags.map((bag) => (bag.key === payload.key ? { ...bag, ...payload } : bag));
    },
    bagRemoved(draft, { payload }: PayloadAction<string>) {
      draft.bags = draft.bags.filter((bag) => bag.key !== payload);
    },
  },
});

export const {
  draftChanged,
  draftCleared,
  draftStarted,
  doorsSeen,
  collectionChanged,
  bagAdded,
  bagChanged,
  bagRemoved,
} = draftSlice.actions;
