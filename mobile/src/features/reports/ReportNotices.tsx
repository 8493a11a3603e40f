import type { Report } from '@thrum/core/records';
import { getEditableText, TEMPLATE_TEXT_IDS, type ReportContent } from '@thrum/core/report';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { formatDate } from '@/formatting/dates';
import type { TextToEdit } from './ReportTextSheet';
import { isReportCurrent } from './useVisitReports';

interface ReportNoticesProps {
  content: ReportContent;
  isAudioMissing: boolean;
}

export function ReportNotices({ content, isAudioMissing }: ReportNoticesProps): ReactElement {
  const { assessment, review, visit, isUpdatedByRecord } = content;
  const hasStaffText = visit.reportTexts.some(({ authorRole }) => authorRole === 'staff');
  return (
    <>
      {assessment.isIncomplete && (
        <Notice tone="warning" message="This visit is incomplete, and the report says so." />
      )}
      {review === null && hasStaffText && (
        <Notice message="A veterinarian sees the text that staff wrote when reviewing the visit. Until then the report is a draft." />
      )}
      {isUpdatedByRecord && (
        <Notice
          tone="accent"
          message="The report includes what was added to the cardiac record after this visit."
        />
      )}
      {isAudioMissing && (
        <Notice
          icon="cloud-offline-outline"
          message="Some audio isn’t on this phone, so its graph shows less detail."
        />
      )}
    </>
  );
}

interface EarlierVersionNoticeProps {
  report: Report;
  content: ReportContent;
  onShare: () => unknown;
  onEditText: (textToEdit: TextToEdit) => void;
}

/** Offers a saved PDF and its edited summary. Renders nothing while the PDF is current. */
export function EarlierVersionNotice({
  report,
  content,
  onShare,
  onEditText,
}: EarlierVersionNoticeProps): ReactElement | null {
  const isCurrent = useMemo(() => isReportCurrent(report, content), [report, content]);
  if (isCurrent) return null;
  const [id] = TEMPLATE_TEXT_IDS[report.template];
  const hasOwnSummary =
    report.isSummaryEdited && ![getEditableText(content, id).text, ''].includes(report.summary);
  const openSummary = (): void => onEditText({ id, initialText: report.summary });
  return (
    <Notice
      title={`The PDF of ${formatDate(report.createdAt)} is an earlier version`}
      message="Share PDF makes a new one, as previewed here, and keeps the earlier one."
      action={{ label: 'Share earlier PDF', onPress: onShare }}
      secondaryAction={
        hasOwnSummary ? { label: 'Open its summary', onPress: openSummary } : undefined
      }
    />
  );
}
