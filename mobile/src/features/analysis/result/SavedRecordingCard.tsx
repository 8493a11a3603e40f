import type { Recording } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { PlayButton } from '@/components/atoms/PlayButton';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { RecordingTrace } from '@/components/molecules/RecordingTrace';
import { SpeakerHint } from '@/features/playback/SpeakerHint';
import { usePlayback } from '@/features/playback/usePlayback';
import { formatLength } from '@/formatting/text';
import { UNASSIGNED_VISIT_ID } from '@/services/database/unassignedRecording';
import { spacing } from '@/theme/layout';

const TRACE_HEIGHT = 56;

interface SavedRecordingCardProps {
  recording: Recording;
  isUnreadable: boolean;
}

/** A recording that has no grade, with its play button. */
export function SavedRecordingCard({
  recording,
  isUnreadable,
}: SavedRecordingCardProps): ReactElement {
  const { isPlaying, isLoading, isOutputLimited, togglePlayback } = usePlayback(recording);
  const storageLabel =
    recording.visitId === UNASSIGNED_VISIT_ID ? 'Kept on this phone' : 'Recording saved';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="subtitle">{isUnreadable ? 'Unreadable' : storageLabel}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {joinParts([formatLength(recording.durationSec), recording.inputName])}
          </Text>
        </View>
        <GradeSummary grade={null} />
      </View>
      <View style={styles.row}>
        <PlayButton
          label={`${recording.site} recording`}
          variant="tinted"
          isPlaying={isPlaying}
          isLoading={isLoading}
          onPress={togglePlayback}
        />
        <RecordingTrace
          recording={recording}
          height={TRACE_HEIGHT}
          color={isUnreadable ? 'iconMuted' : 'trace'}
        />
      </View>
      {isOutputLimited && <SpeakerHint />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
