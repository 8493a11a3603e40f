import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/services/files/FileStore';
import type { TokenStorage } from '@/services/Services';
import { KeyValueFileStore } from '../standIns/KeyValueFileStore';

export function createBrowserTokenStorage(key: string): TokenStorage {
  return {
    readValue: async () => localStorage.getItem(key),
    writeValue: async (value) => localStorage.setItem(key, value),
    deleteValue: async () => localStorage.removeItem(key),
  };
}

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
