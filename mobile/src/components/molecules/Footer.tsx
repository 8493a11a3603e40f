import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { DisclaimerBanner } from './DisclaimerBanner';

const MIN_BOTTOM_PADDING = spacing.lg;

/** Returns the height of a footer's home bar padding, which the keyboard may cover. */
export function getCoverableInset(bottomInset: number): number {
  return Math.max(0, bottomInset - MIN_BOTTOM_PADDING);
}

interface FooterProps {
  hasDisclaimer: boolean;
  /** Separates the footer from content that scrolls under it. */
  hasBorder: boolean;
  children: ReactNode;
}

/** The pinned actions of a screen or sheet, clear of the home bar. */
export function Footer({ hasDisclaimer, hasBorder, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={hasDisclaimer ? styles.surface : [styles.plain, hasBorder && styles.bordered]}>
      {hasDisclaimer && <DisclaimerBanner />}
      {children ? (
        <View style={[styles.actions, { paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }]}>
          {children}
        </View>
      ) : (
        <View style={{ height: bottom }} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  plain: { borderTopWidth: borderWidths.regular, borderTopColor: 'transparent' },
  bordered: { borderTopColor: colors.border },
  actions: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
