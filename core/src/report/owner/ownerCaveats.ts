import {
  MAX_SLEEPING_BREATHS_PER_MINUTE,
  type ClinicalNote,
  type Flag,
  type FlagCode,
  type VisitStageReason,
} from '../../assessment';
import { findFlag, type ReportContent } from '../reportContent';
import { getGradeChange, isFollowUp, listStatedDiagnoses } from './ownerWording';

type OwnerFlag = Pick<Flag, 'label' | 'advice'>;

const ECG_ADVICE = 'We advise an ECG, a painless tracing of the heartbeat.';
const LISTEN_AGAIN_ADVICE = 'We need to listen at that spot again.';

const OWNER_FLAGS: Record<FlagCode, [label: string, advice: string]> = {
  heart_failure: [
    'Heart failure, now or in the past',
    'Follow the treatment plan, and count sleeping breaths every day.',
  ],
  fast_rate: [
    'Fast heartbeat',
    'We will count again when your dog is calm. If it stays fast, an ECG (heart tracing) is next.',
  ],
  slow_rate: [
    'Slow heartbeat',
    'We will count again after a short walk. If it stays slow, an ECG (heart tracing) is next.',
  ],
  irregular_rhythm: ['Uneven heartbeat', ECG_ADVICE],
  fainting: [
    'Fainting',
    'We advise an ECG (heart tracing) and a heart scan. Call us at once if it happens again.',
  ],
  thrill: [
    'A vibration on the chest',
    `It usually goes with a loud murmur. ${LISTEN_AGAIN_ADVICE}`,
  ],
  gallop: ['An extra heart sound', 'We advise a heart scan.'],
  pulse_deficit: ['Some beats make no pulse', ECG_ADVICE],
  sleeping_breaths: [
    `Over ${MAX_SLEEPING_BREATHS_PER_MINUTE} sleeping breaths a minute`,
    'Count again during sleep, and call us if it is still over. X-rays may be needed.',
  ],
  cough: [
    'Cough',
    'It can come from the airways or the heart. Finding out may take X-rays or a scan.',
  ],
  future_visit: ['A visit has the wrong date', 'Ask us to correct it.'],
  louder_retake: [
    'Another recording sounded louder',
    'A vet will decide which one counts, so the grade may rise.',
  ],
  ungraded_site: ['A recording was not clear enough to grade', LISTEN_AGAIN_ADVICE],
  unanalyzed_site: ['A recording has no result yet', 'Ask us for the result.'],
  low_confidence: ['A recording gave an uncertain result', LISTEN_AGAIN_ADVICE],
  base_not_assessed: [
    'No result from the top of the heart',
    `A puppy’s murmur is often loudest there. ${LISTEN_AGAIN_ADVICE}`,
  ],
  mitral_not_assessed: [
    'No result from the mitral valve',
    `Most murmurs in dogs are heard there. ${LISTEN_AGAIN_ADVICE}`,
  ],
  heart_disease: ['Known heart disease', 'Keep every check, however the heart sounds.'],
  medication: [
    'On heart medicine',
    'Give it as your vet prescribed. Ask us before you stop or change it.',
  ],
};

const NOTE_TEXTS: Record<ClinicalNote['code'], string> = {
  repeat_imaging:
    'The murmur has grown louder since the stage was confirmed, so another scan may be needed.',
  silent_cardiomyopathy:
    'Large dogs can get a weak heart muscle (cardiomyopathy), which often makes no murmur.',
};

const STAGE_CAVEATS: Partial<Record<VisitStageReason, string>> = {
  large_dog:
    'In a large dog, a weak heart muscle (cardiomyopathy) is possible.\nAn ultrasound scan can tell that from a leaky valve; an X-ray cannot.',
  heart_failure_with_soft_murmur:
    'A murmur this soft rarely explains heart failure, so there may be another cause.',
};

/** Returns the flags in an owner's words, each once, without those in statedCodes. */
export function listOwnerFlags({ flags }: ReportContent, statedCodes: FlagCode[]): OwnerFlag[] {
  return [...new Set(flags.map(({ code }) => code))]
    .filter((code) => !statedCodes.includes(code))
    .map((code) => ({ label: OWNER_FLAGS[code][0], advice: OWNER_FLAGS[code][1] }));
}

function getResultCaveat(content: ReportContent): string | null {
  const { grade, isIncomplete } = content.assessment;
  if (grade === null || (grade === 0 && isIncomplete)) {
    return isFollowUp(content)
      ? 'This visit cannot tell us whether the heart sounds have changed.'
      : 'This visit cannot tell us whether there is a murmur, and does not rule out heart disease.';
  }
  if (findFlag(content, 'heart_failure')) {
    return 'A recording cannot show how well heart failure is controlled.';
  }
  if (isFollowUp(content) && (grade === 0 || (getGradeChange(content) ?? 0) < 0)) {
    return 'A quieter heart does not mean that the condition has improved.';
  }
  if (grade === 0) {
    return 'Some heart conditions make no murmur, so this does not rule out heart disease.';
  }
  if (listStatedDiagnoses(content).length === 0) {
    return 'Sound alone cannot show the cause or the size of the heart. Only a scan can.';
  }
  return isFollowUp(content)
    ? null
    : 'That finding describes its date. A louder murmur needs a new look.';
}

/** Returns the limits of the result. No edit or switch removes them. */
export function listOwnerCaveats(content: ReportContent): string[] {
  const { etiology, stage, notes, isLatestVisit, isUpdatedByRecord } = content;
  return [
    !isLatestVisit &&
      'This report describes an earlier visit. Ask us for the current medicines and plan.',
    getResultCaveat(content),
    etiology.reason === 'signed' &&
      'The likely cause is the one given at the visit. We now think that others are possible.',
    STAGE_CAVEATS[stage.estimatedReason],
    ...notes.map(({ code }) => NOTE_TEXTS[code]),
    isUpdatedByRecord && 'This report includes what was added to the record after the visit.',
  ].filter((caveat) => typeof caveat === 'string');
}
