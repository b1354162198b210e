// A payment's whole path. `attempts.ts` opens the attempt and `lease.ts` runs it, again after a crash; `buy` makes
// the provider calls in order; `succeed` or `abandon` records the end; `reversals.ts` takes back what must go.
import { eq } from 'drizzle-orm';
import { Refusal } from '../errors';
import type { Label, Pickup } from '../ports/carrier';
import type { Services } from '../services';
import type { SubjectKind } from '../staff-queue/tables';
import { recordCharge } from './ledger';
import { failureOf, isOverdue, referenceFor, settle, type Attempt, type Procedure } from './procedure';
import { isReversing, queueReversals, tryReversals } from './reversals';
import { advance, callerFor, hasReached, StepFailed, undosOf, type PurchasePlan } from './steps';
import { attempts } from './tables';

export type { PurchasePlan };

/** In the order of the plan's requests. */
export interface Bought {
  labels: Label[];
  pickups: Pickup[];
  updatedPickups: Pickup[];
}

export interface Purchase<Detail> {
  name: string;
  subjectKind: SubjectKind;
  /** Runs in the settling transaction. Reversals that it queues and returns are tried straight after. */
  succeed(
    services: Services,
    attempt: Attempt<PurchasePlan<Detail>>,
    bought: Bought,
  ): Promise<string[] | void>;
  /** Runs in the settling transaction. `unanswered` is set if no provider refused: one was silent for too long. */
  fail(
    services: Services,
    attempt: Attempt<PurchasePlan<Detail>>,
    reason: Refusal,
    unanswered: boolean,
  ): Promise<void>;
  /** Runs once success is recorded, with no transaction open. A crash skips it. */
  afterSuccess?(services: Services, detail: Detail): Promise<void>;
  /** Says where a failure leaves the traveller. By default, they can pay again. */
  afterFailure?(detail: Detail): string;
  /** When its ship day ends. A run that is resumed after that is undone, unless the capture may have been sent. */
  lapsesAt?(detail: Detail): Date | null;
}

const NOT_PAID = 'The payment didn’t go through';

/** Each call gives its first answer when repeated, so a resumed run needs no results stored. */
async function buy<Detail>(
  services: Services,
  attempt: Attempt<PurchasePlan<Detail>>,
  purchase: Purchase<Detail>,
): Promise<Bought & { processorId: string | null }> {
  const { carrier, payments: processor } = services;
  const { plan } = attempt;
  const callEach = callerFor(services, attempt, purchase.subjectKind);

  const lapsesAt = isOverdue(services, attempt) && purchase.lapsesAt?.(plan.detail);
  if (lapsesAt && lapsesAt <= services.clock.now() && !hasReached(attempt, 'capture'))
    throw new StepFailed('collection_unavailable', 'The ship day passed before we could finish.', null);

  const [hold] = await callEach(
    plan.charge ? [{ ...plan.charge.request, customerId: attempt.userId }] : [],
    processor.authorize,
    (_, unanswered) => [unanswered ? 'payment_unanswered' : 'payment_declined', NOT_PAID],
  );

  if (plan.labels.length > 0) await advance(services, attempt, 'labels');
  const labels = await callEach(plan.labels, carrier.buyLabel, ({ position }) => [
    'label_failed',
    `We couldn’t get the label for bag ${position}`,
  ]);

  if (plan.pickups.length + plan.pickupUpdates.length > 0) await advance(services, attempt, 'pickup');
  const pickups = await callEach(plan.pickups, carrier.schedulePickup, () => [
    'pickup_failed',
    'We couldn’t book the pickup',
  ]);
  const updatedPickups = await callEach(
    plan.pickupUpdates.map(({ request }) => request),
    carrier.updatePickup,
    () => ['pickup_failed', 'We couldn’t update the pickup'],
  );

  if (hold) {
    await advance(services, attempt, 'capture');
    const capture = { reference: referenceFor(attempt.id, 'capture'), handle: hold.handle };
    await callEach([capture], processor.capture, () => ['payment_declined', NOT_PAID], { isLast: true });
  }
  return { labels, pickups, updatedPickups, processorId: hold?.handle ?? null };
}

export function purchaseProcedure<Detail>(purchase: Purchase<Detail>): Procedure<PurchasePlan<Detail>> {
  type Paying = Attempt<PurchasePlan<Detail>>;
  const { name, subjectKind } = purchase;

  async function record(
    services: Services,
    { id, userId, plan }: Paying,
    processorId: string | null,
  ): Promise<void> {
    if (plan.charge)
      await recordCharge(services, { userId, subjectKind, paymentId: id, processorId }, plan.charge);
  }

  async function succeed(
    services: Services,
    attempt: Paying,
    bought: Bought & { processorId: string | null },
  ): Promise<void> {
    const queued = await settle(services, attempt, null, async () => {
      await record(services, attempt, bought.processorId);
      return purchase.succeed(services, attempt, bought);
    });
    await tryReversals(services, queued ?? []);
    await purchase.afterSuccess?.(services, attempt.plan.detail);
  }

  /** "No charge remains" is said only once the processor has let go of the hold. */
  async function abandon(services: Services, attempt: Paying, failure: StepFailed): Promise<void> {
    const { id, userId, subjectId, plan } = attempt;
    const undos = undosOf(attempt, failure);
    const next = purchase.afterFailure?.(plan.detail) ?? 'You can pay again.';
    const refusal = (money: string): Refusal =>
      new Refusal(
        failure.code.startsWith('payment_') ? 402 : 409,
        failure.code,
        `${failure.message} ${money}${next}`,
      );
    const cleared = refusal(plan.charge ? 'No charge remains. ' : '');
    const holdAt = undos.findIndex(({ kind }) => kind === 'hold');
    const reason =
      holdAt < 0
        ? cleared
        : refusal(
            'You won’t be charged, and we’ve asked for any hold on your payment method to be released. ',
          );

    const queued = await settle(services, attempt, reason, async () => {
      await purchase.fail(services, attempt, reason, failure.refusedReference === null);
      await record(services, attempt, null);
      return queueReversals(services, { userId, subjectKind, subjectId }, undos);
    });
    await tryReversals(services, queued);
    const release = queued[holdAt];
    if (release && !(await isReversing(services, release)))
      await services.db.orm
        .update(attempts)
        .set({ failure: failureOf(cleared) })
        .where(eq(attempts.id, id));
  }

  return {
    name,
    subjectKind,
    run: (services, attempt) =>
      buy(services, attempt, purchase).then(
        (bought) => succeed(services, attempt, bought),
        (error: unknown) => {
          if (error instanceof StepFailed) return abandon(services, attempt, error);
          throw error;
        },
      ),
  };
}
