import type { Take } from '@thrum/core/assessment';
import { createIntervalStrip } from '@thrum/core/waveform';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { SectionLabel } from '@/components/molecules/Section';
import { formatCount } from '@/formatting/text';
import { spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

/** The plot stretches from this width to its parent's, so it needs no layout pass. */
const PLOT_SIZE = { width: 280, height: 88 };
const LABEL_WIDTH = 36;
const LABEL_HEIGHT = 16;

/** One bar for each interval between beats. Renders nothing when the analysis found none. */
export function IntervalCard({ take }: { take: Take }): ReactElement | null {
  const { colors } = useTheme();
  const { recording, analysis, rhythm } = take;
  const strip =
    recording && analysis && createIntervalStrip(analysis.beats, recording.durationSec, PLOT_SIZE);
  if (!strip) return null;

  const { width, height } = PLOT_SIZE;
  const gridPath = strip.intervalTicks.map(({ y }) => `M0 ${y}H${width}`).join('');
  const barPath = strip.bars
    .map((bar) => `M${bar.x} ${bar.y}h${bar.width}v${bar.height}h${-bar.width}z`)
    .join('');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionLabel>Time between beats, ms</SectionLabel>
        <Text variant="caption" color="textSecondary">
          {formatCount(strip.beatCount, 'beat')}
        </Text>
      </View>
      <View aria-hidden style={styles.plot}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
        >
          <Path d={gridPath} stroke={colors.border} />
          <Path d={barPath} fill={rhythm === 'irregular' ? colors.warning : colors.iconMuted} />
        </Svg>
        {strip.intervalTicks.map(({ intervalMs, y }) => (
          <Text
            key={intervalMs}
            variant="axisLabel"
            color="textSecondary"
            style={[styles.intervalLabel, { top: y }]}
          >
            {intervalMs}
          </Text>
        ))}
        {strip.timeTicks.map(({ timeSec, x }) => (
          <Text
            key={timeSec}
            variant="axisLabel"
            color="textSecondary"
            align="center"
            style={[styles.timeLabel, { left: `${(100 * x) / width}%` }]}
          >
            {timeSec} s
          </Text>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        Shortest {strip.shortestMs} ms, longest {strip.longestMs} ms.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  plot: { marginLeft: LABEL_WIDTH, marginRight: spacing.sm, marginBottom: LABEL_HEIGHT },
  intervalLabel: { position: 'absolute', left: -LABEL_WIDTH, marginTop: -LABEL_HEIGHT / 2 },
  timeLabel: {
    position: 'absolute',
    top: PLOT_SIZE.height + spacing.xs,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
  },
});
