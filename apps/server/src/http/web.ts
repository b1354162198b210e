import { existsSync } from 'node:fs';
import staticFiles, { type FastifyStaticOptions } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';
import { WEB_FOLDER } from '../paths';

const FILES: FastifyStaticOptions = {
  root: WEB_FOLDER,
  wildcard: false,
  preCompressed: true,
  globIgnore: ['**/*.{br,gz}'],
  cacheControl: false,
  setHeaders(response, path) {
    const namedByContent = /[.-][\da-f]{32}\./.test(path);
    response.setHeader('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
  },
};

/** Serves the app's web build. Any page address gives its index, so that reloading works on every screen. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const built = existsSync(WEB_FOLDER);
  if (built) await app.register(staticFiles, FILES);
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (isPage && built) return reply.sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is no such route');
  });
}
