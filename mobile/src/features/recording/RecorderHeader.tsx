import type { ReactElement } from 'react';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { ConnectionChip } from '@/features/stethoscope/ConnectionChip';
import { useStackNavigation } from '@/navigation/routes';
import type { LiveInput } from './useLiveInput';

interface RecorderHeaderProps {
  title: string;
  subtitle: string;
  input: LiveInput;
  isCapturing: boolean;
  onBack?: () => void;
}

/** A navigation bar whose chip shows the input and opens the Stethoscope screen. */
export function RecorderHeader({
  input,
  isCapturing,
  ...barProps
}: RecorderHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const chip = (
    <ConnectionChip disabled={isCapturing} onPress={() => navigation.navigate('Stethoscope')} />
  );
  return <NavigationBar {...barProps} trailing={!input.isMicrophoneDenied && chip} />;
}
