import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '@/theme/layout';
import { durationsMs } from '@/theme/motion';
import { useTheme } from '@/theme/useTheme';

const MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.segment,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.skeletonPulse }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, pulseStyle]}
    />
  );
}
