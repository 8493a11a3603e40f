import { useEffect, useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import type { IconName } from '@/components/atoms/Icon';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { useToast } from '@/components/molecules/Toast';
import { INPUT_KINDS } from '@/features/stethoscope/stethoscopeLabels';
import { useConnection } from '@/features/stethoscope/useConnection';
import { useStackNavigation } from '@/navigation/routes';
import type { StethoscopeInput, StreamEndReason } from '@/services/stethoscope/Stethoscope';
import { useServices } from '@/store/contexts';
import { spacing } from '@/theme/layout';
import { INTERRUPTION_TITLES } from './interruptions';
import type { Recorder } from './Recorder';
import { useRecorderField } from './useLiveInput';

const ICON_TILE_SIZE = 56;

interface Prompt {
  icon: IconName;
  title: string;
  message: string;
}

function describeLostInput(streamEndReason: StreamEndReason | null): Prompt {
  const isInputBusy = streamEndReason === 'interrupted' || streamEndReason === 'failed';
  return {
    icon: 'unlink',
    title: INTERRUPTION_TITLES[streamEndReason ?? 'disconnected'],
    message: isInputBusy ? 'Reconnect once the mic is free.' : 'Is it switched on and nearby?',
  };
}

/** The user confirms suggestedInput, because a headset is an audio input too. */
function describeFirstInput(suggestedInput: StethoscopeInput | undefined): Prompt {
  if (!suggestedInput) {
    const message = 'Connect one, or import a recording.';
    return { icon: 'unlink', title: 'No stethoscope connected', message };
  }
  const { icon } = INPUT_KINDS[suggestedInput.kind];
  return { icon, title: suggestedInput.name, message: 'Is this your stethoscope?' };
}

/** Offers the shortest way to a stream. */
export function ConnectionPrompt({ recorder }: { recorder: Recorder }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const navigation = useStackNavigation();
  const { stethoscope } = useServices();
  const { state, lastInputId, connectInput } = useConnection();
  const streamEndReason = useRecorderField(recorder, 'streamEndReason');
  const showToast = useToast();
  const [isConnecting, startTransition] = useTransition();
  const isFirstConnection = lastInputId === null;
  const suggestedInput = state.inputs.find(({ kind }) => kind !== 'builtIn');
  const inputId = lastInputId ?? suggestedInput?.id;
  const { icon, title, message } = lastInputId
    ? describeLostInput(streamEndReason)
    : describeFirstInput(suggestedInput);

  useEffect(() => {
    if (isFirstConnection) void stethoscope.searchInputs();
  }, [stethoscope, isFirstConnection]);

  async function connectAndListen(selectedInputId: string): Promise<void> {
    if (await connectInput(selectedInputId)) recorder.reopenStream();
    else showToast('Couldn’t connect. Is the stethoscope switched on?', 'danger');
  }

  return (
    <View role={lastInputId ? 'alert' : undefined} style={styles.prompt}>
      <View style={styles.texts}>
        {!isShortWindow && (
          <IconTile name={icon} size={ICON_TILE_SIZE} tone={lastInputId ? 'warning' : 'accent'} />
        )}
        <Text variant="subtitle" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label={inputId ? 'Choose input' : 'Find stethoscope'}
          variant={inputId ? 'secondary' : 'primary'}
          size="medium"
          onPress={() => navigation.navigate('Stethoscope')}
        />
        {inputId !== undefined && (
          <Button
            label={lastInputId ? 'Reconnect' : 'Connect'}
            size="medium"
            isLoading={isConnecting}
            onPress={() => startTransition(() => connectAndListen(inputId))}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.cardPadding },
  texts: { alignItems: 'center', gap: spacing.xs },
});
