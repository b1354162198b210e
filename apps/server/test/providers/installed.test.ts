import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loadAdapter, PROCESSOR } from '../../src/adapters/installed';
import { SetupProblem } from '../../src/errors';

const folder = mkdtempSync(join(tmpdir(), 'luggage-adapter-'));
afterAll(() => rmSync(folder, { recursive: true }));

const builtIn = { calls: { authorize() {}, capture() {} } };
const load = (module) => loadAdapter(PROCESSOR, module, builtIn, { log: null });

let count = 0;
function moduleOf(source) {
  const path = join(folder, `${count++}.mjs`);
  writeFileSync(path, source);
  return path;
}
const giving = (value) => moduleOf(`export const createProcessor = async () => (${value});`);

test.each([
  ['could not be loaded', () => './no-such-file.js'],
  ['must export a function named createProcessor', () => moduleOf('export default {};')],
  ['could not start: Set API_KEY', () => giving('Promise.reject(new Error("Set API_KEY"))')],
  ['the result must be an object', () => giving('null')],
  [
    'identity.notice must be text or null, calls.capture must be a function',
    () => giving('{ identity: { name: "Ours" }, calls: { authorize() {} } }'),
  ],
])('says in one line: %s', async (message, module) => {
  const error = await load(module()).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(SetupProblem);
  expect(error.message).toMatch(/^PROCESSOR_MODULE [^\n]+$/);
  expect(error.message).toContain(message);
});

test('an adapter may be made of classes', async () => {
  const { calls } = await load(
    giving(`{
      identity: { name: 'Ours', notice: null },
      calls: new (class { #key = 'key'; authorize() { return this.#key; } capture() {} })(),
    }`),
  );
  expect(Object.keys(calls)).toEqual(['authorize', 'capture']);
  expect(calls.authorize()).toBe('key');
});
