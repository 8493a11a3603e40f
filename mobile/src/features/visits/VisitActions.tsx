import {
  canReviewVisits,
  listOutOfDateSites,
  listRecordingStates,
  type RecordingState,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { useAnalysisActions } from '@/features/analysis/useAnalysisActions';
import { useUser } from '@/features/session/sessionContext';
import { formatCount } from '@/formatting/text';
import { useMarkReviewed } from './useMarkReviewed';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import type { PatientVisit } from './VisitLoader';

/** The pinned buttons of the visit's detail screen. */
export function VisitActions({ patient, visit }: PatientVisit): ReactElement {
  const navigation = useStackNavigation();
  const user = useUser();
  const markReviewed = useMarkReviewed(visit);
  const { analyzeInSequence } = useAnalysisActions();

  const visitId = visit.id;
  const outOfDateSite = listOutOfDateSites(patient, visit).at(0);
  const statesToAnalyze = listRecordingStates(patient, visit).filter(needsAnalysis);
  const canSign = canReviewVisits(user) && visit.status === 'analyzed';

  const analyzeButton = statesToAnalyze.length > 0 && (
    <Button
      label={
        outOfDateSite
          ? 'Analyze again'
          : `Analyze ${formatCount(statesToAnalyze.length, 'recording')}`
      }
      icon="pulse-outline"
      variant={canSign && !outOfDateSite ? 'secondary' : 'primary'}
      isLoading={statesToAnalyze.some(({ status }) => status === 'pending')}
      onPress={() =>
        analyzeInSequence(
          statesToAnalyze.map(({ recording }) => ({ visitId, recordingId: recording.id })),
        )
      }
    />
  );

  if (outOfDateSite) {
    const { recording } = outOfDateSite.unconfirmedRetake ?? outOfDateSite;
    return (
      analyzeButton || (
        <Button
          label={`Open ${recording.site} result`}
          onPress={() =>
            navigation.navigate('AnalysisResult', { visitId, recordingId: recording.id })
          }
        />
      )
    );
  }
  return (
    <>
      <Button
        label="Create report"
        icon="document-text-outline"
        variant={canSign || analyzeButton ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ReportBuilder', { visitId })}
      />
      {analyzeButton}
      {canSign && <Button label="Mark reviewed" icon="checkmark" onPress={markReviewed} />}
    </>
  );
}

function needsAnalysis({ status, isOutOfDate, isSuperseded }: RecordingState): boolean {
  return !isSuperseded && (isOutOfDate || ['not_analyzed', 'pending', 'failed'].includes(status));
}
