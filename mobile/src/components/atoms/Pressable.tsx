import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { playHaptic, type HapticKind } from '@/theme/haptics';
import { durationsMs, PRESSED_OPACITY, PRESSED_SCALE } from '@/theme/motion';
import { useDeduplicatedPress } from '../hooks/useDeduplicatedPress';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

type ReplacedProps = 'onPress' | 'onPressIn' | 'onPressOut' | 'style' | 'children';

export interface PressableProps extends Omit<NativePressableProps, ReplacedProps> {
  /** When onPress returns a promise, presses are ignored until it settles, and a rejection is shown. */
  onPress: () => unknown;
  /** Set it on a consequential control that another press can make appear under the finger. */
  ignoresDoubleTap?: boolean;
  haptic?: HapticKind | 'none';
  feedback?: 'scale' | 'opacity';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  onPress,
  ignoresDoubleTap = false,
  haptic = 'light',
  feedback = 'scale',
  role = 'button',
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const pressProgress = useSharedValue(0);

  const feedbackStyle = useAnimatedStyle(() =>
    feedback === 'scale'
      ? { transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }] }
      : { opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY) },
  );

  const handlePress = useDeduplicatedPress(() => {
    if (haptic !== 'none') playHaptic(haptic);
    return onPress();
  }, ignoresDoubleTap);

  return (
    <AnimatedPressable
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.press }))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
