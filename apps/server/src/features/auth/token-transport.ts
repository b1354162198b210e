import { TOKEN_TRANSPORT_HEADER } from '@luggage/core';
import { parse, serialize } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import { IDLE_DAYS, type Tokens } from '../../users/sign-ins';

const COOKIE = 'luggage_refresh';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Another site cannot set this header, so it cannot spend the cookie either. */
function wantsCookie(request: FastifyRequest): boolean {
  return request.headers[TOKEN_TRANSPORT_HEADER] === 'cookie';
}

export function setRefreshCookie(
  { settings }: Services,
  { request, reply }: Exchange,
  token: string | null,
): void {
  if (!wantsCookie(request)) return;
  const lifetime = { maxAge: token ? IDLE_DAYS * 86_400 : 0, path: '/api/auth' };
  const secure = settings.production || request.protocol === 'https';
  reply.header(
    'set-cookie',
    serialize(COOKIE, token ?? '', { ...lifetime, httpOnly: true, sameSite: 'strict', secure }),
  );
}

/** In a browser the refresh token goes into a cookie that page scripts cannot read. */
export function handOver<Answer extends Tokens>(
  services: Services,
  exchange: Exchange,
  tokens: Answer,
): Omit<Answer, 'refreshToken'> {
  const { refreshToken, ...readable } = tokens;
  setRefreshCookie(services, exchange, refreshToken);
  return wantsCookie(exchange.request) ? readable : tokens;
}

export function presentedRefreshToken(
  call: Exchange & { body: { refreshToken?: string } },
): string | undefined {
  return wantsCookie(call.request)
    ? parse(call.request.headers.cookie ?? '')[COOKIE]
    : call.body.refreshToken;
}
