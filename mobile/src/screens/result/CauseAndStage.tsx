import type { FindingSource, VisitAssessment } from '@thrum/core/assessment';
import { ADJUSTED_LABEL, STAGE_LABELS } from '@thrum/core/clinical';
import type { Site } from '@thrum/core/records';
import { getCauseHeading, listOtherDiagnosisLines } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { Notice } from '@/components/molecules/Notice';
import { SectionLabel } from '@/components/molecules/Section';
import { getStageHeading, hasNothingToStage } from '@/features/visits/visitLabels';
import { formatDate } from '@/formatting/dates';
import { borderWidths, spacing } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const DECISION_LABELS: Partial<Record<FindingSource, string>> = {
  adjusted: ADJUSTED_LABEL,
  agreed: 'A veterinarian agrees',
};

function DecisionLabel({ source }: { source: FindingSource }): ReactElement | null {
  const label = DECISION_LABELS[source];
  if (label === undefined) return null;
  return (
    <Text variant="captionStrong" color="accentText">
      {label}
    </Text>
  );
}

/** The visit's stage beside its reason. CauseCard states it instead when there is nothing to stage. */
export function StageCard({ assessment }: { assessment: VisitAssessment }): ReactElement | null {
  const styles = useStyles();
  const isInline = !useIsLargeText();
  const { stage, diagnosis } = assessment;
  if (hasNothingToStage(assessment)) return null;

  return (
    <Card style={[styles.card, isInline && styles.row]}>
      <View accessible>
        <SectionLabel>{getStageHeading(assessment)}</SectionLabel>
        {stage.value === 'indeterminate' ? (
          <Text variant="subtitle">{STAGE_LABELS.indeterminate}</Text>
        ) : (
          <View style={styles.value}>
            <Text variant="title">{stage.value}</Text>
            <Text variant="captionStrong" color="textSecondary">
              ACVIM
            </Text>
          </View>
        )}
      </View>
      <View style={isInline && styles.reason}>
        <Text variant="caption">{stage.explanation}</Text>
        {stage.source === 'diagnosis' && diagnosis && (
          <Text variant="captionStrong">{formatDate(diagnosis.date)}</Text>
        )}
        <DecisionLabel source={stage.source} />
      </View>
    </Card>
  );
}

interface CauseCardProps {
  assessment: VisitAssessment;
  /** The site whose result is on screen. */
  site: Site;
}

export function CauseCard({ assessment, site }: CauseCardProps): ReactElement {
  const { etiology, stage, sites, loudestTake, notes } = assessment;
  const isRadiating = sites.some((entry) => entry.site === site && entry.isRadiating);
  const isUnstaged = hasNothingToStage(assessment);

  return (
    <>
      <LabeledCard label={isUnstaged ? 'Keep in mind' : getCauseHeading(assessment)}>
        <Text variant="subtitle">{isUnstaged ? 'Listen at every site' : etiology.label}</Text>
        <Text variant="caption" color="textSecondary">
          {etiology.explanation}
        </Text>
        {listOtherDiagnosisLines(assessment).map((line) => (
          <Text key={line} variant="captionStrong">
            {line}
          </Text>
        ))}
        {isRadiating && (
          <Text variant="caption" color="textSecondary">
            {`Probably radiating from the ${loudestTake?.site} site, where the murmur is louder.`}
          </Text>
        )}
        {isUnstaged && (
          <Text variant="caption" color="textSecondary">
            Stage: {stage.label}. Cause: {etiology.label}.
          </Text>
        )}
        <DecisionLabel source={etiology.source} />
      </LabeledCard>
      {notes.map(({ code, text }) => (
        <Notice key={code} message={text} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  reason: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    borderLeftWidth: borderWidths.regular,
    borderLeftColor: colors.border,
  },
}));
