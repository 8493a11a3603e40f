import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, ENTRANCE_OFFSET } from '@/theme/motion';

/** Later rows start off screen, so they appear at once. */
const MAX_ANIMATED_INDEX = 7;

interface EntranceProps {
  /** Position in a staggered group. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in and raises them, once per mount. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [delayMs] = useState(index * durationsMs.entranceStagger);
  const progress = useSharedValue(isMotionReduced || index > MAX_ANIMATED_INDEX ? 1 : 0);

  useEffect(() => {
    const config = { duration: durationsMs.entrance, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(delayMs, withTiming(1, config)));
  }, [delayMs, progress]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }));

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
