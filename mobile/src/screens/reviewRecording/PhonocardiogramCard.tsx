import type { Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { MeasuredView } from '@/components/atoms/MeasuredView';
import { Skeleton } from '@/components/atoms/Skeleton';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { Phonocardiogram } from '@/features/playback/phonocardiogram/Phonocardiogram';
import { SpeakerHint } from '@/features/playback/SpeakerHint';
import type { Playback } from '@/features/playback/usePlayback';
import type { RecordingAudio } from '@/features/playback/useRecordingAudio';
import { sizes, spacing } from '@/theme/layout';
import { SitePicker } from './SitePicker';

interface PhonocardiogramCardProps {
  recording: Recording;
  recordingAudio: RecordingAudio;
  gain: number;
  playback: Playback;
  isZoomedOut: boolean;
}

/** Takes the free height of its parent. */
export function PhonocardiogramCard({
  recording,
  recordingAudio,
  gain,
  playback,
  isZoomedOut,
}: PhonocardiogramCardProps): ReactElement {
  const { audio, errorMessage, retryLoading } = recordingAudio;
  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.header}>
        {playback.isOutputLimited ? (
          <SpeakerHint />
        ) : (
          <>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.inputName}
            >
              {recording.inputName}
            </Text>
            <SitePicker recording={recording} />
          </>
        )}
      </View>
      <Divider />
      {errorMessage === null ? (
        <MeasuredView
          accessible
          role="img"
          aria-label={audio ? 'Phonocardiogram' : 'Loading'}
          style={styles.chart}
        >
          {(size) =>
            audio ? (
              <Phonocardiogram
                audio={audio}
                gain={gain}
                playback={playback}
                isZoomedOut={isZoomedOut}
                {...size}
              />
            ) : (
              <Skeleton height={size.height} radius={0} />
            )
          }
        </MeasuredView>
      ) : (
        <View style={[styles.chart, styles.error]}>
          <Notice message={errorMessage} action={{ label: 'Try again', onPress: retryLoading }} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.cardPadding,
  },
  inputName: { flex: 1 },
  chart: { flexGrow: 1, minHeight: 152 },
  error: { justifyContent: 'center', padding: spacing.cardPadding },
});
