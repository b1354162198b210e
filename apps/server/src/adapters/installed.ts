import { isAbsolute, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { SetupProblem } from '../errors';
import type { AdapterContext } from '../ports/adapter';

const callable = z.custom<(...values: unknown[]) => unknown>(
  (value) => typeof value === 'function',
  'must be a function',
);
const holding = (shape: z.ZodRawShape): z.ZodObject => z.object(shape, 'must be an object');
const IDENTITY = { name: z.string('must be text'), notice: z.string('must be text or null').nullable() };

interface AdapterKind {
  setting: string;
  factory: string;
  /** What it has besides its calls. */
  members: z.ZodRawShape;
}

export const CARRIER: AdapterKind = {
  setting: 'CARRIER_MODULE',
  factory: 'createCarrier',
  members: {
    identity: holding({ ...IDENTITY, labelLifeDays: z.int('must be a whole number') }),
    forget: callable,
    expectDropoff: callable.optional(),
  },
};

export const PROCESSOR: AdapterKind = {
  setting: 'PROCESSOR_MODULE',
  factory: 'createProcessor',
  members: { identity: holding(IDENTITY) },
};

/** A plain copy of some members. A class's methods would be lost in a spread. */
function bound(holder: object, names: string[]): object {
  const member = (name: string): unknown => Reflect.get(holder, name);
  return Object.fromEntries(
    names.map((name) => [name, callable.safeParse(member(name)).data?.bind(holder) ?? member(name)]),
  );
}

/**
 * Loads an operator's own adapter from a package, or from a path in the working folder, and checks that it has
 * the built-in one's calls. A mistake then shows at start and not in a payment.
 */
export async function loadAdapter<Provider extends { calls: object }>(
  { setting, factory, members }: AdapterKind,
  module: string | undefined,
  builtIn: Provider,
  context: AdapterContext,
): Promise<Provider> {
  if (!module) return builtIn;
  const problem = (text: string): SetupProblem => new SetupProblem(`${setting} (${module}) ${text}.`);
  const failed = (what: string) => (error: unknown) => {
    throw problem(`${what}: ${error instanceof Error ? error.message.split('\n')[0] : String(error)}`);
  };

  const isPath = module.startsWith('.') || isAbsolute(module);
  const loading = import(isPath ? pathToFileURL(resolve(module)).href : module);
  const exported = (await loading.catch(failed('could not be loaded'))) as Record<string, unknown>;
  const create = callable.safeParse(exported[factory]).data;
  if (!create) throw problem(`must export a function named ${factory}`);
  const provider = await Promise.resolve(context).then(create).catch(failed('could not start'));

  const callNames = Object.keys(builtIn.calls);
  const calls = holding(Object.fromEntries(callNames.map((name) => [name, callable])));
  const { error } = holding({ ...members, calls }).safeParse(provider);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.') || 'the result'} ${message}`);
    throw problem(`is not a whole adapter: ${faults.join(', ')}`);
  }
  const own = provider as Provider;
  return { ...bound(own, Object.keys(members)), calls: bound(own.calls, callNames) } as Provider;
}
