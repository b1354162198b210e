import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

export interface TokenVault {
  /** Sent with every call. */
  headers: Record<string, string>;
  load: () => Promise<string | undefined>;
  keep: (refreshToken: string | undefined) => Promise<void>;
}

export const tokenVault: TokenVault = {
  headers: {},
  load: async () => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  keep: (refreshToken) =>
    refreshToken
      ? SecureStore.setItemAsync(KEY, refreshToken, {
          keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        })
      : SecureStore.deleteItemAsync(KEY),
};
