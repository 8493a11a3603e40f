import { STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import type { Recorder } from '@/features/recording/Recorder';
import type { SampleRingBuffer } from '@/features/recording/SampleRingBuffer';

/** Holds a beat even at 40 bpm. */
const BEAT_WINDOW_LENGTH = 1.6 * STORED_SAMPLE_RATE_HZ;
const MIN_REFERENCE_LENGTH = 3 * BEAT_WINDOW_LENGTH;
const FRAME_LENGTH = STORED_SAMPLE_RATE_HZ / 10;
const QUIET_TO_BEAT_RATIO = 1 / 3;
/** An interval is the pause and the heart sounds. Sinus arrhythmia can double it. */
const HEART_SOUNDS_LENGTH = 2 * FRAME_LENGTH;
const MAX_INTERVAL_RATIO = 2;
const MAX_LIFT_LENGTH = 1.8 * STORED_SAMPLE_RATE_HZ;

/** How the input sounds with the chestpiece on the chest. */
interface ChestContact {
  /** A peak-to-peak amplitude under this holds no heart sound. */
  quietAmplitude: number;
  /** A quiet stretch of this many samples is too long to be a pause between beats. */
  liftLength: number;
}

function getPeakToPeak(samples: Float32Array): number {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] < minimum) minimum = samples[index];
    if (samples[index] > maximum) maximum = samples[index];
  }
  return maximum - minimum;
}

function listAmplitudes(samples: Float32Array, windowLength: number): number[] {
  return Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) =>
    getPeakToPeak(samples.subarray(index * windowLength, (index + 1) * windowLength)),
  );
}

/** Measures takeSamples or, when they are too few, the newest samples of inputBuffer. */
export function measureChestContact(
  inputBuffer: SampleRingBuffer,
  takeSamples: Float32Array = new Float32Array(),
): ChestContact {
  const samples =
    takeSamples.length >= MIN_REFERENCE_LENGTH
      ? takeSamples
      : inputBuffer.readNewestSamples(MIN_REFERENCE_LENGTH);
  const amplitudes = listAmplitudes(samples, BEAT_WINDOW_LENGTH).sort((a, b) => a - b);
  // Noise only raises a window's amplitude, and the lowest window can hold an early lift.
  const beatAmplitude = amplitudes.at(1) ?? amplitudes.at(0) ?? 0;
  const quietAmplitude = QUIET_TO_BEAT_RATIO * beatAmplitude;

  let pauseLength = 0;
  let longestPauseLength = 0;
  for (const amplitude of listAmplitudes(samples, FRAME_LENGTH)) {
    pauseLength = amplitude < quietAmplitude ? pauseLength + FRAME_LENGTH : 0;
    longestPauseLength = Math.max(longestPauseLength, pauseLength);
  }
  const liftLength = MAX_INTERVAL_RATIO * (longestPauseLength + HEART_SOUNDS_LENGTH);
  return { quietAmplitude, liftLength: Math.min(liftLength, MAX_LIFT_LENGTH) };
}

/**
 * Only a drop in level counts as a lift. Losing the heartbeat does not, because panting, barking
 * and rubbing hide it while the chestpiece stays where it was.
 */
export function isChestpieceLifted(inputBuffer: SampleRingBuffer, contact: ChestContact): boolean {
  return getPeakToPeak(inputBuffer.readNewestSamples(contact.liftLength)) <= contact.quietAmplitude;
}

/**
 * For a position with no take to measure. The returned function, called after each buffer, is true
 * once a heartbeat is heard and the input has been off the chest since the detector was created.
 */
export function createPlacementDetector({ inputBuffer, getState }: Recorder): () => boolean {
  let minAmplitude = Infinity;
  return () => {
    if (inputBuffer.endIndex < MAX_LIFT_LENGTH) return false;
    const amplitude = getPeakToPeak(inputBuffer.readNewestSamples(MAX_LIFT_LENGTH));
    minAmplitude = Math.min(minAmplitude, amplitude);
    const hasHeartbeat = getState().heartRateBpm !== null;
    return hasHeartbeat && minAmplitude <= measureChestContact(inputBuffer).quietAmplitude;
  };
}
