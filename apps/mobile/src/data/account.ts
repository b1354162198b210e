import { mutation, query } from './endpoints';
import { userChanged } from './session';

/** Keeps the stored user, and so their role, up to date while a screen uses it. */
export const useAccountRefresh = query('getAccount', { tags: ['Account'], keep: userChanged });

export const useRename = mutation('renameAccount', { tags: ['Account'], keep: userChanged });
export const useAskForEmailChange = mutation('askForEmailChange');
export const useConfirmEmailChange = mutation('confirmEmailChange', { tags: ['Account'], keep: userChanged });
export const useAskForPasswordReset = mutation('askForPasswordReset');
export const useResetPassword = mutation('resetPassword');
export const useDeleteAccount = mutation('deleteAccount');

export const useSupportAddress = query('getSupportAddress');
export const useContactSupport = mutation('contactSupport');
