import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker, IncomingFiles } from '../Services';

/**
 * Offers every file, since its content is judged instead: apps label M4A as video, Ogg as
 * application/ogg and CSV as Excel, and a file without an extension has no type.
 */
async function pickFiles(isMultiple: boolean): Promise<IncomingFiles | null> {
  const result = await getDocumentAsync({
    type: '*/*',
    multiple: isMultiple,
    copyToCacheDirectory: true,
  });
  if (result.canceled) return null;

  const copies = result.assets.map(({ name, uri }) => ({ name, copy: new File(uri) }));
  return {
    files: copies.map(({ name, copy }) => ({
      name,
      byteCount: copy.size,
      readBytes: () => copy.bytes(),
    })),
    deleteCopies: () => copies.forEach(({ copy }) => copy.delete()),
  };
}

export const expoDocumentPicker: DocumentPicker = {
  pickAudioFiles: () => pickFiles(true),
  async pickCsvFile(assertSize) {
    const incomingFiles = await pickFiles(false);
    if (incomingFiles === null) return null;
    const [{ name, byteCount, readBytes }] = incomingFiles.files;
    try {
      assertSize(byteCount);
      return { name, bytes: await readBytes() };
    } finally {
      incomingFiles.deleteCopies();
    }
  },
};
