import {
  getNextSite,
  getVisitResult,
  listRecordingStates,
  SITE_LABELS,
  type RecordingState,
} from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { Text } from '@/components/atoms/Text';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { SavedReports } from '@/features/reports/SavedReports';
import { isVisitOutOfDate } from '@/features/visits/isVisitOutOfDate';
import { ReviewStatus } from '@/features/visits/ReviewStatus';
import { VisitFacts } from '@/features/visits/VisitFacts';
import { VisitLoader, type PatientVisit } from '@/features/visits/VisitLoader';
import { VisitResultSummary } from '@/features/visits/VisitResultSummary';
import { formatDate } from '@/formatting/dates';
import { abbreviateName, joinDetails } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { RecordingCard } from './RecordingCard';
import { VisitActions } from './VisitActions';

const SKELETON_HEIGHTS = [140, 78, 78, 78, 78];

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactElement {
  return (
    <VisitLoader visitId={route.params.visitId} title="Visit" skeletonHeights={SKELETON_HEIGHTS}>
      {(patientVisit) => <VisitDetailView {...patientVisit} />}
    </VisitLoader>
  );
}

function VisitDetailView({ patient, visit }: PatientVisit): ReactElement {
  const navigation = useStackNavigation();
  const visitId = visit.id;
  const states = listRecordingStates(patient, visit);
  const supersededStates = states.filter(({ isSuperseded }) => isSuperseded);
  const currentResult = isVisitOutOfDate(patient, visit) ? null : getVisitResult(visit);
  const nextSite = getNextSite(visit);

  function openEditor(): void {
    navigation.navigate('EditVisit', { visitId });
  }

  function openResult({ recording }: RecordingState): void {
    navigation.navigate('AnalysisResult', { visitId, recordingId: recording.id });
  }

  function renderCard(state: RecordingState): ReactElement {
    return (
      <RecordingCard key={state.recording.id} state={state} onOpen={() => openResult(state)} />
    );
  }

  return (
    <Screen
      hasDisclaimer
      backdrop={currentResult && <GlowBackdrop grade={currentResult.grade} />}
      header={
        <NavigationBar
          title="Visit"
          subtitle={joinDetails([abbreviateName(patient.name), formatDate(visit.date)])}
          onBack={navigation.goBack}
          action={{ label: 'Edit', onPress: openEditor }}
        />
      }
      footer={<VisitActions patient={patient} visit={visit} />}
    >
      <Card variant="hero" padding="horizontal">
        <VisitResultSummary patient={patient} visit={visit} />
        <Divider />
        <ReviewStatus visit={visit} />
      </Card>
      {states
        .filter(({ isUnconfirmedRetake }) => isUnconfirmedRetake)
        .map((state) => (
          <Notice
            key={state.recording.id}
            tone="warning"
            message={`A newer ${state.recording.site} result counts once a veterinarian confirms it.`}
            action={{ label: 'View', onPress: () => openResult(state) }}
          />
        ))}
      {states.filter(({ isSuperseded }) => !isSuperseded).map(renderCard)}
      {nextSite !== null && (
        <ListCard>
          <ListRow
            icon="add-circle-outline"
            title="Add a site"
            value={`${SITE_LABELS[nextSite]} is next`}
            onPress={() =>
              navigation.navigate('Record', { patientId: patient.id, visitId, site: nextSite })
            }
          />
        </ListCard>
      )}
      <LabeledCard label="Notes" onPress={openEditor}>
        {visit.clinicianNotes === '' ? (
          <Text color="accent">Add notes</Text>
        ) : (
          <Text>{visit.clinicianNotes}</Text>
        )}
      </LabeledCard>
      <VisitFacts patient={patient} visit={visit} />
      <SavedReports
        visitId={visitId}
        onOpen={(reportId) => navigation.navigate('ReportBuilder', { visitId, reportId })}
      />
      {supersededStates.length > 0 && (
        <Section label="Replaced recordings">{supersededStates.map(renderCard)}</Section>
      )}
      <ClinicalNotes />
    </Screen>
  );
}
