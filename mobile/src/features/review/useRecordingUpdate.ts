import type { Recording } from '@thrum/core/records';
import { useSaveFeedback } from '@/features/visits/useSaveFeedback';
import { useUpdateRecordingMutation } from '@/features/visits/visitsApi';

type EditableFields = Pick<Recording, 'site' | 'precordialThrill' | 'gain'>;

/** Returns a function that stores changedFields, shows a failure, and resolves true on success. */
export function useRecordingUpdate({
  id,
  visitId,
}: Recording): (changedFields: Partial<EditableFields>) => Promise<boolean> {
  const save = useSaveFeedback();
  const [updateRecording] = useUpdateRecordingMutation();
  return (changedFields) => save(updateRecording({ visitId, recordingId: id, changedFields }));
}
