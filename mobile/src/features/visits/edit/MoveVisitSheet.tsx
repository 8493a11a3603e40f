import type { Patient } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { SearchField } from '@/components/molecules/SearchField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { usePatientList } from '@/features/patients/list/usePatientList';
import { formatPatientLabel, joinDetails } from '@/formatting/text';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useMoveVisitMutation, type AssessedVisit } from '../visitsApi';

const MAX_ROW_COUNT = 12;

interface MoveVisitSheetProps extends Pick<AssessedVisit, 'patient' | 'visit'> {
  onClose: () => void;
}

export function MoveVisitSheet({ patient, visit, onClose }: MoveVisitSheetProps): ReactElement {
  const { rows, inputText, changeInputText } = usePatientList();
  const awaitMutation = useMutationFeedback();
  const [moveVisit] = useMoveVisitMutation();
  const dialog = useDialogControl<Patient>();
  const candidates = rows?.filter((row) => row.patient.id !== patient.id).slice(0, MAX_ROW_COUNT);

  async function confirmMove({ id: patientId, name }: Patient): Promise<void> {
    if (await awaitMutation(moveVisit({ visitId: visit.id, patientId }), `Visit moved to ${name}`))
      onClose();
  }

  if (dialog.isOpen) {
    return (
      <ConfirmDialog
        icon="paw-outline"
        title={`Move this visit to ${formatPatientLabel(dialog.value)}?`}
        message={`Its recordings, findings and notes go with it, and it needs review. Tests, medication and rechecks stay in ${patient.name}’s record.`}
        confirmLabel="Move"
        onConfirm={() => confirmMove(dialog.value)}
        onClose={dialog.close}
      />
    );
  }
  return (
    <BottomSheet title="Move to another dog" onClose={onClose}>
      <SearchField value={inputText} placeholder="Search dogs" onChangeText={changeInputText} />
      {candidates?.length === 0 ? (
        <Notice message="No other dog matches. Add the dog on Patients first." />
      ) : (
        <ListCard>
          {candidates?.map(({ patient: candidate }) => (
            <ListRow
              key={candidate.id}
              title={formatPatientLabel(candidate)}
              subtitle={joinDetails([candidate.breed, candidate.ownerLabel])}
              onPress={() => dialog.open(candidate)}
            />
          ))}
        </ListCard>
      )}
    </BottomSheet>
  );
}
