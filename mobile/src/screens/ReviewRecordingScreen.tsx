import type { ReactElement } from 'react';
import { RecordingLoader } from '@/features/analysis/RecordingLoader';
import { REVIEW_TITLE, ReviewView } from '@/features/review/ReviewView';
import type { ScreenProps } from '@/navigation/routes';

const SKELETON_HEIGHTS = [360, 150, 54];

export function ReviewRecordingScreen({ route }: ScreenProps<'ReviewRecording'>): ReactElement {
  const { interruption, ...recordingKey } = route.params;
  return (
    <RecordingLoader {...recordingKey} title={REVIEW_TITLE} skeletonHeights={SKELETON_HEIGHTS}>
      {({ patient, visit, state }) => (
        <ReviewView
          patient={patient}
          visit={visit}
          recording={state.recording}
          interruption={interruption}
        />
      )}
    </RecordingLoader>
  );
}
