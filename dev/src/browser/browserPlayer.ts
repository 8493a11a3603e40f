import type { AudioPlayer, PlaybackEndReason, PlayerListener } from '@/services/player/AudioPlayer';

const PROGRESS_INTERVAL_MS = 100;

function playFile(uri: string, startSec: number, listener: PlayerListener): () => void {
  const audio = new Audio(uri);
  const timer = setInterval(() => listener.onProgress(audio.currentTime), PROGRESS_INTERVAL_MS);
  let isStopped = false;

  function stopPlayback(): void {
    isStopped = true;
    clearInterval(timer);
    audio.pause();
  }

  function endPlayback(reason: PlaybackEndReason): void {
    if (isStopped) return;
    stopPlayback();
    listener.onEnd(reason);
  }

  audio.currentTime = startSec;
  audio.addEventListener('pause', () => endPlayback(audio.ended ? 'finished' : 'interrupted'));
  audio.play().catch(() => endPlayback('failed'));
  return stopPlayback;
}

/** A browser does not report its output device, so the output counts as a speaker. */
export const browserPlayer: AudioPlayer = {
  prepareOutput: async () => {},
  isSpeakerOutput: () => true,
  subscribeToRoute: () => () => {},
  playFile,
};
