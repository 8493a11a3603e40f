import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Notice } from '@/components/molecules/Notice';
import { formatDate } from '@/formatting/dates';
import type { RefusedDeletion } from '@/services/sync/SyncStatus';
import { useAccount } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { DiscardDialog } from './DiscardDialog';

interface RefusedDeletionNoticeProps {
  deletion: RefusedDeletion;
}

export function RefusedDeletionNotice({ deletion }: RefusedDeletionNoticeProps): ReactElement {
  const { sync, repositories } = useAccount();
  const handleSaveError = useSaveErrorHandler('dismiss refused deletion');
  const deleteDialog = useDialogControl();
  const { id, patientName, visitDate } = deletion;
  const subject =
    visitDate === null ? patientName : `${patientName}’s visit of ${formatDate(visitDate)}`;

  function keepRecord(): Promise<void> {
    return sync.dismissRefusedDeletion(id).catch(handleSaveError);
  }

  async function deleteRecord(): Promise<void> {
    if (visitDate === null) await repositories.patients.deletePatient(id);
    else await repositories.visits.deleteVisit(id);
    await sync.dismissRefusedDeletion(id);
  }

  return (
    <>
      <Notice
        tone="warning"
        title={`${subject} wasn’t deleted`}
        message={`It was changed on another phone before your deletion arrived. Open ${patientName} to see what is new.`}
        action={{ label: 'Keep', onPress: keepRecord }}
        secondaryAction={{ label: 'Delete anyway', onPress: deleteDialog.open }}
      />
      {deleteDialog.isOpen && (
        <DiscardDialog
          title={`Delete ${subject}?`}
          message="What was added since will be deleted too, on every phone."
          confirmLabel="Delete"
          onDiscard={deleteRecord}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
