import { SITE_LABELS } from '@thrum/core/clinical';
import { MIN_ANALYSIS_SEC, SITES, type Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { LoadingScreen } from '@/components/templates/LoadingScreen';
import { useImportAction } from '@/features/audioImport/useImportInbox';
import { useSaveUnassignedRecordingMutation } from '@/features/exam/unassignedRecordingsApi';
import { PatientChooserSheet } from '@/features/patients/PatientChooserSheet';
import { CaptureSettingsPanel } from '@/features/recording/CaptureSettingsPanel';
import type { Interruption } from '@/features/recording/interruptions';
import { LiveCard } from '@/features/recording/LiveCard';
import { RecorderLayout } from '@/features/recording/RecorderLayout';
import { useCaptureSettings } from '@/features/recording/useCaptureSettings';
import { useLiveInput } from '@/features/recording/useLiveInput';
import { useRecordingPhase } from '@/features/recording/useRecordingPhase';
import { useGetPreferencesQuery } from '@/features/settings/preferencesApi';
import type { ScreenProps } from '@/navigation/routes';
import type { Preferences } from '@/services/database/preferences';
import { logError } from '@/services/diagnostics/log';
import { useAccount } from '@/store/contexts';
import { HeartbeatHeader } from './HeartbeatHeader';

const SKELETON_HEIGHTS = [520, 44];

export function ListenScreen(screenProps: ScreenProps<'Listen'>): ReactElement {
  const { data: preferences, isError, refetch } = useGetPreferencesQuery();
  if (preferences) return <LoadedListenScreen {...screenProps} preferences={preferences} />;
  return (
    <LoadingScreen
      title="Listen"
      skeletonHeights={SKELETON_HEIGHTS}
      queries={[{ isError, refetch }]}
      onBack={screenProps.navigation.goBack}
    />
  );
}

function LoadedListenScreen({
  route: { params },
  navigation,
  preferences,
}: ScreenProps<'Listen'> & { preferences: Preferences }): ReactElement {
  const { analysisQueue } = useAccount();
  const [saveRecording] = useSaveUnassignedRecordingMutation();
  const editor = useCaptureSettings(preferences, null, {
    site: params?.site ?? SITES[0],
    noiseCancel: params?.noiseCancel ?? preferences.noiseCancel,
  });
  const { settings } = editor;
  const chooser = useDialogControl();
  const recording = useRecordingPhase((audio) => saveRecording(audio).unwrap(), openResult);
  const importAction = useImportAction({ site: settings.site });
  const input = useLiveInput(settings, recording.needsInput && !importAction.isLoading);

  async function openResult(
    { id, durationSec }: Recording,
    interruption?: Interruption,
  ): Promise<void> {
    if (durationSec >= MIN_ANALYSIS_SEC) {
      // The result offers Analyze when the analysis could not be queued.
      await analysisQueue.startAnalysis(id).catch((error) => logError('queue analysis', error));
    }
    if (navigation.isFocused())
      navigation.replace('ListenResult', { recordingId: id, interruption });
  }

  return (
    <>
      <RecorderLayout
        title="Listen"
        subtitle="No dog chosen"
        input={input}
        recording={recording}
        settings={settings}
        importAction={importAction}
        sideAction={{
          label: 'Choose a dog',
          icon: 'paw-outline',
          onPress: chooser.open,
        }}
      >
        <LiveCard input={input} header={<HeartbeatHeader input={input} />}>
          <CaptureSettingsPanel editor={editor} />
        </LiveCard>
        <SegmentedControl
          label="Site"
          options={SITES}
          optionLabels={SITE_LABELS}
          value={settings.site}
          onChange={(site) => editor.changeSettings({ site })}
        />
      </RecorderLayout>
      {chooser.isOpen && (
        <PatientChooserSheet
          title="Choose a dog"
          onChoose={({ id }) =>
            chooser.close(() =>
              navigation.replace('Record', { patientId: id, site: settings.site }),
            )
          }
          onClose={chooser.close}
        />
      )}
    </>
  );
}
