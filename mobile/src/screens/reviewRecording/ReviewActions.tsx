import type { Take } from '@thrum/core/assessment';
import { canEditRecording } from '@thrum/core/clinical';
import { MIN_ANALYSIS_SEC, type Recording, type Visit } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { useAnalysisActions } from '@/features/analysis/useAnalysisActions';
import { DiscardRecordingDialog } from '@/features/recording/DiscardRecordingDialog';
import { useStackNavigation } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { useDiscardRecording } from './useDiscardRecording';

interface ReviewActionsProps {
  visit: Visit;
  recording: Recording;
  take: Take;
}

export function ReviewActions({ visit, recording, take }: ReviewActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const user = useUser();
  const { startAnalysis } = useAnalysisActions();
  const discardRecording = useDiscardRecording(visit.patientId, recording);
  const discardDialog = useDialogControl();
  const isTooShort = recording.durationSec < MIN_ANALYSIS_SEC;

  async function analyzeRecording(): Promise<void> {
    const recordingKey = { visitId: visit.id, recordingId: recording.id };
    const hasStarted = await startAnalysis(recordingKey);
    if (hasStarted && navigation.isFocused()) navigation.replace('AnalysisResult', recordingKey);
  }

  return (
    <>
      {isTooShort && (
        <Text role="alert" variant="captionStrong" color="warningText" align="center">
          {`Record at least ${MIN_ANALYSIS_SEC} seconds`}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Discard"
          variant="destructiveSecondary"
          disabled={!canEditRecording(user, visit, recording.id)}
          onPress={discardDialog.open}
        />
        <Button
          label="Save without analysis"
          variant="secondary"
          onPress={() => navigation.popTo('VisitDetail', { visitId: visit.id })}
        />
      </ButtonRow>
      <ButtonRow>
        <Button label="Analyze" icon="pulse" disabled={isTooShort} onPress={analyzeRecording} />
        {isTooShort && (
          <Button label="Record again" icon="mic" ignoresDoubleTap onPress={discardRecording} />
        )}
      </ButtonRow>
      {discardDialog.isOpen && (
        <DiscardRecordingDialog
          hasAnalysis={take.analysis !== null}
          onConfirm={discardRecording}
          onClose={discardDialog.close}
        />
      )}
    </>
  );
}
