import type { ReactElement } from 'react';
import { VisitForm } from '@/features/visits/edit/VisitForm';
import { VisitLoader } from '@/features/visits/VisitLoader';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON_HEIGHTS = [130, 76, 68];

export function EditVisitScreen({ route }: ScreenProps<'EditVisit'>): ReactElement {
  return (
    <VisitLoader
      visitId={route.params.visitId}
      title="Edit visit"
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {(patientVisit) => <VisitForm {...patientVisit} />}
    </VisitLoader>
  );
}
