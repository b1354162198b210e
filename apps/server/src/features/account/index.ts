import { profileRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import { handOver, setRefreshCookie } from '../auth/token-transport';
import { getUser, toUser } from '../../users/users';
import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { eraseDeletedAccounts, forgetStrayMails } from './erasure';
import { codeMail, dropExpiredCodes } from './mailed-codes';
import { askForPasswordReset, resetPassword } from './password-reset';
import { askForEmailChange, confirmEmailChange, emailChangedMail, rename } from './profile';

export const accountFeature: Feature = {
  endpoints: implement(profileRoutes, {
    getAccount: async (services, { user }) => toUser(await getUser(services, user.id)),
    renameAccount: (services, { user, body }) => rename(services, user.id, body.name),
    askForEmailChange: (services, { user, body }) => acknowledged(askForEmailChange(services, user.id, body)),
    confirmEmailChange: (services, { user, body }) => confirmEmailChange(services, user.id, body.code),
    askForPasswordReset: (services, { body, request }) =>
      acknowledged(askForPasswordReset(services, body.email, request.ip)),
    resetPassword: async (services, call) =>
      handOver(services, call, await resetPassword(services, call.body, call.request.ip)),
    async deleteAccount(services, call) {
      await deleteAccount(services, call.user.id);
      setRefreshCookie(services, call, null);
      return {};
    },
  }),
  mails: [codeMail, emailChangedMail],
  sweeps: [dropExpiredCodes, eraseDeletedAccounts, forgetStrayMails],
};
