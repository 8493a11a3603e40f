import type { StethoscopeState } from '@/services/stethoscope/Stethoscope';

export const CONNECTION_LABELS: Record<StethoscopeState['status'], string> = {
  disconnected: 'Not connected',
  searching: 'Searching…',
  connected: 'Connected',
};

export function describeConnection({ status, deviceName }: StethoscopeState): string {
  return status === 'connected' ? deviceName : CONNECTION_LABELS[status];
}
