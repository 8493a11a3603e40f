import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { formatCount } from '@/formatting/text';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { formatNameWithOwner } from '../patientLabels';
import { useDeletePatientMutation, type PatientRecords } from '../patientsApi';

function describeDeletedRecords(visitCount: number): string {
  if (visitCount === 0) return 'this patient';
  if (visitCount === 1) return '1 visit with its recordings and reports';
  return `${formatCount(visitCount, 'visit')} with their recordings and reports`;
}

interface DeletePatientDialogProps extends PatientRecords {
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePatientDialog({
  patient,
  visits,
  onDeleted,
  onClose,
}: DeletePatientDialogProps): ReactElement {
  const awaitMutation = useMutationFeedback();
  const [deletePatient, { isLoading }] = useDeletePatientMutation();

  async function confirmDeletion(): Promise<void> {
    if (await awaitMutation(deletePatient(patient.id), 'Patient deleted')) onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={`Delete ${formatNameWithOwner(patient)}?`}
      message={`This permanently removes ${describeDeletedRecords(visits.length)}, for everyone at your clinic. To keep the records of a dog that died or moved away, archive it instead.`}
      confirmLabel="Delete"
      isLoading={isLoading}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
