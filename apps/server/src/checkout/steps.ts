import { paymentStep, type PaymentStep } from '@luggage/core';
import { and, eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../db/statement';
import type { Label, LabelRequest, Pickup, PickupRequest } from '../ports/carrier';
import { UNKNOWN, type Outcome } from '../ports/outcome';
import type { Services } from '../services';
import type { SubjectKind } from '../staff-queue/tables';
import type { Charge } from './charge';
import {
  HandedOver,
  repeatUntilAnswered,
  isOverdue,
  referenceFor,
  untilAnswered,
  type Attempt,
} from './procedure';
import { attempts } from './tables';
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

export type AnyAttempt = Attempt<PurchasePlan<unknown>>;

export class StepFailed extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The reference of a call that was refused, and so needs no undoing. */
    readonly refusedReference: string | null,
  ) {
    super(message);
  }
}

const moveStep = statement((orm, given: Given<{ id: string; from: PaymentStep; to: PaymentStep }>) =>
  orm
    .update(attempts)
    .set({ step: given('to') })
    .where(and(eq(attempts.id, given('id')), sql`status = 'running'`, eq(attempts.step, given('from'))))
    .returning({ id: attempts.id }),
);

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

/** For a call that was done before the capture: believing a refusal now would undo a booking that may be paid. */
function doubtRefusal<Value>(outcome: Outcome<Value>): Outcome<Value> {
  return outcome.state === 'refused' ? UNKNOWN : outcome;
}

/** Repeats a call for as long as the attempt may wait for it, or until it is `hopeless`. */
type Ask = <Value>(call: () => Promise<Outcome<Value>>, hopeless?: () => boolean) => Promise<Outcome<Value>>;

/** Side by side. After one fails, the others are no longer repeated. */
async function buyLabels({ carrier }: Services, wanted: LabelRequest[], ask: Ask): Promise<Label[]> {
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
  return labels.flat();
}

/** Each call gives its first answer when repeated, so a resumed run needs no results stored. */
export async function buy(
  services: Services,
  attempt: AnyAttempt,
  subjectKind: SubjectKind,
): Promise<{ hold: string | null; labels: Label[]; pickup: Pickup | null }> {
  const { carrier, payments: processor } = services;
  const { charge, labels: wanted, pickup: visit } = attempt.plan;
  const stuck = {
    subjectKind,
    reason: 'A payment may have been captured, but a provider has not answered since',
  };
  const ask: Ask = (call, hopeless) =>
    hasReached(attempt, 'capture')
      ? repeatUntilAnswered(services, attempt, stuck, () => call().then(doubtRefusal))
      : untilAnswered(services, call, () => isOverdue(services, attempt) || (hopeless?.() ?? false));

  let hold: string | null = null;
  if (charge) {
    const outcome = await ask(() => processor.authorize(charge.request));
    const code = outcome.state === 'unknown' ? 'payment_unanswered' : 'payment_declined';
    hold = valueOf(outcome, charge.request.reference, code, 'The payment didn’t go through').handle;
  }

  if (wanted.length > 0) await advance(services, attempt, 'labels');
  const labels = await buyLabels(services, wanted, ask);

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
      await repeatUntilAnswered(services, attempt, stuck, () => processor.capture(request)),
      request.reference,
      'payment_declined',
      'The payment didn’t go through',
    );
  }
  return { hold, labels, pickup };
}

/** Every call that may have been sent, the unanswered ones included. */
export function undosOf(attempt: AnyAttempt, failure: StepFailed): Undo[] {
  const { charge, labels, pickup } = attempt.plan;
  const sent = [
    ...(charge ? [{ kind: 'hold' as const, request: charge.request }] : []),
    ...(hasReached(attempt, 'labels') ? labels.map((request) => ({ kind: 'label' as const, request })) : []),
    ...(pickup && hasReached(attempt, 'pickup') ? [{ kind: 'pickup' as const, request: pickup }] : []),
  ];
  return sent.filter((undo) => undo.request.reference !== failure.refusedReference);
}
