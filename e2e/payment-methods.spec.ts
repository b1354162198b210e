import { expect, test } from './support/fixtures';
import { checkSizes, checkView } from './support/views';
import { wizardOn } from './support/wizard';

test('the app offers the processor’s methods, and says so when it cannot', async ({ page, traveller }) => {
  const { get, tap, ...wizard } = wizardOn(page);
  const items = [
    { ref: 'visa_4242', name: 'Visa ending 4242', note: 'Expires 04/29' },
    { ref: 'amex_0005', name: 'Amex ending 0005', note: null },
  ];
  let answer = { status: 503, json: { code: 'processor_unavailable', message: 'No answer' } };
  await page.route('**/api/payment-methods', (route) => route.fulfill(answer));
  await wizard.toReview(traveller);
  await expect(get('payment-methods-failure')).toBeVisible();

  answer = { status: 200, json: { items, notice: null } };
  await tap('payment-methods-failure-action');
  await expect(get('payment-method-visa_4242')).toBeChecked();
  await expect(get('payment-method-test_card')).toBeHidden();
  await expect(page.getByText('No money moves')).toBeHidden();
  await tap('payment-method-amex_0005');
  await checkView(page, 'payment-methods');
  await checkSizes(page, 'payment-methods');

  const sent = page.waitForRequest('**/pay');
  await wizard.pay();
  expect((await sent).postDataJSON().paymentMethodRef).toBe('amex_0005');
});
