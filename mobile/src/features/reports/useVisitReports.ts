import type { Report } from '@thrum/core/records';
import {
  createOptions,
  getReportContent,
  getReportDigest,
  type ReportContent,
} from '@thrum/core/report';
import { useMemo } from 'react';
import { useAccount, useClinicSettings, useMembers, useUser } from '@/store/contexts';
import { useToday } from '@/features/patients/useToday';
import { useGetReportRecordsQuery } from './reportsApi';

export interface VisitReports {
  /** What a report built now would state. It lags a database change until the query refetches. */
  content: ReportContent;
  /** Reads the database again. Rejects when the visit no longer exists. */
  loadContent: () => Promise<ReportContent>;
  /** Newest first. */
  savedReports: Report[];
}

interface VisitReportsQuery {
  /** Undefined while loading or after an error; null when the visit was deleted. */
  visitReports: VisitReports | null | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Returns true when report states what content does. */
export function isReportCurrent(report: Report, content: ReportContent): boolean {
  const options = createOptions(report.template, report.sections);
  return report.contentDigest === getReportDigest(content, options);
}

export function useVisitReports(visitId: string): VisitReportsQuery {
  const { data: records, isError, refetch } = useGetReportRecordsQuery(visitId);
  const { repositories } = useAccount();
  const members = useMembers();
  const settings = useClinicSettings();
  const today = useToday();
  const { clinicName } = useUser();

  const visitReports = useMemo(() => {
    if (!records) return records;
    const clinic = { members, clinicName, settings, today };

    async function loadContent(): Promise<ReportContent> {
      const storedRecords = await repositories.visits.getVisitRecords(visitId);
      if (storedRecords === null) throw new Error(`visitId ${visitId} does not exist`);
      return getReportContent({ ...storedRecords, ...clinic });
    }

    const content = getReportContent({ ...records, ...clinic });
    return { content, loadContent, savedReports: records.reports };
  }, [records, members, clinicName, settings, today, repositories, visitId]);

  return { visitReports, isError, refetch };
}
