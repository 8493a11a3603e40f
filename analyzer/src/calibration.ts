/** Platt scaling of one logit. */
export interface LogitScaling {
  slope: number;
  intercept: number;
}

/** Fitted to out-of-fold logits by `npm run calibrate`. */
export interface Calibration {
  /** The logit at which each decision turns positive. */
  thresholds: { atLeastGrade1: number; atLeastGrade3: number };
  /** Maps atLeastGrade1 to the probability of a murmur. */
  murmurScaling: LogitScaling;
  /** Maps atLeastGrade3 to the probability that a murmur, if there is one, is grade 3 or louder. */
  loudScaling: LogitScaling;
}

export function toProbability(logit: number, { slope, intercept }: LogitScaling): number {
  return 1 / (1 + Math.exp(-(slope * logit + intercept)));
}
