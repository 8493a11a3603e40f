import {
  assertAnalyzableDuration,
  assertSampleRate,
  AudioInputError,
  concatenateSamples,
  createCorruptFileError,
  createResampler,
  encodeWav,
  importWav,
  inspectAudioFile,
  normalizeForStorage,
  rateChannel,
  selectHeartChannel,
  STORED_SAMPLE_RATE_HZ,
  type StreamProcessor,
} from '@thrum/core/audio';
import { MAX_AUDIO_SEC } from '@thrum/core/records';
import decode, { type AudioData } from 'audio-decode';
import { openEncodedStream, splitIntoChunks } from './encodedStream';
import { createTooLongError } from './mp4Layout';

const MAX_CHANNEL_COUNT = 8;
/** A lossy encoder pads the audio to whole frames, so a recording at the limit decodes longer. */
const MAX_PADDING_SEC = 0.5;

export interface ConvertedAudio {
  /** Mono 16-bit WAV at STORED_SAMPLE_RATE_HZ. */
  wavBytes: Uint8Array<ArrayBuffer>;
  /** Whether the file ended before the length that it declares. */
  isTruncated: boolean;
}

interface DecodedAudio {
  samples: Float32Array;
  isTruncated: boolean;
}

/** Resamples decoded audio as it arrives, so that none is held at the file's sample rate. */
class ChannelCollector {
  frameCount = 0;
  private sampleRateHz?: number;
  private readonly channels: { resampler: StreamProcessor; chunks: Float32Array[] }[] = [];

  addAudio({ channelData, sampleRate }: AudioData): void {
    assertSampleRate(sampleRate);
    this.sampleRateHz ??= sampleRate;
    this.frameCount += channelData[0].length;
    if (sampleRate !== this.sampleRateHz) {
      throw createCorruptFileError('its sample rate changes');
    }
    if (channelData.length > MAX_CHANNEL_COUNT) {
      const message = `This file has ${channelData.length} channels. The limit is ${MAX_CHANNEL_COUNT}.`;
      throw new AudioInputError('unsupported_format', message);
    }
    if (this.frameCount / sampleRate > MAX_AUDIO_SEC + MAX_PADDING_SEC) {
      throw createTooLongError();
    }
    // The decoder returns one channel for as long as both are equal, so a second may start late.
    while (this.channels.length < channelData.length) {
      const resampler = createResampler(sampleRate, STORED_SAMPLE_RATE_HZ);
      this.channels.push({ resampler, chunks: [...(this.channels.at(0)?.chunks ?? [])] });
    }
    this.channels.forEach(({ resampler, chunks }, index) => {
      chunks.push(resampler.processChunk(channelData[index] ?? channelData[0]));
    });
  }

  /** Ends the stream, and returns its channel with the heartbeat. */
  finishHeartChannel(): Float32Array {
    if (this.sampleRateHz === undefined) {
      throw createCorruptFileError('it holds no audio that can be decoded');
    }
    assertAnalyzableDuration(this.frameCount / this.sampleRateHz);
    const channels = this.channels.map(({ resampler, chunks }) =>
      concatenateSamples([...chunks, resampler.flush()])
        .subarray(0, MAX_AUDIO_SEC * STORED_SAMPLE_RATE_HZ)
        .map((sample) => (Number.isFinite(sample) ? sample : 0)),
    );
    return channels[channels.length === 1 ? 0 : selectHeartChannel(channels.map(rateChannel))];
  }
}

async function decodeCompressedFile(bytes: Uint8Array): Promise<DecodedAudio> {
  try {
    const stream = openEncodedStream(bytes);
    const collector = new ChannelCollector();
    for await (const audio of decode(splitIntoChunks(stream), stream.codec)) {
      collector.addAudio(audio);
    }
    const samples = collector.finishHeartChannel();
    normalizeForStorage(samples);
    return { samples, isTruncated: stream.isTruncated(collector.frameCount) };
  } catch (error) {
    throw error instanceof AudioInputError
      ? error
      : createCorruptFileError('its audio cannot be decoded');
  }
}

/** Converts a file of any accepted format to a stored recording. Rejects with AudioInputError. */
export async function convertAudioFile(bytes: Uint8Array): Promise<ConvertedAudio> {
  const inspection = inspectAudioFile(bytes);
  const { samples, isTruncated } =
    inspection.decoder === 'phone'
      ? { ...inspection, ...(await importWav(bytes, () => undefined)) }
      : await decodeCompressedFile(bytes);
  return { wavBytes: encodeWav({ samples, sampleRateHz: STORED_SAMPLE_RATE_HZ }), isTruncated };
}

/** Returns an uncompressed WAV file as it is, and converts any other. Rejects with AudioInputError. */
export async function ensureWavFile(
  bytes: Uint8Array,
): Promise<{ wavBytes: Uint8Array; isTruncated: boolean }> {
  const inspection = inspectAudioFile(bytes);
  return inspection.decoder === 'phone'
    ? { wavBytes: bytes, isTruncated: inspection.isTruncated }
    : convertAudioFile(bytes);
}
