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
import { getTickStepSec } from './viewport';

export const TIME_AXIS_HEIGHT = 30;

const LABEL_WIDTH = 64;
/** Only labels within this many points of the playhead are mounted. */
const MOUNTED_RANGE = 800;
/** A label closer than this to either end of the recording would be cut off. */
const EDGE_MARGIN = 20;

interface TimeAxisProps {
  durationSec: number;
  playheadSec: SharedValue<number>;
  scrollX: DerivedValue<number>;
  pointsPerSec: number;
}

export function TimeAxis({
  durationSec,
  playheadSec,
  scrollX,
  pointsPerSec,
}: TimeAxisProps): ReactElement {
  const wholeSec = usePlayheadStep(playheadSec, 1) ?? 0;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const width = durationSec * pointsPerSec;
  const stepSec = getTickStepSec(pointsPerSec);
  const firstSec = Math.max(EDGE_MARGIN / pointsPerSec, wholeSec - MOUNTED_RANGE / pointsPerSec);
  const lastSec = Math.min(
    durationSec - EDGE_MARGIN / pointsPerSec,
    wholeSec + MOUNTED_RANGE / pointsPerSec,
  );
  const ticks = getTimeTicks({ startSec: 0, endSec: durationSec }, width, stepSec).filter(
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
          {`${timeSec.toFixed(stepSec < 1 ? 1 : 0)} s`}
        </Text>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  axis: { height: TIME_AXIS_HEIGHT, justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
