import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@luggage/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import { Refusal } from '../errors';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { claimsOf } from '../users/sign-ins';
import { bearerToken } from './access';
import { networkOf } from './network';

export function addSecurityHeaders(app: FastifyInstance, { production }: Settings): void {
  // Fastify's own plugin would work the policy out again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: production,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Labels are fetched with a token, and then shown and printed from memory.
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

/** A signed-in user has a count of their own, so that a neighbour on their network cannot use it up. */
function senderOf(services: Services, request: FastifyRequest): string {
  const token = bearerToken(request);
  return (token && claimsOf(services, token)?.sub) || networkOf(request);
}

/** Counted in each process's memory: it guards that process. Sign-in and mail limits are in the database. */
export async function limitRequestRate(api: FastifyInstance, services: Services): Promise<void> {
  await api.register(rateLimit, {
    max: LIMITS.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => senderOf(services, request),
    allowList: (request) => request.routeOptions.url?.startsWith('/api/sandbox/') ?? false,
    errorResponseBuilder: (_request, { max }) =>
      new Refusal(429, 'rate_limited', `Too many requests: the limit is ${max} a minute. Try again shortly`),
  });
}

/** Turns work away while too much is in hand, so that what was accepted still finishes in time. */
export function shedLoad<Args extends unknown[]>(): (
  handler: (...args: Args) => Promise<unknown>,
) => (...args: Args) => Promise<unknown> {
  let inHand = 0;
  return (handler) =>
    async (...args) => {
      if (inHand >= LIMITS.requestsInHand)
        throw new Refusal(503, 'overloaded', 'We’re very busy. Try again in a moment');
      inHand++;
      try {
        return await handler(...args);
      } finally {
        inHand--;
      }
    };
}
