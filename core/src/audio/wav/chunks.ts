import { AudioInputError } from '../AudioInputError';
import { readText } from '../fileSignatures';

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
/** Bounds the scan of a file that consists of empty chunks. */
const MAX_CHUNK_COUNT = 10_000;
/** From here, a length is the placeholder of a recorder that could not go back to write it. */
const MIN_PLACEHOLDER_BYTES = 0x7f000000;

/** The body of a chunk of a WAV or AIFF file, cut at the end of the file. */
interface Chunk {
  view: DataView;
  offset: number;
  /** Whether the file ends before the length that it declares for the chunk. */
  isTruncated: boolean;
}

export function createCorruptFileError(cause: string): AudioInputError {
  return new AudioInputError('corrupt_file', `This file is damaged: ${cause}.`);
}

function createChunk(bytes: Uint8Array, offset: number, declaredByteCount: number): Chunk {
  const byteCount = Math.min(declaredByteCount, bytes.length - offset);
  return {
    view: new DataView(bytes.buffer, bytes.byteOffset + offset, byteCount),
    offset,
    isTruncated: byteCount < declaredByteCount && declaredByteCount < MIN_PLACEHOLDER_BYTES,
  };
}

/** Throws AudioInputError when bytes has no chunk of id. */
export function findChunk(bytes: Uint8Array, id: string, isLittleEndian: boolean): Chunk {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let headerOffset = FILE_HEADER_BYTES;
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    const offset = headerOffset + CHUNK_HEADER_BYTES;
    if (offset > bytes.length) break;
    const byteCount = view.getUint32(headerOffset + 4, isLittleEndian);
    if (readText(bytes, headerOffset, 4) === id) return createChunk(bytes, offset, byteCount);
    headerOffset = offset + byteCount;
    // An odd-length chunk is followed by a pad byte, which some writers omit. Ids are printable.
    if (byteCount % 2 === 1 && bytes[headerOffset] <= 0x20) headerOffset++;
  }
  throw createCorruptFileError(`it has no “${id.trim()}” section`);
}

/** RF64 keeps the data length in a first chunk. Returns 0 when there is none, or it is unwritten. */
function readDs64DataLength(bytes: Uint8Array): number {
  if (readText(bytes, FILE_HEADER_BYTES, 4) !== 'ds64') return 0;
  const { view } = findChunk(bytes, 'ds64', true);
  return view.byteLength < 16 ? 0 : view.getUint32(8, true) + 2 ** 32 * view.getUint32(12, true);
}

export function findDataChunk(bytes: Uint8Array, isLittleEndian: boolean): Chunk {
  const chunk = findChunk(bytes, 'data', isLittleEndian);
  const ds64ByteCount = readDs64DataLength(bytes);
  if (ds64ByteCount > 0) return createChunk(bytes, chunk.offset, ds64ByteCount);
  // A recorder that is killed, or that writes to a pipe, leaves the data length at 0.
  const isFollowedByMetadata = /^(LIST|id3 )$/i.test(readText(bytes, chunk.offset, 4));
  if (chunk.view.byteLength > 0 || isFollowedByMetadata) return chunk;
  return createChunk(bytes, chunk.offset, Infinity);
}
