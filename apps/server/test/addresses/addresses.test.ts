import { LIMITS } from '@luggage/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { addresses } from '../../src/features/addresses/tables';
import { newId } from '../../src/ids';
import { textIn } from '../labels/barcodes';
import { useServer } from '../support/server';
import { BOSTON, boxes, MIAMI, PICKUP } from '../support/travellers';

const server = useServer();
const list = async (traveller) => (await traveller.call('listAddresses')).items;

describe('what an address may be', () => {
  let traveller;
  beforeAll(async () => void (traveller = await server.traveller()));
  const save = (changes) => traveller.try('addAddress', { body: { ...BOSTON, ...changes } });

  test.each([
    [{ zip: '02108-1234' }, { zip: '02108-1234' }],
    [{ zip: '021081234' }, { zip: '02108-1234' }],
    [{ state: ' ma ' }, { state: 'MA' }],
    [{ phone: '+1 (305) 555-0142' }, { phone: '3055550142' }],
    [{ state: 'NY', zip: '06390' }, { state: 'NY' }],
    [{ state: 'TN', zip: '42223' }, { state: 'TN' }],
    [{ phone: '617-555-0142 x11' }, { phone: '6175550142', phoneExtension: '11' }],
    [{ phone: '6175550142', phoneExtension: '11' }, { phoneExtension: '11' }],
    [{ line2: 'Box 1234' }, { line2: 'Box 1234' }],
    [{ label: undefined }, { label: BOSTON.line1 }],
    [{ label: '', company: 'Parker House' }, { label: 'Parker House' }],
    [
      { city: 'miami', state: 'FL', zip: '32140' },
      { city: 'Miami', question: '32140 is Florahome. Is that right?' },
    ],
    [{ state: 'DC', zip: '20500' }, { state: 'DC' }],
    [{ city: 'Beacon Hill' }, { city: 'Beacon Hill' }],
    [{ line1: '12 Post Office Road' }, { line1: '12 Post Office Road' }],
    [
      { line1: ` ${'x'.repeat(35)} `, line2: ' ' },
      { line1: 'x'.repeat(35), line2: null },
    ],
  ])('takes %j', async (changes, saved) => {
    expect(await save(changes)).toMatchObject({ status: 200, body: saved });
  });

  test.each([
    ['HI', '96815', 'state'],
    ['AK', '99501', 'state'],
    ['PR', '00901', 'state'],
    ['GU', '96910', 'state'],
    ['AE', '09021', 'state'],
    ['CA', '96815', 'zip'],
  ])('puts %s %s outside the service area', async (state, zip, field) => {
    const message = 'Outside service area';
    expect((await save({ state, zip })).body).toEqual({
      code: 'outside_service_area',
      message,
      fields: { [field]: message },
    });
  });

  test.each([
    [{ state: 'FL' }, 'zip', 'is in Massachusetts, not Florida'],
    [{ zip: '00000' }, 'zip', 'No US address'],
    [{ zip: '2108' }, 'zip', '5 or 9 digits'],
    [{ state: 'ZZ' }, 'state', 'Choose a state'],
    [{ line1: 'P.O. Box 12' }, 'line1', 'PO box'],
    [{ line2: 'po box 12' }, 'line2', 'PO box'],
    [{ line1: 'x'.repeat(36) }, 'line1', 'at most 35'],
    [{ name: '\u200b' }, 'name', 'Enter a contact name'],
    [{ line1: 'General Delivery' }, 'line1', 'General Delivery'],
    [{ phone: '555-0142' }, 'phone', 'area code'],
  ])('refuses %j at its field, and stores nothing', async (changes, field, words) => {
    const before = await list(traveller);
    const params = { id: traveller.fromAddressId };
    for (const answer of [
      await save(changes),
      await traveller.try('editAddress', { params, body: { ...BOSTON, ...changes } }),
    ]) {
      expect(answer.status).toBe(400);
      expect(answer.body.fields).toEqual({ [field]: expect.stringContaining(words) });
    }
    expect(await list(traveller)).toEqual(before);
  });
});

