import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './TokenStorage';

const STORAGE_KEY = 'session';

/** The default accessibility fails while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureTokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
