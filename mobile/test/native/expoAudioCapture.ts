import { synthesizeHeartbeat } from '../../../dev/src/heartbeat';
import { audioHardware, BUILT_IN_INPUT } from './audioHardware';

/** Every sample from the phone's microphone, so that a test can recognize one. */
export const BUILT_IN_SAMPLE_VALUE = 0.5;
export const SIMULATED_HEART_RATE_BPM = 120;

const BUFFER_MS = 100;
const BEAT_INTERVAL_SEC = 60 / SIMULATED_HEART_RATE_BPM;
const SESSION_DEACTIVATION_DELAY_MS = 100;

const beatsBySampleRate = new Map<number, Float32Array>();

function getBeatSamples(sampleRateHz: number) {
  const samples =
    beatsBySampleRate.get(sampleRateHz) ??
    synthesizeHeartbeat({ preset: 'normal', durationSec: BEAT_INTERVAL_SEC, sampleRateHz }).samples;
  beatsBySampleRate.set(sampleRateHz, samples);
  return samples;
}

/** Like the native stream, it reports neither its input nor an interruption. */
class AudioStream {
  private readonly listeners = new Set<(buffer: object) => void>();
  private readonly queuedBuffers: object[] = [];
  private timer: ReturnType<typeof setInterval> | null = null;
  private bufferIndex = 0;
  private isSessionActive = true;
  private previousInput = audioHardware.getLiveInput();

  addListener(_eventName: 'audioStreamBuffer', listener: (buffer: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async start() {
    if (audioHardware.microphoneStatus !== 'granted') {
      throw new Error('Recording permission has not been granted');
    }
    if (process.env.EXPO_OS === 'ios') {
      const { selectedInputId, routedInputId } = audioHardware;
      if (selectedInputId !== routedInputId || audioHardware.staleFormatCount-- > 0) {
        throw new Error('Failed to create tap due to format mismatch');
      }
    }
    audioHardware.runningStreamCount++;
    audioHardware.events.on('sessionDeactivation', this.handleSessionDeactivation);
    this.timer = setInterval(() => this.emitBuffer(), BUFFER_MS);
  }

  stop() {
    if (this.timer === null) return;
    clearInterval(this.timer);
    this.timer = null;
    audioHardware.runningStreamCount--;
    audioHardware.events.off('sessionDeactivation', this.handleSessionDeactivation);
    if (process.env.EXPO_OS !== 'ios') return;
    setTimeout(() => {
      audioHardware.isSessionActive = false;
      audioHardware.events.emit('sessionDeactivation');
    }, SESSION_DEACTIVATION_DELAY_MS);
  }

  release() {
    this.listeners.clear();
  }

  private readonly handleSessionDeactivation = () => {
    this.isSessionActive = false;
  };

  private emitBuffer() {
    const { sampleRateHz, isStalled, isInCall, lostBufferInterval } = audioHardware;
    if (isStalled || !this.isSessionActive) return;
    const beatSamples = getBeatSamples(sampleRateHz);
    const bufferLength = (sampleRateHz * BUFFER_MS) / 1000;
    const offset = (this.bufferIndex++ * bufferLength) % beatSamples.length;
    const samples = beatSamples.slice(offset, offset + bufferLength);
    const input = audioHardware.getLiveInput();
    // A buffer that spans a route switch starts with audio from the previous input.
    if (this.previousInput === BUILT_IN_INPUT) samples[0] = BUILT_IN_SAMPLE_VALUE;
    if (input === BUILT_IN_INPUT) samples.fill(BUILT_IN_SAMPLE_VALUE);
    this.previousInput = input;
    if (isInCall) samples.fill(0);
    if (lostBufferInterval !== null && this.bufferIndex % lostBufferInterval === 0) return;
    this.queuedBuffers.push({ data: samples.buffer, sampleRate: sampleRateHz, channels: 1 });
    if (audioHardware.isDeliveryDelayed) return;
    for (const buffer of this.queuedBuffers.splice(0)) {
      for (const listener of this.listeners) listener(buffer);
    }
  }
}

export const AudioModule = { AudioStream };

export async function getRecordingPermissionsAsync() {
  return { status: audioHardware.microphoneStatus, canAskAgain: audioHardware.canAskAgain };
}

export function requestRecordingPermissionsAsync() {
  if (audioHardware.microphoneStatus === 'undetermined') {
    audioHardware.microphoneStatus = audioHardware.microphoneResponse;
  }
  return getRecordingPermissionsAsync();
}
