import { getResultWarning } from '@thrum/core/clinical';
import type { Patient, Visit } from '@thrum/core/records';
import type {
  PatientCounts,
  PatientFields,
  PatientListPage,
  PatientListQuery,
} from '@/services/database/Repositories';
import { api, createQueryFn } from '@/store/api';
import { summarizeVisit, type VisitSummary } from './detail/summarizeVisit';

const PAGE_SIZE = 40;

type PatientFilter = Pick<PatientListQuery, 'searchText' | 'filter'>;

export interface VisitHistoryEntry
  extends Pick<Visit, 'id' | 'date' | 'status' | 'weightKg'>, VisitSummary {
  warning: string | null;
}

function createHistoryEntry(patient: Patient, visit: Visit): VisitHistoryEntry {
  const { id, date, status, weightKg } = visit;
  const { result, trace } = summarizeVisit(visit);
  const warning = result && getResultWarning(patient, result);
  return { id, date, status, weightKg, result, trace, warning };
}

export const {
  useListPatientsInfiniteQuery,
  useCountPatientsQuery,
  useGetPatientQuery,
  useGetVisitHistoryQuery,
  useLazyFindDuplicatePatientsQuery,
  useCreatePatientMutation,
  useUpdatePatientMutation,
  useDeletePatientMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPatients: build.infiniteQuery<PatientListPage, PatientFilter, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
      queryFn: createQueryFn(({ repositories }, { queryArg, pageParam }) =>
        repositories.patients.listPatients({ ...queryArg, offset: pageParam, limit: PAGE_SIZE }),
      ),
      providesTags: ['PatientList'],
    }),
    countPatients: build.query<PatientCounts, string>({
      queryFn: createQueryFn(({ repositories }, searchText) =>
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
    /** Orders newest first. */
    getVisitHistory: build.query<VisitHistoryEntry[], string>({
      queryFn: createQueryFn(async ({ repositories }, patientId) => {
        const patient = await repositories.patients.getPatient(patientId);
        if (patient === null) return [];
        const visits = await repositories.visits.listVisits(patientId);
        return visits.map((visit) => createHistoryEntry(patient, visit));
      }),
      providesTags: (_history, _error, id) => [{ type: 'Patient', id }],
    }),
    findDuplicatePatients: build.query<Patient[], Pick<Patient, 'name' | 'ownerLabel'>>({
      queryFn: createQueryFn(({ repositories }, fields) =>
        repositories.patients.findByNameAndOwner(fields),
      ),
    }),
    createPatient: build.mutation<Patient, PatientFields>({
      queryFn: createQueryFn(({ repositories }, fields) =>
        repositories.patients.createPatient(fields),
      ),
    }),
    updatePatient: build.mutation<
      Patient,
      { patientId: string; changedFields: Partial<PatientFields> }
    >({
      queryFn: createQueryFn(({ repositories }, { patientId, changedFields }) =>
        repositories.patients.updatePatient(patientId, changedFields),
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
