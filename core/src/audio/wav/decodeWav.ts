import { getMean, rescaleInPlace, type PcmAudio } from '../samples';
import { findHeartChannel, readChannel } from './channels';
import { readWavHeader } from './readWavHeader';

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
