import type { Patient } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { PatientChooserSheet } from '@/features/patients/PatientChooserSheet';
import { formatPatientLabel } from '@/formatting/text';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useMoveVisitMutation, type AssessedVisit } from '../visitsApi';

interface MoveVisitSheetProps extends Pick<AssessedVisit, 'patient' | 'visit'> {
  onClose: () => void;
}

export function MoveVisitSheet({ patient, visit, onClose }: MoveVisitSheetProps): ReactElement {
  const awaitMutation = useMutationFeedback();
  const [moveVisit] = useMoveVisitMutation();
  const dialog = useDialogControl<Patient>();

  async function confirmMove({ id: patientId, name }: Patient): Promise<void> {
    if (await awaitMutation(moveVisit({ visitId: visit.id, patientId }), `Visit moved to ${name}`))
      onClose();
  }

  if (dialog.isOpen) {
    return (
      <ConfirmDialog
        icon="paw-outline"
        title={`Move this visit to ${dialog.value.name}?`}
        message={`Its recordings, findings and notes go to ${formatPatientLabel(dialog.value)}, and it needs review. A recheck set with its review is removed. Tests and medication stay in ${patient.name}’s record.`}
        confirmLabel="Move"
        onConfirm={() => confirmMove(dialog.value)}
        onClose={dialog.close}
      />
    );
  }
  return (
    <PatientChooserSheet
      title="Move to another dog"
      excludedPatientId={patient.id}
      onChoose={dialog.open}
      onClose={onClose}
    />
  );
}
