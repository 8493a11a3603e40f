import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { Screen } from '@/components/templates/Screen';
import { MicrophoneDeniedView } from '@/features/stethoscope/MicrophoneDeniedView';
import { useStackNavigation } from '@/navigation/routes';
import { useServices } from '@/store/contexts';
import { spacing } from '@/theme/layout';
import { CaptionedButton, type CaptionedButtonProps } from './CaptionedButton';
import { CaptureView } from './CaptureView';
import { RecordButton } from './RecordButton';
import { RecorderHeader } from './RecorderHeader';
import { SaveFailedView } from './SaveFailedView';
import type { CaptureSettings } from './useCaptureSettings';
import { useRecorderField, type LiveInput } from './useLiveInput';
import type { RecordingPhaseControls } from './useRecordingPhase';

interface RecorderLayoutProps {
  title: string;
  subtitle: string;
  input: LiveInput;
  recording: RecordingPhaseControls;
  settings: CaptureSettings;
  importAction: Pick<CaptionedButtonProps, 'isLoading' | 'onPress'>;
  /** The button to the right of Record. */
  sideAction: CaptionedButtonProps;
  /** The content before a capture. */
  children: ReactNode;
}

/** The states that Record and Listen share: ready, no access, capturing and a failed save. */
export function RecorderLayout({
  title,
  subtitle,
  input,
  recording,
  settings,
  importAction,
  sideAction,
  children,
}: RecorderLayoutProps): ReactElement {
  const navigation = useStackNavigation();
  const { permissions } = useServices();
  const isStreaming = useRecorderField(input.recorder, 'quality') !== null;
  const { phase } = recording;
  const isReady = phase.name === 'ready';
  const header = (
    <RecorderHeader
      title={title}
      subtitle={subtitle}
      input={input}
      isCapturing={!isReady}
      onBack={isReady ? navigation.goBack : undefined}
    />
  );

  if (phase.name === 'saveFailed') {
    return (
      <SaveFailedView
        header={header}
        message={phase.message}
        onSave={() => recording.saveAudio(phase.audio)}
        onDiscard={recording.discardAudio}
      />
    );
  }

  if (!isReady) {
    const isSaving = phase.name === 'savingCapture';
    return <CaptureView header={header} input={input} settings={settings} isSaving={isSaving} />;
  }

  if (input.isMicrophoneDenied) {
    const footer = (
      <>
        <Button
          label="Import a recording"
          variant="secondary"
          icon="download-outline"
          {...importAction}
        />
        <Button label="Open Settings" onPress={() => permissions.openSettings()} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <MicrophoneDeniedView />
      </Screen>
    );
  }

  const controls = (
    <View style={styles.controls}>
      <CaptionedButton label="Import" icon="download-outline" {...importAction} />
      <RecordButton
        mode="record"
        disabled={!isStreaming || !!importAction.isLoading}
        onPress={() => recording.recordAudio(input, settings)}
      />
      <CaptionedButton {...sideAction} />
    </View>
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
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
