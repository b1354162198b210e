// What the staff search looks for in a row. Each is an array under a GIN index, which needs no extension.
import { sql, type SQL } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

const MARKS = sql.raw(String.raw`'[\u0300-\u036f\u0027\u2019.]'`);
const GAPS = sql.raw(String.raw`'[\s,-]+'`);

/** In lower case, without accents or apostrophes: "Zoë O’Neil-Park" gives zoe, oneil and park. */
export function wordsOf(text: SQL): SQL {
  const plain = sql`lower(regexp_replace(normalize(${text}, NFD), ${MARKS}, '', 'g'))`;
  return sql`array_remove(regexp_split_to_array(${plain}, ${GAPS}), '')`;
}

function wordsIn(...fields: string[]): SQL {
  return wordsOf(sql.raw(fields.map((field) => `coalesce(${field}, '')`).join(` || ' ' || `)));
}

const contactIn = (address: string): string[] => [`"${address}"->>'name'`, `"${address}"->>'phone'`];

export const TRIP_WORDS = wordsIn(...contactIn('from'), ...contactIn('to'), `hold_for->>'guestName'`);
export const ORDER_WORDS = wordsIn(...contactIn('ship_to'));
export const USER_WORDS = wordsIn('name');

const inThreesFrom = (start: number): string =>
  String.raw`regexp_replace(substr(email, ${start}), '(...)', '\1 ', 'g')`;

/** Every run of three characters in a user's e-mail address, so that any part of it can be found. */
export const EMAIL_TRIGRAMS = sql.raw(
  `string_to_array(${[1, 2, 3].map(inThreesFrom).join(` || ' ' || `)}, ' ')`,
);

/** Without a list of pending entries, which every search would have to read through. */
export function searchIndex(name: string, terms: SQL): IndexBuilder {
  return index(name).using('gin', terms).with({ fastupdate: 'off' });
}
