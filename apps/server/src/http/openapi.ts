import { problemSchema, type RouteSpec } from '@luggage/core';
import { z } from 'zod';
import type { Endpoint } from './endpoint';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function json(schema: object): object {
  return { 'application/json': { schema } };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function operation(name: string, route: RouteSpec): object {
  const content =
    typeof route.response === 'string'
      ? { [route.response]: {} }
      : json(jsonSchema(route.response, 'output'));
  const key = {
    name: 'Idempotency-Key',
    in: 'header',
    required: !route.repeatable,
    schema: { type: 'string', maxLength: 255 },
  };
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parameters(route.params, 'path'),
      ...parameters(route.query, 'query'),
      ...(route.keyed || route.repeatable ? [key] : []),
    ],
    requestBody: route.body && { required: true, content: json(jsonSchema(route.body, 'input')) },
    responses: {
      200: { description: 'Done', content },
      202: route.keyed && { description: 'Still working: repeat the call with the same key', content },
      default: { description: 'Refused or failed', content: json({ $ref: '#/components/schemas/Problem' }) },
    },
  };
}

export function describeApi(endpoints: Pick<Endpoint, 'name' | 'route'>[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { name, route } of endpoints) {
    (paths[`/api${route.path.replace(/:(\w+)/g, '{$1}')}`] ??= {})[route.method.toLowerCase()] = operation(
      name,
      route,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Luggage Shipping', version: '1' },
    paths,
    components: {
      schemas: { Problem: jsonSchema(problemSchema, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
