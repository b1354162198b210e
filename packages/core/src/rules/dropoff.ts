import type { DropoffArea, DropoffLocation } from '../contract/collection';
import { formatDay, formatTime, formatWindow } from './format-dates';
import { milesBetween, type Position } from './distance';
import { formatCents } from '../values/money';
import { longestFirst, type Sides } from '../values/parcel-size';
import { bagName } from '../values/text';
import { instantAt } from './dates';

/** About an hour's drive. */
const NEARBY_MILES = 60;

export interface DropoffBag extends Sides {
  nickname?: string | null;
  weightLb: number;
  declaredValueCents: number;
}

/** What a location must do for a traveller. */
export interface DropoffNeeds {
  date: string;
  bags: readonly DropoffBag[];
  noPrinter: boolean;
  /** The date and time at the From address, where known. */
  now?: { today: string; timeNow: string; timeZone: string };
  /** Where the From address's price and delivery date hold, where known. */
  area?: DropoffArea;
}

export interface RankedLocation {
  location: DropoffLocation;
  /** From 1, shared by its row and its pin. */
  number: number;
  miles: number | null;
  refusal: string | null;
}

function hoursOn(location: DropoffLocation, date: string): DropoffLocation['hours'][number] {
  return location.hours[new Date(date).getUTCDay()] ?? null;
}

/** "Open 9 AM to 6 PM · Last drop-off 4 PM" */
export function formatOpening(location: DropoffLocation, date: string): string {
  const hours = hoursOn(location, date);
  return hours
    ? `Open ${formatWindow(hours.opens, hours.closes)} · Last drop-off ${formatTime(hours.lastDropoff)}`
    : `Closed on ${formatDay(date)}`;
}

export function formatMiles(miles: number): string {
  return `${miles < 9.95 ? Math.max(miles, 0.1).toFixed(1) : Math.round(miles).toLocaleString('en-US')} mi`;
}

function limitPassed(bag: DropoffBag, limits: NonNullable<DropoffLocation['limits']>): string | null {
  if (longestFirst(bag)[0] > limits.sideIn) return `${limits.sideIn} in`;
  if (bag.weightLb > limits.weightLb) return `${limits.weightLb} lb`;
  if (bag.declaredValueCents <= limits.declaredValueCents) return null;
  return `${formatCents(limits.declaredValueCents)} value`;
}

/** An hour's drive round the From address, or as far as the locations that the carrier lists for it. */
export function dropoffAreaAround(from: Position, listed: readonly Position[]): DropoffArea {
  const miles = Math.max(NEARBY_MILES, ...listed.map((place) => Math.ceil(milesBetween(from, place))));
  return { latitude: from.latitude, longitude: from.longitude, miles };
}

export function isOutsideArea(location: Position, area: DropoffArea | undefined): boolean {
  return !!area && milesBetween(area, location) > area.miles;
}

/** Judged by the location's own clock, which may be an hour from the From address's. */
function hasCutOffPassed(location: DropoffLocation, cutOff: string, { date, now }: DropoffNeeds): boolean {
  if (!now) return false;
  const cutOffAt = instantAt(date, cutOff, location.timeZone ?? now.timeZone);
  return instantAt(now.today, now.timeNow, now.timeZone) >= cutOffAt;
}

/** Why a location will not do, or null if it will. */
export function refusalAt(location: DropoffLocation, needs: DropoffNeeds): string | null {
  const { date, bags, noPrinter, area } = needs;
  if (area && isOutsideArea(location, area))
    return `This location is ${formatMiles(milesBetween(area, location))} from the From address, too far for its price and dates`;
  const hours = hoursOn(location, date);
  if (!hours) return 'This location is closed that day';
  if (hasCutOffPassed(location, hours.lastDropoff, needs)) return 'The day’s last drop-off here has passed';
  for (const [index, bag] of bags.entries()) {
    const limit = location.limits && limitPassed(bag, location.limits);
    // A nickname may be singular or plural, so the sentence gives it no verb.
    if (limit) return `${bagName(bag, index + 1)}: over this counter’s ${limit} limit`;
  }
  return noPrinter && !location.printsLabels ? 'This location doesn’t print labels' : null;
}

/** Those that will do come first, each group nearest first. Without an origin the given order stands. */
export function rankLocations(
  locations: readonly DropoffLocation[],
  origin: Position | null,
  needs: DropoffNeeds,
): RankedLocation[] {
  return locations
    .filter((location) => location.printsLabels || !needs.noPrinter)
    .map((location) => ({
      location,
      miles: origin && milesBetween(origin, location),
      refusal: refusalAt(location, needs),
    }))
    .sort(
      (one, other) =>
        Number(!!one.refusal) - Number(!!other.refusal) || (one.miles ?? 0) - (other.miles ?? 0),
    )
    .map((ranked, index) => ({ ...ranked, number: index + 1 }));
}
