import {
  concatenateSamples,
  LiveProcessor,
  STORED_SAMPLE_RATE_HZ,
  type AudioSettings,
  type SignalQuality,
} from '@thrum/core/audio';
import { isSameValue } from '@thrum/core/sync';
import { ListenerSet } from '@/services/ListenerSet';
import {
  SAMPLE_LOSS_DELAY_SEC,
  type Stethoscope,
  type StethoscopeBuffer,
  type StreamEndReason,
} from '@/services/stethoscope/Stethoscope';
import type { Interruption } from './interruptions';
import { SampleRingBuffer } from './SampleRingBuffer';

const BUFFER_CAPACITY = 6 * STORED_SAMPLE_RATE_HZ;
const HEART_RATE_STEP_BPM = 5;

export interface RecorderState {
  /** Null while no audio is arriving. */
  quality: SignalQuality | null;
  /** Rounded to HEART_RATE_STEP_BPM; null until a heartbeat is found. */
  heartRateBpm: number | null;
  /** Why the last stream ended unexpectedly; null once a new one starts. */
  streamEndReason: StreamEndReason | null;
  /** Whole seconds in the current or last capture. */
  elapsedSec: number;
}

export interface Capture {
  /** Unprocessed, at STORED_SAMPLE_RATE_HZ; empty when no audio arrived. */
  samples: Float32Array;
  interruption?: Interruption;
}

interface ActiveCapture {
  chunks: Float32Array[];
  sampleCount: number;
  maxSampleCount: number;
  resolve(capture: Capture): void;
}

/** Monitors the stethoscope's stream and captures parts of it. Its state changes at a low rate. */
export class Recorder {
  /** The processed samples, for the live trace. */
  readonly traceBuffer = new SampleRingBuffer(BUFFER_CAPACITY);
  /** The unprocessed samples, without the zeros that a Bluetooth link delivers as it opens. */
  readonly inputBuffer = new SampleRingBuffer(BUFFER_CAPACITY);
  private readonly stethoscope: Stethoscope;
  private readonly listeners = new ListenerSet();
  private settings: AudioSettings;
  private state: RecorderState = {
    quality: null,
    heartRateBpm: null,
    streamEndReason: null,
    elapsedSec: 0,
  };
  private isMonitoring = false;
  private isPaused = false;
  private hasStreamSignal = false;
  private stopStream: (() => void) | null = null;
  private processor: LiveProcessor | null = null;
  private capture: ActiveCapture | null = null;

  constructor(stethoscope: Stethoscope, settings: AudioSettings) {
    this.stethoscope = stethoscope;
    this.settings = settings;
  }

  /** Returns the same object until a field changes. */
  readonly getState = (): RecorderState => this.state;

  /** Calls listener after every buffer and state change. Returns the function that removes it. */
  readonly subscribe = this.listeners.subscribe;

  setSettings(settings: AudioSettings): void {
    this.settings = settings;
  }

  startMonitoring(): void {
    this.isMonitoring = true;
    this.reopenStream();
  }

  /** Replaces a stream that ended unexpectedly. Does nothing after stopMonitoring. */
  reopenStream(): void {
    if (!this.isMonitoring || this.isPaused || this.stopStream) return;
    this.stopStream = this.stethoscope.startStream({
      onBuffer: (buffer) => this.handleBuffer(buffer),
      onEnd: (reason) => this.handleStreamEnd(reason),
    });
    this.publishState({ streamEndReason: null });
  }

  /** A capture in progress resolves with the audio so far. */
  stopMonitoring(): void {
    this.isMonitoring = false;
    this.cancelStream();
  }

  /** Runs task while the input is inactive, so that a vibration plays and is not recorded. */
  async runWithoutInput(task: () => Promise<unknown>): Promise<void> {
    this.isPaused = true;
    this.cancelStream();
    await this.stethoscope.waitUntilInactive();
    await task();
    this.isPaused = false;
    if (this.state.streamEndReason === null) this.reopenStream();
  }

  /** Forgets the beats heard so far, so that the next heart rate comes from new ones. */
  resetHeartbeat(): void {
    this.processor?.resetHeartbeat();
    this.publishState({ heartRateBpm: null });
  }

  /** Resolves after exactly lengthSec of audio, on stopCapture, or when the stream ends. */
  captureAudio(lengthSec: number): Promise<Capture> {
    if (this.capture) throw new Error('captureAudio was called during a capture');
    if (!this.stopStream) return Promise.resolve({ samples: new Float32Array() });

    this.publishState({ elapsedSec: 0 });
    const maxSampleCount = lengthSec * STORED_SAMPLE_RATE_HZ;
    return new Promise((resolve) => {
      this.capture = { chunks: [], sampleCount: 0, maxSampleCount, resolve };
    });
  }

  stopCapture(interruption?: Interruption): void {
    if (!this.capture) return;
    const { chunks, sampleCount, resolve } = this.capture;
    const gapSampleCount =
      interruption === 'samplesLost' ? SAMPLE_LOSS_DELAY_SEC * STORED_SAMPLE_RATE_HZ : 0;
    const samples = concatenateSamples(chunks).subarray(
      0,
      Math.max(0, sampleCount - gapSampleCount),
    );
    this.capture = null;
    resolve({ samples, interruption });
  }

  private cancelStream(): void {
    if (!this.stopStream) return;
    this.stopStream();
    this.closeStream(null);
  }

  private handleStreamEnd(reason: StreamEndReason): void {
    this.closeStream(reason);
    // The input still works after a gap, so nothing needs the user's attention.
    if (reason === 'samplesLost') this.reopenStream();
  }

  private closeStream(streamEndReason: StreamEndReason | null): void {
    this.stopStream = null;
    this.processor = null;
    this.hasStreamSignal = false;
    // The connection state can change, and end monitoring, before the stream reports its end.
    const isConnected = this.stethoscope.getState().status === 'connected';
    this.stopCapture(streamEndReason ?? (isConnected ? 'background' : 'disconnected'));
    this.publishState({ quality: null, heartRateBpm: null, streamEndReason });
  }

  private handleBuffer({ samples, sampleRateHz, level }: StethoscopeBuffer): void {
    this.processor ??= new LiveProcessor(sampleRateHz);
    const output = this.processor.processBuffer(samples, this.settings);
    this.traceBuffer.writeSamples(output.displaySamples);
    this.hasStreamSignal ||= level > 0;
    if (this.hasStreamSignal) this.inputBuffer.writeSamples(output.storedSamples);
    this.appendToCapture(output.storedSamples);
    this.publishState({
      quality: output.quality,
      heartRateBpm:
        output.heartRateBpm &&
        HEART_RATE_STEP_BPM * Math.round(output.heartRateBpm / HEART_RATE_STEP_BPM),
    });
  }

  private appendToCapture(samples: Float32Array): void {
    const { capture } = this;
    if (!capture) return;
    const chunk = samples.slice(0, capture.maxSampleCount - capture.sampleCount);
    capture.chunks.push(chunk);
    capture.sampleCount += chunk.length;
    if (capture.sampleCount === capture.maxSampleCount) this.stopCapture();
    this.mergeState({ elapsedSec: Math.floor(capture.sampleCount / STORED_SAMPLE_RATE_HZ) });
  }

  /** Does not notify the listeners. */
  private mergeState(changes: Partial<RecorderState>): void {
    const nextState = { ...this.state, ...changes };
    if (!isSameValue(nextState, this.state)) this.state = nextState;
  }

  private publishState(changes: Partial<RecorderState>): void {
    this.mergeState(changes);
    this.listeners.notifyAll();
  }
}
