import type { Report } from '@thrum/core/records';
import { getContentDigest, getReportContent, type ReportContent } from '@thrum/core/report';
import { useMemo } from 'react';
import { useMembers } from '@/features/clinic/useMembers';
import { useUser } from '@/store/contexts';
import { useGetReportRecordsQuery } from './reportsApi';

export interface VisitReports {
  /** What a report built now would state. */
  content: ReportContent;
  contentDigest: string;
  /** Newest first. */
  savedReports: Report[];
}

interface VisitReportsQuery {
  /** Undefined while loading or after an error; null when the visit was deleted. */
  visitReports: VisitReports | null | undefined;
  /** True while visitReports may predate a database change, so it must not be shared. */
  isFetching: boolean;
  isError: boolean;
  refetch(): unknown;
}

export function useVisitReports(visitId: string): VisitReportsQuery {
  const { data: records, isFetching, isError, refetch } = useGetReportRecordsQuery(visitId);
  const members = useMembers();
  const { clinicName } = useUser();

  const visitReports = useMemo(() => {
    if (records === undefined || members === undefined) return undefined;
    if (records === null) return null;
    const content = getReportContent({ ...records, members, clinicName });
    return { content, contentDigest: getContentDigest(content), savedReports: records.reports };
  }, [records, members, clinicName]);

  return { visitReports, isFetching, isError, refetch };
}
