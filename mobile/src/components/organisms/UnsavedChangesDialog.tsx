import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function UnsavedChangesDialog({
  onDiscard,
  onClose,
}: UnsavedChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isDestructive
      icon="create-outline"
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
