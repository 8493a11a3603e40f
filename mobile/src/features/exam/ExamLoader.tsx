import { skipToken } from '@reduxjs/toolkit/query/react';
import { getExamOrder, type SiteAssessment } from '@thrum/core/assessment';
import { getAgeYears } from '@thrum/core/clinical';
import type { Patient, Site, Visit } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { LoadingScreen } from '@/components/templates/LoadingScreen';
import { PatientNotFound } from '@/features/patients/PatientNotFound';
import { useGetPatientQuery } from '@/features/patients/patientsApi';
import { useGetPreferencesQuery } from '@/features/settings/preferencesApi';
import { useAssessedVisit } from '@/features/visits/visitsApi';
import { useStackNavigation } from '@/navigation/routes';
import type { Preferences } from '@/services/database/preferences';
import { acceptsRecording } from '@/services/database/repositories/saveRecording';

const SKELETON_HEIGHTS = [44, 56, 108, 360];

export interface ExamRecords {
  patient: Patient;
  /** Null when the first recording is to create today's visit. */
  visit: Visit | null;
  /** Empty without a visit. */
  sites: SiteAssessment[];
  examOrder: readonly Site[];
  preferences: Preferences;
}

interface ExamLoaderProps {
  patientId: string;
  /** A visit of an earlier day is ignored, so that today's audio never changes it. */
  visitId: string | undefined;
  children: (records: ExamRecords) => ReactElement;
}

/** Once it has shown children, it keeps them mounted while visitId changes. */
export function ExamLoader({ patientId, visitId, children }: ExamLoaderProps): ReactElement {
  const navigation = useStackNavigation();
  const [openedAt] = useState(() => new Date());
  const [initialVisitId] = useState(visitId);
  const patientQuery = useGetPatientQuery(patientId);
  const visitQuery = useAssessedVisit(visitId ?? skipToken);
  const preferencesQuery = useGetPreferencesQuery();
  const patient = patientQuery.data;
  const preferences = preferencesQuery.data;
  const { assessedVisit } = visitQuery;
  const isInitialVisit = visitId !== undefined && visitId === initialVisitId;

  if (patient && preferences && !(isInitialVisit && assessedVisit === undefined)) {
    const isCurrent =
      assessedVisit && acceptsRecording(assessedVisit.visit, openedAt.toISOString());
    const visit = isCurrent ? assessedVisit.visit : null;
    const sites = isCurrent ? assessedVisit.assessment.sites : [];
    const examOrder = getExamOrder(getAgeYears(patient, openedAt));
    return children({ patient, visit, sites, examOrder, preferences });
  }

  return (
    <LoadingScreen
      skeletonHeights={SKELETON_HEIGHTS}
      queries={[patientQuery, visitQuery, preferencesQuery]}
      notFoundView={patient === null && <PatientNotFound />}
      onBack={navigation.goBack}
    />
  );
}

/** Returns the sites with no usable take, in exam order, or every site when none is left. */
export function listSitesToRecord({ sites, examOrder }: ExamRecords): readonly Site[] {
  const remainingSites = examOrder.filter(
    (site) => !sites.some((entry) => entry.site === site && entry.isRecorded),
  );
  return remainingSites.length > 0 ? remainingSites : examOrder;
}
