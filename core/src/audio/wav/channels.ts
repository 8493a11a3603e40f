import { resampleAudio } from '../resampling/resampleAudio';
import { STORED_SAMPLE_RATE_HZ } from '../samples';
import { CHANNEL_EXCERPT_SEC, rateChannel, selectHeartChannel } from '../selectHeartChannel';
import type { WavHeader } from './readWavHeader';

export function readChannel(
  { data, channelCount, bytesPerSample, isLittleEndian, readSample }: WavHeader,
  channelIndex: number,
  startFrameIndex: number,
  frameCount: number,
): Float32Array {
  const samples = new Float32Array(frameCount);
  const byteStep = channelCount * bytesPerSample;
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

export function findHeartChannel(header: WavHeader): number {
  const { channelCount, frameCount, sampleRateHz } = header;
  if (channelCount === 1) return 0;
  const excerptLength = Math.min(frameCount, CHANNEL_EXCERPT_SEC * sampleRateHz);
  const startFrameIndex = Math.floor((frameCount - excerptLength) / 2);
  return selectHeartChannel(
    Array.from({ length: channelCount }, (_, channelIndex) => {
      const excerpt = readChannel(header, channelIndex, startFrameIndex, excerptLength);
      return rateChannel(resampleAudio(excerpt, sampleRateHz, STORED_SAMPLE_RATE_HZ));
    }),
  );
}
