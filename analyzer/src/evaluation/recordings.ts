import type { TimeSpan } from '@thrum/core/waveform';
import type { Grading } from '../grading';
import type { HeartMeasurement, Measurement } from '../measurement';

/** Null means that the data set does not say. */
export interface Labels {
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
}

export type Measured<Recording> = Recording & { measurement: Measurement };

/** result is null for an unreadable recording. */
export type Scored<Recording = Labels> = Recording & {
  result: (Grading & HeartMeasurement) | null;
};

export const MURMUR_CLASSES = ['absent', 'soft', 'loud'] as const;

export function getMurmurClass(grade: number): (typeof MURMUR_CLASSES)[number] {
  if (grade === 0) {
    return 'absent';
  }
  return grade <= 2 ? 'soft' : 'loud';
}

export function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]);
  }
  return [...groups.values()];
}

export function groupBySubject<Recording extends Labels>(recordings: Recording[]): Recording[][] {
  return groupItems(recordings, ({ subjectId }) => subjectId);
}
