import { expect, test } from 'vitest';
import { newShopper, WEEKENDER } from '../shop/shoppers';
import { useServer } from '../support/server';

const server = useServer();
const NOTICE = 'Test payment: no money moved';

test('the processor supplies the payment methods, and a payment needs one', async () => {
  const traveller = await server.traveller();
  const { items, notice } = await traveller.call('listPaymentMethods');
  expect([items.map(({ ref }) => ref), notice]).toEqual([['test_card', 'test_card_low_limit'], NOTICE]);
  const unpaid = traveller.payment(await traveller.quote(), { paymentMethodRef: '' });
  expect((await traveller.try('payForTrip', unpaid)).body.message).toBe('Choose a payment method');
});

test('every trip, order, staff record and e-mail about money says that none moved', async () => {
  const shopper = await newShopper(server);
  const mailsAbout = async (subject: RegExp) =>
    (await server.mailsTo(shopper.email)).filter((mail) => subject.test(mail.subject));
  async function expectNoticeIn(subject: RegExp) {
    await expect.poll(() => mailsAbout(subject)).not.toHaveLength(0);
    for (const { text, html } of await mailsAbout(subject))
      for (const body of [text, html]) expect(body).toContain(NOTICE);
  }

  const [trip, [order], preorder] = [
    await shopper.book(),
    await shopper.buy([WEEKENDER]),
    await shopper.balanceDue(),
  ];
  await shopper.call('payBalance', shopper.balance(preorder));
  expect([trip.paymentNotice, order.paymentNotice]).toEqual([NOTICE, NOTICE]);
  for (const subject of [/label/i, /^Receipt for the balance/, /^Receipt/]) await expectNoticeIn(subject);

  await shopper.cancel(order);
  await shopper.call('cancelTrip', { params: { id: trip.id }, body: {} });
  for (const subject of [/^Order .* cancelled/, /^Trip .* cancelled/]) await expectNoticeIn(subject);

  await server.sandbox.call('grantStaff', { body: { email: shopper.email } });
  const { items } = await shopper.call('listRecords', { query: { search: shopper.email } });
  expect(items.map((record) => (record.order ?? record).paymentNotice)).toEqual([NOTICE, NOTICE, NOTICE]);
});
