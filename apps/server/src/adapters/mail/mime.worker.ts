import MailComposer from 'nodemailer/lib/mail-composer';
import type { OutgoingMail } from '../../ports/mail';

function withCrlf(text: string): string {
  return text.replace(/\r\n?|\n/g, '\r\n');
}

/** The whole message as it goes on the wire. */
export default function encode({ mail, from }: { mail: OutgoingMail; from: string }): Promise<Uint8Array> {
  const { id, attachments = [], ...content } = mail;
  return new MailComposer({
    ...content,
    text: withCrlf(content.text),
    html: withCrlf(content.html),
    from: { name: 'Luggage Shipping', address: from },
    messageId: `<${id}@${from.split('@').at(-1)}>`,
    attachments: attachments.map((file) => ({ ...file, content: Buffer.from(file.content) })),
    headers: { ...content.headers, 'Auto-Submitted': 'auto-generated' },
    textEncoding: 'quoted-printable',
  })
    .compile()
    .build();
}
