import {
  type CollectionOptions,
  collectionProblems,
  type DropoffBag,
  formatDay,
  pickupChoice,
  refusalAt,
} from '@luggage/core';
import { type RefCallback, useRef } from 'react';
import { type CollectionDraft, toCollectionInput } from '../../data/collection-draft';
import type { Focusable } from '../../kit/reveal';

const FIELDS = ['date', 'readyTime', 'closeTime', 'location', 'note'] as const;
type FieldName = (typeof FIELDS)[number];
type Problems = Partial<Record<FieldName, string>>;

interface DayRules {
  /** Admits days that are not on sale yet. */
  planAhead?: boolean;
  /** For a return: the day on which the bags get there. */
  notBefore?: string | null;
}

export interface CollectionCheck {
  /** Ties an input to its message, and lets `passes` scroll to it. */
  field: (name: FieldName) => { error: string | undefined; ref: RefCallback<Focusable> };
  /** Whether the carrier offers the chosen day and times. */
  offered: boolean;
  /** Goes to the first input at fault, if there is one. */
  passes: () => boolean;
}

function problemsOf(
  draft: CollectionDraft,
  options: CollectionOptions,
  bags: readonly DropoffBag[],
  { planAhead, notBefore }: DayRules,
): Problems {
  const { date, method, location, noPrinter } = draft;
  const input = toCollectionInput(draft);
  if (!input || !date) return { date: 'Choose a day' };
  const { pickupDate, shipDate, readyTime, closeTime } = collectionProblems(input, options, { planAhead });
  const tooEarly =
    notBefore && date < notBefore ? `Your bags don’t get there before ${formatDay(notBefore)}` : undefined;
  const day = pickupDate ?? shipDate ?? tooEarly;
  const refusal =
    method === 'dropoff' && location && refusalAt(location, { date, bags, noPrinter, now: options });
  return {
    date: day && `${formatDay(date)} isn’t available. ${day}`,
    readyTime,
    closeTime,
    location: refusal ? `${refusal}. Choose another location` : undefined,
    note:
      method === 'pickup'
        ? pickupChoice.shape.driverNote.safeParse(draft.note).error?.issues[0]?.message
        : undefined,
  };
}

/** The server's own rules, applied as the traveller chooses. Nothing passes until the options have loaded. */
export function useCollectionCheck(
  draft: CollectionDraft,
  options: CollectionOptions | undefined,
  bags: readonly DropoffBag[],
  rules: DayRules = {},
): CollectionCheck {
  const inputs = useRef<Partial<Record<FieldName, Focusable | null>>>({});
  const problems = options && problemsOf(draft, options, bags, rules);
  const atFault = FIELDS.find((name) => problems?.[name]);
  return {
    field: (name) => ({
      error: problems?.[name],
      ref(input): void {
        inputs.current[name] = input;
      },
    }),
    offered: !!problems && (!atFault || atFault === 'location' || atFault === 'note'),
    passes(): boolean {
      if (atFault) inputs.current[atFault]?.focus();
      return !!problems && !atFault;
    },
  };
}
