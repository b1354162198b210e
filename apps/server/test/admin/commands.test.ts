import { execFile } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf } from '../support/client';
import { controlsOf, TEST_SETTINGS } from '../support/controls';
import { createStorage, POSTGRES_URL } from '../support/databases';
import { PROGRAM, spawnServer } from '../support/process';
import { PASSWORD, TODAY } from '../support/travellers';

let storage;
beforeAll(async () => void (storage = await createStorage()));
afterAll(() => storage.remove());

/** Runs the built program. The line is split at spaces; further arguments go as they are. */
function run(line, ...more) {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [PROGRAM, ...line.split(' '), ...more],
      { env: storage.env },
      (error, out, err) => resolve({ code: error?.code ?? 0, out, err }),
    ),
  );
}

async function succeeds(line, ...more) {
  const { code, out, err } = await run(line, ...more);
  expect({ code, err }, line).toEqual({ code: 0, err: '' });
  return out;
}

async function refuses(line, words) {
  const { code, err } = await run(line);
  expect(code, line).toBe(1);
  expect(err).toMatch(words);
  expect(err).not.toMatch(/^\s+at /m);
}

async function serving(work) {
  const { url, stop } = await spawnServer({ ...TEST_SETTINGS, ...storage.env });
  const server = controlsOf(url, storage.env.DATA_DIR);
  return server
    .setClock(TODAY)
    .then(() => work(server))
    .finally(stop);
}

const TRUNK = '--series ii --name Trunk --description Roomy --weight 9,5lb --ships 2027-06-01';

test('what the commands set is what the server then does', async () => {
  const email = await serving(async (server) => {
    if (!POSTGRES_URL) await refuses('tax list', /Stop the server, run this command, and start it again/);
    return (await server.traveller()).email;
  });

  await succeeds('staff grant', ` ${email.toUpperCase()}`);
  await succeeds('tax set ma --shipping 8.875% --goods 1');
  expect(await succeeds('tax set Massachusetts --goods 6,25')).toMatch(/MA +8\.875% +6\.25%/);
  await succeeds('promos set spring --percent 15 --until 2027-04-30 --max-uses 1,000 --per-user 2');
  expect(await succeeds('promos set Spring --amount $12.50')).toMatch(
    /SPRING +\$12\.50 +both +2027-04-30 +0 of 1000 +2 /,
  );
  expect(await succeeds('promos set spring --per-user Any')).toMatch(/0 of 1000 +any /);
  await succeeds('promos end welcome10');
  await refuses(
    `products add s2-trunk ${TRUNK} --size 60x30x30 --price 400 --deposit 100`,
    /girth is 180 in/,
  );
  await succeeds(`products add s2-trunk ${TRUNK} --size 30x20x14.5 --price $1,250.00 --deposit 250`);
  expect(await succeeds('products retire s1-weekender')).toMatch(/retired/);

  await serving(async (server) => {
    const { accessToken } = await server.anonymous.call('signIn', { body: { email, password: PASSWORD } });
    expect((await clientOf(server.url, accessToken).try('listRecords')).status).toBe(200);

    const traveller = await server.traveller();
    const products = (await traveller.call('listProducts')).items;
    expect(products.map(({ sku }) => sku)).not.toContain('S1-WEEKENDER');
    const trunk = products.at(-1);
    expect(trunk).toMatchObject({ sku: 'S2-TRUNK', heightIn: 14.5, emptyWeightLb: 9.5, isPreorder: true });

    const cart = { lines: [{ bagModelId: trunk.id, qty: 1 }], shipToAddressId: traveller.fromAddressId };
    const price = async (promoCode) =>
      (await traveller.try('previewOrder', { body: { ...cart, promoCode } })).body;
    expect(await price('spring')).toMatchObject({
      subtotalCents: 125_000,
      discountCents: 1_250,
      taxCents: 7_734,
      dueNowCents: 25_000,
    });
    expect((await price('WELCOME10')).code).toBe('promo_expired');
    const [quote] = (await traveller.quote()).quotes;
    expect(quote.taxCents).toBe(
      Math.round((quote.totalCents - quote.taxCents - quote.coverageCents) * 0.08875),
    );

    if (!POSTGRES_URL) return;
    await succeeds('staff revoke', email);
    expect((await clientOf(server.url, accessToken).try('listRecords')).status).toBe(403);
  });
});

test('bad input is named plainly', async () => {
  await Promise.all([
    refuses('tax set HI --goods 4', /48 contiguous states/),
    refuses('tax set NY --shipping 8875', /--shipping: Give a percentage/),
    refuses('promos set X --percent 10 --amount 5', /not both/),
    refuses('promos set X --per-user 0', /--per-user: Give a whole number from 1/),
    refuses(
      'products add X --size 20x10 --price 1.250',
      /--name is needed[^]*--size: Give three sides[^]*--price: .*two things/,
    ),
    refuses('staff revoke nobody', /Enter an e-mail address/),
  ]);
});
