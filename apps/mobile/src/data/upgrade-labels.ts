import type { Trip } from '@luggage/core';
import { readFile } from '../device/read-file';
import { labelShelf } from '../device/label-shelf';
import { labelFilesOf } from './label-files';

/**
 * Release 0.1.0 never replaced a label, and kept a trip's files in a folder named by its id alone. They are those of
 * the trips that it stored, so this must be given those, before any is loaded afresh.
 */
export async function upgradeLabelFiles(trips: Trip[]): Promise<void> {
  const stored = new Set(await labelShelf.keys());
  for (const { tripId, name, key } of trips.flatMap(labelFilesOf)) {
    const uri = stored.has(`${tripId}/${name}`) && (await labelShelf.find(`${tripId}/${name}`));
    if (uri) await labelShelf.put(key, await readFile(uri));
  }
}
