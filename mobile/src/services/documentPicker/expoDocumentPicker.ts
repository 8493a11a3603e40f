import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from './DocumentPicker';

/** Mail and cloud storage apps often label a WAV file as application/octet-stream. */
const MIME_TYPES = ['audio/*', 'application/octet-stream'];

export const expoDocumentPicker: DocumentPicker = {
  async pickAudioFile(assertSize) {
    const result = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [{ name, uri }] = result.assets;
    const cachedCopy = new File(uri);
    try {
      assertSize(cachedCopy.size);
      return { name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
