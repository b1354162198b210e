import type { KeyEnding } from '@luggage/core';
import { conflict } from '../errors';
import { newId } from '../ids';
import type { Services } from '../services';
import { failureOf } from './procedure';
import { findRelated, insertAttempt, KEY_EXPIRED } from './records';

/** In place of a procedure's name, on a key that was closed before any request came with it. */
export const CLOSED_KEY = 'closed';

/** Takes the key if nothing has, so that a copy of the request which is still on its way can no longer open. */
export async function closeKey({ db, clock }: Services, userId: string, key: string): Promise<KeyEnding> {
  const id = newId();
  try {
    await insertAttempt(db, {
      id,
      userId,
      key,
      fingerprint: '',
      procedure: CLOSED_KEY,
      subjectId: id,
      status: 'failed',
      plan: null,
      failure: failureOf(
        conflict('request_closed', 'Your request didn’t reach us in time, so nothing was charged or changed'),
      ),
      openedAt: clock.now(),
    });
  } catch (error) {
    if (error === KEY_EXPIRED) return { state: 'failed', subjectId: null, failure: KEY_EXPIRED.problem };
    throw error;
  }
  const [attempt] = await findRelated(db, { userId, key, subjectId: null });
  if (!attempt) throw new Error('An attempt vanished while its key was being closed');
  if (!attempt.failure) return { state: attempt.status, subjectId: attempt.subjectId, failure: null };
  const { status, ...failure } = attempt.failure;
  return { state: 'failed', subjectId: null, failure };
}
