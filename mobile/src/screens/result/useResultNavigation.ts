import { getNextSite } from '@thrum/core/clinical';
import type { VisitRecording } from '@/features/visits/RecordingLoader';
import { useStackNavigation } from '@/navigation/routes';

interface ResultNavigation {
  openVisit(): void;
  openReport(): void;
  openComparison(): void;
  openNewerResult(): void;
  recordNextSite(): void;
  recordAgain(): void;
}

/** Screens that can lead back to a result replace it, so the stack holds at most one result. */
export function useResultNavigation({ visit, state }: VisitRecording): ResultNavigation {
  const navigation = useStackNavigation();
  const { id: visitId, patientId } = visit;
  const { recording, siteResult, status } = state;

  return {
    openVisit: () => navigation.popTo('VisitDetail', { visitId }),
    openReport: () => navigation.navigate('ReportBuilder', { visitId }),
    openComparison: () => navigation.navigate('Compare', { visitId, recordingId: recording.id }),
    openNewerResult() {
      const newest = siteResult?.unconfirmedRetake ?? siteResult;
      if (newest)
        navigation.replace('AnalysisResult', { visitId, recordingId: newest.recording.id });
    },
    recordNextSite() {
      navigation.replace('Record', { patientId, visitId, site: getNextSite(visit) ?? undefined });
    },
    recordAgain() {
      const noiseCancel = status === 'unreadable' ? true : undefined;
      navigation.replace('Record', { patientId, visitId, site: recording.site, noiseCancel });
    },
  };
}
