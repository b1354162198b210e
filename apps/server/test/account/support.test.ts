import { expect, test } from 'vitest';
import { buy, newStaff } from '../admin/set-up';
import { useServer } from '../support/server';
import { BOX } from '../support/travellers';

const server = useServer();

const received = async ({ email }) =>
  (await server.mailsTo(server.services.settings.supportEmail)).filter((mail) => mail.replyTo.text === email);

test('a message names its trip, bag or order, and waits in the staff queue until it is resolved', async () => {
  const [traveller, staff] = [await server.traveller(), await newStaff(server)];
  const trip = await traveller.book({ parcels: [BOX, { ...BOX, nickname: 'Skis', coverage: false }] });
  const order = await buy(traveller, 'I');
  const skis = trip.parcels[1];
  const send = (body) => traveller.try('contactSupport', { body: { message: 'Ring 555-0199', ...body } });
  await send({ subject: 'Broken', tripId: trip.id, parcelId: skis.id });
  await send({ orderId: order.id });
  await send({});
  expect((await send({ parcelId: skis.id })).body.fields).toEqual({
    tripId: 'Name the trip that this bag is on',
  });

  await expect.poll(() => received(traveller)).toHaveLength(3);
  const mails = await received(traveller);
  expect(mails.map(({ subject }) => subject)).toEqual([
    `Support: ${trip.reference} · Broken`,
    `Support: ${order.reference} · Message from Dana Whitlock`,
    'Support: Message from Dana Whitlock',
  ]);
  for (const fact of ['Bag 2 (Skis)', skis.trackingNumber, 'Declared value $600.00, without coverage'])
    expect(mails[0].text).toContain(fact);
  expect(mails[1].text).toContain(`1 × ${order.lines[0].name}`);

  const { items } = await staff.call('listFlags');
  expect(items).toMatchObject(
    [null, order.reference, trip.reference].map((reference) => ({ reference, actions: ['resolve'] })),
  );
  expect(items[2]).toMatchObject({
    kind: 'support',
    message: { subject: 'Broken', text: 'Ring 555-0199', bag: expect.stringContaining('Bag 2 (Skis)') },
  });
  const { rows } = await server.services.db.runSql('select f::text from staff_flags f');
  expect(JSON.stringify(rows)).not.toMatch(/Whitlock|traveller-|555-0199|Broken|Skis/);
  for (const { id } of items) await staff.call('resolveFlag', { params: { id } });
  expect((await staff.call('listFlags')).items).toEqual([]);
});

test('a message that is sent again under its key is mailed, and queued for staff, once', async () => {
  const traveller = await server.traveller();
  const send = () =>
    traveller.call('contactSupport', { body: { message: 'Hello' }, headers: { 'idempotency-key': 'once' } });
  await Promise.all([send(), send()]);
  await send();
  for (const table of ['mails', 'staff_flags']) {
    const { rows } = await server.services.db.runSql(`select id from ${table} where user_id = $1`, [
      traveller.user.id,
    ]);
    expect(rows).toHaveLength(1);
  }
});
