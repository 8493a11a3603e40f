import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { FOLDS } from '../model';
import { getHeartRateBpm } from '../rhythm';
import { readAnnotatedCycles } from './annotatedCycles';
import type { FoldRecording, LabelledRecording } from './recordings';

type Row = Record<string, string>;

const CIRCOR_GRADES: Partial<Record<string, number>> = { 'I/VI': 1, 'II/VI': 2, 'III/VI': 3 };
const NO_LABELS = { hasMurmur: null, grade: null, subjectGrade: null, heartRateBpm: null };
const NORMAL_LABELS = { hasMurmur: false, grade: 0, subjectGrade: 0, heartRateBpm: null };
/** These add a murmur to a normal recording, so the labels of their source do not hold. */
const CONSTRUCTED_MURMUR_KINDS = ['systolic', 'continuous', 'early-systolic', 'diastolic'];
/** By the middle part of a file's name. AF is left out, because it seems to hold a murmur too. */
const MANIKIN_MURMUR_LABELS = ['ESM', 'MSM', 'LSM', 'LDM'];
const MANIKIN_NORMAL_LABELS = ['N', 'AVB', 'T', 'S3', 'S4'];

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

function listCircorRecordings(dataDirectory: string): FoldRecording[] {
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
        kind: 'circor',
        source: name,
        subjectId,
        fold: Number(folds[subjectId].Fold),
        ...readHeartRateLabels(join(audioDirectory, fileName)),
      };
    });
}

/** Sources take folds in alphabetical order, as in training. */
function listNormalCincRecordings(dataDirectory: string): FoldRecording[] {
  const rows = readRows(dataDirectory, 'cinc2016', 'diagnoses.csv');
  const getSource = (row: Row): string => `training-${row.Record[0]}`;
  const sources = [...new Set(rows.map(getSource))].sort();
  return rows
    .filter((row) => row.Diagnosis === 'Normal')
    .map((row) => ({
      ...NORMAL_LABELS,
      kind: 'cinc',
      filePath: join(dataDirectory, 'cinc2016', getSource(row), `${row.Record}.wav`),
      subjectId: row.Record,
      fold: sources.indexOf(getSource(row)) % FOLDS.length,
      source: getSource(row),
    }));
}

function listConstructedRecordings(
  dataDirectory: string,
  circorRecordings: FoldRecording[],
): FoldRecording[] {
  const directory = join(dataDirectory, 'constructed');
  if (!existsSync(directory)) {
    throw new Error(`${directory} does not exist. Run analyzer/training/write_evaluation_sets.py.`);
  }
  const originals = new Map(circorRecordings.map((recording) => [recording.source, recording]));
  return readRows(directory, 'manifest.csv').map((row) => ({
    ...NO_LABELS,
    subjectId: row.kind === 'noise' ? row.file : row.source,
    ...(!CONSTRUCTED_MURMUR_KINDS.includes(row.kind) && originals.get(row.source)),
    filePath: join(directory, row.file),
    fold: Number(row.fold),
    heartRateBpm: row.heartRateBpm === '' ? null : Number(row.heartRateBpm),
    annotatedSpan: undefined,
    kind: row.kind,
    source: row.source,
    levelDb: Number(row.levelDb),
  }));
}

/** Lists CirCor, the normal recordings of CinC, and the output of write_evaluation_sets.py. */
export function listFoldRecordings(dataDirectory: string): FoldRecording[] {
  const circorRecordings = listCircorRecordings(dataDirectory);
  return [
    ...circorRecordings,
    ...listNormalCincRecordings(dataDirectory),
    ...listConstructedRecordings(dataDirectory, circorRecordings),
  ];
}

/** No network is trained on the manikin, so these recordings have no fold. */
export function listManikinRecordings(dataDirectory: string): LabelledRecording[] {
  const directory = join(dataDirectory, 'manikin');
  return readdirSync(directory).flatMap((fileName) => {
    const label = fileName.split('_')[1];
    const hasMurmur = MANIKIN_MURMUR_LABELS.includes(label);
    return hasMurmur || MANIKIN_NORMAL_LABELS.includes(label)
      ? [{ ...NO_LABELS, hasMurmur, subjectId: fileName, filePath: join(directory, fileName) }]
      : [];
  });
}
