import { getVisitDate } from '@thrum/core/assessment';
import { reportTemplateSchema } from '@thrum/core/records';
import { TEMPLATE_LABELS } from '@thrum/core/report';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { FlagList } from '@/components/molecules/FlagList';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Overlay } from '@/components/templates/Overlay';
import { Screen } from '@/components/templates/Screen';
import { DeleteReportDialog } from '@/features/reports/DeleteReportDialog';
import { EarlierVersionNotice, ReportNotices } from '@/features/reports/ReportNotices';
import { ReportPreviewPanel } from '@/features/reports/ReportPreviewPanel';
import { ReportTextCard } from '@/features/reports/ReportTextCard';
import { ReportTextSheet, type TextToEdit } from '@/features/reports/ReportTextSheet';
import { ReportThumbnail } from '@/features/reports/ReportThumbnail';
import { SectionSwitches } from '@/features/reports/SectionSwitches';
import { ShareActions } from '@/features/reports/ShareActions';
import type { VisitReports } from '@/features/reports/useVisitReports';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import { useReportBuilder } from './useReportBuilder';

interface ReportBuilderProps {
  visitReports: VisitReports;
  /** The saved report whose template and sections the builder starts from. */
  reportId: string | undefined;
  onBack: () => void;
}

export function ReportBuilder({
  visitReports,
  reportId,
  onBack,
}: ReportBuilderProps): ReactElement {
  const { content, savedReports } = visitReports;
  const openedReport = savedReports.find(({ id }) => id === reportId);
  const { options, html, ...builder } = useReportBuilder(visitReports, openedReport);
  const preview = useDialogControl();
  const textSheet = useDialogControl<TextToEdit>();
  const deletionDialog = useDialogControl<string>();

  const header = (
    <NavigationBar
      title="Report"
      subtitle={joinParts([
        formatPatientLabel(content.patient),
        formatDate(getVisitDate(content.visit)),
      ])}
      action={
        openedReport && {
          label: 'Delete',
          isDestructive: true,
          onPress: () => deletionDialog.open(openedReport.id),
        }
      }
      onBack={onBack}
    />
  );
  const footer = (
    <ShareActions
      isSharing={builder.isSharing}
      uncheckedTextId={builder.uncheckedTextId}
      errorMessage={builder.errorMessage}
      onShare={builder.shareNewReport}
      onCheckText={(id) => preview.close(() => textSheet.open({ id }))}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SegmentedControl
        label="Template"
        options={reportTemplateSchema.options}
        optionLabels={TEMPLATE_LABELS}
        value={options.template}
        onChange={builder.setTemplate}
      />
      {openedReport?.template === options.template && (
        <EarlierVersionNotice
          report={openedReport}
          content={content}
          onShare={() => builder.shareSavedReport(openedReport)}
          onEditText={textSheet.open}
        />
      )}
      <ReportNotices content={content} isAudioMissing={builder.isAudioMissing} />
      <ReportThumbnail html={html} isDraft={content.review === null} onPress={preview.open} />
      <FlagList flags={content.flags} />
      {builder.texts.map((editableText) => (
        <ReportTextCard
          key={editableText.id}
          editableText={editableText}
          onPress={() => textSheet.open({ id: editableText.id })}
        />
      ))}
      <SectionSwitches content={content} options={options} onChange={builder.setSectionIncluded} />

      {preview.isOpen && html !== null && (
        <Overlay onDismiss={preview.close}>
          <ReportPreviewPanel html={html} footer={footer} onClose={preview.close} />
        </Overlay>
      )}
      {textSheet.isOpen && (
        <ReportTextSheet
          {...textSheet.value}
          content={content}
          onSaved={() => {
            builder.markTextChecked(textSheet.value.id);
            textSheet.close();
          }}
          onClose={textSheet.close}
        />
      )}
      {deletionDialog.isOpen && (
        <DeleteReportDialog
          reportId={deletionDialog.value}
          onDeleted={() => deletionDialog.close(onBack)}
          onClose={deletionDialog.close}
        />
      )}
    </Screen>
  );
}
