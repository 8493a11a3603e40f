import type { SignalQuality } from '@thrum/core/audio';
import type { ComponentProps, ReactElement } from 'react';
import { Chip } from '@/components/atoms/Chip';
import type { Recorder } from './Recorder';
import { useRecorderField } from './useLiveInput';

const LEVEL_CHIPS: Record<SignalQuality, ComponentProps<typeof Chip>> = {
  none: { label: 'No signal', tone: 'warning', icon: 'cellular-outline' },
  weak: { label: 'Weak signal', tone: 'warning', icon: 'cellular-outline' },
  clipping: { label: 'Clipping', tone: 'warning', icon: 'warning' },
  good: { label: 'No heartbeat yet', icon: 'heart-outline' },
};

/** Any loud noise has a good level, so the signal is called good only with a heartbeat. */
export function SignalChip({ recorder }: { recorder: Recorder }): ReactElement | null {
  const quality = useRecorderField(recorder, 'quality');
  const hasHeartbeat = useRecorderField(recorder, 'heartRateBpm') !== null;
  if (quality === null) return null;
  if (quality === 'good' && hasHeartbeat) {
    return <Chip label="Good signal" tone="success" icon="cellular" />;
  }
  return <Chip {...LEVEL_CHIPS[quality]} />;
}
