import {
  addMinutes,
  isSamePlace,
  LIMITS,
  shipDateOf,
  sizeProblem,
  type Bag,
  type ParcelInput,
  type QuotedTrip,
  type QuoteInput,
} from '@luggage/core';
import { and, count, eq, inArray, isNull, lt, ne, sql } from 'drizzle-orm';
import { stillWorking } from '../../checkout/attempts';
import { batched } from '../../db/batched';
import { given, givenColumns, rowInserter, statement } from '../../db/statement';
import { conflict, invalid, notFound, Refusal } from '../../errors';
import { newId } from '../../ids';
import { writtenOnce } from '../../json';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import { addresses } from '../addresses/tables';
import { bagModels } from '../bags/tables';
import { chooseCollection } from '../collection/choice';
import { taxRates } from '../taxes/tables';
import { priceService, timingAdvice } from './pricing';
import { ownedTrip } from './queries';
import { isUnpaid, trips } from './tables';

const QUOTED = [
  'fromAddressId',
  'toAddressId',
  'fromVersion',
  'toVersion',
  'from',
  'to',
  'timeZone',
  'bags',
  'collection',
  'needBy',
  'holdFor',
  'taxRatePpm',
  'quotes',
  'quotedAt',
] as const;

const findAddresses = statement((orm) =>
  orm
    .select({
      id: addresses.id,
      userId: addresses.userId,
      postal: addresses.postal,
      version: addresses.version,
      pickupSpot: addresses.pickupSpot,
      driverNote: addresses.driverNote,
      taxRatePpm: taxRates.shippingPpm,
    })
    .from(addresses)
    .leftJoin(taxRates, eq(taxRates.state, sql`${addresses.postal} ->> 'state'`))
    .where(sql`${addresses.id} = any(${given('ids')}::uuid[])`),
);

const findEnds = batched(async (db, routes: readonly string[][]) => {
  const found = await findAddresses(db, { ids: routes.flat() });
  return routes.map((ids) => ids.map((wanted) => found.find(({ id }) => id === wanted)));
});

const findModels = statement((orm) =>
  orm
    .select({
      id: bagModels.id,
      lengthIn: bagModels.lengthIn,
      widthIn: bagModels.widthIn,
      heightIn: bagModels.heightIn,
    })
    .from(bagModels)
    .where(and(sql`${bagModels.id} = any(${given('ids')}::uuid[])`, ne(bagModels.series, 'accessory'))),
);

const countDrafts = statement((orm) =>
  orm
    .select({ drafts: count() })
    .from(trips)
    .where(and(eq(trips.userId, given('userId')), isUnpaid)),
);
const insertTrips = rowInserter(trips, [...QUOTED, 'id', 'userId', 'createdAt']);
const insertTrip = batched(async (db, rows: readonly Parameters<typeof insertTrips>[1][number][]) => {
  await insertTrips(db, [...rows]);
  return rows;
});

const endQuotes = statement((orm) =>
  orm
    .update(trips)
    .set({ revision: sql`${trips.revision} + 1`, quotes: null, failure: null })
    .where(
      and(
        eq(trips.id, given('id')),
        sql`(${trips.userId} = ${given('userId')} and ${isUnpaid}) is true`,
        isNull(trips.activity),
      ),
    )
    .returning({ revision: trips.revision }),
);

const storeRequote = statement((orm) =>
  orm
    .update(trips)
    .set(givenColumns(trips, QUOTED))
    .where(and(eq(trips.id, given('id')), eq(trips.revision, given('revision'))))
    .returning({ id: trips.id }),
);

async function measure({ db }: Services, inputs: ParcelInput[]): Promise<Bag[]> {
  const ids = inputs.flatMap((input) => (input.kind === 'app_bag' ? [input.bagModelId] : []));
  const models = ids.length > 0 ? await findModels(db, { ids }) : [];
  return inputs.map((input, at) => {
    if (input.kind === 'own') return { bagModelId: null, ...input };
    const model = models.find(({ id }) => id === input.bagModelId);
    const problem = model ? sizeProblem(model) : 'This is not one of our bags';
    if (!model || problem) throw invalid({ [`parcels.${at}.bagModelId`]: problem ?? '' });
    const { id, ...sides } = model;
    return { ...input, ...sides, packaging: null, coverage: true };
  });
}

