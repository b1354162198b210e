// The only file that knows what an earlier release stored on the device. Each step only moves and adds
// fields; the result is then checked against today's schemas, like anything else that is read.

/** Raise this, and add a step below, in each release that changes what is stored. */
export const STORAGE_VERSION = 2;

type Stored = Record<string, unknown>;

const isRecord = (value: unknown): value is Stored => typeof value === 'object' && value !== null;
const record = (value: unknown): Stored => (isRecord(value) ? value : {});
const records = (value: unknown): Stored[] => (Array.isArray(value) ? value.map(record) : []);

// Version 1 to 2. A field that a stored thing has gained gets the value that was true of it before.

function userFromV1(user: Stored): Stored {
  return { ...user, emailConfirmed: true };
}

function ratesFromV1(rates: Stored, deadline: unknown): Stored {
  const gained = { deadline, booksOn: null, earlierShipping: null, laterShipping: null };
  return { ...rates, answer: { ...record(rates.answer), ...gained } };
}

function draftFromV1({ setback, ...draft }: Stored): Stored {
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

function openCallsFromV1(pending: Stored): Stored {
  return { ...pending };
}

function parcelFromV1(parcel: Stored): Stored {
  return { ...parcel, leftBehind: false };
}

function tripFromV1(trip: Stored): Stored {
  return {
    ...trip,
    returnOf: null,
    returnTripId: null,
    booksOn: null,
    payments: [],
    pickupCancelPending: false,
    parcels: records(trip.parcels).map(parcelFromV1),
    paymentNotice: 'Test payment: no money moved',
  };
}

function addressFromV1(address: Stored): Stored {
  return { ...address };
}

function productFromV1(product: Stored): Stored {
  return { ...product };
}

function accountFromV1(account: Stored): Stored {
  return {
    user: userFromV1(record(account.user)),
    draft: draftFromV1(record(account.draft)),
    cart: cartFromV1(record(account.cart)),
    pending: openCallsFromV1(record(account.pending)),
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
  return version === undefined ? { userId, answers: answersFromV1(record(saved)) } : record(stored);
}
