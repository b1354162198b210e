import { refused, UNKNOWN, type Outcome } from '../../ports/outcome';

/** The fields of nodemailer's errors. */
export interface SmtpFailure {
  message: string;
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

/** These ask for a sign-in or encryption. Like any refusal of our sender, they say nothing of the message. */
const OUR_SETTINGS_AT_FAULT = [530, 534, 535, 538];

/** The code after the reply's own, as in `550 5.7.1 Relaying denied` (RFC 3463). */
function statusOf(response: string): string | undefined {
  return /^\d{3}[ -]#?(\d\.\d+\.\d+)\b/.exec(response)?.[1];
}

/** Relay rules and quotas are answered with 5xx too, though the same message will pass once they are put right. */
function isAboutOurAccount(response: string): boolean {
  const status = statusOf(response);
  if (status) return status.startsWith('5.7.') || status === '5.4.5';
  return /relay|quota/i.test(response.replace(/\S+@\S+/g, ''));
}

/** A server's own words often quote the address, so only its codes are kept. */
export function outcomeOf({ command = '', responseCode, response = '' }: SmtpFailure): Outcome<never> {
  if (!responseCode) return UNKNOWN;
  const final =
    responseCode >= 500 &&
    ['RCPT TO', 'DATA'].includes(command) &&
    !OUR_SETTINGS_AT_FAULT.includes(responseCode) &&
    !isAboutOurAccount(response);
  const codes = [responseCode, statusOf(response)].join(' ').trim();
  return refused(`The mail server answered ${codes} to ${command}`, final);
}

/** The line for the log, which says what to do where the operator can mend it. */
export function logLineOf({ message, command, responseCode }: SmtpFailure): string {
  if (command === 'STARTTLS' && responseCode)
    return 'The mail server offers no encryption, so the password was not sent. Use smtps:// or a port with STARTTLS in SMTP_URL';
  if (!responseCode && /self.signed|unable to (verify|get local issuer)/i.test(message))
    return 'The mail server’s certificate is self-signed or from an unknown authority. Save it, or its authority’s, to a file, and name that file in NODE_EXTRA_CA_CERTS';
  return 'The mail server did not take an e-mail';
}
