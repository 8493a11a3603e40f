import { STAGE_LABELS, type GradedRecording } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { useIsShortWindow } from '@/components/hooks/windowSize';
import { spacing, traceHeights } from '@/theme/layout';
import { TracePlayer } from '../trace/TracePlayer';
import { ResultCard } from './ResultCard';
import { ResultReasons } from './ResultReasons';
import { ValueTile } from './ValueTile';

interface GradedResultProps extends GradedRecording {
  /** Hides stage, heart rate and cause. */
  isOutOfDate: boolean;
}

/** In a short window the trace follows stage and heart rate, so that those need no scrolling. */
export function GradedResult({
  recording,
  analysis,
  result,
  isOutOfDate,
}: GradedResultProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const player = (
    <TracePlayer
      recording={recording}
      analysis={analysis}
      label={`${recording.site} recording`}
      height={isShortWindow ? traceHeights.ready : traceHeights.result}
    />
  );

  return (
    <>
      <ResultCard result={result}>{!isShortWindow && player}</ResultCard>
      {!isOutOfDate && (
        <View style={styles.tiles}>
          <ValueTile
            label="Probable stage"
            value={result.stage === 'indeterminate' ? null : result.stage}
            unit="ACVIM"
            placeholder={STAGE_LABELS.indeterminate}
            isAdjusted={result.isStageAdjusted}
          />
          <ValueTile
            label="Heart rate"
            value={result.heartRateBpm}
            unit="bpm"
            placeholder="Not measured"
          />
        </View>
      )}
      {isShortWindow && <Card style={styles.playerCard}>{player}</Card>}
      {!isOutOfDate && <ResultReasons analysis={analysis} result={result} />}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  playerCard: { paddingVertical: spacing.md },
});
