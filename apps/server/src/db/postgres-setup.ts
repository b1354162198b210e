// What an operator can get wrong about the database, each as one line that says what to do.
import pg from 'pg';
import { SetupProblem } from '../errors';

const UNTRUSTED_CERTIFICATE = /SELF_SIGNED|^UNABLE_TO_(VERIFY|GET_ISSUER)/;
const NO_RIGHTS = '42501';
const READ_ONLY = '25006';

/** The driver already checks the certificate in these modes, and prints ten lines of warning to say so. */
export function withPlainSslMode(url: string): string {
  if (url.includes('uselibpqcompat=true')) return url;
  return url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)\b/, 'verify-full');
}

export async function connectOrExplain(config: pg.ClientConfig): Promise<pg.Client> {
  try {
    // A dropped connection fails its own query. Unheard, the event would also end the process.
    const client = new pg.Client(config).on('error', () => undefined);
    await client.connect();
    return client;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    if (UNTRUSTED_CERTIFICATE.test(code)) {
      throw new SetupProblem(
        'The database’s certificate is self-signed or from an unknown authority. Save it, or its authority’s, to a file, and add sslmode=verify-full&sslrootcert=/path/to/that/file to the query of DATABASE_URL.',
      );
    }
    throw new SetupProblem(`Could not connect to the database in DATABASE_URL: ${message || code}`);
  }
}

export async function requireUtf8(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8') return;
  throw new SetupProblem(
    `The database in DATABASE_URL is encoded in ${encoding}, and travellers’ names need UTF-8. Use one made with: createdb --encoding=UTF8 --template=template0 NAME`,
  );
}

/** Gives any other error back as it is. */
export function explainRefusal(error: unknown, { user = '', database = '' }: pg.Client): unknown {
  const cause = error instanceof Error && error.cause ? error.cause : error;
  if (!(cause instanceof pg.DatabaseError)) return error;
  if (cause.code === READ_ONLY)
    return new SetupProblem('The database in DATABASE_URL is read-only. Use the primary, not a replica.');
  if (cause.code !== NO_RIGHTS) return error;
  const handOver = `alter database ${pg.escapeIdentifier(database)} owner to ${pg.escapeIdentifier(user)}`;
  return new SetupProblem(
    `The role in DATABASE_URL lacks rights (${cause.message}). It must own the database and its tables. For a new database, have an administrator run: ${handOver}`,
  );
}
