import { roundCoordinate, type Size } from './timeAxis';

/** Keeps silence visible as a line. */
const MIN_THICKNESS = 1.2;

/** The amplitude range of each column; minima are at most 0 and maxima at least 0. */
export interface Columns {
  minima: Float32Array;
  maxima: Float32Array;
}

/**
 * Returns columnCount min/max pairs that span samples. A column narrower than
 * minSamplesPerColumn is widened about its center, which fills the gaps between oscillations.
 */
export function computeColumns(
  samples: Float32Array,
  columnCount: number,
  minSamplesPerColumn = 1,
): Columns {
  const length = Number.isFinite(columnCount) ? Math.max(0, Math.round(columnCount)) : 0;
  const minima = new Float32Array(length);
  const maxima = new Float32Array(length);
  const samplesPerColumn = samples.length / length;
  const radius = Math.max(samplesPerColumn, minSamplesPerColumn) / 2;
  for (let column = 0; column < length; column++) {
    const center = (column + 0.5) * samplesPerColumn;
    const endIndex = Math.min(samples.length, Math.round(center + radius));
    let minimum = 0;
    let maximum = 0;
    for (let index = Math.max(0, Math.round(center - radius)); index < endIndex; index++) {
      const sample = samples[index];
      if (sample > maximum) maximum = sample;
      else if (sample < minimum) minimum = sample;
    }
    minima[column] = minimum;
    maxima[column] = maximum;
  }
  return { minima, maxima };
}

/**
 * Returns a closed SVG path, to be filled, of the columns from startColumn up to endColumn. All
 * columns span size.width; an amplitude of fullScale or more reaches the edge.
 */
export function createColumnsPath(
  { minima, maxima }: Columns,
  size: Size,
  fullScale: number,
  startColumn = 0,
  endColumn = maxima.length,
): string {
  if (!(startColumn < endColumn)) return '';
  const columnWidth = size.width / Math.max(1, maxima.length - 1);
  const maxOffset = (size.height - MIN_THICKNESS) / 2;
  const scale = fullScale > 0 ? maxOffset / fullScale : 0;
  const upperPoints: string[] = [];
  const lowerPoints: string[] = [];
  for (let column = startColumn; column < endColumn; column++) {
    const x = roundCoordinate(column * columnWidth);
    const upperY = maxOffset - Math.min(maxOffset, maxima[column] * scale);
    const lowerY = maxOffset + MIN_THICKNESS + Math.min(maxOffset, -minima[column] * scale);
    upperPoints.push(`${x} ${roundCoordinate(upperY)}`);
    lowerPoints.push(`${x} ${roundCoordinate(lowerY)}`);
  }
  return `M${upperPoints.join('L')}L${lowerPoints.reverse().join('L')}Z`;
}
