import { getVisitDate, type AssessedVisit } from '@thrum/core/assessment';
import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '@/components/atoms/Chevron';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { RecordingTrace } from '@/components/molecules/RecordingTrace';
import { formatRelativeDate } from '@/formatting/dates';
import { describeGrade } from '@/formatting/text';
import { sizes, spacing } from '@/theme/layout';

const TRACE_DURATION_SEC = 1.6;

interface VisitRowProps extends AssessedVisit {
  today: string;
  onPress: () => void;
}

export function VisitRow({ visit, assessment, today, onPress }: VisitRowProps): ReactElement {
  const isTraceShown = !useIsLargeText();
  const { grade, isClear, loudestTake, review, sites, flags } = assessment;
  const take = loudestTake ?? sites.flatMap(({ takes }) => takes).at(0);
  const date = formatRelativeDate(getVisitDate(visit), parseISO(today));
  const needsReview = review === null && sites.some(({ isRecorded }) => isRecorded);
  const unrecordedStatus = take === undefined ? 'No recording' : VISIT_STATUS_LABELS.draft;
  const status =
    needsReview || review
      ? VISIT_STATUS_LABELS[review ? 'reviewed' : 'analyzed']
      : unrecordedStatus;
  // The dog's history is on the record card, so only this visit's own flags are listed.
  const warnings = joinParts(flags.map(({ kind, label }) => kind !== 'history' && label));

  return (
    <Pressable
      aria-label={[date, status, describeGrade(grade), warnings].filter(Boolean).join(', ')}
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
          {isTraceShown && take?.recording && (
            <RecordingTrace
              recording={take.recording}
              take={take}
              maxDurationSec={TRACE_DURATION_SEC}
            />
          )}
        </View>
        <View style={styles.grade}>
          <GradeSummary grade={grade} isClear={isClear} />
        </View>
        <Chevron />
      </View>
      {warnings !== '' && (
        <Text variant="captionStrong" color="warningText">
          {warnings}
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
