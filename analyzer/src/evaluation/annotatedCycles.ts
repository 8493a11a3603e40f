import { existsSync, readFileSync } from 'node:fs';
import type { Beat } from '@thrum/core/records';
import type { TimeSpan } from '@thrum/core/waveform';
import { parse } from 'csv-parse/sync';

/** From the start of one S1 to the start of the next. */
export type Cycle = TimeSpan & Beat;

/** Returns the complete cycles in the segmentation file beside wavPath, or none without one. */
export function readAnnotatedCycles(wavPath: string): Cycle[] {
  const tsvPath = wavPath.replace(/\.wav$/, '.tsv');
  const rows = existsSync(tsvPath) ? parse(readFileSync(tsvPath), { delimiter: '\t' }) : [];
  return rows
    .map((_, index) => rows.slice(index, index + 4).map((row) => row.map(Number)))
    .filter((cycleRows) => cycleRows.map(([, , state]) => state).join() === '1,2,3,4')
    .map(([[s1StartSec, s1EndSec], , [s2StartSec, s2EndSec], [, endSec]]) => ({
      startSec: s1StartSec,
      s1StartSec,
      s1EndSec,
      s2StartSec,
      s2EndSec,
      endSec,
    }));
}
