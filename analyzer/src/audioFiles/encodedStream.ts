import {
  AudioInputError,
  findChunk,
  findDataChunk,
  identifyContainer,
  readText,
  skipId3Tag,
  type AudioContainer,
} from '@thrum/core/audio';
import type decode from 'audio-decode';
import { splitMp4 } from './mp4Layout';

/** The limits are checked after each chunk, and 256 bytes of FLAC silence can expand to a minute. */
const FLAC_CHUNK_BYTES = 256;
const CHUNK_BYTES = 4096;
const MAX_FLAC_FRAME_HEADER_BYTES = 16;
const FLAC_FRAME_COUNT_OFFSET = 22;
const AIFF_FORMAT_BYTES = 22;
const AIFF_SOUND_HEADER_BYTES = 8;
const OGG_PAGE_HEADER_BYTES = 27;
const OGG_LAST_PAGE_FLAG = 4;
const OGG_FLAC_HEADER_BYTES = 9;
/** The first packet, which names the codec, and an MP3's summary frame start within this. */
const PREFIX_BYTES = 64;

/** A file, arranged so that the decoder can take its body a little at a time. */
interface EncodedStream {
  codec: Parameters<typeof decode>[1];
  /** Holds no audio, and is passed whole because the decoders copy what they cannot parse yet. */
  header?: Uint8Array;
  body: Uint8Array;
  /** Whether the file ends before the length that it declares. */
  isTruncated(decodedFrameCount: number): boolean;
}

function splitStream(
  bytes: Buffer,
  bodyOffset: number,
  endOffset?: number,
): Pick<EncodedStream, 'header' | 'body'> {
  return { header: bytes.subarray(0, bodyOffset), body: bytes.subarray(bodyOffset, endOffset) };
}

function openAdpcmWav(bytes: Buffer): EncodedStream {
  const { offset, isTruncated } = findDataChunk(bytes, true);
  return { codec: 'wav', ...splitStream(bytes, offset), isTruncated: () => isTruncated };
}

/** The body stops with the sound chunk, because the decoder would play any tags after it. */
function openAiff(bytes: Buffer): EncodedStream {
  const format = readText(bytes, findChunk(bytes, 'COMM', false).offset, AIFF_FORMAT_BYTES);
  const compression = readText(bytes, 8, 4) === 'AIFC' ? format.slice(-4) : 'NONE';
  // The decoder takes these two only whole, so their length could not be limited.
  if (/^(ima4|gsm )$/i.test(compression)) {
    throw new AudioInputError(
      'unsupported_format',
      'This AIFF file is compressed. Export it as an uncompressed AIFF or WAV file.',
    );
  }
  const { view, offset, isTruncated } = findChunk(bytes, 'SSND', false);
  const { header, body } = splitStream(
    bytes,
    offset + AIFF_SOUND_HEADER_BYTES,
    offset + view.byteLength,
  );
  // The decoder reads 8-bit samples as unsigned, but those of AIFF are signed.
  const isSigned8Bit = format.charCodeAt(7) === 8 && /^(NONE|twos)$/.test(compression);
  const decodableBody = isSigned8Bit ? body.map((byte) => byte ^ 0x80) : body;
  return { codec: 'aiff', header, body: decodableBody, isTruncated: () => isTruncated };
}

function openFlac(bytes: Buffer): EncodedStream {
  let offset = 4;
  for (let isLastBlock = false; !isLastBlock; offset += 4 + bytes.readUIntBE(offset + 1, 3)) {
    isLastBlock = bytes[offset] >= 0x80;
  }
  const declaredFrameCount = bytes.readUInt32BE(FLAC_FRAME_COUNT_OFFSET);
  return {
    codec: 'flac',
    ...splitStream(bytes, offset),
    isTruncated: (decodedFrameCount) => decodedFrameCount < declaredFrameCount,
  };
}

function locatePageBody(
  bytes: Buffer,
  pageOffset: number,
): { startOffset: number; endOffset: number } {
  const tableOffset = pageOffset + OGG_PAGE_HEADER_BYTES;
  const startOffset = tableOffset + (bytes[tableOffset - 1] ?? 0);
  const segmentSizes = bytes.subarray(tableOffset, startOffset);
  return { startOffset, endOffset: segmentSizes.reduce((sum, size) => sum + size, startOffset) };
}

