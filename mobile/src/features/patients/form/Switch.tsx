import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from '@/components/atoms/Pressable';
import { SwitchIndicator } from '@/components/atoms/SwitchIndicator';
import { sizes } from '@/theme/layout';

interface SwitchProps {
  /** The accessible name. For a visible label, use SwitchRow. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <SwitchIndicator isOn={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
