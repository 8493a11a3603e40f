import { isHeartDisease, type CauseReason, type VisitStageReason } from '../../assessment';
import { getGradeWord } from '../../clinical';
import type { DiagnosisEntry } from '../../records';
import { joinParts } from '../../summary';
import { findFlag, type ReportContent } from '../reportContent';
import {
  DIAGNOSIS_TOPICS,
  EARLY_SCAN_STEP,
  OPTIONAL_SCAN_STEP,
  OWNER_TOPICS,
  SCAN_STEP,
  type OwnerTopic,
} from './ownerTopics';

const MIN_THRILL_GRADE = 5;
/** Past this age, the wording does not say that a flow murmur may fade. */
const FADING_AGE_LIMIT_YEARS = 0.5;

const SCAN_STEPS = [SCAN_STEP, EARLY_SCAN_STEP, OPTIONAL_SCAN_STEP];
const TEST_RESULTS_STEP =
  'Ask us about the test results. We will say whether more tests are needed.';
const BOOK_CHECK_STEP = 'Ask us when to come back. Regular checks show changes early.';

const CAUSE_TOPICS: Partial<Record<CauseReason, OwnerTopic>> = {
  diastolic_murmur: OWNER_TOPICS.diastolic,
  loud_basilar: OWNER_TOPICS.basilar,
  puppy_base_not_assessed: OWNER_TOPICS.puppyBaseNotAssessed,
};

const STAGE_TOPICS: Partial<Record<VisitStageReason, OwnerTopic>> = {
  large_dog: OWNER_TOPICS.unexplained,
  under_two_years: OWNER_TOPICS.youngDog,
};

/** Returns the confirmed heart diseases, or else the diagnosis that decides the cause. */
export function listStatedDiagnoses({ history, diagnosis }: ReportContent): DiagnosisEntry[] {
  return history.diagnoses.filter(
    (entry) => isHeartDisease(entry.diagnosis) || entry.id === diagnosis?.id,
  );
}

function getMurmurTopic({ etiology, stage, diagnosis, assessment }: ReportContent): OwnerTopic {
  if (diagnosis !== null && etiology.source === 'diagnosis') {
    return DIAGNOSIS_TOPICS[diagnosis.diagnosis];
  }
  if (etiology.value === 'congenital_shunt') return OWNER_TOPICS.congenital;
  if (etiology.value === 'flow_innocent') {
    const canFade =
      etiology.reason === 'soft_basilar_puppy' &&
      (assessment.dogFacts.ageYears ?? Infinity) < FADING_AGE_LIMIT_YEARS;
    return canFade ? OWNER_TOPICS.puppyFlow : OWNER_TOPICS.flow;
  }
  const causeReason = etiology.reason === 'signed' ? etiology.estimatedReason : etiology.reason;
  const reasonTopic = CAUSE_TOPICS[causeReason] ?? STAGE_TOPICS[stage.estimatedReason];
  if (reasonTopic !== undefined) return reasonTopic;
  if (etiology.value !== 'mitral_regurgitation' || etiology.reason === 'signed')
    return OWNER_TOPICS.unexplained;
  if (stage.value === 'B2') return OWNER_TOPICS.possibleEnlargement;
  const isReassuring = stage.reason === 'soft_murmur' && assessment.flags.length === 0;
  return isReassuring ? OWNER_TOPICS.softMitral : OWNER_TOPICS.unexplained;
}

/** Returns null for a dog with no heart failure, heart disease or medication on its record. */
function getFollowUpTopic(content: ReportContent): OwnerTopic | null {
  const { stage, history } = content;
  if (findFlag(content, 'heart_failure')) {
    const isRefractory = stage.value === 'D' || history.heartFailure?.status === 'refractory';
    return isRefractory ? OWNER_TOPICS.refractoryHeartFailure : OWNER_TOPICS.heartFailure;
  }
  if (history.diagnoses.length > 1) return OWNER_TOPICS.severalDiseases;
  if (stage.source === 'diagnosis' && stage.value === 'B2') return OWNER_TOPICS.enlargedHeart;
  if (history.diagnosis && isHeartDisease(history.diagnosis.diagnosis)) {
    return DIAGNOSIS_TOPICS[history.diagnosis.diagnosis];
  }
  return content.flags.some(({ kind }) => kind === 'history') ? OWNER_TOPICS.followUp : null;
}

