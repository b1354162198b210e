import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { z } from 'zod';
import { upgradeSupportDraft } from './upgrade';

const KEY = 'support-draft';

const topicSchema = z.object({ tripId: z.string(), parcelId: z.string(), orderId: z.string() }).partial();
export type SupportTopic = z.infer<typeof topicSchema>;

const draftSchema = z.object({
  userId: z.string(),
  subject: z.string(),
  message: z.string(),
  topic: topicSchema,
  /** Kept with the draft, so that sending it again after a lost reply sends nothing new, even after a restart. */
  lastTry: z.object({ body: z.string(), key: z.string() }).optional(),
});
export type SupportDraft = z.infer<typeof draftSchema>;

// Storage can fail, and must never stand between a traveller and support.
const ignore = (): undefined => undefined;

export function keepSupportDraft(draft: SupportDraft): void {
  AsyncStorage.setItem(KEY, JSON.stringify(draft)).catch(ignore);
}

/** The last try again if the message is the same, or else a try under a new key. */
export function tryAt(
  message: object,
  lastTry: SupportDraft['lastTry'],
): NonNullable<SupportDraft['lastTry']> {
  const body = JSON.stringify(message);
  return lastTry?.body === body ? lastTry : { body, key: uuid.v4() };
}

export function dropSupportDraft(): Promise<void> {
  return AsyncStorage.removeItem(KEY).catch(ignore);
}

/** The unsent message, or a blank one. `undefined` until storage has answered. */
export function useSupportDraft(userId: string | undefined): SupportDraft | undefined {
  const [draft, setDraft] = useState<SupportDraft>();
  useEffect(() => {
    if (!userId) return;
    void AsyncStorage.getItem(KEY)
      .then((text) => draftSchema.parse(upgradeSupportDraft(JSON.parse(text ?? 'null'))))
      .catch(ignore)
      .then((kept) =>
        setDraft(kept?.userId === userId ? kept : { userId, subject: '', message: '', topic: {} }),
      );
  }, [userId]);
  return draft;
}
