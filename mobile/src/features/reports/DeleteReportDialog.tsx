import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { describeSaveError } from '@/store/api';
import { useDeleteReportMutation } from './reportsApi';

interface DeleteReportDialogProps {
  reportId: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteReportDialog({
  reportId,
  onDeleted,
  onClose,
}: DeleteReportDialogProps): ReactElement {
  const [deleteReport, { isLoading, error }] = useDeleteReportMutation();

  async function handleConfirm(): Promise<void> {
    const outcome = await deleteReport(reportId);
    if (!outcome.error) onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title="Delete this report?"
      message="This removes the PDF from this phone. The visit and copies you have shared stay."
      confirmLabel="Delete"
      isLoading={isLoading}
      errorMessage={error && describeSaveError(error)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
