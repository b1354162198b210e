import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { z } from 'zod';

const KEY = 'support-draft';

const topicSchema = z.object({ tripId: z.string(), parcelId: z.string(), orderId: z.string() }).partial();
export type SupportTopic = z.infer<typeof topicSchema>;

const draftSchema = z.object({
  userId: z.string(),
  subject: z.string(),
  message: z.string(),
  topic: topicSchema.default({}),
});
export type SupportDraft = z.infer<typeof draftSchema>;

// Storage can fail, and must never stand between a traveller and support.
const ignore = (): undefined => undefined;

export function keepSupportDraft(draft: SupportDraft): void {
  AsyncStorage.setItem(KEY, JSON.stringify(draft)).catch(ignore);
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
      .then((text) => draftSchema.parse(JSON.parse(text ?? 'null')))
      .catch(ignore)
      .then((kept) =>
        setDraft(kept?.userId === userId ? kept : { userId, subject: '', message: '', topic: {} }),
      );
  }, [userId]);
  return draft;
}
