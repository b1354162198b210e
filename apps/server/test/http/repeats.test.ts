import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { keptAnswers } from '../../src/http/tables';
import { useServer } from '../support/server';
import { BOSTON } from '../support/travellers';

const server = useServer();
const newKey = () => ({ 'idempotency-key': randomUUID() });
const labelsOf = async (traveller) => (await traveller.call('listAddresses')).items.map(({ label }) => label);

test('copies of a save under one key, side by side or later, save once and get one answer', async () => {
  const traveller = await server.traveller();
  const address = { body: { ...BOSTON, label: 'Office' }, headers: newKey() };
  const answers = await Promise.all([1, 2, 3].map(() => traveller.call('addAddress', address)));
  expect(answers).toEqual(Array(3).fill(await traveller.call('addAddress', address)));
  expect(await labelsOf(traveller)).toEqual(['Office', 'Hotel', 'Home']);

  const { items } = await traveller.call('listProducts');
  const body = { bagModelId: items.find(({ series }) => series === 'I').id, quantity: 2 };
  const bag = { body, headers: newKey() };
  await Promise.all([1, 2].map(() => traveller.call('addOwnedBag', bag)));
  expect((await traveller.call('listOwnedBags')).items).toMatchObject([{ quantity: 2 }]);
  expect(await traveller.call('addOwnedBag', { body })).toMatchObject({ quantity: 4 });
});

test('a key belongs to one user and one request, and a refusal does not use it up', async () => {
  const [traveller, other] = await Promise.all([server.traveller(), server.traveller()]);
  const headers = newKey();
  const save = (user, changes) => user.try('addAddress', { body: { ...BOSTON, ...changes }, headers });
  expect((await save(traveller, { state: 'HI', zip: '96815' })).body.code).toBe('outside_service_area');
  expect((await save(traveller, { label: 'Office' })).status).toBe(200);
  expect(await save(traveller, { label: 'Cabin' })).toMatchObject({
    status: 422,
    body: { code: 'idempotency_key_reused' },
  });
  expect((await save(other, { label: 'Office' })).body.userId).toBe(other.user.id);
  expect(await labelsOf(traveller)).toEqual(['Office', 'Hotel', 'Home']);
});

test('an answer, which may hold an address, is kept for a day', async () => {
  const traveller = await server.traveller();
  await traveller.call('addAddress', { body: BOSTON, headers: newKey() });
  const kept = () => server.services.db.orm.$count(keptAnswers);
  await server.setClock('2027-03-10T14:00:00Z');
  expect(await kept()).toBeGreaterThan(0);
  await server.setClock('2027-03-10T16:00:00Z');
  expect(await kept()).toBe(0);
});
