import { IMAGING_NOTE, VALIDATION_NOTE } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Text } from '../atoms/Text';

/** The imaging and validation notes that accompany every result. */
export function ClinicalNotes(): ReactElement {
  return (
    <View style={styles.notes}>
      <Text variant="caption" color="textSecondary">
        {IMAGING_NOTE}
      </Text>
      <Text variant="caption" color="textSecondary">
        {VALIDATION_NOTE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
