import { listRecordingStates } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { ListCard } from '@/components/molecules/ListCard';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { RecordingSummary } from './RecordingSummary';
import { VisitFacts } from './VisitFacts';
import type { PatientVisit } from './VisitLoader';
import { VisitResultSummary } from './VisitResultSummary';
import { useMarkReviewed } from './visitsApi';

/** Shows everything that a review covers before the vet signs it. */
export function ReviewSheet({
  patient,
  visit,
  onClose,
}: PatientVisit & { onClose: () => void }): ReactElement {
  const markReviewed = useMarkReviewed(visit);
  const states = listRecordingStates(patient, visit).filter(({ isSuperseded }) => !isSuperseded);

  async function confirmReview(): Promise<void> {
    if (await markReviewed()) onClose();
  }

  return (
    <BottomSheet
      title="Review visit"
      subtitle="Your review covers the whole visit."
      hasDisclaimer
      onClose={onClose}
      footer={<Button label="Confirm review" icon="checkmark" onPress={confirmReview} />}
    >
      <VisitResultSummary patient={patient} visit={visit} />
      <ListCard>
        {states.map((state) => (
          <RecordingSummary key={state.recording.id} state={state} />
        ))}
      </ListCard>
      {visit.clinicianNotes !== '' && (
        <LabeledCard label="Notes">
          <Text>{visit.clinicianNotes}</Text>
        </LabeledCard>
      )}
      <VisitFacts patient={patient} visit={visit} />
    </BottomSheet>
  );
}
