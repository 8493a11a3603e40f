import type { Recording } from '@thrum/core/records';
import type { CapturedAudio, RecordingAssignment } from '@/services/database/Repositories';
import type { UnassignedRecording } from '@/services/database/unassignedRecording';
import { api, createQueryFn } from '@/store/api';

export const {
  useListUnassignedRecordingsQuery,
  useGetUnassignedRecordingQuery,
  useSaveUnassignedRecordingMutation,
  useAssignRecordingMutation,
  useDiscardUnassignedRecordingMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** Orders newest first. */
    listUnassignedRecordings: build.query<UnassignedRecording[], void>({
      queryFn: createQueryFn(({ repositories }) =>
        repositories.unassignedRecordings.listRecordings(),
      ),
      providesTags: ['UnassignedRecordings'],
    }),
    getUnassignedRecording: build.query<UnassignedRecording | null, string>({
      queryFn: createQueryFn(({ repositories }, recordingId) =>
        repositories.unassignedRecordings.getRecording(recordingId),
      ),
      providesTags: ['UnassignedRecordings'],
    }),
    saveUnassignedRecording: build.mutation<Recording, CapturedAudio>({
      queryFn: createQueryFn(({ repositories }, audio) =>
        repositories.unassignedRecordings.saveRecording(audio),
      ),
    }),
    assignRecording: build.mutation<Recording, RecordingAssignment>({
      queryFn: createQueryFn(({ repositories }, assignment) =>
        repositories.unassignedRecordings.assignRecording(assignment),
      ),
    }),
    discardUnassignedRecording: build.mutation<null, string>({
      queryFn: createQueryFn(async ({ repositories }, recordingId) => {
        await repositories.unassignedRecordings.discardRecording(recordingId);
        return null;
      }),
    }),
  }),
});
