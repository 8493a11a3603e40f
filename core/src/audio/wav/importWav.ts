import { MAX_GAIN, MIN_GAIN } from '../../records/limits';
import { getListeningGain } from '../gain';
import { createResampler } from '../resampling/resampleAudio';
import {
  concatenateSamples,
  getMean,
  getPeak,
  rescaleInPlace,
  STORED_SAMPLE_RATE_HZ,
} from '../samples';
import { rateChannel, selectHeartChannel } from '../selectHeartChannel';
import { readChannelChunks } from './channels';
import { readWavHeader, type WavHeader } from './readWavHeader';

/** Audio converted between two onProgress calls. */
const STEP_SEC = 0.25;
/** Share of the progress range that resampling takes; the rest is level adjustment. */
const RESAMPLING_PROGRESS_SHARE = 0.97;
/** The peak is moved into this range, where 16-bit storage neither clips nor quantizes coarsely. */
const MIN_STORED_PEAK = 0.25;
const MAX_STORED_PEAK = 0.98;
/** Below the 24-bit quantization step, a peak is rounding error of digital silence. */
const SILENCE_PEAK = 2 ** -23;

type ProgressCallback = (fraction: number) => Promise<void> | void;

interface ImportedAudio {
  /** At STORED_SAMPLE_RATE_HZ. */
  samples: Float32Array;
  /** The integer gain that brings a typical beat closest to the limiter from below. */
  gain: number;
}

async function resampleInSteps(
  header: WavHeader,
  channelIndex: number,
  onProgress: ProgressCallback,
): Promise<Float32Array> {
  const resampler = createResampler(header.sampleRateHz, STORED_SAMPLE_RATE_HZ);
  const stepFrameCount = Math.round(STEP_SEC * header.sampleRateHz);
  const chunks: Float32Array[] = [];
  for (const chunk of readChannelChunks(header, channelIndex, stepFrameCount)) {
    const frameIndex = chunks.length * stepFrameCount;
    await onProgress(
      (RESAMPLING_PROGRESS_SHARE * (channelIndex + frameIndex / header.frameCount)) /
        header.channelCount,
    );
    chunks.push(resampler.processChunk(chunk));
  }
  return concatenateSamples([...chunks, resampler.flush()]);
}

/** Holds two channels at a time, however many the file has. */
async function resampleHeartChannel(
  header: WavHeader,
  onProgress: ProgressCallback,
): Promise<Float32Array> {
  let bestSamples = await resampleInSteps(header, 0, onProgress);
  if (header.channelCount === 1) return bestSamples;
  const ratings = [rateChannel(bestSamples)];
  for (let channelIndex = 1; channelIndex < header.channelCount; channelIndex++) {
    const samples = await resampleInSteps(header, channelIndex, onProgress);
    ratings.push(rateChannel(samples));
    if (selectHeartChannel(ratings) === channelIndex) bestSamples = samples;
  }
  return bestSamples;
}

/** Removes the DC offset of samples, and moves their peak into the range that 16 bits store well. */
export function normalizeForStorage(samples: Float32Array): void {
  rescaleInPlace(samples, getMean(samples), 1);
  const peak = getPeak(samples);
  const storedPeak = Math.min(Math.max(peak, MIN_STORED_PEAK), MAX_STORED_PEAK);
  rescaleInPlace(samples, 0, peak < SILENCE_PEAK ? 0 : storedPeak / peak);
}

/**
 * Converts a WAV file for storage, in short steps. onProgress receives the completed fraction
 * and is awaited between steps, so it can yield to the event loop. Rejects with AudioInputError.
 */
export async function importWav(
  bytes: Uint8Array,
  onProgress: ProgressCallback,
): Promise<ImportedAudio> {
  const samples = await resampleHeartChannel(readWavHeader(bytes), onProgress);

  await onProgress(RESAMPLING_PROGRESS_SHARE);
  normalizeForStorage(samples);

  await onProgress((RESAMPLING_PROGRESS_SHARE + 1) / 2);
  const gain = Math.floor(getListeningGain(samples));

  await onProgress(1);
  return { samples, gain: Math.min(Math.max(gain, MIN_GAIN), MAX_GAIN) };
}
