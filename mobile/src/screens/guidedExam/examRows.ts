import type { SiteAssessment, Take } from '@thrum/core/assessment';
import type { Site } from '@thrum/core/records';
import type { ExamRecords } from '@/features/exam/ExamLoader';
import type { GuidedExamControls } from '@/features/exam/useGuidedExam';

export type ExamRowStatus =
  | 'current'
  | 'next'
  | 'later'
  | 'skipped'
  | 'analyzing'
  | 'not_analyzed'
  | 'unreadable'
  | 'low_confidence'
  | 'graded';

export interface ExamRow {
  site: Site;
  status: ExamRowStatus;
  /** Null unless status is graded. */
  grade: number | null;
}

type ExamProgress = Pick<GuidedExamControls, 'remainingSites' | 'recordingIdBySite'>;

export function needsRetake({ status }: ExamRow): boolean {
  return status === 'unreadable' || status === 'low_confidence';
}

function getTakeStatus(take: Take): ExamRowStatus {
  switch (take.status) {
    case 'too_short':
      return 'skipped';
    case 'pending':
      return 'analyzing';
    case 'not_analyzed':
    case 'failed':
      return 'not_analyzed';
    case 'unreadable':
      return 'unreadable';
    case 'graded':
      return take.isLowConfidence ? 'low_confidence' : 'graded';
  }
}

function createRow(
  site: Site,
  assessment: SiteAssessment | undefined,
  progress: ExamProgress,
): ExamRow {
  const queueIndex = progress.remainingSites.indexOf(site);
  if (queueIndex >= 0) {
    return { site, status: (['current', 'next'] as const).at(queueIndex) ?? 'later', grade: null };
  }
  const recordingId = progress.recordingIdBySite[site];
  const takes = assessment?.takes ?? [];
  const isVisitStale = recordingId !== undefined && !takes.some(({ id }) => id === recordingId);
  if (isVisitStale) return { site, status: 'analyzing', grade: null };

  const take = takes.find(({ status }) => status !== 'too_short');
  const status = take ? getTakeStatus(take) : 'skipped';
  return { site, status, grade: status === 'graded' ? (assessment?.result?.grade ?? null) : null };
}

/** Returns one row for each site, in exam order. */
export function listExamRows({ sites, examOrder }: ExamRecords, progress: ExamProgress): ExamRow[] {
  return examOrder.map((site) =>
    createRow(
      site,
      sites.find((assessment) => assessment.site === site),
      progress,
    ),
  );
}
