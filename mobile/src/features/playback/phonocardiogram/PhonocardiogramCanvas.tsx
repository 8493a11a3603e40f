import {
  Canvas,
  Group,
  Image,
  MitchellCubicSampling,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import type { PcmAudio } from '@thrum/core/audio';
import { memo, useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { TraceGrid } from '@/components/atoms/TraceGrid';
import { spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import { createSpectrogramImage } from './createSpectrogramImage';
import { useTraceTiles } from './useTraceTiles';
import { POINTS_PER_SEC } from './viewport';

const GRID_CELL_SIZE = 0.05 * POINTS_PER_SEC;
const GRID_PERIOD = 0.25 * POINTS_PER_SEC;
const PLAYHEAD_WIDTH = 2;
const TRACE_TRANSFORM = [{ translateY: spacing.sm }];

interface PhonocardiogramCanvasProps {
  audio: PcmAudio;
  gain: number;
  width: number;
  traceHeight: number;
  spectrogramHeight: number;
  playheadSec: SharedValue<number>;
  scrollX: DerivedValue<number>;
}

/** Draws the whole recording once. Following the playhead only changes transforms. */
export const PhonocardiogramCanvas = memo(function PhonocardiogramCanvas({
  audio,
  gain,
  width,
  traceHeight,
  spectrogramHeight,
  playheadSec,
  scrollX,
}: PhonocardiogramCanvasProps): ReactElement {
  const { colors } = useTheme();
  const tiles = useTraceTiles(audio, gain, traceHeight - 2 * spacing.sm);
  const spectrogram = useMemo(() => createSpectrogramImage(audio.samples), [audio]);
  const contentWidth = (audio.samples.length / audio.sampleRateHz) * POINTS_PER_SEC;
  const spectrogramBand = { x: 0, y: traceHeight, height: spectrogramHeight };

  const gridTransform = useDerivedValue(() => [{ translateX: -(scrollX.get() % GRID_PERIOD) }]);
  const contentTransform = useDerivedValue(() => [{ translateX: -scrollX.get() }]);
  const playheadTransform = useDerivedValue(() => [
    { translateX: playheadSec.get() * POINTS_PER_SEC - scrollX.get() - PLAYHEAD_WIDTH },
  ]);

  return (
    <Canvas style={{ width, height: traceHeight + spectrogramHeight, pointerEvents: 'none' }}>
      <Group transform={gridTransform}>
        <TraceGrid
          width={width + GRID_PERIOD}
          height={traceHeight}
          cellSize={GRID_CELL_SIZE}
          colors={colors}
        />
      </Group>
      <Rect {...spectrogramBand} width={width} color={colors.brand} />
      <Group transform={contentTransform}>
        <Group transform={TRACE_TRANSFORM} color={colors.trace}>
          {tiles.map((path, tileIndex) => (
            <Path key={tileIndex} path={path} />
          ))}
        </Group>
        <Image
          {...spectrogramBand}
          width={contentWidth}
          image={spectrogram}
          fit="fill"
          sampling={MitchellCubicSampling}
        />
      </Group>
      <Group transform={playheadTransform}>
        <Rect x={0} y={0} width={PLAYHEAD_WIDTH} height={traceHeight} color={colors.accent} />
        <Rect {...spectrogramBand} width={PLAYHEAD_WIDTH} color={colors.onBrand} />
      </Group>
    </Canvas>
  );
});
