// Plain pages for people with neither an account nor the app: one small request, and no script.
import { LIMITS } from '@luggage/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { Refusal } from '../errors';
import { escapeHtml } from '../html';
import type { Services } from '../services';

export interface PlainPage {
  title: string;
  /** HTML, to stand under the title. */
  body: string;
}

export interface PageRoute {
  method: 'GET' | 'POST';
  /** With a `:token`, which is all that admits the reader. */
  path: string;
  render(services: Services, token: string): Promise<PlainPage>;
}

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

const OUR_FAULT = { status: 503, message: 'Something went wrong. Try again in a moment' };

const STYLE = `body{margin:0;color:#111;background:#fff;font:1rem/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
header{background:#d62828;color:#fff;font-weight:700}
header div,main{max-width:35rem;margin:auto;padding:14px 16px}
h1{margin:10px 0 6px;font-size:1.75rem;line-height:1.2;letter-spacing:-.4px}
h2{margin:0;font-size:1.125rem}
p{margin:0 0 14px}
small{display:block;color:#5b6270;font-size:.875rem}
strong{font-size:1.25rem}
.panel,.notice{padding:12px 16px;border-radius:12px;background:#f4f4f4}
.notice,.chip{font-size:.8125rem;font-weight:600}
section{padding:16px 0 4px;border-top:1px solid #e5e7eb}
section>div{display:flex;flex-wrap:wrap;gap:8px;align-items:center;justify-content:space-between;margin-bottom:10px}
.chip{padding:4px 10px;border-radius:99px;background:#e5e7eb}
.waiting{color:#92400e;background:#fef3c7}
.moving{color:#1e40af;background:#dbeafe}
.good{color:#166534;background:#dcfce7}
.trouble{color:#b91c1c;background:#fee2e2}
summary{margin-top:-10px;padding:12px 0;font-size:.875rem;font-weight:600;cursor:pointer}
button{width:100%;min-height:48px;border:0;border-radius:24px;background:#d62828;color:#fff;font:inherit;font-weight:600}
button:active{background:#b01f1f}`;

/** An element that holds plain text. */
export function tag(name: string, text: string, className?: string): string {
  return `<${name}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${name}>`;
}

function sendPage(reply: FastifyReply, { title, body }: PlainPage): FastifyReply {
  return reply.headers(HEADERS).type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><link rel="icon" href="data:,">
${tag('title', `${title} · Luggage Shipping`)}<style>${STYLE}</style></head>
<body><header><div>Luggage Shipping</div></header><main>${tag('h1', title)}
${body}</main></body></html>`);
}

export function addPages(site: FastifyInstance, services: Services, pages: PageRoute[]): void {
  // Mail programs post either kind of form to unsubscribe (RFC 8058). No page reads the body.
  site.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
  site.setErrorHandler((error, request, reply) => {
    if (!(error instanceof Refusal)) request.log.error({ err: error }, 'Page failed');
    const { status, message } = error instanceof Refusal ? error : OUR_FAULT;
    const title = status === 404 ? 'This link doesn’t work' : 'We can’t show this right now';
    return sendPage(reply.code(status), { title, body: tag('p', `${message}.`) });
  });
  for (const page of pages)
    site.route<{ Params: { token: string } }>({
      method: page.method,
      url: page.path,
      config: { rateLimit: { max: LIMITS.linkViewsPerMinute } },
      handler: async ({ params }, reply) => sendPage(reply, await page.render(services, params.token)),
    });
}
