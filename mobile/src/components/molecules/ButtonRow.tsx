import {
  Children,
  isValidElement,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import type { Button } from '../atoms/Button';

function isPrimary({ props }: ReactElement): boolean {
  const { variant = 'primary' } = props as ComponentProps<typeof Button>;
  return variant === 'primary';
}

/** Sets buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={[styles.cell, isPrimary(button) && styles.primaryCell]}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Labels narrower than minWidth get equal widths.
  cell: { flexGrow: 1, minWidth: '30%' },
  primaryCell: { flexGrow: 2 },
});
