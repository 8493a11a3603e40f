import { SPECTROGRAM_MAX_HZ, type PcmAudio } from '@thrum/core/audio';
import type { Size } from '@thrum/core/waveform';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { Text } from '@/components/atoms/Text';
import { radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import type { Playback } from '../usePlayback';
import { PhonocardiogramCanvas } from './PhonocardiogramCanvas';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { useScrubGesture } from './useScrubGesture';
import { getPointsPerSec, getWindowStartSec } from './viewport';

const MAX_SPECTROGRAM_FRACTION = 0.33;

interface PhonocardiogramProps extends Size {
  audio: PcmAudio;
  gain: number;
  playback: Playback;
  /** Fits the whole recording into width. */
  isZoomedOut: boolean;
}

/** A trace, a spectrogram and a time axis that follow the playhead. Dragging them moves it. */
export function Phonocardiogram({
  audio,
  gain,
  playback,
  isZoomedOut,
  width,
  height,
}: PhonocardiogramProps): ReactElement {
  const styles = useStyles();
  const { playheadSec, durationSec } = playback;
  const pointsPerSec = getPointsPerSec(width, durationSec, isZoomedOut);
  const deferredGain = useDeferredValue(gain);
  const canvasHeight = height - TIME_AXIS_HEIGHT;
  const spectrogramHeight = Math.min(
    sizes.spectrogram,
    Math.round(canvasHeight * MAX_SPECTROGRAM_FRACTION),
  );
  const traceHeight = canvasHeight - spectrogramHeight;

  const scrollX = useDerivedValue(
    () => pointsPerSec * getWindowStartSec(playheadSec.get(), width / pointsPerSec, durationSec),
  );
  const gesture = useScrubGesture(playback, ({ x, changeX }) => {
    'worklet';
    return isZoomedOut ? x / pointsPerSec : playheadSec.get() - changeX / pointsPerSec;
  });

  return (
    <GestureDetector gesture={gesture}>
      <View>
        <PhonocardiogramCanvas
          audio={audio}
          gain={deferredGain}
          width={width}
          traceHeight={traceHeight}
          spectrogramHeight={spectrogramHeight}
          playheadSec={playheadSec}
          scrollX={scrollX}
          pointsPerSec={pointsPerSec}
        />
        <View style={[styles.frequencyLabel, { top: traceHeight }]}>
          <Text variant="axisLabel" color="onBrand">{`0–${SPECTROGRAM_MAX_HZ} Hz`}</Text>
        </View>
        <TimeAxis
          durationSec={durationSec}
          playheadSec={playheadSec}
          scrollX={scrollX}
          pointsPerSec={pointsPerSec}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frequencyLabel: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderBottomRightRadius: radii.segment,
    backgroundColor: colors.brand,
    opacity: 0.85,
  },
}));
