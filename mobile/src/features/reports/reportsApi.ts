import type { Report } from '@thrum/core/records';
import type { VisitRecords } from '@/services/database/Repositories';
import { printReport, type PrintJob } from '@/services/reports/printReport';
import { api, createQueryFn } from '@/store/api';

export const { useGetReportRecordsQuery, usePrintReportMutation, useDeleteReportMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      /** Returns null when the visit or its patient no longer exists. */
      getReportRecords: build.query<(VisitRecords & { reports: Report[] }) | null, string>({
        queryFn: createQueryFn(async ({ repositories }, visitId) => {
          const records = await repositories.visits.getVisitRecords(visitId);
          return (
            records && { ...records, reports: await repositories.reports.listReports(visitId) }
          );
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
