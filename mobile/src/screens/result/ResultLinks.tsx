import { useNavigation } from '@react-navigation/native';
import { listEarlierResults } from '@thrum/core/clinical';
import { MAX_LEVINE_GRADE } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { isVisitOutOfDate } from '@/features/visits/isVisitOutOfDate';
import type { VisitRecording } from '@/features/visits/RecordingLoader';
import { RecordingSheet } from '@/features/visits/RecordingSheet';
import { useListVisitsQuery } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { useResultNavigation } from './useResultNavigation';

/** The actions of the result screen that are not pinned. */
export function ResultLinks(visitRecording: VisitRecording): ReactElement {
  const { patient, visit, state } = visitRecording;
  const { recording } = state;
  const { goBack } = useNavigation();
  const { openComparison, openReport, recordAgain } = useResultNavigation(visitRecording);
  const { data: visits = [] } = useListVisitsQuery(patient.id);
  const recordingSheet = useDialogControl();

  const isGraded = state.status === 'graded';
  const isCurrent = isGraded && !state.isOutOfDate && !isVisitOutOfDate(patient, visit);
  const previous = listEarlierResults(visits, visit, recording.site).at(0);

  return (
    <>
      <ListCard>
        {isCurrent && previous && (
          <ListRow
            icon="git-compare-outline"
            title="Compare"
            value={`${previous.result.grade}/${MAX_LEVINE_GRADE} on ${formatDate(previous.visit.date)}`}
            onPress={openComparison}
          />
        )}
        {isCurrent && visit.status !== 'reviewed' && (
          <ListRow icon="document-text-outline" title="Create report" onPress={openReport} />
        )}
        {isGraded && <ListRow icon="mic-outline" title="Record again" onPress={recordAgain} />}
        <ListRow
          icon="create-outline"
          title="Edit recording"
          value="Site, thrill, audio"
          onPress={recordingSheet.open}
        />
      </ListCard>
      {recordingSheet.isOpen && (
        <RecordingSheet
          patient={patient}
          visit={visit}
          recording={recording}
          onClose={recordingSheet.close}
          onDeleted={goBack}
        />
      )}
    </>
  );
}
