// Seeded sequences of everything that can happen to a journey. A failure prints its story, and `-t` repeats its seed.
import { hasEnded } from '@luggage/core';
import { afterAll, beforeAll, test } from 'vitest';
import { liveBags } from '../../support/books';
import { MORE_SEEDS } from '../../support/plans';
import { startTestServer } from '../../support/server';
import { actionsFor, addFaults, book } from './actions';
import { expectAllIsWell, newWorld } from './world';

const SEEDS = Array.from({ length: 12 * MORE_SEEDS }, (_, at) => at + 1);
const ROUNDS = 10;

let server, staff;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.traveller();
  await server.sandbox.call('grantStaff', { body: { email: staff.email } });
});
afterAll(() => server.stop());

async function act(world) {
  const open = (await world.trips()).filter(({ status }) => !hasEnded(status));
  const trip = open.length > 0 && world.random.pick(open);
  await (trip ? world.random.pick(actionsFor(trip))(world, trip) : book(world));
  // A cancellation that the carrier stopped halfway is the one way to lose a bag without naming it.
  for (const now of await world.trips())
    if (now.failure?.code === 'partly_cancelled') world.agreed.get(now.id).bags = liveBags(now).length;
}

test.each(SEEDS)('seed %i leaves no cent, label or pickup astray', async (seed) => {
  await server.sandbox.call('clearFaults');
  const world = await newWorld(server, staff, seed);
  try {
    for (let round = 0; round < ROUNDS; round++) {
      await addFaults(world);
      // A second action meets whatever the first has left unfinished.
      do await act(world);
      while (world.random.chance(30));
      await expectAllIsWell(world);
      world.story.push('all is well');
    }
  } catch (cause) {
    throw new Error(world.story.join('\n'), { cause });
  }
});
