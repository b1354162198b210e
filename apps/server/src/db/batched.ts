import DataLoader from 'dataloader';
import type { Database } from './database';

const MOST_IN_A_BATCH = 16;

/**
 * Serves the reads that arrive in one turn of the event loop with one statement. A round trip costs more than a
 * row, so this saves a quarter of a quote's processor time. `read` gives an output for each input, in order.
 */
export function batched<Input, Output>(
  read: (db: Database, inputs: readonly Input[]) => Promise<readonly Output[]>,
): (db: Database, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Database, DataLoader<Input, Output>>();
  const options = { cache: false, maxBatchSize: MOST_IN_A_BATCH, batchScheduleFn: setImmediate };

  async function readAlone(db: Database, input: Input): Promise<Output> {
    return (await read(db, [input]))[0] as Output;
  }

  /** One caller's bad input must not fail the others, so a batch that fails is tried one by one. */
  function readTogether(db: Database, inputs: readonly Input[]): Promise<readonly (Output | Error)[]> {
    return read(db, inputs).catch((error: Error) =>
      inputs.length === 1
        ? [error]
        : Promise.all(inputs.map((input) => readAlone(db, input).catch((own: Error) => own))),
    );
  }

  return (db, input) => {
    // A transaction's statements are its own.
    if (db.inTransaction()) return readAlone(db, input);
    let loader = loaders.get(db);
    if (!loader) loaders.set(db, (loader = new DataLoader((inputs) => readTogether(db, inputs), options)));
    return loader.load(input);
  };
}

/**
 * The same for writes of one row each, which `key` tells apart. Each caller gets what the statement returned for its
 * row, if anything. This adds a seventh to new quotes a second, and a third to re-quotes.
 */
export function batchedWrite<
  Key extends string,
  Row extends Record<Key, string>,
  Written extends Record<Key, string>,
>(
  key: Key,
  write: (db: Database, rows: readonly Row[]) => Promise<Written[]>,
): (db: Database, row: Row) => Promise<Written | undefined> {
  return batched(async (db, rows: readonly Row[]) => {
    const keys = rows.map((row): string => row[key]);
    // A statement writes a row only once, so callers with the same row must each go alone.
    if (new Set(keys).size < keys.length) throw new Error('A row is in the batch twice');
    const written = await write(db, rows);
    return keys.map((own) => written.find((row) => row[key] === own));
  });
}
