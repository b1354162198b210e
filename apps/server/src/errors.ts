import type { Problem } from '@luggage/core';

/** An answer for the caller, as opposed to a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get problem(): Problem {
    return { code: this.code, message: this.message, ...(this.fields && { fields: this.fields }) };
  }
}

/** Also the answer for what belongs to another user. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `We couldn’t find that ${what}`);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

/** The first field's message also serves as the summary. */
export function invalid(fields: Record<string, string>, code = 'invalid_input'): Refusal {
  return new Refusal(400, code, Object.values(fields)[0] ?? 'The request is not valid', fields);
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Please sign in again');
}

/** Something that whoever runs the program can mend. It is printed without a stack. */
export class SetupProblem extends Error {}

export function keyReused(): Refusal {
  return new Refusal(
    422,
    'idempotency_key_reused',
    'This Idempotency-Key was already used for a different request',
  );
}

/** For work that the server starts by itself: a refusal has nobody to go to, and the trip keeps its reason. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
