import type { RouteGroup } from '@luggage/core';
import { z } from 'zod';
import { findTrouble } from '../health';
import { implement, type Endpoint } from './endpoint';
import { describeApi } from './openapi';

const serviceRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 once ready, 503 while the database is away, the job queue is stalled or a disk is full',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    response: z.any(),
  },
} as const satisfies RouteGroup;

/** Adds the two routes that are about the server itself. */
export function withServiceRoutes(endpoints: Endpoint[]): Endpoint[] {
  let description: object | undefined;
  const all: Endpoint[] = [
    ...endpoints,
    ...implement(serviceRoutes, {
      async getHealth(services) {
        await services.db.orm.execute('select 1');
        const trouble = await findTrouble(services);
        if (trouble) throw trouble;
        return { status: 'ok' as const };
      },
      getOpenApi: () => Promise.resolve((description ??= describeApi(all))),
    }),
  ];
  return all;
}
