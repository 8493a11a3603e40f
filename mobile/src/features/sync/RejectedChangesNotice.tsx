import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/molecules/Toast';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { formatCount } from '@/formatting/text';
import type { RejectedChange } from '@/services/sync/SyncStatus';
import { useAccount } from '@/store/contexts';
import { useSaveErrorHandler } from '@/store/useMutationFeedback';
import { DiscardDialog } from './DiscardDialog';
import { RejectedChangeCard } from './RejectedChangeCard';
import { describeDiscardEffect } from './syncLabels';

interface RejectedChangesNoticeProps {
  changes: RejectedChange[];
}

export function RejectedChangesNotice({ changes }: RejectedChangesNoticeProps): ReactElement {
  const { sync } = useAccount();
  const showToast = useToast();
  const handleSaveError = useSaveErrorHandler('retry rejected changes');
  const sheet = useDialogControl();
  const discardDialog = useDialogControl<RejectedChange>();

  async function retryChanges(): Promise<void> {
    try {
      await sync.retryRejectedChanges();
      if (sync.getStatus().unsentCount === 0) showToast('Changes sent');
      else showToast('Still not sent. Your changes are saved on this phone.', 'danger');
    } catch (error) {
      handleSaveError(error);
    }
  }

  return (
    <>
      <Notice
        tone="danger"
        message={`${formatCount(changes.length, 'change')} couldn’t be sent.`}
        action={{ label: 'View', onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <BottomSheet
          onClose={sheet.close}
          title="Changes not sent"
          subtitle="Saved on this phone, but colleagues can’t see them."
          footer={<Button label="Try again" onPress={retryChanges} />}
        >
          {changes.map((change) => (
            <RejectedChangeCard
              key={change.id}
              change={change}
              onDiscard={() => discardDialog.open(change)}
            />
          ))}
        </BottomSheet>
      )}
      {discardDialog.isOpen && (
        <DiscardDialog
          title="Discard this change?"
          message={describeDiscardEffect(discardDialog.value)}
          onDiscard={() => sync.discardRejectedChange(discardDialog.value)}
          onClose={discardDialog.close}
        />
      )}
    </>
  );
}
