import { assertAnalyzableDuration, assertImportSize } from './audioLimits';
import { identifyContainer } from './fileSignatures';
import { isAdpcmWav, readWavHeader } from './wav/readWavHeader';

type AudioFileInspection =
  /** importWav converts it. isTruncated means that the file ends before its declared length. */
  | { decoder: 'phone'; durationSec: number; isTruncated: boolean }
  /** Only the server has its codec, and checks its duration. */
  | { decoder: 'server' };

/** Judges a file by its content, without decoding it. Throws AudioInputError to refuse it. */
export function inspectAudioFile(bytes: Uint8Array): AudioFileInspection {
  assertImportSize(bytes.length);
  if (identifyContainer(bytes) !== 'wav' || isAdpcmWav(bytes)) return { decoder: 'server' };
  const { durationSec, isTruncated } = readWavHeader(bytes);
  assertAnalyzableDuration(durationSec);
  return { decoder: 'phone', durationSec, isTruncated };
}
