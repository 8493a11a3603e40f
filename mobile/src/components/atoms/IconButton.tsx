import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/colors';
import { borderWidths, radii, sizes } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'tinted' | 'outlined';
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 22,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radii.pill },
  tinted: { borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  outlined: {
    borderRadius: radii.button,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
