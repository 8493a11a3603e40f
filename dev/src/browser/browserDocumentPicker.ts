import type { DocumentPicker } from '@/services/documentPicker/DocumentPicker';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'audio/*';
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickAudioFile(assertSize) {
    const file = await chooseFile();
    if (file === null) return null;
    assertSize(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
