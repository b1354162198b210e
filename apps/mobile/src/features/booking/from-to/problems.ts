import { type Address, formatDay, holdForSchema, isSamePlace } from '@luggage/core';
import type { Draft } from '../../../data/draft';

/** In the order of the screen. */
export const FROM_TO_FIELDS = ['from', 'to', 'guestName', 'arrivalDate', 'needBy', 'headsHomeOn'] as const;
export type FromToField = (typeof FROM_TO_FIELDS)[number];
export type FromToProblems = Partial<Record<FromToField, string>>;

interface Answers extends Pick<Draft, 'holdFor' | 'needBy' | 'headsHomeOn'> {
  roundTrip: boolean;
  from: Address | undefined;
  to: Address | undefined;
}

function headsHomeProblem(answers: Answers, today: string): string | undefined {
  const { headsHomeOn, holdFor } = answers;
  if (!headsHomeOn) return 'Choose the day you head home';
  if (headsHomeOn < today) return 'This day has passed. Choose another';
  const thereOn = (holdFor.wanted && holdFor.arrivalDate) || answers.needBy;
  return thereOn && headsHomeOn < thereOn
    ? `Choose a day from ${formatDay(thereOn)}, when you get there`
    : undefined;
}

export function fromToProblems(answers: Answers, today = ''): FromToProblems {
  const { from, to, holdFor, needBy } = answers;
  const problems: FromToProblems = {};
  if (!from) problems.from = 'Choose or add the address to ship from';
  if (!to) problems.to = 'Choose or add the address to ship to';
  if (from && to && isSamePlace(from, to)) problems.to = 'From and To must be different addresses';
  if (needBy && needBy < today) problems.needBy = 'This day has passed. Choose another, or clear it';
  if (answers.roundTrip) problems.headsHomeOn = headsHomeProblem(answers, today);
  if (!holdFor.wanted) return problems;
  problems.guestName = holdForSchema.shape.guestName.safeParse(holdFor.guestName).error?.issues[0]?.message;
  if (!holdFor.arrivalDate) problems.arrivalDate = 'Choose the day the guest arrives';
  else if (holdFor.arrivalDate < today) problems.arrivalDate = 'This day has passed. Choose another';
  return problems;
}
