// What the traveller has touched, laid over the trip as it is now.
import { type Address, isSamePlace, type PostalAddress, type Trip } from '@luggage/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { type Timing, timingProblems } from '../../components/TimingFields';
import { type BagDraft, bagValuesOf, readBag } from '../../data/bag-draft';
import {
  type CollectionDraft,
  collectionOfTrip,
  toCollectionInput,
  withFromAddress,
  withoutAddress,
} from '../../data/collection-draft';
import { type Draft, NO_HOLD } from '../../data/draft-schema';
import { doorOf } from '../../data/draft-starts';
import type { RootParams } from '../../data/navigation';
import { liveParcels, todayOf } from '../../data/trip-state';
import { isTripsOwn } from './collection-plan';
import type { ChangeBody } from './preview';

export interface Edits {
  bags?: BagDraft[];
  /** A saved address, to be taken as it is now. */
  fromAddressId?: string;
  toAddressId?: string;
  /** With the address that they were given for. */
  timing?: { value: Timing; at: PostalAddress };
  collection?: { value: CollectionDraft; at: PostalAddress };
  serviceCode?: string;
}

export interface WantedTrip extends Timing, Pick<Draft, 'bags' | 'collection' | 'serviceCode'> {
  fromAddressId: string;
  toAddressId: string;
  from: PostalAddress;
  to: PostalAddress;
}

export type Opening = Omit<RootParams['ChangeTrip'], 'tripId'>;

/** A booked bag's key is its id. */
export const bagsOf = weakMapMemoize((trip: Trip): BagDraft[] =>
  liveParcels(trip).map((parcel) => ({ ...bagValuesOf(parcel), key: parcel.id })),
);

export function openingEdits(trip: Trip, { address, remove }: Opening): Edits {
  if (remove) return { bags: bagsOf(trip).filter(({ key }) => key !== remove) };
  if (address === 'from') return { fromAddressId: trip.fromAddressId };
  return address === 'to' ? { toAddressId: trip.toAddressId } : {};
}

/** A bag keeps its number, and an added one gets the next. */
export function bagNumber(trip: Trip, bags: BagDraft[], key: string): number {
  const numbers = new Map(trip.parcels.map(({ id, position }) => [id, position]));
  const added = bags.filter((bag) => !numbers.has(bag.key));
  return numbers.get(key) ?? Math.max(...numbers.values()) + added.findIndex((bag) => bag.key === key) + 1;
}

/** As on the server, a gate code stays with its door and a guest's name with its building. */
export function wantedTrip(trip: Trip, edits: Edits, addresses: Address[] = []): WantedTrip {
  const [newFrom, newTo] = [edits.fromAddressId, edits.toAddressId].map((id) =>
    addresses.find((address) => address.id === id),
  );
  const [from, to] = [newFrom ?? trip.from, newTo ?? trip.to];
  const collection = edits.collection ?? { value: collectionOfTrip(trip), at: trip.from };
  const holdFor = trip.holdFor ? { wanted: true, ...trip.holdFor } : NO_HOLD;
  const timing = edits.timing ?? { value: { holdFor, needBy: trip.needBy }, at: trip.to };
  const sameBuilding = isSamePlace({ ...timing.at, line2: null }, { ...to, line2: null });
  return {
    bags: edits.bags ?? bagsOf(trip),
    fromAddressId: edits.fromAddressId ?? trip.fromAddressId,
    toAddressId: edits.toAddressId ?? trip.toAddressId,
    from,
    to,
    holdFor: sameBuilding ? timing.value.holdFor : NO_HOLD,
    needBy: timing.value.needBy,
    collection:
      newFrom && !isSamePlace(collection.at, newFrom)
        ? withFromAddress(withoutAddress(collection.value), newFrom)
        : collection.value,
    serviceCode: edits.serviceCode ?? trip.serviceCode,
  };
}

function parcelsOf(trip: Trip, bags: BagDraft[]): ChangeBody['parcels'] | null {
  const parcels = bags.flatMap((bag) => {
    const { parcel } = readBag(bag);
    const id = trip.parcels.find((booked) => booked.id === bag.key)?.id;
    return parcel ? { ...parcel, id, nickname: parcel.nickname ?? null } : [];
  });
  return parcels.length > 0 && parcels.length === bags.length ? parcels : null;
}

/** The request, which holds only what was touched. `null` while something typed is at fault. */
export function changeBodyOf(trip: Trip, edits: Edits, wanted: WantedTrip): ChangeBody | null {
  const { fromAddressId, toAddressId, serviceCode } = edits;
  const parcels = edits.bags && parcelsOf(trip, edits.bags);
  const collection =
    edits.collection && !isTripsOwn(wanted.collection, trip)
      ? toCollectionInput(wanted.collection)
      : undefined;
  if (parcels === null || collection === null) return null;
  const body = { parcels, fromAddressId, toAddressId, serviceCode, collection };
  if (!edits.timing) return body;
  if (Object.values(timingProblems(wanted, todayOf(trip))).some(Boolean)) return null;
  const { wanted: held, guestName, arrivalDate } = wanted.holdFor;
  return { ...body, needBy: wanted.needBy, holdFor: held && arrivalDate ? { guestName, arrivalDate } : null };
}

/** The same answers, for the wizard. */
export function asDraft({ from, to, ...answers }: WantedTrip): Partial<Draft> & Pick<Draft, 'collection'> {
  return { ...answers, doors: { from: doorOf(from), to: doorOf(to) } };
}
