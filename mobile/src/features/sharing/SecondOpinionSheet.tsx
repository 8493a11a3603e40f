import { SECOND_OPINION_LIFETIME_DAYS } from '@thrum/core/api';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { FormTextField } from '@/components/molecules/FormTextField';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { useToast } from '@/components/molecules/Toast';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { useRequest } from '@/features/session/useRequest';
import { createSecondOpinion } from '@/services/sharing/secondOpinionRequests';
import { useAccount, useClinicSettings, useServices } from '@/store/contexts';
import { SecondOpinionList } from './SecondOpinionList';
import { useListSecondOpinionsQuery } from './secondOpinionsApi';

interface QuestionValues {
  question: string;
}

interface SecondOpinionSheetProps {
  visitId: string;
  /** Belongs to the caller, so that closing the sheet keeps the question. */
  form: UseFormReturn<QuestionValues, unknown, QuestionValues>;
  onClose: () => void;
}

export function SecondOpinionSheet({
  visitId,
  form,
  onClose,
}: SecondOpinionSheetProps): ReactElement {
  const account = useAccount();
  const { dateOrder } = useClinicSettings();
  const { isRunning, errorMessage, runRequest } = useRequest();
  const { data: secondOpinions = [], refetch } = useListSecondOpinionsQuery();
  const [url, setUrl] = useState<string | null>(null);
  const openLinks = secondOpinions.filter((link) => link.visitId === visitId);

  async function createLink({ question }: QuestionValues): Promise<void> {
    setUrl(await createSecondOpinion(account, { visitId, question, dateOrder }));
    form.reset({ question: '' });
  }

  return (
    <BottomSheet
      title="Second opinion"
      subtitle={`Anyone with the link can open it for ${SECOND_OPINION_LIFETIME_DAYS} days.`}
      onClose={onClose}
      footer={
        url === null ? (
          <Button
            label="Create link"
            icon="link-outline"
            isLoading={isRunning}
            onPress={form.handleSubmit((values) => runRequest(() => createLink(values)))}
          />
        ) : (
          <LinkActions url={url} />
        )
      }
    >
      {url === null ? (
        <>
          <FormTextField
            multiline
            control={form.control}
            name="question"
            label="Your question"
            hint="The page shows this visit’s recordings and findings, and the cardiac record. It leaves out the owner and all notes."
          />
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          {openLinks.length > 0 && (
            <Section label="Open links">
              <SecondOpinionList secondOpinions={openLinks} onRevoked={refetch} />
            </Section>
          )}
        </>
      ) : (
        <>
          <LabeledCard label="Your link">
            <Text selectable>{url}</Text>
          </LabeledCard>
          <Text variant="caption" color="textSecondary">
            Share it now: Thrum can’t show it again. You can revoke it here or in Settings.
          </Text>
        </>
      )}
    </BottomSheet>
  );
}

function LinkActions({ url }: { url: string }): ReactElement {
  const { shareSheet } = useServices();
  const showToast = useToast();
  const { errorMessage, runRequest } = useRequest();

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    showToast('Link copied');
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ButtonRow>
        <Button
          label="Copy"
          variant="secondary"
          size="large"
          icon="copy-outline"
          onPress={() => runRequest(copyLink)}
        />
        <Button
          label="Share link"
          icon="share-outline"
          ignoresDoubleTap
          onPress={() => runRequest(() => shareSheet.shareText(url))}
        />
      </ButtonRow>
    </>
  );
}
