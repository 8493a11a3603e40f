import type { Activity, OpenInvite } from '@thrum/core/api';
import { describeRequestError } from '@/features/session/useRequest';
import { fetchActivityPage, fetchInvites } from '@/services/clinic/clinicRequests';
import { api, createQueryFn } from '@/store/api';

export interface ActivityRow extends Activity {
  /** From this phone's records, so null once the patient is deleted. */
  patientName: string | null;
}

interface ActivityRowPage {
  rows: ActivityRow[];
  nextBefore: number | null;
}

/** Makes the text for users the message, which is all that survives the store's serialization. */
export function throwWithUserMessage(error: unknown): never {
  throw new Error(describeRequestError(error), { cause: error });
}

/** The server's lists are not kept, so that each opening shows the current ones. */
export const { useListInvitesQuery, useListActivitiesInfiniteQuery, useIsClinicEmptyQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listInvites: build.query<OpenInvite[], void>({
        queryFn: createQueryFn(({ http }) => fetchInvites(http).catch(throwWithUserMessage)),
        providesTags: ['Members'],
        keepUnusedDataFor: 0,
      }),
      listActivities: build.infiniteQuery<ActivityRowPage, void, number | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextBefore,
        },
        queryFn: createQueryFn(async ({ http, repositories }, { pageParam }) => {
          const page = await fetchActivityPage(http, pageParam).catch(throwWithUserMessage);
          const rows = page.activities.map(async (activity) => {
            const { patientId } = activity;
            const patient =
              patientId === null ? null : await repositories.patients.getPatient(patientId);
            return { ...activity, patientName: patient?.name ?? null };
          });
          return { rows: await Promise.all(rows), nextBefore: page.nextBefore };
        }),
        keepUnusedDataFor: 0,
      }),
      isClinicEmpty: build.query<boolean, void>({
        queryFn: createQueryFn(async ({ repositories: { patients, unassignedRecordings } }) => {
          const { totalCount } = await patients.countPatients();
          const recordings = await unassignedRecordings.listRecordings();
          return totalCount + recordings.length === 0;
        }),
        providesTags: ['PatientList', 'UnassignedRecordings'],
      }),
    }),
  });
