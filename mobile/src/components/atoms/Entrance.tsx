import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, ENTRANCE_OFFSET } from '@/theme/motion';

interface EntranceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in and raises them, once per mount. */
export function Entrance({ style, children }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    const config = { duration: durationsMs.entrance, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(1, config));
  }, [progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }));

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
