import type { z } from 'zod';

/** One call of the API. The server's routes, its OpenAPI document and the app's client are all made from these. */
export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `sandbox` routes exist only with `SANDBOX_TOKEN`, and take it as their Bearer token. */
  access: 'public' | 'user' | 'staff' | 'sandbox';
  /** Its own limit for each network address, in place of the general one. */
  requestsPerMinute?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes an `Idempotency-Key` header, and answers 202 while the work goes on. */
  keyed?: true;
  /** Takes an optional `Idempotency-Key`. A repeat with the same key gets the first answer, and saves nothing more. */
  repeatable?: true;
  /** The schema of a JSON answer, or the media type of a file. */
  response: z.ZodType | `${'application' | 'image' | 'text'}/${string}`;
}

export type RouteGroup = Record<string, RouteSpec>;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<Route extends RouteSpec> = {
  [P in Part as Route[P] extends z.ZodType ? P : never]: z.input<Route[P]>;
} & (Route['keyed'] extends true ? { idempotencyKey: string } : unknown) &
  (Route['repeatable'] extends true ? { idempotencyKey?: string } : unknown);

/** What a handler gets, checked and tidied. */
export type ParsedInput<Route extends RouteSpec> = {
  [P in Part as Route[P] extends z.ZodType ? P : never]: z.output<Route[P]>;
} & (Route['keyed'] extends true ? { idempotencyKey: string } : unknown);

export type RouteOutput<Route extends RouteSpec> = Route['response'] extends z.ZodType
  ? z.output<Route['response']>
  : Uint8Array;

export function fillPath(route: RouteSpec, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
