import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { fillPath, problemSchema, routes, sandboxRoutes } from '@luggage/core';

export const SANDBOX_TOKEN = 'sandbox-token-for-tests';
export const allRoutes = { ...routes, ...sandboxRoutes };

/**
 * Calls routes by their contract name over real HTTP, and holds every answer to the contract.
 * `try` gives `{ status, body, headers }`; `call` gives the body and fails on anything but 200.
 */
export function clientOf(url: string, token?: string) {
  async function attempt(name, { params, query, body, key, headers } = {} as never) {
    const route = allRoutes[name];
    const response = await fetch(
      `${url}/api${fillPath(route, params)}${query ? `?${new URLSearchParams(query)}` : ''}`,
      {
        method: route.method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(route.body && { 'content-type': 'application/json' }),
          ...(route.keyed && { 'idempotency-key': key ?? randomUUID() }),
          ...headers,
        },
        body: route.body && JSON.stringify(body ?? {}),
      },
    );
    const isFile = response.ok && typeof route.response === 'string';
    const answer = isFile ? Buffer.from(await response.arrayBuffer()) : await response.json();
    // Parsing drops unknown fields, so this also catches one that leaks.
    if (!isFile) assert.deepEqual((response.ok ? route.response : problemSchema).parse(answer), answer);
    return { status: response.status, body: answer, headers: response.headers };
  }

  async function call(name, input?) {
    const { status, body } = await attempt(name, input);
    assert.equal(status, 200, `${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { try: attempt, call, url, token };
}
