// The one rule for choosing a service and a ship day. Estimates, quotes and the app all apply it.
import type { DatedService, Estimate } from '../contract/estimates';
import { daysBetween } from './dates';
import { counted } from '../values/text';

/** A business day to spare is preferred while it costs at most this much more. */
export const SPARE_DAY_PERCENT = 20;
/** Hotels may refuse bags that come earlier than this, or charge for keeping them. */
export const MOST_DAYS_EARLY = 7;

export interface Arrival {
  estDeliveryDate: string;
  /** Before the deadline: negative when late, and `null` without a deadline. */
  spareBusinessDays: number | null;
}

/** A service at its all-in price. It names its ship day where several days are compared. */
export interface ShippingOption extends Arrival {
  totalCents: number;
  dueBy: string | null;
  shipDate?: string;
}

/** The earlier of the need-by date and the guest's arrival. Either alone will do. */
export function deadlineOf(trip: {
  needBy?: string | null;
  holdFor?: { arrivalDate?: string | null } | null;
}): string | null {
  const [needBy, arrival] = [trip.needBy || null, trip.holdFor?.arrivalDate || null];
  return needBy && arrival && arrival < needBy ? arrival : (needBy ?? arrival);
}

export function isLate({ spareBusinessDays }: Arrival): boolean {
  return spareBusinessDays !== null && spareBusinessDays < 0;
}

function hasSpareDay({ spareBusinessDays }: Arrival): boolean {
  return spareBusinessDays !== null && spareBusinessDays > 0;
}

export type Timing = 'late' | 'just_in_time' | 'day_to_spare' | 'too_early';

export function timingOf(arrival: Arrival, deadline: string): Timing {
  if (isLate(arrival)) return 'late';
  if (daysBetween(arrival.estDeliveryDate, deadline) > MOST_DAYS_EARLY) return 'too_early';
  return hasSpareDay(arrival) ? 'day_to_spare' : 'just_in_time';
}

/** "2 business days to spare", "No day to spare", "38 days early" or "Too late". */
export function spareText(arrival: Arrival, deadline: string): string {
  switch (timingOf(arrival, deadline)) {
    case 'late':
      return 'Too late';
    case 'too_early':
      return `${daysBetween(arrival.estDeliveryDate, deadline)} days early`;
    case 'just_in_time':
      return 'No day to spare';
    case 'day_to_spare':
      return `${counted(arrival.spareBusinessDays ?? 0, 'business day')} to spare`;
  }
}

function byText(one: string, other: string): number {
  return Number(one > other) - Number(one < other);
}

/** Soonest first. The end of a day comes after any time of that day. */
export function byArrival(one: ShippingOption, other: ShippingOption): number {
  return (
    byText(one.estDeliveryDate, other.estDeliveryDate) || byText(one.dueBy ?? '24:00', other.dueBy ?? '24:00')
  );
}

/** Among equal prices, the one that leaves latest, and then the one that arrives soonest. */
function cheapest<Option extends ShippingOption>(options: readonly Option[]): Option | undefined {
  const order = (one: Option, other: Option): number =>
    one.totalCents - other.totalCents ||
    byText(other.shipDate ?? '', one.shipDate ?? '') ||
    byArrival(one, other);
  return options.reduce<Option | undefined>(
    (best, option) => (best && order(best, option) <= 0 ? best : option),
    undefined,
  );
}

/** The cheapest that leaves a business day to spare, whatever it costs. */
export function cheapestWithSpareDay<Option extends ShippingOption>(
  options: readonly Option[],
): Option | undefined {
  return cheapest(options.filter(hasSpareDay));
}

/**
 * The cheapest on-time option, or one with a business day to spare if that costs at most 20% more. Give it one
 * day's services, or those of many days to choose day and service together. Without a deadline all are on time.
 */
export function recommend<Option extends ShippingOption>(options: readonly Option[]): Option | undefined {
  const onTime = cheapest(options.filter((option) => !isLate(option)));
  const safer = cheapestWithSpareDay(options);
  const worthIt = onTime && safer && safer.totalCents * 100 <= onTime.totalCents * (100 + SPARE_DAY_PERCENT);
  return worthIt ? safer : onTime;
}

/** Each service on the day that the rule would give it. One that is never on time, or has no deadline, leaves first. */
export function bestDayOfEachService(days: Estimate['days']): DatedService[] {
  const all = optionsOfDays(days);
  const soonest = all.filter(
    (option, at) => all.findIndex((each) => each.serviceCode === option.serviceCode) === at,
  );
  return soonest.map((first) =>
    first.spareBusinessDays === null
      ? first
      : (recommend(all.filter(({ serviceCode }) => serviceCode === first.serviceCode)) ?? first),
  );
}

/** Every service of every day, each naming its day. */
export function optionsOfDays<Service extends object>(
  days: readonly { shipDate: string; services: readonly Service[] }[],
): (Service & { shipDate: string })[] {
  return days.flatMap(({ shipDate, services }) =>
    services.map((service) => Object.assign({ shipDate }, service)),
  );
}
