import type { ReactElement } from 'react';
import { borderWidths, radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import type { IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { Pressable } from '../atoms/Pressable';
import { Radio } from '../atoms/Radio';
import { RowContent, type RowContentProps } from './RowContent';

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  icon?: IconName;
  isSelected: boolean;
  onPress: () => unknown;
  /** An outlined row stands outside a card and has a border when selected. */
  variant?: 'plain' | 'outlined';
}

export function RadioRow({
  icon,
  isSelected,
  onPress,
  variant = 'plain',
  leading,
  size = icon ? 'input' : 'regular',
  ...contentProps
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      feedback="opacity"
      onPress={onPress}
      style={variant === 'outlined' && [styles.outlined, isSelected && styles.selected]}
    >
      <RowContent
        {...contentProps}
        size={size}
        leading={icon ? <IconTile name={icon} /> : leading}
        trailing={<Radio isSelected={isSelected} />}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outlined: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    borderWidth: borderWidths.selected,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
