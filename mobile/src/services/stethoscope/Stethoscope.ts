import type { PcmAudio } from '@thrum/core/audio';

export interface StethoscopeInput {
  /** Stable across reconnections and app launches. */
  id: string;
  name: string;
  /** builtIn is the phone's own microphone. */
  kind: 'bluetooth' | 'wired' | 'usb' | 'builtIn';
}

export interface StethoscopeState {
  /** connected means that inputId was verified as the live audio route. */
  status: 'disconnected' | 'searching' | 'connected';
  /** The last input that connected. It is kept after a disconnect, for reconnecting. */
  inputId: string | null;
  /** The input that connectInput is verifying; null once it settles. */
  pendingInputId: string | null;
  /** Name of inputId; empty when inputId is null. */
  deviceName: string;
  batteryPct: number | null;
  inputs: readonly StethoscopeInput[];
  /** True while searchInputs() runs, also when status stays connected. */
  isSearching: boolean;
  isBluetoothOff: boolean;
  /** Bluetooth devices that the last search saw and that are not audio inputs. */
  nearbyDeviceNames: readonly string[];
}

export const INITIAL_STETHOSCOPE_STATE: StethoscopeState = {
  status: 'disconnected',
  inputId: null,
  pendingInputId: null,
  deviceName: '',
  batteryPct: null,
  inputs: [],
  isSearching: false,
  isBluetoothOff: false,
  nearbyDeviceNames: [],
};

/** About 100 ms of unprocessed mono audio. sampleRateHz is constant within a stream. */
export interface StethoscopeBuffer extends PcmAudio {
  /** Peak amplitude of samples; 1 is full scale. */
  level: number;
}

export type StreamEndReason =
  /** The input is no longer available, or none was connected. */
  | 'disconnected'
  /** The system moved capture to another input, or changed the sample rate. */
  | 'routeChanged'
  /** A phone call or another app took the input. */
  | 'interrupted'
  /** Buffers stopped arriving. */
  | 'stalled'
  /** Fewer samples arrived than time passed. The last SAMPLE_LOSS_DELAY_SEC can have gaps. */
  | 'samplesLost'
  /** Capture could not start. */
  | 'failed';

export const SAMPLE_LOSS_DELAY_SEC = 2;

export interface StreamListener {
  onBuffer(buffer: StethoscopeBuffer): void;
  /** Called at most once, never from within startStream, and not after the caller's own stop. */
  onEnd(reason: StreamEndReason): void;
}

export interface Stethoscope {
  /** Returns the same object until the state changes. */
  readonly getState: () => StethoscopeState;
  /** Returns the function that removes the listener. */
  readonly subscribe: (listener: (state: StethoscopeState) => void) => () => void;
  /**
   * Refreshes state.inputs first, then scans for nearby devices for a few seconds. It connects
   * nothing and never rejects.
   */
  searchInputs(): Promise<void>;
  /**
   * Resolves to whether inputId became the live audio route; never rejects. It needs the
   * microphone permission but no earlier search.
   */
  connectInput(inputId: string): Promise<boolean>;
  /**
   * Delivers audio from the connected input, and never from another one. A new stream ends the
   * previous one as interrupted. Returns the function that stops the stream.
   */
  startStream(listener: StreamListener): () => void;
  /** Resolves once every stream started so far has ended. Until then iOS mutes vibration. */
  waitUntilInactive(): Promise<void>;
}
