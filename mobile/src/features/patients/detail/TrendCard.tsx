import { formatWeight, getGradeWord } from '@thrum/core/clinical';
import { MAX_LEVINE_GRADE } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { SectionLabel } from '@/components/molecules/Section';
import { joinDetails } from '@/formatting/text';
import { getGradeColors } from '@/theme/colors';
import { borderWidths, spacing } from '@/theme/layout';
import { textStyles } from '@/theme/typography';
import type { VisitHistoryEntry } from '../patientsApi';
import { PLOT_INSETS, TrendChart } from './TrendChart';
import {
  formatAxisDates,
  getPointOffset,
  getWeightDomain,
  selectLabelIndices,
} from './trendLayout';

const FOOTNOTE_MARK = '*';
const DATE_LABEL_WIDTH = 60;
const CARD_INSET = borderWidths.regular + spacing.cardPadding;

/** Grade and weight as two charts on one x axis. visits is newest first and must not be empty. */
export function TrendCard({ visits }: { visits: VisitHistoryEntry[] }): ReactElement {
  // The estimate lets the charts draw before the first layout.
  const [cardWidth, setCardWidth] = useState(useWindowDimensions().width - 2 * spacing.gutter);
  const plotWidth = cardWidth - 2 * CARD_INSET - PLOT_INSETS.left - PLOT_INSETS.right;
  const oldestFirst = [...visits].reverse();
  const dateLabels = formatAxisDates(oldestFirst.map(({ date }) => date));

  const gradePoints = oldestFirst.map(({ id, result, warning }) => {
    const grade = result?.grade ?? null;
    return {
      id,
      value: grade,
      valueLabel: `${grade ?? getGradeWord(null)}${warning === null ? '' : FOOTNOTE_MARK}`,
      color: getGradeColors(warning === null ? grade : null).fill,
    };
  });
  const weightPoints = oldestFirst.map(({ id, weightKg }) => ({
    id,
    value: weightKg,
    valueLabel: formatWeight(weightKg),
    color: 'accent' as const,
  }));
  const warnings = [...new Set(oldestFirst.flatMap(({ warning }) => warning ?? []))];
  const hasMurmur = gradePoints.some(({ value }) => value !== null && value > 0);

  return (
    <Card
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setCardWidth(layout.width)}
    >
      <SectionLabel>Grade</SectionLabel>
      <TrendChart
        seriesName="Grade"
        points={gradePoints}
        domain={[0, MAX_LEVINE_GRADE]}
        gridLabels={['0', '3', '6']}
        lineColor={hasMurmur ? 'warning' : 'success'}
        plotWidth={plotWidth}
        plotHeight={60}
      />
      <SectionLabel>Weight, kg</SectionLabel>
      <TrendChart
        seriesName="Weight"
        points={weightPoints}
        domain={getWeightDomain(visits.map(({ weightKg }) => weightKg))}
        gridLabels={['']}
        lineColor="accent"
        plotWidth={plotWidth}
        plotHeight={28}
      />
      <View aria-hidden style={styles.dateAxis}>
        {selectLabelIndices(visits.length, plotWidth, DATE_LABEL_WIDTH).map((index) => (
          <Text
            key={index}
            variant="axisLabel"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={[styles.dateLabel, { left: getPointOffset(index, visits.length, plotWidth) }]}
          >
            {dateLabels[index]}
          </Text>
        ))}
      </View>
      {warnings.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {FOOTNOTE_MARK} {joinDetails(warnings)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dateAxis: {
    height: textStyles.axisLabel.lineHeight,
    marginTop: -spacing.sm,
    marginLeft: PLOT_INSETS.left - DATE_LABEL_WIDTH / 2,
  },
  footnote: { marginTop: spacing.sm },
  dateLabel: { position: 'absolute', width: DATE_LABEL_WIDTH },
});
