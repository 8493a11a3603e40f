import type { TimeSpan } from '@thrum/core/waveform';
import { mean, sum } from 'simple-statistics';
import type { MurmurLogits, NetworkOutput, SpanOutput } from './network';

/** How far the loudness may lie from the network's estimate. */
const MAX_DEVIATION_DB = 1;
const MIN_CLEAN_STRETCH_SEC = 5;
/** The highest of several stretches is high by chance, and more so the more there are. */
const STRETCH_LOGIT_MARGIN = 1.5;
const LOGIT_MARGIN_PER_LOG_COUNT = 0.3;
/** A stretch may cause doubt on less evidence than it needs to decide the grade. */
const DOUBTFUL_STRETCH_LOGIT_MARGIN = 1;
const STRETCH_MARGIN_DB = 3;
const MAX_NORMAL_STRETCH_LOGIT = -1;

export interface MurmurEvidence {
  logits: MurmurLogits;
  /** How far the murmur, if any, stands out. It decides grade 3 or louder. */
  loudnessDb: number;
  /** The highest loudnessDb that the network's estimate allows. */
  maxLoudnessDb: number;
  /** The span whose average beat gave logits. */
  murmurSpan: TimeSpan;
  /** Whether some stretch of clean beats holds no murmur. */
  hasNormalStretch: boolean;
  /** The highest atLeastGrade1 logit of the whole recording and of its parts, clean or not. */
  maxPartLogit: number;
}

/**
 * Returns the mean of the measured and the estimated value. Noise or a fast rate lowers the measured
 * one and a noise gate raises it, so the estimate bounds the mean. The measured one is a contrast
 * with diastole, so a murmur there takes the upper bound.
 */
function getLoudnessDb({ logits, measuredLoudnessDb, estimatedLoudnessDb }: SpanOutput): number {
  const isInDiastole = logits.atLeastGrade1 > 0 && (logits.continuous > 0 || logits.diastolic > 0);
  const deviationDb = isInDiastole
    ? MAX_DEVIATION_DB
    : (measuredLoudnessDb - estimatedLoudnessDb) / 2;
  return estimatedLoudnessDb + Math.max(-MAX_DEVIATION_DB, Math.min(deviationDb, MAX_DEVIATION_DB));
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

/** Returns each stretch's discounted logit, and the mean of each run that spans half of them. */
function listPartLogits(stretches: SpanOutput[]): number[] {
  const logits = stretches.map((stretch) => stretch.logits.atLeastGrade1);
  const runLength = Math.max(1, Math.floor((logits.length - 1) / 2));
  const halfLogits = logits
    .slice(runLength - 1)
    .map((_, index) => mean(logits.slice(index, index + runLength)));
  return [...halfLogits, ...logits.map((logit) => logit - DOUBTFUL_STRETCH_LOGIT_MARGIN)];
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
  const margin = STRETCH_LOGIT_MARGIN + LOGIT_MARGIN_PER_LOG_COUNT * Math.log(stretches.length);
  const candidates = cleanStretches.map((stretch) => ({
    ...stretch,
    logits: { ...stretch.logits, atLeastGrade1: stretch.logits.atLeastGrade1 - margin },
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
    loudnessDb,
    maxLoudnessDb: Math.max(loudnessDb, whole.estimatedLoudnessDb + MAX_DEVIATION_DB),
    murmurSpan: { startSec: strongest.startSec, endSec: strongest.endSec },
    maxPartLogit: Math.max(whole.logits.atLeastGrade1, ...listPartLogits(stretches)),
    hasNormalStretch: cleanStretches.some(
      ({ logits }) => logits.atLeastGrade1 < MAX_NORMAL_STRETCH_LOGIT,
    ),
  };
}
