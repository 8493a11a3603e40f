import { canReviewVisits, SITE_LABELS } from '@thrum/core/clinical';
import type { Site } from '@thrum/core/records';
import { isToday } from 'date-fns/isToday';
import { useAnalysisActions } from '@/features/analysis/useAnalysisActions';
import {
  arrangeActions,
  type ArrangedActions,
  type VisitAction,
} from '@/features/visits/VisitActions';
import { useFindNextVisitToReviewQuery, type AssessedVisit } from '@/features/visits/visitsApi';
import { useStackNavigation } from '@/navigation/routes';
import { useUser } from '@/store/contexts';

interface VisitActionOptions {
  isReviewQueue: boolean;
  onGradeByEar: (site: Site) => void;
  onReview: () => void;
}

export function useVisitActions(
  { visit, assessment }: AssessedVisit,
  { isReviewQueue, onGradeByEar, onReview }: VisitActionOptions,
): ArrangedActions & { openNextVisit: () => void } {
  const { id: visitId, patientId } = visit;
  const { sites, status, nextSite } = assessment;
  const navigation = useStackNavigation();
  const isVet = canReviewVisits(useUser());
  const { analyzeInSequence } = useAnalysisActions();
  const { data: nextVisitToReview } = useFindNextVisitToReviewQuery(visitId, {
    skip: !isReviewQueue,
  });

  const nextVisitId = nextVisitToReview?.visitId;
  const isVisitToday = isToday(visit.date);
  const unanalyzedTakes = sites
    .flatMap(({ takes }) => takes)
    .filter(
      (take) => !take.isSetAside && ['not_analyzed', 'pending', 'failed'].includes(take.status),
    );
  const ungradedSite =
    sites.find(({ isRecorded, result }) => isRecorded && !result)?.site ?? nextSite;

  function openNextVisit(): void {
    if (nextVisitId === undefined) navigation.goBack();
    else navigation.replace('VisitDetail', { visitId: nextVisitId, isReviewQueue });
  }

  const analyze: VisitAction | false = unanalyzedTakes.length > 0 && {
    label: 'Analyze',
    icon: 'pulse-outline',
    isLoading: unanalyzedTakes.some((take) => take.status === 'pending'),
    onPress: () =>
      analyzeInSequence(unanalyzedTakes.map(({ id }) => ({ visitId, recordingId: id }))),
  };
  const review: VisitAction | false = isVet &&
    status === 'analyzed' && {
      label: nextVisitId === undefined ? 'Mark reviewed' : 'Review and next',
      icon: 'checkmark',
      onPress: onReview,
    };
  const nextVisit: VisitAction | false = nextVisitId !== undefined && {
    label: review ? 'Skip' : 'Next visit',
    icon: 'arrow-forward',
    onPress: openNextVisit,
  };
  const gradeByEar: VisitAction | false = isVet &&
    ungradedSite !== null && {
      label: 'Grade by ear',
      icon: 'ear-outline',
      onPress: () => onGradeByEar(ungradedSite),
    };
  const addSite: VisitAction | false = isVisitToday &&
    nextSite !== null && {
      label: visit.recordings.length === 0 ? 'Record' : 'Add a site',
      icon: 'mic-outline',
      detail: `${SITE_LABELS[nextSite]} is next`,
      onPress: () => navigation.navigate('Record', { patientId, visitId, site: nextSite }),
    };
  const createReport: VisitAction = {
    label: 'Create report',
    icon: 'document-text-outline',
    onPress: () => navigation.navigate('ReportBuilder', { visitId }),
  };
  const isDraft = status === 'draft';

  return {
    openNextVisit,
    ...arrangeActions({
      primaryCandidates: isDraft ? [analyze, gradeByEar, addSite] : [review],
      fallback: createReport,
      secondaryCandidates: [
        nextVisit,
        analyze,
        ...(isDraft ? [gradeByEar, addSite] : [createReport]),
      ],
      linkCandidates: [analyze, addSite, gradeByEar, createReport],
    }),
  };
}
