import {
  ADJUSTED_LABEL,
  formatWeight,
  getAnalysisInputs,
  hasOverride,
  isAnalysisOutOfDate,
  LOW_CONFIDENCE_LABEL,
  OUT_OF_DATE_LABEL,
  type GradedRecording,
} from '@thrum/core/clinical';
import type { Patient, Visit } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { SectionLabel } from '@/components/molecules/Section';
import { TracePlayer } from '@/features/analysis/trace/TracePlayer';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { spacing, traceHeights } from '@/theme/layout';

/** Both cards show the same duration, so that their beats can be compared by eye. */
const PAGE_DURATION_SEC = 1.8;

export interface ComparedResult extends GradedRecording {
  visit: Visit;
}

interface ComparedResultCardProps extends ComparedResult {
  label: string;
  patient: Patient;
}

export function ComparedResultCard({
  label,
  patient,
  visit,
  recording,
  analysis,
  result,
}: ComparedResultCardProps): ReactElement {
  const { stage, heartRateBpm } = result;
  const isOutOfDate = isAnalysisOutOfDate(analysis, getAnalysisInputs(patient, visit, recording));
  const warnings = joinDetails([
    isOutOfDate && OUT_OF_DATE_LABEL,
    result.isLowConfidence && LOW_CONFIDENCE_LABEL,
  ]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <SectionLabel>{label}</SectionLabel>
          <Text variant="subtitle">{formatDate(visit.date)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              stage !== 'indeterminate' && `Stage ${stage}`,
              heartRateBpm !== null && `${heartRateBpm} bpm`,
              `${formatWeight(visit.weightKg)} kg`,
            ])}
          </Text>
          {hasOverride(analysis) && (
            <Text variant="captionStrong" color="accent">
              {ADJUSTED_LABEL}
            </Text>
          )}
          {warnings !== '' && (
            <Text variant="captionStrong" color="warningText">
              {warnings}
            </Text>
          )}
        </View>
        <GradeSummary grade={result.grade} />
      </View>
      <TracePlayer
        recording={recording}
        analysis={analysis}
        label={label.toLowerCase()}
        height={traceHeights.ready}
        pageDurationSec={PAGE_DURATION_SEC}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
