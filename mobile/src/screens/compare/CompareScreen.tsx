import { useNavigation } from '@react-navigation/native';
import { listEarlierResults, SITE_LABELS } from '@thrum/core/clinical';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GlowBackdrop } from '@/components/atoms/GlowBackdrop';
import { Pill } from '@/components/atoms/Pill';
import { Text } from '@/components/atoms/Text';
import { ClinicalNotes } from '@/components/molecules/ClinicalNotes';
import { ErrorState } from '@/components/molecules/ErrorState';
import { LabeledCard } from '@/components/molecules/LabeledCard';
import { LoadingState } from '@/components/molecules/LoadingState';
import { NavigationBar } from '@/components/molecules/NavigationBar';
import { StateView } from '@/components/molecules/StateView';
import { Screen } from '@/components/templates/Screen';
import { RecordingLoader, type VisitRecording } from '@/features/visits/RecordingLoader';
import { useListVisitsQuery } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { abbreviateName, joinDetails } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';
import { ComparedResultCard } from './ComparedResultCard';
import { GradeChangeCard } from './GradeChangeCard';

const SKELETON_HEIGHTS = [80, 244, 244];

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  return (
    <RecordingLoader {...route.params} title="Compare" skeletonHeights={SKELETON_HEIGHTS}>
      {(visitRecording) => <CompareView {...visitRecording} />}
    </RecordingLoader>
  );
}

function CompareView({ patient, visit, state }: VisitRecording): ReactElement {
  const { recording, analysis, result } = state;
  const { goBack } = useNavigation();
  const { data: visits, isError, refetch } = useListVisitsQuery(patient.id);
  const [selectedVisitId, setSelectedVisitId] = useState<string | null>(null);

  const earlierResults = listEarlierResults(visits ?? [], visit, recording.site);
  const earlier =
    earlierResults.find((candidate) => candidate.visit.id === selectedVisitId) ??
    earlierResults.at(0);

  function renderContent(): ReactElement {
    if (isError) return <ErrorState title="Couldn’t load earlier visits" onRetry={refetch} />;
    if (visits === undefined) return <LoadingState heights={SKELETON_HEIGHTS} />;
    if (earlier === undefined || analysis === null || result === null) {
      return (
        <StateView
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message={`This visit and an earlier one both need a grade at the ${recording.site} site.`}
        />
      );
    }
    const current = { visit, recording, analysis, result };
    return (
      <>
        <GradeChangeCard earlier={earlier} current={current} />
        <ComparedResultCard label="This visit" patient={patient} {...current} />
        {earlierResults.length > 1 && (
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Earlier visit"
            showsHorizontalScrollIndicator={false}
            style={styles.pillScroller}
            contentContainerStyle={styles.pills}
          >
            {earlierResults.map(({ visit: { id, date } }) => (
              <Pill
                key={id}
                label={formatDate(date)}
                isSelected={id === earlier.visit.id}
                onPress={() => setSelectedVisitId(id)}
              />
            ))}
          </ScrollView>
        )}
        <ComparedResultCard
          key={earlier.recording.id}
          label="Earlier visit"
          patient={patient}
          {...earlier}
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
      backdrop={result && <GlowBackdrop grade={result.grade} />}
      header={
        <NavigationBar
          title="Compare"
          subtitle={joinDetails([abbreviateName(patient.name), SITE_LABELS[recording.site]])}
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
