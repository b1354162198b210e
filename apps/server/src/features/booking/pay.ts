import { shipDateOf, tripShares, type PayInput } from '@luggage/core';
import { and, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { runAttempt, Raced, type AttemptAnswer, type Opening } from '../../checkout/attempts';
import { chargeOf, checkExpectedTotal } from '../../checkout/charge';
import { referenceFor } from '../../checkout/procedure';
import { statement, type Given } from '../../db/statement';
import { conflict } from '../../errors';
import { newReference } from '../../ids';
import type { Services } from '../../services';
import { addresses } from '../addresses/tables';
import { checkCollection } from '../collection/choice';
import { pickupRequestOf } from '../collection/pickups';
import { takePromoUse } from '../promos/promos';
import { offerOf, quoteExpired } from '../quotes/offer';
import { ownedTrip } from '../trips/queries';
import { isUnpaid, trips, type TripRow } from '../trips/tables';
import { booking, type BookingPlan } from './booking';

/** Editing or deleting an address waits for this lock, and then sees the payment. */
const holdAddresses = statement((orm, given: Given<Record<string, unknown>>) =>
  orm
    .select({ id: addresses.id, version: addresses.version })
    .from(addresses)
    .where(inArray(addresses.id, [sql.placeholder('fromAddressId'), sql.placeholder('toAddressId')]))
    .orderBy(addresses.id)
    .for('key share'),
);

const takeTrip = statement((orm, given: Given<Record<string, unknown>>) => {
  const other = alias(trips, 'other');
  const referenceInUse = orm
    .select({ id: other.id })
    .from(other)
    .where(and(eq(other.reference, given('reference')), sql`${other.id} <> ${given('id')}`));
  return orm
    .update(trips)
    .set({ ...given.columns(trips, ['reference', 'termsAcceptedAt']), activity: 'paying', failure: null })
    .where(
      and(
        eq(trips.id, given('id')),
        eq(trips.revision, given('revision')),
        sql`(${isUnpaid}) is true`,
        isNull(trips.activity),
        notExists(referenceInUse),
      ),
    )
    .returning({ id: trips.id });
});

async function claimTrip({ db, clock }: Services, trip: TripRow, reference: string): Promise<void> {
  const held = await holdAddresses(db, { fromAddressId: trip.fromAddressId, toAddressId: trip.toAddressId });
  const taken = await takeTrip(db, {
    id: trip.id,
    revision: trip.revision,
    reference,
    termsAcceptedAt: clock.now(),
  });
  if (taken.length === 0) throw new Raced();
  const versionOf = (id: string): number | undefined => held.find((address) => address.id === id)?.version;
  if (versionOf(trip.fromAddressId) !== trip.fromVersion || versionOf(trip.toAddressId) !== trip.toVersion)
    throw quoteExpired();
}

async function prepareBooking(
  services: Services,
  trip: TripRow,
  input: PayInput,
  attemptId: string,
): Promise<Opening<BookingPlan> | null> {
  if (trip.status === 'cancelled')
    throw conflict('trip_cancelled', 'This trip was cancelled. Book a new one');
  if (trip.status !== 'quoted') return null;
  if (trip.activity) throw new Raced();
  const { promoCode } = input;
  const { quote, costs, totals } = await offerOf(services, trip, input.quoteId, promoCode);
  checkExpectedTotal(totals.totalCents, input.expectedTotalCents);
  await checkCollection(services, trip.from, trip.collection);

  const { from, to, holdFor, collection, fromAddressId, timeZone } = trip;
  const tripReference = trip.reference ?? newReference('LS');
  const shipment = {
    from,
    to,
    holdFor,
    tripReference,
    parcelCount: trip.bags.length,
    serviceCode: quote.serviceCode,
    shipDate: shipDateOf(collection),
    collection: collection.collection,
  };
  const labels = trip.bags.map((parcel, at) => ({
    ...shipment,
    parcel,
    position: at + 1,
    reference: referenceFor(attemptId, `label${at + 1}`),
  }));
  return {
    subjectId: trip.id,
    plan: {
      charge: chargeOf(attemptId, 'trip', totals.totalCents, input.paymentMethodRef),
      labels,
      pickup: pickupRequestOf(
        attemptId,
        from,
        collection,
        labels.map((label) => label.reference),
      ),
      promoCode,
      detail: { quote, totals, shares: tripShares(costs, totals), fromAddressId, timeZone },
    },
    async claim() {
      await claimTrip(services, trip, tripReference);
      await takePromoUse(services, promoCode);
    },
  };
}

export function payForTrip(
  services: Services,
  userId: string,
  tripId: string,
  key: string,
  input: PayInput,
): Promise<AttemptAnswer> {
  return runAttempt(services, {
    procedure: booking,
    userId,
    key,
    input,
    subjectId: tripId,
    prepare: async (attemptId) =>
      prepareBooking(services, await ownedTrip(services, userId, tripId), input, attemptId),
  });
}
