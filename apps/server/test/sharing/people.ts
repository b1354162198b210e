import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const person = (labels: boolean) => ({ email: `copy-${randomUUID()}@example.com`, labels });
export const about = ({ id }) => ({ params: { id } });

export const setCopies = (traveller, trip, copyTo) =>
  traveller.try('setCopies', { ...about(trip), body: { copyTo } });

export const bookFor = async (traveller, copyTo, changes?) =>
  traveller.call('payForTrip', traveller.payment(await traveller.quote(changes), { copyTo }));

export async function changeTrip(traveller, trip, wanted, paymentMethodRef = 'test_card') {
  const { differenceCents } = await traveller.call('previewChange', { ...about(trip), body: wanted });
  const body = { ...wanted, paymentMethodRef, expectedDifferenceCents: differenceCents };
  return traveller.call('changeTrip', { ...about(trip), body });
}

/** Once nothing is left to send, an e-mail that has not come never will. */
export async function allMailSent({ services: { db, jobs } }) {
  const unsent = async () => (await db.runSql("select kind from mails where status = 'sending'")).rows;
  await expect.poll(() => jobs.runWaiting().then(unsent)).toEqual([]);
}
