import type { VisitAssessment } from '@thrum/core/assessment';
import { ADJUSTED_LABEL } from '@thrum/core/clinical';
import { formatGrade } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { formatMonth } from '@/formatting/dates';
import { spacing } from '@/theme/layout';
import { describeMurmur } from './visitLabels';

interface VisitSummaryProps {
  assessment: VisitAssessment;
  /** The lines below the title. Empty ones are left out. */
  details: string[];
}

function listChips({ grade, previousGrade, loudestTake, flags }: VisitAssessment): ReactElement[] {
  const chips = flags.map(({ label }) => (
    <Chip key={label} label={label} tone="warning" icon="warning" />
  ));
  if (grade !== null && previousGrade !== null && grade !== previousGrade.grade) {
    const isLouder = grade > previousGrade.grade;
    chips.unshift(
      <Chip
        key="change"
        label={`${isLouder ? 'Up' : 'Down'} from ${formatGrade(previousGrade.grade)} in ${formatMonth(previousGrade.date)}`}
        tone={isLouder ? 'warning' : 'neutral'}
        icon={isLouder ? 'trending-up' : 'trending-down'}
      />,
    );
  }
  if (loudestTake?.gradeSource === 'adjusted' || loudestTake?.gradeSource === 'by_ear')
    chips.push(<Chip key="adjusted" label={ADJUSTED_LABEL} tone="accent" />);
  return chips;
}

/** A visit's grade, its change since the visit before, and its flags. */
export function VisitSummary({ assessment, details }: VisitSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { grade, isClear } = assessment;
  const chips = listChips(assessment);

  return (
    <View style={styles.summary}>
      <View style={!isLargeText && styles.row}>
        {grade === null ? (
          <IconTile name="pulse-outline" tone="neutral" size={48} />
        ) : (
          <GradeNumber grade={grade} isClear={isClear} size="display" />
        )}
        <View style={!isLargeText && styles.texts}>
          <Text role="heading" variant="subtitle">
            {describeMurmur(assessment)}
          </Text>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="caption" color="textSecondary">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {chips.length > 0 && <View style={styles.chips}>{chips}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 68 },
  texts: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
