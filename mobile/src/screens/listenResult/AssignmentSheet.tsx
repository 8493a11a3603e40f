import {
  assessSites,
  getVisitDate,
  removeRecording,
  toCalendarDate,
  type Take,
} from '@thrum/core/assessment';
import type { Patient, Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/molecules/Toast';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useAssignRecordingMutation } from '@/features/exam/unassignedRecordingsApi';
import { formatNameWithOwner } from '@/features/patients/patientLabels';
import { useSiteChoice } from '@/features/visits/edit/useSiteChoice';
import { useListVisitsQuery } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { describeSaveError } from '@/store/api';

interface AssignmentSheetProps {
  take: Take;
  /** True when the take's site and date are unknown. */
  isRecovered: boolean;
  patient: Patient;
  onAssigned: (recording: Recording) => void;
  onClose: () => void;
}

/** Confirms the dog and the site. The take joins the dog's visit of its day, if there is one. */
export function AssignmentSheet({
  take,
  isRecovered,
  patient,
  onAssigned,
  onClose,
}: AssignmentSheetProps): ReactElement {
  const showToast = useToast();
  const [assignRecording, { isLoading: isSaving }] = useAssignRecordingMutation();
  const { data: visits, isLoading } = useListVisitsQuery(patient.id);
  const visit = visits?.find(
    (candidate) => !isRecovered && getVisitDate(candidate) === toCalendarDate(take.createdAt),
  );
  const { site, takeChoice, fields } = useSiteChoice(
    take,
    // Between the save and the sheet's closing, the visit holds the take itself.
    visit ? assessSites(removeRecording(visit, take.id)) : [],
    isRecovered ? null : take.site,
  );

  async function saveRecording(): Promise<void> {
    const { data: recording, error } = await assignRecording({
      recordingId: take.id,
      patientId: patient.id,
      visitId: visit?.id,
      site: site ?? undefined,
      takeChoice,
    });
    if (recording) onAssigned(recording);
    else showToast(describeSaveError(error), 'danger');
  }

  return (
    <BottomSheet
      title={`Save to ${formatNameWithOwner(patient)}`}
      subtitle={`${visit ? 'Joins the visit of' : 'New visit,'} ${formatDate(take.createdAt)}`}
      onClose={onClose}
      footer={
        <Button
          label="Save recording"
          disabled={isLoading || site === null}
          isLoading={isSaving}
          ignoresDoubleTap
          onPress={saveRecording}
        />
      }
    >
      {isRecovered && (
        <Notice
          tone="warning"
          message="Thrum doesn’t know when or where this was recorded. Choose the site, then correct the date on the visit."
        />
      )}
      {fields}
    </BottomSheet>
  );
}
