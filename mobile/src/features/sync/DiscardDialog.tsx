import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { logError } from '@/services/diagnostics/log';
import { describeSaveError } from '@/store/api';

interface DiscardDialogProps {
  title: string;
  message: string;
  confirmLabel?: string;
  onDiscard: () => Promise<void>;
  /** Called after a cancellation or a successful discard. */
  onClose: () => void;
}

export function DiscardDialog({
  title,
  message,
  confirmLabel = 'Discard',
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDiscard(): Promise<void> {
    try {
      await onDiscard();
      onClose();
    } catch (error) {
      logError('discard unsent work', error);
      setErrorMessage(describeSaveError(error));
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={`${message} This can’t be undone.`}
      confirmLabel={confirmLabel}
      errorMessage={errorMessage}
      onConfirm={confirmDiscard}
      onClose={onClose}
    />
  );
}
