import { Canvas, Circle, Group, Path, Rect, Skia } from '@shopify/react-native-skia';
import { STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import { createTrace, type Size } from '@thrum/core/waveform';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { TraceGrid } from '@/components/atoms/TraceGrid';
import { sizes, spacing } from '@/theme/layout';
import { animateClock } from '@/theme/motion';
import { useTheme } from '@/theme/useTheme';
import type { Recorder } from './Recorder';

/** The cursor takes this long to reach the newest sample, which turns buffers into steady motion. */
const SCROLL_LAG_SEC = 0.25;
/** Each column is one point wide. */
const SAMPLES_PER_COLUMN = 28;
/** Extra columns, so that the trace still reaches the left edge while the cursor lags. */
const MAX_LAG_COLUMN_COUNT = 80;

interface LiveTraceProps extends Size {
  recorder: Recorder;
}

/** Buffers reach the canvas through shared values, without a React render. */
export const LiveTrace = memo(function LiveTrace({
  recorder,
  width,
  height,
}: LiveTraceProps): ReactElement {
  const { colors } = useTheme();
  const cursorX = Math.round(width - spacing.xl);
  const [emptyPath] = useState(() => Skia.PathBuilder.Make().build());
  const path = useSharedValue(emptyPath);
  const pathEndColumn = useSharedValue(0);
  const cursorColumn = useSharedValue(recorder.traceBuffer.endIndex / SAMPLES_PER_COLUMN);

  const transform = useDerivedValue(() => {
    const lagColumnCount = pathEndColumn.get() - cursorColumn.get();
    return [{ translateX: Math.min(0, lagColumnCount - MAX_LAG_COLUMN_COUNT) }];
  });

  useEffect(() => {
    function updateTrace(): void {
      const columnCount = cursorX + MAX_LAG_COLUMN_COUNT;
      // A sample always falls in the same column, so the trace does not shimmer as it scrolls.
      const endColumn = Math.floor(recorder.traceBuffer.endIndex / SAMPLES_PER_COLUMN);
      const samples = recorder.traceBuffer.readSamples(
        (endColumn - columnCount) * SAMPLES_PER_COLUMN,
      );
      const trace = createTrace({
        audio: { samples, sampleRateHz: STORED_SAMPLE_RATE_HZ },
        window: { startSec: 0, endSec: (columnCount * SAMPLES_PER_COLUMN) / STORED_SAMPLE_RATE_HZ },
        size: { width: columnCount, height },
        fullScale: 1,
      });
      path.set(Skia.Path.MakeFromSVGString(trace.path) ?? emptyPath);
      pathEndColumn.set(endColumn);
      cursorColumn.set(animateClock(endColumn, SCROLL_LAG_SEC));
    }
    updateTrace();
    return recorder.subscribe(updateTrace);
  }, [recorder, cursorX, height, emptyPath, path, pathEndColumn, cursorColumn]);

  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <TraceGrid width={width} height={height} cellSize={sizes.gridMinor} colors={colors} />
      <Group clip={{ x: 0, y: 0, width: cursorX, height }}>
        <Path path={path} transform={transform} color={colors.trace} />
      </Group>
      <Rect x={cursorX - 0.75} y={0} width={1.5} height={height} color={colors.accent} />
      <Circle cx={cursorX} cy={height / 2} r={4} color={colors.accent} />
    </Canvas>
  );
});
