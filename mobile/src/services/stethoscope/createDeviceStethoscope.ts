import { audioRoute, type AudioInput } from '../../../modules/audio-route';
import { logError } from '../diagnostics/log';
import { devicePermissions } from '../permissions/devicePermissions';
import { BluetoothScanner } from './BluetoothScanner';
import { InputCapture } from './InputCapture';
import type { CaptureEndReason } from './monitorStream';
import type { Stethoscope, StreamListener } from './Stethoscope';
import { StethoscopeStateStore } from './StethoscopeStateStore';

/** Android names these inputs after the phone's model or a driver. */
const FIXED_INPUT_NAMES: Partial<Record<AudioInput['kind'], string>> = {
  builtIn: 'Phone microphone',
  wired: 'Wired input',
};

/** Long enough to go from the Stethoscope screen to a live trace. */
const VERIFICATION_LINK_HOLD_MS = 10_000;
/** Long enough for the pause between two sites, and over before the user starts playback. */
const STREAM_LINK_HOLD_MS = 1500;

class DeviceStethoscope implements Stethoscope {
  private readonly store = new StethoscopeStateStore();
  private readonly capture = new InputCapture();
  private readonly scanner = new BluetoothScanner(devicePermissions, (isBluetoothOff) => {
    this.store.updateState({ isBluetoothOff });
    this.refreshInputs();
  });
  /** Aborts the latest capture, whether it serves connectInput or startStream. */
  private controller = new AbortController();
  private latestVerification = Promise.resolve(false);

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor() {
    audioRoute.addListener('onRouteChange', () => this.refreshInputs());
  }

  async searchInputs(): Promise<void> {
    this.store.updateState({ isSearching: true });
    // iOS can refuse to configure the session during a call; the list then stays as it was.
    await audioRoute.listInputs().then(
      (inputs) => this.refreshInputs(inputs),
      (error) => logError('list inputs', error),
    );
    void this.refreshBattery();
    const nearbyNames = await this.scanner.listNearbyNames();
    this.refreshInputs();
    const inputNames = this.getState().inputs.map(({ name }) => name);
    const nearbyDeviceNames = nearbyNames.filter((name) => !inputNames.includes(name));
    this.store.updateState({ isSearching: false, nearbyDeviceNames });
  }

  async connectInput(inputId: string): Promise<boolean> {
    if (inputId === this.store.getConnectedInputId()) return true;
    if (inputId !== this.getState().pendingInputId) {
      this.latestVerification = this.verifyInput(inputId);
    }
    return this.latestVerification;
  }

  startStream(listener: StreamListener): () => void {
    const inputId = this.store.getConnectedInputId();
    // Without a connection there is nothing to replace, and a pending connectInput must continue.
    const controller = inputId === null ? new AbortController() : this.replaceController();
    let isStoppedByCaller = false;
    void this.runStream(inputId, controller.signal, listener).then((reason) => {
      if (!isStoppedByCaller) listener.onEnd(reason === 'aborted' ? 'interrupted' : reason);
    });
    return () => {
      isStoppedByCaller = true;
      controller.abort();
    };
  }

  waitUntilInactive(): Promise<void> {
    return this.capture.waitUntilInactive();
  }

  private async runStream(
    inputId: string | null,
    signal: AbortSignal,
    listener: StreamListener,
  ): Promise<CaptureEndReason> {
    if (inputId === null) return 'disconnected';
    const reason = await this.capture.captureAudio({
      inputId,
      signal,
      linkHoldMs: STREAM_LINK_HOLD_MS,
      onBuffer: (buffer) => listener.onBuffer(buffer),
    });
    const isRouteLost = reason === 'disconnected' || reason === 'routeChanged';
    if (isRouteLost && !signal.aborted) this.store.setDisconnected();
    return reason;
  }

  /** Captures one buffer, because Android reports the live route only during capture. */
  private async verifyInput(inputId: string): Promise<boolean> {
    const controller = this.replaceController();
    this.store.setConnecting(inputId);
    let isVerified = false;
    await this.capture.captureAudio({
      inputId,
      signal: controller.signal,
      linkHoldMs: VERIFICATION_LINK_HOLD_MS,
      onBuffer: () => {
        isVerified = true;
        controller.abort();
      },
    });
    if (controller !== this.controller) return false;
    this.refreshInputs();
    const input = this.getState().inputs.find(({ id }) => id === inputId);
    if (!isVerified || !input) {
      this.store.setDisconnected();
      return false;
    }
    this.store.setConnected(input);
    void this.refreshBattery();
    return true;
  }

  private async refreshBattery(): Promise<void> {
    const input = this.getState().inputs.find(({ id }) => id === this.store.getConnectedInputId());
    if (input?.kind !== 'bluetooth') return;
    const batteryPct = await this.scanner.readBatteryPct(input.name);
    if (input.id === this.store.getConnectedInputId()) this.store.updateState({ batteryPct });
  }

  private refreshInputs(audioInputs = audioRoute.getRoute().inputs): void {
    if (!audioInputs) return;
    const inputs = audioInputs.map(({ id, name, kind }) => ({
      id,
      name: FIXED_INPUT_NAMES[kind] ?? name.trim(),
      kind,
    }));
    const inputId = this.store.getConnectedInputId();
    if (inputId !== null && !inputs.some(({ id }) => id === inputId)) this.store.setDisconnected();
    this.store.updateState({ inputs });
  }

  private replaceController(): AbortController {
    this.controller.abort();
    this.controller = new AbortController();
    return this.controller;
  }
}

export function createDeviceStethoscope(): Stethoscope {
  return new DeviceStethoscope();
}
