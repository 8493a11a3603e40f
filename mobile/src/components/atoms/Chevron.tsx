import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Icon } from './Icon';

/** Ends a row that opens another screen. */
export function Chevron(): ReactElement {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-forward" size={16} color="iconMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -spacing.sm },
});
