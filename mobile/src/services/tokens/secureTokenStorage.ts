import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './TokenStorage';

const STORAGE_KEY = 'session';

/** The default fails while an iPhone is locked, and lets a backup copy the token to another one. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
