import { useNavigation } from '@react-navigation/native';
import { getVisitAssessment, getVisitDate } from '@thrum/core/assessment';
import { SITE_LABELS } from '@thrum/core/clinical';
import { joinParts } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { Pill } from '@/components/atoms/Pill';
import { Text } from '@/components/atoms/Text';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { listEarlierResults } from '@/features/visits/earlierResults';
import { RecordingLoader, type AssessedRecording } from '@/features/visits/VisitLoader';
import { formatDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';
import { ComparedResultCard } from './ComparedResultCard';
import { GradeChangeCard } from './GradeChangeCard';

const SKELETON_HEIGHTS = [80, 244, 244];

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  return (
    <RecordingLoader {...route.params} title="Compare" skeletonHeights={SKELETON_HEIGHTS}>
      {(assessedRecording) => <CompareView {...assessedRecording} />}
    </RecordingLoader>
  );
}

function CompareView(assessedRecording: AssessedRecording): ReactElement {
  const { patient, visit, visits, assessment, take, recording } = assessedRecording;
  const { grade } = take;
  const { goBack } = useNavigation();
  const [selectedVisitId, setSelectedVisitId] = useState<string | null>(null);

  const earlierResults = listEarlierResults(assessedRecording, recording.site);
  const earlierResult =
    earlierResults.find((candidate) => candidate.visit.id === selectedVisitId) ??
    earlierResults.at(0);

  function renderContent(): ReactElement {
    if (earlierResult === undefined || grade === null) {
      return (
        <StateView
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message={`This visit and an earlier one both need a grade at the ${recording.site} site.`}
        />
      );
    }
    const currentResult = { visit, take: { ...take, grade } };
    return (
      <>
        <GradeChangeCard earlierResult={earlierResult} currentResult={currentResult} />
        <ComparedResultCard label="This visit" assessment={assessment} {...currentResult} />
        {earlierResults.length > 1 && (
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Earlier visit"
            showsHorizontalScrollIndicator={false}
            style={styles.pillScroller}
            contentContainerStyle={styles.pills}
          >
            {earlierResults.map(({ visit }) => (
              <Pill
                key={visit.id}
                label={formatDate(getVisitDate(visit))}
                isSelected={visit.id === earlierResult.visit.id}
                onPress={() => setSelectedVisitId(visit.id)}
              />
            ))}
          </ScrollView>
        )}
        <ComparedResultCard
          key={earlierResult.take.id}
          label="Earlier visit"
          assessment={getVisitAssessment(patient, earlierResult.visit, visits)}
          {...earlierResult}
        />
        <LabeledCard label="Reading the graphs">
          <Text variant="caption" color="textSecondary">
            Each graph is scaled to its own loudest sound. Compare the murmur with the heart sounds
            beside it.
          </Text>
        </LabeledCard>
        <ClinicalNotes />
      </>
    );
  }

  return (
    <Screen
      hasDisclaimer
      backdrop={grade !== null && <GlowBackdrop isClear={assessment.isClear} />}
      header={
        <NavigationBar
          title="Compare"
          subtitle={joinParts([formatPatientLabel(patient), SITE_LABELS[recording.site]])}
          onBack={goBack}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pillScroller: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
