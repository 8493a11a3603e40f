import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeWavAtRate, readWavHeader, STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import type { TimeSpan } from '@thrum/core/waveform';
import { median, sum } from 'simple-statistics';
import { readAnnotatedCycles } from '../evaluation/annotatedCycles';
import { constructCanineClip } from '../evaluation/canineClips';
import { CANINE_RHYTHM_NAMES } from '../evaluation/canineRhythms';
import {
  getTimeToHeartbeatSec,
  listLiveHeartRates,
  scoreLiveWindows,
} from '../evaluation/liveHeartRate';
import { parsePathArgument, runCommand } from './commandLine';

const USAGE = `Usage: npm run evaluate-live -- DATA_DIRECTORY

Measures the live heart rate on DATA_DIRECTORY/circor, on its beats spliced to canine rhythms, and
on DATA_DIRECTORY/noise/environment.`;
const NOISE_DURATION_SEC = 15;

interface AnnotatedClip {
  samples: Float32Array;
  cycles: TimeSpan[];
}

function listWavPaths(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.wav'))
    .map((fileName) => join(directory, fileName));
}

function readSamples(wavPath: string): Float32Array {
  return decodeWavAtRate(readWavHeader(readFileSync(wavPath)), STORED_SAMPLE_RATE_HZ);
}

function formatShare(flags: boolean[]): string {
  return `${((100 * sum(flags.map(Number))) / flags.length).toFixed(1)}% of ${flags.length}`;
}

function printClipMetrics(
  title: string,
  wavPaths: string[],
  loadClip: (wavPath: string, index: number) => AnnotatedClip | null,
): void {
  const results = wavPaths.flatMap((wavPath, index) => {
    const clip = loadClip(wavPath, index);
    if (clip === null) {
      return [];
    }
    const heartRates = listLiveHeartRates(clip.samples);
    const foundSec = getTimeToHeartbeatSec(heartRates);
    return { foundSec, windows: scoreLiveWindows(heartRates, clip.cycles) };
  });
  const windows = results.flatMap((result) => result.windows);
  const acceptedWindows = windows.filter(({ isAccepted }) => isAccepted);
  const foundTimesSec = results.map(({ foundSec }) => foundSec);
  console.log(`${title}
  Windows accepted: ${formatShare(windows.map(({ isAccepted }) => isAccepted))}
  Accepted windows within 10%: ${formatShare(acceptedWindows.map((window) => window.isWithin10Percent))}
  Seconds in which the heartbeat was lost: ${formatShare(windows.map(({ isLost }) => isLost))}
  Found within 5 s: ${formatShare(foundTimesSec.map((timeSec) => timeSec <= 5))}, median ${median(foundTimesSec).toFixed(1)} s`);
}

function isNoiseAccepted(wavPath: string): boolean {
  const clip = readSamples(wavPath);
  const samples = new Float32Array(NOISE_DURATION_SEC * STORED_SAMPLE_RATE_HZ).map(
    (_, index) => clip[index % clip.length],
  );
  return listLiveHeartRates(samples).some((heartRateBpm) => heartRateBpm !== null);
}

await runCommand(USAGE, async () => {
  const dataDirectory = parsePathArgument(USAGE);
  const circorPaths = listWavPaths(join(dataDirectory, 'circor', 'training_data'));
  printClipMetrics('CirCor', circorPaths, (wavPath) => ({
    samples: readSamples(wavPath),
    cycles: readAnnotatedCycles(wavPath),
  }));
  CANINE_RHYTHM_NAMES.forEach((rhythm, rhythmIndex) => {
    const wavPaths = circorPaths.filter(
      (_, index) => index % CANINE_RHYTHM_NAMES.length === rhythmIndex,
    );
    printClipMetrics(`Canine timing, ${rhythm}`, wavPaths, (wavPath, seed) =>
      constructCanineClip(wavPath, rhythm, seed, STORED_SAMPLE_RATE_HZ),
    );
  });
  const noisePaths = listWavPaths(join(dataDirectory, 'noise', 'environment'));
  console.log(`Noise clips accepted at any time: ${formatShare(noisePaths.map(isNoiseAccepted))}`);
});
