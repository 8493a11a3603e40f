import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { audioRoute } from '../../../modules/audio-route';
import { logError } from '../diagnostics/log';
import type { AudioPlayer, PlaybackEndReason, PlayerListener } from './AudioPlayer';

const PROGRESS_INTERVAL_MS = 100;

function playFile(uri: string, startSec: number, listener: PlayerListener): () => void {
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  let phase: 'loading' | 'starting' | 'playing' | 'stopped' = 'loading';

  function stopPlayback(): void {
    if (phase === 'stopped') return;
    phase = 'stopped';
    subscription.remove();
    // pause() would deactivate the iOS session 100 ms later, ending a capture started meanwhile.
    player.release();
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (phase === 'stopped') return;
    stopPlayback();
    listener.onEnd(reason);
  }

  function failPlayback(error: unknown): void {
    logError('play audio', error);
    endPlayback('failed');
  }

  function seekAndPlay(): void {
    phase = 'starting';
    // The tolerances default to infinity on iOS.
    player
      .seekTo(startSec, 0, 0)
      .then(() => {
        if (phase === 'starting') player.play();
      })
      .catch(failPlayback);
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) {
      failPlayback(status.error);
    } else if (status.didJustFinish) {
      endPlayback('finished');
    } else if (phase === 'loading') {
      if (status.isLoaded) seekAndPlay();
    } else if (status.playing) {
      phase = 'playing';
      listener.onProgress(status.currentTime);
    } else if (phase === 'playing' && status.timeControlStatus === 'paused') {
      // At the end of the file, iOS can report the pause before didJustFinish.
      const remainingMs = 1000 * (status.duration - status.currentTime);
      endPlayback(remainingMs < PROGRESS_INTERVAL_MS ? 'finished' : 'interrupted');
    }
  }

  if (player.isLoaded) seekAndPlay();
  return stopPlayback;
}

export const expoAudioPlayer: AudioPlayer = {
  // Only doNotMix makes expo-audio leave the quiet measurement mode that capture sets on iOS.
  prepareOutput: () =>
    setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    }),
  isSpeakerOutput: () => audioRoute.getRoute().isSpeakerOutput,
  subscribeToRoute(listener) {
    const subscription = audioRoute.addListener('onRouteChange', listener);
    return () => subscription.remove();
  },
  playFile,
};
