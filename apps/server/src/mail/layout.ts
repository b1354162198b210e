import { formatCents, sum } from '@luggage/core';
import { escapeHtml } from '../html';
import type { MailContent } from '../ports/mail';
import type { Block, Email } from './blocks';

const BRAND = 'Luggage Shipping';
const FOOTER = 'Need a hand? Reply to this e-mail, and a person will answer.';

const MUTED = 'color:#5b6270';
const RULE = 'border-top:1px solid #e5e7eb';
const TABLE = '<table role="presentation" width="100%" cellpadding="0" cellspacing="0"';

function oneLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function element(tag: string, style: string, text: string): string {
  return `<${tag} style="${style}">${escapeHtml(text)}</${tag}>`;
}

function table(rows: string[]): string {
  return `${TABLE} style="margin:0 0 16px;font-size:15px">\n<tr>${rows.join('</tr>\n<tr>')}</tr></table>`;
}

interface Rendered {
  html: string;
  text: string;
}

function facts(all: Extract<Block, { kind: 'facts' }>['rows']): Rendered {
  const rows = all.flatMap(([label, value]) => (value ? [{ label, value }] : []));
  const cell = `${RULE};vertical-align:top;padding:9px`;
  return {
    html: table(
      rows.map(
        ({ label, value }) =>
          element('td', `${cell} 12px 9px 0;width:6.3em;${MUTED}`, label) + element('td', `${cell} 0`, value),
      ),
    ),
    text: rows.map(({ label, value }) => `${label}: ${value.replaceAll('\n', '\n  ')}`).join('\n'),
  };
}

function amounts({ lines, totalLabel }: Extract<Block, { kind: 'amounts' }>): Rendered {
  const total = { label: totalLabel, cents: sum(lines.map((line) => line.cents)) };
  const row = ({ label, cents }: typeof total, style: string, labelStyle = ''): string =>
    element('td', `${style};${labelStyle}`, label) +
    element('td', `${style};padding-left:12px;text-align:right;white-space:nowrap`, formatCents(cents));
  return {
    html: table([
      ...lines.map((line) => row(line, 'padding:0 0 8px', MUTED)),
      row(total, `${RULE};padding:10px 0 0;font-size:20px;font-weight:700`),
    ]),
    text: [...lines, total].map(({ label, cents }) => `${label}: ${formatCents(cents)}`).join('\n'),
  };
}

function steps(list: readonly string[]): Rendered {
  const items = list.map((step) => element('li', 'margin:0 0 8px;padding-left:4px', step));
  return {
    html: `<ol style="margin:0 0 16px;padding-left:22px">\n${items.join('\n')}</ol>`,
    text: list.map((step, at) => `${at + 1}. ${step}`).join('\n'),
  };
}

/** The cell carries the fill too, since Outlook ignores a link's padding. */
function link(label: string, url: string): Rendered {
  const style = 'display:block;padding:13px 20px;color:#fff;font-weight:600;text-decoration:none';
  return {
    html: `${TABLE} style="margin:4px 0 20px"><tr><td align="center" height="48" style="background:#d62828;border-radius:24px"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></td></tr></table>`,
    text: `${label}: ${url}`,
  };
}

const PANEL = 'margin:0 0 16px;padding:12px 16px;border-radius:12px';
const TEXT_STYLES = {
  paragraph: 'margin:0 0 16px',
  code: `${PANEL};background:#f4f4f4;font:700 28px/1.4 Menlo,Consolas,monospace;letter-spacing:3px;text-align:center`,
  notice: `${PANEL};background:#fef3c7;color:#92400e;font-size:14px;font-weight:600`,
  aside: `${PANEL};background:#f4f4f4;${MUTED};font-size:14px;font-weight:600`,
};

function render(block: Block): Rendered {
  switch (block.kind) {
    case 'heading':
      return {
        html: element('h2', 'margin:28px 0 10px;font-size:18px', block.text),
        text: block.text.toUpperCase(),
      };
    case 'facts':
      return facts(block.rows);
    case 'steps':
      return steps(block.steps);
    case 'amounts':
      return amounts(block);
    default:
      return { html: element('p', TEXT_STYLES[block.kind], block.text), text: block.text };
  }
}

function footerOf(text: string, stopUrl: string | undefined): Rendered {
  if (!stopUrl) return { html: escapeHtml(text), text };
  const stop = 'Stop these e-mails';
  return {
    html: `${escapeHtml(text)}<br><a href="${escapeHtml(stopUrl)}" style="display:inline-block;padding:12px 0;color:#111">${stop}</a>`,
    text: `${text}\n${stop}: ${stopUrl}`,
  };
}

/** Tables and inline styles, since mail programs drop the rest. Nothing is loaded from elsewhere. */
function page(title: string, body: string, footer: string): string {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title></head>
<body style="margin:0;padding:16px 8px;background:#f4f4f4">
${TABLE} align="center" style="max-width:600px;table-layout:fixed;background:#fff;border-radius:12px;color:#111;font:16px/1.45 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-break:break-word">
<tr>${element('td', 'padding:16px 20px;background:#d62828;border-radius:12px 12px 0 0;color:#fff;font-size:18px;font-weight:700', BRAND)}</tr>
<tr><td style="padding:24px 20px 8px">
${element('h1', 'margin:0 0 12px;font-size:26px;line-height:1.2;letter-spacing:-.4px', title)}
${body}
</td></tr>
<tr><td style="${RULE};padding:16px 20px;font-size:13px;${MUTED}">${footer}</td></tr>
</table></body></html>`;
}

/** The branded e-mail, as HTML and as text. Its links start with `origin`. */
export function layOut(email: Email, origin: string): MailContent {
  const { subject, title, button, stopPath, attachments, replyTo } = email;
  const stopUrl = stopPath && origin + stopPath;
  const footer = footerOf(email.footer ?? FOOTER, stopUrl);
  const blocks = email.blocks.flatMap((block) => block || []);
  const parts = blocks.map(render);
  const firstHeading = blocks.findIndex(({ kind }) => kind === 'heading');
  parts.splice(firstHeading < 0 ? parts.length : firstHeading, 0, link(button.label, origin + button.path));
  return {
    attachments,
    replyTo,
    ...(stopUrl && {
      headers: { 'List-Unsubscribe': `<${stopUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    }),
    subject: oneLine(subject),
    html: page(title, parts.map((part) => part.html).join('\n'), footer.html),
    text: [title, ...parts.map((part) => part.text), `${BRAND}\n${footer.text}\n`].join('\n\n'),
  };
}
