import { canReviewVisits, getNextSite } from '@thrum/core/clinical';
import type { User } from '@thrum/core/records';
import { isVisitOutOfDate } from '@/features/visits/isVisitOutOfDate';
import type { VisitRecording } from '@/features/visits/RecordingLoader';

export type ResultAction =
  | 'adjust'
  | 'analyze'
  | 'analyzeAgain'
  | 'analyzing'
  | 'confirmRetake'
  | 'createReport'
  | 'markReviewed'
  | 'nextSite'
  | 'recordAgain'
  | 'retry'
  | 'viewNewer'
  | 'viewVisit';

interface ResultActions {
  primary: ResultAction;
  secondary: ResultAction[];
}

function selectPrimaryAction(
  { patient, visit, state }: VisitRecording,
  isVet: boolean,
): ResultAction {
  const { status } = state;
  if (status === 'pending') return 'analyzing';
  if (status === 'failed') return 'retry';
  if (status === 'not_analyzed') return 'analyze';
  if (state.isSuperseded) return 'viewNewer';
  if (state.isOutOfDate) return 'analyzeAgain';
  if (status !== 'graded') return 'recordAgain';
  if (isVet && state.isUnconfirmedRetake) return 'confirmRetake';
  if (isVisitOutOfDate(patient, visit)) return 'viewVisit';
  if (visit.status === 'reviewed') return 'createReport';
  if (isVet) return 'markReviewed';
  return getNextSite(visit) === null ? 'viewVisit' : 'nextSite';
}

/** Returns the pinned buttons of the result screen. */
export function selectResultActions(visitRecording: VisitRecording, user: User): ResultActions {
  const { status, isOutOfDate, isSuperseded } = visitRecording.state;
  const isVet = canReviewVisits(user);
  const primary = selectPrimaryAction(visitRecording, isVet);
  const isFinished = status === 'graded' || status === 'unreadable';
  const hasNextSite = getNextSite(visitRecording.visit) !== null;

  const secondary: ResultAction[] = [];
  if (isVet && isFinished && !isOutOfDate && !isSuperseded) secondary.push('adjust');
  if (hasNextSite && primary !== 'nextSite') secondary.push('nextSite');
  else if (primary !== 'viewVisit') secondary.push('viewVisit');
  return { primary, secondary };
}
