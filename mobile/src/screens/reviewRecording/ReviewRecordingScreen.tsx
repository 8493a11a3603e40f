import { SITE_LABELS } from '@thrum/core/clinical';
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
import { FindingsRow } from '@/features/visits/FindingsRow';
import { RecordingLoader, type AssessedRecording } from '@/features/visits/VisitLoader';
import { useVisitEditor } from '@/features/visits/visitsApi';
import { formatLength, formatPatientLabel, joinDetails } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { InterruptionNotice } from './InterruptionNotice';
import { PhonocardiogramCard } from './PhonocardiogramCard';
import { ReviewActions } from './ReviewActions';

const TITLE = 'Review recording';
const SKELETON_HEIGHTS = [360, 150, 54];

export function ReviewRecordingScreen({ route }: ScreenProps<'ReviewRecording'>): ReactElement {
  const { interruption, ...recordingKey } = route.params;
  return (
    <RecordingLoader {...recordingKey} title={TITLE} skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedRecording) => <ReviewView {...assessedRecording} interruption={interruption} />}
    </RecordingLoader>
  );
}

interface ReviewViewProps extends AssessedRecording {
  interruption?: Interruption;
}

function ReviewView({
  patient,
  visit,
  assessment,
  recording,
  interruption,
}: ReviewViewProps): ReactElement {
  const navigation = useStackNavigation();
  const shareRecording = useShareRecording();
  const editVisit = useVisitEditor(visit.id);
  const recordingAudio = useRecordingAudio(recording);
  // The trace follows a drag of the slider; the audio is rendered again on release.
  const [traceGain, setTraceGain] = useState(recording.gain);
  const [playbackGain, setPlaybackGain] = useState(recording.gain);
  const playback = usePlayback(recording, playbackGain);

  function commitGain(gain: number): void {
    setPlaybackGain(gain);
    void editVisit((storedVisit) => ({
      ...storedVisit,
      recordings: storedVisit.recordings.map((entry) =>
        entry.id === recording.id ? { ...entry, gain } : entry,
      ),
    }));
  }

  const header = (
    <NavigationBar
      title={TITLE}
      subtitle={joinDetails([
        formatPatientLabel(patient),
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
      <ListCard>
        <FindingsRow
          findings={assessment.findings}
          onPress={() =>
            navigation.navigate('ExamFindings', { patientId: patient.id, visitId: visit.id })
          }
        />
      </ListCard>
    </Screen>
  );
}
