import type { IconName } from '@/components/atoms/Icon';
import type { StethoscopeInput, StethoscopeState } from '@/services/stethoscope/Stethoscope';

export const CONNECTION_LABELS: Record<StethoscopeState['status'], string> = {
  disconnected: 'Not connected',
  searching: 'Searching…',
  connected: 'Connected',
};

export function describeConnection({ status, deviceName }: StethoscopeState): string {
  return status === 'connected' ? deviceName : CONNECTION_LABELS[status];
}

const LOW_BATTERY_PCT = 20;

export function hasLowBattery({ batteryPct }: StethoscopeState): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

interface InputKindDisplay {
  icon: IconName;
  description: string;
  /** Fits the chip in the navigation bar. */
  shortLabel: string;
}

export const INPUT_KINDS: Record<StethoscopeInput['kind'], InputKindDisplay> = {
  bluetooth: { icon: 'bluetooth', description: 'Bluetooth', shortLabel: 'On' },
  wired: { icon: 'git-commit-outline', description: 'Wired', shortLabel: 'Wired' },
  usb: { icon: 'git-commit-outline', description: 'USB', shortLabel: 'USB' },
  builtIn: { icon: 'mic', description: 'Built in; not a stethoscope', shortLabel: 'Phone' },
};
