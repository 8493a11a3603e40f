import { notesSchema } from '@thrum/core/records';
import type { ReportContent } from '@thrum/core/report';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atoms/Button';
import { TextLink } from '@/components/atoms/TextLink';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { FormTextField } from '@/components/molecules/FormTextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { UnsavedChangesDialog } from '@/components/organisms/UnsavedChangesDialog';
import { describeMurmur } from '@/features/visits/visitLabels';

const summaryFormSchema = z.object({ summary: notesSchema });

interface SummarySheetProps {
  summary: string;
  suggestedSummary: string;
  /** Supplies the current result, which is shown for comparison with the text. */
  content: ReportContent;
  onSave: (summary: string) => void;
  onClose: () => void;
}

export function SummarySheet({
  summary,
  suggestedSummary,
  content,
  onSave,
  onClose,
}: SummarySheetProps): ReactElement {
  const { control, handleSubmit, setValue } = useSchemaForm(summaryFormSchema, {
    defaultValues: { summary },
  });
  const typedSummary = useWatch({ control, name: 'summary' });
  const discardDialog = useDialogControl();

  const saveSummary = handleSubmit((values) => {
    onSave(values.summary);
    onClose();
  });

  return (
    <>
      <BottomSheet
        title="Edit summary"
        subtitle={describeMurmur(content.result?.grade ?? null)}
        footer={<Button label="Save summary" onPress={() => saveSummary()} />}
        onClose={typedSummary === summary ? onClose : discardDialog.open}
      >
        <FormTextField control={control} name="summary" label="Summary" multiline />
        {typedSummary !== suggestedSummary && (
          <TextLink
            label="Use the suggested summary"
            onPress={() => setValue('summary', suggestedSummary, { shouldValidate: true })}
          />
        )}
      </BottomSheet>
      {discardDialog.isOpen && (
        <UnsavedChangesDialog onDiscard={onClose} onClose={discardDialog.close} />
      )}
    </>
  );
}