test('the first address is the default, and there is never more than one', async () => {
  const traveller = await server.traveller();
  const defaults = async () =>
    (await list(traveller)).filter(({ isDefault }) => isDefault).map(({ id }) => id);
  expect(await defaults()).toEqual([traveller.fromAddressId]);

  const params = { id: traveller.toAddressId };
  await traveller.call('editAddress', { params, body: { ...MIAMI, isDefault: true } });
  await traveller.call('editAddress', { params, body: { ...MIAMI, label: 'Seagrape' } });
  expect(await defaults()).toEqual([traveller.toAddressId]);

  await Promise.all(
    Array.from({ length: 5 }, () => traveller.call('addAddress', { body: { ...BOSTON, isDefault: true } })),
  );
  expect(await defaults()).toHaveLength(1);
});

test('making an address the default changes nothing else, and deleting it leaves another', async () => {
  const traveller = await server.traveller();
  const office = await traveller.call('addAddress', { body: { ...MIAMI, label: 'Office' } });
  const params = { id: traveller.toAddressId };
  const defaults = async () => (await list(traveller)).filter(({ isDefault }) => isDefault);
  const edited = await traveller.call('editAddress', { params, body: { ...MIAMI, line2: 'Room 4' } });
  await traveller.call('makeAddressDefault', { params });
  expect(await defaults()).toEqual([{ ...edited, isDefault: true }]);

  await traveller.call('removeAddress', { params });
  expect(await defaults()).toMatchObject([{ id: traveller.fromAddressId }]);
  await traveller.call('removeAddress', { params: { id: traveller.fromAddressId } });
  expect(await defaults()).toMatchObject([{ id: office.id }]);
});

test('a gate code stays with its door', async () => {
  const traveller = await server.traveller();
  const params = { id: traveller.fromAddressId };
  const habits = { pickupSpot: 'side_door', driverNote: 'Gate 4411' };
  const forgotten = { pickupSpot: null, driverNote: null };
  const edit = (changes) => traveller.call('editAddress', { params, body: { ...BOSTON, ...changes } });
  const trip = await traveller.book({ parcels: boxes(1), ...habits });
  expect(await edit({ line1: BOSTON.line1.toUpperCase(), phone: '6175550199' })).toMatchObject(habits);
  expect(await edit({ line2: 'Apt 14' })).toMatchObject(forgotten);

  await edit({ line1: '9 Park Street' });
  const { days } = await traveller.call('getCollectionOptions', { query: { addressId: params.id } });
  const moved = await traveller.call('reschedule', {
    params: { id: trip.id },
    body: { ...PICKUP, pickupDate: days[3].date },
  });
  expect(moved).toMatchObject({ pickupDate: days[3].date, ...habits });
  expect((await list(traveller)).find(({ id }) => id === params.id)).toMatchObject(forgotten);
});

test('a label prints the extension, and a name as its preview said', async () => {
  const traveller = await server.traveller();
  const preview = async (text) => (await traveller.call('previewPrintedText', { body: { text } })).printed;
  const name = 'محمد عبد الله';
  expect(await preview('Zoë Nguyễn')).toBeNull();
  expect(await preview('Zoë 💸')).toBe('Zoë');

  const to = await traveller.call('addAddress', {
    body: { ...MIAMI, name, phone: '305-555-0142 ext. 48213' },
  });
  const trip = await traveller.book({ toAddressId: to.id, parcels: boxes(1) });
  const [text] = await textIn(await traveller.call('getLabel', { params: { id: trip.parcels[0].id } }));
  expect(text).toContain('(305) 555-0142 ext. 48213');
  expect(text).toContain(await preview(name));
});

test('an address saved under the earlier rules is still listed, shipped to and made the default', async () => {
  const traveller = await server.traveller();
  const postal = { ...MIAMI, name: 'Dana 💸', line2: null, city: 'miami beach', phone: '3055550142' };
  const id = newId();
  await server.services.db.orm
    .insert(addresses)
    .values({ id, userId: traveller.user.id, postal, isDefault: false });
  expect(await traveller.call('makeAddressDefault', { params: { id } })).toMatchObject(postal);
  const trip = await traveller.book({ toAddressId: id, parcels: boxes(1) });
  const [text] = await textIn(await traveller.call('getLabel', { params: { id: trip.parcels[0].id } }));
  expect(text).toContain('Dana');
  expect(text).not.toContain('money');
});

