import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { watchBooks } from '../support/books';
import { clientOf } from '../support/client';
import { controlsOf, TEST_SETTINGS } from '../support/controls';
import { createStorage } from '../support/databases';
import { spawnServer } from '../support/process';
import { TODAY } from '../support/travellers';

export { ALWAYS } from '../support/faults';

/** Built servers, started together on one empty database. The controls speak to the first. */
export async function startCluster({ size = 1, env = () => ({}) } = {} as never) {
  const storage = await createStorage();
  const settings = { ...TEST_SETTINGS, ...storage.env, ...(await env(storage.env)) };
  const servers = await Promise.all(Array.from({ length: size }, () => spawnServer(settings)));
  const controls = () => controlsOf(servers[0].url, storage.env.DATA_DIR);
  const cluster = {
    ...controls(),
    servers,
    databaseUrl: storage.env.DATABASE_URL,
    /** The traveller's client for each server in turn. */
    as: (traveller, turn = 0) => clientOf(servers[turn % servers.length].url, traveller.token),
    /** Replaces the first server, once it has stopped. */
    async startAgain() {
      servers[0] = await spawnServer(settings);
      Object.assign(cluster, controls());
    },
    /** Carries on with the other servers, once the first has stopped. */
    dropFirst() {
      servers.shift();
      Object.assign(cluster, controls());
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await storage.remove();
    },
  };
  await cluster.setClock(TODAY);
  return cluster;
}

/** On a busy machine any of these calls may outlast its first answer. */
export async function past202(send) {
  const answer = await send();
  return answer.status === 202 ? past202(send) : answer;
}

/** A traveller's quoted trip, with calls that go to whichever server has that turn now. */
export async function quotedTrip(cluster, traveller, { changes = {}, paying = () => ({}) } = {} as never) {
  const quoted = await traveller.quote(changes);
  const total = quoted.quotes[0].totalCents;
  const payment = { ...traveller.payment(quoted, paying(total)), key: randomUUID() };
  const { params } = payment;
  const payOnce = (turn = 0, key = payment.key) =>
    cluster.as(traveller, turn).try('payForTrip', { ...payment, key });
  return {
    traveller,
    total,
    id: quoted.tripId,
    payOnce,
    pay: (turn?, key?) => past202(() => payOnce(turn, key)),
    cancel: (turn?) => past202(() => cluster.as(traveller, turn).try('cancelTrip', { params })),
    read: () => cluster.as(traveller).call('getTrip', { params }),
    subjects: async () => (await cluster.mailsTo(traveller.email)).map((mail) => mail.subject),
  };
}

export async function newTrip(cluster, options?) {
  return {
    ...(await quotedTrip(cluster, await cluster.traveller(), options)),
    books: await watchBooks(cluster),
  };
}

/** For a request whose server is about to go. */
export const unanswered = (request: Promise<unknown>) => void request.catch(() => {});

export const LABELS_MAIL = expect.stringMatching(/^Your luggage labels/);
export const CANCELLED_MAIL = expect.stringMatching(/ is cancelled$/);
