import { concatenateSamples, getMean, rescaleInPlace, type PcmAudio } from '../samples';
import { findHeartChannel, readChannel, readChannelChunks } from './channels';
import { readWavHeader, type WavHeader } from './readWavHeader';
import { createResampler } from '../resampling/resampleAudio';

/**
 * Returns the channel with the heartbeat, at the file's sample rate and level, without its DC offset.
 * Throws only AudioInputError.
 */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  const header = readWavHeader(bytes);
  const samples = readChannel(header, findHeartChannel(header), 0, header.frameCount);
  rescaleInPlace(samples, getMean(samples), 1);
  return { samples, sampleRateHz: header.sampleRateHz };
}

/** V8 collects by object count, so larger chunks leave up to 64 MB of unreachable buffers. */
const CHUNK_FRAME_COUNT = 512;

/** Equals resampleAudio after decodeWav, but never holds the audio at the file's sample rate. */
export function decodeWavAtRate(header: WavHeader, outputRateHz: number): Float32Array {
  const channelIndex = findHeartChannel(header);
  let sum = 0;
  for (const chunk of readChannelChunks(header, channelIndex, CHUNK_FRAME_COUNT)) {
    sum += getMean(chunk) * chunk.length;
  }

  const resampler = createResampler(header.sampleRateHz, outputRateHz);
  const outputChunks: Float32Array[] = [];
  for (const chunk of readChannelChunks(header, channelIndex, CHUNK_FRAME_COUNT)) {
    rescaleInPlace(chunk, sum / header.frameCount, 1);
    outputChunks.push(resampler.processChunk(chunk));
  }
  return concatenateSamples([...outputChunks, resampler.flush()]);
}
