import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { expoDocumentPicker } from './expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

async function selectFile() {
  const cachedCopy = new File(Paths.cache, 'copy.wav');
  await cachedCopy.write(BYTES);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'rex.wav', uri: cachedCopy.uri }] });
  return cachedCopy;
}

describe('pickAudioFiles', () => {
  it('offers several files of any type', async () => {
    await selectFile();

    const { files } = await expoDocumentPicker.pickAudioFiles();

    expect(files).toMatchObject([{ name: 'rex.wav', byteCount: 3 }]);
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: '*/*', multiple: true }),
    );
  });
});

describe('pickCsvFile', () => {
  it('returns the file and deletes its cached copy', async () => {
    const cachedCopy = await selectFile();

    expect(await expoDocumentPicker.pickCsvFile(() => {})).toEqual({
      name: 'rex.wav',
      bytes: BYTES,
    });
    expect(cachedCopy.exists).toBe(false);
  });

  it('does not read a file whose size is refused', async () => {
    await selectFile();
    const readBytes = jest.spyOn(File.prototype, 'bytes');

    const result = expoDocumentPicker.pickCsvFile((byteCount) => {
      throw new Error(`refused ${byteCount} bytes`);
    });

    await expect(result).rejects.toThrow('refused 3 bytes');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocumentPicker.pickCsvFile(() => {})).toBeNull();
  });
});
