import { randomInt, randomUUID } from 'node:crypto';

/** A version 7 UUID. They sort by age, so an id is also a page cursor. */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

/** No vowels, so no words, and nothing that is misread over the phone. */
const REFERENCE_LETTERS = '23456789BCDFGHJKMNPQRTVWXZ';

/** What a traveller quotes to us, like `LS-7K3M9QXB`. */
export function newReference(prefix: string): string {
  return `${prefix}-${Array.from({ length: 8 }, () => REFERENCE_LETTERS[randomInt(REFERENCE_LETTERS.length)]).join('')}`;
}
