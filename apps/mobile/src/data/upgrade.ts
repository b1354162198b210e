import type { Address, Parcel, Product, Trip, User } from '@luggage/core';
import type deviceV1 from '../../test/fixtures/device-v1.generated.json';
import { labelShelf } from '../device/label-shelf';
import type { Draft } from './draft-schema';

// The only file that knows what an earlier release stored on the device. Each step only moves and adds
// fields; the result is then checked against today's schemas, like anything else that is read.

/** Raise this, and add a step below, in each release that changes what is stored. */
export const STORAGE_VERSION = 2;

type Stored = Record<string, unknown>;

/** Demands each field that `Now` has gained since `Then`, whose type comes from what a device really stored. */
type Upgraded<Now, Then> = Stored & { [Field in keyof Omit<Now, keyof Then>]: unknown };

type AnswersV1 = typeof deviceV1.answers.saved;
type TripV1 = AnswersV1['trips'][number];

const isRecord = (value: unknown): value is Stored => typeof value === 'object' && value !== null;
const record = (value: unknown): Stored => (isRecord(value) ? value : {});
const records = (value: unknown): Stored[] => (Array.isArray(value) ? value.map(record) : []);

// Version 1 to 2. A field that a stored thing has gained gets the value that was true of it before.

function userFromV1(user: Stored): Upgraded<User, typeof deviceV1.account.user> {
  return { ...user, emailConfirmed: true };
}

function ratesFromV1(rates: Stored, deadline: unknown): Stored {
  const gained = { deadline, booksOn: null, earlierShipping: null, laterShipping: null };
  return { ...rates, answer: { ...record(rates.answer), ...gained } };
}

function draftFromV1({ setback, ...draft }: Stored): Upgraded<Draft, typeof deviceV1.account.draft> {
  return {
    ...draft,
    rates: draft.rates && ratesFromV1(record(draft.rates), draft.needBy),
    collection: { ...record(draft.collection), dateSuggested: false },
    copyTo: [],
    doors: { from: null, to: null },
    zips: null,
    returnLeg: null,
    returnOf: null,
    headsHomeOn: null,
    scheduledTripId: null,
    step: 'FromTo',
    shownLeg: 'outbound',
    sentBack: setback,
  };
}

function cartFromV1(cart: Stored): Stored {
  return {
    ...cart,
    lines: records(cart.lines).map((line) => ({ ...line, product: productFromV1(record(line.product)) })),
  };
}

function parcelFromV1(parcel: Stored): Upgraded<Parcel, TripV1['parcels'][number]> {
  return { ...parcel, leftBehind: false, late: false };
}

function tripFromV1(trip: Stored): Upgraded<Trip, TripV1> {
  return {
    ...trip,
    returnOf: null,
    returnTripId: null,
    booksOn: null,
    paymentMethodRef: null,
    payments: [],
    copyTo: [],
    shareUrl: null,
    cancelsOn: null,
    pickupOutcome: trip.pickupMissed ? 'missed' : null,
    pickupCancelPending: false,
    parcels: records(trip.parcels).map(parcelFromV1),
    paymentNotice: 'Test payment: no money moved',
  };
}

function addressFromV1(address: Stored): Upgraded<Address, AnswersV1['addresses'][number]> {
  return { ...address };
}

function productFromV1(product: Stored): Upgraded<Product, AnswersV1['products'][number]> {
  return { ...product };
}

function accountFromV1(account: Stored): Stored {
  return {
    user: userFromV1(record(account.user)),
    draft: draftFromV1(record(account.draft)),
    cart: cartFromV1(record(account.cart)),
    pending: account.pending,
  };
}

function answersFromV1({ addresses, ownedBags, products, trips, tripIds }: Stored): Stored {
  const { active, past } = record(tripIds);
  return {
    trips: records(trips).map((trip) => ({
      trip: tripFromV1(trip),
      receivedAt: Date.parse(String(trip.asOf)),
    })),
    activeTrips: active && { items: active, nextCursor: null },
    pastTrips: past && { items: past, nextCursor: null },
    addresses: addresses && records(addresses).map(addressFromV1),
    ownedBags,
    products: products && records(products).map(productFromV1),
  };
}

/** The record of the user, draft, cart and open calls, in today's shape. */
export function upgradeAccount(account: Stored, version: number): Stored {
  return version === 1 ? accountFromV1(account) : account;
}

/** The record of saved answers, in today's shape. Version 1 did not name its version. */
export function upgradeAnswers(stored: unknown): Stored {
  const { version, userId, saved } = record(stored);
  return version === undefined
    ? { version: 1, userId, answers: answersFromV1(record(saved)) }
    : record(stored);
}

/** Moves saved label files to their places of today. Version 1 kept all of a trip's in one folder. */
export async function upgradeLabels(
  files: () => { tripId: string; name: string; key: string }[],
  version: number,
): Promise<void> {
  if (version !== 1) return;
  const saved = await labelShelf.keys();
  for (const { tripId, name, key } of files())
    if (saved.includes(`${tripId}/${name}`)) await labelShelf.move(`${tripId}/${name}`, key);
}

/** The unsent support message, in today's shape. In version 1 it had no topic. */
export function upgradeSupportDraft(stored: unknown): Stored {
  return { topic: {}, ...record(stored) };
}
