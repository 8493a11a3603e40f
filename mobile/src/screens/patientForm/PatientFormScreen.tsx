import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Patient } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { PatientNotFound } from '@/features/patients/PatientNotFound';
import { useGetPatientQuery } from '@/features/patients/patientsApi';
import type { ScreenProps } from '@/navigation/routes';
import { PatientForm } from './PatientForm';

const SKELETON_HEIGHTS = [84, 84, 76, 84, 84];

export function PatientFormScreen({ navigation, route }: ScreenProps<'PatientForm'>): ReactElement {
  const { patientId } = route.params;
  const { data, isError, isLoading, refetch } = useGetPatientQuery(patientId ?? skipToken);

  // The form keeps the first loaded version, so a synced change never clears typed text.
  const [patient, setPatient] = useState<Patient | null>(null);
  if (data && patient === null) setPatient(data);

  if (patientId !== undefined && patient === null) {
    return (
      <Screen header={<NavigationBar onBack={navigation.goBack} title="Edit patient" />}>
        {isLoading && <LoadingState heights={SKELETON_HEIGHTS} />}
        {isError && <ErrorState title="Couldn’t load this patient" onRetry={refetch} />}
        {data === null && <PatientNotFound />}
      </Screen>
    );
  }

  function showPatient(savedPatientId: string): void {
    if (patientId === undefined) navigation.replace('PatientDetail', { patientId: savedPatientId });
    else navigation.goBack();
  }

  return (
    <PatientForm
      patient={patient}
      onBack={navigation.goBack}
      onSaved={showPatient}
      onDeleted={() => navigation.popTo('Patients')}
    />
  );
}
