import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export interface MailComposer {
  isAvailable: () => Promise<boolean>;
  open: (mail: { to: string; subject: string; body: string }) => Promise<unknown>;
}

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync().catch(() => false),
  open: ({ to, subject, body }) => composeAsync({ recipients: [to], subject, body }),
};
