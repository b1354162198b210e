import type { ProviderCall } from './outcome';

export interface Attachment {
  filename: string;
  contentType: string;
  content: Uint8Array | string;
}

export interface MailContent {
  subject: string;
  text: string;
  html: string;
  attachments?: Attachment[];
  replyTo?: string;
  headers?: Record<string, string>;
}

export interface OutgoingMail extends MailContent {
  /** The same on every try: the Message-ID is made from it. */
  id: string;
  to: string;
}

export interface MailCalls {
  /** A final refusal is one that no retry can mend, such as an unknown mailbox. */
  sendMail: ProviderCall<OutgoingMail, null>;
}

export interface Mailer {
  calls: MailCalls;
  /** Removes whatever copies of these messages the adapter itself keeps. */
  forget(ids: readonly string[]): Promise<void>;
  close(): void;
}

/** Giving up on a slow server that then accepts the message would send it twice, so a send gets this long. */
export const SEND_LIMIT_MS = 120_000;

/**
 * How many mails a process sends at once. Each has a connection of its own, so none spends its time limit waiting for
 * one, and a quarter are kept for urgent mail.
 */
export function mailsAtOnce(smtpUrl: string | undefined): { ordinary: number; urgent: number } {
  const connections = smtpUrl ? Number(new URL(smtpUrl).searchParams.get('maxConnections')) || 8 : 32;
  const urgent = Math.max(1, Math.floor(connections / 4));
  return { ordinary: Math.max(1, Math.floor(connections) - urgent), urgent };
}
