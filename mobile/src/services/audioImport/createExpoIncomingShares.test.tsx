import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { getResolvedSharedPayloadsAsync, simulatedShare } from '../../../test/native/expoSharing';
import { createExpoIncomingShares } from './createExpoIncomingShares';

const BYTES = Uint8Array.of(1, 2, 3);

async function createPayload(originalName) {
  const file = new File(Paths.cache, 'shared.bin');
  await file.write(BYTES);
  return { shareType: 'audio', contentUri: file.uri, originalName };
}

afterEach(async () => {
  simulatedShare.payloads = [];
  (await createExpoIncomingShares().listShares()).forEach((share) => share.deleteCopies());
  getResolvedSharedPayloadsAsync.mockClear();
});

describe('createExpoIncomingShares', () => {
  it('keeps the share that launched the app for a later launch', async () => {
    simulatedShare.payloads = [await createPayload('../a%20.m4a'), await createPayload('b.mp3')];
    await createExpoIncomingShares().listShares();

    const shares = await createExpoIncomingShares().listShares();

    expect(shares).toMatchObject([{ files: [{ name: '../a%20.m4a' }, { name: 'b.mp3' }] }]);
    expect(await shares[0].files[1].readBytes()).toEqual(BYTES);
  });

  it('lists a file that Android could not read as empty', async () => {
    const contentUri = new File(Paths.cache, 'missing.bin').uri;
    simulatedShare.payloads = [{ shareType: 'audio', contentUri, originalName: 'a.wav' }];

    expect(await createExpoIncomingShares().listShares()).toMatchObject([
      { files: [{ name: 'a.wav', byteCount: 0 }] },
    ]);
  });

  it('leaves the share with the library when it cannot be copied', async () => {
    simulatedShare.payloads = [await createPayload('a.wav')];
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('ENOSPC'));

    expect(await createExpoIncomingShares().listShares()).toEqual([]);
    expect(simulatedShare.payloads).toHaveLength(1);
  });

  it('drops a shared link without resolving it', async () => {
    simulatedShare.payloads = [{ shareType: 'url', value: 'https://thrum.test' }];

    expect(await createExpoIncomingShares().listShares()).toEqual([]);
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  it('reports a share on the return to the foreground', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const incomingShares = createExpoIncomingShares();
    const listener = jest.fn();
    incomingShares.subscribe(listener);
    await incomingShares.listShares();
    simulatedShare.payloads = [await createPayload('a.wav')];

    addEventListener.mock.lastCall[1]('active');

    expect(await incomingShares.listShares()).toHaveLength(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
