import { Directory, File, Paths } from 'expo-file-system';
import type { TokenStorage } from '../Services';
import * as SecureStore from 'expo-secure-store';

/** The default fails while an iPhone is locked, and lets a backup copy the token to another one. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function createSecureStorage(key: string): TokenStorage {
  return {
    readValue: () => SecureStore.getItemAsync(key, OPTIONS),
    writeValue: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
    deleteValue: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}

const sessionStorage = createSecureStorage('session');

/** The iOS Keychain outlives an uninstall and the documents do not, so a new installation clears it. */
export const secureTokenStorage: TokenStorage = {
  ...sessionStorage,
  async readValue() {
    const installationMarker = new File(Paths.document, 'installation');
    // Release 1.0.0 wrote no marker, so expo-sqlite's directory identifies its installations.
    const databaseDirectory = new Directory(Paths.document, 'SQLite');
    if (!installationMarker.exists && !databaseDirectory.exists) {
      await sessionStorage.deleteValue();
      installationMarker.create();
    }
    return sessionStorage.readValue();
  },
};

export const secureRevocationStorage = createSecureStorage('revocations');
