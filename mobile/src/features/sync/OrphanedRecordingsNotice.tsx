import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/molecules/Toast';
import type { OrphanedRecordings } from '@/services/sync/SyncStatus';
import { describeSaveError } from '@/store/api';
import { useAccount } from '@/store/contexts';
import { DiscardUnsentDataDialog } from './DiscardUnsentDataDialog';
import { describeDeletion, describeKeepOffer, describeOrphanedContent } from './syncLabels';

interface OrphanedRecordingsNoticeProps {
  recordings: OrphanedRecordings;
}

export function OrphanedRecordingsNotice({
  recordings,
}: OrphanedRecordingsNoticeProps): ReactElement {
  const { sync } = useAccount();
  const showToast = useToast();
  const discardDialog = useDialogControl();
  const { patientId } = recordings;
  const contentLabel = describeOrphanedContent(recordings);

  async function keepRecordings(): Promise<void> {
    try {
      await sync.keepOrphanedRecordings(patientId);
      showToast(`Kept ${contentLabel}`);
    } catch (error) {
      showToast(describeSaveError(error), 'danger');
    }
  }

  return (
    <>
      <Notice
        tone="warning"
        title={describeDeletion(recordings)}
        message={describeKeepOffer(recordings)}
        action={{ label: `Keep ${contentLabel}`, onPress: keepRecordings }}
        secondaryAction={{ label: 'Discard', onPress: discardDialog.open }}
      />
      {discardDialog.isOpen && (
        <DiscardUnsentDataDialog
          title={`Discard ${contentLabel}?`}
          message="This phone has the only copy."
          onDiscard={() => sync.discardOrphanedRecordings(patientId)}
          onClose={discardDialog.close}
        />
      )}
    </>
  );
}
