import { createAudioPlayer } from 'expo-audio';
import { audioHardware } from '../../../test/native/audioHardware';
import { expoAudioPlayer } from './expoAudioPlayer';

function playFile() {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  const stopPlayback = expoAudioPlayer.playFile('file:///playback.wav', 4, listener);
  const nativePlayer = jest.mocked(createAudioPlayer).mock.results.at(-1).value;
  return { listener, stopPlayback, nativePlayer };
}

afterEach(() => audioHardware.reset());

describe('expoAudioPlayer', () => {
  it('leaves the recording session before playback', async () => {
    audioHardware.category = 'record';

    await expoAudioPlayer.prepareOutput();

    expect(audioHardware.category).toBe('playback');
  });

  it('does not seek before the file has loaded', () => {
    const { nativePlayer } = playFile();

    expect(nativePlayer.seekTo).not.toHaveBeenCalled();
  });

  it('seeks with zero tolerance once the file has loaded, then plays', async () => {
    const { nativePlayer } = playFile();

    await nativePlayer.emitStatus({});

    expect(nativePlayer.seekTo).toHaveBeenCalledWith(4, 0, 0);
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it('does not play or report after a stop during the seek', async () => {
    const { listener, stopPlayback, nativePlayer } = playFile();
    nativePlayer.emitStatus({});

    await stopPlayback();

    expect(nativePlayer.play).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it('ignores the paused status that follows the seek', () => {
    const { listener, nativePlayer } = playFile();

    nativePlayer.emitStatus({});
    nativePlayer.emitStatus({ currentTime: 4 });
    nativePlayer.emitStatus({ currentTime: 4.1, playing: true });

    expect(listener.onProgress.mock.calls).toEqual([[4.1]]);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it.each([
    ['finished', { didJustFinish: true }],
    ['finished', { currentTime: 15 }],
    ['interrupted', { currentTime: 7 }],
    ['failed', { error: 'Cannot Open' }],
  ])('ends as %s on %j and releases the player', (expectedReason, status) => {
    const { listener, nativePlayer } = playFile();
    nativePlayer.emitStatus({});
    nativePlayer.emitStatus({ playing: true });

    nativePlayer.emitStatus(status);

    expect(listener.onEnd.mock.calls).toEqual([[expectedReason]]);
    expect(nativePlayer.isReleased).toBe(true);
  });

  it('reports the output after a route change', () => {
    const outputs = [];
    expoAudioPlayer.subscribeToRoute(() => outputs.push(expoAudioPlayer.isSpeakerOutput()));

    audioHardware.isSpeakerOutput = false;
    audioHardware.events.emit('onRouteChange');

    expect(outputs).toEqual([false]);
  });
});
