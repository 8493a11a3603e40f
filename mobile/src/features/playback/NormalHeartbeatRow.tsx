import { synthesizeNormalHeartbeat } from '@thrum/core/audio';
import type { ReactElement } from 'react';
import { clamp } from 'react-native-reanimated';
import { PlayButton } from '@/components/atoms/PlayButton';
import { ListRow } from '@/components/molecules/ListRow';
import { useAudioPlayback } from './usePlayback';

const DURATION_SEC = 6;
/** The dog's own rate is followed only within this range, so that no abnormal rate is called normal. */
const RATE_BPM = { min: 70, typical: 100, max: 140 };

/** Plays a synthetic heart with no murmur. heartRateBpm is the dog's, or null when unknown. */
export function NormalHeartbeatRow({
  heartRateBpm,
}: {
  heartRateBpm: number | null;
}): ReactElement {
  const rateBpm = clamp(heartRateBpm ?? RATE_BPM.typical, RATE_BPM.min, RATE_BPM.max);
  const { isPlaying, isLoading, togglePlayback } = useAudioPlayback({
    loadAudio: async () => synthesizeNormalHeartbeat(rateBpm, DURATION_SEC),
    durationSec: DURATION_SEC,
    gain: 1,
  });
  return (
    <ListRow
      icon="heart-outline"
      title="A normal heartbeat"
      subtitle="An illustration, not a recording"
      trailing={
        <PlayButton
          label="the illustration of a normal heartbeat"
          variant="tinted"
          isPlaying={isPlaying}
          isLoading={isLoading}
          onPress={togglePlayback}
        />
      }
    />
  );
}
