import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Text } from '@/components/atoms/Text';
import { radii, spacing } from '@/theme/layout';
import { textStyles } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { CHART_PADDING } from './TrendChart';
import { placeLabels } from './trendLayout';

const LABEL_CHARACTER_WIDTH = 6.4;
const MAX_LABEL_WIDTH = 190;
/** Leaves room for the chart's heading. */
const MIN_LABEL_LEFT = 52;
const PLOT_BOTTOM = 70;

interface DiagnosisMarkersProps {
  /** Oldest first. x is measured from the chart's left edge. */
  markers: { id: string; label: string; x: number }[];
  width: number;
}

/** Marks each diagnosis behind the grade chart. Where labels would overlap, the newest is kept. */
export function DiagnosisMarkers({ markers, width }: DiagnosisMarkersProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const sizedMarkers = markers.map((marker) => ({
    ...marker,
    width: Math.min(marker.label.length * LABEL_CHARACTER_WIDTH + spacing.lg, MAX_LABEL_WIDTH),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width={width} height={PLOT_BOTTOM + CHART_PADDING.bottom}>
        {markers.map(({ id, x }) => (
          <G key={id} testID="diagnosis-marker">
            <Line
              x1={x}
              x2={x}
              y1={2}
              y2={PLOT_BOTTOM}
              stroke={colors.accent}
              strokeDasharray="3 3"
            />
            <Path d={`M${x} ${PLOT_BOTTOM - 5}l5 5l-5 5l-5 -5z`} fill={colors.accent} />
          </G>
        ))}
      </Svg>
      {placeLabels(sizedMarkers, MIN_LABEL_LEFT, width).map(
        ({ id, label, left, width: labelWidth }) => (
          <View key={id} style={[styles.label, { left, width: labelWidth }]}>
            <Text
              variant="axisLabel"
              color="accentText"
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    top: -textStyles.axisLabel.lineHeight - 2,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
