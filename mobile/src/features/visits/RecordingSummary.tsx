import { SITE_LABELS, type RecordingState } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { RecordingTrace } from '@/components/molecules/RecordingTrace';
import { spacing } from '@/theme/layout';
import { describeRecordingState } from './describeRecording';

const TRACE_DURATION_SEC = 2.4;

/** A recording's site, trace and grade, in one row. */
export function RecordingSummary({ state }: { state: RecordingState }): ReactElement {
  const { recording, analysis, status } = state;
  const { grade, qualifier } = describeRecordingState(state);

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{SITE_LABELS[recording.site]}</Text>
          {qualifier && (
            <Text variant="captionStrong" color={qualifier.color}>
              {qualifier.label}
            </Text>
          )}
        </View>
        <RecordingTrace
          recording={recording}
          analysis={analysis}
          color={status === 'unreadable' ? 'iconMuted' : 'trace'}
          maxDurationSec={TRACE_DURATION_SEC}
        />
      </View>
      <View style={styles.grade}>
        <GradeSummary grade={grade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  grade: { minWidth: 76 },
});
