import type { Services } from '../../services';

/** Called in the transaction that records a refund as confirmed. */
export const recordOrderRefund: (
  services: Services,
  orderId: string,
  amountCents: number,
) => Promise<void> = () => Promise.resolve();
