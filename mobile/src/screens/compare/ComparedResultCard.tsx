import { getVisitDate, type VisitAssessment } from '@thrum/core/assessment';
import { formatWeight } from '@thrum/core/clinic';
import { ADJUSTED_LABEL } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { SectionLabel } from '@/components/molecules/Section';
import { TracePlayer } from '@/features/analysis/trace/TracePlayer';
import type { SiteResult } from '@/features/visits/earlierResults';
import { formatDate } from '@/formatting/dates';
import { preventBreaksInDetails } from '@/formatting/text';
import { useClinicSettings } from '@/store/contexts';
import { spacing } from '@/theme/layout';

/** Both cards show the same duration, so that their beats can be compared by eye. */
const PAGE_DURATION_SEC = 1.8;

interface ComparedResultCardProps extends SiteResult {
  label: string;
  assessment: VisitAssessment;
}

export function ComparedResultCard({
  label,
  visit,
  take,
  assessment: { stage, flags, measuredWeightKg, isClear },
}: ComparedResultCardProps): ReactElement {
  const { weightUnit } = useClinicSettings();
  const { recording, heartRateBpm, gradeSource } = take;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <SectionLabel>{label}</SectionLabel>
          <Text variant="subtitle">{formatDate(getVisitDate(visit))}</Text>
          <Text variant="caption" color="textSecondary">
            {preventBreaksInDetails(
              joinParts([
                stage.value !== 'indeterminate' && stage.label,
                heartRateBpm !== null && `${heartRateBpm} bpm`,
                measuredWeightKg !== null && formatWeight(measuredWeightKg, weightUnit),
                recording === null && 'No recording',
              ]),
            )}
          </Text>
          {(gradeSource === 'adjusted' || gradeSource === 'by_ear') && (
            <Text variant="captionStrong" color="accentText">
              {ADJUSTED_LABEL}
            </Text>
          )}
          {flags.length > 0 && (
            <Text variant="captionStrong" color="warningText">
              {joinParts(flags.map((flag) => flag.label))}
            </Text>
          )}
        </View>
        <GradeSummary grade={take.grade} isClear={isClear} />
      </View>
      {recording && (
        <TracePlayer
          take={take}
          recording={recording}
          label={label.toLowerCase()}
          pageDurationSec={PAGE_DURATION_SEC}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
