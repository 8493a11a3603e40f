import { reportTemplateSchema } from '@thrum/core/records';
import { TEMPLATE_LABELS } from '@thrum/core/report';
import { useState, type ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Overlay } from '@/components/templates/Overlay';
import { Screen } from '@/components/templates/Screen';
import { DeleteReportDialog } from '@/features/reports/DeleteReportDialog';
import { isSummaryUnreviewed, needsSummaryCheck } from '@/features/reports/reportDraft';
import { ReportNotices } from '@/features/reports/ReportNotices';
import { ReportPreviewPanel } from '@/features/reports/ReportPreviewPanel';
import { ReportThumbnail } from '@/features/reports/ReportThumbnail';
import { SectionSwitches } from '@/features/reports/SectionSwitches';
import { ShareActions } from '@/features/reports/ShareActions';
import { SummaryCard } from '@/features/reports/SummaryCard';
import { SummarySheet } from '@/features/reports/SummarySheet';
import { useReportDraft } from '@/features/reports/useReportDraft';
import { useReportHtml } from '@/features/reports/useReportHtml';
import { useReportSharing } from '@/features/reports/useReportSharing';
import type { VisitReports } from '@/features/reports/useVisitReports';
import { formatDate } from '@/formatting/dates';
import { abbreviateName, joinDetails } from '@/formatting/text';
import { useUnsavedChangesGuard } from '@/navigation/useUnsavedChangesGuard';
import { useUser } from '@/store/contexts';
import { playHaptic } from '@/theme/haptics';

interface ReportBuilderProps {
  visitReports: VisitReports;
  isFetching: boolean;
  initialReportId: string | undefined;
  onBack: () => void;
}

export function ReportBuilder({
  visitReports,
  isFetching,
  initialReportId,
  onBack,
}: ReportBuilderProps): ReactElement {
  const { content, contentDigest } = visitReports;
  const { draft, options, ...editor } = useReportDraft(visitReports, initialReportId);
  const { html, isAudioMissing } = useReportHtml(visitReports, draft);
  const { shareDraft } = useReportSharing(visitReports);
  const user = useUser();
  const isReviewWithheld = content.review !== null && isSummaryUnreviewed(draft, user);
  const guard = useUnsavedChangesGuard(editor.hasUnsavedSummary);
  const preview = useDialogControl();
  const summarySheet = useDialogControl();
  const deletionDialog = useDialogControl();
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleShare(): Promise<void> {
    if (html === null) return;
    setErrorMessage(null);
    setIsSharing(true);
    const outcome = await shareDraft(draft, html);
    setIsSharing(false);
    setErrorMessage(outcome.errorMessage);
    if (outcome.errorMessage) playHaptic('error');
    if (outcome.report) editor.setSavedReport(outcome.report);
  }

  function handleDeleted(): void {
    guard.allowNavigation();
    deletionDialog.close(onBack);
  }

  const deleteAction = {
    label: 'Delete',
    isDestructive: true,
    onPress: deletionDialog.open,
  };
  const header = (
    <NavigationBar
      title="Report"
      subtitle={joinDetails([abbreviateName(content.patient.name), formatDate(content.visit.date)])}
      action={draft.savedReport === null ? undefined : deleteAction}
      onBack={onBack}
    />
  );
  const footer = (
    <ShareActions
      isReady={html !== null && !isFetching}
      isSharing={isSharing}
      isSummaryUnchecked={needsSummaryCheck(draft, contentDigest)}
      errorMessage={errorMessage}
      onShare={handleShare}
      onCheckSummary={() => preview.close(summarySheet.open)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SegmentedControl
        label="Template"
        options={reportTemplateSchema.options}
        optionLabels={TEMPLATE_LABELS}
        value={draft.template}
        onChange={editor.setTemplate}
      />
      <ReportNotices
        isOutOfDate={content.isOutOfDate}
        isReviewWithheld={isReviewWithheld}
        isAudioMissing={isAudioMissing}
      />
      <ReportThumbnail
        html={html}
        isDraft={content.review === null || isReviewWithheld}
        onPress={preview.open}
      />
      <SectionSwitches content={content} options={options} onChange={editor.setSectionIncluded} />
      <SummaryCard summary={options.summary} onPress={summarySheet.open} />

      {preview.isOpen && html !== null && (
        <Overlay onDismiss={preview.close}>
          <ReportPreviewPanel html={html} footer={footer} onClose={preview.close} />
        </Overlay>
      )}
      {summarySheet.isOpen && (
        <SummarySheet
          summary={options.summary}
          suggestedSummary={editor.suggestedSummary}
          content={content}
          onSave={editor.setSummary}
          onClose={summarySheet.close}
        />
      )}
      {deletionDialog.isOpen && draft.savedReport !== null && (
        <DeleteReportDialog
          reportId={draft.savedReport.id}
          onDeleted={handleDeleted}
          onClose={deletionDialog.close}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
