import { FILTER_MODE_LABELS, SITE_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/atoms/Text';
import { formatGain } from '@/components/molecules/GainRow';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { Screen } from '@/components/templates/Screen';
import { spacing } from '@/theme/layout';
import { LiveCard, LiveStatusRow } from './LiveCard';
import { RecordButton } from './RecordButton';
import { RecordingCountdown } from './RecordingCountdown';
import type { CaptureSettings } from './useCaptureSettings';
import { useRecorderField, type LiveInput } from './useLiveInput';

interface CaptureViewProps {
  header: ReactNode;
  input: LiveInput;
  settings: CaptureSettings;
  isSaving: boolean;
}

export function CaptureView({ header, input, settings, isSaving }: CaptureViewProps): ReactElement {
  const elapsedSec = useRecorderField(input.recorder, 'elapsedSec');
  const isShortWindow = useIsShortWindow();
  const settingsSummary = joinParts([
    `Gain ${formatGain(settings.gain)}`,
    `${FILTER_MODE_LABELS[settings.filterMode]} filter`,
    `Noise cancellation ${settings.noiseCancel ? 'on' : 'off'}`,
  ]);
  const stopButton = (
    <RecordButton
      mode={isSaving ? 'saving' : 'stop'}
      disabled={isSaving}
      onPress={() => input.recorder.stopCapture()}
    />
  );

  return (
    <Screen header={header} footer={stopButton} contentStyle={styles.content}>
      <View style={[styles.countdown, isShortWindow && styles.shortCountdown]}>
        <RecordingCountdown lengthSec={settings.lengthSec} elapsedSec={elapsedSec} />
        <Text variant="subtitle">{joinParts([SITE_LABELS[settings.site], 'Hold still'])}</Text>
      </View>
      <LiveCard input={input} header={<LiveStatusRow input={input} />} />
      <Text variant="caption" color="textSecondary" align="center">
        {settingsSummary}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  countdown: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  shortCountdown: { gap: spacing.xs, paddingVertical: 0 },
});
