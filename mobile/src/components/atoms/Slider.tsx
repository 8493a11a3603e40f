import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { playHaptic } from '@/theme/haptics';
import { radii, sizes } from '@/theme/layout';

/** Below a scroll view's touch slop, so that the slider claims a horizontal drag first. */
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  /** The accessible name. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Called only when the stepped value changes. */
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
  step = 1,
  onChange,
  onChangeEnd,
  formatValue = String,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const thumbTravel = width - sizes.sliderThumb;
  const fraction = (value - min) / (max - min);

  function roundToStep(rawValue: number): number {
    return Math.min(max, Math.max(min, min + Math.round((rawValue - min) / step) * step));
  }

  function getValueAt(x: number): number {
    if (thumbTravel <= 0) return value;
    return roundToStep(min + ((x - sizes.sliderThumb / 2) / thumbTravel) * (max - min));
  }

  function changeValue(nextValue: number): void {
    if (nextValue !== value) onChange(nextValue);
  }

  function commitValue(nextValue: number): void {
    playHaptic('selection');
    changeValue(nextValue);
    onChangeEnd?.(nextValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    commitValue(roundToStep(value + (nativeEvent.actionName === 'increment' ? step : -step)));
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => changeValue(getValueAt(x)),
    onDeactivate: ({ x }) => commitValue(getValueAt(x)),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: 2 * ACTIVATION_DISTANCE,
    onActivate: ({ x }) => commitValue(getValueAt(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives the adjustable trait from accessibilityRole, not from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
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
