import type { ReactElement } from 'react';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { PatientNotFound } from '@/features/patients/PatientNotFound';
import { useGetPatientQuery } from '@/features/patients/patientsApi';
import { VisitLoader } from '@/features/visits/VisitLoader';
import { useListVisitsQuery } from '@/features/visits/visitsApi';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { FindingsForm, TITLE } from './FindingsForm';

const SKELETON_HEIGHTS = [72, 260, 190];

export function ExamFindingsScreen({ route }: ScreenProps<'ExamFindings'>): ReactElement {
  const { patientId, visitId } = route.params;
  if (visitId === undefined) return <NewVisitFindings patientId={patientId} />;
  return (
    <VisitLoader visitId={visitId} title={TITLE} skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedVisit) => <FindingsForm {...assessedVisit} />}
    </VisitLoader>
  );
}

function NewVisitFindings({ patientId }: { patientId: string }): ReactElement {
  const { goBack } = useStackNavigation();
  const patientQuery = useGetPatientQuery(patientId);
  const visitsQuery = useListVisitsQuery(patientId);
  const failedQuery = [patientQuery, visitsQuery].find(({ isError }) => isError);

  if (patientQuery.data && visitsQuery.data)
    return <FindingsForm patient={patientQuery.data} visits={visitsQuery.data} />;

  function renderState(): ReactElement {
    if (failedQuery)
      return <ErrorState title="Couldn’t open this patient" onRetry={failedQuery.refetch} />;
    if (patientQuery.data === null) return <PatientNotFound />;
    return <LoadingState heights={SKELETON_HEIGHTS} />;
  }
  return <Screen header={<NavigationBar title={TITLE} onBack={goBack} />}>{renderState()}</Screen>;
}
