// How a purchase's provider calls are made: what is recorded first, how long each is repeated, and what a failure undoes.
import { paymentStep, type PaymentStep } from '@luggage/core';
import { and, eq, sql } from 'drizzle-orm';
import { statement, type Given } from '../db/statement';
import type { LabelRequest, PickupContents, PickupRequest, PickupUpdate } from '../ports/carrier';
import { UNKNOWN, type Outcome, type Referenced } from '../ports/outcome';
import type { Services } from '../services';
import type { SubjectKind } from '../staff-queue/tables';
import type { Charge } from './charge';
import { HandedOver, isOverdue, repeatUntilAnswered, untilAnswered, type Attempt } from './procedure';
import { attempts, type Undo } from './tables';

/** Everything to be bought, frozen when the attempt opens. Any part may be empty. */
export interface PurchasePlan<Detail> {
  charge: Charge | null;
  labels: LabelRequest[];
  pickups: PickupRequest[];
  /** Pickups that stand, with what a failure puts back. */
  pickupUpdates: { request: PickupUpdate; before: PickupContents }[];
  /** Whatever the purchase's own `succeed` and `fail` need. */
  detail: Detail;
}

/** The rest of a plan that buys nothing from the carrier. */
export const NO_SHIPPING = { labels: [], pickups: [], pickupUpdates: [] };

type AnyAttempt = Attempt<PurchasePlan<unknown>>;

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

export function hasReached(attempt: AnyAttempt, step: PaymentStep): boolean {
  return paymentStep.options.indexOf(attempt.step) >= paymentStep.options.indexOf(step);
}

/** Recorded before a step's calls are sent, so that a failure knows all that may need undoing. */
export async function advance({ db }: Services, attempt: AnyAttempt, to: PaymentStep): Promise<void> {
  if (hasReached(attempt, to)) return;
  if ((await moveStep(db, { id: attempt.id, from: attempt.step, to })).length === 0) throw new HandedOver();
  attempt.step = to;
}

/** Sends requests side by side and gives their values, or throws the first failure once all have ended. */
type CallEach = <Request extends Referenced, Value>(
  requests: Request[],
  call: (request: Request) => Promise<Outcome<Value>>,
  explain: (request: Request, unanswered: boolean) => [code: string, what: string],
  options?: { isLast: boolean },
) => Promise<Value[]>;

export function callerFor(services: Services, attempt: AnyAttempt, subjectKind: SubjectKind): CallEach {
  const stuck = {
    subjectKind,
    reason: 'A payment may have been captured, but a provider has not answered since',
  };

  return async (requests, call, explain, { isLast } = { isLast: false }) => {
    let firstFailure: unknown;

    function ask(request: (typeof requests)[number]): ReturnType<typeof call> {
      if (!hasReached(attempt, 'capture'))
        return untilAnswered(
          services,
          () => call(request),
          () => firstFailure !== undefined || isOverdue(services, attempt),
        );
      // The capture may have been sent, so nothing is given up. Believing that an earlier call is now refused
      // would undo a booking that may be paid.
      return repeatUntilAnswered(services, attempt, stuck, async () => {
        const outcome = await call(request);
        return outcome.state === 'refused' && !isLast ? UNKNOWN : outcome;
      });
    }

    const values = await Promise.all(
      requests.map(async (request) => {
        try {
          const outcome = await ask(request);
          if (outcome.state === 'done') return [outcome.value];
          const [code, what] = explain(request, outcome.state === 'unknown');
          if (outcome.state === 'unknown')
            throw new StepFailed(code, `${what}: we got no answer in time.`, null);
          throw new StepFailed(code, `${what}: ${outcome.reason.replace(/\.$/, '')}.`, request.reference);
        } catch (error) {
          firstFailure ??= error;
          return [];
        }
      }),
    );
    if (firstFailure instanceof Error) throw firstFailure;
    return values.flatMap((value) => value);
  };
}

/** Every call that may have been sent, the unanswered ones included. */
export function undosOf(attempt: AnyAttempt, failure: StepFailed): Undo[] {
  const { charge, labels, pickups, pickupUpdates } = attempt.plan;
  const visits = [
    ...pickups.map((request) => ({ kind: 'pickup' as const, request })),
    ...pickupUpdates.map((update) => ({ kind: 'pickup_update' as const, ...update })),
  ];
  const sent = [
    ...(charge
      ? [{ kind: 'hold' as const, request: { ...charge.request, customerId: attempt.userId } }]
      : []),
    ...(hasReached(attempt, 'labels') ? labels.map((request) => ({ kind: 'label' as const, request })) : []),
    ...(hasReached(attempt, 'pickup') ? visits : []),
  ];
  return sent.filter((undo) => undo.request.reference !== failure.refusedReference);
}
