import { hash, timingSafeEqual } from 'node:crypto';
import { routes, type RouteSpec } from '@luggage/core';
import type { FastifyRequest } from 'fastify';
import { Refusal, signedOut } from '../errors';
import { callerOf, type Caller } from '../users/sign-ins';
import type { Services } from '../services';

/** Beside reading, all that an account can do before it confirms its address. */
const OPEN_TO_UNCONFIRMED = new Set<RouteSpec>([
  routes.askForEmailChange,
  routes.resendConfirmation,
  routes.confirmEmailChange,
  routes.deleteAccount,
  routes.previewOrder,
]);

function needsConfirmedEmail(route: RouteSpec): boolean {
  return route.access === 'staff' || (route.method !== 'GET' && !OPEN_TO_UNCONFIRMED.has(route));
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function isSameText(one: string, other: string): boolean {
  return timingSafeEqual(hash('sha256', one, 'buffer'), hash('sha256', other, 'buffer'));
}

export async function admit(
  services: Services,
  route: RouteSpec,
  request: FastifyRequest,
): Promise<Caller | null> {
  if (route.access === 'public') return null;
  const token = bearerToken(request);
  if (!token) throw signedOut();
  if (route.access === 'sandbox') {
    if (isSameText(token, services.settings.sandboxToken ?? '')) return null;
    throw new Refusal(401, 'wrong_sandbox_token', 'Send SANDBOX_TOKEN as the Bearer token');
  }
  const caller = await callerOf(services, token);
  if (route.access === 'staff' && caller.role !== 'staff')
    throw new Refusal(403, 'staff_only', 'This is for staff only');
  if (!caller.emailConfirmed && needsConfirmedEmail(route))
    throw new Refusal(
      403,
      'email_unconfirmed',
      'Confirm your e-mail address first, with the code that we sent to it',
    );
  return caller;
}
