import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { promoCodes } from '../../src/features/promos/tables';
import { requestBalance } from '../../src/features/shop/staff';

export const WEEKENDER = 'S1-WEEKENDER';
/** $400, with a $100 deposit. */
export const MERIDIAN = 'S2-MERIDIAN-29';

/** A traveller with short ways to shop. Carts are lists of SKUs, and go to Boston unless changed. */
export async function newShopper(server, options?) {
  const traveller = await server.traveller(options);
  const { items: products } = await traveller.call('listProducts');
  const ledgerStart = (await server.ledger()).payments.length;

  const cart = (skus: string[], changes = {}) => ({
    lines: skus.map((sku) => ({ bagModelId: products.find((product) => product.sku === sku).id, qty: 1 })),
    shipToAddressId: traveller.fromAddressId,
    ...changes,
  });
  async function checkout(skus: string[], changes = {}) {
    const { dueNowCents } = await traveller.call('previewOrder', { body: cart(skus, changes) });
    return {
      body: { paymentMethodRef: 'test_card', expectedTotalCents: dueNowCents, ...cart(skus, changes) },
    };
  }
  const buy = async (skus: string[], changes?) =>
    (await traveller.call('placeOrder', await checkout(skus, changes))).orders;

  return {
    ...traveller,
    products,
    cart,
    checkout,
    buy,
    balanceDue: async (changes?) => requestBalance(server.services, (await buy([MERIDIAN], changes))[0].id),
    balance: (order, changes = {}) => ({
      params: { id: order.id },
      body: { paymentMethodRef: 'test_card', expectedTotalCents: order.balanceCents, ...changes },
    }),
    cancel: (order) => traveller.try('cancelOrder', { params: { id: order.id } }),
    order: ({ id }) => traveller.call('getOrder', { params: { id } }),
    orders: async () => (await traveller.call('listOrders')).items,
    /** The processor's own records since this shopper signed up. */
    payments: async () => (await server.ledger()).payments.slice(ledgerStart),
    subjects: async () => (await server.mailsTo(traveller.email)).map((mail) => mail.subject),
  };
}

export async function newPromo(server, terms) {
  const code = `SHOP-${randomUUID().slice(0, 8).toUpperCase()}`;
  await server.sandbox.call('addPromo', {
    body: { code, appliesTo: 'shop', validUntil: '2027-12-31', maxUses: 5, ...terms },
  });
  const uses = async () =>
    (await server.services.db.orm.select().from(promoCodes).where(eq(promoCodes.code, code)))[0].usedCount;
  return { promoCode: code, uses };
}

export const captured = (amountCents: number, refundedCents = 0) => ({
  reference: expect.any(String),
  amountCents,
  refundedCents,
  state: 'captured',
});
