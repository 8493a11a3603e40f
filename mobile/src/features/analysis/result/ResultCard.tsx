import {
  ADJUSTED_LABEL,
  formatConfidence,
  LOW_CONFIDENCE_LABEL,
  type DisplayedResult,
} from '@thrum/core/clinical';
import { MAX_LEVINE_GRADE } from '@thrum/core/records';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { Divider } from '@/components/atoms/Divider';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { GradeWord } from '@/components/atoms/GradeWord';
import { Text } from '@/components/atoms/Text';
import { joinDetails } from '@/formatting/text';
import { spacing } from '@/theme/layout';
import { GradeScale } from './GradeScale';

interface ResultCardProps {
  result: DisplayedResult;
  /** Drawn under a divider. */
  children: ReactNode;
}

export function ResultCard({ result, children }: ResultCardProps): ReactElement {
  const { grade, murmurPresent, isGradeAdjusted, isLowConfidence } = result;
  return (
    <Card variant="hero" style={styles.card}>
      <Text role="heading" variant="headline">
        {murmurPresent ? 'Murmur detected' : 'No murmur detected'}
      </Text>
      <Text variant="caption" color="textSecondary">
        {describeConfidence(result)}
      </Text>
      {(isGradeAdjusted || isLowConfidence) && (
        <View style={styles.chips}>
          {isGradeAdjusted && <Chip label={ADJUSTED_LABEL} tone="accent" />}
          {isLowConfidence && <Chip label={LOW_CONFIDENCE_LABEL} tone="warning" icon="warning" />}
        </View>
      )}
      <View style={styles.gradeRow}>
        <View style={styles.grade}>
          <GradeNumber grade={grade} size="display" />
          {murmurPresent && <GradeWord grade={grade} variant="subtitle" />}
        </View>
        <View style={styles.scale}>
          <GradeScale grade={grade} />
        </View>
      </View>
      {children && (
        <>
          <Divider />
          <View style={styles.footer}>{children}</View>
        </>
      )}
    </Card>
  );
}

/** The confidence belongs to the model's grade, so an adjusted result names that grade. */
function describeConfidence({ confidence, modelGrade, isGradeAdjusted }: DisplayedResult): string {
  if (confidence === null) return 'Graded by ear';
  return joinDetails([
    isGradeAdjusted && `AI estimate ${modelGrade}/${MAX_LEVINE_GRADE}`,
    `${formatConfidence(confidence)} confidence`,
  ]);
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.sm },
  gradeRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
  grade: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  scale: {
    flexGrow: 1,
    maxWidth: 132,
    marginLeft: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
