import { getPeak } from '@thrum/core/audio';
import type { AudioStream, AudioStreamBuffer } from 'expo-audio';
import { audioRoute } from '../../../modules/audio-route';
import { SampleLossDetector } from './SampleLossDetector';
import type { StethoscopeBuffer, StreamEndReason } from './Stethoscope';

/** How long the system may take to open a Bluetooth audio link. */
export const ROUTE_TIMEOUT_MS = 10_000;
/** How long the first buffer may take once the input is live. */
const START_TIMEOUT_MS = 3000;
const STALL_TIMEOUT_MS = 1000;
/** Buffers that arrive this soon after the route switches can hold audio of the previous input. */
const ROUTE_SETTLING_MS = 150;

export interface CaptureRequest {
  inputId: string;
  signal: AbortSignal;
  /** How long Android keeps the Bluetooth link after an abort, for the next capture. */
  linkHoldMs: number;
  onBuffer(buffer: StethoscopeBuffer): void;
}

export type CaptureEndReason = StreamEndReason | 'aborted';

export function findRouteFault(inputId: string): StreamEndReason | null {
  const { inputs, liveInputId, isInputSilenced } = audioRoute.getRoute();
  if (isInputSilenced || inputs === undefined) return 'interrupted';
  if (!inputs.some(({ id }) => id === inputId)) return 'disconnected';
  return liveInputId === inputId ? null : 'routeChanged';
}

/**
 * Forwards the buffers of a started stream while inputId is the live route, and resolves when
 * that ends. Both platforms fall back to the phone's microphone with no error, so the route is
 * read for every buffer as well as on every route event.
 */
export function monitorStream(
  stream: AudioStream,
  { inputId, signal, onBuffer }: CaptureRequest,
): Promise<CaptureEndReason> {
  return new Promise((resolve) => {
    let liveSinceMs: number | null = null;
    /** Null until the first buffer is forwarded. */
    let sampleRateHz: number | null = null;
    const lossDetector = new SampleLossDetector();
    let timer = setTimeout(handleTimeout, ROUTE_TIMEOUT_MS);
    const subscriptions = [
      stream.addListener('audioStreamBuffer', handleBuffer),
      audioRoute.addListener('onRouteChange', verifyRoute),
      audioRoute.addListener('onInterruption', () => endMonitoring('interrupted')),
    ];
    signal.addEventListener('abort', () => endMonitoring('aborted'));
    if (signal.aborted) endMonitoring('aborted');
    else if (findRouteFault(inputId) === null) restartTimer(START_TIMEOUT_MS);

    function endMonitoring(reason: CaptureEndReason): void {
      clearTimeout(timer);
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      resolve(reason);
    }

    function handleTimeout(): void {
      endMonitoring(findRouteFault(inputId) ?? 'stalled');
    }

    function restartTimer(timeoutMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, timeoutMs);
    }

    function verifyRoute(): void {
      const fault = findRouteFault(inputId);
      if (fault === null && liveSinceMs === null) restartTimer(START_TIMEOUT_MS);
      liveSinceMs = fault === null ? (liveSinceMs ?? Date.now()) : null;
      const isStillSwitching = fault === 'routeChanged' && sampleRateHz === null;
      if (fault !== null && !isStillSwitching) endMonitoring(fault);
    }

    function handleBuffer({ data, sampleRate }: AudioStreamBuffer): void {
      verifyRoute();
      if (liveSinceMs === null) return;
      if (sampleRateHz === null && Date.now() - liveSinceMs < ROUTE_SETTLING_MS) return;
      sampleRateHz ??= sampleRate;
      if (sampleRate !== sampleRateHz) return endMonitoring('routeChanged');
      restartTimer(STALL_TIMEOUT_MS);
      const samples = new Float32Array(data);
      if (lossDetector.detectLoss(samples.length / sampleRate)) return endMonitoring('samplesLost');
      onBuffer({ samples, sampleRateHz, level: getPeak(samples) });
    }
  });
}
