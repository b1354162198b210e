import { api } from './api';
import { request } from './endpoints';
import { mutationHook, queryHook } from './hooks';
import { userChanged } from './session';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({ queryFn: request('getAccount', userChanged), providesTags: ['Account'] }),
    renameAccount: build.mutation({
      queryFn: request('renameAccount', userChanged),
      invalidatesTags: ['Account'],
    }),
    askForEmailChange: build.mutation({
      queryFn: request('askForEmailChange', userChanged),
      invalidatesTags: ['Account'],
    }),
    resendConfirmation: build.mutation({
      queryFn: request('resendConfirmation'),
      invalidatesTags: ['Account'],
    }),
    confirmEmailChange: build.mutation({
      queryFn: request('confirmEmailChange', userChanged),
      invalidatesTags: ['Account'],
    }),
    askForPasswordReset: build.mutation({ queryFn: request('askForPasswordReset') }),
    resetPassword: build.mutation({ queryFn: request('resetPassword') }),
    deleteAccount: build.mutation({ queryFn: request('deleteAccount') }),
    getSupportAddress: build.query({ queryFn: request('getSupportAddress') }),
    contactSupport: build.mutation({ queryFn: request('contactSupport') }),
  }),
});

/** Keeps the stored user, and so their role, up to date while a screen uses it. */
export const useAccountRefresh = queryHook(accountApi.useGetAccountQuery);

export const useRename = mutationHook(accountApi.useRenameAccountMutation);
export const useAskForEmailChange = mutationHook(accountApi.useAskForEmailChangeMutation);
export const useResendConfirmation = mutationHook(accountApi.useResendConfirmationMutation);
export const useConfirmEmailChange = mutationHook(accountApi.useConfirmEmailChangeMutation);
export const useAskForPasswordReset = mutationHook(accountApi.useAskForPasswordResetMutation);
export const useResetPassword = mutationHook(accountApi.useResetPasswordMutation);
export const useDeleteAccount = mutationHook(accountApi.useDeleteAccountMutation);

export const useSupportAddress = queryHook(accountApi.useGetSupportAddressQuery);
export const useContactSupport = mutationHook(accountApi.useContactSupportMutation);
