import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';

/** The parsed `.eml` files that were sent to an address, oldest first. */
export async function mailsTo(dataDir: string, address: string) {
  const folder = join(dataDir, 'mail');
  const names = existsSync(folder)
    ? readdirSync(folder)
        .filter((name) => name.endsWith('.eml'))
        .sort()
    : [];
  const files = names
    .map((name) => readFileSync(join(folder, name)))
    .filter((file) => file.includes(address));
  const mails = await Promise.all(files.map((file) => simpleParser(file)));
  return mails.filter((mail) => mail.to.value.some((recipient) => recipient.address === address));
}
