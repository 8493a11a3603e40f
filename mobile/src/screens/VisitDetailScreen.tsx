import type { ReactElement } from 'react';
import { VisitDetailView } from '@/features/visits/VisitDetailView';
import { VisitLoader } from '@/features/visits/VisitLoader';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON_HEIGHTS = [140, 78, 78, 78, 78];

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactElement {
  return (
    <VisitLoader visitId={route.params.visitId} title="Visit" skeletonHeights={SKELETON_HEIGHTS}>
      {(patientVisit) => <VisitDetailView {...patientVisit} />}
    </VisitLoader>
  );
}
