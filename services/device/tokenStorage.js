import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores one token under `key`. No backup carries it to another phone. */
export function createTokenStorage(key) {
  return {
    /** Resolves to null when the keystore cannot decrypt the token, as if there were none. */
    loadToken: () => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
    saveToken: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
    clearToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
