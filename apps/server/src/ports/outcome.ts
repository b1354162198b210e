/** How a provider call ended. `unknown` may or may not have had its effect, and is never read as a failure. */
export type Outcome<Value> =
  | { state: 'done'; value: Value }
  | { state: 'refused'; reason: string; /** False when the same request may succeed later. */ final: boolean }
  | { state: 'unknown' };

/** `deadline` is when the caller stops waiting, in real epoch milliseconds. */
export type ProviderCall<Request, Value> = (request: Request, deadline: number) => Promise<Outcome<Value>>;

/** Our name for a changing call, at most 35 characters. Repeating it gives the first answer. */
export interface Referenced {
  reference: string;
}

export const UNKNOWN = { state: 'unknown' } as const;

export function done<Value>(value: Value): Outcome<Value> {
  return { state: 'done', value };
}

export function refused(reason: string, final = true): Outcome<never> {
  return { state: 'refused', reason, final };
}
