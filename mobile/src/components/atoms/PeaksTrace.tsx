import { WAVEFORM_PEAK_SEC, type Beat, type MurmurTiming } from '@thrum/core/records';
import { createPeaksTrace } from '@thrum/core/waveform';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { traceHeights } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

/** The drawing stretches from this width to its parent's, so it needs no layout pass. */
const VIEW_BOX_WIDTH = 240;

export interface TraceAppearance {
  height?: number;
  color?: ColorName;
  /** Shortens the excerpt, so that beats stay distinct in a narrow trace. */
  maxDurationSec?: number;
}

interface PeaksTraceProps extends TraceAppearance {
  waveformPeaks: number[];
  waveformStartSec: number;
  beats?: Beat[];
  /** Null draws no murmur. */
  murmurTiming: MurmurTiming | null;
}

/** Draws stored peaks at the width of its parent, with the murmur in amber. */
export const PeaksTrace = memo(function PeaksTrace({
  waveformPeaks,
  height = traceHeights.list,
  color = 'trace',
  maxDurationSec = Infinity,
  ...traceOptions
}: PeaksTraceProps): ReactElement {
  const { colors } = useTheme();
  const { path, murmurPath } = createPeaksTrace({
    ...traceOptions,
    waveformPeaks: waveformPeaks.slice(0, Math.round(maxDurationSec / WAVEFORM_PEAK_SEC)),
    size: { width: VIEW_BOX_WIDTH, height },
  });

  return (
    <View aria-hidden style={styles.trace}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={colors[color]} />
        {murmurPath !== '' && (
          <Path
            d={murmurPath}
            fill={colors.warning}
            stroke={colors.warning}
            strokeWidth={0.5}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  trace: { width: '100%', flexShrink: 1, pointerEvents: 'none' },
});
