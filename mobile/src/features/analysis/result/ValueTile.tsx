import { ADJUSTED_LABEL } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { spacing } from '@/theme/layout';

interface ValueTileProps {
  label: string;
  /** Null shows placeholder. */
  value: string | number | null;
  unit: string;
  placeholder: string;
  isAdjusted?: boolean;
}

export function ValueTile({
  label,
  value,
  unit,
  placeholder,
  isAdjusted = false,
}: ValueTileProps): ReactElement {
  return (
    <LabeledCard label={label} style={styles.tile}>
      {value === null ? (
        <Text variant="subtitle" color="textSecondary" style={styles.placeholder}>
          {placeholder}
        </Text>
      ) : (
        <View accessible style={styles.valueRow}>
          <Text variant="title">{value}</Text>
          <Text variant="captionStrong" color="textSecondary">
            {unit}
          </Text>
        </View>
      )}
      {isAdjusted && (
        <Text variant="captionStrong" color="accent">
          {ADJUSTED_LABEL}
        </Text>
      )}
    </LabeledCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48%', gap: 0 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  placeholder: { paddingVertical: 6 },
});
