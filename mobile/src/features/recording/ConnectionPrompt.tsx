import { useEffect, type ReactElement } from 'react';
import { useToast } from '@/components/molecules/Toast';
import { INPUT_KINDS } from '@/features/stethoscope/stethoscopeLabels';
import { useConnection } from '@/features/stethoscope/useConnection';
import type { StreamEndReason } from '@/services/stethoscope/Stethoscope';
import { useServices } from '@/store/contexts';
import { INTERRUPTION_TITLES } from './interruptions';
import { PromptCard } from './PromptCard';

interface ConnectionPromptProps {
  streamEndReason: StreamEndReason | null;
  onConnected: () => void;
  onOpenPairing: () => void;
}

/** Replaces the live trace while there is no stream, and offers the shortest way to one. */
export function ConnectionPrompt({
  streamEndReason,
  onConnected,
  onOpenPairing,
}: ConnectionPromptProps): ReactElement {
  const { stethoscope } = useServices();
  const { state, lastInputId, connectInput } = useConnection();
  const showToast = useToast();
  const isFirstConnection = lastInputId === null;
  const suggestedInput = state.inputs.find(({ kind }) => kind !== 'builtIn');
  const pairingAction = { label: 'Choose input', onPress: onOpenPairing };

  useEffect(() => {
    if (isFirstConnection) void stethoscope.searchInputs();
  }, [stethoscope, isFirstConnection]);

  async function connectInputWithFeedback(inputId: string): Promise<void> {
    if (await connectInput(inputId)) onConnected();
    else showToast('Couldn’t connect. Is the stethoscope switched on?', 'danger');
  }

  if (lastInputId) {
    return (
      <PromptCard
        tone="warning"
        icon="unlink"
        title={INTERRUPTION_TITLES[streamEndReason ?? 'disconnected']}
        message={
          streamEndReason === 'interrupted' || streamEndReason === 'failed'
            ? 'Reconnect once the mic is free.'
            : 'Is it switched on and nearby?'
        }
        action={{ label: 'Reconnect', onPress: () => connectInputWithFeedback(lastInputId) }}
        secondaryAction={pairingAction}
      />
    );
  }
  // The user confirms the suggestion, because a headset is an audio input too.
  if (suggestedInput) {
    return (
      <PromptCard
        icon={INPUT_KINDS[suggestedInput.kind].icon}
        title={suggestedInput.name}
        message="Is this your stethoscope?"
        action={{ label: 'Connect', onPress: () => connectInputWithFeedback(suggestedInput.id) }}
        secondaryAction={pairingAction}
      />
    );
  }
  return (
    <PromptCard
      icon="unlink"
      title="No stethoscope connected"
      message="Connect one, or import a WAV file."
      action={{ label: 'Find stethoscope', onPress: onOpenPairing }}
    />
  );
}
