import { Mutex } from 'async-mutex';
import { AudioModule } from 'expo-audio';
import { audioRoute } from '../../../modules/audio-route';
import { waitForMs } from '../waitForMs';
import { monitorStream, type CaptureEndReason, type CaptureRequest } from './monitorStream';

/** The rate of wideband Bluetooth audio. The system may deliver another one. */
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'float32' };
/** On iOS, expo-audio deactivates the session 100 ms after stop(), even under a newer stream. */
const RESTART_DELAY_MS = 250;

/** Runs captures one after another, each on a new native stream. */
export class InputCapture {
  private readonly mutex = new Mutex();
  private restartDelay = Promise.resolve();

  /** Resolves when the capture has ended and the input is released; never rejects. */
  captureAudio(request: CaptureRequest): Promise<CaptureEndReason> {
    return this.mutex.runExclusive(() => this.runWithRetry(request)).catch(() => 'failed');
  }

  /** The iOS audio engine stops with no event when the route switches just after it starts. */
  private async runWithRetry(request: CaptureRequest): Promise<CaptureEndReason> {
    let hasDeliveredAudio = false;
    const reason = await this.runAttempt({
      ...request,
      onBuffer: (buffer) => {
        hasDeliveredAudio = true;
        request.onBuffer(buffer);
      },
    });
    const isStartTimeout =
      !hasDeliveredAudio && (reason === 'stalled' || reason === 'routeChanged');
    return isStartTimeout ? this.runAttempt(request) : reason;
  }

  private async runAttempt(request: CaptureRequest): Promise<CaptureEndReason> {
    await this.restartDelay;
    if (request.signal.aborted) return 'aborted';
    if (!(await audioRoute.selectInput(request.inputId))) return 'disconnected';
    return this.runStream(request).finally(() => audioRoute.releaseInput());
  }

  private async runStream(request: CaptureRequest): Promise<CaptureEndReason> {
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    try {
      await stream.start();
      return await monitorStream(stream, request);
    } finally {
      stream.stop();
      stream.release();
      this.restartDelay = waitForMs(RESTART_DELAY_MS);
    }
  }
}
