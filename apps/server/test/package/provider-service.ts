import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createCarrier } from '../../src/adapters/carrier';
import { createPayments } from '../../src/adapters/payments';
import { Clock } from '../../src/clock';
import { done } from '../../src/ports/outcome';

const CARDS = { visa_4242: 'test_card', visa_0002: 'test_card_low_limit' };

/** The far end of examples/http-adapter: the built-in providers on loopback, with cards of other names. */
export async function startProviderService(db) {
  const carrier = createCarrier({ db, clock: new Clock(), markupPercent: 0 });
  const processor = createPayments({ db });
  const calls = {
    ...carrier.calls,
    ...processor.calls,
    listMethods: async () => done([{ ref: 'visa_4242', name: 'Visa ending 4242', note: null }]),
    authorize: (request, deadline) =>
      processor.calls.authorize(
        { ...request, paymentMethodRef: `${CARDS[request.paymentMethodRef]}` },
        deadline,
      ),
    scan: async ({ trackingNumber }) =>
      done(await carrier.sandbox.addScan({ trackingNumber, kind: 'in_transit' })),
  };
  const requests = [];

  const server = createServer(async (incoming, response) => {
    const [call, request] = [incoming.url.slice(1), await json(incoming)];
    requests.push({ call, ...request });
    const { state, value, reason, final } = await calls[call](request, Date.now() + 10_000);
    if (state !== 'done')
      return response.writeHead(state === 'unknown' ? 502 : final ? 422 : 429).end(reason);
    response.end(
      JSON.stringify(value?.pdf ? { ...value, pdf: Buffer.from(value.pdf).toString('base64') } : value),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    ledger: async () => ({ payments: await processor.sandbox.ledger(), ...(await carrier.sandbox.ledger()) }),
  };
}
