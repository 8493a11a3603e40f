export interface LogisticModel {
  slope: number;
  intercept: number;
}

/** Fitted to out-of-fold measurements by `npm run calibrate`. */
export interface Calibration {
  /** The atLeastGrade1 logit from which a murmur is reported. */
  murmurThreshold: number;
  /** Over this logit of a masked or brief murmur, confidence in grade 0 is low. */
  maxNormalLogit: number;
  /** Under this atLeastGrade1 logit, confidence in a murmur is low. */
  minCertainMurmurLogit: number;
  /** Maps the atLeastGrade1 logit to the probability of a murmur. */
  murmurModel: LogisticModel;
  /** Maps loudnessDb to the probability that a murmur, if any, is grade 3 or louder. */
  loudnessModel: LogisticModel;
}

export function predictProbability({ slope, intercept }: LogisticModel, input: number): number {
  return 1 / (1 + Math.exp(-(slope * input + intercept)));
}
