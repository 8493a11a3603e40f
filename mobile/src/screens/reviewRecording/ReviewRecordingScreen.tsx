import { SITE_LABELS } from '@thrum/core/clinical';
import type { Recording } from '@thrum/core/records';
import { useState, type ReactElement } from 'react';
import { GainRow } from '@/components/molecules/GainRow';
import { ListCard } from '@/components/molecules/ListCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Screen } from '@/components/templates/Screen';
import { PlaybackControls } from '@/features/playback/PlaybackControls';
import { usePlayback } from '@/features/playback/usePlayback';
import { useRecordingAudio } from '@/features/playback/useRecordingAudio';
import { useShareRecording } from '@/features/playback/useShareRecording';
import type { Interruption } from '@/features/recording/interruptions';
import { RecordingLoader } from '@/features/visits/RecordingLoader';
import type { PatientVisit } from '@/features/visits/VisitLoader';
import { useRecordingUpdate } from '@/features/visits/visitsApi';
import { abbreviateName, formatLength, joinDetails } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { ExamFindings } from './ExamFindings';
import { InterruptionNotice } from './InterruptionNotice';
import { PhonocardiogramCard } from './PhonocardiogramCard';
import { ReviewActions } from './ReviewActions';

const TITLE = 'Review recording';
const SKELETON_HEIGHTS = [360, 150, 54];

export function ReviewRecordingScreen({ route }: ScreenProps<'ReviewRecording'>): ReactElement {
  const { interruption, ...recordingKey } = route.params;
  return (
    <RecordingLoader {...recordingKey} title={TITLE} skeletonHeights={SKELETON_HEIGHTS}>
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

interface ReviewViewProps extends PatientVisit {
  recording: Recording;
  interruption?: Interruption;
}

function ReviewView({ patient, visit, recording, interruption }: ReviewViewProps): ReactElement {
  const navigation = useStackNavigation();
  const shareRecording = useShareRecording();
  const updateRecording = useRecordingUpdate(recording);
  const recordingAudio = useRecordingAudio(recording);
  // The trace follows a drag of the slider; the audio is rendered again on release.
  const [traceGain, setTraceGain] = useState(recording.gain);
  const [playbackGain, setPlaybackGain] = useState(recording.gain);
  const playback = usePlayback(recording, playbackGain);

  function commitGain(gain: number): void {
    setPlaybackGain(gain);
    // Any stored change would undo the vet's review.
    if (visit.status !== 'reviewed') void updateRecording({ gain });
  }

  const header = (
    <NavigationBar
      title={TITLE}
      subtitle={joinDetails([
        abbreviateName(patient.name),
        SITE_LABELS[recording.site],
        formatLength(recording.durationSec),
      ])}
      onBack={navigation.goBack}
      action={{ label: 'Share', onPress: () => shareRecording(recording, patient.name) }}
    />
  );

  return (
    <Screen header={header} footer={<ReviewActions visit={visit} recording={recording} />}>
      {interruption && (
        <InterruptionNotice
          interruption={interruption}
          durationSec={recording.durationSec}
          onBeforeReconnect={playback.pausePlayback}
        />
      )}
      <PhonocardiogramCard
        recording={recording}
        recordingAudio={recordingAudio}
        gain={traceGain}
        playback={playback}
      />
      <ListCard>
        <PlaybackControls audio={recordingAudio.audio} playback={playback} />
        <GainRow value={traceGain} onChange={setTraceGain} onChangeEnd={commitGain} />
      </ListCard>
      <ExamFindings visit={visit} recording={recording} />
    </Screen>
  );
}
