import { buy, newStaff, stuckRefund } from '../apps/server/test/admin/set-up';
import { expect, signIn, test } from './support/fixtures';
import { checkView } from './support/views';

async function openAdmin(page, staff) {
  await signIn(page, staff.email);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByTestId('to-orders-admin').click();
}

test('staff retry one stuck refund, and take over another', async ({ page, server }) => {
  const staff = await newStaff(server);
  const refused = await stuckRefund(server, staff, 'refuse');
  await buy(refused.traveller, 'I');
  await openAdmin(page, staff);
  await page.getByTestId('admin-search').fill(refused.traveller.email);
  await expect(page.getByTestId('admin-trip')).toHaveText([/Cancelled.*Refund under way/]);
  await checkView(page, 'admin-records');

  const flagOf = ({ trip }) => page.getByTestId('admin-flag').filter({ hasText: trip.reference });
  await page.getByRole('radio', { name: /Needs attention/ }).click();
  await expect(flagOf(refused)).toContainText(/Refunding \$[\d.]+ .* was refused/);
  await checkView(page, 'admin-attention');
  await server.sandbox.call('clearFaults');
  await flagOf(refused).getByTestId('admin-flag-retry').click();
  await page.getByTestId('admin-dialog-confirm').click();
  await expect(flagOf(refused)).toBeHidden();
  expect((await refused.traveller.trip(refused.trip.id)).refund.state).toBe('refunded');

  const silent = await stuckRefund(server, staff, 'fail');
  await page.getByTestId('admin-screen').getByTestId('refresh').click();
  await flagOf(silent).getByTestId('admin-flag-stop').click();
  await page.getByTestId('admin-dialog-confirm').click();
  await expect(flagOf(silent)).toContainText('Retries stopped by Priya Raman');
  await flagOf(silent).getByTestId('admin-flag-resolve').click();
  await checkView(page, 'admin-resolve');
  await page.getByRole('button', { name: 'Yes, I did it by hand' }).click();
  await expect(flagOf(silent)).toBeHidden();
  expect((await server.ledger()).payments.at(-1).refundedCents).toBe(0);

  await page.getByRole('radio', { name: 'Activity' }).click();
  await expect(page.getByTestId('admin-activity').first()).toContainText(`${silent.trip.reference}Marked resolved by Priya Raman`);
  await checkView(page, 'admin-activity');
});
