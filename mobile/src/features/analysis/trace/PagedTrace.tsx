import { getPeak, type PcmAudio } from '@thrum/core/audio';
import type { Beat, MurmurTiming } from '@thrum/core/records';
import { createTrace, selectBeatWindow, type Size } from '@thrum/core/waveform';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePlayheadStep } from '@/features/playback/usePlayback';
import { borderWidths } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { AnnotatedTrace, SOUND_LABEL_HEIGHT } from './AnnotatedTrace';

const BEAT_COUNT = 3;

interface PagedTraceProps {
  audio: PcmAudio;
  beats: Beat[];
  murmurTiming: MurmurTiming | null;
  size: Size;
  /** Defaults to the duration of three beats. */
  pageDurationSec?: number;
  playheadSec: SharedValue<number>;
}

/** Shows the cleanest beats at rest, and during playback the page that contains the playhead. */
export function PagedTrace({
  audio,
  beats,
  murmurTiming,
  size,
  pageDurationSec,
  playheadSec,
}: PagedTraceProps): ReactElement {
  const styles = useStyles();
  const initialWindow = useMemo(
    () =>
      selectBeatWindow(
        audio,
        beats,
        pageDurationSec ? { durationSec: pageDurationSec } : { beatCount: BEAT_COUNT },
      ),
    [audio, beats, pageDurationSec],
  );
  const durationSec = initialWindow.endSec - initialWindow.startSec;
  const pageIndex = usePlayheadStep(playheadSec, durationSec);

  const trace = useMemo(() => {
    const { samples, sampleRateHz } = audio;
    const { startSec, endSec } = initialWindow;
    // Every page has the resting window's scale, so that a quiet page is not magnified.
    const fullScale = getPeak(samples.subarray(startSec * sampleRateHz, endSec * sampleRateHz));
    const window =
      pageIndex === null
        ? initialWindow
        : { startSec: pageIndex * durationSec, endSec: (pageIndex + 1) * durationSec };
    return createTrace({ audio, window, size, beats, murmurTiming, fullScale });
  }, [audio, beats, murmurTiming, size, initialWindow, pageIndex, durationSec]);

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * ((playheadSec.get() / durationSec) % 1)}%` }],
  }));

  return (
    <View style={styles.page}>
      <AnnotatedTrace trace={trace} size={size} />
      {pageIndex !== null && <Animated.View style={[styles.playhead, playheadStyle]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: SOUND_LABEL_HEIGHT,
    bottom: 0,
    width: '100%',
    borderLeftWidth: borderWidths.selected,
    borderLeftColor: colors.accent,
  },
}));