function getVisitTopic(content: ReportContent): OwnerTopic {
  const { grade, isIncomplete } = content.assessment;
  if (findFlag(content, 'thrill') && (grade ?? 0) === 0) return OWNER_TOPICS.thrill;
  if (grade === null) return OWNER_TOPICS.ungraded;
  if (grade > 0) return getMurmurTopic(content);
  if (isIncomplete) return OWNER_TOPICS.incomplete;
  if (content.isClear) return OWNER_TOPICS.clear;
  return content.flags.length > 0 ? OWNER_TOPICS.otherFinding : OWNER_TOPICS.followUp;
}

function getTopic(content: ReportContent): OwnerTopic {
  return getFollowUpTopic(content) ?? getVisitTopic(content);
}

export function isFollowUp(content: ReportContent): boolean {
  return getFollowUpTopic(content) !== null;
}

/** Returns a template for insertName. */
export function getHeadline(content: ReportContent): string {
  const { grade } = content.assessment;
  const loudness = (grade ?? 0) >= MIN_THRILL_GRADE ? 'very loud' : getGradeWord(grade);
  return getTopic(content).headline ?? `{name} has a ${loudness.toLowerCase()} murmur`;
}

/** Returns the change in grade, or null unless this visit and the one before are both complete. */
export function getGradeChange({ trend }: ReportContent): number | null {
  const [grade, previousGrade] = [trend.at(-1), trend.at(-2)].map((point) =>
    point === undefined || point.isIncomplete ? null : point.grade,
  );
  return grade === null || previousGrade === null ? null : grade - previousGrade;
}

function describeGradeChange(content: ReportContent): string | null {
  const { grade } = content.assessment;
  const gradeChange = getGradeChange(content);
  if (!grade || gradeChange === null) return null;
  if (gradeChange === grade) return 'The murmur is new since the last visit.';
  if (gradeChange === 0) return 'The murmur is as loud as at the last visit.';
  return `The murmur is ${gradeChange > 0 ? 'louder' : 'softer'} than at the last visit.`;
}

export function suggestOwnerSummary(content: ReportContent): string {
  return joinParts([getTopic(content).summary, describeGradeChange(content)], '\n');
}

/** Returns one step on each line. It is empty when the medicines and the next check say it all. */
export function suggestNextSteps(content: ReportContent): string {
  const { history, assessment } = content;
  const hasTestResults = history.tests.length > 0 && history.awaitingImagingSince === null;
  const steps = getTopic(content).steps.map((step) =>
    hasTestResults && SCAN_STEPS.includes(step) ? TEST_RESULTS_STEP : step,
  );
  if (!isFollowUp(content)) return steps.join('\n');

  const isCauseUnconfirmed = history.diagnosis === null && Boolean(assessment.grade);
  return joinParts(
    [
      ...steps,
      isCauseUnconfirmed && (hasTestResults ? TEST_RESULTS_STEP : SCAN_STEP),
      history.recheckDueDate === null && BOOK_CHECK_STEP,
    ],
    '\n',
  );
}

/** Returns true for a dog whose record shows heart failure, or a heart that is enlarged or weak. */
export function needsBreathTable(content: ReportContent): boolean {
  return (
    Boolean(findFlag(content, 'heart_failure') ?? findFlag(content, 'sleeping_breaths')) ||
    content.history.diagnoses.some(
      ({ diagnosis, stage }) => stage === 'B2' || diagnosis === 'dilated_cardiomyopathy',
    )
  );
}
