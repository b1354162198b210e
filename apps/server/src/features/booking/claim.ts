// Takes the drafts, and any scheduled trips behind them, in the transaction that opens an attempt.
import { shipDateOf } from '@luggage/core';
import { and, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import { Raced } from '../../checkout/attempts';
import { statement, type Given } from '../../db/statement';
import { conflict } from '../../errors';
import type { Services } from '../../services';
import { addresses } from '../addresses/tables';
import { takePromoUse } from '../promos/promos';
import { quoteExpired, type Offer } from '../quotes/offer';
import { checkLegOrder, lockLegs, requireIdleOtherLeg } from '../trips/legs';
import { findTrip, lockTrip, updateTrip, type StoredTrip } from '../trips/queries';
import { drafts, trips, type DraftRow } from '../trips/tables';
import type { BookingTerms } from './plan';

/** Editing or deleting an address waits for this lock, and then sees the payment. */
const holdAddresses = statement((orm, given: Given<Pick<DraftRow, 'fromAddressId' | 'toAddressId'>>) =>
  orm
    .select({ id: addresses.id, version: addresses.version })
    .from(addresses)
    .where(inArray(addresses.id, sql`(${given('fromAddressId')}, ${given('toAddressId')})`))
    .orderBy(addresses.id)
    .for('key share'),
);

const markPaying = statement((orm, given: Given<Pick<DraftRow, 'id' | 'revision' | 'reference'>>) => {
  const referenceInUse = orm
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.reference, given('reference')), sql`${trips.id} <> ${given('id')}`));
  return orm
    .update(drafts)
    .set({ reference: given('reference'), activity: 'paying', failure: null })
    .where(
      and(
        eq(drafts.id, given('id')),
        eq(drafts.revision, given('revision')),
        isNull(drafts.activity),
        notExists(referenceInUse),
      ),
    )
    .returning({ id: drafts.id });
});

async function addressesAreAsQuoted({ db }: Services, draft: DraftRow): Promise<boolean> {
  const held = await holdAddresses(db, draft);
  const versionOf = (id: string): number | undefined => held.find((address) => address.id === id)?.version;
  return (
    versionOf(draft.fromAddressId) === draft.fromVersion && versionOf(draft.toAddressId) === draft.toVersion
  );
}

/** Takes a scheduled trip for booking, unless anything has happened to it since it was read. */
export async function claimScheduled(services: Services, read: StoredTrip): Promise<void> {
  const { status, activity, revision, failure } = await lockTrip(services, read.id);
  if (status !== 'scheduled' || activity || revision !== read.revision || !failure !== !read.failure)
    throw new Raced();
  await updateTrip(services, read.id, { activity: 'paying' });
}

/** Locks the stored legs of the round trip that this one belongs to, and refuses what would not fit them. */
async function holdRoundTrip(
  services: Services,
  { draft, scheduled }: Offer,
  { trip: { agreement }, returnLeg }: BookingTerms,
): Promise<void> {
  const { id, userId, returnOf } = draft;
  if (!returnOf && !scheduled) return;
  if (returnOf && !(await findTrip(services, userId, returnOf)))
    throw conflict('outbound_not_booked', 'Book or schedule the outbound trip first, or the two together');
  const { trip: outbound, other: back } = await lockLegs(services, { id: returnOf ?? id, returnOf: null });
  const wantedReturnId = returnOf ? id : returnLeg?.id;
  if (wantedReturnId && back && back.id !== wantedReturnId && back.status !== 'cancelled')
    throw conflict(
      'return_exists',
      `This trip already has a return, ${back.reference}. Change or cancel that one`,
    );
  const leg = { ...draft, returnTripId: returnOf ? null : outbound.returnTripId };
  await requireIdleOtherLeg(services, leg, returnOf ? outbound : back);
  if (!returnLeg)
    await checkLegOrder(services, leg, { ...agreement, shipDate: shipDateOf(agreement.collection) });
}

/** Addresses, then trips, then drafts: the order in which everything else locks them. */
export async function claimOffers(
  services: Services,
  terms: BookingTerms,
  offers: [Offer, ...Offer[]],
): Promise<void> {
  let asQuoted = true;
  for (const { draft } of offers) asQuoted &&= await addressesAreAsQuoted(services, draft);
  await holdRoundTrip(services, offers[0], terms);
  for (const { draft, scheduled } of offers) {
    if (scheduled) await claimScheduled(services, scheduled);
    const { reference } = draft.id === terms.returnLeg?.id ? terms.returnLeg : terms.trip;
    if ((await markPaying(services.db, { ...draft, reference })).length === 0) throw new Raced();
  }
  // Only now, since a draft that another device has paid for meanwhile is not an expired one.
  if (!asQuoted) throw quoteExpired();
  await takePromoUse(services, offers[0].draft.userId, terms.promoTaken);
}
