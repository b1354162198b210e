// Turns a live quote into what the traveller agrees to, and takes its draft for that.
import type { Discount, Quote } from '@luggage/core';
import { and, eq, inArray, isNull, notExists, sql } from 'drizzle-orm';
import { Raced } from '../../checkout/attempts';
import { statement, type Given } from '../../db/statement';
import type { Services } from '../../services';
import { addresses } from '../addresses/tables';
import { quoteExpired } from '../quotes/offer';
import { withPrice, type Agreement } from '../trips/agreement';
import { drafts, trips, type DraftRow } from '../trips/tables';

export function agreementFrom(
  draft: DraftRow,
  quote: Quote,
  promoCode: string | null,
  discount: Discount | null,
): Agreement {
  const { fromAddressId, toAddressId, from, to, timeZone, needBy, holdFor, collection, taxRatePpm } = draft;
  const { serviceCode, serviceName, estDeliveryDate, dueBy } = quote;
  const rated = draft.bags.map((bag, at) => {
    const price = quote.parcels[at];
    if (!price) throw new Error(`Quote ${quote.id} leaves a bag out`);
    return {
      ...bag,
      position: at + 1,
      charges: price.charges,
      rateCents: price.rateCents,
      coverageCents: price.coverageCents,
    };
  });
  const journey = { fromAddressId, toAddressId, from, to, timeZone, needBy, holdFor, collection };
  const service = { serviceCode, serviceName, estDeliveryDate, dueBy };
  return {
    ...journey,
    ...service,
    promoCode,
    ...withPrice(rated, quote.pickupCents, { taxRatePpm, discount }),
  };
}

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

/** In the opening transaction. An edit to either address since the quote has ended it. */
export async function claimDraft({ db }: Services, draft: DraftRow, reference: string): Promise<void> {
  const held = await holdAddresses(db, draft);
  if ((await markPaying(db, { ...draft, reference })).length === 0) throw new Raced();
  const versionOf = (id: string): number | undefined => held.find((address) => address.id === id)?.version;
  if (
    versionOf(draft.fromAddressId) !== draft.fromVersion ||
    versionOf(draft.toAddressId) !== draft.toVersion
  )
    throw quoteExpired();
}
