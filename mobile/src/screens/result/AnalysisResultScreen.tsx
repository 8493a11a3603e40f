import { canReviewVisits, SITE_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Card } from '@/components/atoms/Card';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { AdjustSheet } from '@/features/analysis/adjust/AdjustSheet';
import { RecordingResult } from '@/features/analysis/result/RecordingResult';
import { useDisplayedTake } from '@/features/analysis/analysisApi';
import { ReplacedValuesNotice } from '@/features/sync/ReplacedValuesNotice';
import { ReviewSheet } from '@/features/visits/review/ReviewSheet';
import { ReviewStatus } from '@/features/visits/review/ReviewStatus';
import { ActionFooter } from '@/features/visits/VisitActions';
import { RecordingLoader, type AssessedRecording } from '@/features/visits/VisitLoader';
import { formatPatientLabel } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { CauseCard, StageCard } from './CauseAndStage';
import { DecisionCard } from './DecisionCard';
import { ResultLinks } from './ResultLinks';
import { ResultNotice } from './ResultNotice';
import { useResultActions } from './useResultActions';

const SKELETON_HEIGHTS = [320, 78, 78];

export function AnalysisResultScreen({ route }: ScreenProps<'AnalysisResult'>): ReactElement {
  return (
    <RecordingLoader {...route.params} title="Result" skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedRecording) => <ResultView {...assessedRecording} />}
    </RecordingLoader>
  );
}

function ResultView(storedRecording: AssessedRecording): ReactElement {
  const take = useDisplayedTake(storedRecording.take);
  const result = { ...storedRecording, take };
  const { patient, visit, assessment } = result;
  const { flags, dogFacts, status } = assessment;
  const navigation = useStackNavigation();
  const isVet = canReviewVisits(useUser());
  const adjustSheet = useDialogControl();
  const reviewSheet = useDialogControl();
  const { footerActions, linkActions, openVisit } = useResultActions(result, {
    onAdjust: adjustSheet.open,
    onReview: reviewSheet.open,
  });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrolledRef = useRef(false);
  // The links are below the fold, so the first frame of a new result does not wait for them.
  const hasLinks = useDeferredValue(take.status !== 'pending');

  const isCounted = assessment.sites.some((site) => site.result?.id === take.id);
  const isClear = isCounted && assessment.isClear;

  function openFindings(): void {
    navigation.navigate('ExamFindings', { patientId: patient.id, visitId: visit.id });
  }

  // Actions far down the screen change what is shown at its top. Scrolling forces a layout.
  useEffect(() => {
    if (isScrolledRef.current) scrollRef.current?.scrollTo({ y: 0 });
  }, [take.grade, take.site, status]);

  return (
    <Screen
      hasDisclaimer
      scrollRef={scrollRef}
      onScroll={(offsetY) => (isScrolledRef.current = offsetY > 0)}
      backdrop={isCounted && !take.isLowConfidence && <GlowBackdrop isClear={isClear} />}
      header={
        <NavigationBar
          title="Result"
          subtitle={joinParts([formatPatientLabel(patient), SITE_LABELS[take.site]])}
          onBack={navigation.goBack}
          action={{ label: 'Visit', onPress: openVisit }}
        />
      }
      footer={<ActionFooter {...footerActions} />}
    >
      <ResultNotice {...result} />
      {isCounted && status === 'reviewed' && (
        <Card padding="horizontal">
          <ReviewStatus assessment={assessment} />
        </Card>
      )}
      <ReplacedValuesNotice record={visit} />
      <RecordingResult
        take={take}
        flags={flags}
        dogFacts={dogFacts}
        isClear={isClear}
        onAdjust={isVet && !take.isLowConfidence ? adjustSheet.open : undefined}
        stage={isCounted && <StageCard assessment={assessment} />}
      >
        {isCounted && <CauseCard assessment={assessment} site={take.site} />}
      </RecordingResult>
      <DecisionCard take={take} visit={visit} assessment={assessment} />
      {hasLinks && (
        <ResultLinks result={result} actions={linkActions} onOpenFindings={openFindings} />
      )}
      <ClinicalNotes />
      {adjustSheet.isOpen && (
        <AdjustSheet
          assessedVisit={result}
          site={take.site}
          takeId={take.id}
          onClose={adjustSheet.close}
        />
      )}
      {reviewSheet.isOpen && (
        <ReviewSheet
          assessedVisit={result}
          onOpenFindings={() => reviewSheet.close(openFindings)}
          onSigned={reviewSheet.close}
          onClose={reviewSheet.close}
        />
      )}
    </Screen>
  );
}
