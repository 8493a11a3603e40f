import { HEART_FAILURE_LABELS, THRILL_LABELS } from '@thrum/core/clinical';
import {
  heartFailureSchema,
  precordialThrillSchema,
  type Recording,
  type Visit,
} from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { RadioList } from '@/components/molecules/RadioList';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useRecordingUpdate, useUpdateVisitMutation } from '@/features/visits/visitsApi';
import { joinDetails } from '@/formatting/text';
import { useMutationFeedback } from '@/store/useMutationFeedback';

interface ExamFindingsProps {
  visit: Visit;
  recording: Recording;
}

/** The two findings that a microphone cannot sense. Each choice is stored at once. */
export function ExamFindings({ visit, recording }: ExamFindingsProps): ReactElement {
  const sheet = useDialogControl();
  const awaitMutation = useMutationFeedback();
  const [updateVisit] = useUpdateVisitMutation();
  const updateRecording = useRecordingUpdate(recording);
  const summary = joinDetails([
    recording.precordialThrill === 'none' ? null : 'Thrill',
    visit.heartFailure === 'none' ? null : 'Heart failure',
  ]);

  return (
    <>
      <ListCard>
        <ListRow title="Exam findings" value={summary || 'Optional'} onPress={sheet.open} />
      </ListCard>
      {sheet.isOpen && (
        <BottomSheet
          title="Exam findings"
          subtitle="Needed for grades 5–6 and stages C–D"
          onClose={sheet.close}
          footer={<Button label="Done" onPress={sheet.close} />}
        >
          <RadioList
            label="Precordial thrill"
            options={precordialThrillSchema.options}
            optionLabels={THRILL_LABELS}
            value={recording.precordialThrill}
            onChange={(precordialThrill) => updateRecording({ precordialThrill })}
          />
          <RadioList
            label="Heart failure"
            options={heartFailureSchema.options}
            optionLabels={HEART_FAILURE_LABELS}
            value={visit.heartFailure}
            onChange={(heartFailure) =>
              awaitMutation(updateVisit({ visitId: visit.id, changedFields: { heartFailure } }))
            }
          />
        </BottomSheet>
      )}
    </>
  );
}
