import {
  formatDiagnosis,
  getCardiacHistory,
  getUnsignedAssessment,
  toCalendarDate,
  type FindingSource,
} from '@thrum/core/assessment';
import { formatWeight } from '@thrum/core/clinic';
import { ADJUSTED_LABEL, STAGE_LABELS } from '@thrum/core/clinical';
import { getCauseHeading, joinParts, listOtherDiagnosisLines } from '@thrum/core/summary';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { SectionLabel } from '@/components/molecules/Section';
import { ReviewStatus } from '@/features/visits/review/ReviewStatus';
import {
  describeRateAndRhythm,
  getStageHeading,
  hasNothingToStage,
} from '@/features/visits/visitLabels';
import type { AssessedVisit } from '@/features/visits/visitsApi';
import { VisitSummary } from '@/features/visits/VisitSummary';
import { formatDate } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';
import { useClinicSettings } from '@/store/contexts';
import { spacing } from '@/theme/layout';

function describeSites({ grade, sites, loudestTake }: AssessedVisit['assessment']): string {
  const gradedCount = sites.filter(({ result }) => result).length;
  if (loudestTake === null) return 'No site has been graded';
  if (grade === 0) return `${formatCount(gradedCount, 'site')} graded`;
  return `${gradedCount > 1 ? 'Loudest' : 'Heard'} at ${loudestTake.site}`;
}

/** The visit's grade, flags, cause, stage and review. */
export function VisitCard({ patient, visits, assessment }: AssessedVisit): ReactElement {
  const { weightUnit } = useClinicSettings();
  const { grade, etiology, stage, diagnosis, history, measuredWeightKg } = assessment;
  const currentHistory = getCardiacHistory(patient, visits, toCalendarDate(new Date()));
  const isAwaitingImaging =
    history.awaitingImagingSince !== null && currentHistory.awaitingImagingSince !== null;
  const isIndeterminate = stage.value === 'indeterminate';

  return (
    <Card variant="hero" padding="horizontal">
      <VisitSummary
        assessment={assessment}
        details={[
          describeSites(assessment),
          joinParts([
            describeRateAndRhythm(assessment),
            measuredWeightKg === null ? 'Not weighed' : formatWeight(measuredWeightKg, weightUnit),
          ]),
        ]}
      />
      <Divider />
      {(grade !== null || diagnosis !== null) && !hasNothingToStage(assessment) && (
        <>
          <View style={styles.findings}>
            <Finding
              heading={getCauseHeading(assessment)}
              label={etiology.label}
              source={etiology.source}
            >
              <Text variant="caption" color="textSecondary">
                {etiology.source === 'diagnosis' && diagnosis
                  ? `Confirmed ${formatDate(diagnosis.date)}`
                  : etiology.explanation}
              </Text>
              {listOtherDiagnosisLines(assessment).map((line) => (
                <Text key={line} variant="captionStrong">
                  {line}
                </Text>
              ))}
            </Finding>
            <Finding
              heading={getStageHeading(assessment)}
              label={STAGE_LABELS[stage.value]}
              source={stage.source}
              isCompact={!isIndeterminate}
            >
              {isIndeterminate && (
                <Text variant="caption" color="textSecondary">
                  {stage.explanation}
                </Text>
              )}
              {isAwaitingImaging && (
                <Text variant="captionStrong" color="warningText">
                  Awaiting imaging
                </Text>
              )}
            </Finding>
          </View>
          <Divider />
        </>
      )}
      <ReviewStatus assessment={assessment} />
    </Card>
  );
}

interface FindingProps {
  heading: string;
  label: string;
  source: FindingSource;
  /** Takes only the width of its content. */
  isCompact?: boolean;
  children: ReactNode;
}

function Finding({ heading, label, source, isCompact, children }: FindingProps): ReactElement {
  return (
    <View style={!isCompact && styles.wideFinding}>
      <SectionLabel>{heading}</SectionLabel>
      <Text variant="subtitle">{label}</Text>
      {source === 'adjusted' && (
        <Text variant="captionStrong" color="accentText">
          {ADJUSTED_LABEL}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A signed visit keeps what was signed. This says when the record has since named a diagnosis. */
export function NewerDiagnosisNotice({
  patient,
  visit,
  visits,
  assessment,
  onSign,
}: AssessedVisit & { onSign?: () => void }): ReactElement | null {
  if (assessment.review === null) return null;
  const { diagnosis } = getUnsignedAssessment(patient, visit, visits);
  if (diagnosis === null || diagnosis.id === assessment.diagnosis?.id) return null;
  return (
    <Notice
      tone="accent"
      title={joinParts([formatDiagnosis(diagnosis), diagnosis.stage && `stage ${diagnosis.stage}`])}
      message="Confirmed after this review. Reports include it, and the visit shows it once a veterinarian signs again."
      action={onSign && { label: 'Sign again', onPress: onSign }}
    />
  );
}

const styles = StyleSheet.create({
  findings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  wideFinding: { flexGrow: 1, flexBasis: 170 },
});
