import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { type Saved, savedSchema } from './saved';

// A record of its own: it is large, and the account's record is rewritten on every keystroke.
const KEY = 'saved-answers';

const cacheSchema = z.object({ userId: z.string(), saved: savedSchema });

/** Gives nothing if the record is missing, unreadable or another user's. */
export async function readAnswers(userId: string): Promise<Saved | undefined> {
  try {
    const cache = cacheSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? ''));
    return cache.userId === userId ? cache.saved : undefined;
  } catch {
    return undefined;
  }
}

/** Without a user, erases the record. A failed write only leaves less to read offline. */
export function writeAnswers(userId: string | undefined, saved: Saved): void {
  const written = userId
    ? AsyncStorage.setItem(KEY, JSON.stringify({ userId, saved }))
    : AsyncStorage.removeItem(KEY);
  written.catch(() => undefined);
}
