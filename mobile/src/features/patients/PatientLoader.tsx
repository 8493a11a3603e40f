import { getPatientAssessment, type PatientAssessment } from '@thrum/core/assessment';
import { useMemo, useState, type ReactElement } from 'react';
import { LoadingScreen } from '@/components/templates/LoadingScreen';
import { PatientNotFound } from './PatientNotFound';
import { useGetPatientRecordsQuery, type PatientRecords } from './patientsApi';
import { useToday } from './useToday';

const SKELETON_HEIGHTS = [72, 180, 160, 120];

export interface AssessedPatient extends PatientRecords {
  assessment: PatientAssessment;
  /** The calendar date of assessment. */
  today: string;
}

interface PatientLoaderProps {
  patientId: string;
  title?: string;
  /** Keeps the last loaded records after an error or a deletion, so that a form keeps its text. */
  isForm?: boolean;
  onBack: () => void;
  children: (dog: AssessedPatient) => ReactElement;
}

/** Renders children once the dog is loaded, and until then a whole screen that says why not. */
export function PatientLoader({
  patientId,
  title,
  isForm = false,
  onBack,
  children,
}: PatientLoaderProps): ReactElement {
  const { currentData, isError, refetch } = useGetPatientRecordsQuery(patientId);
  const [lastRecords, setLastRecords] = useState(currentData);
  if (currentData && currentData !== lastRecords) setLastRecords(currentData);
  const currentRecords = isError ? undefined : currentData;
  const records = isForm ? lastRecords : currentRecords;

  const today = useToday();
  const assessment = useMemo(
    () => records && getPatientAssessment(records.patient, records.visits, today),
    [records, today],
  );
  if (records && assessment) return children({ ...records, assessment, today });

  return (
    <LoadingScreen
      title={title}
      skeletonHeights={SKELETON_HEIGHTS}
      queries={[{ isError, refetch }]}
      errorTitle="Couldn’t load this patient"
      notFoundView={currentData === null && <PatientNotFound />}
      onBack={onBack}
    />
  );
}
