import type { MailKind } from '../mail/outbox';

export const labelsMail: MailKind<null> = {
  name: 'labels',
  subjectKind: 'trip',
  compose: () => Promise.resolve(null),
};

export interface Cancellation {
  refundCents: number;
  /** Fewer than all when the carrier would not void the rest. */
  voidedPositions: number[];
}

export const cancellationMail: MailKind<Cancellation> = {
  name: 'cancellation',
  subjectKind: 'trip',
  compose: () => Promise.resolve(null),
};
