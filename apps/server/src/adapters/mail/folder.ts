import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Mailer, OutgoingMail } from '../../ports/mail';
import { done } from '../../ports/outcome';

interface FolderOptions {
  folder: string;
  encode: (mail: OutgoingMail) => Promise<Uint8Array>;
  log: Pick<Logger, 'info'>;
}

export function folderMailer({ folder, encode, log }: FolderOptions): Mailer {
  const fileOf = (id: string): string => join(folder, `${id}.eml`);
  return {
    calls: {
      async sendMail(mail) {
        const message = await encode(mail);
        await mkdir(folder, { recursive: true, mode: 0o700 });
        // Renaming means that a reader never sees half a message, and that a repeat replaces the first.
        const draft = join(folder, `.${mail.id}.${randomUUID()}.tmp`);
        try {
          await writeFile(draft, message, { mode: 0o600 });
          await rename(draft, fileOf(mail.id));
        } catch (error) {
          await rm(draft, { force: true });
          throw error;
        }
        log.info({ file: fileOf(mail.id) }, 'E-mail written to a file');
        return done(null);
      },
    },
    async forget(ids) {
      if (ids.length === 0 || !existsSync(folder)) return;
      // A process that dies while writing leaves its draft behind.
      const drafts = (await readdir(folder)).filter((name) => name.endsWith('.tmp'));
      for (const id of ids) {
        const own = drafts.filter((name) => name.startsWith(`.${id}.`)).map((name) => join(folder, name));
        for (const file of [...own, fileOf(id)]) await rm(file, { force: true });
      }
    },
    close() {},
  };
}
