import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseClinicCsv } from '../evaluation/clinicData';
import { fitFoldCalibrations } from '../evaluation/fitCalibration';
import {
  estimateRate,
  formatMetrics,
  getRecordingMetrics,
  getSubjectMetrics,
  type Metrics,
} from '../evaluation/metrics';
import { listFoldRecordings, listManikinRecordings } from '../evaluation/publicData';
import { selectKinds, type LabelledRecording, type Scored } from '../evaluation/recordings';
import { measureRhythmMetrics } from '../evaluation/rhythmMetrics';
import { getManikinMetrics, getRobustnessTables } from '../evaluation/robustnessMetrics';
import { measureOutOfFold, measureRecordings, scoreRecording } from '../evaluation/scoring';
import { loadNetworks, MODEL_CALIBRATION } from '../model';
import type { Networks } from '../network';
import { parsePathArgument, runCommand } from './commandLine';

const USAGE = `Usage: npm run evaluate -- GRADES.csv | DATA_DIRECTORY

  GRADES.csv      Compares the analyzer with a vet's grades. The columns are file (relative to the
                  CSV), site, grade (0 to 6) and, optionally, dog.
  DATA_DIRECTORY  Measures the model card's figures on the public data sets, out of fold.`;
/** Grades 5 and 6 depend on a thrill, which no recording holds. */
const MAX_AUDIBLE_GRADE = 4;

function printMetrics(title: string, metrics: Metrics): void {
  console.log(formatMetrics(title, metrics));
}

function isWithinOneGrade({ grade, result }: Scored): boolean | null {
  return grade === null || result === null
    ? null
    : Math.abs(result.grade - Math.min(grade, MAX_AUDIBLE_GRADE)) <= 1;
}

async function scoreWithShippedModel(
  recordings: LabelledRecording[],
  networks: Networks,
): Promise<Scored[]> {
  const measuredRecordings = await measureRecordings(recordings, () => networks);
  return measuredRecordings.map((recording) => scoreRecording(recording, MODEL_CALIBRATION));
}

async function evaluateClinicData(csvPath: string): Promise<void> {
  const recordings = parseClinicCsv(readFileSync(csvPath), dirname(csvPath));
  const scoredRecordings = await scoreWithShippedModel(recordings, await loadNetworks());
  printMetrics('Per recording', {
    ...getRecordingMetrics(scoredRecordings),
    'Grade within one step': estimateRate(scoredRecordings, isWithinOneGrade),
  });
  printMetrics('Per dog, highest site', getSubjectMetrics(scoredRecordings));
  if (recordings.every(({ subjectId, filePath }) => subjectId === filePath)) {
    console.log('No column named dog or patient has a value, so each recording counts as one dog.');
  }
}

/** Scores each recording with the network and the calibration that were fitted without its fold. */
async function evaluatePublicData(dataDirectory: string): Promise<void> {
  const networks = await loadNetworks();
  const measuredRecordings = await measureOutOfFold(listFoldRecordings(dataDirectory), networks);
  const calibrations = fitFoldCalibrations(measuredRecordings);
  const recordings = measuredRecordings.map((recording) =>
    scoreRecording(recording, calibrations[recording.fold]),
  );
  const circorRecordings = selectKinds(recordings, 'circor');

  console.log('Each recording is scored by one held-out network, except those of the manikin.\n');
  printMetrics('CirCor, per recording', getRecordingMetrics(circorRecordings));
  printMetrics('CirCor, per patient, highest site', getSubjectMetrics(circorRecordings));
  for (const [title, metrics] of Object.entries(getRobustnessTables(recordings))) {
    printMetrics(title, metrics);
  }
  const manikinRecordings = await scoreWithShippedModel(
    listManikinRecordings(dataDirectory),
    networks,
  );
  printMetrics('Simulator: manikin, shipped average', getManikinMetrics(manikinRecordings));
  printMetrics(
    'Rhythm',
    await measureRhythmMetrics(selectKinds(measuredRecordings, 'circor'), networks),
  );
  console.log(
    'Not measured: phone recordings, teaching clips, and labelled murmurs from other real devices.\n' +
      'These data sets hold none. To measure such a set, list it in a GRADES.csv.',
  );
}

await runCommand(USAGE, async () => {
  const path = parsePathArgument(USAGE);
  if (statSync(path, { throwIfNoEntry: false })?.isFile()) {
    await evaluateClinicData(path);
  } else if (existsSync(join(path, 'circor'))) {
    await evaluatePublicData(path);
  } else {
    throw new Error(`${path} is neither a CSV file nor a directory that holds circor/\n${USAGE}`);
  }
});
