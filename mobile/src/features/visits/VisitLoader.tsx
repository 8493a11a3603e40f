import { useNavigation } from '@react-navigation/native';
import { findTake, type Take } from '@thrum/core/assessment';
import type { Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { LoadingScreen } from '@/components/templates/LoadingScreen';
import { DeletedView } from './DeletedView';
import { useAssessedVisit, type AssessedVisit } from './visitsApi';

export interface AssessedRecording extends AssessedVisit {
  take: Take;
  recording: Recording;
}

interface LoaderProps<TData> {
  visitId: string;
  title: string;
  skeletonHeights: readonly number[];
  children: (data: TData) => ReactElement;
}

/** Renders the loading, error or deleted screen until a visit is available. */
export function VisitLoader({
  visitId,
  title,
  skeletonHeights,
  children,
}: LoaderProps<AssessedVisit>): ReactElement {
  const navigation = useNavigation();
  const { assessedVisit, isError, refetch } = useAssessedVisit(visitId);

  if (assessedVisit === null) return <DeletedView title={title} recordType="visit" />;
  if (assessedVisit && !isError) return children(assessedVisit);
  return (
    <LoadingScreen
      title={title}
      skeletonHeights={skeletonHeights}
      queries={[{ isError, refetch }]}
      errorTitle="Couldn’t open this visit"
      onBack={navigation.goBack}
    />
  );
}

/** Like VisitLoader, for one recording of the visit. */
export function RecordingLoader({
  recordingId,
  children,
  ...loaderProps
}: LoaderProps<AssessedRecording> & { recordingId: string }): ReactElement {
  return (
    <VisitLoader {...loaderProps}>
      {(assessedVisit) => {
        const take = findTake(assessedVisit.assessment.sites, recordingId);
        if (!take?.recording)
          return <DeletedView title={loaderProps.title} recordType="recording" />;
        return children({ ...assessedVisit, take, recording: take.recording });
      }}
    </VisitLoader>
  );
}
