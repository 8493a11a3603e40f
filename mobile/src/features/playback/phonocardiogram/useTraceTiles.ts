import { Skia, type SkPath } from '@shopify/react-native-skia';
import type { PcmAudio } from '@thrum/core/audio';
import { computeColumns, createColumnsPath } from '@thrum/core/waveform';
import { useMemo } from 'react';

const COLUMNS_PER_TILE = 200;
/** Neighbors overlap, which hides the antialiased seam between them. */
const OVERLAP_COLUMN_COUNT = 2;
const MIN_COLUMN_SEC = 0.01;

/** Returns the whole trace as short paths, so that Skia skips those outside the canvas. */
export function useTraceTiles(
  { samples, sampleRateHz }: PcmAudio,
  gain: number,
  height: number,
  pointsPerSec: number,
): SkPath[] {
  const width = (samples.length / sampleRateHz) * pointsPerSec;
  const columns = useMemo(
    () => computeColumns(samples, width, MIN_COLUMN_SEC * sampleRateHz),
    [samples, width, sampleRateHz],
  );

  return useMemo(() => {
    const columnCount = columns.maxima.length;
    return Array.from({ length: Math.ceil(columnCount / COLUMNS_PER_TILE) }, (_, tileIndex) => {
      const startColumn = tileIndex * COLUMNS_PER_TILE;
      const endColumn = Math.min(
        columnCount,
        startColumn + COLUMNS_PER_TILE + OVERLAP_COLUMN_COUNT,
      );
      return Skia.Path.MakeFromSVGString(
        createColumnsPath(columns, { width, height }, 1 / gain, startColumn, endColumn),
      );
    }).filter((path) => path !== null);
  }, [columns, gain, width, height]);
}
