import type { Recording, Visit } from '@thrum/core/records';
import { isEmptyVisit } from '@thrum/core/sync';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { useStackNavigation } from '@/navigation/routes';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useDeleteRecordingMutation } from './visitsApi';

interface DeleteRecordingDialogProps {
  visit: Visit;
  recording: Recording;
  /** Not called when the visit is deleted with its last recording, which opens Patient detail. */
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteRecordingDialog({
  visit,
  recording,
  onDeleted,
  onClose,
}: DeleteRecordingDialogProps): ReactElement {
  const navigation = useStackNavigation();
  const awaitMutation = useMutationFeedback();
  const [deleteRecording] = useDeleteRecordingMutation();
  const recordings = visit.recordings.filter(({ id }) => id !== recording.id);
  const deletedContent = isEmptyVisit({ ...visit, recordings })
    ? 'its audio, its result and this visit'
    : 'its audio and result';

  async function confirmDeletion(): Promise<void> {
    const deletion = deleteRecording({ visitId: visit.id, recordingId: recording.id });
    if (!(await awaitMutation(deletion, 'Recording deleted'))) return;
    const remainingVisit = await deletion.unwrap();
    if (remainingVisit === null) navigation.popTo('PatientDetail', { patientId: visit.patientId });
    else onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={`Delete the ${recording.site} recording?`}
      message={`This permanently removes ${deletedContent}, for everyone at your clinic.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
