import { LIMITS } from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { changeProduct } from '../../src/features/admin/products';
import { orders } from '../../src/features/shop/tables';
import { newId, newReference } from '../../src/ids';
import { useServer } from '../support/server';
import { BOSTON, boxes, MIAMI } from '../support/travellers';
import { buy, newStaff, runJobs, stuckRefund } from './set-up';

const server = useServer();
let staff;
beforeAll(async () => void (staff = await newStaff(server)));

const find = async (query) => (await staff.call('listRecords', { query })).items;
const idsOf = (items) => items.map(({ id }) => id);
const act = (name, { id }) => staff.try(name, { params: { id } });
const deeds = ({ history }) => history.map(({ action, by }) => `${action} by ${by.email}`);
const openTask = async ({ id }) => (await staff.call('listFlags')).items.find((task) => task.id === id);
const lastPayment = async () => (await server.ledger()).payments.at(-1);

describe('orders and trips', () => {
  test('are found by e-mail, reference or tracking number, however it is typed', async () => {
    const traveller = await server.traveller();
    const trip = await traveller.book({ parcels: boxes(2) });
    const order = await buy(traveller, 'I');
    await traveller.quote();
    await buy(await server.traveller(), 'I');
    const { trackingNumber } = trip.parcels[1];

    for (const [query, found] of [
      [{ search: ` ${traveller.email.toUpperCase()} ` }, [order, trip]],
      [{ search: traveller.email, kind: 'trip' }, [trip]],
      [{ search: traveller.email, kind: 'order' }, [order]],
      [{ search: trip.reference }, [trip]],
      [{ search: trip.reference.toLowerCase().replace('-', ' ') }, [trip]],
      [{ search: `#${order.reference.replace('-', '')}` }, [order]],
      [{ search: trackingNumber.toLowerCase().replace(/(.{4})/g, '$1 - ') }, [trip]],
      [{ search: 'nobody@example.com' }, []],
      [{ search: '%' }, []],
      [{ search: '-' }, []],
    ])
      expect(idsOf(await find(query)), query.search).toEqual(idsOf(found));

    expect(await find({ search: trackingNumber })).toMatchObject([
      {
        traveller: { email: traveller.email },
        fromTown: 'Boston, MA',
        totalCents: trip.totalCents,
        parcels: [{}, { trackingNumber }],
      },
    ]);
    expect((await traveller.try('listRecords')).status).toBe(403);
  });

  test('are found by surname, phone, pickup number, part of an e-mail address or a bare reference', async () => {
    const traveller = await server.traveller({
      name: 'Zoë O’Neil-Park',
      from: { ...BOSTON, name: 'José Muñoz', phone: '617 555 0111' },
      to: { ...MIAMI, name: 'Front Desk', phone: '305 555 0122' },
    });
    const holdFor = { guestName: 'Ann van der Berg', arrivalDate: '2027-03-20' };
    const trip = await traveller.book({ parcels: boxes(1), holdFor });
    const order = await buy(traveller, 'I');
    await traveller.quote({ holdFor });

    for (const [searches, found] of [
      [
        ["o'neil", 'ONEIL', 'park', 'Park, Zoe', 'MUÑOZ', 'munoz', 'jose munoz'],
        [order, trip],
      ],
      [
        ['6175550111', '+1 (617) 555–0111', '617.555.0111 x4', '1-617-555-0111'],
        [order, trip],
      ],
      [
        [traveller.email.slice(12, 25).toUpperCase(), traveller.email.slice(-22)],
        [order, trip],
      ],
      [['(305) 555-0122', 'van der berg', trip.pickupConfirmation.toLowerCase()], [trip]],
      [[trip.reference.slice(3).toLowerCase()], [trip]],
      [[order.reference.slice(3)], [order]],
      [['zoe whitlock', '617 555 0112', '___', '{"}', '\\', "'"], []],
    ])
      for (const search of searches) expect(idsOf(await find({ search })), search).toEqual(idsOf(found));
  });

  test('orders can be narrowed to those ready to ship, or with their deposit paid', async () => {
    const traveller = await server.traveller();
    await traveller.book({ parcels: boxes(1) });
    const [ready, waiting, shipped] = [
      await buy(traveller, 'I'),
      await buy(traveller, 'II'),
      await buy(traveller, 'I'),
    ];
    await act('markShipped', shipped);
    for (const [stage, { id }] of Object.entries({ ready_to_ship: ready, deposit_paid: waiting })) {
      expect(idsOf(await find({ stage, search: traveller.email }))).toEqual([id]);
      expect((await find({ stage }))[0].id).toBe(id);
    }
  });

  test('a tracking number reaches the buyer, and finds the order', async () => {
    const traveller = await server.traveller();
    const params = { id: (await buy(traveller, 'I')).id };
    const ship = (trackingNumber) => staff.try('markShipped', { params, body: { trackingNumber } });
    expect((await ship('https://example.com/1Z')).body.fields.trackingNumber).toMatch(/the number alone/);
    await ship(' 1z 999 aa1-0123 ');
    expect((await traveller.call('getOrder', { params })).trackingNumber).toBe('1Z999AA10123');
    expect(idsOf(await find({ search: '1z999 aa10123' }))).toEqual([params.id]);
    await expect
      .poll(async () => (await server.mailsTo(traveller.email)).map(({ text }) => text).join())
      .toContain('Tracking number: 1Z999AA10123');
  });

  test('a name that very many share still gives the newest first', async () => {
    const traveller = await server.traveller({ from: { ...BOSTON, name: 'Al Smith' } });
    const { orm } = server.services.db;
    const [row] = await orm
      .select()
      .from(orders)
      .where(eq(orders.id, (await buy(traveller, 'I')).id));
    const copies = Array.from({ length: 2_100 }, () => ({
      ...row,
      id: newId(),
      reference: newReference('OR'),
    }));
    await orm.insert(orders).values(copies);
    expect(idsOf(await find({ search: 'smith' }))).toEqual(
      idsOf(copies).sort().reverse().slice(0, LIMITS.pageSize),
    );
  });

  test('share one cursor, which skips and repeats nothing', async () => {
    const traveller = await server.traveller();
    const { orm } = server.services.db;
    const first = await traveller.book({ parcels: boxes(1) });
    const [row] = await orm
      .select()
      .from(orders)
      .where(eq(orders.id, (await buy(traveller, 'I')).id));
    const copies = Array.from({ length: LIMITS.pageSize }, () => ({
      ...row,
      id: newId(),
      reference: newReference('OR'),
    }));
    await orm.insert(orders).values(copies);
    const last = await traveller.book({ parcels: boxes(1) });

    const search = traveller.email;
    const page = await staff.call('listRecords', { query: { search } });
    const rest = await staff.call('listRecords', { query: { search, cursor: page.nextCursor } });
    expect(idsOf([...page.items, ...rest.items])).toEqual(
      idsOf([first, row, ...copies, last])
        .sort()
        .reverse(),
    );
    expect(rest.nextCursor).toBeNull();
  });

  test('a pre-order ships only after its balance, and only what happened is recorded', async () => {
    const traveller = await server.traveller();
    const order = await buy(traveller, 'II');
    expect((await act('markShipped', order)).status).toBe(409);
    expect((await act('requestBalance', order)).body.status).toBe('balance_due');
    expect((await act('markShipped', order)).status).toBe(409);
    const body = { paymentMethodRef: 'test_card', expectedTotalCents: order.balanceCents };
    await traveller.call('payBalance', { params: { id: order.id }, body });

    const answers = await Promise.all([act('markShipped', order), act('markShipped', order)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const [record] = await find({ search: order.reference });
    expect(deeds(record)).toEqual([`request_balance by ${staff.email}`, `ship by ${staff.email}`]);
    expect((await staff.call('listStaffActivity')).items[0]).toMatchObject({
      action: 'ship',
      reference: order.reference,
      by: { name: 'Priya Raman' },
    });
  });
});

test('a bag must be shippable, and has a deposit exactly when it is a pre-order', async () => {
  const change = (sku, changes) => changeProduct(server.services, sku, changes);
  await expect(change('S1-VOYAGER', { lengthIn: 109, widthIn: 5, heightIn: 5 })).rejects.toThrow(
    'over 108 in',
  );
  await expect(change('S1-VOYAGER', { emptyWeightLb: 150 })).rejects.toThrow('less than 150 lb');
  await expect(change('S1-VOYAGER', { depositCents: 5_000 })).rejects.toThrow('Only Series II');
  await expect(change('S1-VOYAGER', { series: 'II' })).rejects.toThrow('needs a deposit');
  await expect(change('S1-VOYAGER', { series: 'accessory' })).rejects.toThrow('can’t become an accessory');
  await expect(change('S2-SUMMIT', { priceCents: 1_000 })).rejects.toThrow('less than the price');
  expect(await change('S2-SUMMIT', { series: 'I' })).toMatchObject({
    isPreorder: false,
    depositCents: null,
    estShipDate: null,
  });
});

describe('needs attention', () => {
  test('a refused refund waits for staff, and their retry pays it once', async () => {
    const { traveller, trip, task } = await stuckRefund(server, staff, 'refuse');
    expect(task).toMatchObject({
      isReversal: true,
      reason: expect.stringMatching(/^Refunding .* was refused/),
    });
    await expect.poll(() => openTask(task)).toMatchObject({ retrying: false, actions: ['retry', 'resolve'] });

    await act('retryFlag', task);
    await expect
      .poll(() => openTask(task))
      .toMatchObject({ retrying: false, history: [{ action: 'retry' }] });
    await server.sandbox.call('clearFaults');
    await act('retryFlag', task);
    await expect.poll(() => openTask(task)).toBeUndefined();

    expect((await act('resolveFlag', task)).body.code).toBe('already_resolved');
    expect(await lastPayment()).toMatchObject({ refundedCents: trip.totalCents });
    expect((await traveller.trip(trip.id)).refund).toEqual({
      amountCents: trip.totalCents,
      state: 'refunded',
    });
  });

  test('a refund made by hand is never made again by a retry', async () => {
    const { traveller, trip, task } = await stuckRefund(server, staff, 'fail');
    expect(task).toMatchObject({ retrying: true, actions: ['retry', 'stop'] });
    expect((await act('resolveFlag', task)).body.code).toBe('cannot_resolve');

    await expect.poll(async () => (await act('stopFlag', task)).status).toBe(200);
    await server.sandbox.call('clearFaults');
    await runJobs(server);
    const answers = await Promise.all([act('resolveFlag', task), act('resolveFlag', task)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await act('retryFlag', task)).status).toBe(409);
    await runJobs(server);

    expect(await lastPayment()).toMatchObject({ refundedCents: 0 });
    expect((await traveller.trip(trip.id)).refund.state).toBe('refunded');
    const [record] = await find({ search: trip.reference });
    expect(record.refundedCents).toBe(trip.totalCents);
    expect(deeds(record)).toEqual([`stop by ${staff.email}`, `resolve by ${staff.email}`]);
  });

  test('staff cannot take over while a try is at the provider', async () => {
    const { trip, task } = await stuckRefund(server, staff, 'refuse');
    await server.sandbox.call('clearFaults');
    await server.fault({ call: 'refund', mode: 'delay', ms: 1_500 });
    await expect.poll(async () => (await act('retryFlag', task)).status).toBe(200);
    const active = sql`select 1 from pgboss.job where name = 'reverse' and state = 'active'`;
    await expect.poll(async () => (await server.services.db.orm.execute(active)).rows).toHaveLength(1);

    expect((await act('stopFlag', task)).body.code).toBe('retry_running');
    await expect.poll(() => openTask(task)).toBeUndefined();
    expect(await lastPayment()).toMatchObject({ refundedCents: trip.totalCents });
  });

  test('a failed e-mail is sent by a retry', async () => {
    const traveller = await server.traveller();
    await runJobs(server);
    await server.fault({ call: 'sendMail', mode: 'refuse', times: 1_000 });
    const trip = await traveller.book({ parcels: boxes(1) });
    const taskOfTrip = async () =>
      (await staff.call('listFlags')).items.find(({ reference }) => reference === trip.reference);
    await expect.poll(taskOfTrip).toMatchObject({ isReversal: false, actions: ['retry', 'resolve'] });

    await server.sandbox.call('clearFaults');
    const task = await taskOfTrip();
    await expect.poll(async () => (await act('retryFlag', task)).status).toBe(200);
    await expect.poll(() => server.mailsTo(traveller.email)).toHaveLength(1);
    expect(await taskOfTrip()).toBeUndefined();
  });

  test('a half-cancelled trip can only be marked resolved', async () => {
    const traveller = await server.traveller();
    const trip = await traveller.book({ parcels: boxes(2) });
    await server.fault({ call: 'voidLabel', mode: 'refuse', parcel: 2 });
    await traveller.try('cancelTrip', { params: { id: trip.id } });
    const [task] = (await staff.call('listFlags')).items;
    expect(task).toMatchObject({ reference: trip.reference, actions: ['resolve'] });

    expect((await act('retryFlag', task)).body.code).toBe('cannot_retry');
    await act('resolveFlag', task);
    expect(await openTask(task)).toBeUndefined();
    expect((await staff.call('listStaffActivity')).items[0]).toMatchObject({
      action: 'resolve',
      reason: task.reason,
    });
  });
});
