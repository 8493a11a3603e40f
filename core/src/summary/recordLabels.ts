import { formatDiagnosis, type B2Criterion, type VisitAssessment } from '../assessment';
import { MAX_LEVINE_GRADE, type Archive, type CardiacEntry, type DiagnosisEntry } from '../records';

export const AWAITING_IMAGING_LABEL = 'Awaiting imaging';

export const ARCHIVE_REASON_LABELS: Record<Archive['reason'], string> = {
  died: 'Died',
  moved_away: 'Moved away',
  other: 'Other reason',
};

export const ENTRY_KIND_LABELS: Record<CardiacEntry['kind'], string> = {
  diagnosis: 'Diagnosis',
  heart_failure: 'Heart failure',
  medication: 'Medication',
  test: 'Test result',
  recheck: 'Recheck',
};

export const CRITERION_STATUS_LABELS: Record<B2Criterion['status'], string> = {
  met: 'Met',
  not_met: 'Not met',
  not_measured: 'Not measured',
};

export function formatGrade(grade: number): string {
  return `${grade}/${MAX_LEVINE_GRADE}`;
}

export function formatCriterionValue({ id, value }: B2Criterion): string | null {
  if (value === null) return null;
  if (id === 'murmur') return formatGrade(value);
  return id === 'lviddn' ? value.toFixed(2) : String(value);
}

/** Returns text such as "MMVD, stage B2". */
export function formatStagedDiagnosis(entry: DiagnosisEntry): string {
  return formatDiagnosis(entry) + (entry.stage ? `, stage ${entry.stage}` : '');
}

export function getCauseHeading({ etiology }: Pick<VisitAssessment, 'etiology'>): string {
  return etiology.source === 'diagnosis' ? 'Diagnosis' : 'Likely cause';
}

/** Returns a line for each confirmed disease besides the one that gives the cause and stage. */
export function listOtherDiagnosisLines({
  diagnosis,
  history,
}: Pick<VisitAssessment, 'diagnosis' | 'history'>): string[] {
  return history.diagnoses
    .filter((entry) => history.diagnoses.length > 1 && entry.id !== diagnosis?.id)
    .map((entry) => `Also confirmed: ${formatStagedDiagnosis(entry)}`);
}
