import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { PatientNotes } from '@/features/patients/detail/PatientNotes';
import { PatientProfile } from '@/features/patients/detail/PatientProfile';
import { TrendCard } from '@/features/patients/detail/TrendCard';
import { VisitList } from '@/features/patients/detail/VisitList';
import { PatientNotFound } from '@/features/patients/PatientNotFound';
import { useGetPatientQuery, useGetVisitHistoryQuery } from '@/features/patients/patientsApi';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON_HEIGHTS = [72, 62, 220, 180];

/** The scroll offset at which the profile's name has left the screen. */
const NAME_HIDDEN_OFFSET = 48;

export function PatientDetailScreen({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>): ReactElement {
  const { patientId } = route.params;
  const patientQuery = useGetPatientQuery(patientId);
  const historyQuery = useGetVisitHistoryQuery(patientId);
  const patient = patientQuery.currentData;
  const visits = historyQuery.currentData;
  const [isNameHidden, setIsNameHidden] = useState(false);
  const backBar = <NavigationBar onBack={navigation.goBack} />;

  if (patientQuery.isError || historyQuery.isError) {
    return (
      <Screen header={backBar}>
        <ErrorState
          title="Couldn’t load this patient"
          onRetry={() => Promise.all([patientQuery.refetch(), historyQuery.refetch()])}
        />
      </Screen>
    );
  }
  if (!patient || !visits) {
    return (
      <Screen header={backBar}>
        {patient === null ? <PatientNotFound /> : <LoadingState heights={SKELETON_HEIGHTS} />}
      </Screen>
    );
  }

  const editAction = {
    label: 'Edit',
    onPress: () => navigation.navigate('PatientForm', { patientId }),
  };

  return (
    <Screen
      header={
        <NavigationBar
          onBack={navigation.goBack}
          title={isNameHidden ? patient.name : undefined}
          action={editAction}
        />
      }
      onScroll={(offsetY) => setIsNameHidden(offsetY > NAME_HIDDEN_OFFSET)}
      footer={
        <Button
          label="New visit"
          icon="add"
          onPress={() => navigation.navigate('Record', { patientId })}
        />
      }
    >
      <PatientProfile patient={patient} />
      {patient.notes !== '' && <PatientNotes notes={patient.notes} />}
      {visits.length === 0 ? (
        <StateView
          icon="pulse-outline"
          title="No visits yet"
          message="Start a visit to record heart sounds. Grade and weight are charted here."
        />
      ) : (
        <>
          <TrendCard visits={visits} />
          <VisitList
            visits={visits}
            onOpenVisit={(visitId) => navigation.navigate('VisitDetail', { visitId })}
          />
        </>
      )}
    </Screen>
  );
}