function hasCompleteLastPage(bytes: Buffer): boolean {
  const pageOffset = bytes.lastIndexOf('OggS\0');
  const { endOffset } = locatePageBody(bytes, pageOffset);
  return (bytes[pageOffset + 5] & OGG_LAST_PAGE_FLAG) !== 0 && endOffset <= bytes.length;
}

/** Returns the pages' contents as a FLAC file. The decoder would take a page, of any length, whole. */
function extractFlacFile(bytes: Buffer): Buffer {
  const contents = Buffer.alloc(bytes.length);
  let byteCount = 0;
  for (let pageOffset = 0; pageOffset < bytes.length;) {
    const { startOffset, endOffset } = locatePageBody(bytes, pageOffset);
    if (startOffset < bytes.length)
      byteCount += bytes.copy(contents, byteCount, startOffset, endOffset);
    pageOffset = endOffset;
  }
  return contents.subarray(OGG_FLAC_HEADER_BYTES, byteCount);
}

function openOgg(bytes: Buffer): EncodedStream {
  const prefix = readText(bytes, 0, PREFIX_BYTES);
  const isTruncated = (): boolean => !hasCompleteLastPage(bytes);
  if (prefix.includes('\x7fFLAC')) return { ...openFlac(extractFlacFile(bytes)), isTruncated };
  return { codec: prefix.includes('OpusHead') ? 'opus' : 'oga', body: bytes, isTruncated };
}

/** Only a file with a Xing or Info frame that counts its frames and bytes declares a length. */
function openMp3(bytes: Buffer): EncodedStream {
  const tagOffset = readText(bytes, 0, PREFIX_BYTES).search(/Xing|Info/);
  const hasCounts = tagOffset !== -1 && (bytes[tagOffset + 7] & 3) === 3;
  const declaredByteCount = hasCounts ? bytes.readUInt32BE(tagOffset + 12) : 0;
  return { codec: 'mp3', body: bytes, isTruncated: () => bytes.length < declaredByteCount };
}

function openMp4(bytes: Buffer): EncodedStream {
  const { header, body, isTruncated } = splitMp4(bytes);
  return { codec: 'm4a', header, body, isTruncated: () => isTruncated };
}

const STREAM_OPENERS: Record<AudioContainer, (bytes: Buffer) => EncodedStream> = {
  wav: openAdpcmWav,
  aiff: openAiff,
  flac: openFlac,
  ogg: openOgg,
  mp3: openMp3,
  mp4: openMp4,
  aac: (bytes) => ({ codec: 'aac', body: bytes, isTruncated: () => false }),
};

/** Throws AudioInputError, or a RangeError for a header that points outside the file. */
export function openEncodedStream(fileBytes: Uint8Array): EncodedStream {
  const { buffer, byteOffset, length } = skipId3Tag(fileBytes);
  return STREAM_OPENERS[identifyContainer(fileBytes)](Buffer.from(buffer, byteOffset, length));
}

/** The FLAC decoder drops a frame whose header is split, so a chunk ends before that header. */
function findFlacChunkEnd(body: Uint8Array, startOffset: number): number {
  const maxOffset = startOffset + FLAC_CHUNK_BYTES;
  for (let offset = maxOffset; offset > maxOffset - MAX_FLAC_FRAME_HEADER_BYTES; offset--) {
    if (body[offset] === 0xff && (body[offset + 1] & 0xfe) === 0xf8) {
      return offset;
    }
  }
  return maxOffset;
}

export async function* splitIntoChunks({
  codec,
  header,
  body,
}: EncodedStream): AsyncGenerator<Uint8Array> {
  if (header) {
    yield header;
  }
  for (let offset = 0; offset < body.length;) {
    const endOffset = codec === 'flac' ? findFlacChunkEnd(body, offset) : offset + CHUNK_BYTES;
    yield body.subarray(offset, endOffset);
    offset = endOffset;
  }
}
