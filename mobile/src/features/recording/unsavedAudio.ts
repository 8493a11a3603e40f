import { encodeWav, extractWaveformPeaks, STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import { MAX_INPUT_NAME_LENGTH } from '@thrum/core/records';
import type { CapturedAudio } from '@/services/database/Repositories';
import type { Interruption } from './interruptions';
import type { CaptureSettings } from './useCaptureSettings';

export interface UnsavedAudio {
  /** Unprocessed, at STORED_SAMPLE_RATE_HZ. */
  samples: Float32Array;
  settings: Omit<CaptureSettings, 'lengthSec'>;
  inputName: string;
  interruption?: Interruption;
}

export function encodeAudio({ samples, settings, inputName }: UnsavedAudio): CapturedAudio {
  const { site, gain, filterMode, noiseCancel } = settings;
  return {
    wavBytes: encodeWav({ samples, sampleRateHz: STORED_SAMPLE_RATE_HZ }),
    fields: {
      site,
      gain,
      filterMode,
      noiseCancel,
      durationSec: samples.length / STORED_SAMPLE_RATE_HZ,
      sampleRate: STORED_SAMPLE_RATE_HZ,
      inputName: inputName.slice(0, MAX_INPUT_NAME_LENGTH),
      ...extractWaveformPeaks(samples),
    },
  };
}
