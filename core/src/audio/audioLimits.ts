import {
  MAX_AUDIO_SEC,
  MAX_IMPORT_BYTES,
  MAX_SAMPLE_RATE_HZ,
  MIN_ANALYSIS_SEC,
  MIN_SAMPLE_RATE_HZ,
} from '../records/limits';
import { AudioInputError } from './AudioInputError';

const BYTES_PER_MIB = 1024 * 1024;

/** Rounds up, so that a value past a limit never prints as the limit. */
function roundUpToTenth(value: number): number {
  return Math.ceil(value * 10) / 10;
}

export function assertImportSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new AudioInputError(
    'file_too_large',
    `This file is ${roundUpToTenth(byteCount / BYTES_PER_MIB)} MB. The limit is ${MAX_IMPORT_BYTES / BYTES_PER_MIB} MB.`,
  );
}

export function assertSampleRate(sampleRateHz: number): void {
  if (!(sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ)) {
    throw new AudioInputError(
      'sample_rate_out_of_range',
      `This recording’s sample rate is ${sampleRateHz} Hz. It must be between ${MIN_SAMPLE_RATE_HZ} and ${MAX_SAMPLE_RATE_HZ} Hz.`,
    );
  }
}

export function assertAudioLimits(sampleRateHz: number, frameCount: number): void {
  assertSampleRate(sampleRateHz);
  const durationSec = frameCount / sampleRateHz;
  if (frameCount === 0) throw new AudioInputError('empty_audio', 'This WAV file holds no audio.');
  if (durationSec > MAX_AUDIO_SEC) {
    throw new AudioInputError(
      'audio_too_long',
      `This recording is ${roundUpToTenth(durationSec)} seconds long. The limit is ${MAX_AUDIO_SEC} seconds.`,
    );
  }
}

export function assertAnalyzableDuration(durationSec: number): void {
  if (durationSec >= MIN_ANALYSIS_SEC) return;
  throw new AudioInputError(
    'audio_too_short',
    `This recording is ${Math.floor(durationSec * 10) / 10} seconds long. Record at least ${MIN_ANALYSIS_SEC} seconds.`,
  );
}
