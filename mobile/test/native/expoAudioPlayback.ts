import { EventEmitter } from 'node:events';
import { audioHardware } from './audioHardware';

/** Like the native player, it throws when it is used after release(). */
class NativePlayer {
  isLoaded = false;
  isReleased = false;
  readonly seekTo = jest.fn(async () => this.assertNotReleased());
  readonly play = jest.fn(() => this.assertNotReleased());
  private readonly events = new EventEmitter();

  addListener(eventName: string, listener: (status: object) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  release() {
    this.isReleased = true;
  }

  emitStatus(fields: { playing?: boolean }) {
    this.events.emit('playbackStatusUpdate', {
      isLoaded: true,
      currentTime: 0,
      duration: 15,
      timeControlStatus: fields.playing ? 'playing' : 'paused',
      ...fields,
    });
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

export const createAudioPlayer = jest.fn(() => new NativePlayer());

export async function setAudioModeAsync() {
  audioHardware.category = 'playback';
}
