import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { playHaptic } from '@/theme/haptics';
import { radii, sizes } from '@/theme/layout';
import { DRAG_ACTIVATION_DISTANCE } from '@/theme/motion';
import { createThemedStyles } from '@/theme/useTheme';

export interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Called only when the integer value changes. */
  onChange: (value: number) => void;
  /** Called once at the end of a drag, a tap or a screen reader adjustment. */
  onChangeEnd?: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Slider({
  label,
  value,
  min,
  max,
  onChange,
  onChangeEnd,
  formatValue = String,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const thumbTravel = width - sizes.sliderThumb;
  const fraction = (value - min) / (max - min);

  function roundToRange(rawValue: number): number {
    return clamp(Math.round(rawValue), min, max);
  }

  function getValueAt(x: number): number {
    if (thumbTravel <= 0) return value;
    return roundToRange(min + ((x - sizes.sliderThumb / 2) / thumbTravel) * (max - min));
  }

  function changeValue(nextValue: number): void {
    if (nextValue !== value) onChange(nextValue);
  }

  function commitValue(nextValue: number): void {
    playHaptic('selection');
    changeValue(nextValue);
    onChangeEnd?.(nextValue);
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => changeValue(getValueAt(x)),
    onDeactivate: ({ x }) => commitValue(getValueAt(x)),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: 2 * DRAG_ACTIVATION_DISTANCE,
    onActivate: ({ x }) => commitValue(getValueAt(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps((direction) => commitValue(roundToRange(value + direction)))}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={[styles.track, styles.filledTrack, { flexGrow: fraction }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flexGrow: 1 - fraction }]} />
      </View>
    </GestureDetector>
  );
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader increment and decrement a view's value. */
export function getAdjustableProps(
  onAdjust: (direction: 1 | -1) => void,
): Omit<ViewProps, 'children'> {
  return {
    accessible: true,
    // iOS derives the adjustable trait from accessibilityRole, not from role="slider".
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { flexDirection: 'row', alignItems: 'center', gap: 3, height: sizes.touchTarget },
  track: { height: sizes.sliderTrack, borderRadius: radii.pill, backgroundColor: colors.track },
  filledTrack: { backgroundColor: colors.primary },
  thumb: {
    width: sizes.sliderThumb,
    height: sizes.sliderThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
