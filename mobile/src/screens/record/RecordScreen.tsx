import { skipToken } from '@reduxjs/toolkit/query/react';
import { getNextSite } from '@thrum/core/clinical';
import { SITES, type Recording } from '@thrum/core/records';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { PatientNotFound } from '@/features/patients/PatientNotFound';
import { useGetPatientQuery } from '@/features/patients/patientsApi';
import type { Interruption } from '@/features/recording/interruptions';
import { useGetPreferencesQuery } from '@/features/settings/preferencesApi';
import { useGetVisitQuery } from '@/features/visits/visitsApi';
import type { ScreenProps } from '@/navigation/routes';
import { RecordingSession } from './RecordingSession';

const SKELETON_HEIGHTS = [56, 200, 138, 160];

export function RecordScreen({ route, navigation }: ScreenProps<'Record'>): ReactElement {
  const { patientId, visitId, site, noiseCancel } = route.params;
  const patientQuery = useGetPatientQuery(patientId);
  const visitQuery = useGetVisitQuery(visitId ?? skipToken);
  const preferencesQuery = useGetPreferencesQuery();
  const patient = patientQuery.data;
  const visit = visitId === undefined ? null : visitQuery.data;
  const preferences = preferencesQuery.data;

  async function openReview(recording: Recording, interruption?: Interruption): Promise<void> {
    // Review would otherwise open on the cached visit, which lacks the new recording.
    if (visit) await visitQuery.refetch();
    if (!navigation.isFocused()) return;
    navigation.replace('ReviewRecording', {
      visitId: recording.visitId,
      recordingId: recording.id,
      interruption,
    });
  }

  if (patient && preferences && visit !== undefined) {
    return (
      <RecordingSession
        patient={patient}
        visit={visit}
        initialSettings={{
          site: site ?? (visit && getNextSite(visit)) ?? SITES[0],
          lengthSec: preferences.recordingLengthSec,
          gain: preferences.gain,
          filterMode: preferences.filterMode,
          noiseCancel: noiseCancel ?? preferences.noiseCancel,
        }}
        onSaved={openReview}
        onOpenPairing={() => navigation.navigate('Stethoscope')}
        onBack={navigation.goBack}
      />
    );
  }

  const failedQuery = [patientQuery, visitQuery, preferencesQuery].find(({ isError }) => isError);
  return (
    <Screen header={<NavigationBar onBack={navigation.goBack} />}>
      {patient === null ? (
        <PatientNotFound />
      ) : failedQuery ? (
        <ErrorState onRetry={failedQuery.refetch} />
      ) : (
        <LoadingState heights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
