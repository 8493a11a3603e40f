import { chooseTake, getVisitDate, isFinishedAnalysis } from '@thrum/core/assessment';
import { canReviewVisits, getUnreadableAdvice, SITE_LABELS } from '@thrum/core/clinical';
import { formatGrade } from '@thrum/core/summary';
import { isToday } from 'date-fns/isToday';
import { useAnalysisActions } from '@/features/analysis/useAnalysisActions';
import { listEarlierResults } from '@/features/visits/earlierResults';
import {
  arrangeActions,
  type ArrangedActions,
  type VisitAction,
} from '@/features/visits/VisitActions';
import type { AssessedRecording } from '@/features/visits/VisitLoader';
import { useVisitEditor } from '@/features/visits/visitsApi';
import { formatDate } from '@/formatting/dates';
import { useStackNavigation } from '@/navigation/routes';
import { useUser } from '@/store/contexts';

/** Screens that can lead back to a result replace it, so the stack holds at most one result. */
export function useResultActions(
  result: AssessedRecording,
  { onAdjust, onReview }: { onAdjust: () => void; onReview: () => void },
): ArrangedActions & { openVisit: () => void } {
  const { visit, assessment, take } = result;
  const { id: visitId, patientId } = visit;
  const { site, status, analysis } = take;
  const navigation = useStackNavigation();
  const user = useUser();
  const editVisit = useVisitEditor(visitId);
  const { startAnalysis } = useAnalysisActions();

  const isVet = canReviewVisits(user);
  const isVisitToday = isToday(visit.date);
  const siteAssessment = assessment.sites.find((entry) => entry.site === site);
  const isCounted = siteAssessment?.result?.id === take.id;
  const needsRetake = status === 'too_short' || status === 'unreadable' || take.isLowConfidence;
  const isAnalyzable = status !== 'too_short' && !(analysis && isFinishedAnalysis(analysis));
  const earlierResult = isCounted && listEarlierResults(result, site).at(0);
  const { nextSite } = assessment;
  const needsNoiseCancellation =
    analysis?.status === 'unreadable' &&
    getUnreadableAdvice(analysis.unreadableReason).steps.includes('cancel_noise');
  const openVisit = (): void => navigation.popTo('VisitDetail', { visitId }, { merge: true });

  const analyze: VisitAction | false = isAnalyzable && {
    ...(status === 'failed'
      ? { label: 'Retry', icon: 'refresh-outline' }
      : { label: status === 'pending' ? 'Analyzing…' : 'Analyze', icon: 'pulse-outline' }),
    isLoading: status === 'pending',
    onPress: () => startAnalysis({ visitId, recordingId: take.id }),
  };
  const recordAgain: VisitAction = {
    label: 'Record again',
    icon: 'mic-outline',
    detail: isVisitToday ? undefined : 'Starts a new visit',
    onPress: () =>
      navigation.replace('Record', {
        patientId,
        visitId: isVisitToday ? visitId : undefined,
        site,
        noiseCancel: needsNoiseCancellation || undefined,
      }),
  };
  const recordNextSite: VisitAction | false = isVisitToday &&
    nextSite !== null && {
      label: 'Next site',
      icon: 'arrow-forward',
      detail: SITE_LABELS[nextSite],
      onPress: () => navigation.replace('Record', { patientId, visitId, site: nextSite }),
    };
  const gradeByEar: VisitAction | false = isVet &&
    (take.grade === null || take.isLowConfidence) &&
    status !== 'pending' && { label: 'Grade by ear', icon: 'ear-outline', onPress: onAdjust };
  const countTake: VisitAction | false = status === 'graded' &&
    !isCounted &&
    (isVet || !siteAssessment?.isDecided) && {
      label: 'Use this take',
      icon: 'swap-horizontal-outline',
      onPress: () =>
        editVisit((storedVisit) => chooseTake(storedVisit, take.id, isVet ? user.id : null)),
    };
  const review: VisitAction | false = isVet &&
    isCounted &&
    assessment.status === 'analyzed' && {
      label: 'Mark reviewed',
      icon: 'checkmark',
      onPress: onReview,
    };
  const createReport: VisitAction | false = isCounted && {
    label: 'Create report',
    icon: 'document-text-outline',
    onPress: () => navigation.navigate('ReportBuilder', { visitId }),
  };
  const compare: VisitAction | false | undefined = earlierResult && {
    label: 'Compare',
    icon: 'git-compare-outline',
    detail: `${formatGrade(earlierResult.take.grade)} on ${formatDate(getVisitDate(earlierResult.visit))}`,
    onPress: () => navigation.navigate('Compare', { visitId, recordingId: take.id }),
  };
  const viewVisit: VisitAction = { label: 'View visit', icon: 'list-outline', onPress: openVisit };

  return {
    openVisit,
    ...arrangeActions({
      primaryCandidates: [
        take.grade === null && analyze,
        countTake,
        isCounted && assessment.status === 'reviewed' && createReport,
        needsRetake && recordAgain,
        review,
        recordNextSite,
      ],
      fallback: viewVisit,
      secondaryCandidates: [status !== 'not_analyzed' && gradeByEar, recordNextSite, viewVisit],
      linkCandidates: [
        recordNextSite,
        review,
        gradeByEar,
        analyze,
        compare,
        createReport,
        recordAgain,
      ],
    }),
  };
}
