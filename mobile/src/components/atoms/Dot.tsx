import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface DotProps {
  color: ColorName;
  size?: number;
}

export function Dot({ color, size = 8 }: DotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] }}
    />
  );
}
