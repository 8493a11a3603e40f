import type { Take } from '@thrum/core/assessment';
import { getUnreadableAdvice } from '@thrum/core/clinical';
import { MIN_ANALYSIS_SEC } from '@thrum/core/records';
import type { ComponentProps, ReactElement } from 'react';
import { StateView } from '@/components/molecules/StateView';
import { RecordingSteps } from './RecordingSteps';
import { SavedRecordingCard } from './SavedRecordingCard';

function getStateViewProps({ status, analysis }: Take): ComponentProps<typeof StateView> {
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
    case 'unreadable': {
      const { title, explanation } = getUnreadableAdvice(analysis?.unreadableReason ?? null);
      return {
        icon: 'ear-outline',
        title: 'Couldn’t read this recording',
        message: `${title}. ${explanation}`,
      };
    }
    default:
      return {
        icon: 'pulse-outline',
        tone: 'neutral',
        title: 'Not analyzed yet',
        message: 'Analyze it for a grade and the heart rate.',
      };
  }
}

export function UngradedResult({ take }: { take: Take }): ReactElement {
  const { recording, analysis, status } = take;
  const isUnreadable = status === 'unreadable';
  return (
    <>
      <StateView {...getStateViewProps(take)} />
      {recording && <SavedRecordingCard recording={recording} isUnreadable={isUnreadable} />}
      {isUnreadable && (
        <RecordingSteps {...getUnreadableAdvice(analysis?.unreadableReason ?? null)} />
      )}
    </>
  );
}
