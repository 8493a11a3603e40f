import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

/** The drawing of a radio button; the enclosing pressable has the role and state. */
export function Radio({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.radio, isSelected && styles.selected]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  radio: {
    width: sizes.radio,
    height: sizes.radio,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.iconMuted,
  },
  selected: { borderWidth: 7, borderColor: colors.primary },
}));
