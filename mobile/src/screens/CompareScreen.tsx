import type { ReactElement } from 'react';
import { COMPARE_SKELETON_HEIGHTS, CompareView } from '@/features/analysis/compare/CompareView';
import { RecordingLoader } from '@/features/analysis/RecordingLoader';
import type { ScreenProps } from '@/navigation/routes';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  return (
    <RecordingLoader {...route.params} title="Compare" skeletonHeights={COMPARE_SKELETON_HEIGHTS}>
      {(visitRecording) => <CompareView {...visitRecording} />}
    </RecordingLoader>
  );
}
