/** The axis spans at least this fraction of the weight, so that scale noise looks flat. */
const MIN_SPAN_FRACTION = 0.15;

/** Keeps the lightest and heaviest points off the edges of the plot. */
const SPAN_FACTOR = 1.3;

/**
 * Returns the weight axis of a trend chart, on screen and in reports. weights must not be empty.
 * The minimum is below the maximum even for equal weights.
 */
export function getWeightDomain(weights: number[]): [minimum: number, maximum: number] {
  const minWeight = Math.min(...weights);
  const maxWeight = Math.max(...weights);
  const halfSpan =
    Math.max(SPAN_FACTOR * (maxWeight - minWeight), MIN_SPAN_FRACTION * maxWeight) / 2;
  const centerWeight = (minWeight + maxWeight) / 2;
  return [centerWeight - halfSpan, centerWeight + halfSpan];
}
