import { useNavigation } from '@react-navigation/native';
import { hasOverride, SITE_LABELS } from '@thrum/core/clinical';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollViewInstance } from 'react-native';
import { Card } from '@/components/atoms/Card';
import { Entrance } from '@/components/atoms/Entrance';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { ReviewStatus } from '@/features/visits/ReviewStatus';
import { abbreviateName } from '@/formatting/abbreviateName';
import { joinDetails } from '@/formatting/text';
import { spacing } from '@/theme/layout';
import { AdjustmentCard } from '../adjust/AdjustmentCard';
import type { VisitRecording } from '../RecordingLoader';
import { GradedResult } from './GradedResult';
import { ResultFooter } from './ResultFooter';
import { ResultLinks } from './ResultLinks';
import { ResultNotice } from './ResultNotice';
import { UngradedResult } from './UngradedResult';
import { useResultNavigation } from './useResultNavigation';
import { useUnsavedFailure } from './useUnsavedFailure';

export function ResultView({ patient, visit, state: storedState }: VisitRecording): ReactElement {
  const state = useUnsavedFailure(storedState);
  const visitRecording = { patient, visit, state };
  const { recording, analysis, result } = state;
  const { goBack } = useNavigation();
  const { openVisit } = useResultNavigation(visitRecording);
  const isCurrent = result !== null && !state.isOutOfDate && !state.isSuperseded;
  const scrollRef = useRef<ScrollViewInstance>(null);

  // Actions far down the screen change what is shown at its top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [state.isOutOfDate, result?.grade, visit.status]);

  return (
    <Screen
      hasDisclaimer
      scrollRef={scrollRef}
      backdrop={isCurrent && <GlowBackdrop grade={result.grade} />}
      header={
        <NavigationBar
          title="Result"
          subtitle={joinDetails([abbreviateName(patient.name), SITE_LABELS[recording.site]])}
          onBack={goBack}
          action={{ label: 'Visit', onPress: openVisit }}
        />
      }
      footer={<ResultFooter {...visitRecording} />}
    >
      <ResultNotice {...visitRecording} />
      {isCurrent && visit.status === 'reviewed' && (
        <Card padding="horizontal">
          <ReviewStatus visit={visit} />
        </Card>
      )}
      {analysis !== null && result !== null ? (
        <Entrance style={styles.cards}>
          <GradedResult
            recording={recording}
            analysis={analysis}
            result={result}
            isOutOfDate={state.isOutOfDate}
          />
          {hasOverride(analysis) && <AdjustmentCard visitId={visit.id} analysis={analysis} />}
        </Entrance>
      ) : (
        <UngradedResult state={state} />
      )}
      <ResultLinks {...visitRecording} />
      <ClinicalNotes />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
});
