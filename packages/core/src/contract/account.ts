import { z } from 'zod';
import { plainCharacters, tidyLine } from '../values/text';
import { currentPassword, newPassword, personName, signedInSchema, userSchema } from './auth';
import { emailAddress, id, nothing, optionalText } from './fields';
import type { RouteGroup } from './route';

/** The codes that prove that someone can read a mailbox. */
export const MAILED_CODE = { digits: 8, minutes: 30, tries: 5 } as const;
const SUPPORT_LIMITS = { subjectLength: 100, messageLength: 5_000 } as const;

const ASK_FOR_CODE = `Enter the ${MAILED_CODE.digits}-digit code from the e-mail`;
const mailedCode = z
  .string(ASK_FOR_CODE)
  .overwrite((text) => plainCharacters(text).replace(/[ -]/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE.digits}}$`), ASK_FOR_CODE);

/** Line breaks and tabs stay; other control characters go. */
const supportText = z
  .string('Tell us how we can help')
  .overwrite((text) => text.replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '').trim())
  .refine((text) => tidyLine(text) !== '', 'Tell us how we can help')
  .max(SUPPORT_LIMITS.messageLength, `Use at most ${SUPPORT_LIMITS.messageLength} characters`);

export const askForResetBody = z.object({ email: emailAddress });
export const resetPasswordBody = z.object({ email: emailAddress, code: mailedCode, password: newPassword });
export const renameBody = z.object({ name: personName });
export const newEmailBody = z.object({ email: emailAddress, password: currentPassword });
export const confirmEmailBody = z.object({ code: mailedCode });
export const deleteAccountBody = z.object({
  confirm: z
    .string('Type DELETE to confirm')
    .overwrite(tidyLine)
    .regex(/^DELETE$/, 'Type DELETE, in capitals, to confirm'),
});
export const supportBody = z.object({
  subject: optionalText(SUPPORT_LIMITS.subjectLength),
  message: supportText,
  tripId: id.nullish(),
  parcelId: id.nullish().describe('A bag of that trip'),
  orderId: id.nullish(),
});
export type SupportRequest = z.output<typeof supportBody>;

export const profileRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Read the signed-in user',
    access: 'user',
    response: userSchema,
  },
  renameAccount: {
    method: 'PUT',
    path: '/account',
    summary: 'Change the user’s name',
    access: 'user',
    body: renameBody,
    response: userSchema,
  },
  askForEmailChange: {
    method: 'POST',
    path: '/account/email',
    summary: 'Send a code to a new e-mail address. An unconfirmed account moves there at once',
    access: 'user',
    body: newEmailBody,
    response: userSchema,
  },
  resendConfirmation: {
    method: 'POST',
    path: '/account/email/resend',
    summary: 'Send an unconfirmed account a new code',
    access: 'user',
    body: nothing,
    response: nothing,
  },
  confirmEmailChange: {
    method: 'POST',
    path: '/account/email/confirm',
    summary: 'Confirm a new account’s address, or move the account to the address that got this code',
    access: 'user',
    body: confirmEmailBody,
    response: userSchema,
  },
  askForPasswordReset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'E-mail a reset code. The answer is the same whether or not the address has an account',
    access: 'public',
    body: askForResetBody,
    response: nothing,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with that code, end every other sign-in, remove the passkeys, and sign in',
    access: 'public',
    body: resetPasswordBody,
    response: signedInSchema.extend({ passkeysRemoved: z.int() }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'End every sign-in at once, and erase the user’s personal data within minutes',
    access: 'user',
    body: deleteAccountBody,
    response: nothing,
  },
} as const satisfies RouteGroup;

export const supportRoutes = {
  getSupportAddress: {
    method: 'GET',
    path: '/support',
    summary: 'The address at which support can be e-mailed directly',
    access: 'user',
    response: z.object({ email: z.string() }),
  },
  contactSupport: {
    method: 'POST',
    path: '/support',
    summary: 'E-mail support, who reply to the user’s address',
    access: 'user',
    body: supportBody,
    repeatable: true,
    response: nothing,
  },
} as const satisfies RouteGroup;

export const accountRoutes = { ...profileRoutes, ...supportRoutes } as const;
