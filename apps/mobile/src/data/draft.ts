import { isSamePlace } from '@luggage/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { withoutAddress } from './collection-draft';
import {
  type Door,
  type Draft,
  EMPTY_DRAFT,
  EMPTY_LEG,
  type Leg,
  type LegChoices,
  NO_HOLD,
} from './draft-schema';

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
    draftChanged(draft, { payload }: PayloadAction<Partial<Omit<Draft, 'bags'>>>) {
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
    legChanged(draft, { payload: { leg, ...changes } }: PayloadAction<{ leg: Leg } & Partial<LegChoices>>) {
      const choices = leg === 'outbound' ? draft : draft.returnLeg;
      if (!choices) return;
      // The traveller vouched for the bags as they were.
      if (changes.bags && JSON.stringify(changes.bags) !== JSON.stringify(choices.bags))
        draft.acceptedTerms = false;
      Object.assign(choices, changes);
    },
    roundTripToggled(draft, { payload: wanted }: PayloadAction<boolean>) {
      draft.returnLeg = wanted ? { ...EMPTY_LEG, bags: null } : null;
      draft.headsHomeOn = null;
      draft.shownLeg = 'outbound';
    },
    /** The return's day is suggested afresh. */
    headsHomeChanged(draft, { payload: day }: PayloadAction<string | null>) {
      draft.headsHomeOn = day;
      (draft.returnLeg ?? draft).collection.dateSuggested = true;
    },
    returnBagsDiffer(draft, { payload: differ }: PayloadAction<boolean>) {
      if (draft.returnLeg) draft.returnLeg.bags = differ ? draft.bags : null;
      draft.shownLeg = differ ? 'return' : 'outbound';
    },
  },
});

export const {
  draftChanged,
  draftCleared,
  draftStarted,
  doorsSeen,
  legChanged,
  roundTripToggled,
  headsHomeChanged,
  returnBagsDiffer,
} = draftSlice.actions;
