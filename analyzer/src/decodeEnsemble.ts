import type { EnsembleOutput, NetworkOutput } from './network';
import { isHeartbeatVerified, MIN_DISTINCT_FRACTION } from './readability';
import {
  decodeDoubtfulRhythm,
  decodeRhythm,
  sumWeightedDurationsSec,
  type DecodedBeats,
} from './rhythm';

export interface DecodedOutput extends DecodedBeats {
  output: NetworkOutput;
  /** True when output is one member's, because the average has no distinct beats. */
  hasDoubtfulBeats: boolean;
}

function getWeightedSec({ intervals }: DecodedBeats): number {
  return sumWeightedDurationsSec(intervals);
}

/**
 * Decodes the average. Where members disagree on which sound is S1, it has no distinct beats, and
 * some of their classifiers read the wrong phases. The member with the most distinct beats is used.
 */
export function decodeEnsemble(
  { average, members }: EnsembleOutput,
  durationSec: number,
): DecodedOutput {
  const averageBeats = decodeRhythm(average.stateProbabilities);
  if (getWeightedSec(averageBeats) >= MIN_DISTINCT_FRACTION * durationSec) {
    return { ...averageBeats, output: average, hasDoubtfulBeats: false };
  }
  const decodeMember = isHeartbeatVerified(average) ? decodeRhythm : decodeDoubtfulRhythm;
  return members
    .map((output) => ({
      ...decodeMember(output.stateProbabilities),
      output,
      hasDoubtfulBeats: true,
    }))
    .reduce((best, member) => (getWeightedSec(member) > getWeightedSec(best) ? member : best));
}
