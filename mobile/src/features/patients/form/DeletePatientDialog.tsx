import type { Patient } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { formatCount } from '@/formatting/text';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { formatNameWithOwner } from '../patientLabels';
import { useDeletePatientMutation, useGetVisitHistoryQuery } from '../patientsApi';

/** visitCount is undefined when the visits could not be read. */
function describeDeletedRecords(visitCount: number | undefined): string {
  if (visitCount === 0) return 'this patient';
  if (visitCount === 1) return '1 visit with its recordings and reports';
  const visits = visitCount === undefined ? 'all visits' : formatCount(visitCount, 'visit');
  return `${visits} with their recordings and reports`;
}

interface DeletePatientDialogProps {
  patient: Patient;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePatientDialog({
  patient,
  onDeleted,
  onClose,
}: DeletePatientDialogProps): ReactElement | null {
  const awaitMutation = useMutationFeedback();
  const historyQuery = useGetVisitHistoryQuery(patient.id);
  const [deletePatient, { isLoading }] = useDeletePatientMutation();

  async function confirmDeletion(): Promise<void> {
    if (await awaitMutation(deletePatient(patient.id), 'Patient deleted')) onDeleted();
  }

  if (historyQuery.isLoading) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={`Delete ${formatNameWithOwner(patient)}?`}
      message={`This permanently removes ${describeDeletedRecords(historyQuery.data?.length)}, for everyone at your clinic.`}
      confirmLabel="Delete"
      isLoading={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