test('pages through a full address book, which takes no more even in a race', async () => {
  const traveller = await server.traveller();
  const postal = { ...BOSTON, company: null, line2: null, phone: '6175550142' };
  const rows = Array.from({ length: LIMITS.addressesPerUser - 3 }, () => ({
    id: newId(),
    userId: traveller.user.id,
    postal,
    isDefault: false,
  }));
  await server.services.db.orm.insert(addresses).values(rows);

  const answers = await Promise.all([1, 2, 3].map(() => traveller.try('addAddress', { body: BOSTON })));
  expect(answers.map(({ body }) => body.code ?? 'saved').sort()).toEqual([
    'saved',
    'too_many_addresses',
    'too_many_addresses',
  ]);

  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await traveller.call('listAddresses', { query: { cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(ids).toHaveLength(LIMITS.addressesPerUser);
  expect(ids).toEqual([...new Set(ids)].sort().reverse());
});

test('an active trip holds on to both its addresses, and keeps its own copies', async () => {
  const traveller = await server.traveller();
  const trip = await traveller.book({ parcels: boxes(1) });
  const ids = [traveller.fromAddressId, traveller.toAddressId];
  for (const id of ids)
    expect(await traveller.try('removeAddress', { params: { id } })).toMatchObject({
      status: 409,
      body: { code: 'address_in_use' },
    });

  await traveller.call('editAddress', {
    params: { id: ids[0] },
    body: { ...BOSTON, line1: '9 Park Street' },
  });
  await traveller.call('cancelTrip', { params: { id: trip.id } });
  for (const id of ids) await traveller.call('removeAddress', { params: { id } });
  expect(await list(traveller)).toEqual([]);
  expect(await traveller.trip(trip.id)).toMatchObject({ from: { line1: BOSTON.line1 }, to: trip.to });
});

test('changing or deleting an address ends its unpaid quotes; making it the default does not', async () => {
  const traveller = await server.traveller();
  const params = { id: traveller.toAddressId };
  const payAfter = async (name, body?) => {
    const quoted = await traveller.quote({ parcels: boxes(1) });
    await traveller.call(name, { params, body });
    return traveller.try('payForTrip', traveller.payment(quoted));
  };
  const { payments } = await server.ledger();
  expect((await payAfter('editAddress', { ...MIAMI, line2: 'Room 4' })).body.code).toBe('quote_expired');
  const spare = await traveller.call('addAddress', { body: MIAMI });
  const quoted = await traveller.quote({ toAddressId: spare.id });
  await traveller.call('removeAddress', { params: { id: spare.id } });
  expect((await traveller.try('payForTrip', traveller.payment(quoted))).body.code).toBe('quote_expired');
  expect((await server.ledger()).payments).toEqual(payments);

  expect((await payAfter('editAddress', { ...MIAMI, line2: 'Room 4', isDefault: true })).body.status).toBe(
    'labeled',
  );
});

test('My bags adds up a model’s quantity to its limit, lowers it, and takes no accessories', async () => {
  const traveller = await server.traveller();
  const products = (await traveller.call('listProducts')).items;
  const model = products.find(({ series }) => series === 'I');
  const add = (quantity, { id } = model) =>
    traveller.try('addOwnedBag', { body: { bagModelId: id, quantity } });
  const owned = async () => (await traveller.call('listOwnedBags')).items;
  expect(await owned()).toEqual([]);

  for (const quantity of [0, 21, 1.5]) expect((await add(quantity)).body.fields).toHaveProperty('quantity');
  const accessory = products.find(({ series }) => series === 'accessory');
  expect((await add(1, accessory)).body.fields).toHaveProperty('bagModelId');

  await add(2);
  await add(18);
  expect((await add(1)).body.message).toContain('at most 20');
  const bags = await owned();
  expect(bags).toMatchObject([{ quantity: 20, model }]);

  const setTo = (quantity) =>
    traveller.try('setOwnedBagQuantity', { params: { id: bags[0].id }, body: { quantity } });
  expect((await setTo(3)).body).toEqual({ ...bags[0], quantity: 3 });
  expect((await setTo(0)).body.fields).toHaveProperty('quantity');
  expect(await owned()).toMatchObject([{ quantity: 3 }]);

  await traveller.call('removeOwnedBag', { params: { id: bags[0].id } });
  expect(await owned()).toEqual([]);
});
