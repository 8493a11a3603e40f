import type { RecordingState } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { PlayButton } from '@/components/atoms/PlayButton';
import { Pressable } from '@/components/atoms/Pressable';
import { SpeakerHint } from '@/features/playback/SpeakerHint';
import { usePlayback } from '@/features/playback/usePlayback';
import { RecordingSummary } from '@/features/visits/RecordingSummary';
import { spacing } from '@/theme/layout';

interface RecordingCardProps {
  state: RecordingState;
  onOpen: () => void;
}

export function RecordingCard({ state, onOpen }: RecordingCardProps): ReactElement {
  const { isPlaying, isLoading, isOutputLimited, togglePlayback } = usePlayback(state.recording);
  return (
    <Card padding="none" style={[styles.card, isOutputLimited && styles.cardWithHint]}>
      <View style={styles.row}>
        <PlayButton
          label={`${state.recording.site} recording`}
          variant="tinted"
          isPlaying={isPlaying}
          isLoading={isLoading}
          onPress={togglePlayback}
        />
        <Pressable feedback="opacity" onPress={onOpen} style={styles.summary}>
          <RecordingSummary state={state} />
        </Pressable>
      </View>
      {isOutputLimited && <SpeakerHint />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingRight: spacing.cardPadding },
  cardWithHint: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
