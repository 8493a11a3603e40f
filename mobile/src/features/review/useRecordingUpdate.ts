import type { Recording } from '@thrum/core/records';
import { useUpdateRecordingMutation } from '@/features/visits/visitsApi';
import { useMutationFeedback } from '@/store/useMutationFeedback';

type EditableFields = Pick<Recording, 'site' | 'precordialThrill' | 'gain'>;

/** Returns a function that stores changedFields, shows a failure, and resolves true on success. */
export function useRecordingUpdate({
  id,
  visitId,
}: Recording): (changedFields: Partial<EditableFields>) => Promise<boolean> {
  const awaitMutation = useMutationFeedback();
  const [updateRecording] = useUpdateRecordingMutation();
  return (changedFields) =>
    awaitMutation(updateRecording({ visitId, recordingId: id, changedFields }));
}
