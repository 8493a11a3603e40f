import type { Report } from '@thrum/core/records';
import {
  getEditableText,
  getReportDigest,
  getReportTitle,
  renderReport,
  TEMPLATE_TEXT_IDS,
  type ReportAudio,
  type ReportContent,
  type ReportOptions,
} from '@thrum/core/report';
import { useRef } from 'react';
import { logError } from '@/services/diagnostics/log';
import { shareStoredFile } from '@/services/sharing/shareStoredFile';
import { useAccount, useServices } from '@/store/contexts';
import { usePrintReportMutation } from './reportsApi';

export const PRINT_ERROR_MESSAGE =
  'Couldn’t create the PDF. Check the phone’s storage, then try again.';
const SHARE_ERROR_MESSAGE = 'The report is saved, but sharing didn’t start. Try again.';

/** Each function resolves to a message for the user when it fails, and otherwise to null. */
interface ReportSharing {
  /** Saves a new PDF and shares it. A repeated call for the same document shares the same file. */
  shareNewReport(
    content: ReportContent,
    options: ReportOptions,
    audio: ReportAudio,
  ): Promise<string | null>;
  shareSavedReport(content: ReportContent, report: Report): Promise<string | null>;
}

export function useReportSharing(): ReportSharing {
  const { shareSheet } = useServices();
  const { files } = useAccount();
  const [printReport] = usePrintReportMutation();
  const reportsByHtml = useRef(new Map<string, Report>());

  async function shareSavedReport(content: ReportContent, report: Report): Promise<string | null> {
    const title = getReportTitle(content, report.template);
    try {
      await shareStoredFile(files, shareSheet, { path: report.pdfPath, title, type: 'pdf' });
      return null;
    } catch (error) {
      logError('share report', error);
      return SHARE_ERROR_MESSAGE;
    }
  }

  return {
    shareSavedReport,
    async shareNewReport(content, options, audio) {
      const html = renderReport(content, options, audio);
      const summary = getEditableText(content, TEMPLATE_TEXT_IDS[options.template][0]);
      const fields = {
        ...options,
        visitId: content.visit.id,
        summary: summary.text,
        isSummaryEdited: summary.storedText !== null,
        contentDigest: getReportDigest(content, options),
      };
      const { paperSize } = content.settings;
      const report =
        reportsByHtml.current.get(html) ?? (await printReport({ html, paperSize, fields })).data;
      if (report === undefined) return PRINT_ERROR_MESSAGE;
      reportsByHtml.current.set(html, report);
      return shareSavedReport(content, report);
    },
  };
}
