import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { inboxes } from '../support/inboxes';

const refusal = (responseCode) => responseCode && Object.assign(new Error('No'), { responseCode });

/** A real SMTP server on loopback. Set a code in `refuse` to have that step answered with it. */
export async function startMailServer() {
  const received = [];
  inboxes.push(received);
  const refuse = { signIn: 0, sender: 0, recipient: 0, message: 0 };
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 20,
      onAuth: (auth, _, answer) => answer(refusal(refuse.signIn), { user: auth.username }),
      onMailFrom: (_, __, answer) => answer(refusal(refuse.sender)),
      onRcptTo: (_, __, answer) => answer(refusal(refuse.recipient)),
      async onData(stream, { envelope }, answer) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const mail = await simpleParser(stream).catch(() => null);
        // The sender hung up part-way.
        if (!mail) return;
        if (!refuse.message) received.push({ ...mail, recipients });
        answer(refusal(refuse.message));
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://user:secret@127.0.0.1:${port}`,
    received,
    refuse,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