/** Ends the trip's earlier quotes before the carrier is asked, so that they end even if it never answers. */
async function nextRevision(services: Services, userId: string, id: string): Promise<number> {
  const [ended] = await endQuotes(services.db, { id, userId });
  if (ended) return ended.revision;
  const { status } = await ownedTrip(services, userId, id);
  throw status === 'quoted' ? stillWorking() : conflict('already_booked', 'This trip is already booked');
}

async function checkDraftLimit({ db, settings }: Services, userId: string): Promise<void> {
  if (!settings.rateLimits) return;
  const [{ drafts } = { drafts: 0 }] = await countDrafts(db, { userId });
  if (drafts < LIMITS.draftsPerUser) return;
  const message = `You can start at most ${LIMITS.draftsPerUser} unpaid trips in ${LIMITS.draftDays} days. Carry on with one of those`;
  throw new Refusal(429, 'too_many_drafts', message);
}

export async function quoteTrip(services: Services, userId: string, input: QuoteInput): Promise<QuotedTrip> {
  const { db, carrier, clock } = services;
  const { fromAddressId, toAddressId, needBy = null, holdFor = null } = input;
  const [from, to] = await findEnds(db, [fromAddressId, toAddressId]);
  if (from?.userId !== userId || to?.userId !== userId) throw notFound('address');
  if (isSamePlace(from.postal, to.postal))
    throw invalid({ toAddressId: 'From and To must be different addresses' });
  const bags = await measure(services, input.parcels);

  const id = input.tripId ?? newId();
  if (!input.tripId) await checkDraftLimit(services, userId);
  const revision = input.tripId ? await nextRevision(services, userId, id) : 1;

  const shipDate = shipDateOf(input);
  const [{ options, collection }, rated] = await Promise.all([
    chooseCollection(services, input, { from: from.postal, bags, remembered: from }),
    carrier.quote({
      from: from.postal,
      to: to.postal,
      parcels: bags,
      collection: input.collection,
      shipDate,
      needBy,
    }),
  ]);
  const { services: rates, unavailable } = needed(rated);

  const quotedAt = clock.now();
  const taxRatePpm = from.taxRatePpm ?? 0;
  const terms = {
    tripId: id,
    revision,
    bags,
    taxRatePpm,
    expiresAt: addMinutes(quotedAt, LIMITS.quoteMinutes).toISOString(),
  };
  const quotes = rates.map((rate) => priceService(rate, terms));

  const openDays = input.collection === 'pickup' ? options.days : options.dropoffDays;
  const { recommendedQuoteId = null, earlierShipping = null } = needBy
    ? timingAdvice(quotes, rates, openDays, shipDate)
    : {};
  const answer = writtenOnce({
    tripId: id,
    quotedAt: quotedAt.toISOString(),
    quotes,
    unavailable,
    recommendedQuoteId,
    earlierShipping,
  });

  const row = {
    from: from.postal,
    to: to.postal,
    id,
    userId,
    revision,
    fromAddressId,
    toAddressId,
    fromVersion: from.version,
    toVersion: to.version,
    timeZone: options.timeZone,
    bags,
    collection,
    needBy,
    holdFor,
    taxRatePpm,
    quotes: answer,
    quotedAt,
    createdAt: quotedAt,
  };
  if (!input.tripId) await insertTrip(db, row);
  else if ((await storeRequote(db, row)).length === 0)
    throw conflict('quote_superseded', 'A newer quote for this trip has replaced this one');
  return answer;
}

const PURGE_BATCH = 5_000;

export async function purgeOldDrafts({ db, clock }: Services): Promise<void> {
  const stale = and(
    isUnpaid,
    isNull(trips.activity),
    lt(trips.quotedAt, addMinutes(clock.now(), -LIMITS.draftDays * 24 * 60)),
  );
  const batch = db.orm
    .select({ id: trips.id })
    .from(trips)
    .where(stale)
    .limit(PURGE_BATCH)
    .for('update', { skipLocked: true });
  while (
    (await db.orm.delete(trips).where(inArray(trips.id, batch)).returning({ id: trips.id })).length ===
    PURGE_BATCH
  );
}
