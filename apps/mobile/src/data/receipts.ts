import { call } from './client';
import type { Outcome } from './failure';
import { saveReceipt } from './label-store';

const ROUTES = { trip: 'getTripReceipt', order: 'getOrderReceipt' } as const;
export type ReceiptSubject = keyof typeof ROUTES;

/** The URI of a receipt on this device. It is fetched each time, since any charge or refund changes it. */
export async function fetchReceipt(of: ReceiptSubject, id: string, name: string): Promise<Outcome<string>> {
  const outcome = await call(ROUTES[of], { params: { id } });
  return outcome.ok ? saveReceipt(name, outcome.data) : outcome;
}
