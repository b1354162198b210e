import { buy, newStaff, stuckRefund } from '../apps/server/test/admin/set-up';
import { expect, resume, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';

async function openAdmin(page, staff) {
  await resume(page, staff);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByTestId('to-orders-admin').click();
}

test('Check 10: a Series II bag costs only its deposit until staff request the balance', async ({
  browser,
  page,
  server,
  traveller,
}) => {
  const before = (await server.ledger()).payments.length;
  const charges = async () =>
    (await server.ledger()).payments.slice(before).map(({ state, amountCents }) => [state, amountCents]);
  await page.getByRole('tab', { name: 'Shop' }).click();
  await page.getByRole('radio', { name: 'Series II' }).click();
  await page.getByTestId('product-S2-MERIDIAN-29').click();
  for (const name of ['Add to cart', 'View cart', 'Check out', 'Pay $100.00'])
    await page.getByRole('button', { name }).click();
  await expect(page.getByTestId('order-status')).toHaveText('Deposit paid');
  await expect(page.getByTestId('payment-notice')).toContainText('no money moved');
  await expect(page.getByRole('button', { name: 'Pay balance' })).toBeHidden();
  const [order] = (await traveller.call('listOrders')).items;
  expect(order.status).toBe('deposit_paid');
  expect(await charges()).toEqual([['captured', 10_000]]);

  const office = await browser.newPage();
  await openAdmin(office, await newStaff(server));
  await office.getByTestId('admin-search').fill(order.reference.toLowerCase().replace('-', ' '));
  const card = office.getByTestId('admin-order');
  await expect(card).toHaveText([new RegExp(order.reference)]);
  await expect(card).toContainText('no money moved');
  await expect(card.getByTestId('admin-mark-shipped')).toBeHidden();
  await card.getByTestId('admin-request-balance').click();
  await office.getByTestId('admin-dialog-confirm').click();
  await expect(card).toContainText('Balance requested by Priya Raman');

  await page.reload();
  await page.getByRole('button', { name: 'Pay balance' }).click();
  await page.getByRole('button', { name: 'Pay $300.00' }).click();
  await expect(page.getByTestId('order-status')).toHaveText('Balance paid');
  expect(await charges()).toEqual([
    ['captured', 10_000],
    ['captured', 30_000],
  ]);

  await office.getByTestId('admin-screen').getByTestId('refresh').click();
  await card.getByTestId('admin-mark-shipped').click();
  await office.getByTestId('admin-tracking-number').fill('1z 999 aa1 01');
  await checkView(office, 'admin-ship');
  await office.getByTestId('admin-dialog-confirm').click();
  await expect(card).toContainText('Marked shipped by Priya Raman');
  await checkView(office, 'admin-shipped');
  await office.getByRole('radio', { name: 'Ready to ship' }).click();
  await expect(office.getByTestId('admin-no-match')).toBeVisible();
  await office.close();

  await page.reload();
  await expect(page.getByTestId('order-tracking')).toHaveText('1Z999AA101');
  await expect(page.getByTestId('change-order-address')).toBeHidden();

  await page.goto('/admin');
  await expect(page.getByText('For staff only')).toBeVisible();
});

test('staff retry one stuck refund, and take over another', async ({ page, server }) => {
  const staff = await newStaff(server);
  const refused = await stuckRefund(server, staff, 'refuse');
  await buy(refused.traveller, 'I');
  await openAdmin(page, staff);
  await page.getByTestId('admin-search').fill(refused.traveller.email);
  await expect(page.getByTestId('admin-trip')).toHaveText([/Cancelled.*Refund under way/]);
  await checkView(page, 'admin-records');

  const taskOf = ({ trip }) => page.getByTestId('admin-task').filter({ hasText: trip.reference });
  await page.getByRole('radio', { name: /Needs attention/ }).click();
  await expect(taskOf(refused)).toContainText(/Refunding \$[\d.]+ .* was refused/);
  await checkView(page, 'admin-attention');
  await server.sandbox.call('clearFaults');
  await taskOf(refused).getByTestId('admin-task-retry').click();
  await page.getByTestId('admin-dialog-confirm').click();
  await expect(taskOf(refused)).toBeHidden();
  expect((await refused.traveller.trip(refused.trip.id)).refund.state).toBe('refunded');

  const silent = await stuckRefund(server, staff, 'fail');
  await page.getByTestId('admin-screen').getByTestId('refresh').click();
  await taskOf(silent).getByTestId('admin-task-stop').click();
  await page.getByTestId('admin-dialog-confirm').click();
  await expect(taskOf(silent)).toContainText('Retries stopped by Priya Raman');
  await taskOf(silent).getByTestId('admin-task-resolve').click();
  await expect(page.getByRole('dialog')).toContainText('Did you do this by hand?');
  await checkView(page, 'admin-resolve');
  await page.getByRole('button', { name: 'Yes, I did it by hand' }).click();
  await expect(taskOf(silent)).toBeHidden();
  expect((await server.ledger()).payments.at(-1).refundedCents).toBe(0);

  await page.getByRole('radio', { name: 'Activity' }).click();
  await expect(page.getByTestId('admin-activity').first()).toContainText(
    `${silent.trip.reference}Marked resolved by Priya Raman`,
  );
  await checkView(page, 'admin-activity');
});

test('staff read a message about a lost bag, open its trip, and close it with a refund', async ({
  page,
  server,
}) => {
  const caller = await server.traveller();
  const trip = await caller.book();
  const [{ id: parcelId, trackingNumber }] = trip.parcels;
  await server.sandbox.call('addScan', { body: { trackingNumber, kind: 'exception' } });
  await caller.call('trackTrip', { params: { id: trip.id } });
  const message = 'My skis have not moved for a week.';
  await caller.call('contactSupport', { body: { subject: 'Lost?', message, tripId: trip.id, parcelId } });

  await openAdmin(page, await newStaff(server));
  await page.getByRole('radio', { name: /Needs attention/ }).click();
  const task = page.getByTestId('admin-task').filter({ hasText: message });
  await expect(task).toContainText(trackingNumber);
  await checkView(page, 'admin-message');
  await task.getByTestId('admin-task-show').click();
  const card = page.getByTestId('admin-trip');
  await expect(card).toContainText(/\(617\) 555-0142\s+24 Beacon Street/);
  await expect(card.getByTestId('admin-bag').first()).toContainText(/Needs attention[^]*Label created/i);
  await checkSizes(page, 'admin-trip');

  await card.getByTestId('admin-trip-close').click();
  await page.getByTestId('admin-close-reason').fill('The carrier lost bag 1');
  await page.getByTestId('admin-close-refund').fill('9,000');
  await page.getByRole('button', { name: 'Close and refund $9,000.00' }).click();
  await expect(page.getByText(/^Refund at most/)).toBeVisible();
  await checkView(page, 'admin-close');
  await page.getByTestId('admin-close-refund').fill('$40');
  await page.getByRole('button', { name: 'Close and refund $40.00' }).click();
  await expect(card).toContainText(/Closed by Priya Raman.*The carrier lost bag 1/);
  expect((await server.ledger()).payments.at(-1).refundedCents).toBe(4_000 + trip.pickupCents);
  await card.getByTestId('admin-trip-history').scrollIntoViewIfNeeded();
  await checkView(page, 'admin-closed');
});
