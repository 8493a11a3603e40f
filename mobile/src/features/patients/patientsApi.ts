import type { Patient, Visit } from '@thrum/core/records';
import type {
  PatientCounts,
  PatientEdit,
  PatientFields,
  PatientListPage,
  PatientListQuery,
} from '@/services/database/Repositories';
import { api, createQueryFn } from '@/store/api';

const PAGE_SIZE = 40;

/** today is only part of the cache key: due dates and flags change at midnight. */
interface PatientSearch {
  searchText: string;
  today: string;
}

export interface PatientRecords {
  patient: Patient;
  /** Newest first. */
  visits: Visit[];
}

export const {
  useListPatientsInfiniteQuery,
  useCountPatientsQuery,
  useGetPatientQuery,
  useGetPatientRecordsQuery,
  useLazyFindDuplicatePatientsQuery,
  useCreatePatientMutation,
  useUpdatePatientMutation,
  useDeletePatientMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPatients: build.infiniteQuery<
      PatientListPage & Pick<PatientListQuery, 'filter'>,
      PatientSearch & Pick<PatientListQuery, 'filter'>,
      number
    >({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
      queryFn: createQueryFn(async ({ repositories }, { queryArg, pageParam: offset }) => {
        const { searchText, filter } = queryArg;
        const query = { searchText, filter, offset, limit: PAGE_SIZE };
        return { ...(await repositories.patients.listPatients(query)), filter };
      }),
      providesTags: ['PatientList'],
    }),
    countPatients: build.query<PatientCounts, PatientSearch>({
      queryFn: createQueryFn(({ repositories }, { searchText }) =>
        repositories.patients.countPatients(searchText),
      ),
      providesTags: ['PatientList'],
    }),
    getPatient: build.query<Patient | null, string>({
      queryFn: createQueryFn(({ repositories }, patientId) =>
        repositories.patients.getPatient(patientId),
      ),
      providesTags: (_patient, _error, id) => [{ type: 'Patient', id }],
    }),
    getPatientRecords: build.query<PatientRecords | null, string>({
      queryFn: createQueryFn(async ({ repositories }, patientId) => {
        const patient = await repositories.patients.getPatient(patientId);
        return patient && { patient, visits: await repositories.visits.listVisits(patientId) };
      }),
      providesTags: (_records, _error, id) => [{ type: 'Patient', id }],
    }),
    findDuplicatePatients: build.query<
      Patient[],
      Pick<Patient, 'name' | 'ownerLabel' | 'practiceId'>
    >({
      queryFn: createQueryFn(async ({ repositories: { patients } }, fields) => [
        ...(await patients.findByPracticeId(fields.practiceId)),
        ...(await patients.findByNameAndOwner(fields)),
      ]),
    }),
    createPatient: build.mutation<Patient, PatientFields>({
      queryFn: createQueryFn(({ repositories }, fields) =>
        repositories.patients.createPatient(fields),
      ),
    }),
    updatePatient: build.mutation<Patient, { patientId: string; edit: PatientEdit }>({
      queryFn: createQueryFn(({ repositories }, { patientId, edit }) =>
        repositories.patients.updatePatient(patientId, edit),
      ),
    }),
    deletePatient: build.mutation<null, string>({
      queryFn: createQueryFn(async ({ repositories }, patientId) => {
        await repositories.patients.deletePatient(patientId);
        return null;
      }),
    }),
  }),
});
