import { Directory, Paths } from 'expo-file-system';
import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

function deleteDocuments() {
  Paths.document.list().forEach((entry) => entry.delete());
}

beforeEach(async () => {
  deleteDocuments();
  await secureTokenStorage.readValue();
  await secureTokenStorage.writeValue('token-1');
});

describe('secureTokenStorage', () => {
  it('returns the value at the next launch', async () => {
    expect(await secureTokenStorage.readValue()).toBe('token-1');
  });

  it('returns null after a reinstall, which keeps only the Keychain', async () => {
    deleteDocuments();

    expect(await secureTokenStorage.readValue()).toBeNull();
  });

  it('returns the value after an update from 1.0.0', async () => {
    deleteDocuments();
    new Directory(Paths.document, 'SQLite').create();

    expect(await secureTokenStorage.readValue()).toBe('token-1');
  });
});
