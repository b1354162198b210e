// What a change costs, and what the carrier must do for it.
import { isDeepStrictEqual } from 'node:util';
import {
  booksOnFor,
  daysBetween,
  isActiveTrip,
  isUnscanned,
  shipDateOf,
  type Bag,
  type ChangeInput,
} from '@luggage/core';
import { conflict, invalid, type Refusal } from '../../errors';
import type { Services } from '../../services';
import type { AddressRow } from '../addresses/tables';
import { agreementOf, bagOf, costOf, type Agreement } from '../trips/agreement';
import { checkLegOrder, type Dates } from '../trips/legs';
import { currentPickup, liveParcels, type StoredTrip } from '../trips/queries';
import { priceEachService } from './price';
import { isSameAddress, isSameTime, wantedTrip, type Wanted } from './wanted';

/** What becomes of the trip's pickup. `kept` also covers a drop-off that stays one. */
export type PickupChange = 'kept' | 'updated' | 'booked' | 'given_up';

export interface Change {
  before: Agreement;
  after: Agreement;
  /** The same change at each speed. */
  alternatives: Agreement[];
  differenceCents: number;
  /** Of the bags that get a new label, the added ones included. */
  newLabelIds: string[];
  /** Of the bags that the carrier does not have yet. */
  waitingIds: string[];
  /** What new labels say: the ship date or, if that has passed, the next that the carrier offers. */
  labelDate: string;
  pickup: PickupChange;
  /** The bags are to be handed over at another time, or in another way. */
  moved: boolean;
  copied: AddressRow[];
  /** Set for a scheduled trip, which stays one. */
  booksOn: string | null;
}

function tooLate(trip: StoredTrip): Refusal {
  const message = trip.parcels.some(({ leftBehind, status }) => leftBehind && status === 'labeled')
    ? 'The other bags are on their way, so a bag left behind can only be picked up, dropped off or removed'
    : 'The carrier already has at least one of these bags, so the trip can’t be changed';
  return conflict('already_scanned', message);
}

export function refuseUnlessChangeable(trip: StoredTrip): void {
  if (trip.status === 'cancelled')
    throw conflict('trip_cancelled', 'This trip was cancelled. Book a new one');
  if (trip.status === 'scheduled') return;
  const live = liveParcels(trip);
  const hasLeftBag = live.some((bag) => (bag.leftBehind || bag.following) && bag.status === 'labeled');
  if (!isActiveTrip(trip.status) || !(isUnscanned(live) || hasLeftBag)) throw tooLate(trip);
}

function printsTheSame(wanted: Wanted, before: Agreement): boolean {
  return (
    isSameAddress(wanted.from, before.from) &&
    isSameAddress(wanted.to, before.to) &&
    wanted.serviceCode === before.serviceCode &&
    isDeepStrictEqual(wanted.holdFor, before.holdFor)
  );
}

function isSameBag(one: Bag, other: Bag | undefined): boolean {
  return other !== undefined && isDeepStrictEqual(bagOf(one), bagOf(other));
}

function pickupChangeOf(
  trip: StoredTrip,
  before: Agreement,
  after: Agreement,
  { moved, waitingIds, newLabelIds }: Pick<Change, 'moved' | 'waitingIds' | 'newLabelIds'>,
): PickupChange {
  const pickup = currentPickup(trip);
  if (after.collection.collection === 'dropoff') return pickup ? 'given_up' : 'kept';
  if (moved || !pickup) return 'booked';
  if (pickup.outcome) return 'kept';
  if (waitingIds.length === 0) return 'given_up';
  if (!isSameAddress(after.from, before.from)) return 'booked';
  const sameBags = newLabelIds.length === 0 && isDeepStrictEqual(waitingIds, pickup.parcelIds);
  return sameBags && isDeepStrictEqual(after.collection, before.collection) ? 'kept' : 'updated';
}

/** A day that is on sale is booked only by a tap on Pay, unless the trip is about to book itself for it anyway. */
function booksOnAfter(trip: StoredTrip, { collection, options }: Wanted): string | null {
  if (trip.status !== 'scheduled') return null;
  const shipDate = shipDateOf(collection);
  const booksOn =
    booksOnFor(shipDate, options) ?? (shipDate === trip.shipDate && !trip.failure ? trip.booksOn : null);
  if (booksOn) return booksOn;
  throw conflict(
    'payment_needed',
    'Labels for that day are on sale already, so it needs a new quote and Pay. The schedule is as it was',
  );
}

/** The dates that the other leg of a round trip must still fit. `null` if they cannot have got in its way. */
export function datesToCheck(
  { returnOf }: StoredTrip,
  { before, after }: Pick<Change, 'before' | 'after'>,
): Dates | null {
  const shipDate = shipDateOf(after.collection);
  const isTighter = returnOf
    ? shipDate !== shipDateOf(before.collection)
    : after.estDeliveryDate > before.estDeliveryDate;
  return isTighter ? { shipDate, estDeliveryDate: after.estDeliveryDate } : null;
}

export async function planChange(services: Services, trip: StoredTrip, input: ChangeInput): Promise<Change> {
  refuseUnlessChangeable(trip);
  const before = agreementOf(trip);
  const wanted = await wantedTrip(services, trip, before, input);
  const live = liveParcels(trip);
  const stored = (id: string): (typeof live)[number] | undefined => live.find((parcel) => parcel.id === id);
  const gone = live.filter(({ status }) => status && status !== 'labeled');
  const reprinted = wanted.parcels.filter(
    (parcel) => !printsTheSame(wanted, before) || !isSameBag(parcel, stored(parcel.id)),
  );
  const removesGone = gone.some(({ id }) => !wanted.parcels.some((parcel) => parcel.id === id));
  if (gone.length > 0 && (reprinted.length > 0 || removesGone)) throw tooLate(trip);

  const waitingIds = wanted.parcels.flatMap(({ id }) => (gone.some((parcel) => parcel.id === id) ? [] : id));
  const moved = !isSameTime(wanted.collection, before.collection);
  if (moved && waitingIds.length === 0) throw invalid({ collection: 'No bag is left to collect' });
  const { today, days } = wanted.options;
  const shipDate = shipDateOf(wanted.collection);
  const labelDate = shipDate >= today ? shipDate : (days[0]?.date ?? today);

  const alternatives = await priceEachService(services, {
    trip,
    before,
    wanted,
    shipDate: labelDate,
    moved,
    underWay: gone.length > 0,
  });
  const after = alternatives.find(({ serviceCode }) => serviceCode === wanted.serviceCode);
  if (!after)
    throw conflict(
      'service_unavailable',
      'That speed isn’t offered for these bags on that day. Choose another',
    );

  const dates = datesToCheck(trip, { before, after });
  if (dates) await checkLegOrder(services, trip, dates);

  const hasLapsed = (id: string): boolean =>
    moved &&
    daysBetween(stored(id)?.label?.shipDate ?? labelDate, labelDate) >
      services.carrier.identity.labelLifeDays;
  const needsLabel = (id: string): boolean => reprinted.some((parcel) => parcel.id === id) || hasLapsed(id);
  const newLabelIds = trip.status === 'scheduled' ? [] : waitingIds.filter(needsLabel);
  return {
    before,
    after,
    alternatives,
    differenceCents: costOf(after) - costOf(before),
    newLabelIds,
    waitingIds,
    labelDate,
    moved,
    pickup: pickupChangeOf(trip, before, after, { moved, waitingIds, newLabelIds }),
    copied: wanted.copied,
    booksOn: booksOnAfter(trip, wanted),
  };
}
