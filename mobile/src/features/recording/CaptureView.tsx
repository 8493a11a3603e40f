import { FILTER_MODE_LABELS, SITE_LABELS } from '@thrum/core/clinical';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { formatGain } from '@/components/molecules/GainRow';
import { Screen } from '@/components/templates/Screen';
import { joinDetails } from '@/formatting/text';
import { spacing } from '@/theme/layout';
import { LiveCard } from './LiveCard';
import { RecordButton } from './RecordButton';
import type { Recorder } from './Recorder';
import { RecordingCountdown } from './RecordingCountdown';
import type { CaptureSettings } from './useCaptureSettings';

interface CaptureViewProps {
  header: ReactNode;
  recorder: Recorder;
  settings: CaptureSettings;
  inputName: string;
  isSaving: boolean;
}

export function CaptureView({
  header,
  recorder,
  settings,
  inputName,
  isSaving,
}: CaptureViewProps): ReactElement {
  const { elapsedSec } = useSyncExternalStore(recorder.subscribe, recorder.getState);
  const settingsSummary = joinDetails([
    `Gain ${formatGain(settings.gain)}`,
    `${FILTER_MODE_LABELS[settings.filterMode]} filter`,
    `Noise cancellation ${settings.noiseCancel ? 'on' : 'off'}`,
  ]);
  const stopButton = (
    <RecordButton
      mode={isSaving ? 'saving' : 'stop'}
      // Stop appears under the finger, so the first second ignores a double tap on Record.
      disabled={isSaving || elapsedSec === 0}
      onPress={() => recorder.stopCapture()}
    />
  );

  return (
    <Screen header={header} footer={stopButton} contentStyle={styles.content}>
      <View style={styles.countdown}>
        <RecordingCountdown lengthSec={settings.lengthSec} elapsedSec={elapsedSec} />
        <Text variant="subtitle">Hold still</Text>
      </View>
      <LiveCard
        recorder={recorder}
        size="large"
        title={joinDetails(['Recording', SITE_LABELS[settings.site]])}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {`${inputName}\n${settingsSummary}`}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  countdown: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
});
