import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { PeaksTrace } from '@/components/atoms/PeaksTrace';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { formatRelativeDate } from '@/formatting/dates';
import { describeGrade, joinDetails } from '@/formatting/text';
import type { PatientListRow } from '@/services/database/Repositories';
import { spacing } from '@/theme/layout';
import { formatPatientAge } from '../patientLabels';

interface PatientCardProps {
  row: PatientListRow;
  onOpen: (patientId: string) => void;
}

export const PatientCard = memo(function PatientCard({
  row,
  onOpen,
}: PatientCardProps): ReactElement {
  const { patient, lastVisitDate, trace, needsReview } = row;
  const grade = row.lastResult?.grade ?? null;
  const ageAndOwner = joinDetails([formatPatientAge(patient), patient.ownerLabel]);
  const visitDate = lastVisitDate === null ? null : formatRelativeDate(lastVisitDate);
  const spokenDetails = [
    patient.name,
    patient.breed,
    ageAndOwner,
    describeGrade(grade),
    visitDate && `Last visit ${visitDate}`,
    needsReview && VISIT_STATUS_LABELS.analyzed,
  ];

  return (
    <Card
      aria-label={spokenDetails.filter(Boolean).join(', ')}
      onPress={() => onOpen(patient.id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.growing}>
          <View style={styles.nameRow}>
            <Text variant="subtitle" numberOfLines={1} style={styles.shrinking}>
              {patient.name}
            </Text>
            {needsReview && <Chip label={VISIT_STATUS_LABELS.analyzed} tone="accent" />}
          </View>
          {/* The breed is truncated first, because age and owner distinguish dogs that share a name. */}
          <View style={styles.detailRow}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {patient.breed}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.ageAndOwner}
            >
              {patient.breed && ageAndOwner ? `\u00A0· ${ageAndOwner}` : ageAndOwner}
            </Text>
          </View>
        </View>
        <GradeSummary grade={grade} />
      </View>
      {visitDate !== null && (
        <View style={styles.row}>
          <View style={styles.growing}>{trace && <PeaksTrace {...trace} />}</View>
          <Text variant="caption" color="textSecondary" align="right" style={styles.date}>
            {visitDate}
          </Text>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  detailRow: { flexDirection: 'row', marginTop: 2 },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  ageAndOwner: { flexShrink: 0, maxWidth: '65%' },
  date: { minWidth: 76 },
});
