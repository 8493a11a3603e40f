import { ListenerSet } from '@/services/ListenerSet';
import type { AudioPlayer, PlayerListener } from '@/services/player/AudioPlayer';

interface FakePlayback {
  uri: string;
  startSec: number;
  listener: PlayerListener;
}

/** Plays nothing. A test reports progress and the end through activePlayback.listener. */
export class FakePlayer implements AudioPlayer {
  activePlayback: FakePlayback | null = null;
  private hasHeadphones = false;
  private readonly routeListeners = new ListenerSet();

  async prepareOutput(): Promise<void> {}

  isSpeakerOutput(): boolean {
    return !this.hasHeadphones;
  }

  subscribeToRoute(listener: () => void): () => void {
    return this.routeListeners.subscribe(listener);
  }

  playFile(uri: string, startSec: number, listener: PlayerListener): () => void {
    if (this.activePlayback) throw new Error(`${this.activePlayback.uri} is still playing`);
    this.activePlayback = { uri, startSec, listener };
    return () => {
      this.activePlayback = null;
    };
  }

  setHeadphonesConnected(hasHeadphones: boolean): void {
    this.hasHeadphones = hasHeadphones;
    this.routeListeners.notifyAll();
  }
}
