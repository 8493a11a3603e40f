import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '@/components/atoms/Chevron';
import { PeaksTrace } from '@/components/atoms/PeaksTrace';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { formatRelativeDate } from '@/formatting/dates';
import { describeGrade } from '@/formatting/text';
import { sizes, spacing } from '@/theme/layout';
import type { VisitHistoryEntry } from '../patientsApi';

const TRACE_DURATION_SEC = 1.6;

interface VisitRowProps {
  visit: VisitHistoryEntry;
  onPress: () => void;
}

export function VisitRow({ visit, onPress }: VisitRowProps): ReactElement {
  const isTraceShown = !useIsLargeText();
  const grade = visit.result?.grade ?? null;
  const date = formatRelativeDate(visit.date);
  const status = VISIT_STATUS_LABELS[visit.status];
  const needsReview = visit.status === 'analyzed';

  return (
    <Pressable
      aria-label={[date, status, describeGrade(grade), visit.warning].filter(Boolean).join(', ')}
      feedback="opacity"
      onPress={onPress}
      style={styles.container}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{date}</Text>
          <Text
            variant={needsReview ? 'captionStrong' : 'caption'}
            color={needsReview ? 'accent' : 'textSecondary'}
          >
            {status}
          </Text>
        </View>
        <View style={styles.trace}>
          {isTraceShown && visit.trace && (
            <PeaksTrace {...visit.trace} maxDurationSec={TRACE_DURATION_SEC} />
          )}
        </View>
        <View style={styles.grade}>
          <GradeSummary grade={grade} />
        </View>
        <Chevron />
      </View>
      {visit.warning !== null && (
        <Text variant="captionStrong" color="warningText">
          {visit.warning}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', minHeight: sizes.visitRow, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flexShrink: 1, minWidth: 96 },
  trace: { flex: 1 },
  grade: { minWidth: 76, marginRight: spacing.xs },
});
