import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';

interface DiscardRecordingDialogProps {
  hasAnalysis?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function DiscardRecordingDialog({
  hasAnalysis = false,
  ...dialogProps
}: DiscardRecordingDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title="Discard this recording?"
      message={`${hasAnalysis ? 'The audio and its result' : 'The audio'} will be permanently deleted.`}
      confirmLabel="Discard"
      cancelLabel="Keep"
    />
  );
}
