import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker, PickFile } from './DocumentPicker';

/** Mail and cloud storage apps often label a WAV file as application/octet-stream. */
const AUDIO_MIME_TYPES = ['audio/*', 'application/octet-stream'];

/** Apps label a CSV file with many types, Excel's among them, so its content is judged instead. */
const CSV_MIME_TYPES = ['*/*'];

function createPicker(mimeTypes: string[]): PickFile {
  return async (assertSize) => {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [{ name, uri }] = result.assets;
    const cachedCopy = new File(uri);
    try {
      assertSize(cachedCopy.size);
      return { name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  };
}

export const expoDocumentPicker: DocumentPicker = {
  pickAudioFile: createPicker(AUDIO_MIME_TYPES),
  pickCsvFile: createPicker(CSV_MIME_TYPES),
};
