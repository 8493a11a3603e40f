import { SITE_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ButtonRow } from '@/components/molecules/ButtonRow';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { Notice } from '@/components/molecules/Notice';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { ExamLoader, type ExamRecords } from '@/features/exam/ExamLoader';
import { useGuidedExam } from '@/features/exam/useGuidedExam';
import { INTERRUPTION_TITLES } from '@/features/recording/interruptions';
import { LiveCard } from '@/features/recording/LiveCard';
import { RecorderHeader } from '@/features/recording/RecorderHeader';
import { SaveFailedView } from '@/features/recording/SaveFailedView';
import { MicrophoneDeniedView } from '@/features/stethoscope/MicrophoneDeniedView';
import { formatPatientLabel } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/store/contexts';
import { CurrentSitePanel } from './CurrentSitePanel';
import { ExamSiteList } from './ExamSiteList';
import { listExamRows, needsRetake } from './examRows';

export function GuidedExamScreen(screenProps: ScreenProps<'GuidedExam'>): ReactElement {
  const { patientId, visitId } = screenProps.route.params;
  return (
    <ExamLoader patientId={patientId} visitId={visitId}>
      {(records) => <LoadedExamScreen {...screenProps} records={records} />}
    </ExamLoader>
  );
}

function LoadedExamScreen({
  route: { params },
  navigation,
  records,
}: ScreenProps<'GuidedExam'> & { records: ExamRecords }): ReactElement {
  const { permissions } = useServices();
  const controls = useGuidedExam(records, params.settings, (visitId) =>
    navigation.setParams({ visitId }),
  );
  const { exam, input, phase, interruption } = controls;
  const site = controls.remainingSites.at(0);
  const rows = listExamRows(records, controls);
  const retakeSite = rows.find(needsRetake)?.site;
  const isAnalyzing = rows.some(({ status }) => status === 'analyzing');
  const isOver = phase === 'stopped' || (phase === 'complete' && !isAnalyzing && !retakeSite);

  const leaveExam = useEffectEvent(() => {
    if (params.visitId) navigation.popTo('VisitDetail', { visitId: params.visitId });
    else navigation.replace('Record', { patientId: params.patientId });
  });
  useEffect(() => {
    if (isOver) leaveExam();
  }, [isOver]);

  const header = (
    <RecorderHeader
      title={formatPatientLabel(records.patient)}
      subtitle={joinParts([
        'Guided exam',
        site && `Site ${records.examOrder.indexOf(site) + 1} of ${rows.length}`,
      ])}
      input={input}
      isCapturing={phase !== 'awaitingLift' && phase !== 'awaitingHeartbeat'}
    />
  );

  if (phase === 'saveFailed') {
    return (
      <SaveFailedView
        header={header}
        message={controls.saveErrorMessage}
        onSave={() => exam.retrySave()}
        onDiscard={() => exam.discardUnsavedTake()}
      />
    );
  }

  const secondaryProps = { variant: 'secondary', size: 'large', ignoresDoubleTap: true } as const;
  const footer = site ? (
    <ButtonRow>
      <Button
        label="Skip site"
        icon="play-skip-forward"
        disabled={phase === 'saving'}
        onPress={() => exam.skipSite()}
        {...secondaryProps}
      />
      <Button label="Stop" icon="stop" ignoresDoubleTap onPress={() => exam.stopExam()} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button label="Open visit" onPress={() => exam.stopExam()} {...secondaryProps} />
      {retakeSite && (
        <Button
          label={`Retake ${SITE_LABELS[retakeSite].toLowerCase()}`}
          ignoresDoubleTap
          onPress={() => exam.queueRetake(retakeSite)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer} hasDisclaimer>
      {interruption && site && (
        <Notice
          tone="warning"
          title={input.needsConnection ? undefined : INTERRUPTION_TITLES[interruption]}
          message={`Everything recorded so far is saved. The exam continues at ${SITE_LABELS[site].toLowerCase()}.`}
        />
      )}
      {!site ? (
        <StateView
          icon={retakeSite ? 'refresh' : 'pulse'}
          tone={retakeSite ? 'warning' : 'accent'}
          title={
            retakeSite ? `${SITE_LABELS[retakeSite]} needs another take` : 'Recording finished'
          }
          message={
            retakeSite
              ? 'Retake it while the dog is still here.'
              : 'The visit opens when the results are in.'
          }
        />
      ) : input.isMicrophoneDenied ? (
        <>
          <MicrophoneDeniedView />
          <Button
            label="Open Settings"
            variant="secondary"
            onPress={() => permissions.openSettings()}
          />
        </>
      ) : (
        <LiveCard input={input} header={<CurrentSitePanel site={site} controls={controls} />} />
      )}
      <ExamSiteList
        rows={rows}
        isRecording={phase === 'recording'}
        onRetake={(selectedSite) => exam.queueRetake(selectedSite)}
      />
      {!site && <ClinicalNotes />}
    </Screen>
  );
}
