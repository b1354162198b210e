import type { MailContent } from '../ports/mail';

/** What an e-mail is made of. Every string is plain text: the layout does all the escaping. */
export type Block =
  | { kind: 'heading'; text: string }
  /** Line breaks are kept. */
  | { kind: 'paragraph'; text: string }
  /** A row without a value is left out. Line breaks in a value are kept. */
  | { kind: 'facts'; rows: readonly (readonly [label: string, value: string | null])[] }
  | { kind: 'steps'; steps: readonly string[] }
  /** The total is the sum of the lines, so the two cannot disagree. A discount is negative. */
  | { kind: 'amounts'; lines: readonly { label: string; cents: number }[]; totalLabel: string }
  /** Something to type or read out, shown large. */
  | { kind: 'code'; text: string }
  /** A warning. */
  | { kind: 'notice'; text: string }
  /** Set apart like a notice, but quietly. */
  | { kind: 'aside'; text: string };

export interface Button {
  label: string;
  /** On our own server, from its first slash. The app signs the reader in first, and then goes on to it. */
  path: string;
}

export interface Email extends Pick<MailContent, 'attachments' | 'replyTo'> {
  subject: string;
  /** The headline. */
  title: string;
  /** It leads to the place that the e-mail is about, and stands before the first heading, or else last. */
  button: Button;
  /** In place of the offer of help, for a reader who is not a traveller. */
  footer?: string;
  /** For a reader who did not ask for the e-mail: the page where a POST stops any more. */
  stopPath?: string;
  blocks: readonly (Block | null | false)[];
}

/** A stand-in provider's notice. A real provider has none, and gets no block. */
export function standInNotice(notice: string | null | undefined): Block[] {
  return notice ? [{ kind: 'aside', text: notice }] : [];
}
