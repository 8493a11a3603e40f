import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';
import type { ReportContent } from './reportContent';

/** Returns a digest that changes whenever a report built from content would change. */
export function getContentDigest(content: ReportContent): string {
  // Omits unprinted fields, and large values that the remaining fields determine.
  const printedContent = {
    ...content,
    patient: { ...content.patient, notes: null, weightKg: null, updatedAt: null },
    visit: { ...content.visit, recordings: null, analyses: null },
    result: null,
    sites: content.sites.map((site) => ({
      ...site,
      recording: { ...site.recording, waveformPeaks: null, gain: null },
      analysis: { ...site.analysis, beats: null },
    })),
  };
  return bytesToHex(sha256(utf8ToBytes(stringify(printedContent))));
}
