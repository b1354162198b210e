import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { Refusal } from '../errors';
import { SEND_LIMIT_MS } from './mail';
import { UNKNOWN, type Outcome, type ProviderCall } from './outcome';

/** A provider's calls as use cases see them: they end by their deadline, and in an outcome. */
export type Guarded<Calls> = {
  [Name in keyof Calls]: Calls[Name] extends ProviderCall<infer Request, infer Value>
    ? (request: Request) => Promise<Outcome<Value>>
    : never;
};

export type AnyCall = ProviderCall<object, unknown>;

/** A traveller waits for these, and the app gives up after 15 s. */
const LOOK_UPS = new Set(['quote', 'pickupOptions', 'findLocations', 'track', 'listMethods']);
const LOOK_UP_MS = 6_000;
const CHANGE_MS = 20_000;

function limitOf(call: string): number {
  if (call === 'sendMail') return SEND_LIMIT_MS;
  return LOOK_UPS.has(call) ? LOOK_UP_MS : CHANGE_MS;
}

export function mapCalls<Mapped>(
  calls: object,
  wrap: (name: string, call: AnyCall) => Mapped,
): Record<string, Mapped> {
  return Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, wrap(name, call as AnyCall)]));
}

export function guard<Calls extends object>(calls: Calls, db: Database, log: Logger): Guarded<Calls> {
  return mapCalls(calls, (name, call) => {
    const limitMs = limitOf(name);
    return async (request: object) => {
      // A rollback cannot take back what a provider did, and a slow provider would hold our locks.
      if (db.inTransaction()) throw new Error(`${name} was called inside a transaction`);
      let timer: NodeJS.Timeout | undefined;
      try {
        return await new Promise<Outcome<unknown>>((resolve, reject) => {
          timer = setTimeout(resolve, limitMs, UNKNOWN);
          call(request, Date.now() + limitMs).then(resolve, reject);
        });
      } catch (err) {
        log.warn({ err }, `${name} failed`);
        return UNKNOWN;
      } finally {
        clearTimeout(timer);
      }
    };
  }) as Guarded<Calls>;
}

export function carrierUnavailable(): Refusal {
  return new Refusal(
    503,
    'carrier_unavailable',
    'The carrier isn’t answering. Nothing has changed; try again in a moment',
  );
}

/** The value of a carrier look-up that the request cannot do without. */
export function needed<Value>(outcome: Outcome<Value>): Value {
  if (outcome.state === 'done') return outcome.value;
  if (outcome.state === 'unknown' || !outcome.final) throw carrierUnavailable();
  throw new Refusal(422, 'carrier_refused', `The carrier turned this down: ${outcome.reason}`);
}
