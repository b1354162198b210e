import type { ProviderCall, Referenced } from './outcome';

export interface AuthorizeRequest extends Referenced {
  amountCents: number;
  paymentMethodRef: string;
}

/** `handle` is the processor's id for the authorisation. */
export interface AboutHold extends Referenced {
  handle: string;
}

export interface PaymentCalls {
  authorize: ProviderCall<AuthorizeRequest, { handle: string }>;
  /** Takes the whole amount. A released hold is refused. */
  capture: ProviderCall<AboutHold, null>;
  /** Releasing a released hold is `done`. A captured one is refused. */
  release: ProviderCall<AboutHold, null>;
  /** More than what remains of the capture is refused. */
  refund: ProviderCall<AboutHold & { amountCents: number }, null>;
}
