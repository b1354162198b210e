import { TOKEN_TRANSPORT_HEADER } from '@luggage/core';
import type { TokenVault } from './token-vault';

/** The server keeps the refresh token in an HttpOnly cookie, where no script can read it. */
export const tokenVault: TokenVault = {
  headers: { [TOKEN_TRANSPORT_HEADER]: 'cookie' },
  load: () => Promise.resolve(undefined),
  keep: () => Promise.resolve(),
};
