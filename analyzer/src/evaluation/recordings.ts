import type { TimeSpan } from '@thrum/core/waveform';
import type { Grading } from '../grading';
import type { HeartMeasurement, Measurement } from '../measurement';

/** Null means that the data set does not say. */
interface Labels {
  subjectId: string;
  hasMurmur: boolean | null;
  /** The grade at this recording's site. */
  grade: number | null;
  /** The grade at the subject's loudest site. */
  subjectGrade: number | null;
  heartRateBpm: number | null;
  /** The part of the recording that heartRateBpm describes, if not all of it. */
  annotatedSpan?: TimeSpan;
}

export interface LabelledRecording extends Labels {
  filePath: string;
}

/** A recording that only the network of its fold has never been trained on. */
export interface FoldRecording extends LabelledRecording {
  fold: number;
  /** circor, cinc, or a kind that write_evaluation_sets.py constructs. */
  kind: string;
  /** The name of the CirCor recording that this one is or comes from, a CinC source, or a noise. */
  source: string;
  /** The level of a constructed murmur relative to S1 and S2. */
  levelDb?: number;
}

export type Measured<Recording> = Recording & { measurement: Measurement };

/** result is null for an unreadable recording. */
export type Scored<Recording = Labels> = Recording & {
  result: (Grading & HeartMeasurement) | null;
};

export const MURMUR_CLASSES = ['absent', 'soft', 'loud'] as const;
type MurmurClass = (typeof MURMUR_CLASSES)[number];

export function getMurmurClass(grade: number): MurmurClass {
  if (grade === 0) {
    return 'absent';
  }
  return grade <= 2 ? 'soft' : 'loud';
}

/** Returns the class that the labels give, or null. A loud murmur is known only at its site. */
export function getExpectedClass({ hasMurmur, grade, subjectGrade }: Labels): MurmurClass | null {
  if (hasMurmur && subjectGrade !== null && getMurmurClass(subjectGrade) === 'soft') {
    return 'soft';
  }
  return grade === null ? null : getMurmurClass(grade);
}

export function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  }
  return [...groups.values()];
}

export function selectKinds<Recording extends FoldRecording>(
  recordings: Recording[],
  ...kinds: string[]
): Recording[] {
  return recordings.filter(({ kind }) => kinds.includes(kind));
}

export function groupBySubject<Recording extends Labels>(recordings: Recording[]): Recording[][] {
  return groupItems(recordings, ({ subjectId }) => subjectId);
}
