import { getVisitResult, OUT_OF_DATE_LABEL } from '@thrum/core/clinical';
import type { ReactElement } from 'react';
import { Notice } from '@/components/molecules/Notice';
import { isVisitOutOfDate } from '@/features/visits/isVisitOutOfDate';
import type { VisitRecording } from '@/features/visits/RecordingLoader';
import { describeChangedInputs } from './describeChangedInputs';
import { useResultNavigation } from './useResultNavigation';

/** Explains why the displayed analysis is not, or not alone, the current result. */
export function ResultNotice(visitRecording: VisitRecording): ReactElement | null {
  const { patient, visit, state } = visitRecording;
  const { recording, analysis, inputs, siteResult } = state;
  const { openNewerResult } = useResultNavigation(visitRecording);

  if (state.isSuperseded) {
    return (
      <Notice
        icon="time-outline"
        title="Replaced by a newer recording"
        message={`The visit no longer uses this ${recording.site} recording.`}
      />
    );
  }
  if (state.isOutOfDate && analysis !== null) {
    return (
      <Notice
        tone="warning"
        title={OUT_OF_DATE_LABEL}
        message={describeChangedInputs(analysis, inputs)}
      />
    );
  }
  if (state.status !== 'graded' || siteResult === null) return null;
  if (state.isUnconfirmedRetake) {
    return (
      <Notice
        tone="warning"
        title="Awaiting a veterinarian’s confirmation"
        message={`Until then the visit keeps the earlier, adjusted result (grade ${siteResult.result.grade}).`}
      />
    );
  }
  if (siteResult.unconfirmedRetake !== null) {
    return (
      <Notice
        tone="warning"
        message="A newer result replaces this one once a veterinarian confirms it."
        action={{ label: 'View', onPress: openNewerResult }}
      />
    );
  }
  if (isVisitOutOfDate(patient, visit)) {
    return (
      <Notice
        tone="warning"
        message="Another site’s result is out of date. Open the visit to update it."
      />
    );
  }
  const visitResult = getVisitResult(visit);
  if (!siteResult.result.murmurPresent && visitResult?.murmurPresent) {
    const { grade, loudest } = visitResult;
    return (
      <Notice tone="warning" message={`The ${loudest.site} site has a grade ${grade} murmur.`} />
    );
  }
  return null;
}
