import { getPeak, STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import type {
  Stethoscope,
  StethoscopeInput,
  StreamEndReason,
  StreamListener,
} from '@/services/stethoscope/Stethoscope';
import { StethoscopeStateStore } from '@/services/stethoscope/StethoscopeStateStore';
import { HeartbeatSynthesizer, type HeartbeatPreset } from '../heartbeat';

/** Recordings store this name, which labels them as simulated on screens and in reports. */
export const FAKE_INPUT: StethoscopeInput = {
  id: 'simulated',
  name: 'Simulated stethoscope',
  kind: 'bluetooth',
};

export const INITIAL_PRESET: HeartbeatPreset = 'moderate';

const BUFFER_MS = 100;
const BUFFER_LENGTH = (STORED_SAMPLE_RATE_HZ * BUFFER_MS) / 1000;
const SEARCH_MS = 600;
const CONNECT_MS = 300;
const BATTERY_PCT = 76;
/** A lifted chestpiece hears only the room, at this fraction of the noise preset. */
const ROOM_NOISE_GAIN = 0.2;

interface FakeStream {
  listener: StreamListener;
  timer?: ReturnType<typeof setInterval>;
}

/** A Bluetooth stethoscope that streams the synthetic heartbeat. */
export class FakeStethoscope implements Stethoscope {
  private readonly store = new StethoscopeStateStore();
  private readonly synthesizer = new HeartbeatSynthesizer();
  private readonly isRealTime: boolean;
  private preset = INITIAL_PRESET;
  private isAvailable = true;
  private isChestpieceLifted = false;
  private stream: FakeStream | null = null;

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  /** With isRealTime false it uses no timers, and audio arrives only through emitAudio. */
  constructor({ isRealTime = true }: { isRealTime?: boolean } = {}) {
    this.isRealTime = isRealTime;
  }

  async searchInputs(): Promise<void> {
    this.store.updateState({ isSearching: true, inputs: this.listInputs() });
    await this.simulateLatency(SEARCH_MS);
    this.store.updateState({ isSearching: false });
  }

  async connectInput(inputId: string): Promise<boolean> {
    if (inputId === this.store.getConnectedInputId()) return true;
    this.endStream('routeChanged');
    this.store.setConnecting(inputId);
    await this.simulateLatency(CONNECT_MS);
    const inputs = this.listInputs();
    const input = inputs.find(({ id }) => id === inputId);
    this.store.updateState({ inputs, batteryPct: input ? BATTERY_PCT : null });
    if (input) this.store.setConnected(input);
    else this.store.setDisconnected();
    return input !== undefined;
  }

  startStream(listener: StreamListener): () => void {
    this.endStream('interrupted');
    const stream: FakeStream = { listener };
    this.stream = stream;
    if (this.store.getConnectedInputId() === null) {
      void Promise.resolve().then(() => this.stream === stream && this.endStream('disconnected'));
    } else if (this.isRealTime) {
      stream.timer = this.startClock();
    }
    return () => this.closeStream(stream);
  }

  async waitUntilInactive(): Promise<void> {}

  setPreset(preset: HeartbeatPreset): void {
    this.preset = preset;
  }

  /** To move the chestpiece, lift it, let some audio pass, and put it back. */
  setChestpieceLifted(isLifted: boolean): void {
    this.isChestpieceLifted = isLifted;
  }

  /** Switches the stethoscope on or off. Switching it on does not reconnect it. */
  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.refreshInputs();
  }

  setBluetoothOff(isBluetoothOff: boolean): void {
    this.store.updateState({ isBluetoothOff });
    this.refreshInputs();
  }

  /** Simulates the system event behind reason, whether or not a stream is running. */
  endStream(reason: StreamEndReason): void {
    const { stream } = this;
    if (stream) this.closeStream(stream);
    if (reason === 'disconnected' || reason === 'routeChanged') this.store.setDisconnected();
    stream?.listener.onEnd(reason);
  }

  /** Delivers durationSec of audio at once, or less if the stream stops first. */
  emitAudio(durationSec: number): void {
    const { stream } = this;
    const bufferCount = Math.round((1000 * durationSec) / BUFFER_MS);
    for (let index = 0; index < bufferCount && stream && this.stream === stream; index++) {
      const samples = this.generateBuffer();
      const level = getPeak(samples);
      stream.listener.onBuffer({ samples, sampleRateHz: STORED_SAMPLE_RATE_HZ, level });
    }
  }

  private generateBuffer(): Float32Array {
    if (!this.isChestpieceLifted)
      return this.synthesizer.generateSamples(BUFFER_LENGTH, this.preset);
    const noise = this.synthesizer.generateSamples(BUFFER_LENGTH, 'noise');
    return noise.map((sample) => ROOM_NOISE_GAIN * sample);
  }

  /** Follows the monotonic clock, so that a late timer does not slow the audio down. */
  private startClock(): ReturnType<typeof setInterval> {
    let emittedUntilMs = performance.now();
    return setInterval(() => {
      const dueMs = BUFFER_MS * Math.round((performance.now() - emittedUntilMs) / BUFFER_MS);
      emittedUntilMs += dueMs;
      this.emitAudio(dueMs / 1000);
    }, BUFFER_MS);
  }

  private closeStream(stream: FakeStream): void {
    clearInterval(stream.timer);
    if (this.stream === stream) this.stream = null;
  }

  private listInputs(): StethoscopeInput[] {
    return this.isAvailable && !this.getState().isBluetoothOff ? [FAKE_INPUT] : [];
  }

  private refreshInputs(): void {
    const inputs = this.listInputs();
    if (inputs.length === 0) this.endStream('disconnected');
    this.store.updateState({ inputs });
  }

  private async simulateLatency(durationMs: number): Promise<void> {
    if (this.isRealTime) await new Promise((resolve) => setTimeout(resolve, durationMs));
  }
}
