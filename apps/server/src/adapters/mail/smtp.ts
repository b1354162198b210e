import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import { mailsAtOnce, SEND_LIMIT_MS, type Mailer, type OutgoingMail } from '../../ports/mail';
import { done, UNKNOWN } from '../../ports/outcome';
import { logLineOf, outcomeOf, type SmtpFailure } from './smtp-failures';

interface SmtpOptions {
  smtpUrl: string;
  from: string;
  encode: (mail: OutgoingMail) => Promise<Uint8Array>;
  log: Pick<Logger, 'warn'>;
}

const TIMEOUTS_MS = {
  dnsTimeout: 3_000,
  connectionTimeout: 5_000,
  greetingTimeout: 10_000,
  socketTimeout: SEND_LIMIT_MS,
};
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
/** The URL's own options cannot loosen these. */
const ONLY_ENCRYPTED = { requireTLS: true, ignoreTLS: false, opportunisticTLS: false };

async function connect(smtpUrl: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const { ordinary, urgent } = mailsAtOnce(smtpUrl);
  const { hostname, username, password } = new URL(smtpUrl);
  const passwordLeavesThisHost = (username !== '' || password !== '') && !LOOPBACK.test(hostname);
  return createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: ordinary + urgent,
    // The job queue does the retrying.
    maxRequeues: 0,
    ...TIMEOUTS_MS,
    ...(passwordLeavesThisHost && ONLY_ENCRYPTED),
  });
}

export function smtpMailer({ smtpUrl, from, encode, log }: SmtpOptions): Mailer {
  let transport: Promise<Transporter> | undefined;
  return {
    calls: {
      async sendMail(mail, deadline) {
        transport ??= connect(smtpUrl);
        const [server, raw] = await Promise.all([transport, encode(mail)]);
        // Past its deadline a mail is being retried already, and must not go out twice.
        const msLeft = deadline - Date.now();
        if (msLeft <= 0) return UNKNOWN;
        const message = { envelope: { from, to: mail.to }, raw: Buffer.from(raw) };
        try {
          await server.sendMail({ ...message, signal: AbortSignal.timeout(msLeft) });
          return done(null);
        } catch (error) {
          const failure = error as SmtpFailure;
          const { code, command, responseCode } = failure;
          log.warn({ mailId: mail.id, code, command, responseCode }, logLineOf(failure));
          return outcomeOf(failure);
        }
      },
    },
    forget: () => Promise.resolve(),
    close: () => void transport?.then((server) => server.close()),
  };
}
