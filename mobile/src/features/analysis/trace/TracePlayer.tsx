import type { Take } from '@thrum/core/assessment';
import { WAVEFORM_PEAK_SEC, type Beat, type Recording } from '@thrum/core/records';
import { createPeaksTrace } from '@thrum/core/waveform';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '@/components/atoms/PlayButton';
import { Skeleton } from '@/components/atoms/Skeleton';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { SpeakerHint } from '@/features/playback/SpeakerHint';
import { usePlayback, usePlayheadStep } from '@/features/playback/usePlayback';
import { useRecordingAudio } from '@/features/playback/useRecordingAudio';
import { formatDuration } from '@/formatting/dates';
import { spacing, traceHeights } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { AnnotatedTrace, SOUND_LABEL_HEIGHT } from './AnnotatedTrace';
import { PagedTrace } from './PagedTrace';
import { TraceLegend } from './TraceLegend';

/** The drawing stretches from this width to its parent's. */
const TRACE_SIZE = { width: 320, height: traceHeights.result };
const NO_BEATS: Beat[] = [];
/** How much of the stored envelope is drawn when the audio is unavailable. */
const FALLBACK_PEAK_COUNT = Math.round(1.8 / WAVEFORM_PEAK_SEC);

interface TracePlayerProps {
  recording: Recording;
  take: Take;
  /** Names the recording for screen readers, such as "mitral recording". */
  label: string;
  caption?: string;
  pageDurationSec?: number;
}

/** A graded recording's annotated trace, with its play button, legend and input name. */
export function TracePlayer({
  recording,
  take,
  label,
  caption,
  pageDurationSec,
}: TracePlayerProps): ReactElement {
  const { audio, errorMessage, retryLoading } = useRecordingAudio(recording);
  const { isPlaying, isLoading, isOutputLimited, togglePlayback, playheadSec } =
    usePlayback(recording);
  const elapsedSec = usePlayheadStep(playheadSec, 1);

  const beats = take.analysis?.beats ?? NO_BEATS;
  const murmurTiming = take.timing;
  const isMurmurMarked = murmurTiming !== null && beats.length > 0;
  const traceOptions = { size: TRACE_SIZE, beats, murmurTiming };

  function renderTrace(): ReactElement {
    if (audio !== null) {
      return (
        <PagedTrace
          {...traceOptions}
          audio={audio}
          pageDurationSec={pageDurationSec}
          playheadSec={playheadSec}
        />
      );
    }
    if (errorMessage === null) return <Skeleton height={TRACE_SIZE.height + SOUND_LABEL_HEIGHT} />;
    const waveformPeaks = recording.waveformPeaks.slice(0, FALLBACK_PEAK_COUNT);
    return (
      <AnnotatedTrace
        trace={createPeaksTrace({ ...recording, ...traceOptions, waveformPeaks })}
        size={TRACE_SIZE}
      />
    );
  }

  return (
    <View style={styles.player}>
      <View
        accessible
        role="img"
        aria-label={`Heart sound graph${isMurmurMarked ? ' with the murmur marked' : ''}`}
      >
        {renderTrace()}
      </View>
      <View style={styles.controls}>
        <PlayButton
          label={label}
          isPlaying={isPlaying}
          isLoading={isLoading}
          disabled={errorMessage !== null}
          onPress={togglePlayback}
        />
        <View style={styles.details}>
          <View style={styles.legendRow}>
            <Text variant="captionStrong" isTabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatDuration(elapsedSec ?? recording.durationSec)}
            </Text>
            <TraceLegend hasMurmur={isMurmurMarked} />
          </View>
          {[caption, recording.inputName].filter(Boolean).map((line) => (
            <Text key={line} variant="caption" color="textSecondary" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      {isOutputLimited && <SpeakerHint />}
      {errorMessage !== null && (
        <Notice
          icon="cloud-offline-outline"
          message={errorMessage}
          action={{ label: 'Try again', onPress: retryLoading }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
