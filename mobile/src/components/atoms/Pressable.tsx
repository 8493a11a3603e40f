import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { playHaptic, type HapticKind } from '@/theme/haptics';
import { durationsMs, PRESSED_OPACITY, PRESSED_SCALE } from '@/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

type ReplacedProps = 'onPress' | 'onPressIn' | 'onPressOut' | 'style' | 'children';

interface PressableProps extends Omit<NativePressableProps, ReplacedProps> {
  /** When onPress returns a promise, presses are ignored until it settles. */
  onPress: () => unknown;
  haptic?: HapticKind | 'none';
  feedback?: 'scale' | 'opacity';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  onPress,
  haptic = 'light',
  feedback = 'scale',
  role = 'button',
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const isRunningRef = useRef(false);
  const pressProgress = useSharedValue(0);

  const feedbackStyle = useAnimatedStyle(() =>
    feedback === 'scale'
      ? { transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }] }
      : { opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY) },
  );

  function handlePress(): void {
    if (isRunningRef.current) return;
    if (haptic !== 'none') playHaptic(haptic);

    const result = onPress();
    if (result instanceof Promise) {
      isRunningRef.current = true;
      void result.finally(() => {
        isRunningRef.current = false;
      });
    }
  }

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
