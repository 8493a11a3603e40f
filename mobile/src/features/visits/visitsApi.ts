import type { SkipToken } from '@reduxjs/toolkit/query/react';
import { getVisitAssessment, type VisitAssessment } from '@thrum/core/assessment';
import type { Recording, Visit } from '@thrum/core/records';
import { useMemo, useSyncExternalStore } from 'react';
import type {
  NewRecording,
  RecordingKey,
  Review,
  VisitRecords,
  VisitToReview,
} from '@/services/database/Repositories';
import { addAnalysis } from '@/services/database/tables/unfinishedAnalyses';
import { api, createQueryFn } from '@/store/api';
import { useAccount } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

type VisitEdit = (visit: Visit) => Visit;

export interface AssessedVisit extends VisitRecords {
  assessment: VisitAssessment;
}

export const {
  useListVisitsQuery,
  useFindNextVisitToReviewQuery,
  useCreateVisitMutation,
  useUpdateVisitMutation,
  useSaveRecordingMutation,
  useDeleteRecordingMutation,
  useDiscardRecordingMutation,
  useMoveVisitMutation,
  useDeleteVisitMutation,
  useReviewVisitMutation,
  endpoints: { getVisitRecords },
} = api.injectEndpoints({
  endpoints: (build) => ({
    listVisits: build.query<Visit[], string>({
      queryFn: createQueryFn(({ repositories }, patientId) =>
        repositories.visits.listVisits(patientId),
      ),
      providesTags: (_visits, _error, id) => [{ type: 'Patient', id }],
    }),
    /** One query, so that a screen renders once for each change and never mixes two states. */
    getVisitRecords: build.query<VisitRecords | null, string>({
      queryFn: createQueryFn(({ repositories }, visitId) =>
        repositories.visits.getVisitRecords(visitId),
      ),
      providesTags: (records, _error, id) => [
        { type: 'Visit', id },
        ...(records ? [{ type: 'Patient' as const, id: records.patient.id }] : []),
      ],
    }),
    findNextVisitToReview: build.query<VisitToReview | null, string>({
      queryFn: createQueryFn(({ repositories }, currentVisitId) =>
        repositories.patients.findNextVisitToReview(currentVisitId),
      ),
      providesTags: ['PatientList'],
    }),
    createVisit: build.mutation<Visit, { patientId: string; edit: VisitEdit }>({
      queryFn: createQueryFn(({ repositories }, { patientId, edit }) =>
        repositories.visits.createVisit(patientId, edit),
      ),
    }),
    updateVisit: build.mutation<Visit, { visitId: string; edit: VisitEdit }>({
      queryFn: createQueryFn(({ repositories }, { visitId, edit }) =>
        repositories.visits.updateVisit(visitId, edit),
      ),
    }),
    saveRecording: build.mutation<Recording, NewRecording>({
      queryFn: createQueryFn(({ repositories }, newRecording) =>
        repositories.visits.saveRecording(newRecording),
      ),
    }),
    deleteRecording: build.mutation<Visit | null, RecordingKey>({
      queryFn: createQueryFn(({ repositories }, { visitId, recordingId }) =>
        repositories.visits.deleteRecording(visitId, recordingId),
      ),
    }),
    /** Returns null when the visit held nothing else, and was deleted too. */
    discardRecording: build.mutation<Visit | null, RecordingKey>({
      queryFn: createQueryFn(({ repositories }, { visitId, recordingId }) =>
        repositories.visits.discardRecording(visitId, recordingId),
      ),
    }),
    moveVisit: build.mutation<Visit, { visitId: string; patientId: string }>({
      queryFn: createQueryFn(({ repositories }, { visitId, patientId }) =>
        repositories.visits.moveVisit(visitId, patientId),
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
  }),
});

interface AssessedVisitQuery {
  /** Undefined while loading, and null when the visit was deleted. */
  assessedVisit: AssessedVisit | null | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useAssessedVisit(visitId: string | SkipToken): AssessedVisitQuery {
  // Without the fetching flags, a refetch that changes nothing renders nothing.
  const { records, isError, refetch } = getVisitRecords.useQuery(visitId, {
    selectFromResult: (query) => ({ records: query.currentData, isError: query.isError }),
  });
  // An analysis shows as soon as it starts or ends, before it has been stored and read back.
  const { subscribe, getLatestAnalysis } = useAccount().analysisQueue;
  const analysis = useSyncExternalStore(subscribe, () => {
    const latestAnalysis = getLatestAnalysis();
    const isInVisit = records?.visit.recordings.some(
      ({ id }) => id === latestAnalysis?.recordingId,
    );
    return isInVisit ? latestAnalysis : null;
  });
  const assessedVisit = useMemo(() => {
    if (!records) return records;
    const visit = analysis === null ? records.visit : addAnalysis(records.visit, analysis);
    const assessment = getVisitAssessment(records.patient, visit, records.visits);
    return { ...records, visit, assessment };
  }, [records, analysis]);
  return { assessedVisit, isError, refetch };
}

/** Returns a function that edits the stored visit, shows the outcome, and resolves true on success. */
export function useVisitEditor(
  visitId: string,
): (edit: VisitEdit, successMessage?: string) => Promise<boolean> {
  const awaitMutation = useMutationFeedback();
  const [updateVisit] = useUpdateVisitMutation();
  return (edit, successMessage) => awaitMutation(updateVisit({ visitId, edit }), successMessage);
}
