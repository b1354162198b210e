import { randomUUID } from 'node:crypto';
import { LIMITS } from '@luggage/core';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { SetupProblem } from '../errors';
import { toJson } from '../json';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { admit } from './access';
import type { Endpoint } from './endpoint';
import { acceptJsonOnly, readInput } from './input';
import { addPages, type PageRoute } from './pages';
import { sendProblem } from './problems';
import { addSecurityHeaders, limitRequestRate, shedLoad } from './protections';
import { answerOnce } from './repeats';
import { withServiceRoutes } from './service-routes';
import { serveWebApp } from './web';

function addEndpoints(api: FastifyInstance, services: Services, endpoints: Endpoint[]): void {
  const unlessOverloaded = shedLoad<[FastifyRequest, FastifyReply]>();
  for (const endpoint of endpoints) {
    const { route } = endpoint;
    api.route({
      method: route.method,
      url: route.path,
      config: { rateLimit: route.requestsPerMinute ? { max: route.requestsPerMinute } : undefined },
      handler: unlessOverloaded(async (request, reply) => {
        reply.header('cache-control', 'no-store');
        const user = await admit(services, route, request);
        const input = readInput(route, request);
        const key = input.idempotencyKey;
        const handle = (): Promise<unknown> => endpoint.handle(services, { ...input, user, request, reply });
        const answer = await (route.repeatable && key && user
          ? answerOnce(services, { userId: user.id, key, asked: [endpoint.name, input] }, handle)
          : handle());
        if (typeof route.response === 'string') reply.type(route.response);
        return answer;
      }),
    });
  }
}

function createFastify(settings: Settings, log: FastifyBaseLogger): FastifyInstance {
  try {
    return Fastify({
      loggerInstance: log,
      logController: new LogController({ disableRequestLogging: true }),
      genReqId: () => randomUUID(),
      bodyLimit: LIMITS.bodyBytes,
      requestTimeout: 30_000,
      trustProxy: settings.trustedProxies ?? false,
      // Requests that arrive on open connections during shutdown are served, not refused.
      return503OnClosing: false,
      frameworkErrors: sendProblem,
    });
  } catch (error) {
    throw new SetupProblem(
      `TRUST_PROXY must list addresses or ranges, like 10.0.0.0/8: ${(error as Error).message}`,
    );
  }
}

export async function createApp(
  services: Services,
  endpoints: Endpoint[],
  pages: PageRoute[],
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = createFastify(settings, services.log);
  app.setErrorHandler(sendProblem);
  app.setReplySerializer(toJson);
  acceptJsonOnly(app);
  addSecurityHeaders(app, settings);

  let closing = false;
  app.addHook('preClose', (done) => ((closing = true), done()));
  app.addHook('onSend', (request, reply, _payload, done) => {
    reply.header('x-request-id', request.id);
    // An idle keep-alive connection would hold the shutdown up.
    if (closing) reply.header('connection', 'close');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, since a URL may hold a search for someone's e-mail address.
    const line = { method: request.method, route: request.routeOptions.url, status: reply.statusCode };
    request.log[settings.production ? 'info' : 'debug'](
      { ...line, ms: Math.round(reply.elapsedTime) },
      'Request',
    );
    done();
  });

  await app.register(
    async (api) => {
      if (settings.rateLimits) await limitRequestRate(api, services);
      addEndpoints(api, services, withServiceRoutes(endpoints));
    },
    { prefix: '/api' },
  );
  await app.register(async (site) => {
    if (settings.rateLimits) await limitRequestRate(site, services);
    addPages(site, services, pages);
  });
  await serveWebApp(app);
  return app;
}
