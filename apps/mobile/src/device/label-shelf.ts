import { Directory, File, Paths } from 'expo-file-system';

/** Files kept on the device. A key is `folder/name`, and a file is handed out as a URI. */
export interface LabelShelf {
  keys: () => Promise<string[]>;
  find: (key: string) => Promise<string | undefined>;
  put: (key: string, bytes: Uint8Array) => Promise<void>;
  move: (from: string, to: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** Not in the cache folder, which the system may empty just before the trip. app.config.ts keeps it out of backups. */
const root = (): Directory => new Directory(Paths.document, 'labels');
const fileAt = (key: string): File => new File(root(), ...key.split('/'));

// The library's calls are synchronous, and these turn what they throw into rejections.
const promised = <Result>(work: () => Result): Promise<Result> => new Promise((resolve) => resolve(work()));

function removeIfEmpty(folder: Directory): void {
  if (folder.list().length === 0) folder.delete();
}

export const labelShelf: LabelShelf = {
  keys: () =>
    promised(() =>
      (root().exists ? root().list() : []).flatMap((folder) =>
        folder instanceof Directory ? folder.list().map((file) => `${folder.name}/${file.name}`) : [],
      ),
    ),
  find: (key) => promised(() => (fileAt(key).exists ? fileAt(key).uri : undefined)),
  put: (key, bytes) =>
    promised(() => {
      // Moved into place once whole, so that a full disk or a crash never leaves half a label.
      const partial = fileAt(`${key}.part`);
      partial.create({ intermediates: true, overwrite: true });
      partial.write(bytes);
      partial.moveSync(fileAt(key), { overwrite: true });
    }),
  move: (from, to) =>
    promised(() => {
      fileAt(to).parentDirectory.create({ intermediates: true, idempotent: true });
      fileAt(from).moveSync(fileAt(to), { overwrite: true });
      removeIfEmpty(fileAt(from).parentDirectory);
    }),
  remove: (key) =>
    promised(() => {
      const file = fileAt(key);
      if (!file.exists) return;
      file.delete();
      removeIfEmpty(file.parentDirectory);
    }),
};
