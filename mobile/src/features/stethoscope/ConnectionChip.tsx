import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/atoms/Chip';
import { Pressable } from '@/components/atoms/Pressable';
import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';
import { sizes } from '@/theme/layout';
import { describeConnection, hasLowBattery, INPUT_KINDS } from './stethoscopeLabels';
import { useStethoscopeState } from './useConnection';

function getChipProps(state: StethoscopeState): ComponentProps<typeof Chip> {
  const { status, inputs, inputId, batteryPct } = state;
  const input = inputs.find(({ id }) => id === inputId);
  if (status !== 'connected' || !input) return { icon: 'unlink', label: 'None' };

  const { icon, shortLabel } = INPUT_KINDS[input.kind];
  const isBatteryLow = hasLowBattery(state);
  return {
    icon,
    label: batteryPct === null ? shortLabel : `${batteryPct}%`,
    tone: input.kind === 'builtIn' || isBatteryLow ? 'warning' : 'neutral',
  };
}

interface ConnectionChipProps {
  disabled: boolean;
  onPress: () => void;
}

export function ConnectionChip({ disabled, onPress }: ConnectionChipProps): ReactElement {
  const state = useStethoscopeState();
  const batteryLabel = state.batteryPct === null ? '' : `, battery ${state.batteryPct}%`;

  return (
    <Pressable
      aria-label={`Stethoscope: ${describeConnection(state)}${batteryLabel}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Chip {...getChipProps(state)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
