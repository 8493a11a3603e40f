import {
  ADJUSTED_LABEL,
  describeStageReason,
  getVisitResult,
  LOW_CONFIDENCE_LABEL,
  MITRAL_NOT_ASSESSED_LABEL,
  type VisitResult,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { describeVisitResult } from './describeVisitResult';
import { isVisitOutOfDate } from './isVisitOutOfDate';
import type { PatientVisit } from './VisitLoader';

export function VisitResultSummary({ patient, visit }: PatientVisit): ReactElement {
  const isLargeText = useIsLargeText();
  const result = getVisitResult(visit);
  const isOutOfDate = isVisitOutOfDate(patient, visit);
  const { grade, title, details } = describeVisitResult(result, isOutOfDate);
  const chips = result === null || isOutOfDate ? [] : listChips(result);
  const isUnstaged = !isOutOfDate && result?.murmurPresent && result.stage === 'indeterminate';
  const stageReason = isUnstaged ? describeStageReason(result.causeSource.analysis) : null;

  return (
    <View style={styles.summary}>
      <View style={!isLargeText && styles.row}>
        {grade === null ? (
          <IconTile
            name={isOutOfDate ? 'refresh-outline' : 'pulse-outline'}
            tone={isOutOfDate ? 'warning' : 'neutral'}
            size={48}
          />
        ) : (
          <GradeNumber grade={grade} size="display" />
        )}
        <View style={!isLargeText && styles.texts}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textSecondary">
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {stageReason !== null && <Text variant="caption">{stageReason}</Text>}
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map(({ label, tone }) => (
            <Chip key={label} label={label} tone={tone} />
          ))}
        </View>
      )}
    </View>
  );
}

function listChips(result: VisitResult): { label: string; tone: Tone }[] {
  const isAdjusted = result.isGradeAdjusted || result.isStageAdjusted || result.isEtiologyAdjusted;
  const chips = [
    { label: ADJUSTED_LABEL, tone: 'accent', isShown: isAdjusted },
    { label: LOW_CONFIDENCE_LABEL, tone: 'warning', isShown: result.isLowConfidence },
    { label: MITRAL_NOT_ASSESSED_LABEL, tone: 'warning', isShown: !result.isMitralAssessed },
  ] as const;
  return chips.filter(({ isShown }) => isShown);
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, minHeight: 72 },
  texts: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
