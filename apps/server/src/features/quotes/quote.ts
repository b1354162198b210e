import { addMinutes, isSamePlace, LIMITS, shipDateOf, type QuotedTrip, type QuoteInput } from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import { statement, type Given } from '../../db/statement';
import { invalid, notFound } from '../../errors';
import { newId } from '../../ids';
import { writtenOnce } from '../../json';
import { needed } from '../../ports/guard';
import type { Services } from '../../services';
import { addresses } from '../addresses/tables';
import { chooseCollection } from '../collection/choice';
import { taxRates } from '../taxes/tables';
import { insertDraft, nextRevision, storeRequote } from '../trips/draft-store';
import { checkDraftLimit } from './drafts';
import { measureBags } from './measure-bags';
import { priceService, timingAdvice } from './pricing';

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
  const { db, carrier, clock } = services;
  const { fromAddressId, toAddressId, needBy = null, holdFor = null } = input;
  const [from, to] = await findEnds(db, [fromAddressId, toAddressId]);
  if (from?.userId !== userId || to?.userId !== userId) throw notFound('address');
  if (isSamePlace(from.postal, to.postal))
    throw invalid({ toAddressId: 'From and To must be different addresses' });
  const bags = await measureBags(services, input.parcels);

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
  await (input.tripId ? storeRequote : insertDraft)(db, row);
  return answer;
}
