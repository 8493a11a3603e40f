import { CommonActions } from '@react-navigation/native';
import type { Recording } from '@thrum/core/records';
import { useDiscardRecordingMutation } from '@/features/visits/visitsApi';
import { useStackNavigation, type RouteParams } from '@/navigation/routes';
import { useMutationFeedback } from '@/store/useMutationFeedback';

/** Returns a function that deletes the recording and opens Record at its site. */
export function useDiscardRecording(
  patientId: string,
  { id, visitId, site }: Recording,
): () => Promise<void> {
  const navigation = useStackNavigation();
  const awaitMutation = useMutationFeedback();
  const [discardRecording] = useDiscardRecordingMutation();

  return async () => {
    const deletion = discardRecording({ visitId, recordingId: id });
    if (!(await awaitMutation(deletion))) return;
    const remainingVisit = await deletion.unwrap();

    // Screens that show a deleted record leave the stack too, so that Back cannot reach them.
    const deletedId = remainingVisit ? id : visitId;
    const params: RouteParams['Record'] = { patientId, visitId: remainingVisit?.id, site };
    navigation.dispatch((state) => {
      const remainingRoutes = state.routes.filter(
        (route) => !Object.values(route.params ?? {}).includes(deletedId),
      );
      return CommonActions.reset({
        routes: [
          ...remainingRoutes.map(({ key, name, params }) => ({ key, name, params })),
          { name: 'Record', params },
        ],
      });
    });
  };
}
