import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { Background } from '../../src/jobs/background';
import { Jobs } from '../../src/jobs/jobs';
import { QUEUES, TryAgain } from '../../src/jobs/queues';
import { createLog } from '../../src/log';
import { openTestDatabase } from '../support/databases';

test('running the waiting jobs tries each once, though there are more than slots; a dropped one stays dropped', async () => {
  const { db, close } = await openTestDatabase();
  const background = new Background(createLog('error'));
  const jobs = new Jobs(db, background);
  onTestFinished(() => background.stop().then(close));
  await jobs.install();

  const ids = Array.from({ length: 11 }, () => randomUUID());
  const tried = [];
  async function handle({ id, tries }) {
    tried.push(`${id} ${tries}`);
    if (id === ids[0]) await jobs.drop('reverse', id);
    throw new TryAgain();
  }
  jobs.start(
    Object.fromEntries(QUEUES.map((name) => [name, { handle, atOnce: 3, longestWaitSeconds: 600 }])),
  );
  for (const id of ids) await jobs.enqueue('reverse', id, 3_600);
  await jobs.runWaiting();
  const firstTries = tried.filter((entry) => entry.endsWith(' 1'));
  expect(firstTries.toSorted()).toEqual(ids.map((id) => `${id} 1`).toSorted());
  expect(await jobs.queuedAmong('reverse', ids)).toEqual(ids.slice(1));

  await jobs.runWaiting();
  expect(tried).toEqual(expect.arrayContaining(ids.slice(1).map((id) => `${id} 2`)));
  expect(tried).not.toContain(`${ids[0]} 2`);
});
