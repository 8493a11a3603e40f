import {
  concatenateSamples,
  LiveProcessor,
  STORED_SAMPLE_RATE_HZ,
  type AudioSettings,
  type SignalQuality,
} from '@thrum/core/audio';
import { isSameValue } from '@thrum/core/sync';
import { ListenerSet } from '@/services/ListenerSet';
import type {
  Stethoscope,
  StethoscopeBuffer,
  StreamEndReason,
} from '@/services/stethoscope/Stethoscope';
import type { Interruption } from './interruptions';
import { SampleRingBuffer } from './SampleRingBuffer';

const TRACE_CAPACITY_SEC = 6;

interface RecorderState {
  /** Null while no audio is arriving. */
  quality: SignalQuality | null;
  /** Why the last stream ended unexpectedly; null once a new one starts. */
  streamEndReason: StreamEndReason | null;
  /** Whole seconds in the current or last capture. */
  elapsedSec: number;
}

interface Capture {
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
  readonly traceBuffer = new SampleRingBuffer(TRACE_CAPACITY_SEC * STORED_SAMPLE_RATE_HZ);
  private readonly stethoscope: Stethoscope;
  private readonly listeners = new ListenerSet();
  private settings: AudioSettings;
  private state: RecorderState = { quality: null, streamEndReason: null, elapsedSec: 0 };
  private isMonitoring = false;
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
    if (!this.isMonitoring || this.stopStream) return;
    this.stopStream = this.stethoscope.startStream({
      onBuffer: (buffer) => this.handleBuffer(buffer),
      onEnd: (reason) => this.closeStream(reason),
    });
    this.updateState({ streamEndReason: null });
  }

  /** A capture in progress resolves with the audio so far. */
  stopMonitoring(): void {
    this.isMonitoring = false;
    if (!this.stopStream) return;
    this.stopStream();
    this.closeStream(null);
  }

  /** Resolves after exactly lengthSec of audio, on stopCapture, or when the stream ends. */
  captureAudio(lengthSec: number): Promise<Capture> {
    if (this.capture) throw new Error('captureAudio was called during a capture');
    if (!this.stopStream) return Promise.resolve({ samples: new Float32Array() });

    this.updateState({ elapsedSec: 0 });
    const maxSampleCount = lengthSec * STORED_SAMPLE_RATE_HZ;
    return new Promise((resolve) => {
      this.capture = { chunks: [], sampleCount: 0, maxSampleCount, resolve };
    });
  }

  stopCapture(interruption?: Interruption): void {
    if (!this.capture) return;
    this.capture.resolve({ samples: concatenateSamples(this.capture.chunks), interruption });
    this.capture = null;
  }

  private closeStream(streamEndReason: StreamEndReason | null): void {
    this.stopStream = null;
    this.processor = null;
    // The connection state can change, and end monitoring, before the stream reports its end.
    const isConnected = this.stethoscope.getState().status === 'connected';
    this.stopCapture(streamEndReason ?? (isConnected ? 'background' : 'disconnected'));
    this.updateState({ quality: null, streamEndReason });
  }

  private handleBuffer({ samples, sampleRateHz }: StethoscopeBuffer): void {
    this.processor ??= new LiveProcessor(sampleRateHz);
    const { storedSamples, displaySamples, quality } = this.processor.processBuffer(
      samples,
      this.settings,
    );
    this.traceBuffer.writeSamples(displaySamples);

    const { capture } = this;
    if (!capture) return this.updateState({ quality });
    const chunk = storedSamples.slice(0, capture.maxSampleCount - capture.sampleCount);
    capture.chunks.push(chunk);
    capture.sampleCount += chunk.length;
    if (capture.sampleCount === capture.maxSampleCount) this.stopCapture();
    this.updateState({
      quality,
      elapsedSec: Math.floor(capture.sampleCount / STORED_SAMPLE_RATE_HZ),
    });
  }

  private updateState(changes: Partial<RecorderState>): void {
    const nextState = { ...this.state, ...changes };
    if (!isSameValue(nextState, this.state)) this.state = nextState;
    this.listeners.notifyAll();
  }
}
