import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import mime from 'mime';
import { Refusal } from '../errors';
import { WEB_FOLDER } from '../paths';

interface WebFile {
  content: Buffer;
  etag: string;
}

const COMPRESSED: Record<string, string> = { br: '.br', gzip: '.gz' };
const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;
const NOT_A_PAGE = /^(api|_expo|assets)(\/|$)/;

/**
 * Read once, since an install replaces the folder under a running server, which must go on serving the build that
 * it started with. A packed file's date is always the same, so only its content can give an ETag.
 */
async function readBuild(folder: string): Promise<Map<string, WebFile>> {
  const files = new Map<string, WebFile>();
  const names = existsSync(folder) ? await readdir(folder, { recursive: true }) : [];
  for (const name of names) {
    if (name.startsWith('.') || !(await stat(join(folder, name))).isFile()) continue;
    const content = await readFile(join(folder, name));
    const etag = `"${createHash('sha256').update(content).digest('base64url')}"`;
    files.set(name.replaceAll(sep, '/'), { content, etag });
  }
  return files;
}

/** Serves the app's web build. Any page address gives its index, so that reloading works on every screen. */
export async function serveWebApp(app: FastifyInstance, folder = WEB_FOLDER): Promise<void> {
  const files = await readBuild(folder);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route');
  });
  app.get<{ Params: { '*': string } }>('/*', ({ params, headers }, reply) => {
    const asked = params['*'];
    const name = files.has(asked) || NOT_A_PAGE.test(asked) ? asked : 'index.html';
    const encodings = Object.keys(COMPRESSED).filter((encoding) => files.has(name + COMPRESSED[encoding]));
    const encoding = negotiate(headers['accept-encoding'] ?? '', encodings);
    const file = files.get(name + (encoding ? COMPRESSED[encoding] : ''));
    if (!file) return reply.callNotFound();

    reply.header('etag', file.etag);
    reply.header(
      'cache-control',
      NAMED_BY_CONTENT.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    if (encodings.length > 0) reply.header('vary', 'accept-encoding');
    if (headers['if-none-match']?.includes(file.etag)) return reply.code(304).send();

    if (encoding) reply.header('content-encoding', encoding);
    const type = mime.getType(name) ?? 'application/octet-stream';
    return reply.type(type.startsWith('text/') ? `${type}; charset=utf-8` : type).send(file.content);
  });
}
