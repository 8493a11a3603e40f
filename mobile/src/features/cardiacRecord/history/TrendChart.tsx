import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/atoms/Text';
import type { ColorName } from '@/theme/colors';
import { borderWidths, spacing } from '@/theme/layout';
import { textStyles } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { getPointOffset, listLineVertices, selectLabelIndices } from './trendLayout';

/** LineChart's padding around its plot, given Y_AXIS_LABEL_WIDTH and hidden x labels. */
export const CHART_PADDING = { top: 16, right: 18, bottom: 12, left: 40 };
const Y_AXIS_LABEL_WIDTH = 22;

/** Distances from the component's edges to the first and last points. */
export const PLOT_INSETS = { left: CHART_PADDING.left, right: 24 };

const LABEL_CHARACTER_WIDTH = 7;
const GAP_LABEL_WIDTH = 76;
const CHART_THEME = { background: 'transparent', plotBackground: 'transparent' };

export interface TrendPoint {
  id: string;
  /** Null keeps the visit's position on the x axis and draws no point. */
  value: number | null;
  valueLabel: string;
  color: ColorName;
  isHollow: boolean;
}

interface TrendChartProps {
  seriesName: string;
  /** Oldest first. */
  points: TrendPoint[];
  domain: [number, number];
  /** Labels of evenly spaced grid lines, lowest first. */
  gridLabels: string[];
  lineColor: ColorName;
  isStepped?: boolean;
  plotWidth: number;
  plotHeight: number;
}

export function TrendChart({
  seriesName,
  points,
  domain,
  gridLabels,
  lineColor,
  isStepped = false,
  plotWidth,
  plotHeight,
}: TrendChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelLengths = points.map(({ value, valueLabel }) =>
    value === null ? 0 : valueLabel.length,
  );
  const labelWidth = Math.max(...labelLengths) * LABEL_CHARACTER_WIDTH + spacing.sm;
  const labelIndices = selectLabelIndices(points.length, plotWidth, labelWidth);
  const valueListLabel = points.map(({ valueLabel }) => valueLabel).join(', ');

  // LineChart's own step curve changes value midway between two points.
  const vertices = listLineVertices(
    points.map(({ value }) => value),
    isStepped,
  );
  const hasGapLabels =
    points.length === 1 || plotWidth / (points.length - 1) >= GAP_LABEL_WIDTH * 0.8;

  function renderPoint({
    x,
    y,
    dataIndex,
  }: {
    x: number;
    y: number;
    dataIndex: number;
  }): ReactElement | null {
    const { pointIndex, isPoint } = vertices[dataIndex];
    if (!isPoint) return null;
    const { valueLabel, color, isHollow } = points[pointIndex];
    const hasLabel = labelIndices.includes(pointIndex);
    return (
      <G testID={`${seriesName.toLowerCase()}-point`}>
        {hasLabel && <Circle cx={x} cy={y} r={6} fill={colors.surface} />}
        <Circle
          cx={x}
          cy={y}
          r={hasLabel ? 3.25 : 2}
          fill={isHollow ? colors.surface : colors[color]}
          stroke={colors[color]}
          strokeWidth={1.5}
        />
        {hasLabel && (
          <SvgText
            x={x}
            y={y - spacing.sm}
            textAnchor="middle"
            fontSize={textStyles.axisLabel.fontSize}
            fontWeight="700"
            fill={colors.textPrimary}
          >
            {valueLabel}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.grid}>
        {gridLabels.map((gridLabel) => (
          <View key={gridLabel} style={styles.gridRow}>
            <Text
              variant="axisLabel"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.gridLabel}
            >
              {gridLabel}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
      </View>
      <LineChart
        accessibilityLabel={`${seriesName} by visit, oldest first: ${valueListLabel}`}
        data={vertices}
        xKey="pointIndex"
        series={[{ yKey: 'value', color: colors[lineColor], strokeWidth: 2, area: isStepped }]}
        decimation={false}
        areaFill={{ fromOpacity: 0.22, toOpacity: 0 }}
        yDomain={domain}
        width={CHART_PADDING.left + plotWidth + CHART_PADDING.right}
        height={CHART_PADDING.top + plotHeight + CHART_PADDING.bottom}
        theme={CHART_THEME}
        connectNulls
        legend={false}
        labelStrategy="hide"
        yAxisLabelWidth={Y_AXIS_LABEL_WIDTH}
        formatYLabel={() => ''}
        renderDot={renderPoint}
      />
      {hasGapLabels &&
        points.map(
          ({ id, value, valueLabel }, index) =>
            value === null && (
              <Text
                key={id}
                aria-hidden
                variant="axisLabel"
                color="textSecondary"
                align="center"
                allowFontScaling={false}
                style={[styles.gapLabel, { left: getPointOffset(index, points.length, plotWidth) }]}
              >
                {valueLabel}
              </Text>
            ),
        )}
    </View>
  );
}

const GRID_ROW_HEIGHT = textStyles.axisLabel.lineHeight;

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { marginBottom: spacing.xs },
  grid: {
    position: 'absolute',
    top: CHART_PADDING.top - GRID_ROW_HEIGHT / 2,
    bottom: CHART_PADDING.bottom - GRID_ROW_HEIGHT / 2,
    width: '100%',
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  gapLabel: {
    position: 'absolute',
    top: 0,
    width: GAP_LABEL_WIDTH,
    marginLeft: PLOT_INSETS.left - GAP_LABEL_WIDTH / 2,
  },
  gridRow: { flexDirection: 'row', alignItems: 'center', height: GRID_ROW_HEIGHT },
  gridLabel: { width: spacing.lg },
  gridLine: { flex: 1, height: borderWidths.regular, backgroundColor: colors.border },
}));
