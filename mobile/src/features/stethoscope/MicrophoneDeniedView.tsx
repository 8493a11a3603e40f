import type { ReactElement } from 'react';
import { StateView } from '@/components/molecules/StateView';

export function MicrophoneDeniedView(): ReactElement {
  return (
    <StateView
      icon="mic-off-outline"
      title="Microphone access is off"
      message={'Thrum needs it to hear your stethoscope.\nTurn on Microphone in Settings.'}
    />
  );
}
