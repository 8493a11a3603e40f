import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { describeSaveError } from '@/store/api';

interface DiscardUnsentDataDialogProps {
  title: string;
  message: string;
  onDiscard: () => Promise<void>;
  /** Called after a cancellation or a successful discard. */
  onClose: () => void;
}

export function DiscardUnsentDataDialog({
  title,
  message,
  onDiscard,
  onClose,
}: DiscardUnsentDataDialogProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDiscard(): Promise<void> {
    try {
      await onDiscard();
      onClose();
    } catch (error) {
      setErrorMessage(describeSaveError(error));
    }
  }

  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={`${message} This can’t be undone.`}
      confirmLabel="Discard"
      errorMessage={errorMessage}
      onConfirm={confirmDiscard}
      onClose={onClose}
    />
  );
}
