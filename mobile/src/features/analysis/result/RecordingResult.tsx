import { listTakeFlags, type Flag, type Take } from '@thrum/core/assessment';
import { getLowConfidenceAdvice, RHYTHM_LABELS } from '@thrum/core/clinical';
import type { DogFacts } from '@thrum/core/records';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { FlagList } from '@/components/molecules/FlagList';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { spacing } from '@/theme/layout';
import { IntervalCard } from './IntervalCard';
import { RecordingSteps } from './RecordingSteps';
import { ResultCard } from './ResultCard';
import { UngradedResult } from './UngradedResult';

interface RecordingResultProps {
  take: Take;
  flags: Flag[];
  /** Sets the limits of a normal rate. Absent for a recording that belongs to no dog. */
  dogFacts?: DogFacts;
  isClear?: boolean;
  /** Shows Adjust on the card. */
  onAdjust?: () => void;
  /** Drawn above the heart rate of a graded take. */
  stage?: ReactNode;
  /** Drawn below the heart rate of a graded take. */
  children?: ReactNode;
}

/** Everything that one take says, as a column of cards. */
export function RecordingResult({
  take,
  flags,
  dogFacts,
  isClear = false,
  onAdjust,
  stage,
  children,
}: RecordingResultProps): ReactElement {
  const { grade, heartRateBpm, rhythm, isLowConfidence } = take;
  if (grade === null) {
    return (
      <>
        <UngradedResult take={take} />
        <FlagList flags={flags.filter(({ kind }) => kind !== 'incomplete')} />
      </>
    );
  }

  const leadingFlags = grade === 0 && !isLowConfidence ? listTakeFlags(take, dogFacts) : [];
  const otherFlags = flags.filter((flag) => !leadingFlags.some(({ code }) => code === flag.code));
  const isRhythmLeading = leadingFlags.length > 0;

  return (
    <>
      <ResultCard
        take={{ ...take, grade }}
        leadingFlags={leadingFlags}
        isClear={isClear}
        onAdjust={onAdjust}
      />
      {isRhythmLeading && <IntervalCard take={take} />}
      {isLowConfidence && <RecordingSteps {...getLowConfidenceAdvice(take.lowConfidenceReason)} />}
      <FlagList flags={otherFlags} />
      {stage}
      <View style={styles.tiles}>
        <LabeledCard label="Heart rate" style={styles.tile}>
          {heartRateBpm === null ? (
            <TileText text={null} />
          ) : (
            <View accessible style={styles.valueRow}>
              <Text variant="title">{heartRateBpm}</Text>
              <Text variant="captionStrong" color="textSecondary">
                bpm
              </Text>
            </View>
          )}
        </LabeledCard>
        <LabeledCard label="Rhythm" style={styles.tile}>
          <TileText text={rhythm && RHYTHM_LABELS[rhythm]} />
        </LabeledCard>
      </View>
      {children}
      {!isRhythmLeading && <IntervalCard take={take} />}
    </>
  );
}

function TileText({ text }: { text: string | null }): ReactElement {
  return (
    <Text variant="subtitle" color={text ? 'textPrimary' : 'textSecondary'} style={styles.tileText}>
      {text ?? 'Not measured'}
    </Text>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  tile: { flexGrow: 1, minWidth: '48%', gap: 0 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  tileText: { paddingTop: 10, paddingBottom: 2 },
});
