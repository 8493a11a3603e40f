import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

const BARS = [
  { x: 23, y: 38, height: 23 },
  { x: 34, y: 29, height: 44 },
  { x: 45, y: 32, height: 51 },
  { x: 56, y: 42, height: 52 },
  { x: 67, y: 32, height: 51 },
  { x: 78, y: 29, height: 44 },
  { x: 89, y: 38, height: 23 },
];
const ACCENT_BAR_INDEX = 3;

interface LogoProps {
  size: number;
  /** Without the navy tile, the white mark fills size and needs a dark parent. */
  hasBackground?: boolean;
}

export function Logo({ size, hasBackground = true }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={hasBackground ? '0 0 120 120' : '23 24.5 74 74'}
    >
      {hasBackground && <Rect width={120} height={120} rx={27} fill={colors.brand} />}
      {BARS.map((bar, index) => (
        <Rect
          key={bar.x}
          {...bar}
          width={8}
          rx={4}
          fill={index === ACCENT_BAR_INDEX ? colors.brandAccent : colors.onBrand}
        />
      ))}
    </Svg>
  );
}
