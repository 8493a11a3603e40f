import {
  canReviewVisits,
  listOutOfDateSites,
  listRecordingStates,
  type RecordingState,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { useAnalysisActions } from '@/features/analysis/useAnalysisActions';
import type { PatientVisit } from '@/features/visits/VisitLoader';
import { useMarkReviewed } from '@/features/visits/visitsApi';
import { useStackNavigation } from '@/navigation/routes';
import { useUser } from '@/store/contexts';

function needsAnalysis({ status, isOutOfDate, isSuperseded }: RecordingState): boolean {
  return !isSuperseded && (isOutOfDate || ['not_analyzed', 'pending', 'failed'].includes(status));
}

/** The pinned buttons of Visit detail. An out-of-date result can be neither signed nor reported. */
export function VisitActions({ patient, visit }: PatientVisit): ReactElement {
  const navigation = useStackNavigation();
  const user = useUser();
  const markReviewed = useMarkReviewed(visit);
  const { analyzeInSequence } = useAnalysisActions();

  const visitId = visit.id;
  const outOfDateSite = listOutOfDateSites(patient, visit).at(0);
  const statesToAnalyze = listRecordingStates(patient, visit).filter(needsAnalysis);
  const canAnalyze = statesToAnalyze.length > 0;

  const analyzeProps = {
    label: outOfDateSite ? 'Analyze again' : 'Analyze',
    icon: 'pulse-outline',
    isLoading: statesToAnalyze.some(({ status }) => status === 'pending'),
    onPress: () =>
      analyzeInSequence(
        statesToAnalyze.map(({ recording }) => ({ visitId, recordingId: recording.id })),
      ),
  } as const;
  const reportProps = {
    label: 'Create report',
    icon: 'document-text-outline',
    onPress: () => navigation.navigate('ReportBuilder', { visitId }),
  } as const;

  if (outOfDateSite) {
    if (canAnalyze) return <Button {...analyzeProps} />;
    const { recording } = outOfDateSite.unconfirmedRetake ?? outOfDateSite;
    return (
      <Button
        label={`Open ${recording.site} result`}
        onPress={() =>
          navigation.navigate('AnalysisResult', { visitId, recordingId: recording.id })
        }
      />
    );
  }
  if (canReviewVisits(user) && visit.status === 'analyzed') {
    return (
      <>
        <ButtonRow>
          {canAnalyze && <Button variant="secondary" {...analyzeProps} />}
          <Button variant="secondary" {...reportProps} />
        </ButtonRow>
        <Button label="Mark reviewed" icon="checkmark" ignoresDoubleTap onPress={markReviewed} />
      </>
    );
  }
  return (
    <>
      <Button variant={canAnalyze ? 'secondary' : 'primary'} {...reportProps} />
      {canAnalyze && <Button {...analyzeProps} />}
    </>
  );
}
