import { createContext, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playHaptic } from '@/theme/haptics';
import { radii, sizes, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';
import { Entrance } from '../atoms/Entrance';
import { Icon } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { useRequiredContext } from '../hooks/useRequiredContext';

const TONES = {
  success: { icon: 'checkmark-circle', color: 'onPrimary', haptic: 'success', durationMs: 2500 },
  danger: { icon: 'alert-circle', color: 'onDanger', haptic: 'error', durationMs: 6000 },
} as const;

export interface ToastContent {
  message: string;
  tone: keyof typeof TONES;
}

interface ToastProps {
  /** A new object restarts the timeout. */
  content: ToastContent;
  onExpired: () => void;
}

/** Sits at the top, where the keyboard and footers cannot cover it, and lets touches through. */
export function Toast({ content, onExpired }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { icon, color } = TONES[content.tone];

  useEffect(() => {
    const { haptic, durationMs } = TONES[content.tone];
    playHaptic(haptic);
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeoutId = setTimeout(onExpired, durationMs);
    return () => clearTimeout(timeoutId);
  }, [content, onExpired]);

  return (
    <Entrance
      key={content.message}
      style={[styles.toast, styles[content.tone], { top: top + spacing.xs }]}
    >
      <Icon name={icon} color={color} />
      <Text role="alert" variant="bodyStrong" color={color} style={styles.message}>
        {content.message}
      </Text>
    </Entrance>
  );
}

export type ShowToast = (message: string, tone?: ToastContent['tone']) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a brief message, which stays up across navigation. */
export function useToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    elevation: 25,
    pointerEvents: 'none',
  },
  success: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
