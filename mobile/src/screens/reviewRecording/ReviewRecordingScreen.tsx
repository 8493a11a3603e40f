import type { AudioSettings } from '@thrum/core/audio';
import { SITE_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { GainRow } from '@/components/molecules/GainRow';
import { ListCard } from '@/components/molecules/ListCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { SettingCells } from '@/components/molecules/SettingCells';
import { Screen } from '@/components/templates/Screen';
import { NormalHeartbeatRow } from '@/features/playback/NormalHeartbeatRow';
import { PlaybackControls } from '@/features/playback/PlaybackControls';
import { usePlayback } from '@/features/playback/usePlayback';
import { useRecordingAudio } from '@/features/playback/useRecordingAudio';
import { useShareRecording } from '@/features/playback/useShareRecording';
import type { Interruption } from '@/features/recording/interruptions';
import { FindingsRow } from '@/features/visits/FindingsRow';
import { RecordingLoader, type AssessedRecording } from '@/features/visits/VisitLoader';
import { useVisitEditor } from '@/features/visits/visitsApi';
import { formatLength, formatPatientLabel } from '@/formatting/text';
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
  take,
  interruption,
}: ReviewViewProps): ReactElement {
  const navigation = useStackNavigation();
  const shareRecording = useShareRecording();
  const editVisit = useVisitEditor(visit.id);
  // A change is heard at once, before it has been stored and read back.
  const [changedSettings, setChangedSettings] = useState<Partial<AudioSettings>>({});
  const playedRecording = { ...recording, ...changedSettings };
  const recordingAudio = useRecordingAudio(playedRecording);
  const playback = usePlayback(playedRecording);
  // The trace follows a drag of the slider; the audio is rendered again on release.
  const [traceGain, setTraceGain] = useState(recording.gain);
  const [isZoomedOut, setIsZoomedOut] = useState(false);

  function storeSettings(changes: Partial<AudioSettings>): void {
    setChangedSettings({ ...changedSettings, ...changes });
    void editVisit((storedVisit) => ({
      ...storedVisit,
      recordings: storedVisit.recordings.map((entry) =>
        entry.id === recording.id ? { ...entry, ...changes } : entry,
      ),
    }));
  }

  const header = (
    <NavigationBar
      title={TITLE}
      subtitle={joinParts([
        formatPatientLabel(patient),
        SITE_LABELS[recording.site],
        formatLength(recording.durationSec),
      ])}
      onBack={navigation.goBack}
      action={{ label: 'Share', onPress: () => shareRecording(recording, patient) }}
    />
  );

  return (
    <Screen
      header={header}
      footer={<ReviewActions visit={visit} recording={recording} take={take} />}
    >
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
        isZoomedOut={isZoomedOut}
      />
      <ListCard>
        <PlaybackControls
          audio={recordingAudio.audio}
          playback={playback}
          isZoomedOut={isZoomedOut}
        />
        <GainRow
          value={traceGain}
          onChange={setTraceGain}
          onChangeEnd={(gain) => storeSettings({ gain })}
        />
        <SettingCells
          settings={playedRecording}
          onChange={storeSettings}
          lastCell={{
            label: 'Zoom',
            value: isZoomedOut ? 'Whole' : 'Beats',
            onPress: () => setIsZoomedOut(!isZoomedOut),
          }}
        />
      </ListCard>
      <ListCard>
        <NormalHeartbeatRow heartRateBpm={take.heartRateBpm} />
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
