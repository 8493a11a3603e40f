import { getDisplayedResult } from '@thrum/core/clinical';
import { WAVEFORM_PEAK_SEC, type Analysis, type Recording } from '@thrum/core/records';
import { createPeaksTrace } from '@thrum/core/waveform';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { traceHeights } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

/** The drawing stretches from this width to its parent's, so it needs no layout pass. */
const VIEW_BOX_WIDTH = 240;

interface RecordingTraceProps {
  recording: Pick<Recording, 'waveformPeaks' | 'waveformStartSec'>;
  /** Supplies the beats; the murmur is amber when the displayed grade is above 0. */
  analysis?: Analysis | null;
  height?: number;
  color?: ColorName;
  /** Shortens the excerpt, so that beats stay distinct in a narrow trace. */
  maxDurationSec?: number;
}

/** Draws a recording's stored peaks at the width of its parent, without reading the audio file. */
export const RecordingTrace = memo(function RecordingTrace({
  recording,
  analysis,
  height = traceHeights.list,
  color = 'trace',
  maxDurationSec = Infinity,
}: RecordingTraceProps): ReactElement {
  const { colors } = useTheme();
  const hasMurmur = !!analysis && getDisplayedResult(analysis)?.murmurPresent === true;
  const { path, murmurPath } = createPeaksTrace({
    waveformPeaks: recording.waveformPeaks.slice(0, Math.round(maxDurationSec / WAVEFORM_PEAK_SEC)),
    waveformStartSec: recording.waveformStartSec,
    size: { width: VIEW_BOX_WIDTH, height },
    beats: analysis?.beats,
    murmurTiming: hasMurmur ? (analysis.murmurTiming ?? 'systolic') : null,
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
