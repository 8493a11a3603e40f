export interface LogisticModel {
  /** One per feature. */
  weights: number[];
  intercept: number;
}

/** Fitted to out-of-fold measurements by `npm run calibrate`. */
export interface Calibration {
  /** The atLeastGrade1 logit from which a murmur is reported. */
  murmurThreshold: number;
  /** Maps getMurmurFeatures to the probability of a murmur. */
  murmurModel: LogisticModel;
  /** Maps getLoudnessFeatures to the probability that a murmur, if any, is grade 3 or louder. */
  loudnessModel: LogisticModel;
}

export function predictProbability(
  { weights, intercept }: LogisticModel,
  features: number[],
): number {
  const logit = weights.reduce(
    (total, weight, index) => total + weight * features[index],
    intercept,
  );
  return 1 / (1 + Math.exp(-logit));
}
