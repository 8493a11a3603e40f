import type { ReactElement } from 'react';
import { radii, sizes } from '@/theme/layout';
import { DISABLED_OPACITY } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => unknown;
  /** What plays, such as "mitral recording". The accessible name is "Play" or "Pause" plus label. */
  label?: string;
  variant?: 'primary' | 'tinted';
  size?: 'medium' | 'large';
  isLoading?: boolean;
  disabled?: boolean;
}

export function PlayButton({
  isPlaying,
  onPress,
  label = '',
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  disabled = false,
}: PlayButtonProps): ReactElement {
  const styles = useStyles();
  const contentColor = variant === 'primary' ? 'onPrimary' : 'textPrimary';

  return (
    <Pressable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${label}`.trim()}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        !isPlaying && !isLoading && styles.opticalOffset,
        disabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <Spinner color={contentColor} />
      ) : (
        <Icon name={isPlaying ? 'pause' : 'play'} color={contentColor} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.largeButton, height: sizes.largeButton },
  opticalOffset: { paddingLeft: 3 },
  disabled: { opacity: DISABLED_OPACITY },
}));
