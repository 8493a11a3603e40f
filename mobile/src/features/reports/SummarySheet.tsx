import { zodResolver } from '@hookform/resolvers/zod';
import { notesSchema } from '@thrum/core/records';
import type { ReportContent } from '@thrum/core/report';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atoms/Button';
import { TextLink } from '@/components/atoms/TextLink';
import { FormTextField } from '@/components/molecules/FormTextField';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { UnsavedChangesDialog } from '@/components/organisms/UnsavedChangesDialog';
import { describeVisitResult } from '@/features/visits/describeVisitResult';
import { joinDetails } from '@/formatting/text';

const summaryFormSchema = z.object({ summary: notesSchema });

interface SummarySheetProps {
  summary: string;
  suggestedSummary: string;
  /** Supplies the current result, which is shown for comparison with the text. */
  content: ReportContent;
  onSave: (summary: string) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function SummarySheet({
  summary,
  suggestedSummary,
  content,
  onSave,
  onClose,
}: SummarySheetProps): ReactElement {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(summaryFormSchema),
    defaultValues: { summary },
  });
  const typedSummary = useWatch({ control, name: 'summary' });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { title, details } = describeVisitResult(content.result, content.isOutOfDate);

  const saveSummary = handleSubmit((values) => {
    onSave(values.summary);
    onClose();
  });

  return (
    <>
      <BottomSheet
        isOpen
        title="Edit summary"
        subtitle={joinDetails([title, details.at(-1)])}
        footer={<Button label="Save summary" onPress={() => saveSummary()} />}
        onClose={typedSummary === summary ? onClose : () => setIsConfirmingDiscard(true)}
      >
        <FormTextField control={control} name="summary" label="Summary" multiline />
        {typedSummary !== suggestedSummary && (
          <TextLink
            label="Use the suggested summary"
            onPress={() => setValue('summary', suggestedSummary, { shouldValidate: true })}
          />
        )}
      </BottomSheet>
      <UnsavedChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
