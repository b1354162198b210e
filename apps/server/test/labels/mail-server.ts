import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { inboxes } from '../support/inboxes';

/** From a code, or from a whole reply such as `550 5.7.1 Relaying denied`. */
function refusal(reply) {
  if (!reply) return undefined;
  return Object.assign(new Error(`${reply}`.slice(4) || 'No'), { responseCode: parseInt(reply) });
}

/** A real SMTP server on loopback. Set a code in `refuse` to have that step answered with it. */
export async function startMailServer(options = {}) {
  const received = [];
  inboxes.push(received);
  const refuse = { signIn: 0, sender: 0, recipient: 0, message: 0 };
  const signIns = [];
  /** Replace `before` to keep the sender waiting for the answer to a message that has arrived. */
  const answering = { before: async () => {} };
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 20,
      ...options,
      onAuth({ username, password }, { secure }, answer) {
        signIns.push({ password, secure });
        answer(refusal(refuse.signIn), { user: username });
      },
      onMailFrom: (_, __, answer) => answer(refusal(refuse.sender)),
      onRcptTo: (_, __, answer) => answer(refusal(refuse.recipient)),
      async onData(stream, { envelope }, answer) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const mail = await simpleParser(stream).catch(() => null);
        // The sender hung up part-way.
        if (!mail) return;
        if (!refuse.message) received.push({ ...mail, recipients });
        await answering.before(mail);
        answer(refusal(refuse.message));
      },
    });
    // A client that distrusts the certificate hangs up.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://user:secret@127.0.0.1:${port}`,
    received,
    signIns,
    refuse,
    answering,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
