import type { FindingSource, GradeSource } from '@thrum/core/assessment';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { SectionLabel } from '@/components/molecules/Section';
import { sizes, spacing } from '@/theme/layout';

const SOURCE_LABELS: Record<FindingSource | GradeSource, string> = {
  estimate: 'Estimate',
  diagnosis: 'Diagnosed',
  agreed: 'Confirmed',
  adjusted: 'Adjusted',
  by_ear: 'By ear',
};

interface DecisionSectionProps {
  label: string;
  /** Absent while there is no value. */
  source?: FindingSource | GradeSource;
  onConfirm: () => void;
  onWithdraw: () => void;
  children: ReactNode;
}

/** One of a vet's decisions: where its value comes from, and a link to confirm or withdraw it. */
export function DecisionSection({
  label,
  source,
  onConfirm,
  onWithdraw,
  children,
}: DecisionSectionProps): ReactElement {
  const isEstimate = source === 'estimate';
  const actionLabel = isEstimate ? 'Confirm' : 'Withdraw';
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>{label}</SectionLabel>
        {source && <Chip label={SOURCE_LABELS[source]} tone={isEstimate ? 'neutral' : 'accent'} />}
        {source && source !== 'diagnosis' && (
          <Pressable
            aria-label={`${actionLabel} ${label}`}
            feedback="opacity"
            onPress={isEstimate ? onConfirm : onWithdraw}
            style={styles.action}
          >
            <Text variant="captionStrong" color="accentText">
              {actionLabel}
            </Text>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, marginLeft: 'auto' },
});
