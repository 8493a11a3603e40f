import type { RecordingState } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { PlayButton } from '@/components/atoms/PlayButton';
import { Pressable } from '@/components/atoms/Pressable';
import { usePlayback } from '@/features/playback/usePlayback';
import { spacing } from '@/theme/layout';
import { RecordingSummary } from './RecordingSummary';

interface RecordingCardProps {
  state: RecordingState;
  onOpen: () => void;
}

export function RecordingCard({ state, onOpen }: RecordingCardProps): ReactElement {
  const { isPlaying, isLoading, toggle } = usePlayback(state.recording);
  return (
    <Card padding="horizontal" style={styles.card}>
      <PlayButton
        label={`${state.recording.site} recording`}
        variant="tinted"
        isPlaying={isPlaying}
        isLoading={isLoading}
        onPress={toggle}
      />
      <Pressable feedback="opacity" onPress={onOpen} style={styles.summary}>
        <RecordingSummary state={state} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.md },
  summary: { flex: 1 },
});
