import type { CollectionOptions, PickupSpot } from '../contract/collection';
import { formatDay, formatFullDay, formatTime } from './format-dates';
import { minutesOfDay } from './dates';
import { canShipOn, daysOnSale } from './ship-days';
import { counted } from '../values/text';

export const PICKUP_SPOT_NAMES: Record<PickupSpot, string> = {
  front_door: 'Front door',
  front_desk: 'Front desk',
  side_door: 'Side door',
  mail_room: 'Mail room',
};

export type CollectionChoice =
  | { collection: 'pickup'; pickupDate: string; readyTime: string; closeTime: string }
  | { collection: 'dropoff'; shipDate: string };

export function shipDateOf(choice: CollectionChoice): string {
  return choice.collection === 'pickup' ? choice.pickupDate : choice.shipDate;
}

function dayProblem(choice: CollectionChoice, options: CollectionOptions, planAhead: boolean): string | null {
  const date = shipDateOf(choice);
  const onSale = daysOnSale(choice.collection, options);
  const offered = planAhead
    ? canShipOn(date, choice.collection, options)
    : onSale.some((day) => day.date === date);
  if (offered) return null;
  const holiday = options.closedDays.find((day) => day.date === date);
  if (holiday) return `The carrier is closed on ${formatDay(date)} for ${holiday.name}`;
  const [first, last] = [onSale[0], onSale.at(-1)];
  if (!first || !last) return 'The carrier offers no days at this address';
  const end = planAhead ? formatFullDay(options.lastPlanDate) : formatDay(last.date);
  return `Choose a business day from ${formatDay(first.date)} to ${end}`;
}

function timeProblem(
  time: string,
  { earliest, latest, stepMinutes }: CollectionOptions['window'],
): string | null {
  if (time < earliest || time > latest)
    return `Drivers collect from ${formatTime(earliest)} to ${formatTime(latest)}`;
  return minutesOfDay(time) % stepMinutes === 0 ? null : `Choose a time in steps of ${stepMinutes} minutes`;
}

/** Messages by field name; empty when the choice fits. `planAhead` admits days that are not on sale yet. */
export function collectionProblems(
  choice: CollectionChoice,
  options: CollectionOptions,
  { planAhead = false } = {},
): Record<string, string> {
  const found: Record<string, string | null> = {};
  if (choice.collection === 'dropoff') {
    found.shipDate = dayProblem(choice, options, planAhead);
  } else {
    const { window } = options;
    const tooShort = minutesOfDay(choice.closeTime) - minutesOfDay(choice.readyTime) < window.minMinutes;
    found.pickupDate = dayProblem(choice, options, planAhead);
    found.readyTime = timeProblem(choice.readyTime, window);
    found.closeTime =
      timeProblem(choice.closeTime, window) ??
      (tooShort ? `Give the driver at least ${counted(window.minMinutes / 60, 'hour')}` : null);
  }
  return Object.fromEntries(
    Object.entries(found).filter((entry): entry is [string, string] => entry[1] !== null),
  );
}
