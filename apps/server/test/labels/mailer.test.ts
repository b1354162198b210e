import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMailer } from '../../src/adapters/mail';
import { layOut } from '../../src/mail/layout';
import { selfSignedCertificate } from '../support/certificate';
import { startMailServer } from './mail-server';

const HARD = '<b>Zoë</b> "林" &amp;\r\nBcc: other@example.com\n.\nend';
const mail = {
  id: 'first',
  to: 'maya@example.com',
  subject: HARD,
  text: HARD,
  html: '<p>Hello</p>',
  attachments: [
    { filename: 'a"b\r\nX: y.pdf', contentType: 'application/pdf', content: Uint8Array.of(0, 10, 255) },
  ],
};

async function mailerFor(smtpUrl) {
  const root = await mkdtemp(join(tmpdir(), 'mail-'));
  const folder = join(root, 'mail');
  const logged = [];
  const record = (...line) => logged.push(line);
  const from = 'labels@luggage.example';
  const mailer = createMailer({ smtpUrl, folder, from, log: { info: record, warn: record } });
  onTestFinished(() => {
    mailer.close();
    return rm(root, { recursive: true });
  });
  return {
    mailer,
    folder,
    logged,
    send: (waitMs = 60_000) => mailer.calls.sendMail(mail, Date.now() + waitMs),
  };
}

async function mailServer(options?) {
  const server = await startMailServer(options);
  onTestFinished(server.stop);
  return server;
}

test('without a mail server, a message is one file however often it is sent, until it is forgotten', async () => {
  const { mailer, folder, logged, send } = await mailerFor(undefined);
  expect(await Promise.all([send(), send()])).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  expect(await readdir(folder)).toEqual(['first.eml']);
  const file = await readFile(join(folder, 'first.eml'), 'latin1');
  expect(file).not.toMatch(/[^\r]\n/);
  expect((await simpleParser(file)).messageId).toBe('<first@luggage.example>');
  expect(logged).toHaveLength(2);
  expect(JSON.stringify(logged)).not.toMatch(/maya|Zoë/);

  await mailer.forget(['first', 'never-sent']);
  expect(await readdir(folder)).toEqual([]);
});

test('a failed write leaves no draft, and the draft of a process that died is forgotten with its mail', async () => {
  const { mailer, folder, send } = await mailerFor(undefined);
  await mkdir(join(folder, 'first.eml', 'in-the-way'), { recursive: true });
  await expect(send()).rejects.toThrow();
  expect(await readdir(folder)).toEqual(['first.eml']);

  await rm(join(folder, 'first.eml'), { recursive: true });
  for (const name of ['.first.1234.tmp', '.second.1234.tmp']) await writeFile(join(folder, name), 'Maya');
  await mailer.forget(['first']);
  expect(await readdir(folder)).toEqual(['.second.1234.tmp']);
});

