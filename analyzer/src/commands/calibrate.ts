import { writeFile } from 'node:fs/promises';
import { CALIBRATION_KINDS, fitCalibration } from '../evaluation/fitCalibration';
import { listFoldRecordings } from '../evaluation/publicData';
import { selectKinds } from '../evaluation/recordings';
import { measureOutOfFold } from '../evaluation/scoring';
import { getModelFilePath, loadNetworks } from '../model';
import { parsePathArgument, runCommand } from './commandLine';

const USAGE = `Usage: npm run calibrate -- DATA_DIRECTORY

Fits the confidence and the thresholds to the public data sets, and overwrites calibration.json.`;

await runCommand(USAGE, async () => {
  const dataDirectory = parsePathArgument(USAGE);
  const recordings = await measureOutOfFold(
    selectKinds(listFoldRecordings(dataDirectory), ...CALIBRATION_KINDS),
    await loadNetworks(),
  );
  const calibrationJson = JSON.stringify(fitCalibration(recordings), null, 2);
  await writeFile(getModelFilePath('calibration.json'), `${calibrationJson}\n`);
});
