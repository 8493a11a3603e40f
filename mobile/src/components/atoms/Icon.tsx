import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
