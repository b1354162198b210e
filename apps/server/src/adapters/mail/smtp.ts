import { Readable } from 'node:stream';
import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import type { Mailer, OutgoingMail } from '../../ports/mail';
import { done, refused, UNKNOWN, type Outcome } from '../../ports/outcome';

interface Parts {
  smtpUrl: string;
  from: string;
  encode: (mail: OutgoingMail) => Promise<Uint8Array>;
  log: Pick<Logger, 'warn'>;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

const TIMEOUTS_MS = {
  dnsTimeout: 3_000,
  connectionTimeout: 5_000,
  greetingTimeout: 10_000,
  socketTimeout: 15_000,
};
/** These ask for a sign-in or encryption. Like any refusal of our sender, they say nothing of the message. */
const OUR_SETTINGS_AT_FAULT = [530, 534, 535, 538];

/** A server's own words often quote the address, so only its code is kept. */
function outcomeOf({ command = '', responseCode }: SmtpFailure): Outcome<never> {
  if (!responseCode) return UNKNOWN;
  const aboutThisMessage =
    ['RCPT TO', 'DATA'].includes(command) && !OUR_SETTINGS_AT_FAULT.includes(responseCode);
  return refused(
    `The mail server answered ${responseCode} to ${command}`,
    aboutThisMessage && responseCode >= 500,
  );
}

/** A message that waited too long for a connection is being retried already, and must not go out twice. */
function readableUntil(deadline: number, message: Uint8Array): Readable {
  return new Readable({
    read() {
      if (Date.now() > deadline) return void this.destroy(new Error('The deadline has passed'));
      this.push(message);
      this.push(null);
    },
  });
}

async function connect(url: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  // The job queue does the retrying.
  return createTransport({ url, pool: true, maxRequeues: 0, ...TIMEOUTS_MS });
}

export function smtpMailer({ smtpUrl, from, encode, log }: Parts): Mailer {
  let transport: Promise<Transporter> | undefined;
  return {
    calls: {
      async sendMail(mail, deadline) {
        transport ??= connect(smtpUrl);
        const [server, message] = await Promise.all([transport, encode(mail)]);
        try {
          await server.sendMail({ envelope: { from, to: mail.to }, raw: readableUntil(deadline, message) });
          return done(null);
        } catch (error) {
          const { code, command, responseCode } = error as SmtpFailure;
          log.warn(
            { mailId: mail.id, code, command, responseCode },
            'The mail server did not take an e-mail',
          );
          return outcomeOf({ command, responseCode });
        }
      },
    },
    forget: () => Promise.resolve(),
    close: () => void transport?.then((server) => server.close()),
  };
}
