import { rowInserter } from '../db/statement';
import { Refusal } from '../errors';
import { returnPromoUse } from '../features/promos/promos';
import type { Label, Pickup } from '../ports/carrier';
import type { Services } from '../services';
import type { SubjectKind } from '../staff-queue/tables';
import { settle, type Attempt, type Procedure } from './procedure';
import { queueReversals, tryReversals } from './reversals';
import { buy, StepFailed, undosOf, type AnyAttempt, type PurchasePlan } from './steps';
import { payments, type ReversalRow } from './tables';

export type { PurchasePlan };

export interface Bought {
  paymentId: string | null;
  labels: Label[];
  pickup: Pickup | null;
}

export interface Purchase<Detail> {
  name: string;
  subjectKind: SubjectKind;
  /** Runs in the settling transaction. Reversals that it queues and returns are tried straight after. */
  succeed(
    services: Services,
    attempt: Attempt<PurchasePlan<Detail>>,
    bought: Bought,
  ): Promise<ReversalRow[] | void>;
  /** Runs in the settling transaction. */
  fail(services: Services, attempt: Attempt<PurchasePlan<Detail>>, reason: Refusal): Promise<void>;
  /** Ends each failure's message. */
  reassurance?: string;
}

const NO_CHARGE = 'No charge remains, and you can pay again.';

const insertPayment = rowInserter(payments);

async function recordPayment(
  { db, clock }: Services,
  attempt: AnyAttempt,
  hold: string | null,
): Promise<string | null> {
  const { id, userId, subjectId: refId, plan } = attempt;
  if (!plan.charge) return null;
  const { purpose, request } = plan.charge;
  const status = hold ? 'succeeded' : 'failed';
  await insertPayment(db, [
    {
      id,
      userId,
      purpose,
      refundedCents: 0,
      refId,
      processorId: hold,
      amountCents: request.amountCents,
      status,
      createdAt: clock.now(),
    },
  ]);
  return id;
}

/** Authorise, buy the labels, book the pickup, capture; or else undo all of it. */
export function purchaseProcedure<Detail>(purchase: Purchase<Detail>): Procedure<PurchasePlan<Detail>> {
  const { name, subjectKind, reassurance = NO_CHARGE } = purchase;

  function abandon(
    services: Services,
    attempt: Attempt<PurchasePlan<Detail>>,
    failure: StepFailed,
  ): Promise<ReversalRow[]> {
    const status = failure.code.startsWith('payment_') ? 402 : 409;
    const reason = new Refusal(status, failure.code, `${failure.message} ${reassurance}`);
    return settle(services, attempt, reason, async () => {
      await purchase.fail(services, attempt, reason);
      await recordPayment(services, attempt, null);
      await returnPromoUse(services, attempt.plan.promoCode);
      return queueReversals(
        services,
        { userId: attempt.userId, subjectKind, subjectId: attempt.subjectId },
        undosOf(attempt, failure),
      );
    });
  }

  return {
    name,
    subjectKind,
    async run(services, attempt) {
      const queued = await buy(services, attempt, subjectKind).then(
        ({ hold, ...bought }) =>
          settle(services, attempt, null, async () =>
            purchase.succeed(services, attempt, {
              ...bought,
              paymentId: await recordPayment(services, attempt, hold),
            }),
          ),
        (error: unknown) => {
          if (error instanceof StepFailed) return abandon(services, attempt, error);
          throw error;
        },
      );
      if (queued) await tryReversals(services, queued);
    },
  };
}
