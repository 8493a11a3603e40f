import { filterRecording } from './filterRecording';
import { applyGain, getListeningGain } from './gain';
import { doubleSampleRate } from './resampling/halfBand';
import { rescaleInPlace, STORED_SAMPLE_RATE_HZ } from './samples';
import { encodeWav } from './wav/encodeWav';

/** -6 dBFS; a phone's speaker distorts on full-scale low frequencies. */
const SPEAKER_CEILING = 0.5;
/** 60 dB; more would raise the last bit of a silent recording to an audible level. */
const MAX_LISTENING_GAIN = 1000;

interface PlaybackOptions {
  gain: number;
  isSpeakerOutput: boolean;
}

/** Renders filterRecording's output as a WAV file at 8000 Hz, the lowest rate that phones play. */
export function renderPlaybackWav(
  filteredSamples: Float32Array,
  { gain, isSpeakerOutput }: PlaybackOptions,
): Uint8Array<ArrayBuffer> {
  const samples = applyGain(doubleSampleRate(filteredSamples), gain);
  if (isSpeakerOutput) rescaleInPlace(samples, 0, SPEAKER_CEILING);
  return encodeWav({ samples, sampleRateHz: 2 * STORED_SAMPLE_RATE_HZ });
}

/** Renders stored audio for another player: amplified, with only rumble below 25 Hz removed. */
export function renderListeningWav(storedSamples: Float32Array): Uint8Array<ArrayBuffer> {
  const samples = filterRecording(storedSamples, { filterMode: 'wide', noiseCancel: false });
  rescaleInPlace(samples, 0, Math.min(getListeningGain(samples), MAX_LISTENING_GAIN));
  return renderPlaybackWav(samples, { gain: 1, isSpeakerOutput: false });
}
