import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** Hidden from screen readers: nearby text or aria-busy reports the wait. */
export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
