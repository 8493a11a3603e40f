import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '@/theme/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';
import { IconButton } from '../atoms/IconButton';
import { Pressable } from '../atoms/Pressable';
import { Text } from '../atoms/Text';

/** Both sides reserve the same width, which keeps a truncated title centered. */
const WIDE_SIDE_WIDTH = 80;
/** In a narrower bar, or under larger text, the title needs that width instead. */
const MIN_CENTERED_WIDTH = 360;
const COMPACT_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

interface NavigationBarProps {
  /** Without onBack there is no back button. */
  onBack?: () => unknown;
  title?: string;
  subtitle?: string;
  action?: { label: string; onPress: () => unknown; isDestructive?: boolean };
  /** Custom content at the right edge, such as a chip. */
  trailing?: ReactNode;
}

export function NavigationBar({
  onBack,
  title,
  subtitle,
  action,
  trailing,
}: NavigationBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const canCenterTitle = width / fontScale >= MIN_CENTERED_WIDTH;
  const sideStyle = {
    minWidth: (action || trailing) && canCenterTitle ? WIDE_SIDE_WIDTH : sizes.touchTarget,
  };

  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        {onBack && <IconButton icon="chevron-back" iconSize={26} label="Back" onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        {!!title && (
          <Text role="heading" variant="subtitle" align="center" {...COMPACT_TEXT_PROPS}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.subtitle}
            {...COMPACT_TEXT_PROPS}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[sideStyle, styles.trailing]}>
        {trailing}
        {action && (
          <Pressable feedback="opacity" onPress={action.onPress} style={styles.action}>
            <Text
              variant="bodyStrong"
              color={action.isDestructive ? 'danger' : 'accentText'}
              {...COMPACT_TEXT_PROPS}
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.navigationBar,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1 },
  subtitle: { marginTop: -2 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.gutter - spacing.xs,
  },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
