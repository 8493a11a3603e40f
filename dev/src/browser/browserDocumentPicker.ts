import type { DocumentPicker, PickFile } from '@/services/documentPicker/DocumentPicker';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function createPicker(accept: string): PickFile {
  return async (assertSize) => {
    const file = await chooseFile(accept);
    if (file === null) return null;
    assertSize(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickAudioFile: createPicker('audio/*'),
  pickCsvFile: createPicker(''),
};
