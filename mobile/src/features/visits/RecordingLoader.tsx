import { getRecordingState, type RecordingState } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { DeletedView } from './DeletedView';
import { VisitLoader, type PatientVisit } from './VisitLoader';

export interface VisitRecording extends PatientVisit {
  state: RecordingState;
}

interface RecordingLoaderProps {
  visitId: string;
  recordingId: string;
  title: string;
  skeletonHeights: readonly number[];
  children: (visitRecording: VisitRecording) => ReactElement;
}

/** Renders the loading, error or deleted screen until one recording of a visit is available. */
export function RecordingLoader({
  recordingId,
  children,
  ...loaderProps
}: RecordingLoaderProps): ReactElement {
  return (
    <VisitLoader {...loaderProps}>
      {({ patient, visit }) => {
        const recording = visit.recordings.find(({ id }) => id === recordingId);
        if (!recording) return <DeletedView title={loaderProps.title} recordType="recording" />;
        return children({ patient, visit, state: getRecordingState(patient, visit, recording) });
      }}
    </VisitLoader>
  );
}
