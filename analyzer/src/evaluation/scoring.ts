import type { Calibration } from '../calibration';
import { gradeMurmur } from '../grading';
import { decodeSamples, measureSamples } from '../measurement';
import { selectHeldOutNetwork } from '../model';
import type { Networks } from '../network';
import { readWavFile } from '../readWavFile';
import type { FoldRecording, LabelledRecording, Measured, Scored } from './recordings';

const APP_DEFAULTS = { noiseCancel: true };

/** Rejects, naming every file that could not be analyzed, so that none drops out of a metric. */
export async function measureRecordings<Recording extends LabelledRecording>(
  recordings: Recording[],
  selectNetworks: (recording: Recording) => Networks,
): Promise<Measured<Recording>[]> {
  const measuredRecordings: Measured<Recording>[] = [];
  const errorMessages: string[] = [];
  for (const recording of recordings) {
    try {
      const samples = decodeSamples(await readWavFile(recording.filePath));
      const measurement = await measureSamples(selectNetworks(recording), samples, APP_DEFAULTS);
      measuredRecordings.push({ ...recording, measurement });
    } catch (error) {
      errorMessages.push(`${recording.filePath}: ${(error as Error).message}`);
    }
  }
  if (errorMessages.length > 0) {
    throw new Error(errorMessages.join('\n'));
  }
  return measuredRecordings;
}

export function measureOutOfFold<Recording extends FoldRecording>(
  recordings: Recording[],
  networks: Networks,
): Promise<Measured<Recording>[]> {
  return measureRecordings(recordings, ({ fold }) => selectHeldOutNetwork(networks, fold));
}

export function scoreRecording<Recording>(
  recording: Measured<Recording>,
  calibration: Calibration,
): Scored<Recording> {
  const { measurement } = recording;
  if (measurement.status === 'unreadable') {
    return { ...recording, result: null };
  }
  const grading = gradeMurmur(measurement, calibration, 'none');
  return { ...recording, result: { ...grading, ...measurement } };
}
