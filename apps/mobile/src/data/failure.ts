import { problemSchema, type Problem } from '@luggage/core';

export interface Failure extends Pick<Problem, 'tripId' | 'needsSupport'> {
  /** Only `refused`, a 4xx, is a definite no. After any other kind the call may still have taken effect. */
  kind: 'refused' | 'unreachable' | 'timeout' | 'server' | 'dropped';
  code: string;
  /** Fit to show. */
  message: string;
  /** A message for each input at fault, by its dotted path. */
  fields?: Record<string, string>;
  status?: number;
}

/** How a call ended. `call` marks a 202 as `accepted`: the server is still working. */
export type Outcome<Data> = { ok: true; data: Data; accepted?: boolean } | { ok: false; failure: Failure };

const MESSAGES: Record<Failure['kind'], string> = {
  refused: 'That could not be done.',
  unreachable: 'We can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  server: 'Something went wrong on our side. Please try again.',
  dropped: 'You have been signed out.',
};

export function failed(kind: Failure['kind']): { ok: false; failure: Failure } {
  return { ok: false, failure: { kind, code: kind, message: MESSAGES[kind] } };
}

/** A no to the request itself. A 401 or a 429 was given without looking at it. */
export function isDefinite({ kind, status }: Failure): boolean {
  return kind === 'refused' && status !== 401 && status !== 429;
}

export function failedWith(status: number, body: unknown): { ok: false; failure: Failure } {
  const problem = problemSchema.safeParse(body).data;
  // A 4xx that is not in our shape came from a proxy, and says nothing of what our server did.
  const kind = status < 500 && problem ? 'refused' : 'server';
  return { ok: false, failure: { ...failed(kind).failure, ...problem, status } };
}
