import type { User } from '@luggage/core';
import { signedOut } from '../../errors';
import type { Services } from '../../services';
import { users } from '../../users/tables';
import { isLiveUser, toUser } from '../../users/users';

export async function rename({ db }: Services, userId: string, name: string): Promise<User> {
  const [user] = await db.orm.update(users).set({ name }).where(isLiveUser(userId)).returning();
  if (!user) throw signedOut();
  return toUser(user);
}
