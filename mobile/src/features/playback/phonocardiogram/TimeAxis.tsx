import { getTimeTicks } from '@thrum/core/waveform';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '@/components/atoms/Text';
import { usePlayheadStep } from '../usePlayback';
import { POINTS_PER_SEC } from './viewport';

export const TIME_AXIS_HEIGHT = 30;

const TICK_STEP_SEC = 0.5;
const LABEL_WIDTH = 64;
/** Only labels this close to the playhead are mounted. */
const MOUNTED_RANGE_SEC = 4;
/** A label closer than this to either end of the recording would be cut off. */
const EDGE_MARGIN_SEC = 0.1;

interface TimeAxisProps {
  durationSec: number;
  playheadSec: SharedValue<number>;
  scrollX: DerivedValue<number>;
}

export function TimeAxis({ durationSec, playheadSec, scrollX }: TimeAxisProps): ReactElement {
  const wholeSec = usePlayheadStep(playheadSec, 1) ?? 0;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const width = durationSec * POINTS_PER_SEC;
  const firstSec = Math.max(EDGE_MARGIN_SEC, wholeSec - MOUNTED_RANGE_SEC);
  const lastSec = Math.min(durationSec - EDGE_MARGIN_SEC, wholeSec + MOUNTED_RANGE_SEC);
  const ticks = getTimeTicks({ startSec: 0, endSec: durationSec }, width, TICK_STEP_SEC).filter(
    ({ timeSec }) => timeSec >= firstSec && timeSec <= lastSec,
  );

  return (
    <Animated.View style={[styles.axis, { width }, scrollStyle]}>
      {ticks.map(({ timeSec, x }) => (
        <Text
          key={timeSec}
          variant="axisLabel"
          color="textSecondary"
          align="center"
          style={[styles.label, { left: x - LABEL_WIDTH / 2 }]}
        >
          {`${timeSec.toFixed(1)} s`}
        </Text>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  axis: { height: TIME_AXIS_HEIGHT, justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
