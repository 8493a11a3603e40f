import { secondOpinionRequestSchema } from '@thrum/core/api';
import { canReviewVisits } from '@thrum/core/clinical';
import { formatVisitText } from '@thrum/core/summary';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { useSchemaForm } from '@/components/hooks/useSchemaForm';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { useToast } from '@/components/molecules/Toast';
import { useClinicSettings, useMembers, useUser } from '@/store/contexts';
import { useFormDraft } from '@/features/sync/useRecordForm';
import type { AssessedVisit } from '@/features/visits/visitsApi';
import { SecondOpinionSheet } from './SecondOpinionSheet';

const questionFormSchema = secondOpinionRequestSchema.pick({ question: true });

export function VisitSharing({ patient, visit, assessment }: AssessedVisit): ReactElement {
  const members = useMembers();
  const settings = useClinicSettings();
  const showToast = useToast();
  const isVet = canReviewVisits(useUser());
  const opinionSheet = useDialogControl();
  const form = useSchemaForm(questionFormSchema, { defaultValues: { question: '' } });
  useFormDraft(`question:${visit.id}`, form, { isKeptOnClose: true });
  const question = useWatch({ control: form.control, name: 'question' });

  async function copyText(): Promise<void> {
    await setStringAsync(formatVisitText({ patient, visit, assessment, members, settings }));
    showToast('Copied. Paste it into the medical record.');
  }

  return (
    <>
      <ListCard>
        <ListRow icon="copy-outline" title="Copy as text" hasChevron={false} onPress={copyText} />
        {isVet && (
          <ListRow
            icon="chatbubbles-outline"
            title="Ask for a second opinion"
            subtitle={question.trim() === '' ? undefined : 'Your question has no link yet'}
            onPress={opinionSheet.open}
          />
        )}
      </ListCard>
      {opinionSheet.isOpen && (
        <SecondOpinionSheet visitId={visit.id} form={form} onClose={opinionSheet.close} />
      )}
    </>
  );
}
