import { Mutex } from 'async-mutex';
import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';
import { logError, logEvent } from '../diagnostics/log';
import { waitForMs } from '../waitForMs';
import { InputLink } from './InputLink';
import {
  findRouteFault,
  monitorStream,
  ROUTE_TIMEOUT_MS,
  type CaptureEndReason,
  type CaptureRequest,
} from './monitorStream';

/** The rate of wideband Bluetooth audio. The system may deliver another one. */
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };
/** On iOS, expo-audio deactivates the session 100 ms after stop(), even under a newer stream. */
const DEACTIVATION_DELAY_MS = 250;
const ROUTE_POLL_INTERVAL_MS = 50;

/** Resolves to null once inputId is the live route, or to the reason why it is not. */
async function waitForRoute({ inputId, signal }: CaptureRequest): Promise<CaptureEndReason | null> {
  const deadlineMs = Date.now() + ROUTE_TIMEOUT_MS;
  while (!signal.aborted) {
    const fault = findRouteFault(inputId);
    if (fault !== 'routeChanged' || Date.now() >= deadlineMs) return fault;
    await waitForMs(ROUTE_POLL_INTERVAL_MS);
  }
  return 'aborted';
}

/** Runs captures one after another, each on a new native stream. */
export class InputCapture {
  private readonly mutex = new Mutex();
  private readonly link = new InputLink();
  private deactivation = Promise.resolve();

  /** Resolves when the capture has ended; never rejects. */
  captureAudio(request: CaptureRequest): Promise<CaptureEndReason> {
    return this.mutex.runExclusive(async () => {
      const reason = await this.runWithRetry(request);
      if (reason !== 'aborted') logEvent('capture ended', { reason });
      await this.link.releaseLink(reason === 'aborted' ? request.linkHoldMs : 0);
      return reason;
    });
  }

  /** Resolves once the captures requested so far have ended and the session is inactive. */
  waitUntilInactive(): Promise<void> {
    return this.mutex.runExclusive(() => this.deactivation);
  }

  /** When the input's format changes as the iOS audio engine starts, it throws or stops silently. */
  private async runWithRetry(request: CaptureRequest): Promise<CaptureEndReason> {
    let hasDeliveredAudio = false;
    const reason = await this.runAttempt({
      ...request,
      onBuffer: (buffer) => {
        hasDeliveredAudio = true;
        request.onBuffer(buffer);
      },
    });
    const isStartFailure = !hasDeliveredAudio && (reason === 'stalled' || reason === 'failed');
    return isStartFailure ? this.runAttempt(request) : reason;
  }

  private async runAttempt(request: CaptureRequest): Promise<CaptureEndReason> {
    await this.deactivation;
    if (request.signal.aborted) return 'aborted';
    try {
      const isAccepted = await this.link.openLink(request.inputId, STREAM_OPTIONS.sampleRate);
      if (!isAccepted) return 'disconnected';
      // iOS reads the input's format as the stream starts. Android has no route without a stream.
      const fault = Platform.OS === 'ios' ? await waitForRoute(request) : null;
      return fault ?? (await this.runStream(request));
    } catch (error) {
      logError('start capture', error);
      return 'failed';
    }
  }

  private async runStream(request: CaptureRequest): Promise<CaptureEndReason> {
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    try {
      await stream.start();
      return await monitorStream(stream, request);
    } finally {
      stream.stop();
      stream.release();
      this.deactivation = waitForMs(DEACTIVATION_DELAY_MS);
    }
  }
}
