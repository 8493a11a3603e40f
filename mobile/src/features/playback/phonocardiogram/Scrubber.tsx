import { Canvas, Group, Path, RoundedRect, Skia } from '@shopify/react-native-skia';
import { getQuantile, type PcmAudio } from '@thrum/core/audio';
import { computeColumns, createColumnsPath, type Size } from '@thrum/core/waveform';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { borderWidths, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import type { Playback } from '../usePlayback';
import { useScrubGesture } from './useScrubGesture';
import { getPointsPerSec, getWindowStartSec } from './viewport';

/** Below the peak, so that one handling noise does not flatten every beat. */
const FULL_SCALE_QUANTILE = 0.98;
const TRACE_INSET = 5;
const TRACE_TRANSFORM = [{ translateY: TRACE_INSET }];
const MIN_MARKER_WIDTH = 10;
const MARKER_STROKE = borderWidths.selected;

interface ScrubberProps extends Size {
  audio: PcmAudio;
  playback: Playback;
  isZoomedOut: boolean;
}

/** The whole recording, with a marker around the part that the phonocardiogram shows. */
export function Scrubber({
  audio,
  playback,
  isZoomedOut,
  width,
  height,
}: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  const { playheadSec, durationSec, seekToPosition } = playback;
  const chartWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  const windowSec = chartWidth / getPointsPerSec(chartWidth, durationSec, isZoomedOut);
  const markerWidth = clamp((width * windowSec) / durationSec, MIN_MARKER_WIDTH, width);
  const marker = {
    x: MARKER_STROKE / 2,
    y: MARKER_STROKE / 2,
    width: markerWidth - MARKER_STROKE,
    height: height - MARKER_STROKE,
    r: 6,
  };

  const path = useMemo(() => {
    const size = { width, height: height - 2 * TRACE_INSET };
    const columns = computeColumns(audio.samples, width);
    const fullScale = getQuantile(columns.maxima, FULL_SCALE_QUANTILE);
    return Skia.Path.MakeFromSVGString(createColumnsPath(columns, size, fullScale));
  }, [audio, width, height]);

  const playedClip = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: (width * playheadSec.get()) / durationSec,
    height,
  }));
  const markerTransform = useDerivedValue(() => {
    const startSec = getWindowStartSec(playheadSec.get(), windowSec, durationSec);
    return [{ translateX: Math.min((width * startSec) / durationSec, width - markerWidth) }];
  });

  function getPositionSec({ x }: { x: number }): number {
    'worklet';
    return clamp(x / width, 0, 1) * durationSec;
  }
  const panGesture = useScrubGesture(playback, getPositionSec);
  const tapGesture = useTapGesture({
    onActivate: (event) => {
      scheduleOnRN(seekToPosition, getPositionSec(event));
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View>
        <Canvas style={{ width, height, pointerEvents: 'none' }}>
          {path && (
            <Group transform={TRACE_TRANSFORM}>
              <Path path={path} color={colors.iconMuted} />
              <Path path={path} color={colors.trace} clip={playedClip} />
            </Group>
          )}
          <Group transform={markerTransform}>
            <RoundedRect {...marker} color={colors.accentTint} />
            <RoundedRect
              {...marker}
              color={colors.accent}
              style="stroke"
              strokeWidth={MARKER_STROKE}
            />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
