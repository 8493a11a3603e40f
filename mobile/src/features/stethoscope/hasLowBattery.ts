import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';

const LOW_BATTERY_PCT = 20;

export function hasLowBattery({ batteryPct }: StethoscopeState): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}
