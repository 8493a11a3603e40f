import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/molecules/Toast';
import type { OrphanedWork } from '@/services/sync/SyncStatus';
import { useAccount, useUser } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { DiscardDialog } from './DiscardDialog';
import { describeDeletion, describeKeepOffer, describeOrphanedContent } from './syncLabels';

interface OrphanedWorkNoticeProps {
  work: OrphanedWork;
}

export function OrphanedWorkNotice({ work }: OrphanedWorkNoticeProps): ReactElement {
  const { sync } = useAccount();
  const user = useUser();
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler('keep orphaned work');
  const discardDialog = useDialogControl();
  const { patientId } = work;
  const contentLabel = describeOrphanedContent(work);

  async function keepWork(): Promise<void> {
    try {
      await sync.keepOrphanedWork(patientId, user);
      showToast(`Kept ${contentLabel}`);
    } catch (error) {
      handleSaveError(error);
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        title={describeDeletion(work)}
        message={describeKeepOffer(work)}
        action={{ label: `Keep ${contentLabel}`, onPress: keepWork }}
        secondaryAction={{ label: 'Discard', onPress: discardDialog.open }}
      />
      {discardDialog.isOpen && (
        <DiscardDialog
          title={`Discard ${contentLabel}?`}
          message="This phone has the only copy."
          onDiscard={() => sync.discardOrphanedWork(patientId)}
          onClose={discardDialog.close}
        />
      )}
    </>
  );
}
