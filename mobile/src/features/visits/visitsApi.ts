import { applyOverride, confirmRetake, removeOverride, type Findings } from '@thrum/core/clinical';
import type { Analysis, Recording, Visit } from '@thrum/core/records';
import type { NewRecording, RecordingKey, Review } from '@/services/database/Repositories';
import { api, createQueryFn } from '@/store/api';
import { useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

export type VisitFields = Pick<Visit, 'weightKg' | 'clinicianNotes' | 'heartFailure'>;
export type RecordingFields = Pick<Recording, 'site' | 'precordialThrill' | 'gain'>;

interface VisitKey {
  visitId: string;
}

interface AnalysisKey extends VisitKey {
  analysisId: string;
}

/** Returns a queryFn that applies edit to the stored visit in one transaction. */
function createEditQueryFn<TArgument extends VisitKey>(
  edit: (visit: Visit, argument: TArgument) => Visit,
): ReturnType<typeof createQueryFn<Visit, TArgument>> {
  return createQueryFn(({ repositories }, argument) =>
    repositories.visits.updateVisit(argument.visitId, (visit) => edit(visit, argument)),
  );
}

export const {
  useGetVisitQuery,
  useListVisitsQuery,
  useSaveRecordingMutation,
  useUpdateVisitMutation,
  useUpdateRecordingMutation,
  useDeleteRecordingMutation,
  useDeleteVisitMutation,
  useReviewVisitMutation,
  useOverrideResultMutation,
  useRemoveOverrideMutation,
  useConfirmRetakeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getVisit: build.query<Visit | null, string>({
      queryFn: createQueryFn(({ repositories }, visitId) => repositories.visits.getVisit(visitId)),
      providesTags: (_visit, _error, id) => [{ type: 'Visit', id }],
    }),
    listVisits: build.query<Visit[], string>({
      queryFn: createQueryFn(({ repositories }, patientId) =>
        repositories.visits.listVisits(patientId),
      ),
      providesTags: (_visits, _error, id) => [{ type: 'Patient', id }],
    }),
    saveRecording: build.mutation<Recording, NewRecording>({
      queryFn: createQueryFn(({ repositories }, newRecording) =>
        repositories.visits.saveRecording(newRecording),
      ),
    }),
    updateVisit: build.mutation<Visit, VisitKey & { changedFields: Partial<VisitFields> }>({
      queryFn: createEditQueryFn((visit, { changedFields }) => ({ ...visit, ...changedFields })),
    }),
    updateRecording: build.mutation<
      Visit,
      RecordingKey & { changedFields: Partial<RecordingFields> }
    >({
      queryFn: createEditQueryFn((visit, { recordingId, changedFields }) => ({
        ...visit,
        recordings: visit.recordings.map((recording) =>
          recording.id === recordingId ? { ...recording, ...changedFields } : recording,
        ),
      })),
    }),
    /** Returns null when the visit was removed with its last recording. */
    deleteRecording: build.mutation<Visit | null, RecordingKey>({
      queryFn: createQueryFn(({ repositories }, { visitId, recordingId }) =>
        repositories.visits.discardRecording(visitId, recordingId),
      ),
    }),
    deleteVisit: build.mutation<null, string>({
      queryFn: createQueryFn(async ({ repositories }, visitId) => {
        await repositories.visits.deleteVisit(visitId);
        return null;
      }),
    }),
    reviewVisit: build.mutation<Visit, { displayedVisit: Visit } & Review>({
      queryFn: createQueryFn(({ repositories }, { displayedVisit, ...review }) =>
        repositories.visits.reviewVisit(displayedVisit, review),
      ),
    }),
    overrideResult: build.mutation<
      Visit,
      VisitKey & { analysis: Analysis; findings: Findings; vetId: string }
    >({
      queryFn: createEditQueryFn((visit, { analysis, findings, vetId }) =>
        applyOverride(visit, analysis, {
          findings,
          overriddenBy: vetId,
          overriddenAt: new Date().toISOString(),
        }),
      ),
    }),
    removeOverride: build.mutation<Visit, AnalysisKey>({
      queryFn: createEditQueryFn((visit, { analysisId }) => removeOverride(visit, analysisId)),
    }),
    confirmRetake: build.mutation<Visit, AnalysisKey & { vetId: string }>({
      queryFn: createEditQueryFn((visit, { analysisId, vetId }) =>
        confirmRetake(visit, analysisId, vetId),
      ),
    }),
  }),
});

/** Returns a function that signs displayedVisit. It fails when the stored visit has since changed. */
export function useMarkReviewed(displayedVisit: Visit): () => Promise<boolean> {
  const user = useUser();
  const awaitMutation = useMutationFeedback();
  const [reviewVisit] = useReviewVisitMutation();
  return () => awaitMutation(reviewVisit({ displayedVisit, signer: user }), 'Visit reviewed');
}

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
