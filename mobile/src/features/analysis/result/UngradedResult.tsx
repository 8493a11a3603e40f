import type { RecordingState } from '@thrum/core/clinical';
import { MIN_ANALYSIS_SEC, type UnreadableReason } from '@thrum/core/records';
import type { ComponentProps, ReactElement } from 'react';
import type { IconName } from '@/components/atoms/Icon';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { StateView } from '@/components/molecules/StateView';
import { SavedRecordingCard } from './SavedRecordingCard';

interface Advice {
  icon: IconName;
  title: string;
}

const HOLD_STEADY: Advice = { icon: 'hand-left-outline', title: 'Part the fur and hold steady' };
const WAIT_FOR_PANTING: Advice = { icon: 'time-outline', title: 'Wait for panting to settle' };
const DEFAULT_ADVICE = [HOLD_STEADY, WAIT_FOR_PANTING];

const ADVICE_BY_REASON: Record<UnreadableReason, Advice[]> = {
  silence: [{ icon: 'power-outline', title: 'Check that the stethoscope is on' }, HOLD_STEADY],
  no_heartbeat: [
    { icon: 'locate-outline', title: 'Move to where the beat is clearest' },
    HOLD_STEADY,
  ],
  too_noisy: DEFAULT_ADVICE,
  too_few_beats: [{ icon: 'timer-outline', title: 'Record for longer' }, HOLD_STEADY],
  heart_rate_out_of_range: [
    { icon: 'heart-outline', title: 'Count the heart rate yourself' },
    WAIT_FOR_PANTING,
  ],
  thrill_without_murmur: [
    { icon: 'locate-outline', title: 'Record where you feel the thrill' },
    { icon: 'create-outline', title: 'No thrill? Correct it below' },
  ],
};

function getStateViewProps({
  status,
  recording,
  analysis,
}: RecordingState): ComponentProps<typeof StateView> {
  switch (status) {
    case 'too_short':
      return {
        icon: 'timer-outline',
        tone: 'warning',
        title: `Record at least ${MIN_ANALYSIS_SEC} seconds`,
        message: 'This recording is too short to analyze.',
      };
    case 'pending':
      return {
        icon: 'pulse-outline',
        title: 'Analyzing the recording',
        message: 'This takes a few seconds, and carries on if you leave this screen.',
      };
    case 'failed':
      return {
        icon: 'cloud-offline-outline',
        tone: 'danger',
        title: 'Analysis failed',
        message: analysis?.errorMessage ?? undefined,
      };
    case 'unreadable':
      return {
        icon: 'ear-outline',
        title: 'Couldn’t read this recording',
        message: `Record again at the ${recording.site} site with noise cancellation on.`,
      };
    default:
      return {
        icon: 'pulse-outline',
        tone: 'neutral',
        title: 'Not analyzed yet',
        message: 'Analyze it for a grade, a probable stage and the heart rate.',
      };
  }
}

export function UngradedResult({ state }: { state: RecordingState }): ReactElement {
  const reason = state.analysis?.unreadableReason;
  return (
    <>
      <StateView {...getStateViewProps(state)} />
      <SavedRecordingCard state={state} />
      {state.status === 'unreadable' && (
        <ListCard>
          {(reason ? ADVICE_BY_REASON[reason] : DEFAULT_ADVICE).map((advice) => (
            <ListRow key={advice.title} titleVariant="body" {...advice} />
          ))}
        </ListCard>
      )}
    </>
  );
}
