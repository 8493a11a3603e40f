import {
  ADJUSTED_LABEL,
  describeEtiologyReason,
  describeStageReason,
  ETIOLOGY_LABELS,
  STAGE_LABELS,
  type GradedRecording,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { spacing } from '@/theme/layout';
import { ValueTile } from './ValueTile';

/** Stage, heart rate and cause, with the reason for each estimate. */
export function ResultFindings({
  analysis,
  result,
}: Omit<GradedRecording, 'recording'>): ReactElement {
  const { murmurPresent, stage, etiology } = result;
  const etiologyReason = describeEtiologyReason(analysis);
  const stageReason = describeStageReason(analysis);

  return (
    <>
      <View style={styles.tiles}>
        <ValueTile
          label="Probable stage"
          value={stage === 'indeterminate' ? null : stage}
          unit="ACVIM"
          placeholder={STAGE_LABELS.indeterminate}
          isAdjusted={result.isStageAdjusted}
        />
        <ValueTile
          label="Heart rate"
          value={result.heartRateBpm}
          unit="bpm"
          placeholder="Not measured"
        />
      </View>
      {murmurPresent ? (
        <LabeledCard label="Likely cause">
          <Text variant="subtitle">{ETIOLOGY_LABELS[etiology]}</Text>
          {result.isEtiologyAdjusted ? (
            <Text variant="captionStrong" color="accent">
              {ADJUSTED_LABEL}
            </Text>
          ) : (
            etiologyReason !== null && (
              <Text variant="caption" color="textSecondary">
                {etiologyReason}
              </Text>
            )
          )}
        </LabeledCard>
      ) : (
        <LabeledCard label="Keep in mind">
          <Text variant="subtitle">Listen at every site</Text>
          <Text variant="caption" color="textSecondary">
            Some heart conditions make no murmur.
          </Text>
        </LabeledCard>
      )}
      {murmurPresent && !result.isStageAdjusted && stageReason !== null && (
        <LabeledCard label={stage === 'indeterminate' ? 'Why no stage' : `Why stage ${stage}`}>
          <Text>{stageReason}</Text>
        </LabeledCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
});
