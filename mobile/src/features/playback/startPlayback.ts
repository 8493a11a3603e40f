import { renderPlaybackWav, type PcmAudio } from '@thrum/core/audio';
import { logError } from '@/services/diagnostics/log';
import { TEMPORARY_DIRECTORY, type FileStore } from '@/services/files/FileStore';
import type { AudioPlayer } from '@/services/player/AudioPlayer';

export type PlaybackOutcome =
  | { reason: 'finished' | 'interrupted' }
  /** The limited render no longer fits the output; the caller starts again. */
  | { reason: 'headphonesConnected' }
  | { reason: 'failed'; error?: unknown };

interface PlaybackOptions {
  player: AudioPlayer;
  files: FileStore;
  loadAudio(): Promise<PcmAudio>;
  gain: number;
  startSec: number;
  onStart(isSpeakerOutput: boolean): void;
  onProgress(positionSec: number): void;
  /** Called at most once, and not after the caller's own stop. */
  onEnd(outcome: PlaybackOutcome): void;
}

let interruptActivePlayback: (() => void) | null = null;
let renderCount = 0;

/**
 * Renders the audio at gain for the current output and plays it, interrupting any other playback.
 * Returns the function that stops it.
 */
export function startPlayback(options: PlaybackOptions): () => void {
  const { player, files, gain, startSec, onProgress } = options;
  const renderPath = `${TEMPORARY_DIRECTORY}/playback-${++renderCount}.wav`;
  const cleanups: (() => void)[] = [];
  let isStopped = false;

  function stopPlayback(): void {
    if (isStopped) return;
    isStopped = true;
    interruptActivePlayback = null;
    cleanups.forEach((cleanup) => cleanup());
    renderPromise
      .then(() => files.deleteFile(renderPath))
      .catch((error) => logError('delete playback file', error));
  }

  function endPlayback(outcome: PlaybackOutcome): void {
    if (isStopped) return;
    stopPlayback();
    options.onEnd(outcome);
  }

  async function renderAndPlay(): Promise<void> {
    const { samples } = await options.loadAudio();
    if (isStopped) return;
    await player.prepareOutput();
    if (isStopped) return;

    const isSpeakerOutput = player.isSpeakerOutput();
    const handleRouteChange = (): void => {
      if (player.isSpeakerOutput() === isSpeakerOutput) return;
      // A render for headphones must never reach the speaker, so unplugging them pauses.
      endPlayback({ reason: isSpeakerOutput ? 'headphonesConnected' : 'interrupted' });
    };
    cleanups.push(player.subscribeToRoute(handleRouteChange));
    await files.writeBytes(renderPath, renderPlaybackWav(samples, { gain, isSpeakerOutput }));
    const uri = await files.getUri(renderPath);
    if (isStopped) return;

    cleanups.push(
      player.playFile(uri, startSec, { onProgress, onEnd: (reason) => endPlayback({ reason }) }),
    );
    options.onStart(isSpeakerOutput);
  }

  interruptActivePlayback?.();
  interruptActivePlayback = () => endPlayback({ reason: 'interrupted' });
  const renderPromise = renderAndPlay().catch((error) => {
    logError('start playback', error);
    endPlayback({ reason: 'failed', error });
  });
  return stopPlayback;
}
