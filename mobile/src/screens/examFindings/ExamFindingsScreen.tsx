import type { ReactElement } from 'react';
import { PatientLoader } from '@/features/patients/PatientLoader';
import { VisitLoader } from '@/features/visits/VisitLoader';
import type { ScreenProps } from '@/navigation/routes';
import { FindingsForm, TITLE } from './FindingsForm';

const SKELETON_HEIGHTS = [72, 260, 190];

export function ExamFindingsScreen({
  route,
  navigation,
}: ScreenProps<'ExamFindings'>): ReactElement {
  const { patientId, visitId } = route.params;
  if (visitId === undefined) {
    return (
      <PatientLoader isForm patientId={patientId} title={TITLE} onBack={navigation.goBack}>
        {({ patient, visits }) => <FindingsForm patient={patient} visits={visits} />}
      </PatientLoader>
    );
  }
  return (
    <VisitLoader visitId={visitId} title={TITLE} skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedVisit) => <FindingsForm {...assessedVisit} />}
    </VisitLoader>
  );
}
