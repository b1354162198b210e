export const DUMP_FILE = new URL('released.sql.br', import.meta.url);
export const ANSWERS_FILE = new URL('released.json.br', import.meta.url);

/** Calls a route by its path, as a program written for the released API would. */
export async function send(
  url: string,
  token: string | undefined,
  { path, body, key, method } = {} as never,
) {
  const response = await fetch(`${url}/api${path}`, {
    method: method ?? (body ? 'POST' : 'GET'),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...(key && { 'idempotency-key': key }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, answer: await response.json() };
}
