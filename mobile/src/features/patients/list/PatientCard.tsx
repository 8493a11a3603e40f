import { getFlagHeadline } from '@thrum/core/assessment';
import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { formatDate, formatRelativeDate } from '@/formatting/dates';
import { describeGrade, joinDetails } from '@/formatting/text';
import type { PatientListRow } from '@/services/database/Repositories';
import { spacing } from '@/theme/layout';
import { formatPatientAge } from '../patientLabels';

const SEPARATOR_WIDTH = spacing.md;

interface PatientCardProps {
  row: PatientListRow;
  onOpen: (patientId: string) => void;
}

/** Returns what qualifies the card's grade, or an empty string. */
function describeGradeWarnings({ summary }: PatientListRow): string {
  const { gradeDate, lastVisitDate, flags } = summary;
  return joinDetails([
    gradeDate !== null && gradeDate !== lastVisitDate && `Grade from ${formatDate(gradeDate)}`,
    getFlagHeadline(flags),
  ]);
}

export const PatientCard = memo(function PatientCard({
  row,
  onOpen,
}: PatientCardProps): ReactElement {
  const { patient } = row;
  const { grade, lastVisitDate, visitIdsToReview } = row.summary;
  const needsReview = visitIdsToReview.length > 0;
  const ageAndOwner = joinDetails([formatPatientAge(patient), patient.ownerLabel]);
  const visitDate = lastVisitDate === null ? null : formatRelativeDate(lastVisitDate);
  const warnings = describeGradeWarnings(row);
  const accessibilityLabelParts = [
    patient.name,
    patient.breed,
    ageAndOwner,
    describeGrade(grade),
    warnings,
    visitDate && `Last visit ${visitDate}`,
    needsReview && VISIT_STATUS_LABELS.analyzed,
  ];

  return (
    <Card
      aria-label={accessibilityLabelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(patient.id)}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text variant="subtitle" numberOfLines={1} style={styles.shrinking}>
              {patient.name}
            </Text>
            {needsReview && <Chip label={VISIT_STATUS_LABELS.analyzed} tone="accent" />}
          </View>
          <View style={styles.details}>
            {[patient.breed, ageAndOwner].filter(Boolean).map((detail, index) => (
              <View key={index} style={styles.detail}>
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  style={styles.separator}
                >
                  ·
                </Text>
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.shrinking}
                >
                  {detail}
                </Text>
              </View>
            ))}
          </View>
        </View>
        <GradeSummary grade={grade} />
      </View>
      {visitDate !== null && (
        <View style={styles.row}>
          <View style={styles.growing} />
          <Text variant="caption" color="textSecondary" align="right" style={styles.date}>
            {visitDate}
          </Text>
        </View>
      )}
      {warnings !== '' && (
        <Text variant="captionStrong" color="warningText">
          {warnings}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  texts: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  // The negative margin clips the separator at the start of each line.
  details: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 2, marginLeft: -SEPARATOR_WIDTH },
  detail: { flexDirection: 'row', maxWidth: '100%' },
  separator: { flexShrink: 0, width: SEPARATOR_WIDTH },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  date: { minWidth: 76 },
});
