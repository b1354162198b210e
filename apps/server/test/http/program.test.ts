import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readSettings } from '../../src/settings';
import { startMailServer } from '../labels/mail-server';
import { clientOf } from '../support/client';
import { createStorage, POSTGRES_URL } from '../support/databases';
import { PROGRAM, spawnServer } from '../support/process';
import { newTraveller, PASSWORD } from '../support/travellers';

const PRODUCTION = {
  MODE: 'production',
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  SECRET: 'a-secret-that-only-these-tests-use',
  PUBLIC_URL: 'https://bags.example.com',
  ALLOW_STAND_INS: 'on',
};

describe('settings', () => {
  test.each([
    ['PORT must be a whole number', { PORT: 'eighty' }],
    ['MODE must be sandbox or production', { MODE: 'live' }],
    ['DATABASE_URL must look like', { DATABASE_URL: 'mysql://127.0.0.1/bags' }],
    ['DATABASE_URL must be set', { ...PRODUCTION, DATABASE_URL: '' }],
    ['SMTP_URL must be set', { ...PRODUCTION, SMTP_URL: undefined }],
    ['SECRET must be set', { ...PRODUCTION, SECRET: undefined }],
    ['SECRET must be at least 32', { ...PRODUCTION, SECRET: 'short' }],
    ['PUBLIC_URL must be an https address', { ...PRODUCTION, PUBLIC_URL: 'http://bags.example.com' }],
    ['SANDBOX_TOKEN must not be set', { ...PRODUCTION, SANDBOX_TOKEN: 'token' }],
    ['RATE_LIMITS must not be off', { ...PRODUCTION, RATE_LIMITS: 'off' }],
    [
      'the built-in carrier moves no parcels',
      { ...PRODUCTION, ALLOW_STAND_INS: '', PROCESSOR_MODULE: 'ours' },
    ],
    ['the built-in processor moves no money', { ...PRODUCTION, ALLOW_STAND_INS: '', CARRIER_MODULE: 'ours' }],
  ])('says that %s', (message, variables) => {
    expect(() => readSettings(variables)).toThrow(message);
  });

  test('case and spaces do not matter', () => {
    expect(readSettings({ RATE_LIMITS: ' OFF ', PORT: ' 8080' })).toMatchObject({
      rateLimits: false,
      port: 8080,
    });
  });
});

test('--help names the commands and settings', () => {
  expect(execFileSync(process.execPath, [PROGRAM, '--help'], { encoding: 'utf8' })).toMatch(
    /serve[^]*DATA_DIR/,
  );
});

describe('with default settings', () => {
  let storage, server;
  beforeAll(async () => {
    storage = await createStorage();
    server = await spawnServer({ ...storage.env, PORT: '0' });
  });
  afterAll(() => server.stop().then(storage.remove));

  test('the sandbox routes do not exist', async () => {
    expect((await clientOf(server.url, 'anything').try('getLedger')).status).toBe(404);
  });

  test.runIf(POSTGRES_URL)('a busy port gets a plain message', async () => {
    await expect(spawnServer({ ...storage.env, PORT: new URL(server.url).port })).rejects.toThrow(
      /exited with 1: Port \d+ is already in use[^\n]*\n$/,
    );
  });

  test.skipIf(POSTGRES_URL)('a locked data folder gets a plain message', async () => {
    await expect(spawnServer({ ...storage.env, PORT: '0' })).rejects.toThrow(
      /exited with 1: The data folder .* is locked[^\n]*\n$/,
    );
  });

  test('the request rate is limited, whatever address a header claims', async () => {
    const statuses = new Set();
    let last;
    for (let sent = 0; sent < 1_300 && last?.status !== 429; sent++) {
      const response = await fetch(`${server.url}/api/trips`, {
        headers: { 'x-forwarded-for': `203.0.113.${sent % 250}` },
      });
      last = { status: response.status, ...(await response.json()) };
      statuses.add(last.status);
    }
    expect([...statuses]).toEqual([401, 429]);
    expect(last).toMatchObject({ code: 'rate_limited', message: expect.stringContaining('1200 a minute') });
  });
});

test.runIf(POSTGRES_URL)(
  'production sends security headers, seeds no promo code, and logs JSON without personal details',
  async () => {
    const [storage, smtp] = [await createStorage(), await startMailServer()];
    const server = await spawnServer({ ...PRODUCTION, ...storage.env, SMTP_URL: smtp.url, PORT: '0' });
    try {
      const traveller = await newTraveller(server.url);
      const { days } = await traveller.call('getCollectionOptions', {
        query: { addressId: traveller.fromAddressId },
      });
      const { quotes } = await traveller.quote({ pickupDate: days[1].date });
      const { body, headers } = await traveller.try('tryPromo', {
        body: { code: 'WELCOME10', quoteId: quotes[0].id },
      });
      expect(body.code).toBe('promo_unknown');
      expect(headers.get('strict-transport-security')).toContain('max-age');
      expect(headers.get('content-security-policy')).toContain("default-src 'self'");

      const lines = () =>
        server
          .output()
          .trim()
          .split('\n')
          .map((line) => JSON.parse(line));
      await expect.poll(lines).toContainEqual(
        expect.objectContaining({
          reqId: headers.get('x-request-id'),
          route: '/api/promo/validate',
          status: 422,
        }),
      );
      for (const secret of [traveller.email, PASSWORD, traveller.token, 'Beacon', 'Whitlock'])
        expect(server.output()).not.toContain(secret);
    } finally {
      await server.stop().then(storage.remove).then(smtp.stop);
    }
  },
);
