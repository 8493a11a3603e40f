import { Directory, File, Paths } from 'expo-file-system';
import { StorageFullError } from '../database/errors';
import { ExpoFileStore } from './ExpoFileStore';

const BYTES = Uint8Array.of(1, 2, 3);
const files = new ExpoFileStore('user-1');

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteAll();
});

describe('ExpoFileStore', () => {
  it('reads the bytes that it wrote', async () => {
    await files.writeBytes('audio/a.wav', BYTES);

    expect(await files.readBytes('audio/a.wav')).toEqual(BYTES);
  });

  it('sums the sizes of the files in a directory', async () => {
    await files.writeBytes('audio/a.wav', BYTES);
    await files.writeBytes('audio/b.wav', BYTES);

    expect(await files.getDirectoryByteCount('audio')).toBe(6);
    expect(await files.getDirectoryByteCount('reports')).toBe(0);
  });

  it('downloads into the account’s directory, over an earlier file', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(null);
    const headers = { Authorization: 'Bearer token-1' };

    await files.downloadFile('temporary/a.zip', 'https://thrum.test/a', { headers });

    expect(download).toHaveBeenCalledWith(
      'https://thrum.test/a',
      expect.objectContaining({ uri: await files.getUri('temporary/a.zip') }),
      expect.objectContaining({ headers, idempotent: true }),
    );
  });

  it('replaces an existing file', async () => {
    await files.writeBytes('audio/a.wav', Uint8Array.of(9));
    await files.writeBytes('audio/a.wav', BYTES);

    expect(await files.readBytes('audio/a.wav')).toEqual(BYTES);
  });

  it('keeps the previous content when a write fails', async () => {
    await files.writeBytes('audio/a.wav', BYTES);
    jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('No space left on device'));

    await expect(files.writeBytes('audio/a.wav', Uint8Array.of(9))).rejects.toThrow('No space');
    expect(await files.readBytes('audio/a.wav')).toEqual(BYTES);
  });

  describe('when Android writes only the bytes that fit on the disk', () => {
    beforeEach(() => {
      const writeAllBytes = File.prototype.write;
      jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
        return writeAllBytes.call(this, bytes.slice(0, 1));
      });
    });

    it('throws StorageFullError', async () => {
      await expect(files.writeBytes('audio/a.wav', BYTES)).rejects.toThrow(StorageFullError);
    });

    it('leaves no truncated file', async () => {
      await Promise.allSettled([files.writeBytes('audio/a.wav', BYTES)]);

      expect(await files.listFiles('audio')).toEqual([]);
      expect(await files.listFiles('temporary')).toEqual([]);
    });
  });

  it('lists nested files by relative path', async () => {
    await files.writeBytes('reports/one/report.pdf', BYTES);

    expect(await files.listFiles('reports')).toEqual(['reports/one/report.pdf']);
  });

  it('hides the files of another account', async () => {
    await files.writeBytes('audio/a.wav', BYTES);

    expect(await new ExpoFileStore('user-2').hasFile('audio/a.wav')).toBe(false);
  });

  it('creates an upload part with uri, name and type', async () => {
    expect(await files.createUploadPart('audio/a.wav', 'audio/wav')).toEqual({
      uri: `${Paths.document.uri}accounts/user-1/audio/a.wav`,
      name: 'a.wav',
      type: 'audio/wav',
    });
  });

  it('resolves a stored path after the container path changes', async () => {
    await files.writeBytes('audio/a.wav', BYTES);
    const newContainer = new Directory(Paths.cache, 'new-container');
    newContainer.create();
    await new Directory(Paths.document, 'accounts').move(newContainer);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(newContainer);

    const uri = await new ExpoFileStore('user-1').getUri('audio/a.wav');

    expect(await new File(uri).bytes()).toEqual(BYTES);
  });
});
