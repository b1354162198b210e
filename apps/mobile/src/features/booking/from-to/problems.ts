import { type Address, formatDay, isSamePlace } from '@luggage/core';
import { TIMING_FIELDS, timingProblems } from '../../../components/TimingFields';
import type { Draft } from '../../../data/draft';

/** In the order of the screen. */
export const FROM_TO_FIELDS = ['from', 'to', ...TIMING_FIELDS, 'headsHomeOn'] as const;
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
  const { from, to } = answers;
  const problems: FromToProblems = timingProblems(answers, today);
  if (!from) problems.from = 'Choose or add the address to ship from';
  if (!to) problems.to = 'Choose or add the address to ship to';
  if (from && to && isSamePlace(from, to)) problems.to = 'From and To must be different addresses';
  if (answers.roundTrip) problems.headsHomeOn = headsHomeProblem(answers, today);
  return problems;
}
