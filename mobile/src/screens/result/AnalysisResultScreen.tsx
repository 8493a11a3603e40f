import { useNavigation } from '@react-navigation/native';
import { hasOverride, SITE_LABELS } from '@thrum/core/clinical';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Card } from '@/components/atoms/Card';
import { Entrance } from '@/components/atoms/Entrance';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { AdjustmentCard } from '@/features/analysis/adjust/AdjustmentCard';
import { useUnsavedFailure } from '@/features/analysis/analysisApi';
import { GradedResult } from '@/features/analysis/result/GradedResult';
import { UngradedResult } from '@/features/analysis/result/UngradedResult';
import { RecordingLoader, type VisitRecording } from '@/features/visits/RecordingLoader';
import { ReviewStatus } from '@/features/visits/ReviewStatus';
import { abbreviateName, joinDetails } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';
import { ResultFooter } from './ResultFooter';
import { ResultLinks } from './ResultLinks';
import { ResultNotice } from './ResultNotice';
import { useResultNavigation } from './useResultNavigation';

const SKELETON_HEIGHTS = [360, 78, 88];

export function AnalysisResultScreen({ route }: ScreenProps<'AnalysisResult'>): ReactElement {
  return (
    <RecordingLoader {...route.params} title="Result" skeletonHeights={SKELETON_HEIGHTS}>
      {(visitRecording) => <ResultView {...visitRecording} />}
    </RecordingLoader>
  );
}

function ResultView({ patient, visit, state: storedState }: VisitRecording): ReactElement {
  const state = useUnsavedFailure(storedState);
  const visitRecording = { patient, visit, state };
  const { recording, analysis, result } = state;
  const { goBack } = useNavigation();
  const { openVisit } = useResultNavigation(visitRecording);
  const isCurrent = result !== null && !state.isOutOfDate && !state.isSuperseded;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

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
