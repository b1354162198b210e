import { fillPath, type RouteSpec } from '@luggage/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { serverOrigin } from '../device/api-address';
import { tokenVault } from '../device/token-vault';
import { setOnline } from './connection';
import { failed, failedWith, type Outcome } from './failure';

const TIMEOUT_MS = 15_000;

export interface CallInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

const http = axios.create({
  baseURL: `${serverOrigin()}/api`,
  headers: tokenVault.headers,
  validateStatus: null,
});

/** Keeps its own time: Android reports its timeout as a lost connection, and iOS times only the silences. */
async function request(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    return await http.request<unknown>({ ...config, signal: deadline.signal });
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function outcomeOf(route: RouteSpec, { status, data, headers }: AxiosResponse<unknown>): Outcome<unknown> {
  const file = typeof route.response === 'string' ? route.response : null;
  if (status >= 300) return failedWith(status, file ? parseJson(data as ArrayBuffer) : data);
  // A Wi-Fi sign-in page answers 200 too, and must not be kept as a trip or a label.
  if (!String(headers['content-type']).startsWith(file ?? 'application/json')) return failed('server');
  return { ok: true, data: file ? new Uint8Array(data as ArrayBuffer) : data, accepted: status === 202 };
}

/** One request, with no retry. It never throws. */
export async function send(
  route: RouteSpec,
  input: CallInput,
  accessToken?: string,
): Promise<Outcome<unknown>> {
  try {
    const response = await request({
      method: route.method,
      url: fillPath(route, input.params),
      params: input.query,
      data: input.body,
      responseType: typeof route.response === 'string' ? 'arraybuffer' : 'json',
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Idempotency-Key': input.idempotencyKey,
      },
    });
    setOnline(true);
    return outcomeOf(route, response);
  } catch (error) {
    if (axios.isCancel(error)) return failed('timeout');
    setOnline(false);
    return failed('unreachable');
  }
}

/** Goes back online if the server answers at all. */
export function probeServer(): void {
  request({ url: '/health' }).then(
    () => setOnline(true),
    () => undefined,
  );
}
