import { isSameValue, type MergeContext, type Versions } from '@thrum/core/sync';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '@/components/molecules/Toast';
import { logError } from '@/services/diagnostics/log';
import { useAccount, useServices, useSessionManager, useUser } from '@/store/contexts';
import { useUnsavedTextSource, type TextLabels } from './unsavedText';

type DraftableForm<TValues extends FieldValues> = Pick<
  UseFormReturn<TValues>,
  'getValues' | 'reset'
>;

/** Both functions must keep their identity across renders. */
interface ValueStore<TValues> {
  getValues: () => TValues;
  reset: (values: TValues, options: { keepDefaultValues: boolean }) => void;
}

interface DraftOptions<TRecord> {
  record?: TRecord;
  /** For a form that closes without asking: its text is then stored on every unmount. */
  isKeptOnClose?: boolean;
}

interface Draft<TValues, TRecord> {
  values: TValues;
  /** The version of the record that the values were typed over. */
  openedRecord: TRecord;
}

type RecordEdit<TRecord> = (record: TRecord) => TRecord;

interface RecordFormOptions<TValues extends FieldValues, TRecord> {
  /** Identifies the form and its record among this account's drafts, such as visit:ID. */
  draftKey: string;
  form: DraftableForm<TValues>;
  /** Only the value of the first render is used. Undefined when saving creates the record. */
  record: TRecord | undefined;
  /** The fields to show if the record is deleted. Omitted by a form that then stays open. */
  textLabels?: TextLabels<TValues>;
  mergeVersions(versions: Versions<TRecord>, context: MergeContext): TRecord;
}

/**
 * Stores what was typed if the session ends while the form is open, and puts it back when the form
 * next opens. Returns a getter for the version of record that the form's values are based on.
 */
export function useFormDraft<TValues extends FieldValues, TRecord = undefined>(
  draftKey: string,
  form: DraftableForm<TValues> | ValueStore<NoInfer<TValues>>,
  { record, isKeptOnClose = false }: DraftOptions<TRecord> = {},
): () => TRecord {
  const { formDrafts } = useAccount().repositories;
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const openedRecord = useRef(record as TRecord);
  const { getValues, reset }: ValueStore<TValues> = form;

  useEffect(() => {
    const initialJson = JSON.stringify(getValues());
    let isOpen = true;

    async function restoreDraft(): Promise<void> {
      const draft = (await formDrafts.getDraft(draftKey)) as Draft<TValues, TRecord> | null;
      if (draft === null || !isOpen) return;
      openedRecord.current = draft.openedRecord;
      reset(draft.values, { keepDefaultValues: true });
      if (!isKeptOnClose) showToast('Restored what you were typing');
      await formDrafts.deleteDraft(draftKey);
    }

    function keepDraft(): Promise<void> {
      const draft = { values: getValues(), openedRecord: openedRecord.current };
      const isEdited = !isSameValue(draft.values, JSON.parse(initialJson));
      const hasSessionEnded = sessionManager.getSession().status !== 'active';
      return isEdited && (hasSessionEnded || isKeptOnClose)
        ? formDrafts.saveDraft(draftKey, draft)
        : Promise.resolve();
    }

    restoreDraft().catch((error: unknown) => logError('restore form draft', error));
    return () => {
      isOpen = false;
      keepDraft().catch((error: unknown) => logError('save form draft', error));
    };
  }, [draftKey, formDrafts, getValues, isKeptOnClose, reset, sessionManager, showToast]);

  return () => openedRecord.current;
}

/** Like useState for a JSON value, which is stored as the draft of a form that has no fields. */
export function useDraftState<TValue>(
  draftKey: string,
  initialValue: TValue,
): [TValue, (value: TValue) => void] {
  const [value, setValue] = useState(initialValue);
  const [form] = useState(() => {
    let currentValues = { value: initialValue };
    return {
      getValues: () => currentValues,
      reset: (values: { value: TValue }): void => {
        currentValues = values;
        setValue(values.value);
      },
    };
  });
  useFormDraft<{ value: TValue }>(draftKey, form);
  return [value, (newValue) => form.reset({ value: newValue })];
}

/**
 * An open form is a stale copy of its record. The returned function turns an edit of that copy into
 * an edit of the stored record, which keeps whatever has been saved since the form opened.
 */
export function useRecordForm<TValues extends FieldValues, TRecord>({
  draftKey,
  form,
  record,
  textLabels,
  mergeVersions,
}: RecordFormOptions<TValues, TRecord>): (edit: RecordEdit<TRecord>) => RecordEdit<TRecord> {
  const { displayName: authorName } = useUser();
  const { createId } = useServices();
  const getOpenedRecord = useFormDraft(draftKey, form, { record });
  useUnsavedTextSource<TValues>(form.getValues, textLabels);

  return (edit) => (storedRecord) => {
    const base = getOpenedRecord() ?? storedRecord;
    const versions = { base, local: edit(base), remote: storedRecord };
    return mergeVersions(versions, { authorName, now: new Date(), createId });
  };
}
