import type { Beat, MurmurTiming } from '../records/findings';
import type { TimeSpan } from './timeAxis';

/** A longer interval between S2 and the next S1 is a gap in the detected beats, not a diastole. */
export const MAX_DIASTOLE_SEC = 1.5;

/** Returns each systole, each diastole, or both for a continuous murmur, in time order. */
export function getMurmurSpans(
  beats: readonly Beat[],
  murmurTiming: MurmurTiming | null,
): TimeSpan[] {
  if (murmurTiming === null) return [];
  return beats.flatMap((beat, beatIndex) => {
    const systoles =
      murmurTiming === 'diastolic' ? [] : [{ startSec: beat.s1EndSec, endSec: beat.s2StartSec }];
    if (murmurTiming === 'systolic' || beatIndex === beats.length - 1) return systoles;
    const diastole = { startSec: beat.s2EndSec, endSec: beats[beatIndex + 1].s1StartSec };
    const isGap = diastole.endSec - diastole.startSec > MAX_DIASTOLE_SEC;
    return isGap ? systoles : [...systoles, diastole];
  });
}
