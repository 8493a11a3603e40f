import type { DocumentPicker, PickedFile } from '@/services/Services';
import { createIncomingFiles } from '../standIns/FakeIncomingShares';

/** Resolves to an empty list when the user cancels. */
export async function chooseFiles(isMultiple: boolean): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = isMultiple;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export const browserDocumentPicker: DocumentPicker = {
  async pickAudioFiles() {
    const files = await chooseFiles(true);
    return files.length === 0 ? null : createIncomingFiles(files);
  },
  async pickCsvFile(assertSize) {
    const file = (await chooseFiles(false)).at(0) ?? null;
    if (file) assertSize(file.bytes.length);
    return file;
  },
};
