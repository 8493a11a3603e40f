import { getGradeWord, isYoungDog, type VisitResult } from '../../clinical';
import type { Etiology } from '../../records';
import { hasUngradedThrill } from '../contentSelectors';
import type { ReportContent } from '../reportContent';
import { OWNER_ADVICE, type OwnerAdvice } from './ownerAdvice';

const MIN_MODERATE_GRADE = 3;
const MIN_THRILL_GRADE = 5;
/** A puppy's flow murmur is expected to have faded by this age. */
const FLOW_MURMUR_AGE_LIMIT_YEARS = 0.5;

export const PLAIN_CAUSE_LABELS: Record<Etiology, string> = {
  mitral_regurgitation: 'Leaky mitral valve',
  tricuspid_regurgitation: 'Leaky tricuspid valve',
  congenital_shunt: 'Present since birth',
  flow_innocent: 'Fast blood flow',
  other: 'Needs a scan',
  unknown: 'Not known',
};

type OwnerCase = keyof typeof OWNER_ADVICE;

/** Cases whose summary and first step are kept when heart failure advice is added. */
const FOLLOW_UP_CASES: OwnerCase[] = ['outOfDate', 'ungraded', 'ungradedThrill', 'congenital'];

function getMurmurCase(result: VisitResult, ageYears: number | null): OwnerCase {
  const { grade, etiology, stage, causeSource, loudest } = result;
  const isSoft = grade < MIN_MODERATE_GRADE;
  const isValveLeak = etiology === 'mitral_regurgitation' || etiology === 'tricuspid_regurgitation';

  if (etiology === 'congenital_shunt') return 'congenital';
  if (stage === 'C' && isValveLeak) return 'C';
  if (stage === 'B2') return isSoft ? 'softB2' : 'B2';
  // A soft murmur's stage says nothing about a louder murmur at another site.
  if (stage === 'B1' && isValveLeak && (isSoft || causeSource.site === loudest.site)) return 'B1';
  if (etiology === 'flow_innocent') {
    const canFade = isSoft && ageYears !== null && ageYears < FLOW_MURMUR_AGE_LIMIT_YEARS;
    return canFade ? 'innocentPuppy' : 'persistentFlow';
  }
  return isYoungDog(ageYears) ? 'congenital' : 'indeterminate';
}

function getOwnerCase(content: ReportContent): OwnerCase {
  const { result, isOutOfDate, ageYears } = content;
  if (isOutOfDate) return 'outOfDate';
  const grade = result?.grade ?? 0;
  if (grade < MIN_MODERATE_GRADE && hasUngradedThrill(content)) return 'ungradedThrill';
  if (result === null) return 'ungraded';
  if (result.murmurPresent) return getMurmurCase(result, ageYears);
  return result.isMitralAssessed ? 'noMurmur' : 'mitralNotAssessed';
}

/** Stage C or D takes precedence over the exam finding. Returns null with no heart failure. */
function getHeartFailureAdvice({ result, visit }: ReportContent): OwnerAdvice | null {
  if (result?.stage === 'C') return OWNER_ADVICE.heartFailure;
  if (result?.stage === 'D' || visit.heartFailure === 'refractory') return OWNER_ADVICE.D;
  return visit.heartFailure === 'none' ? null : OWNER_ADVICE.heartFailure;
}

/** A dog with heart failure gets advice about it whatever the recording shows. */
export function getOwnerAdvice(content: ReportContent): OwnerAdvice {
  const ownerCase = getOwnerCase(content);
  const advice = OWNER_ADVICE[ownerCase];
  const heartFailureAdvice = getHeartFailureAdvice(content);
  if (heartFailureAdvice === null || ownerCase === 'C') return advice;
  if (!FOLLOW_UP_CASES.includes(ownerCase)) return heartFailureAdvice;
  return {
    summary: `${advice.summary} ${heartFailureAdvice.summary}`,
    steps: [advice.steps[0], ...heartFailureAdvice.steps.slice(0, -1)],
  };
}

/** Returns true when an ungraded site could contradict the visit's low grade. */
export function isResultIncomplete(content: ReportContent): boolean {
  const ownerCase = getOwnerCase(content);
  return ownerCase === 'mitralNotAssessed' || ownerCase === 'ungradedThrill';
}

/** Returns a template for insertName. */
export function getHeadline(content: ReportContent): string {
  const { result, isOutOfDate } = content;
  if (isOutOfDate) return '{name}’s result needs updating';
  if (result === null) return 'No result for {name} yet';
  if (isResultIncomplete(content)) return '{name}’s result is incomplete';
  if (!result.murmurPresent) return 'No murmur heard for {name}';
  const loudness = result.grade >= MIN_THRILL_GRADE ? 'very loud' : getGradeWord(result.grade);
  return `{name} has a ${loudness.toLowerCase()} murmur`;
}
