import {
  addMinutes,
  isSamePlace,
  LIMITS,
  recommend,
  shipDateOf,
  type QuotedTrip,
  type QuoteInput,
} from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import { statement, type Given } from '../../db/statement';
import { invalid, notFound } from '../../errors';
import { newId } from '../../ids';
import { writtenOnce } from '../../json';
import type { Services } from '../../services';
import { addresses } from '../addresses/tables';
import { taxRates } from '../taxes/tables';
import { beginRequote, storeQuotes, tripBehind } from '../trips/draft-store';
import { checkDraftLimit } from './drafts';
import { measureBags } from './measure-bags';
import { checkOutbound } from './outbound';
import { priceTrip } from './price-trip';

const findAddresses = statement((orm, given: Given<{ ids: string[] }>) =>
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

export async function quoteTrip(services: Services, userId: string, input: QuoteInput): Promise<QuotedTrip> {
  const { db, clock } = services;
  const { fromAddressId, toAddressId, needBy = null, holdFor = null } = input;
  const [from, to] = await findEnds(db, [fromAddressId, toAddressId]);
  if (from?.userId !== userId || to?.userId !== userId) throw notFound('address');
  if (isSamePlace(from.postal, to.postal))
    throw invalid({ toAddressId: 'From and To must be different addresses' });
  const bags = await measureBags(services, input.parcels);

  if (!input.tripId) await checkDraftLimit(services, userId);
  const target = input.tripId
    ? await beginRequote(services, userId, input.tripId)
    : { id: newId(), revision: 1, reference: null, isNew: true };
  const { id, revision, reference, isNew } = target;
  // A scheduled trip keeps its place in a round trip.
  const { returnOf = null } = (await tripBehind(services, { id, userId, reference })) ?? input;
  if (returnOf) await checkOutbound(services, userId, { id, returnOf, shipDate: shipDateOf(input) });

  const taxRatePpm = from.taxRatePpm ?? 0;
  const { prices, unavailable, advice, collection, options, deadline, booksOn } = await priceTrip(
    services,
    { from: from.postal, to: to.postal, bags, collection: input, needBy, holdFor, taxRatePpm },
    { planAhead: input.planAhead ?? false, remembered: from },
  );

  const quotedAt = clock.now();
  const expiresAt = addMinutes(quotedAt, LIMITS.quoteMinutes).toISOString();
  const quotes = prices.map((price) => ({
    id: `${id}.${revision}.${price.serviceCode}`,
    tripId: id,
    expiresAt,
    ...price,
  }));
  const answer = writtenOnce({
    tripId: id,
    quotedAt: quotedAt.toISOString(),
    quotes,
    recommendedQuoteId: (deadline && recommend(quotes)?.id) ?? null,
    unavailable,
    earlierShipping: advice.earlierShipping,
    laterShipping: advice.laterShipping,
    deadline,
    booksOn,
  });

  const row = {
    from: from.postal,
    to: to.postal,
    id,
    userId,
    revision,
    reference,
    isNew,
    returnOf,
    fromAddressId,
    toAddressId,
    fromVersion: from.version,
    toVersion: to.version,
    timeZone: options.timeZone,
    bags: bags.map((bag) => ({ id: newId(), ...bag })),
    collection,
    needBy,
    holdFor,
    taxRatePpm,
    quotes: answer,
    quotedAt,
    createdAt: quotedAt,
  };
  await storeQuotes(db, row);
  return answer;
}
