export type PlaybackEndReason =
  | 'finished'
  /** The system paused playback: a call, unplugged headphones or a move to the background. */
  | 'interrupted'
  | 'failed';

export interface PlayerListener {
  /** Called about every 100 ms while audio plays. */
  onProgress(positionSec: number): void;
  /** Called at most once, and not after the caller's own stop. */
  onEnd(reason: PlaybackEndReason): void;
}

export interface AudioPlayer {
  /** Configures the audio session for playback. isSpeakerOutput is valid only afterwards. */
  prepareOutput(): Promise<void>;
  isSpeakerOutput(): boolean;
  /** Calls listener on every route change. Returns the function that removes it. */
  subscribeToRoute(listener: () => void): () => void;
  /** Returns the function that stops playback. */
  playFile(uri: string, startSec: number, listener: PlayerListener): () => void;
}
