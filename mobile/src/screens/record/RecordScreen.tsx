import type { Recording } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { useImportAction } from '@/features/audioImport/useImportInbox';
import { ExamLoader, listSitesToRecord, type ExamRecords } from '@/features/exam/ExamLoader';
import { CaptureSettingsPanel } from '@/features/recording/CaptureSettingsPanel';
import type { Interruption } from '@/features/recording/interruptions';
import { LiveCard, LiveStatusRow } from '@/features/recording/LiveCard';
import { RecorderLayout } from '@/features/recording/RecorderLayout';
import { SiteGuide } from '@/features/recording/SiteGuide';
import { useCaptureSettings } from '@/features/recording/useCaptureSettings';
import { useLiveInput } from '@/features/recording/useLiveInput';
import { useRecordingPhase } from '@/features/recording/useRecordingPhase';
import { getVisitRecords, useSaveRecordingMutation } from '@/features/visits/visitsApi';
import type { ScreenProps } from '@/navigation/routes';
import { VisitTiles } from './VisitTiles';

export function RecordScreen(screenProps: ScreenProps<'Record'>): ReactElement {
  const { patientId, visitId } = screenProps.route.params;
  return (
    <ExamLoader patientId={patientId} visitId={visitId}>
      {(records) => <LoadedRecordScreen {...screenProps} records={records} />}
    </ExamLoader>
  );
}

function LoadedRecordScreen({
  route: { params },
  navigation,
  records,
}: ScreenProps<'Record'> & { records: ExamRecords }): ReactElement {
  const { patient, visit, sites, preferences } = records;
  const destination = { patientId: patient.id, visitId: visit?.id };
  const [saveRecording] = useSaveRecordingMutation();
  const [fetchVisitRecords] = getVisitRecords.useLazyQuery();
  const editor = useCaptureSettings(preferences, patient.id, {
    site: params.site ?? listSitesToRecord(records)[0],
    noiseCancel: params.noiseCancel ?? preferences.noiseCancel,
  });
  const { settings } = editor;
  const recording = useRecordingPhase(
    (audio) => saveRecording({ ...destination, ...audio }).unwrap(),
    openReview,
  );
  const importAction = useImportAction({
    patientId: patient.id,
    visitId: visit?.id ?? null,
    isNewVisit: true,
    site: settings.site,
  });
  const input = useLiveInput(settings, recording.needsInput && !importAction.isLoading);
  const siteTakes = sites.find(({ site }) => site === settings.site)?.takes ?? [];

  async function openReview(
    { id, visitId }: Recording,
    interruption?: Interruption,
  ): Promise<void> {
    // Review would otherwise open on the cached visit, which lacks the new recording.
    await fetchVisitRecords(visitId);
    if (!navigation.isFocused()) return;
    navigation.replace('ReviewRecording', { visitId, recordingId: id, interruption });
  }

  return (
    <RecorderLayout
      title={patient.name}
      subtitle={joinParts([
        patient.practiceId && `ID ${patient.practiceId}`,
        patient.ownerLabel,
        patient.breed,
      ])}
      input={input}
      recording={recording}
      settings={settings}
      importAction={importAction}
      sideAction={{
        label: 'Guided exam',
        icon: 'list',
        onPress: () => navigation.replace('GuidedExam', { ...destination, settings }),
      }}
    >
      <VisitTiles
        visit={visit}
        onOpenFindings={() => navigation.navigate('ExamFindings', destination)}
      />
      <SiteTiles
        value={settings.site}
        recordedSites={sites.filter(({ isRecorded }) => isRecorded).map(({ site }) => site)}
        onChange={(site) => editor.changeSettings({ site })}
      />
      <SiteGuide
        site={settings.site}
        takeTimestamps={siteTakes
          .filter((take) => take.recording !== null && take.status !== 'too_short')
          .map(({ createdAt }) => createdAt)
          .reverse()}
      />
      <LiveCard input={input} header={<LiveStatusRow input={input} />}>
        <CaptureSettingsPanel editor={editor} />
      </LiveCard>
    </RecorderLayout>
  );
}
