import {
  formatDiagnosis,
  getFlagHeadline,
  getVisitDate,
  hasEcho,
  type ClinicalNote,
  type PatientAssessment,
} from '@thrum/core/assessment';
import { joinParts } from '@thrum/core/summary';
import { formatDate } from '@/formatting/dates';
import { hasRadiograph } from './entryLabels';

interface Headline {
  title: string;
  details: string;
  /** Set when a vet's diagnosis stands behind the title. */
  confirmation: string | null;
}

function describeEstimate({
  stage,
  etiology,
  lastGradedVisit,
  flags,
}: PatientAssessment): Omit<Headline, 'confirmation'> {
  const grade = lastGradedVisit?.assessment.grade;
  const cause =
    etiology.value !== 'unknown' &&
    etiology.value !== 'other' &&
    `Likely ${etiology.label.toLowerCase()}`;
  if (stage.value !== 'indeterminate') {
    return { title: `Probable stage ${stage.value}`, details: joinParts([cause, 'Not confirmed']) };
  }
  if (lastGradedVisit === null) return { title: 'No diagnosis', details: 'No graded visit yet' };
  if (grade === 0) {
    const date = formatDate(getVisitDate(lastGradedVisit.visit));
    if (flags.length === 0) return { title: 'No murmur heard', details: `On ${date}` };
    const findingHeadline = getFlagHeadline(flags.filter(({ kind }) => kind !== 'incomplete'));
    return {
      title: findingHeadline ?? 'Examination incomplete',
      details: `No murmur at the sites graded on ${date}`,
    };
  }
  const details = cause ? `${cause}. ${stage.explanation}` : etiology.explanation;
  return { title: 'Murmur, not staged', details };
}

/** Returns the dog's diagnosis and stage today. A stage that no vet has confirmed is probable. */
export function describeHeadline(assessment: PatientAssessment): Headline {
  const { diagnosis, stage, history } = assessment;
  if (diagnosis === null) return { ...describeEstimate(assessment), confirmation: null };

  const isStageEstimated = stage.value !== 'indeterminate' && stage.source !== 'diagnosis';
  const stageText = `${isStageEstimated ? 'probable stage' : 'stage'} ${stage.value}`;
  const test = history.tests.find(({ id }) => id === diagnosis.testEntryId);
  const method = test && ((hasEcho(test) && 'echo') || (hasRadiograph(test) && 'X-ray'));
  const subject =
    isStageEstimated && diagnosis.stage ? `${diagnosis.stage} confirmed` : 'Confirmed';
  return {
    title: joinParts(
      [formatDiagnosis(diagnosis), stage.value !== 'indeterminate' && stageText],
      ', ',
    ),
    details: diagnosis.authorName,
    confirmation: `${subject}${method ? ` by ${method},` : ''} ${formatDate(diagnosis.date)}`,
  };
}

/** Returns the cautions of the last graded visit, unless a diagnosis has been confirmed since. */
export function listCurrentNotes({
  lastGradedVisit,
  diagnosis,
}: PatientAssessment): ClinicalNote[] {
  const visitAssessment = lastGradedVisit?.assessment;
  return visitAssessment && visitAssessment.diagnosis?.id === diagnosis?.id
    ? visitAssessment.notes
    : [];
}
