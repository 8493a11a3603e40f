import type { Report } from '@thrum/core/records';
import { getReportTitle } from '@thrum/core/report';
import { shareStoredFile } from '@/services/sharing/shareStoredFile';
import { useAccount, useServices, useUser } from '@/store/contexts';
import { loadReportAudio } from './loadReportAudio';
import { getDraftOptions, renderDraft, restoreDraft, type ReportDraft } from './reportDraft';
import { usePrintReportMutation } from './reportsApi';
import type { VisitReports } from './useVisitReports';

const PRINT_ERROR_MESSAGE = 'Couldn’t create the PDF. Check the phone’s storage, then try again.';
const SHARE_ERROR_MESSAGE = 'The report is saved, but sharing didn’t start. Try again.';

interface ShareOutcome {
  /** Null when the PDF could not be created. */
  report: Report | null;
  errorMessage: string | null;
}

interface ReportSharing {
  /** Prints html, saves it as the draft's report and opens the share sheet. */
  shareDraft(draft: ReportDraft, html: string): Promise<ShareOutcome>;
  /** Rebuilds the report first when it is out of date or its file is missing. */
  shareSavedReport(report: Report): Promise<ShareOutcome>;
}

export function useReportSharing({ content, contentDigest }: VisitReports): ReportSharing {
  const { shareSheet } = useServices();
  const { files, audioStore } = useAccount();
  const user = useUser();
  const [printReport] = usePrintReportMutation();

  async function openShareSheet(report: Report): Promise<ShareOutcome> {
    const title = getReportTitle(content, report.template);
    try {
      await shareStoredFile(files, shareSheet, { path: report.pdfPath, title, type: 'pdf' });
      return { report, errorMessage: null };
    } catch {
      return { report, errorMessage: SHARE_ERROR_MESSAGE };
    }
  }

  async function shareDraft(draft: ReportDraft, html: string): Promise<ShareOutcome> {
    const fields = {
      ...getDraftOptions(draft, content),
      visitId: content.visit.id,
      isSummaryEdited: draft.editedSummary !== null,
      contentDigest,
    };
    const { data: report } = await printReport({ html, fields, reportId: draft.savedReport?.id });
    return report ? openShareSheet(report) : { report: null, errorMessage: PRINT_ERROR_MESSAGE };
  }

  async function shareSavedReport(report: Report): Promise<ShareOutcome> {
    if (report.contentDigest === contentDigest && (await files.hasFile(report.pdfPath))) {
      return openShareSheet(report);
    }
    const draft = restoreDraft(report);
    const audio = await loadReportAudio(audioStore, content, report.template);
    return shareDraft(draft, renderDraft(draft, content, user, audio));
  }

  return { shareDraft, shareSavedReport };
}
