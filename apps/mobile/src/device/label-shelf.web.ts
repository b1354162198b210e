import type { LabelShelf } from './label-shelf';

const FILES = 'files';

let database: Promise<IDBDatabase> | undefined;
const urls = new Map<string, string>();

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(request.error?.message));
  });
}

async function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open('labels');
  request.onupgradeneeded = () => request.result.createObjectStore(FILES);
  return await resultOf(request);
}

/** Gives nothing where the browser forbids storage or has no room. Labels then last as long as the page. */
async function withFiles<Result>(
  ask: (files: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result | undefined> {
  try {
    database ??= openDatabase();
    const transaction = (await database).transaction(FILES, 'readwrite');
    const request = ask(transaction.objectStore(FILES));
    // A full disk shows only at the end, after the request has succeeded.
    await new Promise((resolve, reject) =>
      Object.assign(transaction, { oncomplete: resolve, onabort: reject }),
    );
    return request.result;
  } catch {
    return undefined;
  }
}

function read(key: string): Promise<Uint8Array | undefined> {
  return withFiles((files) => files.get(key) as IDBRequest<Uint8Array | undefined>);
}

function urlFor(key: string, bytes: Uint8Array): string {
  const type = key.endsWith('.pdf') ? 'application/pdf' : 'image/png';
  const url = urls.get(key) ?? URL.createObjectURL(new Blob([bytes.slice()], { type }));
  urls.set(key, url);
  return url;
}

// IndexedDB, because Cache Storage is missing from a page opened over plain http on the local network.
export const labelShelf: LabelShelf = {
  async keys() {
    const stored = (await withFiles((files) => files.getAllKeys())) as string[] | undefined;
    return [...new Set([...(stored ?? []), ...urls.keys()])];
  },
  async find(key) {
    const bytes = await read(key);
    return bytes ? urlFor(key, bytes) : urls.get(key);
  },
  async put(key, bytes) {
    const stored = await withFiles((files) => files.put(bytes, key));
    if (!stored) urlFor(key, bytes);
  },
  async move(from, to) {
    const bytes = await read(from);
    if (bytes) await labelShelf.put(to, bytes);
    await labelShelf.remove(from);
  },
  async remove(key) {
    await withFiles((files) => files.delete(key));
    URL.revokeObjectURL(urls.get(key) ?? '');
    urls.delete(key);
  },
};
