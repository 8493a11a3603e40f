import { AudioInputError } from '../AudioInputError';
import { assertAudioLimits, assertImportSize } from './audioLimits';
import { assertWavSignature, readText } from './fileSignatures';
import { getSampleReader, type SampleReader } from './sampleReaders';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const EXTENSIBLE_FORMAT_CHUNK_BYTES = 40;
const MAX_CHANNEL_COUNT = 32;
/** Bounds the scan of a file that consists of empty chunks. */
const MAX_CHUNK_COUNT = 10_000;

interface Chunk {
  offset: number;
  byteCount: number;
}

interface WavFormat {
  sampleRateHz: number;
  channelCount: number;
  bytesPerSample: number;
  readSample: SampleReader;
}

export interface WavHeader extends WavFormat {
  frameCount: number;
  durationSec: number;
  /** The interleaved frames, as a view of the file's bytes. */
  data: DataView;
  isLittleEndian: boolean;
}

function createCorruptFileError(cause: string): AudioInputError {
  return new AudioInputError('corrupt_file', `This WAV file is damaged: ${cause}.`);
}

function createView(bytes: Uint8Array, { offset, byteCount }: Chunk): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset + offset, byteCount);
}

/** Returns the chunk's body, cut at the end of the file. */
function findChunk(bytes: Uint8Array, id: string, isLittleEndian: boolean): Chunk {
  const view = createView(bytes, { offset: 0, byteCount: bytes.length });
  let headerOffset = RIFF_HEADER_BYTES;
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    const offset = headerOffset + CHUNK_HEADER_BYTES;
    if (offset > bytes.length) break;
    const byteCount = view.getUint32(headerOffset + 4, isLittleEndian);
    if (readText(bytes, headerOffset, 4) === id) {
      return { offset, byteCount: Math.min(byteCount, bytes.length - offset) };
    }
    headerOffset = offset + byteCount;
    // An odd-length chunk is followed by a pad byte, which some writers omit. Ids are printable.
    if (byteCount % 2 === 1 && bytes[headerOffset] <= 0x20) headerOffset++;
  }
  throw createCorruptFileError(`it has no “${id.trim()}” section`);
}

/** A recorder that is killed, or that writes to a pipe, leaves the data length at 0. */
function findDataChunk(bytes: Uint8Array, isLittleEndian: boolean): Chunk {
  const chunk = findChunk(bytes, 'data', isLittleEndian);
  const isFollowedByMetadata = /^(LIST|id3 )$/i.test(readText(bytes, chunk.offset, 4));
  if (chunk.byteCount > 0 || isFollowedByMetadata) return chunk;
  return { offset: chunk.offset, byteCount: bytes.length - chunk.offset };
}

function parseFormat(view: DataView, isLittleEndian: boolean): WavFormat {
  const isExtensible =
    view.byteLength >= 2 && view.getUint16(0, isLittleEndian) === EXTENSIBLE_FORMAT_TAG;
  if (view.byteLength < (isExtensible ? EXTENSIBLE_FORMAT_CHUNK_BYTES : FORMAT_CHUNK_BYTES)) {
    throw createCorruptFileError('its header is incomplete');
  }
  const formatTag = isExtensible
    ? view.getUint32(24, isLittleEndian)
    : view.getUint16(0, isLittleEndian);
  const channelCount = view.getUint16(2, isLittleEndian);
  if (channelCount < 1 || channelCount > MAX_CHANNEL_COUNT) {
    throw createCorruptFileError(`it lists ${channelCount} channels`);
  }
  const bytesPerSample = Math.ceil(view.getUint16(14, isLittleEndian) / 8);
  const readSample = getSampleReader(formatTag, bytesPerSample);
  // With conflicting sizes the position of each sample is ambiguous.
  if (view.getUint16(12, isLittleEndian) !== channelCount * bytesPerSample) {
    throw createCorruptFileError('its frame size does not match its sample size');
  }
  return {
    sampleRateHz: view.getUint32(4, isLittleEndian),
    channelCount,
    bytesPerSample,
    readSample,
  };
}

/** Validates the format and every limit without copying audio. Throws only AudioInputError. */
export function readWavHeader(bytes: Uint8Array): WavHeader {
  assertImportSize(bytes.length);
  assertWavSignature(bytes);
  const isLittleEndian = readText(bytes, 0, 4) !== 'RIFX';
  const formatChunk = findChunk(bytes, 'fmt ', isLittleEndian);
  const format = parseFormat(createView(bytes, formatChunk), isLittleEndian);
  const data = createView(bytes, findDataChunk(bytes, isLittleEndian));
  const frameCount = Math.floor(data.byteLength / (format.channelCount * format.bytesPerSample));
  const durationSec = frameCount / format.sampleRateHz;
  const header = { ...format, frameCount, durationSec, data, isLittleEndian };
  assertAudioLimits(header);
  return header;
}
