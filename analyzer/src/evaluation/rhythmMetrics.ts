import { measureSamples, type Measurement } from '../measurement';
import { selectHeldOutNetwork } from '../model';
import { NETWORK_SAMPLE_RATE_HZ, type Networks } from '../network';
import { getHeartRateBpm } from '../rhythm';
import { classifyRhythm, isHeartRateUncertain } from '../rhythmClassifier';
import { constructCanineClip } from './canineClips';
import { CANINE_RHYTHM_NAMES, type CanineRhythm } from './canineRhythms';
import type { FoldRecording, Measured } from './recordings';
import { estimateProportion, type Estimate } from './statistics';

const HEART_RATE_TOLERANCE = 0.1;

interface CanineResult {
  rhythm: CanineRhythm;
  expectedBpm: number;
  measurement: Measurement;
}

function isIrregular({ measurement }: { measurement: Measurement }): boolean {
  return measurement.status === 'done' && classifyRhythm(measurement.intervals) === 'irregular';
}

function isRateRightOrWithheld({ measurement, expectedBpm }: CanineResult): boolean {
  return (
    measurement.status !== 'done' ||
    isHeartRateUncertain(measurement.intervals) ||
    Math.abs(measurement.heartRateBpm / expectedBpm - 1) <= HEART_RATE_TOLERANCE
  );
}

/** Splices each recording to one of the canine rhythms, and measures it with its fold's network. */
async function measureCanineRhythms(
  recordings: FoldRecording[],
  networks: Networks,
): Promise<CanineResult[]> {
  const results: CanineResult[] = [];
  for (const [index, { filePath, fold }] of recordings.entries()) {
    const rhythm = CANINE_RHYTHM_NAMES[index % CANINE_RHYTHM_NAMES.length];
    const clip = constructCanineClip(filePath, rhythm, index, NETWORK_SAMPLE_RATE_HZ);
    if (clip !== null) {
      results.push({
        rhythm,
        expectedBpm: getHeartRateBpm(clip.cycles.map((cycle) => ({ ...cycle, weight: 1 }))),
        measurement: await measureSamples(selectHeldOutNetwork(networks, fold), clip.samples, {
          noiseCancel: true,
        }),
      });
    }
  }
  return results;
}

export async function measureRhythmMetrics(
  circorRecordings: Measured<FoldRecording>[],
  networks: Networks,
): Promise<Record<string, Estimate>> {
  const results = await measureCanineRhythms(circorRecordings, networks);
  const selectResults = (rhythm: CanineRhythm): CanineResult[] =>
    results.filter((result) => result.rhythm === rhythm);
  return {
    'Irregular: CirCor': estimateProportion(circorRecordings.map(isIrregular)),
    ...Object.fromEntries(
      CANINE_RHYTHM_NAMES.map((rhythm) => [
        `Irregular: canine, ${rhythm}`,
        estimateProportion(selectResults(rhythm).map(isIrregular)),
      ]),
    ),
    'Fibrillation-like rate within 10%, or not confident': estimateProportion(
      selectResults('fibrillation-like').map(isRateRightOrWithheld),
    ),
  };
}
