import type { User } from '@luggage/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { notFound, Refusal, signedOut } from '../errors';
import type { Services } from '../services';
import { users, type UserRow } from './tables';

export function toUser({ id, email, emailConfirmed, name, role, createdAt }: UserRow): User {
  return { id, email, emailConfirmed, name, role, createdAt: createdAt.toISOString() };
}

export function hasEmail(email: string): SQL | undefined {
  return and(eq(users.email, email), isNull(users.deletedAt));
}

export async function findUserByEmail({ db }: Services, email: string): Promise<UserRow | undefined> {
  const [user] = await db.orm.select().from(users).where(hasEmail(email));
  return user;
}

export function isLiveUser(id: string): SQL | undefined {
  return and(eq(users.id, id), isNull(users.deletedAt));
}

export async function getUser({ db }: Services, id: string): Promise<UserRow> {
  const [user] = await db.orm.select().from(users).where(isLiveUser(id));
  if (!user) throw signedOut();
  return user;
}

/** Inside a transaction: keeps the account from changing, or being deleted, until it ends. */
export async function lockUser({ db }: Services, id: string): Promise<UserRow> {
  const [user] = await db.orm.select().from(users).where(isLiveUser(id)).for('update');
  if (!user) throw signedOut();
  return user;
}

/** Frees their addresses at once, and leaves the rest to erasure. Returns their ids. */
export async function markDeleted({ db, clock }: Services, which: SQL | undefined): Promise<string[]> {
  const marked = await db.orm
    .update(users)
    .set({ deletedAt: clock.now(), eraseAfter: sql`now()` })
    .where(which ?? sql`false`)
    .returning({ id: users.id });
  return marked.map(({ id }) => id);
}

export function emailTaken(advice: string): Refusal {
  const message = `This e-mail address already has an account. ${advice}`;
  return new Refusal(409, 'email_taken', message, { email: message });
}

export async function setRole({ db }: Services, email: string, role: User['role']): Promise<void> {
  const changed = await db.orm.update(users).set({ role }).where(hasEmail(email)).returning({ id: users.id });
  if (changed.length === 0) throw notFound('account');
}
