import {
  ADJUSTED_LABEL,
  describeEtiologyReason,
  describeStageReason,
  ETIOLOGY_LABELS,
  type GradedRecording,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Text } from '@/components/atoms/Text';
import { LabeledCard } from '@/components/molecules/LabeledCard';

/** The likely cause, and the reasons for it and for the stage. */
export function ResultReasons({
  analysis,
  result,
}: Omit<GradedRecording, 'recording'>): ReactElement {
  const { murmurPresent, stage, etiology } = result;
  const etiologyReason = describeEtiologyReason(analysis);
  const stageReason = describeStageReason(analysis);

  return (
    <>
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
