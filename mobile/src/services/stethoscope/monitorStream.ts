import { getPeak } from '@thrum/core/audio';
import type { AudioStream, AudioStreamBuffer } from 'expo-audio';
import { audioRoute } from '../../../modules/audio-route';
import type { StethoscopeBuffer, StreamEndReason } from './Stethoscope';

/** Includes the time that the system takes to open a Bluetooth audio link. */
const START_TIMEOUT_MS = 3000;
const STALL_TIMEOUT_MS = 1000;
/** Buffers that arrive this soon after the route switches can hold audio of the previous input. */
const ROUTE_SETTLING_MS = 150;

export interface CaptureRequest {
  inputId: string;
  signal: AbortSignal;
  onBuffer(buffer: StethoscopeBuffer): void;
}

export type CaptureEndReason = StreamEndReason | 'aborted';

function findRouteFault(inputId: string): StreamEndReason | null {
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
    let timer = setTimeout(handleTimeout, START_TIMEOUT_MS);
    const subscriptions = [
      stream.addListener('audioStreamBuffer', handleBuffer),
      audioRoute.addListener('onRouteChange', verifyRoute),
      audioRoute.addListener('onInterruption', () => endMonitoring('interrupted')),
    ];
    signal.addEventListener('abort', () => endMonitoring('aborted'));
    if (signal.aborted) endMonitoring('aborted');

    function endMonitoring(reason: CaptureEndReason): void {
      clearTimeout(timer);
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      resolve(reason);
    }

    function handleTimeout(): void {
      endMonitoring(findRouteFault(inputId) ?? 'stalled');
    }

    function verifyRoute(): void {
      const fault = findRouteFault(inputId);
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
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, STALL_TIMEOUT_MS);
      const samples = new Float32Array(data);
      onBuffer({ samples, sampleRateHz, level: getPeak(samples) });
    }
  });
}
