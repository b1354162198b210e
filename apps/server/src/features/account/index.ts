import { profileRoutes } from '@luggage/core';
import { acknowledged, implement } from '../../http/endpoint';
import { networkOf } from '../../http/network';
import { handOver, setRefreshCookie } from '../auth/token-transport';
import { getUser, toUser } from '../../users/users';
import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { askForEmailChange, confirmEmail, emailChangedMail, resendConfirmation } from './email-address';
import { eraseDeletedAccounts } from './erasure';
import { eraseDeliveredMessages, forgetStrayMails } from './mail-erasure';
import { askForPasswordReset, passwordChangedMail, resetPassword } from './password-reset';
import { rename } from './profile';

export const accountFeature: Feature = {
  endpoints: implement(profileRoutes, {
    getAccount: async (services, { user }) => toUser(await getUser(services, user.id)),
    renameAccount: (services, { user, body }) => rename(services, user.id, body.name),
    askForEmailChange: (services, { user, body, request }) =>
      askForEmailChange(services, user.id, body, networkOf(request)),
    resendConfirmation: (services, { user, request }) =>
      acknowledged(resendConfirmation(services, user.id, networkOf(request))),
    confirmEmailChange: (services, { user, body }) => confirmEmail(services, user, body.code),
    askForPasswordReset: (services, { body, request }) =>
      acknowledged(askForPasswordReset(services, body.email, networkOf(request))),
    resetPassword: async (services, call) =>
      handOver(services, call, await resetPassword(services, call.body, networkOf(call.request))),
    async deleteAccount(services, call) {
      await deleteAccount(services, call.user.id);
      setRefreshCookie(services, call, null);
      return {};
    },
  }),
  mails: [emailChangedMail, passwordChangedMail],
  sweeps: [eraseDeletedAccounts, eraseDeliveredMessages, forgetStrayMails],
};
