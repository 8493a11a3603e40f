import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';

/** Sets buttons side by side, the main one last, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button, index) => (
          <View key={button.key} style={[styles.cell, index > 0 && styles.mainCell]}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '35%' },
  mainCell: { flexGrow: 2 },
});
