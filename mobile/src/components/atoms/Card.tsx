import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { borderWidths, radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { Pressable } from './Pressable';

interface CardProps extends Omit<ViewProps, 'style'> {
  variant?: 'regular' | 'hero';
  /** With none, children are clipped to the corners. */
  padding?: 'all' | 'horizontal' | 'none';
  /** Makes the whole card a button. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'regular',
  padding = 'all',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], styles[padding], style];

  if (onPress) return <Pressable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  regular: { borderRadius: radii.card },
  hero: { borderRadius: radii.hero },
  all: { padding: spacing.cardPadding },
  horizontal: { paddingHorizontal: spacing.cardPadding },
  none: { overflow: 'hidden' },
}));
