import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Patient, Visit } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { useGetPatientQuery } from '@/features/patients/patientsApi';
import { DeletedView } from './DeletedView';
import { useGetVisitQuery } from './visitsApi';

export interface PatientVisit {
  patient: Patient;
  visit: Visit;
}

interface VisitLoaderProps {
  visitId: string;
  title: string;
  skeletonHeights: readonly number[];
  children: (patientVisit: PatientVisit) => ReactElement;
}

interface QueryState<TData> {
  currentData?: TData;
  isError: boolean;
}

/** Omits the fetching flags, so that a refetch with unchanged data renders nothing. */
function selectDataAndError<TData>({ currentData, isError }: QueryState<TData>): QueryState<TData> {
  return { currentData, isError };
}

/** Renders the loading, error or deleted screen until a visit and its patient are available. */
export function VisitLoader({
  visitId,
  title,
  skeletonHeights,
  children,
}: VisitLoaderProps): ReactElement {
  const navigation = useNavigation();
  const visitQuery = useGetVisitQuery(visitId, { selectFromResult: selectDataAndError });
  const visit = visitQuery.currentData;
  const patientQuery = useGetPatientQuery(visit?.patientId ?? skipToken, {
    selectFromResult: selectDataAndError,
  });
  const patient = patientQuery.currentData;

  if (visit === null || patient === null) return <DeletedView title={title} recordType="visit" />;

  const failedQuery = [visitQuery, patientQuery].find(({ isError }) => isError);
  if (visit && patient && !failedQuery) return children({ patient, visit });
  return (
    <Screen header={<NavigationBar title={title} onBack={navigation.goBack} />}>
      {failedQuery ? (
        <ErrorState title="Couldn’t open this visit" onRetry={failedQuery.refetch} />
      ) : (
        <LoadingState heights={skeletonHeights} />
      )}
    </Screen>
  );
}
