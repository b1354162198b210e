import { isAbsolute, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { SetupProblem } from '../errors';
import type { AdapterContext } from '../ports/adapter';

interface Wanted<Provider> {
  setting: string;
  /** A package's name, or a path from the working folder. */
  module: string | undefined;
  factory: string;
  /** Serves when no module is named. An installed adapter must have the same calls. */
  builtIn: Provider;
}

const callable = z.custom<(...values: unknown[]) => unknown>(
  (value) => typeof value === 'function',
  'must be a function',
);

const identity = z.object(
  { name: z.string('must be text'), notice: z.string('must be text or null').nullable() },
  'must be an object',
);

function withFunctionsOf(model: object): z.ZodObject {
  const names = Object.keys(model).filter((name) => typeof Reflect.get(model, name) === 'function');
  return z.object(Object.fromEntries(names.map((name) => [name, callable])), 'must be an object');
}

/** Loads an operator's own adapter and checks its shape, so that a mistake shows at start and not in a payment. */
export async function loadAdapter<Provider extends { calls: object }>(
  { setting, module, factory, builtIn }: Wanted<Provider>,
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

  const shape = withFunctionsOf(builtIn).extend({ identity, calls: withFunctionsOf(builtIn.calls) });
  const { error } = shape.safeParse(provider);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.') || 'the result'} ${message}`);
    throw problem(`is not a whole adapter: ${faults.join(', ')}`);
  }
  const own = provider as Provider;
  return { ...boundTo(own, builtIn), calls: boundTo(own.calls, builtIn.calls) };
}

/** A plain copy of the members that `model` has. A class's methods would be lost in a spread. */
function boundTo<Holder extends object>(holder: Holder, model: Holder): Holder {
  const members = Object.keys(model).map((name) => {
    const member: unknown = Reflect.get(holder, name);
    return [name, callable.safeParse(member).data?.bind(holder) ?? member];
  });
  return Object.fromEntries(members) as Holder;
}
