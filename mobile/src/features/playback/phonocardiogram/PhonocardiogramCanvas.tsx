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
import { getTickStepSec } from './viewport';

const GRID_CELLS_PER_TICK = 10;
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
  pointsPerSec: number;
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
  pointsPerSec,
}: PhonocardiogramCanvasProps): ReactElement {
  const { colors } = useTheme();
  const tiles = useTraceTiles(audio, gain, traceHeight - 2 * spacing.sm, pointsPerSec);
  const tickSpacing = getTickStepSec(pointsPerSec) * pointsPerSec;
  const spectrogram = useMemo(() => createSpectrogramImage(audio.samples), [audio]);
  const contentWidth = (audio.samples.length / audio.sampleRateHz) * pointsPerSec;
  const spectrogramBand = { x: 0, y: traceHeight, height: spectrogramHeight };

  const gridTransform = useDerivedValue(() => [{ translateX: -(scrollX.get() % tickSpacing) }]);
  const contentTransform = useDerivedValue(() => [{ translateX: -scrollX.get() }]);
  const playheadTransform = useDerivedValue(() => [
    { translateX: playheadSec.get() * pointsPerSec - scrollX.get() - PLAYHEAD_WIDTH },
  ]);

  return (
    <Canvas style={{ width, height: traceHeight + spectrogramHeight, pointerEvents: 'none' }}>
      <Group transform={gridTransform}>
        <TraceGrid
          width={width + tickSpacing}
          height={traceHeight}
          cellSize={tickSpacing / GRID_CELLS_PER_TICK}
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
