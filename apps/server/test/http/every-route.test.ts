import { fillPath, LIMITS } from '@luggage/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { allRoutes, clientOf } from '../support/client';
import { useServer } from '../support/server';
import { valuesIn, wellEquipped, withValue } from './samples';

const server = useServer();
const everyRoute = Object.entries(allRoutes).map(([name, route]) => ({ name, route }));
const withAccess = (...kinds) => everyRoute.filter(({ route }) => kinds.includes(route.access));

let owner, stranger, staff;
beforeAll(async () => {
  [owner, stranger, staff] = [
    await wellEquipped(server),
    await wellEquipped(server),
    await wellEquipped(server),
  ];
  await server.sandbox.call('grantStaff', { body: { email: staff.email } });
  await server.services.jobs.runWaiting();
});

/** Every row of ours and of the providers. */
async function everythingStored() {
  const { runSql } = server.services.db;
  const { rows } = await runSql(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'provider', 'sandbox')`,
  );
  const digests = rows.map(
    ({ name }) => `select '${name}' as name, md5(string_agg(t::text, '' order by t::text)) from ${name} t`,
  );
  return (await runSql(`${digests.join(' union all ')} order by name`)).rows;
}

test('every route that takes input has a well-formed sample', () => {
  for (const { name, route } of everyRoute) {
    for (const part of ['params', 'query', 'body'].filter((part) => route[part])) {
      expect(
        route[part].safeParse(owner.inputs[name]?.[part] ?? {}).error,
        `${name} ${part}`,
      ).toBeUndefined();
    }
  }
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  for (const { name, route } of everyRoute) {
    expect(paths[`/api${route.path.replace(/:(\w+)/, '{$1}')}`][route.method.toLowerCase()].operationId).toBe(
      name,
    );
  }
});

describe('ownership', () => {
  test.each(withAccess('user', 'staff', 'sandbox'))(
    '$name refuses a missing or forged token',
    async ({ name }) => {
      const forged = `${owner.token.split('.').slice(0, 2).join('.')}.${stranger.token.split('.')[2]}`;
      expect((await server.anonymous.try(name, owner.inputs[name])).status).toBe(401);
      expect((await clientOf(server.url, forged).try(name, owner.inputs[name])).status).toBe(401);
    },
  );

  test.each(withAccess('staff', 'sandbox'))('$name refuses a traveller', async ({ name, route }) => {
    expect((await owner.try(name, owner.inputs[name])).status).toBe(route.access === 'staff' ? 403 : 401);
  });

  test('each of another user’s ids gets 404 and changes nothing', async () => {
    const before = await everythingStored();
    for (const { name, route } of withAccess('user')) {
      const theirs = valuesIn(owner.inputs[name]).filter(
        ({ value }) => typeof value === 'string' && owner.ownedIds.includes(value.split('.')[0]),
      );
      if (route.params) expect(theirs, `${name} has an id to try`).not.toEqual([]);
      for (const { path, value } of theirs) {
        for (const intruder of [stranger, staff]) {
          const { status } = await intruder.try(name, withValue(intruder.inputs[name], path, value));
          expect(status, `${name} ${path.join('.')}`).toBe(404);
        }
      }
    }
    expect(await everythingStored()).toEqual(before);
  });

  test('no list shows another user’s rows', async () => {
    for (const { name } of withAccess('user').filter(({ name }) => name.startsWith('list'))) {
      const answer = JSON.stringify(await stranger.call(name, stranger.inputs[name]));
      expect(
        owner.ownedIds.filter((id) => answer.includes(id)),
        name,
      ).toEqual([]);
    }
  });
});

describe('bad input', () => {
  const callerOf = ({ access }) => (access === 'sandbox' ? server.sandbox : staff);
  const seeded = (arbitrary) => fc.sample(arbitrary, { seed: 20_270_309, numRuns: 2 });
  const NUL = ['\0', 'a\0b'];
  const WRONG = {
    string: [...NUL, ...seeded(fc.integer()), true, ['text'], { text: 'text' }],
    number: [...NUL, ...seeded(fc.string()), 1e308, -1e308, 2 ** 53, -1, 0.001, [1], false],
    boolean: [...NUL, 'true', 1, {}],
    object: [...NUL, ...seeded(fc.string()), 7, true, [[]]],
  };

  test('wrong types, huge numbers and NUL bytes get a 4xx and store nothing', async () => {
    const before = await everythingStored();
    for (const { name, route } of everyRoute) {
      const input = staff.inputs[name];
      for (const { path, value } of valuesIn(input).filter(
        ({ path }) => path.length > 1 && !/^[1-9]/.test(path[2] ?? ''),
      )) {
        const inBody = path[0] === 'body';
        for (const wrong of inBody ? WRONG[typeof value] : [...NUL, '1e308', `'; --`, 'é'.repeat(300)]) {
          // A refund is a negative difference.
          if (wrong === -1 && path[1] === 'expectedDifferenceCents') continue;
          const { status } = await callerOf(route).try(name, withValue(input, path, wrong));
          // A search may be for any text, and simply finds nothing.
          const allowed = path[1] === 'search' ? [200, 400] : [400, 404, 414];
          expect(allowed, `${name} ${path.join('.')} = ${JSON.stringify(wrong)}`).toContain(status);
        }
      }
    }
    expect(await everythingStored()).toEqual(before);
  });

  test('broken, deep, huge and foreign bodies are refused with their cause', async () => {
    const bodies = [
      ['invalid_json', '{"name": '],
      ['invalid_json', '{"__proto__": {"role": "staff"}}'],
      ['invalid_input', '"text"'],
      ['too_deep', '['.repeat(20_000) + ']'.repeat(20_000)],
      ['too_large', `"${'x'.repeat(LIMITS.bodyBytes)}"`],
      ['not_json', 'name=text', 'application/x-www-form-urlencoded'],
    ];
    const before = await everythingStored();
    for (const { name, route } of everyRoute.filter(({ route }) => route.body)) {
      for (const [code, body, type = 'application/json'] of bodies) {
        const headers = {
          'content-type': type,
          authorization: `Bearer ${callerOf(route).token}`,
          'idempotency-key': 'key',
        };
        const response = await fetch(`${server.url}/api${fillPath(route, staff.inputs[name].params)}`, {
          method: route.method,
          headers,
          body,
        });
        expect((await response.json()).code, name).toBe(code);
      }
    }
    expect(await everythingStored()).toEqual(before);
  });
});