describe('over SMTP', () => {
  test.each(['', '?ignoreTLS=true&requireTLS=false&opportunisticTLS=true'])(
    'the password goes in clear text only to loopback (options: "%s")',
    async (options) => {
      const server = await mailServer();
      // This address reaches the same server, but is not a loopback one.
      const { send, logged } = await mailerFor(server.url.replace('127.0.0.1', '0.0.0.0') + options);
      expect(await send()).toMatchObject({ state: 'refused', final: false });
      expect([server.signIns, server.received]).toEqual([[], []]);
      expect(logged).toEqual([[expect.anything(), expect.stringContaining('offers no encryption')]]);
    },
  );

  test('a self-signed certificate gets one line that says what to do, and once trusted it carries mail', async () => {
    const { key, cert } = selfSignedCertificate();
    const server = await mailServer({ key, cert, disabledCommands: [] });
    const { send, logged } = await mailerFor(server.url);
    expect(await send()).toEqual({ state: 'unknown' });
    expect(logged).toEqual([[expect.anything(), expect.stringContaining('NODE_EXTRA_CA_CERTS')]]);

    const trusting = await mailerFor(
      `${server.url.replace('127.0.0.1', '0.0.0.0')}?tls.servername=localhost&tls.ca=${encodeURIComponent(cert)}`,
    );
    expect(await trusting.send()).toMatchObject({ state: 'done' });
    expect(server.signIns).toEqual([{ password: 'secret', secure: true }]);
  });

  test('text stays text in the subject, the body and a file name', async () => {
    const server = await mailServer();
    expect(await (await mailerFor(server.url)).send()).toMatchObject({ state: 'done' });
    const [got] = server.received;
    expect(got.recipients).toEqual(['maya@example.com']);
    expect(got.headers.has('bcc')).toBe(false);
    expect(got.subject).toContain('<b>Zoë</b> "林"');
    expect(got.text).toBe(HARD.replace('\r', ''));
    expect(got.attachments[0].headers.has('x')).toBe(false);
    expect([...got.attachments[0].content]).toEqual([0, 10, 255]);
  });

  test('a message whose deadline has passed stays unsent, and the next goes through', async () => {
    const server = await mailServer();
    const { send } = await mailerFor(server.url);
    expect(await send(-1)).toEqual({ state: 'unknown' });
    expect(await send()).toMatchObject({ state: 'done' });
    expect(server.received).toHaveLength(1);
  });

  test.each([
    ['recipient', 550, true],
    ['message', 554, true],
    ['recipient', 452, false],
    ['recipient', 530, false],
    ['sender', 553, false],
    ['signIn', 535, false],
    ['recipient', '554 5.7.1 <maya@example.com>: Relay access denied', false],
    ['recipient', '550 relay not permitted', false],
    ['message', '550 5.4.5 Daily user sending limit exceeded', false],
    ['message', '550 5.7.26 Unauthenticated mail is not accepted', false],
    ['recipient', '550 5.1.1 User unknown in relay recipient table', true],
    ['recipient', '550 No mailbox <maya@relay.example.com>', true],
  ])('%s refused with %s: final is %s', async (step, code, final) => {
    const server = await mailServer();
    server.refuse[step] = code;
    const { send, logged } = await mailerFor(server.url);
    expect(await send()).toEqual({
      state: 'refused',
      final,
      reason: expect.stringContaining(`${parseInt(code)}`),
    });
    expect(JSON.stringify(logged)).not.toMatch(/maya|secret/);
  });
});

describe('the layout', () => {
  const text = '<img src="x">&lt;';

  test('escapes every kind of block, and loads nothing', () => {
    const laid = layOut(
      {
        subject: 'Two\r\nlines',
        title: text,
        button: { label: text, path: '/trips/1' },
        blocks: [
          ...['heading', 'paragraph', 'code', 'notice', 'aside'].map((kind) => ({ kind, text })),
          { kind: 'facts', rows: [[text, text]] },
          { kind: 'steps', steps: [text] },
          { kind: 'amounts', lines: [{ label: text, cents: 1 }], totalLabel: text },
        ],
      },
      'https://bags.example',
    );
    expect(laid.subject).toBe('Two lines');
    expect(laid.html.split('&lt;img src=&quot;x&quot;&gt;&amp;lt;')).toHaveLength(14);
    expect(laid.html).not.toMatch(/<img|<link|url\(/);
    expect(laid.html.match(/\S*https?:\S*/g)).toEqual(['href="https://bags.example/trips/1"']);
    expect(laid.text).toContain(`1. ${text}`);
  });

  test('leaves out what is missing, and adds up amounts', () => {
    const lines = [
      { label: 'Bag', cents: 123_456 },
      { label: 'Promo', cents: -500 },
    ];
    const blocks = [
      null,
      { kind: 'facts', rows: [['Note', null]] },
      { kind: 'amounts', lines, totalLabel: 'Total' },
    ];
    const laid = layOut(
      { subject: 'Receipt', title: 'Receipt', button: { label: 'Open', path: '/' }, blocks },
      '',
    );
    expect(laid.text).toContain('Bag: $1,234.56\nPromo: -$5.00\nTotal: $1,229.56');
    expect(laid.html + laid.text).not.toContain('Note');
  });
});
