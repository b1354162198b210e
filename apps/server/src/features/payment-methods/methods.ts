import type { PaymentMethod, User } from '@luggage/core';
import { invalid, Refusal } from '../../errors';
import type { Services } from '../../services';

export type Payer = Pick<User, 'id' | 'email'>;

export async function methodsOf({ payments }: Services, { id, email }: Payer): Promise<PaymentMethod[]> {
  const listed = await payments.listMethods({ customerId: id, email });
  if (listed.state === 'done') return listed.value;
  if (listed.state === 'refused' && listed.final) throw new Refusal(422, 'processor_refused', listed.reason);
  throw new Refusal(
    503,
    'processor_unavailable',
    'The payment processor isn’t answering. Try again in a moment',
  );
}

/** For a method that will only be charged later, so that a wrong one is not found out months from now. */
export async function checkMethod(services: Services, payer: Payer, paymentMethodRef: string): Promise<void> {
  if (!(await methodsOf(services, payer)).some(({ ref }) => ref === paymentMethodRef))
    throw invalid({ paymentMethodRef: 'This is not one of your payment methods' });
}
