import { cents, type Ledger } from '@luggage/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { statement, type Given } from '../../db/statement';
import { done, refused, UNKNOWN, type Outcome } from '../../ports/outcome';
import type { AuthorizeRequest, PaymentCalls, Processor } from '../../ports/payments';
import { processorHolds as holds } from './tables';

export interface BuiltInPayments extends Processor {
  sandbox: { ledger: () => Promise<Ledger['payments']> };
}

const IDENTITY = { name: 'Test processor', notice: 'Test payment: no money moved' };

const METHODS = [
  { ref: 'test_card', name: 'Test card', note: 'Approves the payment', limitCents: 10_000_000 },
  {
    ref: 'test_card_low_limit',
    name: 'Low-limit test card',
    note: 'Declines anything over $50',
    limitCents: 5_000,
  },
];

const chargeable = cents.min(1);
const BAD_AMOUNT = refused('The processor does not take this amount');

function refusalOf({ amountCents, paymentMethodRef }: AuthorizeRequest): string | null {
  const limit = METHODS.find(({ ref }) => ref === paymentMethodRef)?.limitCents;
  if (limit === undefined) return 'This payment method is not known';
  return amountCents > limit ? 'The card was declined' : null;
}

const insert = statement(
  (orm, given: Given<Pick<typeof holds.$inferSelect, 'reference' | 'amountCents' | 'state' | 'refusal'>>) =>
    orm
      .insert(holds)
      .values(given.columns(holds, ['reference', 'amountCents', 'state', 'refusal']))
      // Unlike "do nothing", this waits for a simultaneous first call and returns its row.
      .onConflictDoUpdate({ target: holds.reference, set: { reference: sql`excluded.reference` } })
      .returning({ refusal: holds.refusal }),
);

/** A hold's handle is the reference that it was authorised under. */
export function createPayments({ db }: { db: Database }): BuiltInPayments {
  const { orm } = db;

  function ending(state: 'captured' | 'released'): PaymentCalls['capture'] {
    const update = orm
      .update(holds)
      .set({ state })
      .where(and(eq(holds.reference, sql.placeholder('handle')), inArray(holds.state, ['authorized', state])))
      .returning({ reference: holds.reference })
      .prepare(`processor_${state}`);
    return async ({ handle }): Promise<Outcome<null>> => {
      const ended = await update.execute({ handle });
      return ended.length > 0 ? done(null) : refused(`There is no open hold to be ${state}`);
    };
  }

  return {
    identity: IDENTITY,
    calls: {
      listMethods: () => Promise.resolve(done(METHODS.map(({ ref, name, note }) => ({ ref, name, note })))),

      async authorize(request) {
        const { reference, amountCents } = request;
        if (!chargeable.safeParse(amountCents).success) return BAD_AMOUNT;
        const refusal = refusalOf(request);
        const state = refusal ? 'declined' : 'authorized';
        const [first] = await insert(db, { reference, amountCents, state, refusal });
        if (!first) return UNKNOWN;
        return first.refusal ? refused(first.refusal) : done({ handle: reference });
      },

      capture: ending('captured'),
      release: ending('released'),

      async refund({ reference, handle, amountCents }) {
        if (!chargeable.safeParse(amountCents).success) return BAD_AMOUNT;
        const fits = sql`(${holds.state} = 'captured' and ${amountCents} <= ${holds.amountCents} - ${holds.refundedCents})`;
        const isFirst = sql`not (${holds.refunds} ? ${reference})`;
        const [hold] = await orm
          .update(holds)
          .set({
            refundedCents: sql`${holds.refundedCents} + case when ${fits} and ${isFirst} then ${amountCents} else 0 end`,
            // The right side wins, so an earlier answer stays.
            refunds: sql`jsonb_build_object(${reference}::text, ${fits}) || ${holds.refunds}`,
          })
          .where(eq(holds.reference, handle))
          .returning({ refunds: holds.refunds });
        return hold?.refunds[reference] ? done(null) : refused('This is more than remains of the payment');
      },
    },
    sandbox: {
      ledger: () =>
        orm
          .select({
            reference: holds.reference,
            amountCents: holds.amountCents,
            refundedCents: holds.refundedCents,
            state: holds.state,
          })
          .from(holds)
          .orderBy(holds.sequence),
    },
  };
}
