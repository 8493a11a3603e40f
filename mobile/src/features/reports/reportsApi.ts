import type { Patient, Report, Visit } from '@thrum/core/records';
import { printReport, type PrintJob } from '@/services/reports/printReport';
import { api, createQueryFn } from '@/store/api';

interface ReportRecords {
  patient: Patient;
  visit: Visit;
  visits: Visit[];
  reports: Report[];
}

export const { useGetReportRecordsQuery, usePrintReportMutation, useDeleteReportMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      /** Returns null when the visit or its patient no longer exists. */
      getReportRecords: build.query<ReportRecords | null, string>({
        queryFn: createQueryFn(async ({ repositories }, visitId) => {
          const visit = await repositories.visits.getVisit(visitId);
          const patient = visit && (await repositories.patients.getPatient(visit.patientId));
          if (visit === null || patient === null) return null;

          const visits = await repositories.visits.listVisits(patient.id);
          const reports = await repositories.reports.listReports(visitId);
          return { patient, visit, visits, reports };
        }),
        providesTags: (records, _error, visitId) => [
          { type: 'Visit', id: visitId },
          { type: 'Patient', id: records?.patient.id },
        ],
      }),
      printReport: build.mutation<Report, PrintJob>({
        queryFn: createQueryFn(({ services, files, repositories }, job) =>
          printReport({ ...services, files, reports: repositories.reports }, job),
        ),
      }),
      deleteReport: build.mutation<null, string>({
        queryFn: createQueryFn(async ({ repositories }, reportId) => {
          await repositories.reports.deleteReport(reportId);
          return null;
        }),
      }),
    }),
  });
