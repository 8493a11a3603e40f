import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/services/files/FileStore';
import type { TokenStorage } from '@/services/tokens/TokenStorage';
import { KeyValueFileStore } from '../standIns/KeyValueFileStore';

export const browserTokenStorage: TokenStorage = {
  readValue: async () => localStorage.getItem('session'),
  writeValue: async (value) => localStorage.setItem('session', value),
  deleteValue: async () => localStorage.removeItem('session'),
};

/** Keeps an account's files in IndexedDB. */
export function createBrowserFileStore(userId: string): FileStore {
  const store = createStore(`thrum-files-${userId}`, 'files');
  return new KeyValueFileStore({
    get: (path) => get(path, store),
    set: (path, bytes) => set(path, bytes, store),
    delete: (path) => del(path, store),
    keys: () => keys<string>(store),
    clear: () => clear(store),
  });
}
