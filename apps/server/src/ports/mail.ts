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
