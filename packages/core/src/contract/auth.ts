import { z } from 'zod';
import { emailAddress, id, instant, nothing, opaque, requiredText } from './fields';
import type { RouteGroup } from './route';

/** With this header set to `cookie`, the refresh token travels in an HttpOnly cookie and never in a body. */
export const TOKEN_TRANSPORT_HEADER = 'x-token-transport';

export const personName = requiredText(80, 'Enter your name');

export const newPassword = z
  .string('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(200, 'Use at most 200 characters');

export const currentPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(200, 'Use at most 200 characters');

export const userSchema = z.object({
  id,
  email: z.string(),
  emailConfirmed: z.boolean().describe('Until it is, nothing can be stored or paid for'),
  name: z.string(),
  role: z.enum(['traveller', 'staff']),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Left out when the cookie carries it'),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const signUpBody = z.object({ email: emailAddress, password: newPassword, name: personName });
export const signInBody = z.object({ email: emailAddress, password: currentPassword });
const refreshBody = z.object({ refreshToken: opaque.optional() });

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    access: 'public',
    body: signUpBody,
    response: signedInSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in with a password',
    access: 'public',
    body: signInBody,
    response: signedInSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: refreshBody,
    response: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'public',
    body: refreshBody,
    response: nothing,
  },
} as const satisfies RouteGroup;
