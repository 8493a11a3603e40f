import type { TimeSpan } from '@thrum/core/waveform';
import { mean, sum } from 'simple-statistics';
import type { MurmurLogits, NetworkOutput, SpanOutput } from './network';

/** How far the loudness may lie under and over the network's estimate. */
const MIN_DEVIATION_DB = -1;
const MAX_DEVIATION_DB = 2;
/** The deviation of a murmur that the measured contrast with diastole understates. */
const UNDERSTATED_DEVIATION_DB = 1;
/** The beats at each end of a stretch may be lost where the chest piece moved. */
const MIN_CLEAN_STRETCH_SEC = 2.5;
/** The highest of several stretches is high by chance, and more so the more there are. */
const LOGIT_MARGIN_PER_LOG_COUNT = 0.6;
/** A stretch may cause doubt on less evidence than it needs to decide the grade. */
const STRETCH_LOGIT_MARGINS = { doubt: 0.6, grade: 1 };
const HALF_LOGIT_MARGIN = 0.5;
const STRETCH_MARGIN_DB = 3;
const MAX_NORMAL_STRETCH_LOGIT = -1;

export interface MurmurEvidence {
  logits: MurmurLogits;
  segmenterMurmurLogit: number;
  /** How far the murmur, if any, stands out. It decides grade 3 or louder. */
  loudnessDb: number;
  /** The loudnessDb of a murmur that the measured contrast is known to understate. */
  maxLoudnessDb: number;
  /** The span whose average beat gave logits. */
  murmurSpan: TimeSpan;
  /** Whether some stretch of clean beats holds no murmur. */
  hasNormalStretch: boolean;
  /** The highest discounted atLeastGrade1 logit of a stretch or a half, clean or not. */
  maxPartLogit: number;
}

/**
 * Returns the mean of the measured and the estimated value. Noise or a fast rate lowers the measured
 * one and a noise gate raises it, so the estimate bounds the mean. The measured one is a contrast
 * with diastole, so it is ignored for a murmur there.
 */
function getLoudnessDb({ logits, measuredLoudnessDb, estimatedLoudnessDb }: SpanOutput): number {
  const isInDiastole = logits.atLeastGrade1 > 0 && (logits.continuous > 0 || logits.diastolic > 0);
  const deviationDb = isInDiastole
    ? UNDERSTATED_DEVIATION_DB
    : (measuredLoudnessDb - estimatedLoudnessDb) / 2;
  return estimatedLoudnessDb + Math.max(MIN_DEVIATION_DB, Math.min(deviationDb, MAX_DEVIATION_DB));
}

function getOverlapSec(first: TimeSpan, second: TimeSpan): number {
  return Math.max(
    0,
    Math.min(first.endSec, second.endSec) - Math.max(first.startSec, second.startSec),
  );
}

function isCleanStretch(stretch: SpanOutput, intervals: TimeSpan[]): boolean {
  const cleanSec = sum(intervals.map((interval) => getOverlapSec(interval, stretch)));
  return cleanSec >= MIN_CLEAN_STRETCH_SEC && stretch.heartbeatLogit > 0;
}

/** Returns the mean logit of each run of stretches that spans about half of the recording. */
function listHalfLogits(stretches: SpanOutput[]): number[] {
  const logits = stretches.map((stretch) => stretch.logits.atLeastGrade1);
  // The stretches overlap, so a run of half of them would span more than half.
  const runLength = Math.max(1, Math.ceil(logits.length / 2) - 2);
  return logits
    .slice(runLength - 1)
    .map((_, index) => mean(logits.slice(index, index + runLength)));
}

/**
 * Returns the evidence of the whole recording, or of its loudest stretch of clean beats where that
 * is clearly stronger. One average beat would erase a murmur that is heard for part of the time.
 */
export function selectMurmurEvidence(
  { whole, stretches }: Pick<NetworkOutput, 'whole' | 'stretches'>,
  intervals: TimeSpan[],
): MurmurEvidence {
  const cleanStretches = stretches.filter((stretch) => isCleanStretch(stretch, intervals));
  const countMargin = LOGIT_MARGIN_PER_LOG_COUNT * Math.log(stretches.length);
  const discountLogit = ({ logits }: SpanOutput, margin: number): number =>
    logits.atLeastGrade1 - countMargin - margin;
  const candidates = cleanStretches.map((stretch) => ({
    ...stretch,
    logits: {
      ...stretch.logits,
      atLeastGrade1: discountLogit(stretch, STRETCH_LOGIT_MARGINS.grade),
    },
  }));
  const strongest = candidates.reduce(
    (best, span) => (span.logits.atLeastGrade1 > best.logits.atLeastGrade1 ? span : best),
    whole,
  );
  const wholeLoudnessDb = getLoudnessDb(whole);
  const louderValuesDb = candidates
    .filter(({ logits }) => logits.atLeastGrade1 > 0)
    .map(getLoudnessDb)
    .filter((valueDb) => valueDb > wholeLoudnessDb + STRETCH_MARGIN_DB);
  const loudnessDb = Math.max(wholeLoudnessDb, ...louderValuesDb);
  return {
    logits: strongest.logits,
    segmenterMurmurLogit: strongest.segmenterMurmurLogit,
    loudnessDb,
    maxLoudnessDb: Math.max(loudnessDb, whole.estimatedLoudnessDb + UNDERSTATED_DEVIATION_DB),
    murmurSpan: { startSec: strongest.startSec, endSec: strongest.endSec },
    maxPartLogit: Math.max(
      ...stretches.map((stretch) => discountLogit(stretch, STRETCH_LOGIT_MARGINS.doubt)),
      ...listHalfLogits(stretches).map((logit) => logit - HALF_LOGIT_MARGIN),
    ),
    hasNormalStretch: cleanStretches.some(
      ({ logits }) => logits.atLeastGrade1 < MAX_NORMAL_STRETCH_LOGIT,
    ),
  };
}
