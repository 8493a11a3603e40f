import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

export interface UnsavedChangesDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function UnsavedChangesDialog({
  isOpen,
  onDiscard,
  onKeepEditing,
}: UnsavedChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      icon="create-outline"
      title="Discard changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
