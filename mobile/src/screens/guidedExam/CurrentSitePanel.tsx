import { SITE_LABELS } from '@thrum/core/clinical';
import type { Site } from '@thrum/core/records';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { useIsLargeText } from '@/components/hooks/windowSize';
import { DogDrawing } from '@/components/molecules/DogDrawing';
import type { GuidedExamControls } from '@/features/exam/useGuidedExam';
import { RecordingCountdown } from '@/features/recording/RecordingCountdown';
import { SignalChip } from '@/features/recording/SignalChip';
import { SITE_PLACEMENTS } from '@/features/recording/SiteGuide';
import { useRecorderField } from '@/features/recording/useLiveInput';
import { sizes, spacing } from '@/theme/layout';

const DRAWING_HEIGHT = 104;

const INSTRUCTIONS = {
  awaitingLift: { title: 'Lift the chestpiece', message: 'Count to two, then place it here.' },
  awaitingHeartbeat: { title: 'Place the chestpiece', message: 'Recording starts on a heartbeat.' },
};

interface CurrentSitePanelProps {
  site: Site;
  controls: GuidedExamControls;
}

/** Says where the chestpiece goes and what to do with it now. */
export function CurrentSitePanel({ site, controls }: CurrentSitePanelProps): ReactElement {
  const { exam, phase, lengthSec } = controls;
  const { recorder } = controls.input;
  const elapsedSec = useRecorderField(recorder, 'elapsedSec');
  const isStreaming = useRecorderField(recorder, 'quality') !== null;
  const { side, landmark } = SITE_PLACEMENTS[site];
  const instruction =
    phase === 'awaitingLift' || phase === 'awaitingHeartbeat' ? INSTRUCTIONS[phase] : null;
  const isStacked = useIsLargeText() && instruction !== null;

  useEffect(() => {
    if (instruction)
      AccessibilityInfo.announceForAccessibility(`${SITE_LABELS[site]}. ${instruction.title}`);
  }, [site, instruction]);

  return (
    <View style={styles.panel}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {SITE_LABELS[site]}
        </Text>
        {phase !== 'awaitingLift' && <SignalChip recorder={recorder} />}
      </View>
      <Text variant="captionStrong" color="textSecondary">
        {side}, {landmark}
      </Text>
      <View style={isStacked ? styles.stackedBody : styles.body}>
        {instruction ? (
          <View style={[styles.instruction, !isStacked && styles.column]}>
            <Text variant="headline">{instruction.title}</Text>
            <Text variant="caption" color="textSecondary">
              {instruction.message}
            </Text>
            <Button
              label="Start now"
              variant="secondary"
              disabled={!isStreaming}
              onPress={() => exam.startSite()}
              style={styles.startButton}
            />
          </View>
        ) : (
          <RecordingCountdown lengthSec={lengthSec} elapsedSec={elapsedSec} />
        )}
        <View style={[styles.drawing, !isStacked && styles.growing]}>
          <DogDrawing activeSite={site} height={DRAWING_HEIGHT} />
          {!instruction && (
            <Text variant="subtitle" align="center">
              {phase === 'recording' ? 'Hold still' : 'Saving…'}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md, paddingHorizontal: spacing.cardPadding },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.countdownRing,
    marginTop: spacing.sm,
  },
  stackedBody: { gap: spacing.md, marginTop: spacing.sm },
  instruction: { gap: spacing.xs },
  column: { width: sizes.countdownRing },
  startButton: { marginTop: spacing.xs },
  drawing: { gap: spacing.sm },
  growing: { flex: 1 },
});
