import { LIMITS, opaque, type RouteSpec } from '@luggage/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalid, notFound, Refusal } from '../errors';

const MOST_FIELDS_REPORTED = 50;

/** Checks and tidies a value, or refuses it with a message for each field at fault. */
function parsed<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw invalid(fields);
}

function readKey(request: FastifyRequest): string {
  const key = opaque.safeParse(request.headers['idempotency-key']);
  if (key.success) return key.data;
  const message = 'Send an Idempotency-Key header of up to 255 characters, without spaces';
  throw new Refusal(400, 'idempotency_key_required', message);
}

/** An id of the wrong shape is simply one that we don't have. */
function readParams(schema: z.ZodType, request: FastifyRequest): unknown {
  const params = schema.safeParse(request.params);
  if (params.success) return params.data;
  throw notFound('id');
}

interface Input {
  params: unknown;
  query: unknown;
  body: unknown;
  idempotencyKey: string | undefined;
}

export function readInput(route: RouteSpec, request: FastifyRequest): Input {
  const hasKey = route.keyed ?? (route.repeatable && 'idempotency-key' in request.headers);
  return {
    params: route.params && readParams(route.params, request),
    query: route.query && parsed(route.query, request.query),
    body: route.body && parsed(route.body, request.body ?? {}),
    idempotencyKey: hasKey ? readKey(request) : undefined,
  };
}

/** What no route accepts anywhere in a body. PostgreSQL cannot store a NUL, and nobody types one. */
function flawIn(value: unknown, levelsLeft: number): Refusal | null {
  if (typeof value === 'string' && value.includes('\0')) {
    return new Refusal(400, 'invalid_text', 'Text may not hold NUL characters');
  }
  if (typeof value !== 'object' || value === null) return null;
  if (levelsLeft === 0) {
    return new Refusal(400, 'too_deep', `The request body may nest at most ${LIMITS.bodyDepth} levels deep`);
  }
  for (const inner of Object.values(value)) {
    const flaw = flawIn(inner, levelsLeft - 1);
    if (flaw) return flaw;
  }
  return null;
}

/** JSON only, so that no other site's form can post to us. An empty body counts as `{}`. */
export function acceptJsonOnly(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    void parseJson(request, text || '{}', (error, body: unknown) => {
      if (error) return done(new Refusal(400, 'invalid_json', 'The request body is not valid JSON'));
      done(flawIn(body, LIMITS.bodyDepth), body);
    });
  });
}
