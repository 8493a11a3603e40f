import type { ReactElement } from 'react';
import { View } from 'react-native';
import { borderWidths, radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface PillProps {
  label: string;
  /** When defined, the pill is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  onPress: () => unknown;
}

export function Pill({ label, isSelected, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'textPrimary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { paddingVertical: (sizes.touchTarget - sizes.pill) / 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.pill,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
