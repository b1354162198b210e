import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { newPromo, newShopper, WEEKENDER } from './shoppers';

const server = useServer();

test('racing checkouts get one account no more than its share of a code, and a cancellation gives one back', async () => {
  const [greedy, other] = [await newShopper(server), await newShopper(server)];
  const { promoCode, uses } = await newPromo(server, {
    percentOff: 10,
    appliesTo: 'both',
    maxUses: 20,
    usesPerUser: 2,
  });
  const checkout = await greedy.checkout([WEEKENDER], { promoCode });
  const answers = await Promise.all(Array.from({ length: 8 }, () => greedy.try('placeOrder', checkout)));
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(Array(6).fill('promo_used_by_you'));
  expect(await uses()).toBe(2);
  expect(await greedy.payments()).toHaveLength(2);

  const onTrip = { body: { code: promoCode, quoteId: (await greedy.quote()).quotes[0].id } };
  expect((await greedy.try('tryPromo', onTrip)).body.code).toBe('promo_used_by_you');
  expect(await other.buy([WEEKENDER], { promoCode })).toMatchObject([{ discountCents: 1_490 }]);
  await greedy.cancel((await greedy.orders())[0]);
  expect((await greedy.try('tryPromo', onTrip)).status).toBe(200);
});
