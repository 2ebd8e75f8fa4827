import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'sessionToken';

// The background poll reads the token while the phone is locked, which the default accessibility forbids on iOS.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  // Android's keystore can fail to decrypt. A rejection would leave the stored account signed in without a token.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
