import {
  booksOnFor,
  optionsOfDays,
  recommend,
  timingOf,
  type CollectionOptions,
  type Estimate,
  type OtherDay,
  type QuotedTrip,
} from '@luggage/core';

export type DayAdvice = Pick<QuotedTrip, 'earlierShipping' | 'laterShipping'>;

export const NO_DAY_ADVICE: DayAdvice = { earlierShipping: null, laterShipping: null };

/**
 * The best day for a deadline, where that is not the chosen one: an earlier day that costs less, or a later one
 * that spares the bags a long wait. `days` must hold the chosen day, and only days that the traveller could take.
 */
export function dayAdvice(
  days: Estimate['days'],
  { shipDate, deadline }: { shipDate: string; deadline: string },
  options: CollectionOptions,
): DayAdvice {
  const all = optionsOfDays(days);
  const onChosenDay = all.filter((option) => option.shipDate === shipDate);
  const recommended = recommend(onChosenDay);
  const best = recommend(all);
  if (!best) return NO_DAY_ADVICE;

  const offer: OtherDay = { ...best, booksOn: booksOnFor(best.shipDate, options) };
  const savingCents = recommended ? recommended.totalCents - best.totalCents : null;
  const savesEarlier = best.shipDate < shipDate && (savingCents === null || savingCents > 0);
  const waitsLong = onChosenDay.some((option) => timingOf(option, deadline) === 'too_early');
  return {
    earlierShipping: savesEarlier ? { ...offer, savingCents } : null,
    laterShipping: best.shipDate > shipDate && waitsLong ? offer : null,
  };
}
