import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { DISABLED_OPACITY } from '@/theme/motion';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveSecondary';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'textPrimary', fill: 'primaryTint' },
  destructive: { content: 'onDanger', fill: 'danger' },
  text: { content: 'accent' },
  destructiveSecondary: { content: 'dangerText', fill: 'primaryTint' },
};

interface ButtonProps extends Pick<PressableProps, 'onPress' | 'ignoresDoubleTap'> {
  label: string;
  variant?: ButtonVariant;
  /** Defaults to large for the primary variant and medium for the others. */
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = variant === 'primary' ? 'large' : 'medium',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...pressProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...pressProps}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <Spinner color={content} /> : icon && <Icon name={icon} color={content} />}
      <Text variant="button" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.largeButton },
  medium: { minHeight: sizes.touchTarget },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
