import { pino, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Messages are left out: the database's and the mail server's quote users' values. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause ? withoutMessage(error.cause) : undefined,
  };
}

/** Log an error as `log.error({ err }, 'what failed')`: without the second argument, pino prints its message. */
export function createLog(level: string): Logger {
  return pino({ level, base: { pid: process.pid }, serializers: { err: withoutMessage } });
}
