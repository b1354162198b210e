import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';

/** Names each table, in any schema, and each mail file in which one of the words can be read. */
export async function placesHolding(server, words: string[]) {
  const { runSql } = server.services.db;
  // A row's text shows binary columns in hex.
  const needles = words.flatMap((word) => [word.toLowerCase(), Buffer.from(word).toString('hex')]);
  const holds = (content) => needles.some((needle) => content.toLowerCase().includes(needle));
  const places = [];

  const { rows: tables } = await runSql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  for (const { name } of tables) {
    const { rows } = await runSql(`select record::text as content from ${name} record`);
    if (rows.some(({ content }) => holds(content))) places.push(name);
  }

  const folder = join(server.dataDir, 'mail');
  for (const name of existsSync(folder) ? readdirSync(folder) : []) {
    const file = readFileSync(join(folder, name));
    const { subject, text, html, attachments } = await simpleParser(file);
    if (holds([file, subject, text, html, ...attachments.map(({ content }) => content)].join('\n')))
      places.push(`mail/${name}`);
  }
  return places;
}
