import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../identity';

const TOKEN_KEY = 'sessionToken';

/** The default makes a read throw while an iPhone is locked, and lets a backup carry the token. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readToken: async () => (await SecureStore.getItemAsync(TOKEN_KEY, options)) ?? undefined,
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
