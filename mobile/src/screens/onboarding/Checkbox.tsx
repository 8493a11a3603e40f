import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/atoms/Icon';
import { Pressable } from '@/components/atoms/Pressable';
import { Text } from '@/components/atoms/Text';
import { radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      feedback="opacity"
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      <Text style={styles.label} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
