import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii, sizes } from '@/theme/layout';
import { DISABLED_OPACITY, durationsMs } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';

const THUMB_INSET = 2;
const THUMB_SIZE = sizes.switchHeight - 2 * THUMB_INSET;
const THUMB_TRAVEL = sizes.switchWidth - sizes.switchHeight;

interface SwitchIndicatorProps {
  isOn: boolean;
  disabled?: boolean;
}

/** The drawing of a switch; the enclosing pressable has the role and state. */
export function SwitchIndicator({ isOn, disabled = false }: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.toggle }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.on, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: sizes.switchWidth,
    height: sizes.switchHeight,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.iconMuted,
  },
  on: { backgroundColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
}));
