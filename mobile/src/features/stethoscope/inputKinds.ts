import type { IconName } from '@/components/atoms/Icon';
import type { StethoscopeInput } from '@/services/stethoscope/Stethoscope';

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
