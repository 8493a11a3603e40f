import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { INTERRUPTION_TITLES, type Interruption } from '@/features/recording/interruptions';
import { useConnection } from '@/features/stethoscope/useConnection';
import { formatLength } from '@/formatting/text';
import { useStackNavigation } from '@/navigation/routes';

interface InterruptionNoticeProps {
  interruption: Interruption;
  durationSec: number;
  /** Connecting takes the audio session from the player. */
  onBeforeReconnect: () => void;
}

export function InterruptionNotice({
  interruption,
  durationSec,
  onBeforeReconnect,
}: InterruptionNoticeProps): ReactElement {
  const navigation = useStackNavigation();
  const { state, reconnectInput } = useConnection();
  const isConnected = state.status === 'connected';
  const message = `The first ${formatLength(durationSec)} were kept.`;

  async function reconnectOrOpenPairing(): Promise<void> {
    onBeforeReconnect();
    const hasReconnected = await reconnectInput();
    if (!hasReconnected && navigation.isFocused()) navigation.navigate('Stethoscope');
  }

  if (isConnected && interruption === 'disconnected') {
    return <Notice tone="success" title="Stethoscope reconnected" message={message} />;
  }
  return (
    <Notice
      tone="warning"
      title={state.status === 'searching' ? 'Reconnecting…' : INTERRUPTION_TITLES[interruption]}
      message={message}
      action={isConnected ? undefined : { label: 'Reconnect', onPress: reconnectOrOpenPairing }}
    />
  );
}
