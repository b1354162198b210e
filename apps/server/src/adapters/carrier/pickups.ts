import { collectionProblems, type CollectionOptions, type Ledger, type PostalAddress } from '@luggage/core';
import { and, arrayContains, arrayOverlaps, eq, isNull, not, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Database } from '../../db/database';
import { statement, type Given } from '../../db/statement';
import type { CarrierCalls, PickupRequest } from '../../ports/carrier';
import { done, refused, UNKNOWN, type Outcome } from '../../ports/outcome';
import { collectionDays } from './collection-days';
import { newConfirmation } from './numbers';
import type { Pricing } from './pricing';
import { NOT_SERVED, servedPlace } from './route';
import { carrierPickups as pickups, type PickupRecord } from './tables';

interface PickupDesk extends Pick<
  CarrierCalls,
  'pickupOptions' | 'schedulePickup' | 'updatePickup' | 'cancelPickup'
> {
  forgetNotes: (labelReferences: readonly string[]) => Promise<void>;
  missPickup: (confirmation: string) => Promise<boolean>;
  ledger: () => Promise<Ledger['pickups']>;
}

const NO_SUCH_PICKUP = refused('The carrier has no such pickup');

function refusalOf({ date, readyTime, closeTime }: PickupRequest, options: CollectionOptions): string | null {
  const choice = { collection: 'pickup', pickupDate: date, readyTime, closeTime } as const;
  return Object.values(collectionProblems(choice, options))[0] ?? null;
}

const insert = statement(
  (
    orm,
    given: Given<Omit<PickupRecord, 'sequence' | 'updates' | 'missed' | 'dropoffDate' | 'cancelledAt'>>,
  ) =>
    orm
      .insert(pickups)
      .values(
        given.columns(pickups, [
          'reference',
          'confirmation',
          'refusal',
          'labelReferences',
          'date',
          'readyTime',
          'spot',
          'note',
          'createdAt',
        ]),
      )
      .onConflictDoUpdate({ target: pickups.reference, set: { reference: sql`excluded.reference` } })
      .returning({ confirmation: pickups.confirmation, refusal: pickups.refusal }),
);

/** A pickup's handle is the reference that it was scheduled under. */
export function createPickupDesk(db: Database, clock: Clock, pricing: Pricing): PickupDesk {
  const { orm } = db;
  const accepted = isNull(pickups.refusal);

  function optionsAt(address: PostalAddress): Outcome<CollectionOptions> {
    const place = servedPlace(address.zip);
    if (!place) return NOT_SERVED;
    return done({
      pickupFeeCents: pricing.pickupCents(address),
      ...collectionDays(clock.now(), place.timeZone),
    });
  }

  return {
    pickupOptions: ({ address }) => Promise.resolve(optionsAt(address)),

    async schedulePickup(request) {
      const options = optionsAt(request.address);
      if (options.state !== 'done') return options;
      const refusal = refusalOf(request, options.value);
      const [first] = await insert(db, {
        ...request,
        // A note may name someone, so it is kept only while a driver might need it.
        note: refusal ? null : request.note,
        confirmation: newConfirmation(),
        refusal,
        createdAt: clock.now(),
      });
      if (!first) return UNKNOWN;
      if (first.refusal) return refused(first.refusal);
      return done({ handle: request.reference, confirmation: first.confirmation });
    },

    async updatePickup({ reference, handle, labelReferences, spot, note }) {
      const itself = and(eq(pickups.reference, handle), accepted);
      const answer = { confirmation: pickups.confirmation };
      const updated = await orm
        .update(pickups)
        .set({
          labelReferences,
          spot,
          note,
          updates: sql`array_append(${pickups.updates}, ${reference}::text)`,
        })
        .where(and(itself, isNull(pickups.cancelledAt), not(arrayContains(pickups.updates, [reference]))))
        .returning(answer);
      const [found] = updated.length > 0 ? updated : await orm.select(answer).from(pickups).where(itself);
      return found ? done({ handle, ...found }) : NO_SUCH_PICKUP;
    },

    async cancelPickup({ handle, dropoffDate }) {
      const found = await orm
        .update(pickups)
        .set({
          note: null,
          cancelledAt: sql`coalesce(${pickups.cancelledAt}, ${clock.now().toISOString()})`,
          dropoffDate: sql`coalesce(${pickups.dropoffDate}, ${dropoffDate})`,
        })
        .where(and(eq(pickups.reference, handle), accepted))
        .returning({ reference: pickups.reference });
      return found.length > 0 ? done(null) : NO_SUCH_PICKUP;
    },

    async forgetNotes(labelReferences) {
      if (labelReferences.length === 0) return;
      await orm
        .update(pickups)
        .set({ note: null })
        .where(arrayOverlaps(pickups.labelReferences, [...labelReferences]));
    },

    async missPickup(confirmation) {
      const found = await orm
        .update(pickups)
        .set({ missed: true })
        .where(and(eq(pickups.confirmation, confirmation), accepted))
        .returning({ reference: pickups.reference });
      return found.length > 0;
    },

    ledger: () =>
      orm
        .select({
          reference: pickups.reference,
          confirmation: pickups.confirmation,
          cancelled: sql<boolean>`${pickups.cancelledAt} is not null`,
          labelReferences: pickups.labelReferences,
          date: pickups.date,
          spot: pickups.spot,
          note: pickups.note,
        })
        .from(pickups)
        .where(accepted)
        .orderBy(pickups.sequence),
  };
}
