// A change in words and amounts, for the preview and the e-mail.
import { isDeepStrictEqual } from 'node:util';
import {
  bagTitle,
  formatAddress,
  formatCents,
  formatDay,
  formatWindow,
  PICKUP_SPOT_NAMES,
  sum,
  type ChangePreview,
  type PriceLine,
} from '@luggage/core';
import { costOf, type Agreement, type PricedParcel } from '../trips/agreement';
import type { TripCollection } from '../trips/tables';
import type { Change } from './plan';
import { isSameAddress } from './wanted';

/** "Weight: 48 lb, was 40 lb" for each fact that differs. */
function differences<Thing>(
  before: Thing,
  after: Thing,
  facts: Record<string, (thing: Thing) => string>,
): string[] {
  return Object.entries(facts).flatMap(([name, read]) =>
    read(before) === read(after) ? [] : `${name} ${read(after)} (was ${read(before)})`,
  );
}

const BAG_FACTS: Record<string, (bag: PricedParcel) => string> = {
  weight: ({ weightLb }) => `${weightLb} lb`,
  size: ({ lengthIn, widthIn, heightIn }) => `${lengthIn} × ${widthIn} × ${heightIn} in`,
  'packed in': ({ packaging }) => (packaging ? `a ${packaging}` : 'our bag'),
  value: ({ declaredValueCents }) => formatCents(declaredValueCents),
  coverage: ({ coverage }) => (coverage ? 'on' : 'off'),
  nickname: ({ nickname }) => nickname ?? 'none',
};

function whenOf(collection: TripCollection): string {
  return collection.collection === 'pickup'
    ? `pickup on ${formatDay(collection.pickupDate)}, ${formatWindow(collection.readyTime, collection.closeTime)}`
    : `drop-off on ${formatDay(collection.shipDate)}`;
}

const TRIP_FACTS: Record<string, (trip: Agreement) => string> = {
  'Speed:': ({ serviceName }) => serviceName,
  'Hold for:': ({ holdFor }) =>
    holdFor ? `${holdFor.guestName}, arriving ${formatDay(holdFor.arrivalDate)}` : 'not set',
  'Needed by:': ({ needBy }) => (needBy ? formatDay(needBy) : 'not set'),
  'Collection:': ({ collection }) => whenOf(collection),
};

function collectionDetails({ collection: before }: Agreement, { collection: after }: Agreement): string[] {
  if (before.collection === 'pickup' && after.collection === 'pickup')
    return differences(before, after, {
      'Pickup spot:': ({ pickupSpot }) => (pickupSpot ? PICKUP_SPOT_NAMES[pickupSpot] : 'none'),
      'Driver note:': ({ driverNote }) => driverNote ?? 'none',
    });
  if (before.collection === 'dropoff' && after.collection === 'dropoff')
    return differences(before, after, {
      'Location:': ({ location }) => (location ? `${location.name}, ${location.addressLine}` : 'any'),
      'Labels printed by:': ({ noPrinter }) => (noPrinter ? 'the counter' : 'you'),
    });
  return [];
}

/** Each bag with its earlier and later self, by number. One of the two is missing if it is added or removed. */
function pairsOf({ before, after }: Change): { bag: PricedParcel; was?: PricedParcel; now?: PricedParcel }[] {
  const bags = new Map([...before.parcels, ...after.parcels].map((parcel) => [parcel.id, parcel]));
  const within = ({ parcels }: Agreement, id: string): PricedParcel | undefined =>
    parcels.find((parcel) => parcel.id === id);
  return [...bags.values()].map((bag) => ({ bag, was: within(before, bag.id), now: within(after, bag.id) }));
}

export function changeSentences(change: Change): string[] {
  const { before, after } = change;
  const bags = pairsOf(change).flatMap(({ bag, was, now }) => {
    if (!was || !now) return `${bagTitle(bag)} is ${now ? 'added' : 'removed'}`;
    const edits = differences(was, now, BAG_FACTS);
    return edits.length > 0 ? `${bagTitle(bag)}: ${edits.join(', ')}` : [];
  });
  const addresses = (['from', 'to'] as const).flatMap((end) =>
    isSameAddress(before[end], after[end])
      ? []
      : `${end === 'from' ? 'From' : 'To'}: ${after[end].name}, ${formatAddress(after[end])}`,
  );
  return [
    ...bags,
    ...addresses,
    ...differences(before, after, TRIP_FACTS),
    ...collectionDetails(before, after),
  ];
}

function differenceLines(change: Change): PriceLine[] {
  const { before, after, differenceCents } = change;
  const paidPickup = ({ price }: Agreement): number => (price.pickupRefunded ? 0 : price.pickupCents);
  const coverage = ({ parcels }: Agreement): number => sum(parcels.map(({ coverageCents }) => coverageCents));
  const listed = [
    ...pairsOf(change).map(({ bag, was, now }) => ({
      label: bagTitle(bag),
      cents: (now?.rateCents ?? 0) - (was?.rateCents ?? 0),
    })),
    { label: 'Pickup', cents: paidPickup(after) - paidPickup(before) },
    { label: 'Declared value coverage', cents: coverage(after) - coverage(before) },
  ];
  const rest = differenceCents - sum(listed.map(({ cents }) => cents));
  const taxCents = after.promoCode ? after.price.taxCents - before.price.taxCents : rest;
  return [
    ...listed,
    { label: `Promo code ${after.promoCode}`, cents: rest - taxCents },
    { label: 'Tax', cents: taxCents },
  ].filter(({ cents }) => cents !== 0);
}

export function changesNothing({ before, after }: Change): boolean {
  return isDeepStrictEqual(before, after);
}

export function previewOf(change: Change, isPaid: boolean): ChangePreview {
  const outcomeOf = (trip: Agreement): ChangePreview['services'][number] => {
    const { serviceCode, serviceName, estDeliveryDate, dueBy } = trip;
    return {
      serviceCode,
      serviceName,
      estDeliveryDate,
      dueBy,
      totalCents: costOf(trip),
      differenceCents: costOf(trip) - costOf(change.before),
    };
  };
  const pairs = isPaid ? pairsOf(change) : [];
  const numbers = (matching: typeof pairs): number[] => matching.map(({ bag }) => bag.position);
  return {
    ...outcomeOf(change.after),
    refundCents: isPaid ? Math.max(0, -change.differenceCents) : 0,
    lines: differenceLines(change),
    changes: changeSentences(change),
    labels: {
      replaced: numbers(pairs.filter(({ bag, was }) => was && change.newLabelIds.includes(bag.id))),
      added: numbers(pairs.filter(({ was }) => !was)),
      removed: numbers(pairs.filter(({ now }) => !now)),
    },
    services: change.alternatives.map(outcomeOf),
  };
}
