import type { Size, Trace } from '@thrum/core/waveform';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/atoms/Text';
import { useTheme } from '@/theme/useTheme';

const LABEL_WIDTH = 24;
export const SOUND_LABEL_HEIGHT = 20;

interface AnnotatedTraceProps {
  trace: Trace;
  /** The coordinates of trace. The drawing stretches to the width of its parent. */
  size: Size;
}

/** Draws a trace with its murmur in amber, below the labels of S1 and S2. */
export const AnnotatedTrace = memo(function AnnotatedTrace({
  trace,
  size: { width, height },
}: AnnotatedTraceProps): ReactElement {
  const { colors } = useTheme();
  const unclippedMarkers = trace.soundMarkers.filter(
    ({ x }) => Math.min(x, width - x) > LABEL_WIDTH / 2,
  );
  return (
    <View style={styles.trace}>
      {unclippedMarkers.map(({ sound, x }, index) => (
        <Text
          key={index}
          variant="axisLabel"
          color="textSecondary"
          align="center"
          style={[styles.label, { left: `${(100 * x) / width}%` }]}
        >
          {sound}
        </Text>
      ))}
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        {trace.murmurBands.map((band, index) => (
          <Rect key={index} {...band} height={height} rx={6} fill={colors.warningTint} />
        ))}
        <Path d={trace.path} fill={colors.trace} />
        {trace.murmurPath !== '' && (
          <Path
            d={trace.murmurPath}
            fill={colors.warning}
            stroke={colors.warning}
            strokeWidth={0.75}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  trace: { paddingTop: SOUND_LABEL_HEIGHT, pointerEvents: 'none' },
  label: { position: 'absolute', top: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
