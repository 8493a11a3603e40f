import { getGradeWord, isPuppy, isYoungDog } from '../../clinical';
import { html, type Html } from '../../html';
import type { Etiology } from '../../records';
import { estimateWidthEm } from '../layout/wrapText';
import type { ReportContent } from '../reportContent';
import { HEART_FAILURE_STEPS, OWNER_ADVICE, type OwnerAdvice } from './ownerAdvice';

const MAX_INLINE_NAME_WIDTH_EM = 7.5;
const MIN_THRILL_GRADE = 5;

export const PLAIN_CAUSE_LABELS: Record<Etiology, string> = {
  mitral_regurgitation: 'Leaky mitral valve',
  tricuspid_regurgitation: 'Leaky tricuspid valve',
  congenital_shunt: 'Present since birth',
  flow_innocent: 'Fast blood flow',
  other: 'Needs a scan',
  unknown: 'Not known',
};

function getOwnerCase({ result, isOutOfDate, ageYears }: ReportContent): keyof typeof OWNER_ADVICE {
  if (result === null) return isOutOfDate ? 'outOfDate' : 'ungraded';
  const { murmurPresent, grade, etiology, stage } = result;

  if (!murmurPresent) return 'noMurmur';
  if (etiology === 'congenital_shunt') return 'congenital';
  if (stage === 'B2' && grade < 3) return 'softB2';
  if (stage !== 'indeterminate') return stage;
  if (etiology === 'flow_innocent') return isPuppy(ageYears) ? 'innocentPuppy' : 'innocentAdult';
  return isYoungDog(ageYears) ? 'congenital' : 'indeterminate';
}

/** A dog with known heart failure gets its steps even when the recording gives no stage. */
export function getOwnerAdvice(content: ReportContent): OwnerAdvice {
  const ownerCase = getOwnerCase(content);
  const advice = OWNER_ADVICE[ownerCase];
  const needsHeartFailureSteps = content.visit.heartFailure !== 'none' && ownerCase !== 'D';
  return needsHeartFailureSteps ? { ...advice, steps: HEART_FAILURE_STEPS } : advice;
}

/** Returns a template for insertName. */
export function getHeadline({ result, isOutOfDate }: ReportContent): string {
  if (isOutOfDate) return '{name}’s result needs updating';
  if (result === null) return 'No result for {name} yet';
  if (!result.murmurPresent) return 'No murmur heard for {name}';
  const loudness = result.grade >= MIN_THRILL_GRADE ? 'very loud' : getGradeWord(result.grade);
  return `{name} has a ${loudness.toLowerCase()} murmur`;
}

/** Returns name when it fits the report's one-line labels, and otherwise fallback. */
export function getInlineName(name: string, fallback: string): string {
  return estimateWidthEm(name) <= MAX_INLINE_NAME_WIDTH_EM ? name : fallback;
}

/** Replaces {name}, isolated so that a right-to-left name cannot reorder the sentence. */
export function insertName(template: string, name: string): Html {
  const [firstPart, ...otherParts] = template.split('{name}');
  return html`${firstPart}${otherParts.map((part) => html`<bdi>${name}</bdi>${part}`)}`;
}
