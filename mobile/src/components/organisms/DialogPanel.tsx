import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { borderWidths, radii, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { OverlayProgressContext } from '../templates/overlayContexts';

interface DialogPanelProps {
  /** The accessible name. */
  label: string;
  actions: ReactNode;
  children: ReactNode;
}

export function DialogPanel({ label, actions, children }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const progress = useRequiredContext(OverlayProgressContext, 'OverlayProgressContext');
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
  }));

  return (
    <Animated.View role="dialog" aria-label={label} style={[styles.panel, entranceStyle]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {actions}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignSelf: 'center',
    gap: spacing.xl,
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    marginVertical: 'auto',
    padding: spacing.xxl,
    borderRadius: radii.hero,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // With ScrollView's default flexGrow, Yoga would stretch the panel to its maxHeight.
  body: { flexGrow: 0 },
  content: { gap: spacing.sm },
}));
