import type { Report, ReportTemplate } from '@thrum/core/records';
import {
  createOptions,
  getDefaultOptions,
  getEditableText,
  TEMPLATE_TEXT_IDS,
  type EditableText,
  type ReportContent,
  type ReportOptions,
  type ReportSection,
  type ReportTextId,
} from '@thrum/core/report';
import { useMemo, useState } from 'react';
import { useReportPreview } from '@/features/reports/useReportPreview';
import { PRINT_ERROR_MESSAGE, useReportSharing } from '@/features/reports/useReportSharing';
import type { VisitReports } from '@/features/reports/useVisitReports';
import { logError } from '@/services/diagnostics/log';
import { playHaptic } from '@/theme/haptics';

interface ReportBuilderState {
  options: ReportOptions;
  /** The editable texts that the report prints. */
  texts: EditableText[];
  uncheckedTextId: ReportTextId | undefined;
  html: string | null;
  isAudioMissing: boolean;
  isSharing: boolean;
  errorMessage: string | null;
  setTemplate(template: ReportTemplate): void;
  setSectionIncluded(section: ReportSection, isIncluded: boolean): void;
  markTextChecked(id: ReportTextId): void;
  shareNewReport(): Promise<void>;
  shareSavedReport(report: Report): Promise<void>;
}

function listPrintedTexts(
  content: ReportContent,
  { template, sections }: ReportOptions,
): EditableText[] {
  return TEMPLATE_TEXT_IDS[template]
    .filter((id) => id !== 'owner-next-steps' || sections.includes('nextSteps'))
    .map((id) => getEditableText(content, id));
}

/** Keeps the sections of each template, so that switching templates loses nothing. */
export function useReportBuilder(
  { content, loadContent }: VisitReports,
  openedReport: Report | undefined,
): ReportBuilderState {
  const [template, setTemplate] = useState(openedReport?.template ?? 'owner');
  const [chosenSections, setChosenSections] = useState<Partial<Record<ReportTemplate, string[]>>>(
    openedReport ? { [openedReport.template]: openedReport.sections } : {},
  );
  const options = useMemo(() => {
    const sections = chosenSections[template];
    return sections ? createOptions(template, sections) : getDefaultOptions(content, template);
  }, [chosenSections, template, content]);
  const { html, isAudioMissing, loadAudio } = useReportPreview(content, options);
  const reportSharing = useReportSharing();
  const [checkedDigests, setCheckedDigests] = useState<Partial<Record<ReportTextId, string>>>({});
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function findUncheckedTextId(reportContent: ReportContent): ReportTextId | undefined {
    return listPrintedTexts(reportContent, options).find(
      ({ id, needsCheck, resultDigest }) => needsCheck && checkedDigests[id] !== resultDigest,
    )?.id;
  }

  async function printAndShare(): Promise<string | null> {
    const storedContent = await loadContent();
    // The refetch that follows shows the prompt to check the text.
    if (findUncheckedTextId(storedContent) !== undefined) return null;
    return reportSharing.shareNewReport(
      storedContent,
      options,
      await loadAudio(storedContent, template),
    );
  }

  async function trackSharing(outcome: Promise<string | null>): Promise<void> {
    setErrorMessage(null);
    setIsSharing(true);
    const message = await outcome.catch((error: unknown) => {
      logError('build report', error);
      return PRINT_ERROR_MESSAGE;
    });
    setIsSharing(false);
    setErrorMessage(message);
    if (message !== null) playHaptic('error');
  }

  return {
    options,
    texts: listPrintedTexts(content, options),
    uncheckedTextId: findUncheckedTextId(content),
    html,
    isAudioMissing,
    isSharing,
    errorMessage,
    setTemplate,
    setSectionIncluded(section, isIncluded) {
      const otherSections = options.sections.filter((otherSection) => otherSection !== section);
      const sections = isIncluded ? [...otherSections, section] : otherSections;
      setChosenSections({ ...chosenSections, [template]: sections });
    },
    markTextChecked: (id) =>
      setCheckedDigests({ ...checkedDigests, [id]: getEditableText(content, id).resultDigest }),
    shareNewReport: () => trackSharing(printAndShare()),
    shareSavedReport: (report) => trackSharing(reportSharing.shareSavedReport(content, report)),
  };
}
