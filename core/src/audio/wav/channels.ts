import { getMean, getRms, rescaleInPlace } from '../samples';
import type { WavHeader } from './readWavHeader';

/** Samples read, over all channels, to compare the channels' levels. */
const CHANNEL_PROBE_SAMPLE_COUNT = 32_768;

/** Reads frameCount samples of one channel, from every frameStep-th frame. */
export function readChannel(
  { data, channelCount, bytesPerSample, isLittleEndian, readSample }: WavHeader,
  channelIndex: number,
  startFrameIndex: number,
  frameCount: number,
  frameStep = 1,
): Float32Array {
  const samples = new Float32Array(frameCount);
  const byteStep = frameStep * channelCount * bytesPerSample;
  let byteOffset = (startFrameIndex * channelCount + channelIndex) * bytesPerSample;
  for (let index = 0; index < frameCount; index++, byteOffset += byteStep) {
    samples[index] = readSample(data, byteOffset, isLittleEndian);
  }
  return samples;
}

export function* readChannelChunks(
  header: WavHeader,
  channelIndex: number,
  chunkFrameCount: number,
): Generator<Float32Array> {
  for (let frameIndex = 0; frameIndex < header.frameCount; frameIndex += chunkFrameCount) {
    const frameCount = Math.min(chunkFrameCount, header.frameCount - frameIndex);
    yield readChannel(header, channelIndex, frameIndex, frameCount);
  }
}

/** One channel is selected because a mix would cancel an inverted channel and halve a lone one. */
export function findLoudestChannel(header: WavHeader): number {
  const { channelCount, frameCount } = header;
  if (channelCount === 1) return 0;
  const frameStep = Math.ceil((frameCount * channelCount) / CHANNEL_PROBE_SAMPLE_COUNT);
  const probeLength = Math.ceil(frameCount / frameStep);
  const levels = Array.from({ length: channelCount }, (_, channelIndex) => {
    const probe = readChannel(header, channelIndex, 0, probeLength, frameStep);
    rescaleInPlace(probe, getMean(probe), 1);
    return getRms(probe);
  });
  return levels.indexOf(Math.max(...levels));
}
