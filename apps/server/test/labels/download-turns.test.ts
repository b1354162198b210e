import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { boxes } from '../support/travellers';

const server = useServer();

test('a flood of one user’s downloads holds up neither another’s payment nor their download', async () => {
  const [flooder, other] = [await server.traveller(), await server.traveller()];
  const { parcels } = await flooder.book({ parcels: boxes(1) });
  const payment = other.payment(await other.quote());
  const answers = [];
  const download = () => flooder.try('getLabelPicture', { params: { id: parcels[0].id } });
  const flood = Array.from({ length: 300 }, () => download().then((answer) => answers.push(answer)));
  const served = () => answers.filter(({ status }) => status === 200).length;
  await expect.poll(() => answers.find(({ status }) => status === 429), { interval: 5 }).toBeDefined();

  const before = served();
  const trip = await other.call('payForTrip', payment);
  await other.call('getLabelPicture', { params: { id: trip.parcels[0].id } });
  // In one line for all, the 100 that were waiting would have gone first.
  expect(served() - before).toBeLessThan(80);

  await Promise.all(flood);
  expect(served()).toBeGreaterThanOrEqual(100);
  for (const { body } of answers.filter(({ status }) => status !== 200))
    expect(body).toMatchObject({ code: 'rate_limited', message: expect.stringContaining('limit is 100') });
  expect((await download()).status).toBe(200);
});
