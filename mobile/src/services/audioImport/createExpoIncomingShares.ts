import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState } from 'react-native';
import { z } from 'zod';
import { logError } from '../diagnostics/log';
import { DEVICE_STORAGE_ID } from '../files/FileStore';
import { ListenerSet } from '../ListenerSet';
import type { IncomingFiles, IncomingShares } from '../Services';

/** Lists a share's file names. It is written last, so a directory without it is incomplete. */
const NAMES_FILE_NAME = 'names.json';
const namesSchema = z.array(z.string());

async function copyPayloads(directory: Directory): Promise<void> {
  const payloads = (await getResolvedSharedPayloadsAsync()).filter(({ contentUri }) =>
    contentUri?.startsWith('file:'),
  );
  directory.create({ intermediates: true });
  for (const [index, { contentUri }] of payloads.entries()) {
    const source = new File(String(contentUri));
    // Android lists a file that it could not read. The import then refuses it by name.
    if (source.exists) await source.copy(new File(directory, String(index)));
  }
  const names = payloads.map(({ originalName }) => originalName ?? 'Recording');
  await new File(directory, NAMES_FILE_NAME).write(JSON.stringify(names));
}

async function readShare(directory: Directory): Promise<IncomingFiles> {
  const names = namesSchema.parse(JSON.parse(await new File(directory, NAMES_FILE_NAME).text()));
  return {
    files: names.map((name, index) => {
      const copy = new File(directory, String(index));
      return { name, byteCount: copy.exists ? copy.size : 0, readBytes: () => copy.bytes() };
    }),
    deleteCopies: () => directory.delete(),
  };
}

/**
 * Copies each share out of expo-sharing at launch and on every return to the foreground. The
 * library holds only the latest share, and on Android only until the process ends.
 */
export function createExpoIncomingShares(): IncomingShares {
  // Inside the directory that is excluded from backups.
  const root = new Directory(Paths.document, 'accounts', DEVICE_STORAGE_ID, 'incoming');
  const mutex = new Mutex();
  const listeners = new ListenerSet();

  async function storeShare(): Promise<void> {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    // Resolving a shared link would request it.
    const hasFile = payloads.some(({ shareType }) => shareType !== 'text' && shareType !== 'url');
    if (hasFile) await copyPayloads(new Directory(root, String(Date.now())));
    clearSharedPayloads();
    listeners.notifyAll();
  }

  function receiveShare(): void {
    mutex.runExclusive(storeShare).catch((error: unknown) => logError('receive share', error));
  }

  async function listShares(): Promise<IncomingFiles[]> {
    if (!root.exists) return [];
    const directories = root.list().filter((entry) => entry instanceof Directory);
    const shares: IncomingFiles[] = [];
    for (const directory of directories.sort((a, b) => Number(a.name) - Number(b.name))) {
      try {
        shares.push(await readShare(directory));
      } catch (error) {
        logError('read share', error);
        directory.delete();
      }
    }
    return shares;
  }

  receiveShare();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') receiveShare();
  });
  return { listShares: () => mutex.runExclusive(listShares), subscribe: listeners.subscribe };
}
