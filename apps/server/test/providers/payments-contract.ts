import { beforeEach, describe, expect, test } from 'vitest';
import { newReference, valueOf, withDeadline } from './requests';

const CUSTOMER_ID = '01900000-0000-7000-8000-000000000000';

/**
 * What the server relies on in any processor. `make` gives `{ calls, approves, declines, customerId? }`: two methods
 * for $100, and whose they are.
 */
export function describePayments(make) {
  describe('the payments contract', () => {
    let payments, customerId, approves, declines;

    beforeEach(async () => {
      const made = await make();
      [payments, approves, declines] = [withDeadline(made.calls), made.approves, made.declines];
      customerId = made.customerId ?? CUSTOMER_ID;
    });

    const charge = (paymentMethodRef) => ({
      reference: newReference(),
      amountCents: 10_000,
      customerId,
      paymentMethodRef,
    });
    const hold = async () => valueOf(await payments.authorize(charge(approves))).handle;
    const ask = async (call, handle, more = {}) =>
      (await payments[call]({ reference: newReference(), handle, ...more })).state;

    async function captured() {
      const handle = await hold();
      expect(await ask('capture', handle)).toBe('done');
      return handle;
    }

    test('offers the method that it approves', async () => {
      const methods = valueOf(await payments.listMethods({ customerId, email: 'maya@example.com' }));
      expect(methods.map(({ ref }) => ref)).toContain(approves);
    });

    test('holds once for a reference, and gives that answer even after a release', async () => {
      const request = charge(approves);
      const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => payments.authorize(request)));
      expect(repeats).toEqual([first, first]);
      expect(await ask('release', valueOf(first).handle)).toBe('done');
      expect(await payments.authorize(request)).toEqual(first);
      expect(await hold()).not.toBe(first.value.handle);
    });

    test('declines for good, and refuses a method that it does not know', async () => {
      for (const request of [charge(declines), charge('constructor')]) {
        const first = await payments.authorize(request);
        expect(first).toMatchObject({ state: 'refused', final: true });
        expect(await payments.authorize(request)).toEqual(first);
      }
    });

    test.each([
      ['capture', 'release'],
      ['release', 'capture'],
    ])('%s can be repeated, and rules out %s', async (first, second) => {
      const handle = await hold();
      const reference = newReference();
      expect(await ask(first, handle, { reference })).toBe('done');
      expect(await ask(second, handle)).toBe('refused');
      expect(await ask(first, handle, { reference })).toBe('done');
    });

    test('of a capture and a release sent together, one wins', async () => {
      const handle = await hold();
      const states = await Promise.all([ask('capture', handle), ask('release', handle)]);
      expect(states.toSorted()).toEqual(['done', 'refused']);
    });

    test('refunds once for a reference, and never more than it captured', async () => {
      const handle = await captured();
      const refund = { reference: newReference(), amountCents: 6000 };
      const states = await Promise.all([1, 2, 3].map(() => ask('refund', handle, refund)));
      expect(states).toEqual(['done', 'done', 'done']);
      expect(await ask('refund', handle, { amountCents: 4001 })).toBe('refused');
      expect(await ask('refund', handle, { amountCents: 4000 })).toBe('done');
      expect(await ask('refund', handle, refund)).toBe('done');
      expect(await ask('refund', handle, { amountCents: 1 })).toBe('refused');
    });

    test('refunds sent together stop at the capture', async () => {
      const handle = await captured();
      const states = await Promise.all([1, 2, 3].map(() => ask('refund', handle, { amountCents: 4000 })));
      expect(states.toSorted()).toEqual(['done', 'done', 'refused']);
    });

    test('refuses to refund a mere hold or a negative amount, and any call about an unknown hold', async () => {
      expect(await ask('refund', await hold(), { amountCents: 100 })).toBe('refused');
      expect(await ask('refund', await captured(), { amountCents: -100 })).toBe('refused');
      for (const call of ['capture', 'release', 'refund'])
        expect(await ask(call, 'none', { amountCents: 100 })).toBe('refused');
    });
  });
}
