import type { ReactElement } from 'react';
import { RecordingLoader } from '@/features/analysis/RecordingLoader';
import { ResultView } from '@/features/analysis/result/ResultView';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON_HEIGHTS = [360, 78, 88];

export function AnalysisResultScreen({ route }: ScreenProps<'AnalysisResult'>): ReactElement {
  return (
    <RecordingLoader {...route.params} title="Result" skeletonHeights={SKELETON_HEIGHTS}>
      {(visitRecording) => <ResultView {...visitRecording} />}
    </RecordingLoader>
  );
}
