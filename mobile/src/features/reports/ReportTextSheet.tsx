import { canReviewVisits } from '@thrum/core/clinical';
import { notesSchema } from '@thrum/core/records';
import {
  canReplaceText,
  getEditableText,
  writeReportText,
  type ReportContent,
  type ReportTextId,
} from '@thrum/core/report';
import { joinParts } from '@thrum/core/summary';
import { mergeVisit } from '@thrum/core/sync';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { TextLink } from '@/components/atoms/TextLink';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { UnsavedChangesDialog } from '@/components/organisms/UnsavedChangesDialog';
import { useRecordForm } from '@/features/sync/useRecordForm';
import { describeMurmur } from '@/features/visits/visitLabels';
import { useUpdateVisitMutation } from '@/features/visits/visitsApi';
import { describeSaveError } from '@/store/api';
import { useUser } from '@/store/contexts';
import { TEXT_LABELS } from './ReportTextCard';

const textFormSchema = z.object({ text: notesSchema });

export interface TextToEdit {
  id: ReportTextId;
  /** Replaces the current text as the field's first value. */
  initialText?: string;
}

interface ReportTextSheetProps extends TextToEdit {
  content: ReportContent;
  onSaved: () => void;
  onClose: () => void;
}

export function ReportTextSheet({
  id,
  initialText,
  content,
  onSaved,
  onClose,
}: ReportTextSheetProps): ReactElement {
  const { visit, assessment, stage, review } = content;
  const author = useUser();
  const [openedContent] = useState(content);
  const { text, suggestedText, storedText } = getEditableText(openedContent, id);
  const form = useSchemaForm(textFormSchema, { defaultValues: { text: initialText ?? text } });
  const draftKey = `${id}:${visit.id}`;
  const mergeEdit = useRecordForm({
    draftKey,
    form,
    record: visit,
    textLabels: { text: TEXT_LABELS[id] },
    mergeVersions: mergeVisit,
  });
  const [updateVisit, { isLoading, error }] = useUpdateVisitMutation();
  const typedText = useWatch({ control: form.control, name: 'text' });
  const discardDialog = useDialogControl();
  const label = TEXT_LABELS[id];
  const resultText = joinParts([
    describeMurmur(assessment),
    stage.value !== 'indeterminate' && stage.label,
  ]);

  const saveText = form.handleSubmit(async (values) => {
    const textEdit = { id, text: values.text, author, writtenAt: new Date().toISOString() };
    const edit = mergeEdit((openedVisit) => writeReportText(openedVisit, openedContent, textEdit));
    const outcome = await updateVisit({ visitId: visit.id, edit });
    if (!outcome.error) onSaved();
  });

  if (!canReplaceText(storedText, author)) {
    return (
      <BottomSheet
        title={label}
        subtitle={resultText}
        footer={<Button label="It still fits" onPress={onSaved} />}
        onClose={onClose}
      >
        <Text>{text}</Text>
        <Notice
          message={`${storedText?.authorName} wrote this. Only a veterinarian can change it.`}
        />
      </BottomSheet>
    );
  }
  return (
    <>
      <BottomSheet
        title={`Edit ${label.toLowerCase()}`}
        subtitle={resultText}
        footer={
          <>
            {error && <Notice tone="danger" message={describeSaveError(error)} />}
            <Button label="Save text" isLoading={isLoading} onPress={() => saveText()} />
          </>
        }
        onClose={typedText === (initialText ?? text) ? onClose : discardDialog.open}
      >
        {review !== null && !canReviewVisits(author) && (
          <Notice
            tone="warning"
            message="Saving your own text sends this visit back to a veterinarian for review."
          />
        )}
        <FormTextField control={form.control} name="text" label={label} multiline />
        <Text variant="caption" color="textSecondary">
          {id === 'owner-next-steps' && 'Write one step on each line. '}
          The report names you as the writer, and always keeps its flags and caveats.
        </Text>
        {typedText !== suggestedText && (
          <TextLink
            label="Use the suggested text"
            onPress={() => form.setValue('text', suggestedText, { shouldValidate: true })}
          />
        )}
      </BottomSheet>
      {discardDialog.isOpen && (
        <UnsavedChangesDialog onDiscard={onClose} onClose={discardDialog.close} />
      )}
    </>
  );
}
