import type { Take } from '@thrum/core/assessment';
import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { describeTake } from '@/features/visits/visitLabels';
import type { AssessedRecording } from '@/features/visits/VisitLoader';
import { useStackNavigation } from '@/navigation/routes';

/** Explains why the displayed take is not, or not alone, the visit's result. */
export function ResultNotice({ visit, assessment, take }: AssessedRecording): ReactElement | null {
  const navigation = useStackNavigation();
  const { sites, loudestTake } = assessment;
  const { result, pendingRetake } = sites.find(({ site }) => site === take.site) ?? {};
  if (!result || take.grade === null) return null;

  const createLink = ({ recording }: Take): ComponentProps<typeof Notice>['action'] =>
    recording === null
      ? undefined
      : {
          label: 'View',
          onPress: () =>
            navigation.replace('AnalysisResult', { visitId: visit.id, recordingId: recording.id }),
        };

  if (result.id !== take.id) {
    const isPending = pendingRetake?.id === take.id;
    return (
      <Notice
        tone={isPending ? 'warning' : 'neutral'}
        title={isPending ? 'Counts once a veterinarian chooses it' : 'Another take counts'}
        message={`This take: ${describeTake(take)}\nThe visit uses: ${describeTake(result)}`}
        action={createLink(result)}
      />
    );
  }
  if (pendingRetake) {
    return (
      <Notice
        tone="warning"
        message={`A retake (${describeTake(pendingRetake)}) counts once a veterinarian chooses it.`}
        action={createLink(pendingRetake)}
      />
    );
  }
  if (loudestTake === null || loudestTake.grade === take.grade) return null;
  return (
    <Notice
      tone={take.grade === 0 ? 'warning' : 'neutral'}
      message={`The ${loudestTake.site} site has a grade ${loudestTake.grade} murmur. Stage and cause are for the whole visit.`}
      action={createLink(loudestTake)}
    />
  );
}
