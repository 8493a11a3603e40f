import { getGradeWord, type VisitResult } from '@thrum/core/clinical';
import { formatCount, joinDetails } from '@/formatting/text';

interface VisitResultDescription {
  /** Null when the visit has no current result. */
  grade: number | null;
  title: string;
  details: string[];
}

function describeMurmur(grade: number): string {
  if (grade === 0) return 'No murmur';
  return grade >= 5 ? 'Murmur with a thrill' : `${getGradeWord(grade)} murmur`;
}

function listDetails({
  murmurPresent,
  loudest,
  sites,
  heartRateBpm,
  stage,
}: VisitResult): string[] {
  const heartRate = heartRateBpm !== null && `${heartRateBpm} bpm`;
  if (!murmurPresent)
    return [joinDetails([`${formatCount(sites.length, 'site')} graded`, heartRate])];
  return [
    joinDetails([`${sites.length > 1 ? 'Loudest' : 'Heard'} at ${loudest.site}`, heartRate]),
    stage === 'indeterminate' ? 'Stage indeterminate' : `Probable stage ${stage}`,
  ];
}

export function describeVisitResult(
  result: VisitResult | null,
  isOutOfDate: boolean,
): VisitResultDescription {
  if (result === null) {
    return {
      grade: null,
      title: 'No grade yet',
      details: ['Analyze a recording to get a result.'],
    };
  }
  if (isOutOfDate) {
    return {
      grade: null,
      title: 'Result out of date',
      details: ['Details were corrected after the analysis.'],
    };
  }
  return { grade: result.grade, title: describeMurmur(result.grade), details: listDetails(result) };
}
