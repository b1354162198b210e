// Lays a request over a trip, giving the trip that the traveller wants. Prices come afterwards.
import { isDeepStrictEqual } from 'node:util';
import {
  booksOnFor,
  isSamePlace,
  parcelBody,
  shipDateOf,
  type ChangeInput,
  type CollectionInput,
  type CollectionOptions,
  type ParcelInput,
  type PostalAddress,
  type Bag,
} from '@luggage/core';
import { conflict, invalid, notFound } from '../../errors';
import { newId } from '../../ids';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import { ownedAddress } from '../addresses/addresses';
import type { AddressRow } from '../addresses/tables';
import { chooseCollection } from '../collection/choice';
import { measureBags } from '../quotes/measure-bags';
import { bagOf, type Agreement } from '../trips/agreement';
import type { StoredTrip } from '../trips/queries';
import type { TripCollection } from '../trips/tables';

export type WantedParcel = Bag & { id: string; position: number };

export interface Wanted extends Omit<Agreement, 'parcels'> {
  parcels: WantedParcel[];
  /** The saved addresses that were copied, as they were read. */
  copied: AddressRow[];
  options: CollectionOptions;
}

/** An address's name in the traveller's list is no part of it. */
export function isSameAddress(
  { label: _one, ...one }: PostalAddress,
  { label: _other, ...other }: PostalAddress,
): boolean {
  return isDeepStrictEqual(one, other);
}

/** The same day and, for a pickup, the same window. */
export function isSameTime(one: TripCollection | CollectionInput, other: TripCollection): boolean {
  const timeOf = (choice: typeof one): string =>
    choice.collection === 'pickup'
      ? [choice.pickupDate, choice.readyTime, choice.closeTime].join()
      : choice.shipDate;
  return timeOf(one) === timeOf(other);
}

function checkedBag(fields: object, at: number): ParcelInput {
  const { data, error } = parcelBody.safeParse(fields);
  if (data) return data;
  throw invalid(
    Object.fromEntries(
      error.issues.map(({ path, message }) => [['parcels', at, ...path].join('.'), message]),
    ),
  );
}

async function wantedParcels(
  services: Services,
  trip: StoredTrip,
  before: Agreement,
  list: ChangeInput['parcels'],
): Promise<WantedParcel[]> {
  if (!list)
    return before.parcels.map((parcel) => ({ ...bagOf(parcel), id: parcel.id, position: parcel.position }));
  const known = list.map(({ id }, at) => {
    if (!id) return undefined;
    if (list.findIndex((other) => other.id === id) < at)
      throw invalid({ [`parcels.${at}.id`]: 'This bag is listed twice' });
    const parcel = before.parcels.find((candidate) => candidate.id === id);
    if (!parcel) throw notFound('bag on this trip');
    return parcel;
  });
  const inputs = list.map(({ id: _, ...edits }, at) =>
    checkedBag({ ...(known[at] && bagOf(known[at])), ...edits }, at),
  );
  const measured = await measureBags(services, inputs);
  let highest = Math.max(...trip.parcels.map(({ position }) => position));
  return measured
    .map((bag, at) => {
      const parcel = known[at];
      if (!parcel) return { ...bag, id: newId(), position: ++highest };
      // An app bag keeps the sizes that it was booked with, whatever its model has become.
      const { lengthIn, widthIn, heightIn } =
        bag.bagModelId && bag.bagModelId === parcel.bagModelId ? parcel : bag;
      return { ...bag, lengthIn, widthIn, heightIn, id: parcel.id, position: parcel.position };
    })
    .sort((one, other) => one.position - other.position);
}

/** The collection as it stands, to be checked again for another address or other bags. */
function asInput(collection: TripCollection): CollectionInput {
  if (collection.collection === 'dropoff') return collection;
  const { pickupSpot: _spot, driverNote: _note, ...visit } = collection;
  return visit;
}

interface Situation {
  trip: StoredTrip;
  before: Agreement;
  from: PostalAddress;
  /** Set if the From address changes. */
  newDoor: AddressRow | null;
  /** Those that the carrier does not have yet. */
  bags: Bag[];
  options: CollectionOptions;
}

