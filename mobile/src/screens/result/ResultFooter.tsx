import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Button } from '@/components/atoms/Button';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { AdjustButton } from '@/features/analysis/adjust/AdjustButton';
import { useAnalysisActions } from '@/features/analysis/useAnalysisActions';
import type { VisitRecording } from '@/features/visits/RecordingLoader';
import { ReviewSheet } from '@/features/visits/ReviewSheet';
import { useConfirmRetakeMutation, useMarkReviewed } from '@/features/visits/visitsApi';
import { useUser } from '@/store/contexts';
import { useMutationFeedback } from '@/store/useMutationFeedback';
import { selectResultActions, type ResultAction } from './selectResultActions';
import { useResultNavigation } from './useResultNavigation';

type ButtonPropsByAction = Record<Exclude<ResultAction, 'adjust'>, ComponentProps<typeof Button>>;

export function ResultFooter(visitRecording: VisitRecording): ReactElement {
  const { patient, visit, state } = visitRecording;
  const { recording, analysis, inputs } = state;
  const user = useUser();
  const navigation = useResultNavigation(visitRecording);
  const awaitMutation = useMutationFeedback();
  const markReviewed = useMarkReviewed(visit);
  const { startAnalysis } = useAnalysisActions();
  const [confirmRetake] = useConfirmRetakeMutation();
  const reviewSheet = useDialogControl();

  const visitId = visit.id;
  const { primary, secondary } = selectResultActions(visitRecording, user);
  const isWholeVisitShown = visit.recordings.length === 1 && visit.clinicianNotes === '';
  const analyzeRecording = (): Promise<boolean> =>
    startAnalysis({ visitId, recordingId: recording.id });

  const buttonProps: ButtonPropsByAction = {
    analyze: { label: 'Analyze', icon: 'pulse-outline', onPress: analyzeRecording },
    analyzeAgain: { label: 'Analyze again', icon: 'pulse-outline', onPress: analyzeRecording },
    analyzing: { label: 'Analyzing…', isLoading: true, onPress: analyzeRecording },
    retry: { label: 'Retry', icon: 'refresh-outline', onPress: analyzeRecording },
    confirmRetake: {
      label: 'Use this result',
      icon: 'swap-horizontal-outline',
      onPress: () =>
        analysis &&
        awaitMutation(confirmRetake({ visitId, analysisId: analysis.id, vetId: user.id })),
    },
    createReport: {
      label: 'Create report',
      icon: 'document-text-outline',
      onPress: navigation.openReport,
    },
    markReviewed: {
      label: 'Mark reviewed',
      icon: 'checkmark',
      ignoresDoubleTap: true,
      onPress: isWholeVisitShown ? markReviewed : reviewSheet.open,
    },
    nextSite: { label: 'Next site', icon: 'arrow-forward', onPress: navigation.recordNextSite },
    recordAgain: { label: 'Record again', icon: 'mic-outline', onPress: navigation.recordAgain },
    viewNewer: { label: 'View newer result', onPress: navigation.openNewerResult },
    viewVisit: { label: 'View visit', onPress: navigation.openVisit },
  };

  function renderButton(action: ResultAction): ReactNode {
    if (action === 'adjust') {
      return (
        analysis && (
          <AdjustButton key={action} visitId={visitId} analysis={analysis} inputs={inputs} />
        )
      );
    }
    return (
      <Button
        key={action}
        variant={action === primary ? 'primary' : 'secondary'}
        {...buttonProps[action]}
      />
    );
  }

  return (
    <>
      {secondary.length > 0 && <ButtonRow>{secondary.map(renderButton)}</ButtonRow>}
      {renderButton(primary)}
      {reviewSheet.isOpen && primary === 'markReviewed' && (
        <ReviewSheet patient={patient} visit={visit} onClose={reviewSheet.close} />
      )}
    </>
  );
}
