import { deadlineOf } from '@luggage/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { readBag } from './bag-draft';
import { type Draft, type Leg, type LegChoices, LEGS, NO_HOLD } from './draft-schema';
import type { AppState } from './store';

/** One leg as the trip that it will become. */
export type LegDraft = LegChoices & Pick<Draft, 'fromAddressId' | 'toAddressId' | 'holdFor' | 'needBy'>;

const ONE_WAY = ['outbound'] as const;

export const LEG_NAMES: Record<Leg, string> = { outbound: 'Outbound', return: 'Return' };

export function legsOf({ returnLeg }: Draft): readonly Leg[] {
  return returnLeg ? LEGS : ONE_WAY;
}

/** The same object for the same draft, so that a selector can give it. A one-way trip has only its outbound leg. */
export const legOf = weakMapMemoize((draft: Draft, leg: Leg): LegDraft => {
  const { returnLeg } = draft;
  if (leg === 'outbound' || !returnLeg) return draft;
  return {
    ...returnLeg,
    bags: returnLeg.bags ?? draft.bags,
    fromAddressId: draft.toAddressId,
    toAddressId: draft.fromAddressId,
    holdFor: NO_HOLD,
    needBy: null,
  };
});

export function deadlineOfLeg({ needBy, holdFor }: Pick<LegDraft, 'needBy' | 'holdFor'>): string | null {
  return deadlineOf({ needBy, holdFor: holdFor.wanted ? holdFor : null });
}

export function hasValidBags({ bags }: LegDraft): boolean {
  return bags.length > 0 && bags.every((bag) => readBag(bag).parcel);
}

export function selectShownLeg({ draft }: AppState): Leg {
  return draft.returnLeg ? draft.shownLeg : 'outbound';
}
