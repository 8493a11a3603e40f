import type { PcmAudio } from '@thrum/core/audio';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { MeasuredView } from '@/components/atoms/MeasuredView';
import { PlayButton } from '@/components/atoms/PlayButton';
import { getAdjustableProps } from '@/components/atoms/Slider';
import { Text } from '@/components/atoms/Text';
import { formatDuration } from '@/formatting/dates';
import { spacing, traceHeights } from '@/theme/layout';
import { Scrubber } from './phonocardiogram/Scrubber';
import { usePlayheadStep, type Playback } from './usePlayback';

interface PlaybackControlsProps {
  /** Null while loading. */
  audio: PcmAudio | null;
  playback: Playback;
  isZoomedOut: boolean;
}

export function PlaybackControls({
  audio,
  playback,
  isZoomedOut,
}: PlaybackControlsProps): ReactElement {
  const { isPlaying, isLoading, playheadSec, durationSec, togglePlayback, seekToPosition } =
    playback;
  const wholeSec = usePlayheadStep(playheadSec, 1) ?? 0;

  function seekByOffset(offsetSec: number): void {
    seekToPosition(clamp(wholeSec + offsetSec, 0, durationSec));
  }

  return (
    <View style={styles.controls}>
      <PlayButton
        size="large"
        isPlaying={isPlaying}
        isLoading={isLoading}
        onPress={togglePlayback}
      />
      <View style={styles.timeline}>
        <MeasuredView
          {...getAdjustableProps(seekByOffset)}
          aria-label="Waveform position"
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSec)}
          aria-valuenow={wholeSec}
          aria-valuetext={`${wholeSec} of ${Math.floor(durationSec)} seconds`}
          style={styles.scrubber}
        >
          {(size) =>
            audio && (
              <Scrubber audio={audio} playback={playback} isZoomedOut={isZoomedOut} {...size} />
            )
          }
        </MeasuredView>
        <View aria-hidden style={styles.times}>
          <Text variant="axisLabel" isTabular>
            {formatDuration(wholeSec)}
          </Text>
          <Text variant="axisLabel" color="textSecondary" isTabular>
            {formatDuration(durationSec)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  timeline: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  scrubber: { height: traceHeights.scrubber },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
