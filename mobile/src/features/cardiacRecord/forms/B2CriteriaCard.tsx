import {
  findLastGrade,
  getB2Criteria,
  getVisitDate,
  type B2Criterion,
} from '@thrum/core/assessment';
import { formatWeight } from '@thrum/core/clinic';
import type { Visit } from '@thrum/core/records';
import { CRITERION_STATUS_LABELS, formatCriterionValue, joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { ListCard } from '@/components/molecules/ListCard';
import { RowContent } from '@/components/molecules/RowContent';
import { SectionLabel } from '@/components/molecules/Section';
import { formatDate } from '@/formatting/dates';
import { useClinicSettings } from '@/store/contexts';
import { sizes, spacing } from '@/theme/layout';
import type { Measurements } from './testFormSchema';

const STATUS_APPEARANCES = {
  met: { icon: 'checkmark-circle', color: 'accent' },
  not_met: { icon: 'close-circle-outline', color: 'textSecondary' },
  not_measured: { icon: 'ellipse-outline', color: 'iconMuted' },
} as const;

const STAND_IN_HINT = 'May stand in without an echo';

interface B2CriteriaCardProps {
  measurements: Measurements;
  /** The test's calendar date. */
  date: string;
  visits: Visit[];
}

export function B2CriteriaCard({ measurements, date, visits }: B2CriteriaCardProps): ReactElement {
  const { weightUnit } = useClinicSettings();
  const lastGrade = findLastGrade(visits.filter((visit) => getVisitDate(visit) <= date));
  const { criteria, radiographicCriteria } = getB2Criteria(measurements, lastGrade?.grade ?? null);
  const metCount = criteria.filter(({ status }) => status === 'met').length;
  const hasRadiograph = radiographicCriteria.some(({ value }) => value !== null);

  const { lviddCm, weightKg } = measurements;
  const hints: Record<B2Criterion['id'], string> = {
    murmur: lastGrade ? `From the visit on ${formatDate(lastGrade.date)}` : 'No grade by this date',
    laAo: 'Left atrium to aorta',
    lviddn:
      lviddCm !== null && weightKg !== null
        ? `From ${lviddCm} cm at ${formatWeight(weightKg, weightUnit)}`
        : 'Needs LVIDd and the weight',
    vhs: 'Vertebral heart score',
    vhsWithoutEcho: STAND_IN_HINT,
    vlasWithoutEcho: STAND_IN_HINT,
  };

  return (
    <ListCard>
      <View aria-live="polite" style={styles.header}>
        <SectionLabel>Stage B2 criteria</SectionLabel>
        <Chip
          label={`${metCount} of ${criteria.length} met`}
          tone={metCount === criteria.length ? 'accent' : 'neutral'}
        />
      </View>
      {[...criteria, ...(hasRadiograph ? radiographicCriteria : [])].map((criterion) => (
        <CriterionRow key={criterion.id} criterion={criterion} hint={hints[criterion.id]} />
      ))}
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        Normals vary by breed. A vet sets the stage.
      </Text>
    </ListCard>
  );
}

function CriterionRow({ criterion, hint }: { criterion: B2Criterion; hint: string }): ReactElement {
  const { icon, color } = STATUS_APPEARANCES[criterion.status];
  const label = CRITERION_STATUS_LABELS[criterion.status];
  const title = `${criterion.name} ${criterion.threshold}`;
  const valueText = formatCriterionValue(criterion);
  return (
    <View accessible aria-label={joinParts([title, label, valueText], ', ')}>
      <RowContent
        title={title}
        subtitle={hint}
        leading={<Icon name={icon} size={22} color={color} />}
        trailing={
          <View style={styles.value}>
            {valueText !== null && <Text variant="subtitle">{valueText}</Text>}
            {criterion.status !== 'met' && (
              <Text variant="axisLabel" color="textSecondary">
                {label}
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  value: { alignItems: 'flex-end' },
  footnote: { paddingVertical: spacing.sm },
});
