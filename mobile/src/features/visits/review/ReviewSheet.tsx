import { getRecheckOffer, getUnsignedAssessment, getVisitDate } from '@thrum/core/assessment';
import { formatWeight } from '@thrum/core/clinic';
import { getCauseHeading, joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { ListCard } from '@/components/molecules/ListCard';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useDraftState } from '@/features/sync/useRecordForm';
import { useClinicSettings, useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { FindingsRow } from '../FindingsRow';
import { describeRateAndRhythm, getStageHeading } from '../visitLabels';
import { useReviewVisitMutation, type AssessedVisit } from '../visitsApi';
import { VisitSummary } from '../VisitSummary';
import { getInitialChoice, getRecheckFields, type RecheckChoice } from './recheckChoice';
import { RecheckFields } from './RecheckFields';
import { SiteOverview } from './SiteOverview';

interface ReviewSheetProps {
  assessedVisit: AssessedVisit;
  onOpenFindings: () => void;
  onSigned: () => void;
  onClose: () => void;
}

/** Shows everything that a review covers. One tap signs it and sets the recheck. */
export function ReviewSheet({
  assessedVisit: { patient, visit, visits },
  onOpenFindings,
  onSigned,
  onClose,
}: ReviewSheetProps): ReactElement {
  const user = useUser();
  const { weightUnit } = useClinicSettings();
  const awaitMutation = useMutationFeedback();
  const [reviewVisit] = useReviewVisitMutation();
  const [editedChoice, setEditedChoice] = useDraftState<RecheckChoice | null>(
    `review:${visit.id}`,
    null,
  );

  const assessment = getUnsignedAssessment(patient, visit, visits);
  const { grade, etiology, stage, history, measuredWeightKg } = assessment;
  const initialChoice = getInitialChoice(getVisitDate(visit), assessment);
  const choice = editedChoice ?? initialChoice;
  const isOffered =
    choice.dueDate !== null &&
    choice.dueDate === initialChoice.dueDate &&
    choice.dueDate !== history.recheckDueDate;

  async function signVisit(): Promise<void> {
    const review = reviewVisit({
      displayedVisit: visit,
      displayedAssessment: assessment,
      signer: user,
      recheck: getRecheckFields(assessment, choice),
    });
    if (await awaitMutation(review, `${patient.name}’s visit is reviewed`)) onSigned();
  }

  return (
    <BottomSheet
      title="Review visit"
      subtitle="Your review covers the whole visit."
      hasDisclaimer
      onClose={onClose}
      footer={
        <Button
          label={`Sign as ${user.displayName}`}
          icon="checkmark"
          disabled={grade === null}
          ignoresDoubleTap
          onPress={signVisit}
        />
      }
    >
      <VisitSummary
        assessment={assessment}
        details={[
          `${getCauseHeading(assessment)}: ${etiology.label}`,
          `${getStageHeading(assessment)} ${stage.value}`,
          joinParts([
            describeRateAndRhythm(assessment),
            measuredWeightKg !== null && formatWeight(measuredWeightKg, weightUnit),
          ]),
        ]}
      />
      <ListCard>
        <SiteOverview assessment={assessment} />
        <FindingsRow findings={assessment.findings} onPress={onOpenFindings} />
      </ListCard>
      {visit.clinicianNotes !== '' && (
        <LabeledCard label="Notes">
          <Text>{visit.clinicianNotes}</Text>
        </LabeledCard>
      )}
      {visit.reportTexts
        .filter(({ authorRole }) => authorRole === 'staff')
        .map(({ id, text, authorName }) => (
          <LabeledCard key={id} label={`Report: ${id.replace(/[-_]/g, ' ')}`}>
            <Text>{text}</Text>
            <Text variant="caption" color="textSecondary">
              Drafted by {authorName}
            </Text>
          </LabeledCard>
        ))}
      <RecheckFields
        visitDate={getVisitDate(visit)}
        value={choice}
        hint={isOffered ? `Offered: ${getRecheckOffer(assessment).reason}` : undefined}
        onChange={setEditedChoice}
      />
    </BottomSheet>
  );
}
