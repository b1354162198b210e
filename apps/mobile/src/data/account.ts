import { query } from './endpoints';
import { userChanged } from './session';

/** Keeps the stored user, and so their role, up to date while a screen uses it. */
export const useAccountRefresh = query('getAccount', {
  tags: ['Account'],
  keep: (user) => userChanged(user),
});
