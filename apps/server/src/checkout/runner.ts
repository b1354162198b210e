import { paymentStep, type PaymentStep } from '@luggage/core';
import { and, eq, sql } from 'drizzle-orm';
import { given, rowInserter, statement } from '../db/statement';
import { Refusal } from '../errors';
import type { SubjectKind } from '../features/flags/tables';
import { returnPromoUse } from '../features/promos/promos';
import type { Label, LabelRequest, Pickup, PickupRequest } from '../ports/carrier';
import type { Outcome } from '../ports/outcome';
import type { Services } from '../services';
import type { Charge } from './charge';
import {
  HandedOver,
  insist,
  isOverdue,
  referenceFor,
  settle,
  untilAnswered,
  type Attempt,
  type Procedure,
} from './procedure';
import { queueReversals, tryReversals } from './reversals';
import { attempts, payments, type ReversalRow } from './tables';
import type { Undo } from './undo';

/** Everything to be bought, frozen when the attempt opens. Any part may be empty. */
export interface PurchasePlan<Detail> {
  charge: Charge | null;
  labels: LabelRequest[];
  pickup: PickupRequest | null;
  /** A use taken in `claim`, which a failure gives back. */
  promoCode: string | null;
  /** Whatever the purchase's own `succeed` and `fail` need. */
  detail: Detail;
}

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

type AnyAttempt = Attempt<PurchasePlan<unknown>>;

class StepFailed extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The reference of a call that was refused, and so needs no undoing. */
    readonly refusedReference: string | null,
  ) {
    super(message);
  }
}

const moveStep = statement((orm) =>
  orm
    .update(attempts)
    .set({ step: given('to') })
    .where(and(eq(attempts.id, given('id')), sql`status = 'running'`, eq(attempts.step, given('from'))))
    .returning({ id: attempts.id }),
);

const insertPayment = rowInserter(payments, [
  'id',
  'userId',
  'purpose',
  'refId',
  'processorId',
  'amountCents',
  'status',
  'createdAt',
]);

function hasReached(attempt: AnyAttempt, step: PaymentStep): boolean {
  return paymentStep.options.indexOf(attempt.step) >= paymentStep.options.indexOf(step);
}

/** Recorded before a step's calls are sent, so that a failure knows all that may need undoing. */
async function advance({ db }: Services, attempt: AnyAttempt, to: PaymentStep): Promise<void> {
  if (hasReached(attempt, to)) return;
  if ((await moveStep(db, { id: attempt.id, from: attempt.step, to })).length === 0) throw new HandedOver();
  attempt.step = to;
}

function valueOf<Value>(outcome: Outcome<Value>, reference: string, code: string, what: string): Value {
  if (outcome.state === 'done') return outcome.value;
  if (outcome.state === 'unknown') throw new StepFailed(code, `${what}: we got no answer in time.`, null);
  throw new StepFailed(code, `${what}: ${outcome.reason.replace(/\.$/, '')}.`, reference);
}

/** Each call gives its first answer when repeated, so a resumed run needs no results stored. */
async function buy(
  services: Services,
  attempt: AnyAttempt,
  subjectKind: SubjectKind,
): Promise<Omit<Bought, 'paymentId'> & { hold: string | null }> {
  const { carrier, payments: processor } = services;
  const { charge, labels: wanted, pickup: visit } = attempt.plan;
  const stuck = {
    subjectKind,
    reason: 'A payment may have been captured, but a provider has not answered since',
  };
  const ask = <Value>(
    call: () => Promise<Outcome<Value>>,
    hopeless?: () => boolean,
  ): Promise<Outcome<Value>> =>
    hasReached(attempt, 'capture')
      ? insist(services, attempt, stuck, call)
      : untilAnswered(services, call, () => isOverdue(services, attempt) || (hopeless?.() ?? false));

  let hold: string | null = null;
  if (charge) {
    const outcome = await ask(() => processor.authorize(charge.request));
    const code = outcome.state === 'unknown' ? 'payment_unanswered' : 'payment_declined';
    hold = valueOf(outcome, charge.request.reference, code, 'The payment didn’t go through').handle;
  }

  if (wanted.length > 0) await advance(services, attempt, 'labels');
  let firstFailure: unknown;
  const labels = await Promise.all(
    wanted.map(async (request) => {
      try {
        const outcome = await ask(
          () => carrier.buyLabel(request),
          () => firstFailure !== undefined,
        );
        return [
          valueOf(
            outcome,
            request.reference,
            'label_failed',
            `We couldn’t get the label for bag ${request.position}`,
          ),
        ];
      } catch (error) {
        firstFailure ??= error;
        return [];
      }
    }),
  );
  if (firstFailure instanceof Error) throw firstFailure;

  let pickup: Pickup | null = null;
  if (visit) {
    await advance(services, attempt, 'pickup');
    const outcome = await ask(() => carrier.schedulePickup(visit));
    pickup = valueOf(outcome, visit.reference, 'pickup_failed', 'We couldn’t book the pickup');
  }

  if (hold) {
    await advance(services, attempt, 'capture');
    const request = { reference: referenceFor(attempt.id, 'capture'), handle: hold };
    valueOf(
      await ask(() => processor.capture(request)),
      request.reference,
      'payment_declined',
      'The payment didn’t go through',
    );
  }
  return { hold, labels: labels.flat(), pickup };
}

/** Every call that may have been sent, the unanswered ones included. */
function undosOf(attempt: AnyAttempt, failure: StepFailed): Undo[] {
  const { charge, labels, pickup } = attempt.plan;
  const sent = [
    ...(charge ? [{ kind: 'hold' as const, request: charge.request }] : []),
    ...(hasReached(attempt, 'labels') ? labels.map((request) => ({ kind: 'label' as const, request })) : []),
    ...(pickup && hasReached(attempt, 'pickup') ? [{ kind: 'pickup' as const, request: pickup }] : []),
  ];
  return sent.filter((undo) => undo.request.reference !== failure.refusedReference);
}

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
