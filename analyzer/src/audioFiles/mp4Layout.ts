import { AudioInputError, createCorruptFileError } from '@thrum/core/audio';
import { MAX_AUDIO_SEC } from '@thrum/core/records';

const BOX_HEADER_BYTES = 8;
const MAX_BOX_COUNT = 10_000;
const SAMPLE_TABLE_PATH = ['trak', 'mdia', 'minf', 'stbl'];
/** The offset of the entry count in the body of each table that the decoder copies into an array. */
const ENTRY_COUNT_OFFSETS: Partial<Record<string, number>> = { stsz: 8, stsc: 4, stco: 4, co64: 4 };
/** Twice the AAC frames of MAX_AUDIO_SEC at the highest sample rate. */
const MAX_ENTRY_COUNT = 22_500;

interface Box {
  type: string;
  startOffset: number;
  bodyOffset: number;
  endOffset: number;
}

export function createTooLongError(): AudioInputError {
  return new AudioInputError(
    'audio_too_long',
    `This recording is longer than the limit of ${MAX_AUDIO_SEC} seconds.`,
  );
}

function listBoxes(bytes: Buffer, firstOffset: number, lastOffset: number): Box[] {
  const boxes: Box[] = [];
  let startOffset = firstOffset;
  while (startOffset + BOX_HEADER_BYTES <= lastOffset && boxes.length < MAX_BOX_COUNT) {
    // A size of 1 is followed by a 64-bit size, and a size of 0 extends to the end.
    const size = bytes.readUInt32BE(startOffset);
    const bodyOffset = startOffset + (size === 1 ? 2 : 1) * BOX_HEADER_BYTES;
    const byteCount = size === 1 ? Number(bytes.readBigUInt64BE(startOffset + 8)) : size;
    const endOffset = size === 0 ? lastOffset : startOffset + byteCount;
    if (endOffset < bodyOffset) {
      break;
    }
    const type = bytes.toString('latin1', startOffset + 4, startOffset + 8);
    boxes.push({ type, startOffset, bodyOffset, endOffset });
    startOffset = endOffset;
  }
  return boxes;
}

function listSampleTables(movie: Buffer): Box[] {
  const listChildren = (box: Box): Box[] => listBoxes(movie, box.bodyOffset, box.endOffset);
  return SAMPLE_TABLE_PATH.reduce(
    (boxes, type) => boxes.filter((box) => box.type === type).flatMap(listChildren),
    listBoxes(movie, 0, movie.length).flatMap(listChildren),
  );
}

/** Refuses an oversized table, and shifts each file offset for movie to precede the whole file. */
function relocateTables(movie: Buffer): void {
  for (const { type, bodyOffset } of listSampleTables(movie)) {
    const countOffset = ENTRY_COUNT_OFFSETS[type];
    const entryCount = countOffset === undefined ? 0 : movie.readUInt32BE(bodyOffset + countOffset);
    if (entryCount > MAX_ENTRY_COUNT) {
      throw createTooLongError();
    }
    if (type !== 'stco' && type !== 'co64') {
      continue;
    }
    const entryBytes = type === 'co64' ? 8 : 4;
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
      // The low 32 bits end each entry, and hold any offset within the import limit.
      const offset = bodyOffset + 8 + (entryIndex + 1) * entryBytes - 4;
      movie.writeUInt32BE(movie.readUInt32BE(offset) + movie.length, offset);
    }
  }
}

/**
 * Returns a header that ends with the index (the moov box), and a body with the audio. Recorders
 * write the index last, and a decoder that met it there would decode all the audio in one step.
 */
export function splitMp4(bytes: Buffer): { header: Buffer; body: Buffer; isTruncated: boolean } {
  const boxes = listBoxes(bytes, 0, bytes.length);
  const movieBox = boxes.find(({ type }) => type === 'moov');
  if (movieBox === undefined || movieBox.endOffset > bytes.length) {
    throw createCorruptFileError('its end is missing');
  }
  const { startOffset, endOffset } = movieBox;
  const isTruncated = boxes.some((box) => box.endOffset > bytes.length);
  const isIndexLast = boxes.some((box) => box.type === 'mdat' && box.startOffset < startOffset);
  const movie = Buffer.from(bytes.subarray(startOffset, endOffset));
  relocateTables(movie);
  return isIndexLast
    ? { header: movie, body: bytes, isTruncated }
    : { header: bytes.subarray(0, endOffset), body: bytes.subarray(endOffset), isTruncated };
}
