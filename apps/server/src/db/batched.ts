import DataLoader from 'dataloader';
import type { Database } from './database';

const MOST_IN_A_BATCH = 16;

/**
 * Serves the requests that arrive in one turn of the event loop with one statement, since a round trip costs more
 * than a row. `run` gives an output for each input, in order. Never call the result inside a transaction.
 */
export function batched<Input, Output>(
  run: (db: Database, inputs: readonly Input[]) => Promise<readonly Output[]>,
): (db: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();
  const options = { cache: false, maxBatchSize: MOST_IN_A_BATCH, batchScheduleFn: setImmediate };
  return (db, input) => {
    let loader = loaders.get(db);
    if (!loader) loaders.set(db, (loader = new DataLoader((inputs) => run(db, inputs), options)));
    return loader.load(input);
  };
}
