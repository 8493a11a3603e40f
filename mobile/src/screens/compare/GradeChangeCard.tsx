import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import type { SiteResult } from '@/features/visits/earlierResults';
import { formatCount } from '@/formatting/text';
import { getGradeColors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface GradeChangeCardProps {
  earlierResult: SiteResult;
  currentResult: SiteResult;
}

function describeGradeChange(earlierGrade: number, currentGrade: number): string {
  if (currentGrade === earlierGrade) return 'Same grade';
  if (earlierGrade === 0) return 'New murmur';
  if (currentGrade === 0) return 'No murmur this time';
  const gradeCount = formatCount(Math.abs(currentGrade - earlierGrade), 'grade');
  return `${currentGrade > earlierGrade ? 'Louder' : 'Softer'} by ${gradeCount}`;
}

export function GradeChangeCard({
  earlierResult,
  currentResult,
}: GradeChangeCardProps): ReactElement {
  const earlierGrade = earlierResult.take.grade;
  const currentGrade = currentResult.take.grade;
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {describeGradeChange(earlierGrade, currentGrade)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDistanceStrict(currentResult.visit.date, earlierResult.visit.date)} apart
        </Text>
      </View>
      <View aria-hidden style={styles.grades}>
        <Text variant="title" color="textSecondary">
          {earlierGrade}
        </Text>
        <Icon name="arrow-forward" size={18} color="textSecondary" />
        <Text variant="title" color={getGradeColors(currentGrade).number}>
          {currentGrade}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  grades: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
