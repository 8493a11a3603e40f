import type { LowConfidenceReason, UnreadableReason } from '../records';
import { UNREADABLE_REASON_LABELS } from './labels';

export const RECORDING_STEP_LABELS = {
  check_stethoscope: 'Check that the stethoscope is on',
  hold_steady: 'Part the fur and hold steady',
  find_beat: 'Move to where the beat is clearest',
  find_thrill: 'Record where you feel the thrill',
  correct_thrill: 'No thrill? Correct the exam findings',
  wait_for_panting: 'Wait for panting to settle',
  quiet_room: 'Move to a cool, quiet room',
  cancel_noise: 'Record with noise cancellation on',
  record_longer: 'Record for longer',
  count_rate: 'Count the heart rate yourself',
  listen_by_ear: 'Listen by ear as well',
  use_stethoscope: 'Use a stethoscope with its own filters off',
};
export type RecordingStep = keyof typeof RECORDING_STEP_LABELS;

/** Why a recording gave no sure grade, and what makes the next one clearer. */
export interface RecordingAdvice {
  title: string;
  explanation: string;
  steps: RecordingStep[];
}

const LOW_CONFIDENCE_ADVICE: Record<LowConfidenceReason | 'unknown', RecordingAdvice> = {
  noise: {
    title: 'Noise may hide a murmur',
    explanation: 'Other sounds cover the quiet gaps between the heart sounds.',
    steps: ['quiet_room', 'hold_steady'],
  },
  breathing: {
    title: 'Panting may hide a murmur',
    explanation: 'Breath noise covers the quiet gaps.',
    steps: ['wait_for_panting', 'quiet_room', 'hold_steady'],
  },
  weak_beats: {
    title: 'The heartbeat is faint',
    explanation: 'A soft murmur could be missed.',
    steps: ['find_beat', 'hold_steady'],
  },
  borderline: {
    title: 'The sound is borderline',
    explanation: 'It lies between two grades.',
    steps: ['find_beat', 'record_longer', 'listen_by_ear'],
  },
  inconsistent: {
    title: 'The sound changes partway',
    explanation: 'Parts of the recording give different grades.',
    steps: ['hold_steady', 'listen_by_ear'],
  },
  limited_bandwidth: {
    title: 'Part of the sound is missing',
    explanation: 'The device filtered out pitches that the grade depends on.',
    steps: ['use_stethoscope', 'listen_by_ear'],
  },
  irregular_rhythm: {
    title: 'The beats are uneven',
    explanation: 'That makes the grade and the rate less certain.',
    steps: ['count_rate', 'record_longer', 'listen_by_ear'],
  },
  unknown: {
    title: 'The grade is uncertain',
    explanation: 'A clearer recording may settle it.',
    steps: ['quiet_room', 'hold_steady', 'listen_by_ear'],
  },
};

const UNREADABLE_ADVICE: Record<UnreadableReason | 'unknown', Omit<RecordingAdvice, 'title'>> = {
  silence: {
    explanation: 'The stethoscope may be off or muted.',
    steps: ['check_stethoscope', 'hold_steady'],
  },
  no_heartbeat: {
    explanation: 'There is sound, but no steady beat in it.',
    steps: ['cancel_noise', 'find_beat', 'hold_steady'],
  },
  too_noisy: {
    explanation: 'Other sounds cover the heart.',
    steps: ['cancel_noise', 'wait_for_panting', 'hold_steady'],
  },
  too_few_beats: {
    explanation: 'Most of the recording is too faint or too noisy.',
    steps: ['cancel_noise', 'record_longer', 'hold_steady'],
  },
  heart_rate_out_of_range: {
    explanation: 'Either the rate is extreme, or another sound was counted.',
    steps: ['count_rate', 'wait_for_panting'],
  },
  thrill_without_murmur: {
    explanation: 'A thrill goes with a loud murmur.',
    steps: ['find_thrill', 'correct_thrill'],
  },
  unknown: {
    explanation: 'There was too much noise, or no beats.',
    steps: ['cancel_noise', 'hold_steady', 'wait_for_panting'],
  },
};

/** reason is null when the analysis returned none. */
export function getLowConfidenceAdvice(reason: LowConfidenceReason | null): RecordingAdvice {
  return LOW_CONFIDENCE_ADVICE[reason ?? 'unknown'];
}

/** reason is null when the analysis returned none. */
export function getUnreadableAdvice(reason: UnreadableReason | null): RecordingAdvice {
  return {
    title: reason === null ? 'No clear heart sounds' : UNREADABLE_REASON_LABELS[reason],
    ...UNREADABLE_ADVICE[reason ?? 'unknown'],
  };
}
