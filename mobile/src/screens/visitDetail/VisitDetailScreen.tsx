import { getVisitDate, type Take } from '@thrum/core/assessment';
import { canReviewVisits } from '@thrum/core/clinical';
import type { Site } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import type { ReactElement } from 'react';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { Text } from '@/components/atoms/Text';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { FlagList } from '@/components/molecules/FlagList';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { ListCard } from '@/components/molecules/ListCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { SiteTiles } from '@/components/molecules/SiteTiles';
import { Screen } from '@/components/templates/Screen';
import { AdjustSheet } from '@/features/analysis/adjust/AdjustSheet';
import { SavedReports } from '@/features/reports/SavedReports';
import { VisitSharing } from '@/features/sharing/VisitSharing';
import { ReplacedValuesNotice } from '@/features/sync/ReplacedValuesNotice';
import { FindingsRow } from '@/features/visits/FindingsRow';
import { ReviewSheet } from '@/features/visits/review/ReviewSheet';
import { ActionFooter, ActionList } from '@/features/visits/VisitActions';
import { VisitLoader } from '@/features/visits/VisitLoader';
import type { AssessedVisit } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import { useStackNavigation, type ScreenProps } from '@/navigation/routes';
import { useUser } from '@/store/contexts';
import { TakeList } from './TakeList';
import { useVisitActions } from './useVisitActions';
import { NewerDiagnosisNotice, VisitCard } from './VisitCard';

const SKELETON_HEIGHTS = [250, 270, 60];

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactElement {
  const { visitId, isReviewQueue = false } = route.params;
  return (
    <VisitLoader visitId={visitId} title="Visit" skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedVisit) => (
        <VisitView key={visitId} assessedVisit={assessedVisit} isReviewQueue={isReviewQueue} />
      )}
    </VisitLoader>
  );
}

interface VisitViewProps {
  assessedVisit: AssessedVisit;
  isReviewQueue: boolean;
}

function VisitView({ assessedVisit, isReviewQueue }: VisitViewProps): ReactElement {
  const { patient, visit, assessment } = assessedVisit;
  const { grade, sites, flags, notes } = assessment;
  const visitId = visit.id;
  const navigation = useStackNavigation();
  const isVet = canReviewVisits(useUser());
  const gradeSheet = useDialogControl<Site>();
  const reviewSheet = useDialogControl();
  const { footerActions, linkActions, openNextVisit } = useVisitActions(assessedVisit, {
    isReviewQueue,
    onGradeByEar: gradeSheet.open,
    onReview: reviewSheet.open,
  });

  const siteToGrade = gradeSheet.isOpen && sites.find(({ site }) => site === gradeSheet.value);
  const inputNames = joinParts([...new Set(visit.recordings.map(({ inputName }) => inputName))]);
  const openEditor = (): void => navigation.navigate('EditVisit', { visitId });
  const openFindings = (): void =>
    navigation.navigate('ExamFindings', { patientId: patient.id, visitId });

  function getTakeAction({ recording, site }: Take): (() => void) | undefined {
    if (recording)
      return () => navigation.navigate('AnalysisResult', { visitId, recordingId: recording.id });
    return isVet ? () => gradeSheet.open(site) : undefined;
  }

  return (
    <Screen
      hasDisclaimer
      backdrop={grade !== null && <GlowBackdrop isClear={assessment.isClear} />}
      header={
        <NavigationBar
          title="Visit"
          subtitle={joinParts([formatPatientLabel(patient), formatDate(getVisitDate(visit))])}
          onBack={navigation.goBack}
          action={{ label: 'Edit', onPress: openEditor }}
        />
      }
      footer={<ActionFooter {...footerActions} />}
    >
      <ReplacedValuesNotice record={visit} />
      <NewerDiagnosisNotice {...assessedVisit} onSign={isVet ? reviewSheet.open : undefined} />
      <VisitCard {...assessedVisit} />
      <TakeList assessment={assessment} getTakeAction={getTakeAction} />
      <ListCard>
        <FindingsRow findings={assessment.findings} onPress={openFindings} />
      </ListCard>
      {flags.length > 0 && (
        <Section label="What to do next">
          <FlagList flags={flags} />
        </Section>
      )}
      {notes.map(({ code, text }) => (
        <Notice key={code} message={text} />
      ))}
      <LabeledCard label="Notes" onPress={openEditor}>
        <Text color={visit.clinicianNotes === '' ? 'accentText' : 'textPrimary'}>
          {visit.clinicianNotes || 'Add notes'}
        </Text>
      </LabeledCard>
      <ActionList actions={linkActions} />
      <VisitSharing {...assessedVisit} />
      <SavedReports
        visitId={visitId}
        onOpen={(reportId) => navigation.navigate('ReportBuilder', { visitId, reportId })}
      />
      {inputNames !== '' && (
        <LabeledCard label="Recorded with">
          <Text variant="caption">{inputNames}</Text>
        </LabeledCard>
      )}
      <ClinicalNotes />
      {siteToGrade && (
        <AdjustSheet
          assessedVisit={assessedVisit}
          site={siteToGrade.site}
          takeId={(siteToGrade.result ?? siteToGrade.takes.at(0))?.id ?? null}
          onClose={gradeSheet.close}
        >
          <SiteTiles
            value={siteToGrade.site}
            recordedSites={sites.filter(({ result }) => result).map(({ site }) => site)}
            onChange={gradeSheet.open}
          />
        </AdjustSheet>
      )}
      {reviewSheet.isOpen && (
        <ReviewSheet
          assessedVisit={assessedVisit}
          onOpenFindings={() => reviewSheet.close(openFindings)}
          onSigned={() => reviewSheet.close(isReviewQueue ? openNextVisit : undefined)}
          onClose={reviewSheet.close}
        />
      )}
    </Screen>
  );
}
