import type { PaymentMethod } from '@luggage/core';
import type { ProviderCall, Referenced } from './outcome';

export interface AuthorizeRequest extends Referenced {
  amountCents: number;
  /** The paying user's id. Refuse a method that is not theirs. */
  customerId: string;
  paymentMethodRef: string;
}

/** `handle` is the processor's id for the authorisation. */
export interface AboutHold extends Referenced {
  handle: string;
}

export interface PaymentCalls {
  /** What this traveller may pay with, the preferred one first. */
  listMethods: ProviderCall<{ customerId: string; email: string }, PaymentMethod[]>;
  authorize: ProviderCall<AuthorizeRequest, { handle: string }>;
  /** Takes the whole amount. A released hold is refused. */
  capture: ProviderCall<AboutHold, null>;
  /** Releasing a released hold is `done`. A captured one is refused. */
  release: ProviderCall<AboutHold, null>;
  /** More than what remains of the capture is refused. */
  refund: ProviderCall<AboutHold & { amountCents: number }, null>;
}

export interface ProcessorIdentity {
  name: string;
  /** Shown with payment methods, on receipts and on staff cards. A real processor has none. */
  notice: string | null;
}

export interface Processor {
  identity: ProcessorIdentity;
  calls: PaymentCalls;
}
