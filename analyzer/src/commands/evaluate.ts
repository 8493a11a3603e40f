import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseClinicCsv } from '../evaluation/clinicData';
import {
  estimateRate,
  formatFigures,
  getRecordingFigures,
  getSubjectFigures,
  type Figures,
} from '../evaluation/figures';
import { fitFoldCalibrations } from '../evaluation/fitCalibration';
import {
  listCircorRecordings,
  listConstructedRecordings,
  listNormalCincRecordings,
} from '../evaluation/publicData';
import {
  groupBySubject,
  type FoldRecording,
  type Measured,
  type Scored,
} from '../evaluation/recordings';
import { measureRhythmMetrics } from '../evaluation/rhythmMetrics';
import {
  estimateBySource,
  getMaskingFigures,
  getNoiseFigures,
  getSweepFigures,
  isCalledMurmur,
  isUnreadable,
} from '../evaluation/robustnessFigures';
import { measureOutOfFold, measureRecordings, scoreRecording } from '../evaluation/scoring';
import { loadNetworks, MODEL_CALIBRATION } from '../model';
import { parsePathArgument, runCommand } from './commandLine';

const USAGE = `Usage: npm run evaluate -- GRADES.csv | DATA_DIRECTORY

  GRADES.csv      Compares the analyzer with a vet's grades. The columns are file (relative to the
                  CSV), site, grade (0 to 6) and, optionally, dog.
  DATA_DIRECTORY  Measures the model card's figures on the public data sets, out of fold.`;
/** Grades 5 and 6 depend on a thrill, which no recording holds. */
const MAX_AUDIBLE_GRADE = 4;

function printFigures(title: string, figures: Figures): void {
  console.log(formatFigures(title, figures));
}

function isWithinOneGrade({ grade, result }: Scored): boolean | null {
  return grade === null || result === null
    ? null
    : Math.abs(result.grade - Math.min(grade, MAX_AUDIBLE_GRADE)) <= 1;
}

async function evaluateClinicData(csvPath: string): Promise<void> {
  const recordings = parseClinicCsv(readFileSync(csvPath), dirname(csvPath));
  const networks = await loadNetworks();
  const measured = await measureRecordings(recordings, () => networks);
  const scored = measured.map((recording) => scoreRecording(recording, MODEL_CALIBRATION));
  printFigures('Per recording', {
    ...getRecordingFigures(scored),
    'Grade within one step': estimateRate(scored, isWithinOneGrade),
  });
  printFigures('Per dog, highest site', getSubjectFigures(scored));
}

/** Scores each recording with the network and the calibration that were fitted without its fold. */
async function evaluatePublicData(dataDirectory: string): Promise<void> {
  const networks = await loadNetworks();
  const circorRecordings = listCircorRecordings(dataDirectory);
  const circor = await measureOutOfFold(circorRecordings, networks);
  const calibrations = fitFoldCalibrations(circor);
  function scoreOutOfFold<Recording extends FoldRecording>(
    recordings: Measured<Recording>[],
  ): Scored<Recording>[] {
    return recordings.map((recording) => scoreRecording(recording, calibrations[recording.fold]));
  }

  console.log(
    'Figures are for one held-out network per recording, not the shipped mean of five.\n',
  );
  printFigures('CirCor, per recording', getRecordingFigures(scoreOutOfFold(circor)));
  printFigures('CirCor, per patient, highest site', getSubjectFigures(scoreOutOfFold(circor)));
  const gradedSubjects = groupBySubject(circor).filter((recordings) =>
    recordings.some(({ grade }) => grade !== null),
  );
  printFigures(
    'The same, without grade I for missing sites',
    getSubjectFigures(scoreOutOfFold(gradedSubjects.flat())),
  );
  printFigures('Rhythm', await measureRhythmMetrics(circor, networks));
  const cinc = scoreOutOfFold(
    await measureOutOfFold(listNormalCincRecordings(dataDirectory), networks),
  );
  printFigures('CinC 2016 normals called murmurs', estimateBySource(cinc, isCalledMurmur));
  printFigures('CinC 2016 normals called unreadable', estimateBySource(cinc, isUnreadable));

  const constructedDirectory = join(dataDirectory, 'constructed');
  if (!existsSync(constructedDirectory)) {
    console.log('For the canine, noise and level figures, first run write_evaluation_sets.py.');
    return;
  }
  const constructedRecordings = listConstructedRecordings(constructedDirectory, circorRecordings);
  const constructed = scoreOutOfFold(await measureOutOfFold(constructedRecordings, networks));
  const canine = constructed.filter(({ kind }) => kind === 'canine');
  printFigures('CirCor reshaped to canine timing', getRecordingFigures(canine));
  printFigures('Constructed murmurs', getSweepFigures(constructed));
  printFigures('Real murmurs under steady noise', getMaskingFigures(constructed));
  printFigures('No heartbeat, called unreadable', getNoiseFigures(constructed));
  const rhythmic = constructed.filter(({ kind }) => kind === 'rhythmic');
  printFigures('Synthetic rhythms, called unreadable', estimateBySource(rhythmic, isUnreadable));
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
