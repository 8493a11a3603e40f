import { getVisitDate } from '@thrum/core/assessment';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { formatDate } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useDeleteVisitMutation, type AssessedVisit } from '../visitsApi';

interface DeleteVisitDialogProps extends Pick<AssessedVisit, 'patient' | 'visit'> {
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteVisitDialog({
  patient,
  visit,
  onDeleted,
  onClose,
}: DeleteVisitDialogProps): ReactElement {
  const awaitMutation = useMutationFeedback();
  const [deleteVisit] = useDeleteVisitMutation();

  async function confirmDeletion(): Promise<void> {
    if (await awaitMutation(deleteVisit(visit.id), 'Visit deleted')) onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title="Delete this visit?"
      message={`This permanently removes ${patient.name}’s visit of ${formatDate(getVisitDate(visit))}, with ${formatCount(visit.recordings.length, 'recording')} and any reports, for everyone at your clinic.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
