import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Mailer, OutgoingMail } from '../../ports/mail';
import { done } from '../../ports/outcome';

interface Parts {
  folder: string;
  encode: (mail: OutgoingMail) => Promise<Uint8Array>;
  log: Pick<Logger, 'info'>;
}

export function folderMailer({ folder, encode, log }: Parts): Mailer {
  const fileOf = (id: string): string => join(folder, `${id}.eml`);
  return {
    calls: {
      async sendMail(mail) {
        const message = await encode(mail);
        await mkdir(folder, { recursive: true, mode: 0o700 });
        // Renaming means that a reader never sees half a message, and that a repeat replaces the first.
        const draft = join(folder, `.${mail.id}.${randomUUID()}.tmp`);
        await writeFile(draft, message, { mode: 0o600 });
        await rename(draft, fileOf(mail.id));
        log.info({ file: fileOf(mail.id) }, 'E-mail written to a file');
        return done(null);
      },
    },
    async forget(ids) {
      for (const id of ids) await rm(fileOf(id), { force: true });
    },
    close() {},
  };
}