async function wantedCollection(
  services: Services,
  given: CollectionInput | undefined,
  situation: Situation,
): Promise<TripCollection> {
  const { trip, before, from, newDoor, bags, options } = situation;
  const current = before.collection;
  const isOver =
    shipDateOf(current) < options.today ||
    (current.collection === 'pickup' && !!trip.pickups.at(-1)?.outcome);
  // A gate code belongs to its door.
  const remembered =
    (isSamePlace(from, before.from) ? null : newDoor) ??
    (current.collection === 'pickup' ? current : { pickupSpot: null, driverNote: null });
  const { pickupSpot, driverNote } = remembered;

  if (!given && isOver) {
    if (!newDoor) return current;
    return current.collection === 'pickup'
      ? { ...current, pickupSpot, driverNote }
      : { ...current, location: null };
  }
  const choice = given ?? asInput(current);
  if (!given && choice.collection === 'dropoff') {
    if (from.zip !== before.from.zip) return chosen({ ...choice, location: null });
    if (!choice.location || isDeepStrictEqual(bags, before.parcels.map(bagOf))) return current;
  }
  // The visit stands, even on its own day, when the carrier takes no new ones.
  if (choice.collection === 'pickup' && !isOver && !newDoor && isSameTime(choice, current)) {
    const {
      pickupSpot: spot = pickupSpot,
      driverNote: note = driverNote,
      pickupDate,
      readyTime,
      closeTime,
    } = choice;
    return {
      collection: 'pickup',
      pickupDate,
      readyTime,
      closeTime,
      pickupSpot: spot,
      driverNote: note || null,
    };
  }
  return chosen(choice);

  async function chosen(wanted: CollectionInput): Promise<TripCollection> {
    const planAhead = trip.status === 'scheduled';
    const isLater = booksOnFor(shipDateOf(wanted), options) !== null;
    if (isLater && !planAhead)
      throw conflict(
        'too_far_ahead',
        'A booked trip can only move within the next 10 business days. You can cancel it for a full refund, and schedule the same trip for that day',
      );
    return (await chooseCollection(services, wanted, { from, bags, remembered, planAhead })).collection;
  }
}

export async function wantedTrip(
  services: Services,
  trip: StoredTrip,
  before: Agreement,
  input: ChangeInput,
): Promise<Wanted> {
  const saved = (id?: string): Promise<AddressRow> | null =>
    id ? ownedAddress(services, trip.userId, id) : null;
  const [newFrom, newTo] = [await saved(input.fromAddressId), await saved(input.toAddressId)];
  const [from, to] = [newFrom?.postal ?? before.from, newTo?.postal ?? before.to];
  if (isSamePlace(from, to))
    throw invalid({ [newTo ? 'toAddressId' : 'fromAddressId']: 'From and To must be different addresses' });

  const parcels = await wantedParcels(services, trip, before, input.parcels);
  const options = needed(await services.carrier.pickupOptions({ address: from }));
  const gone = trip.parcels.flatMap(({ id, status }) => (status && status !== 'labeled' ? id : []));
  const collection = await wantedCollection(services, input.collection, {
    trip,
    before,
    from,
    newDoor: isSameAddress(from, before.from) ? null : newFrom,
    bags: parcels.filter(({ id }) => !gone.includes(id)).map(bagOf),
    options,
  });
  const { serviceCode = before.serviceCode, needBy = before.needBy } = input;
  // A guest's name belongs to the hotel that it was given for.
  const {
    holdFor = isSamePlace({ ...to, line2: null }, { ...before.to, line2: null }) ? before.holdFor : null,
  } = input;
  return {
    ...before,
    fromAddressId: newFrom?.id ?? before.fromAddressId,
    toAddressId: newTo?.id ?? before.toAddressId,
    from,
    to,
    timeZone: options.timeZone,
    serviceCode,
    needBy,
    holdFor,
    collection,
    parcels,
    copied: [newFrom, newTo].filter((address) => address !== null),
    options,
  };
}
