import type { Recording } from '@thrum/core/records';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { useUpdateRecordingMutation, type RecordingFields } from './visitsApi';

/** Returns a function that stores changedFields, shows a failure, and resolves true on success. */
export function useRecordingUpdate({
  id,
  visitId,
}: Recording): (changedFields: Partial<RecordingFields>) => Promise<boolean> {
  const awaitMutation = useMutationFeedback();
  const [updateRecording] = useUpdateRecordingMutation();
  return (changedFields) =>
    awaitMutation(updateRecording({ visitId, recordingId: id, changedFields }));
}
