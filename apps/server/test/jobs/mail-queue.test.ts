import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../labels/mail-server';
import { useServer } from '../support/server';
import { boxes } from '../support/travellers';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = useServer({ SMTP_URL: smtp.url });

const isLabels = ({ subject }) => subject.startsWith('Your luggage label');
const mailJobs = async () => {
  const columns = 'state, extract(epoch from start_after - now())::float as "waitSeconds"';
  return (await server.services.db.runSql(`select ${columns} from pgboss.job where name = 'send-mail'`)).rows;
};

test('with a slow mail server no mail waits for a connection, a code goes ahead, and each is sent once', async () => {
  const traveller = await server.traveller();
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  smtp.answering.before = (mail) => isLabels(mail) && answered;
  for (let count = 0; count < 14; count++) await traveller.book({ parcels: boxes(1) });
  await expect.poll(() => smtp.received.filter(isLabels).length).toBe(6);
  expect((await mailJobs()).filter(({ state }) => state === 'active')).toHaveLength(6);

  await server.anonymous.call('askForPasswordReset', { body: { email: traveller.email } });
  await expect.poll(() => smtp.received.at(-1).subject).toBe('Reset your password');
  expect(smtp.received.filter(isLabels)).toHaveLength(6);

  answer();
  await expect.poll(mailJobs).toEqual([]);
  const ids = smtp.received.filter(isLabels).map(({ messageId }) => messageId);
  expect([ids.length, new Set(ids).size]).toEqual([14, 14]);
});

test('a refusal to relay is retried, never more than ten minutes apart, until it is put right', async () => {
  const traveller = await server.traveller();
  smtp.refuse.recipient = '554 5.7.1 Relay access denied';
  const trip = await traveller.book({ parcels: boxes(1) });
  for (let tries = 0; tries < 30; tries++) await server.services.jobs.runWaiting();
  const [{ waitSeconds }] = await mailJobs();
  expect(waitSeconds).toBeGreaterThan(200);
  expect(waitSeconds).toBeLessThanOrEqual(600);

  smtp.refuse.recipient = 0;
  await server.services.jobs.runWaiting();
  expect((await traveller.trip(trip.id)).labelMail.state).toBe('sent');
});
