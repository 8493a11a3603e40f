import { getRecordingAssessment } from '@thrum/core/assessment';
import { SITE_LABELS } from '@thrum/core/clinical';
import type { Patient, Recording } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Chip } from '@/components/atoms/Chip';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { StateView } from '@/components/molecules/StateView';
import { LoadingScreen } from '@/components/templates/LoadingScreen';
import { Screen } from '@/components/templates/Screen';
import { useDisplayedTake } from '@/features/analysis/analysisApi';
import { RecordingResult } from '@/features/analysis/result/RecordingResult';
import {
  useDiscardUnassignedRecordingMutation,
  useGetUnassignedRecordingQuery,
} from '@/features/exam/unassignedRecordingsApi';
import { PatientChooserSheet } from '@/features/patients/PatientChooserSheet';
import { DiscardRecordingDialog } from '@/features/recording/DiscardRecordingDialog';
import { INTERRUPTION_TITLES } from '@/features/recording/interruptions';
import { formatLength } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import type { UnassignedRecording } from '@/services/database/unassignedRecording';
import { useAccount } from '@/store/contexts';
import { useMutationFeedback, useSaveErrorHandler } from '@/store/useMutationFeedback';
import { AssignmentSheet } from './AssignmentSheet';

const SKELETON_HEIGHTS = [320, 78, 78];

export function ListenResultScreen(screenProps: ScreenProps<'ListenResult'>): ReactElement {
  const { route, navigation } = screenProps;
  const { data, isError, refetch } = useGetUnassignedRecordingQuery(route.params.recordingId);
  // The last version stays on screen while the screen closes after a save or a discard.
  const [unassignedRecording, setUnassignedRecording] = useState(data);
  if (data && data !== unassignedRecording) setUnassignedRecording(data);

  if (unassignedRecording) return <LoadedResultScreen {...screenProps} {...unassignedRecording} />;
  return (
    <LoadingScreen
      title="Result"
      skeletonHeights={SKELETON_HEIGHTS}
      queries={[{ isError, refetch }]}
      notFoundView={
        data === null && (
          <StateView icon="mic-off-outline" title="This recording was saved or discarded" />
        )
      }
      onBack={navigation.goBack}
    />
  );
}

function LoadedResultScreen({
  route,
  navigation,
  recording,
  analysis: storedAnalysis,
  isRecovered,
}: ScreenProps<'ListenResult'> & UnassignedRecording): ReactElement {
  const { interruption } = route.params;
  const { analysisQueue } = useAccount();
  const handleSaveError = useSaveErrorHandler('queue analysis');
  const awaitMutation = useMutationFeedback();
  const [discardRecording] = useDiscardUnassignedRecordingMutation();
  /** Its value is null until a dog is chosen. */
  const saveSheet = useDialogControl<Patient | null>();
  const discardDialog = useDialogControl();
  // An analysis shows as soon as it starts or ends, before it has been stored and read back.
  const latestAnalysis = useSyncExternalStore(
    analysisQueue.subscribe,
    analysisQueue.getLatestAnalysis,
  );
  const analysis = latestAnalysis?.recordingId === recording.id ? latestAnalysis : storedAnalysis;
  const assessment = getRecordingAssessment(recording, analysis ? [analysis] : []);
  const take = useDisplayedTake(assessment.take);
  const needsAnalysis = take.status === 'failed' || take.status === 'not_analyzed';
  const needsRetake = ['too_short', 'unreadable'].includes(take.status) || take.isLowConfidence;

  function analyzeRecording(): Promise<void> {
    return analysisQueue.startAnalysis(recording.id).catch(handleSaveError);
  }

  async function openListenScreen(): Promise<void> {
    // Nothing can come of a take that is too short, and any other stays on Patients.
    if (take.status === 'too_short') await discardRecording(recording.id);
    const noiseCancel = take.status === 'unreadable' ? true : undefined;
    navigation.replace('Listen', { site: recording.site, noiseCancel });
  }

  async function confirmDiscard(): Promise<void> {
    const isDiscarded = await awaitMutation(discardRecording(recording.id));
    discardDialog.close(isDiscarded ? navigation.goBack : undefined);
  }

  function openSavedResult({ id, visitId }: Recording): void {
    saveSheet.close(() => navigation.replace('AnalysisResult', { visitId, recordingId: id }));
  }

  const openListenScreenRow = (
    <ListCard>
      <ListRow icon="mic-outline" title="Listen again" onPress={openListenScreen} />
    </ListCard>
  );
  const leadingAction = needsAnalysis
    ? { label: take.status === 'failed' ? 'Retry' : 'Analyze', onPress: analyzeRecording }
    : needsRetake && { label: 'Listen again', onPress: openListenScreen };
  const footer = (
    <>
      {leadingAction && <Button {...leadingAction} ignoresDoubleTap />}
      <ButtonRow>
        <Button
          label="Discard"
          icon="trash-outline"
          variant="destructiveSecondary"
          size={leadingAction ? 'medium' : 'large'}
          onPress={discardDialog.open}
        />
        <Button
          label="Save to a dog"
          icon="paw"
          variant={leadingAction ? 'secondary' : 'primary'}
          ignoresDoubleTap
          onPress={() => saveSheet.open(null)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      hasDisclaimer
      backdrop={!!take.grade && !take.isLowConfidence && <GlowBackdrop isClear={false} />}
      header={
        <NavigationBar
          title="Result"
          subtitle={joinParts(['No dog chosen', !isRecovered && SITE_LABELS[recording.site]])}
          onBack={navigation.goBack}
          trailing={<Chip label="Not saved" tone="warning" />}
        />
      }
      footer={footer}
    >
      {interruption && (
        <Notice
          tone="warning"
          title={INTERRUPTION_TITLES[interruption]}
          message={`The first ${formatLength(recording.durationSec)} were kept.`}
        />
      )}
      <RecordingResult take={take} flags={assessment.flags}>
        <LabeledCard label="Cause and stage">
          <Text variant="subtitle">Save to a dog to see them</Text>
          <Text variant="caption" color="textSecondary">
            They depend on age, weight and history.
          </Text>
        </LabeledCard>
        {!needsRetake && openListenScreenRow}
      </RecordingResult>
      {needsAnalysis && openListenScreenRow}
      <ClinicalNotes />
      {saveSheet.isOpen && saveSheet.value === null && (
        <PatientChooserSheet
          title="Save to a dog"
          onChoose={saveSheet.open}
          onClose={saveSheet.close}
        />
      )}
      {saveSheet.isOpen && saveSheet.value !== null && (
        <AssignmentSheet
          take={take}
          isRecovered={isRecovered}
          patient={saveSheet.value}
          onAssigned={openSavedResult}
          onClose={saveSheet.close}
        />
      )}
      {discardDialog.isOpen && (
        <DiscardRecordingDialog
          hasAnalysis={take.grade !== null}
          onConfirm={confirmDiscard}
          onClose={discardDialog.close}
        />
      )}
    </Screen>
  );
}
