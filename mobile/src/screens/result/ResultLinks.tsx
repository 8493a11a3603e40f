import { canEditRecording } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog';
import { NormalHeartbeatRow } from '@/features/playback/NormalHeartbeatRow';
import { useShareRecording } from '@/features/playback/useShareRecording';
import { SiteSheet } from '@/features/visits/edit/SiteSheet';
import { FindingsRow } from '@/features/visits/FindingsRow';
import { ActionList, type VisitAction } from '@/features/visits/VisitActions';
import type { AssessedRecording } from '@/features/visits/VisitLoader';
import { useDeleteRecordingMutation } from '@/features/visits/visitsApi';
import { formatTime } from '@/formatting/dates';
import { useStackNavigation } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';

interface ResultLinksProps {
  result: AssessedRecording;
  actions: VisitAction[];
  onOpenFindings: () => void;
}

/** The actions of the result screen that are not pinned. */
export function ResultLinks({ result, actions, onOpenFindings }: ResultLinksProps): ReactElement {
  const { patient, visit, assessment, recording } = result;
  const navigation = useStackNavigation();
  const isEditable = canEditRecording(useUser(), visit, recording.id);
  const shareRecording = useShareRecording();
  const awaitMutation = useMutationFeedback();
  const [deleteRecording] = useDeleteRecordingMutation();
  const siteSheet = useDialogControl();
  const deletionDialog = useDialogControl();

  async function confirmDeletion(): Promise<void> {
    const deletion = deleteRecording({ visitId: visit.id, recordingId: recording.id });
    if (await awaitMutation(deletion, 'Recording deleted'))
      navigation.popTo('VisitDetail', { visitId: visit.id }, { merge: true });
  }

  return (
    <>
      <ListCard>
        <NormalHeartbeatRow heartRateBpm={result.take.heartRateBpm} />
        <FindingsRow findings={assessment.findings} onPress={onOpenFindings} />
      </ListCard>
      <ActionList actions={actions} />
      <Section label={`Recording of ${formatTime(recording.createdAt)}`}>
        <ListCard>
          {isEditable && (
            <ListRow icon="locate-outline" title="Change site" onPress={siteSheet.open} />
          )}
          <ListRow
            icon="share-outline"
            title="Share as WAV"
            hasChevron={false}
            onPress={() => shareRecording(recording, patient)}
          />
          {isEditable && (
            <ListRow
              icon="trash-outline"
              title="Delete recording"
              isDestructive
              onPress={deletionDialog.open}
            />
          )}
        </ListCard>
      </Section>
      {siteSheet.isOpen && <SiteSheet {...result} onClose={siteSheet.close} />}
      {deletionDialog.isOpen && (
        <ConfirmDialog
          isDestructive
          title={`Delete the ${recording.site} recording?`}
          message="This permanently removes its audio and result, for everyone at your clinic. The visit, its notes and its findings stay."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={deletionDialog.close}
        />
      )}
    </>
  );
}
