import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { generatedSettings } from './tables';

/** Kept in the database, so that processes which share one accept each other's tokens. */
export async function generatedSecret({ orm }: Database): Promise<string> {
  const [stored] = await orm.select().from(generatedSettings).where(eq(generatedSettings.name, 'secret'));
  if (stored) return stored.value;
  const value = randomBytes(32).toString('base64url');
  await orm.insert(generatedSettings).values({ name: 'secret', value });
  return value;
}
