import { boxes, TODAY } from '../support/travellers';

export async function newStaff(server) {
  const staff = await server.traveller({ name: 'Priya Raman' });
  await server.sandbox.call('grantStaff', { body: { email: staff.email } });
  return staff;
}

/** Orders one of the first product of a series. */
export async function buy(traveller, series) {
  const product = (await traveller.call('listProducts')).items.find((item) => item.series === series);
  const cart = { lines: [{ bagModelId: product.id, qty: 1 }], shipToAddressId: traveller.fromAddressId };
  const { dueNowCents } = await traveller.call('previewOrder', { body: cart });
  const body = { ...cart, paymentMethodRef: 'test_card', expectedTotalCents: dueNowCents };
  return (await traveller.call('placeOrder', { body })).orders[0];
}

/** Setting the clock runs every waiting job once, whatever its back-off. */
export const runJobs = (server) => server.setClock(TODAY);

/** A cancelled trip whose refund meets a lasting fault, and the task that this raises. */
export async function stuckRefund(server, staff, mode) {
  const traveller = await server.traveller();
  const trip = await traveller.book({ parcels: boxes(1) });
  await server.fault({ call: 'refund', mode, times: 1_000 });
  await traveller.call('cancelTrip', { params: { id: trip.id } });
  for (let round = 0; round < 20; round++) {
    await runJobs(server);
    const task = (await staff.call('listFlags')).items.find(({ reference }) => reference === trip.reference);
    if (task) return { traveller, trip, task };
  }
  throw new Error('The refund was never queued for staff');
}
