import { assertAudioLimits, assertImportSize } from '../audioLimits';
import { assertWavSignature, readText, skipId3Tag } from '../fileSignatures';
import { createCorruptFileError, findChunk, findDataChunk } from './chunks';
import { getSampleReader, type SampleReader } from './sampleReaders';

const FORMAT_CHUNK_BYTES = 16;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const EXTENSIBLE_FORMAT_CHUNK_BYTES = 40;
const ADPCM_FORMAT_TAGS = [0x02, 0x11];
const MAX_CHANNEL_COUNT = 32;

interface WavFormat {
  formatTag: number;
  channelCount: number;
  sampleRateHz: number;
  bytesPerSec: number;
  bytesPerFrame: number;
  bitsPerSample: number;
  isLittleEndian: boolean;
}

export interface WavHeader extends Pick<
  WavFormat,
  'channelCount' | 'sampleRateHz' | 'isLittleEndian'
> {
  /** The distance from one sample to the next. */
  bytesPerSample: number;
  readSample: SampleReader;
  frameCount: number;
  durationSec: number;
  /** The interleaved frames, as a view of the file's bytes. */
  data: DataView;
  /** Whether the file ends before the audio that it declares. */
  isTruncated: boolean;
}

function readFormat(bytes: Uint8Array): WavFormat {
  const isLittleEndian = readText(bytes, 0, 4) !== 'RIFX';
  const { view } = findChunk(bytes, 'fmt ', isLittleEndian);
  const isExtensible =
    view.byteLength >= 2 && view.getUint16(0, isLittleEndian) === EXTENSIBLE_FORMAT_TAG;
  if (view.byteLength < (isExtensible ? EXTENSIBLE_FORMAT_CHUNK_BYTES : FORMAT_CHUNK_BYTES)) {
    throw createCorruptFileError('its header is incomplete');
  }
  const channelCount = view.getUint16(2, isLittleEndian);
  if (channelCount < 1 || channelCount > MAX_CHANNEL_COUNT) {
    throw createCorruptFileError(`it lists ${channelCount} channels`);
  }
  return {
    formatTag: isExtensible
      ? view.getUint32(24, isLittleEndian)
      : view.getUint16(0, isLittleEndian),
    channelCount,
    sampleRateHz: view.getUint32(4, isLittleEndian),
    bytesPerSec: view.getUint32(8, isLittleEndian),
    bytesPerFrame: view.getUint16(12, isLittleEndian),
    bitsPerSample: view.getUint16(14, isLittleEndian),
    isLittleEndian,
  };
}

/** Returns whether 24-bit samples fill the high three of their four bytes, not the low three. */
function isLeftJustified(data: DataView, isLittleEndian: boolean): boolean {
  for (let offset = isLittleEndian ? 0 : 3; offset < data.byteLength; offset += 4) {
    if (data.getUint8(offset) !== 0) return false;
  }
  return true;
}

/** Where the frame size and the sample size conflict, the byte rate shows which is right. */
function getSampleLayout(
  format: WavFormat,
  data: DataView,
): Pick<WavHeader, 'bytesPerSample' | 'readSample'> {
  const { formatTag, channelCount, sampleRateHz, bytesPerSec, bytesPerFrame } = format;
  const bytesPerSample = Math.ceil(format.bitsPerSample / 8);
  const readSample = getSampleReader(formatTag, bytesPerSample);
  const packedFrameBytes = channelCount * bytesPerSample;
  if (bytesPerFrame === packedFrameBytes) return { bytesPerSample, readSample };

  const isPadded24Bit = bytesPerSample === 3 && bytesPerFrame === 4 * channelCount;
  if (isPadded24Bit && bytesPerSec === sampleRateHz * bytesPerFrame) {
    const paddingByteCount =
      isLeftJustified(data, format.isLittleEndian) === format.isLittleEndian ? 1 : 0;
    return {
      bytesPerSample: 4,
      readSample: (view, offset, isLittleEndian) =>
        readSample(view, offset + paddingByteCount, isLittleEndian),
    };
  }
  if (bytesPerSec === sampleRateHz * packedFrameBytes) return { bytesPerSample, readSample };
  throw createCorruptFileError('its frame size does not match its sample size');
}

/** wavBytes must have a WAV signature. */
export function isAdpcmWav(wavBytes: Uint8Array): boolean {
  return ADPCM_FORMAT_TAGS.includes(readFormat(skipId3Tag(wavBytes)).formatTag);
}

/** Validates the format and every limit without copying audio. Throws only AudioInputError. */
export function readWavHeader(fileBytes: Uint8Array): WavHeader {
  assertImportSize(fileBytes.length);
  assertWavSignature(fileBytes);
  const bytes = skipId3Tag(fileBytes);
  const format = readFormat(bytes);
  const { channelCount, sampleRateHz, isLittleEndian } = format;
  const { view: data, isTruncated } = findDataChunk(bytes, isLittleEndian);
  const layout = getSampleLayout(format, data);
  const frameCount = Math.floor(data.byteLength / (channelCount * layout.bytesPerSample));
  assertAudioLimits(sampleRateHz, frameCount);
  const durationSec = frameCount / sampleRateHz;
  return {
    ...layout,
    channelCount,
    sampleRateHz,
    isLittleEndian,
    frameCount,
    durationSec,
    data,
    isTruncated,
  };
}
