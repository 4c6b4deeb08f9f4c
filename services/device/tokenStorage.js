import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'bearerToken';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export default {
  /** Resolves to null when the keystore cannot decrypt the token, which leads to Sign in. */
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS).catch(() => null),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
