import type { Patient, Visit } from '@thrum/core/records';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { CaptureView } from '@/features/recording/CaptureView';
import { ConnectionPrompt } from '@/features/recording/ConnectionPrompt';
import { ImportSheet } from '@/features/recording/ImportSheet';
import { LiveCard } from '@/features/recording/LiveCard';
import { ReadyPanel } from '@/features/recording/ReadyPanel';
import { RecordControls } from '@/features/recording/RecordControls';
import { SaveFailedView } from '@/features/recording/SaveFailedView';
import { useCaptureSettings, type CaptureSettings } from '@/features/recording/useCaptureSettings';
import { useImport } from '@/features/recording/useImport';
import { useRecorder } from '@/features/recording/useRecorder';
import { useRecordingPhase, type SavedListener } from '@/features/recording/useRecordingPhase';
import { ConnectionChip } from '@/features/stethoscope/ConnectionChip';
import { MicrophoneDeniedView } from '@/features/stethoscope/MicrophoneDeniedView';
import { useAutoReconnect } from '@/features/stethoscope/useAutoReconnect';
import { useStethoscopeState } from '@/features/stethoscope/useConnection';
import { useInputPermissions } from '@/features/stethoscope/useInputPermissions';
import { joinDetails } from '@/formatting/text';
import { useServices } from '@/store/contexts';

interface RecordingSessionProps {
  patient: Patient;
  /** Null when the saved recording is to create the visit. */
  visit: Visit | null;
  initialSettings: CaptureSettings;
  onSaved: SavedListener;
  onOpenPairing: () => void;
  onBack: () => void;
}

/** Records or imports one recording. */
export function RecordingSession({
  patient,
  visit,
  initialSettings,
  onSaved,
  onOpenPairing,
  onBack,
}: RecordingSessionProps): ReactElement {
  const { permissions } = useServices();
  const { status, deviceName } = useStethoscopeState();
  const permission = useInputPermissions().microphone;
  const editor = useCaptureSettings(initialSettings);
  const { phase, isSaved, recordAudio, saveAudio, discardAudio } = useRecordingPhase(
    { patientId: patient.id, visitId: visit?.id },
    onSaved,
  );
  const importControls = useImport(saveAudio);
  const needsInput =
    permission === 'granted' &&
    !isSaved &&
    importControls.state.status === 'idle' &&
    (phase.name === 'ready' || phase.name === 'capturing');
  const hasAttemptedConnection = useAutoReconnect(needsInput);
  const recorder = useRecorder(editor.settings, needsInput);
  const { quality, streamEndReason } = useSyncExternalStore(recorder.subscribe, recorder.getState);

  const header = (
    <NavigationBar
      title={patient.name}
      subtitle={joinDetails([patient.breed, patient.ownerLabel])}
      onBack={phase.name === 'ready' ? onBack : undefined}
      trailing={
        permission !== 'denied' && (
          <ConnectionChip disabled={phase.name !== 'ready'} onPress={onOpenPairing} />
        )
      }
    />
  );
  const importSheet = <ImportSheet controls={importControls} editor={editor} />;

  if (phase.name === 'saveFailed') {
    return (
      <SaveFailedView
        header={header}
        message={phase.message}
        onSave={() => saveAudio(phase.audio)}
        onDiscard={discardAudio}
      />
    );
  }

  if (phase.name !== 'ready') {
    return (
      <CaptureView
        header={header}
        recorder={recorder}
        settings={editor.settings}
        inputName={deviceName}
        isSaving={phase.name === 'savingCapture'}
      />
    );
  }

  if (permission === 'denied') {
    const footer = (
      <>
        <Button
          label="Import a recording"
          variant="secondary"
          icon="download-outline"
          isLoading={importControls.isPicking}
          onPress={importControls.pickFile}
        />
        <Button label="Open Settings" onPress={() => permissions.openSettings()} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <MicrophoneDeniedView />
        {importSheet}
      </Screen>
    );
  }

  const needsConnection =
    hasAttemptedConnection && (status !== 'connected' || streamEndReason !== null);
  const controls = (
    <RecordControls
      editor={editor}
      importControls={importControls}
      canRecord={quality !== null}
      onRecord={() => recordAudio(recorder, editor.settings, deviceName)}
    />
  );
  return (
    <Screen header={header} footer={controls} contentStyle={styles.content}>
      {phase.wasCaptureEmpty && (
        <Notice
          tone="danger"
          title="Nothing was recorded"
          message="No sound arrived from the stethoscope."
        />
      )}
      <ReadyPanel editor={editor} recordedSites={visit?.recordings.map(({ site }) => site) ?? []}>
        {needsConnection ? (
          <ConnectionPrompt
            streamEndReason={streamEndReason}
            onConnected={() => recorder.reopenStream()}
            onOpenPairing={onOpenPairing}
          />
        ) : (
          <LiveCard
            recorder={recorder}
            size="small"
            title={quality === null ? 'Waiting…' : 'Live'}
            inputName={deviceName}
          />
        )}
      </ReadyPanel>
      {importSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
