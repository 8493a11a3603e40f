import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { FOLDS } from '../model';
import { getHeartRateBpm } from '../rhythm';
import { readAnnotatedCycles } from './annotatedCycles';
import type { FoldRecording } from './recordings';

type Row = Record<string, string>;

export interface CincRecording extends FoldRecording {
  source: string;
}

export interface ConstructedRecording extends FoldRecording {
  kind: string;
  source: string;
  levelDb: number;
}

const CIRCOR_GRADES: Partial<Record<string, number>> = { 'I/VI': 1, 'II/VI': 2, 'III/VI': 3 };
const NO_LABELS = { hasMurmur: null, grade: null, subjectGrade: null, heartRateBpm: null };

function readRows(...pathSegments: string[]): Row[] {
  return parse<Row>(readFileSync(join(...pathSegments)), { columns: true });
}

/** Returns beats over time across the complete beats that are annotated for wavPath. */
function readHeartRateLabels(
  wavPath: string,
): Pick<FoldRecording, 'heartRateBpm' | 'annotatedSpan'> {
  const intervals = readAnnotatedCycles(wavPath).map((cycle) => ({ ...cycle, weight: 1 }));
  if (intervals.length === 0) {
    return { heartRateBpm: null };
  }
  const annotatedSpan = {
    startSec: intervals[0].startSec,
    endSec: intervals[intervals.length - 1].endSec,
  };
  return { heartRateBpm: getHeartRateBpm(intervals), annotatedSpan };
}

function getCircorMurmurLabels(
  patient: Row,
  site: string,
): Pick<FoldRecording, 'hasMurmur' | 'grade' | 'subjectGrade'> {
  if (patient.Murmur === 'Absent') {
    return { hasMurmur: false, grade: 0, subjectGrade: 0 };
  }
  if (patient.Murmur === 'Unknown') {
    return NO_LABELS;
  }
  // A murmur that is only diastolic has no systolic grade, and counts as soft.
  const subjectGrade = CIRCOR_GRADES[patient['Systolic murmur grading']] ?? 1;
  // The annotators also gave I/VI to any murmur of a patient with missing sites.
  const isGradeKnown = subjectGrade > 1 || new Set(patient.Locations.split('+')).size >= 4;
  return {
    hasMurmur: patient['Murmur locations'].split('+').includes(site) ? true : null,
    grade: isGradeKnown && patient['Most audible location'] === site ? subjectGrade : null,
    subjectGrade,
  };
}

export function listCircorRecordings(dataDirectory: string): FoldRecording[] {
  const [patients, folds] = ['training_data.csv', 'folds.csv'].map((fileName) =>
    Object.fromEntries(
      readRows(dataDirectory, 'circor', fileName).map((row) => [row['Patient ID'], row]),
    ),
  );
  const audioDirectory = join(dataDirectory, 'circor', 'training_data');
  return readdirSync(audioDirectory)
    .filter((fileName) => fileName.endsWith('.wav'))
    .map((fileName) => {
      const name = basename(fileName, '.wav');
      const [subjectId, site] = name.split('_');
      return {
        ...getCircorMurmurLabels(patients[subjectId], site),
        filePath: join(audioDirectory, fileName),
        subjectId,
        fold: Number(folds[subjectId].Fold),
        ...readHeartRateLabels(join(audioDirectory, fileName)),
      };
    });
}

/** Sources take folds in alphabetical order, as in training. */
export function listNormalCincRecordings(dataDirectory: string): CincRecording[] {
  const rows = readRows(dataDirectory, 'cinc2016', 'diagnoses.csv');
  const getSource = (row: Row): string => `training-${row.Record[0]}`;
  const sources = [...new Set(rows.map(getSource))].sort();
  return rows
    .filter((row) => row.Diagnosis === 'Normal')
    .map((row) => ({
      ...NO_LABELS,
      filePath: join(dataDirectory, 'cinc2016', getSource(row), `${row.Record}.wav`),
      subjectId: row.Record,
      fold: sources.indexOf(getSource(row)) % FOLDS.length,
      source: getSource(row),
    }));
}

/** Lists the output of write_evaluation_sets.py. A canine entry keeps its source's murmur labels. */
export function listConstructedRecordings(
  constructedDirectory: string,
  circorRecordings: FoldRecording[],
): ConstructedRecording[] {
  const originals = new Map(
    circorRecordings.map((recording) => [basename(recording.filePath, '.wav'), recording]),
  );
  return readRows(constructedDirectory, 'manifest.csv').map((row) => ({
    ...NO_LABELS,
    subjectId: row.source,
    ...(row.kind === 'canine' && originals.get(row.source)),
    filePath: join(constructedDirectory, row.file),
    fold: Number(row.fold),
    heartRateBpm: row.heartRateBpm === '' ? null : Number(row.heartRateBpm),
    annotatedSpan: undefined,
    kind: row.kind,
    source: row.source,
    levelDb: Number(row.levelDb),
  }));
}
