import { getFlagHeadline, type Flag, type GradedTake } from '@thrum/core/assessment';
import {
  ADJUSTED_LABEL,
  formatConfidence,
  getLowConfidenceAdvice,
  LOW_CONFIDENCE_LABEL,
} from '@thrum/core/clinical';
import { formatGrade } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { Divider } from '@/components/atoms/Divider';
import { GradeNumber } from '@/components/atoms/GradeNumber';
import { GradeWord } from '@/components/atoms/GradeWord';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { GradeSummary } from '@/components/molecules/GradeSummary';
import { Notice } from '@/components/molecules/Notice';
import { sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { TracePlayer } from '../trace/TracePlayer';
import { GradeScale } from './GradeScale';

interface ResultCardProps {
  take: GradedTake;
  /** Rate and rhythm flags that replace the grade as the headline. */
  leadingFlags: Flag[];
  isClear: boolean;
  onAdjust?: () => void;
}

export function ResultCard(props: ResultCardProps): ReactElement {
  const { take, leadingFlags, onAdjust } = props;
  const { recording, gradeSource, isLowConfidence } = take;
  const caution = getCaution(props);
  const murmurHeadline = take.grade > 0 ? 'Murmur detected' : 'No murmur detected';

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.headline}>
          {isLowConfidence
            ? LOW_CONFIDENCE_LABEL
            : (getFlagHeadline(leadingFlags) ?? murmurHeadline)}
        </Text>
        {onAdjust && (
          <Pressable aria-label="Adjust" feedback="opacity" onPress={onAdjust} style={styles.link}>
            <Icon name="options-outline" size={16} color="accentText" />
            <Text
              variant="bodyStrong"
              color="accentText"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              Adjust
            </Text>
          </Pressable>
        )}
      </View>
      {(gradeSource === 'adjusted' || gradeSource === 'by_ear') && (
        <View style={styles.header}>
          <Chip label={ADJUSTED_LABEL} tone="accent" />
        </View>
      )}
      <MainValue {...props} />
      {caution ? (
        <View style={styles.caution}>
          <Notice tone="warning" {...caution} />
        </View>
      ) : (
        <Divider />
      )}
      {recording && (
        <TracePlayer
          take={take}
          recording={recording}
          label={`${take.site} recording`}
          caption={describeConfidence(take)}
        />
      )}
    </Card>
  );
}

/** A rhythm flag follows a rate flag, and its advice, an ECG, covers both. */
function getCaution({
  take,
  leadingFlags,
}: ResultCardProps): { title: string; message: string } | undefined {
  if (take.isLowConfidence) {
    const { title, explanation } = getLowConfidenceAdvice(take.lowConfidenceReason);
    return { title, message: explanation };
  }
  const lastFlag = leadingFlags.at(-1);
  if (lastFlag === undefined) return undefined;
  const [title, ...otherSentences] = lastFlag.advice.split('. ');
  return { title, message: otherSentences.join('. ') };
}

function MainValue({ take, leadingFlags, isClear }: ResultCardProps): ReactElement {
  const { grade, heartRateBpm, isLowConfidence } = take;
  if (leadingFlags.length > 0) {
    return (
      <View style={styles.valueRow}>
        <View accessible style={styles.value}>
          <Text variant="display" color="gradeNumber">
            {heartRateBpm ?? '–'}
          </Text>
          <Text variant="subtitle" color="textSecondary">
            bpm
          </Text>
        </View>
        <GradeSummary grade={grade} />
      </View>
    );
  }
  return (
    <View style={styles.valueRow}>
      <View style={styles.value}>
        <GradeNumber grade={grade} isClear={isClear} size="display" />
        {isLowConfidence ? (
          <Text variant="subtitle" color="textSecondary">
            {grade > 0 ? 'Possible murmur' : 'Murmur not ruled out'}
          </Text>
        ) : (
          grade > 0 && <GradeWord grade={grade} variant="subtitle" />
        )}
      </View>
      {!isLowConfidence && <GradeScale grade={grade} isClear={isClear} />}
    </View>
  );
}

/** The confidence belongs to the model's grade, so an adjusted result names that grade. */
function describeConfidence({ confidence, estimatedGrade, gradeSource }: GradedTake): string {
  if (confidence === null || estimatedGrade === null) return 'Graded by ear';
  const subject = gradeSource === 'adjusted' ? `AI’s ${formatGrade(estimatedGrade)}` : 'the grade';
  return `${formatConfidence(confidence)} confidence in ${subject}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  caution: { marginTop: spacing.sm },
  headline: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  value: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    // Digits have no descenders, so their line box can overlap the gap.
    marginBottom: -spacing.sm,
  },
});
