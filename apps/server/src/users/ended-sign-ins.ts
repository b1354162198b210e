import { eq, type SQL } from 'drizzle-orm';
import { Refusal } from '../errors';
import type { Services } from '../services';
import { endedSignIns, signIns, type EndCause } from './tables';

const REASONS: Record<EndCause, string> = {
  password_reset: 'Your password was reset, which signs out every other device',
  account_deleted: 'This account was deleted',
  address_claimed: 'Your e-mail address was never confirmed, and another account now uses it',
  token_reused: 'This sign-in was used from two places, so we ended it to protect your account',
};
/** A statement takes only so many values, and a reset must work however often someone has signed in. */
const MOST_TOLD = 100;
const LAPSED = 'Your sign-in has expired';

export async function endSignIns({ db }: Services, which: SQL, cause: EndCause): Promise<void> {
  const ended = await db.orm.delete(signIns).where(which).returning({ id: signIns.id });
  if (ended.length === 0) return;
  const latest = ended
    .map(({ id }) => id)
    .sort()
    .slice(-MOST_TOLD);
  await db.orm.insert(endedSignIns).values(latest.map((id) => ({ id, cause, endedAt: new Date() })));
}

/** The refusal of a refresh token, whose message the app shows on Sign in. */
export async function whyEnded({ db }: Services, signInId: string | null): Promise<Refusal> {
  const [ended] = signInId
    ? await db.orm.select().from(endedSignIns).where(eq(endedSignIns.id, signInId))
    : [];
  return new Refusal(401, 'signed_out', ended ? REASONS[ended.cause] : LAPSED);
}
