import { formatDiagnosis, getVisitDate, type AssessedVisit } from '@thrum/core/assessment';
import { formatWeightValue } from '@thrum/core/clinic';
import { getGradeWord } from '@thrum/core/clinical';
import { MAX_LEVINE_GRADE, type CardiacEntry } from '@thrum/core/records';
import { getWeightDomain } from '@thrum/core/waveform';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { SectionLabel } from '@/components/molecules/Section';
import { useClinicSettings } from '@/store/contexts';
import { getGradeColors } from '@/theme/colors';
import { borderWidths, spacing } from '@/theme/layout';
import { textStyles } from '@/theme/typography';
import { DiagnosisMarkers } from './DiagnosisMarkers';
import { PLOT_INSETS, TrendChart, type TrendPoint } from './TrendChart';
import { formatAxisDates, getDateOffset, getPointOffset, selectLabelIndices } from './trendLayout';

const FOOTNOTE_MARK = '*';
const DATE_LABEL_WIDTH = 60;
const CARD_INSET = borderWidths.regular + spacing.cardPadding;

interface TrendCardProps {
  /** Newest first; must not be empty. */
  visits: AssessedVisit[];
  /** Oldest first. */
  entries: CardiacEntry[];
}

function createGradePoint({ visit, assessment }: AssessedVisit): TrendPoint {
  const { grade, isClear, isIncomplete } = assessment;
  return {
    id: visit.id,
    value: grade,
    valueLabel:
      grade === null ? getGradeWord(null) : `${grade}${isIncomplete ? FOOTNOTE_MARK : ''}`,
    color: getGradeColors(grade, isClear).fill,
    isHollow: isIncomplete,
  };
}

/** Grade and measured weight as two charts on one x axis. */
export function TrendCard({ visits, entries }: TrendCardProps): ReactElement {
  const { weightUnit } = useClinicSettings();
  // The estimate lets the charts draw before the first layout.
  const [cardWidth, setCardWidth] = useState(useWindowDimensions().width - 2 * spacing.gutter);
  const plotWidth = cardWidth - 2 * CARD_INSET - PLOT_INSETS.left - PLOT_INSETS.right;
  const oldestFirst = [...visits].reverse();
  const dates = oldestFirst.map(({ visit }) => getVisitDate(visit));
  const dateLabels = formatAxisDates(dates);

  const gradePoints = oldestFirst.map(createGradePoint);
  const gradedPoints = gradePoints.filter(({ value }) => value !== null);
  const hasMurmur = gradedPoints.some(({ value }) => value !== 0);
  const quietLineColor = gradedPoints.every(({ color }) => color === 'success')
    ? 'success'
    : 'iconMuted';
  const weightPoints = oldestFirst.map(
    ({ visit, assessment: { measuredWeightKg } }): TrendPoint => ({
      id: visit.id,
      value: measuredWeightKg,
      valueLabel:
        measuredWeightKg === null ? 'Not weighed' : formatWeightValue(measuredWeightKg, weightUnit),
      color: 'accent',
      isHollow: false,
    }),
  );
  const weightsKg = weightPoints.flatMap(({ value }) => value ?? []);
  const markers = entries
    .filter((entry) => entry.kind === 'diagnosis')
    .map((entry) => ({
      id: entry.id,
      label: entry.stage === null ? formatDiagnosis(entry) : `MMVD · ${entry.stage}`,
      x: PLOT_INSETS.left + getDateOffset(entry.date, dates, plotWidth),
    }));

  return (
    <Card
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setCardWidth(layout.width)}
      style={styles.card}
    >
      <SectionLabel>Grade</SectionLabel>
      <View>
        <DiagnosisMarkers markers={markers} width={cardWidth - 2 * CARD_INSET} />
        <TrendChart
          seriesName="Grade"
          points={gradePoints}
          domain={[0, MAX_LEVINE_GRADE]}
          gridLabels={['0', '3', '6']}
          lineColor={hasMurmur ? 'warning' : quietLineColor}
          isStepped
          plotWidth={plotWidth}
          plotHeight={54}
        />
      </View>
      <SectionLabel>Weight, {weightUnit}</SectionLabel>
      {weightsKg.length === 0 ? (
        <Text variant="caption" color="textSecondary" style={styles.noWeights}>
          Not weighed at any visit
        </Text>
      ) : (
        <TrendChart
          seriesName="Weight"
          points={weightPoints}
          domain={getWeightDomain(weightsKg)}
          gridLabels={[]}
          lineColor="accent"
          plotWidth={plotWidth}
          plotHeight={22}
        />
      )}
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
      {gradedPoints.some(({ isHollow }) => isHollow) && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {FOOTNOTE_MARK} Incomplete visit
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  noWeights: { marginBottom: spacing.md },
  dateAxis: {
    height: textStyles.axisLabel.lineHeight,
    marginTop: -spacing.xs,
    marginLeft: PLOT_INSETS.left - DATE_LABEL_WIDTH / 2,
  },
  footnote: { marginTop: spacing.sm },
  dateLabel: { position: 'absolute', width: DATE_LABEL_WIDTH },
});
