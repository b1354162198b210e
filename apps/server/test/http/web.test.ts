import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sendProblem } from '../../src/http/problems';
import { serveWebApp } from '../../src/http/web';

const folder = mkdtempSync(join(tmpdir(), 'web-'));
afterAll(() => rmSync(folder, { recursive: true }));
const scriptOf = (version) => `/_expo/index-${version.repeat(32)}.js`;

/** As npm installs it: every version's index has the same size and the same date. */
function install(version) {
  rmSync(folder, { recursive: true });
  mkdirSync(join(folder, '_expo'), { recursive: true });
  const script = `start('${version}')`;
  writeFileSync(join(folder, scriptOf(version)), script);
  writeFileSync(join(folder, `${scriptOf(version)}.br`), brotliCompressSync(script));
  writeFileSync(join(folder, `${scriptOf(version)}.gz`), gzipSync(script));
  writeFileSync(join(folder, 'index.html'), `<script src="${scriptOf(version)}"></script>`);
  utimesSync(join(folder, 'index.html'), 499_162_500, 499_162_500);
}

async function start() {
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(sendProblem);
  await serveWebApp(app, folder);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  onTestFinished(() => app.close());
  return (path, headers = {}) => fetch(url + path, { headers });
}

test('a server keeps serving its own build after an install, and the next one’s index has another ETag', async () => {
  install('a');
  const before = await start();
  install('b');
  const index = await before('/trips/12');
  expect(await index.text()).toContain(scriptOf('a'));
  expect(index.headers.get('cache-control')).toBe('no-cache');
  expect(await (await before(scriptOf('a'))).text()).toBe("start('a')");
  const cached = { 'if-none-match': index.headers.get('etag') };
  expect((await before('/', cached)).status).toBe(304);

  const after = await start();
  expect(await (await after('/', cached)).text()).toContain(scriptOf('b'));
  for (const path of [scriptOf('a'), '/api/nothing']) expect((await after(path)).status).toBe(404);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('a script asked for with "%s" comes as %s, and says that it varies', async (accepted, encoding) => {
  install('a');
  const script = await (await start())(scriptOf('a'), { 'accept-encoding': accepted });
  expect(script.headers.get('content-encoding')).toBe(encoding);
  expect(Object.fromEntries(script.headers)).toMatchObject({
    vary: 'accept-encoding',
    'content-type': 'text/javascript; charset=utf-8',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(await script.text()).toBe("start('a')");
});
