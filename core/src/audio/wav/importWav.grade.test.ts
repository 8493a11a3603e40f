import { loadAnalyzer } from '../../../../analyzer/src';
import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { createAnalysisInputsFixture } from '../../testing';
import { createWaveFile } from '../../testing/createWaveFile';
import { getPeak, STORED_SAMPLE_RATE_HZ } from '../samples';
import { encodeWav } from './encodeWav';
import { importWav } from './importWav';

const SAMPLE_RATE_HZ = 8000;

const analyzer = await loadAnalyzer();

function createWavBytes(channels, bitDepth) {
  const file = createWaveFile(channels, bitDepth === 'µ-law' ? '16' : bitDepth, SAMPLE_RATE_HZ);
  if (bitDepth === 'µ-law') file.toMuLaw();
  return file.toBuffer();
}

async function analyzeGrade(bytes) {
  return (await analyzer.analyzeAudio(bytes, createAnalysisInputsFixture())).levineGrade;
}

/** Returns the grade of bytes as the API and the command read them, then as the app stores them. */
async function analyzeBothPaths(bytes) {
  const { samples } = await importWav(bytes, () => {});
  const storedBytes = encodeWav({ samples, sampleRateHz: STORED_SAMPLE_RATE_HZ });
  return [await analyzeGrade(bytes), await analyzeGrade(storedBytes)];
}

describe.each(['normal', 'moderate'])('the grade of the %s preset', (preset) => {
  const { samples } = synthesizeHeartbeat({ preset, durationSec: 6, sampleRateHz: SAMPLE_RATE_HZ });
  const scale = 0.5 / getPeak(samples);
  const signal = samples.map((sample) => sample * scale);
  let expectedGrade;

  beforeAll(async () => {
    expectedGrade = await analyzeGrade(createWavBytes([signal], '16'));
  });

  it.each([
    ['24-bit samples', 0, [signal], '24'],
    ['32-bit samples', 0, [signal], '32'],
    ['float samples', 0, [signal], '32f'],
    ['a silent channel', 0, [signal.map(() => 0), signal], '16'],
    ['an inverted channel', 0, [signal.map((sample) => -sample), signal], '16'],
    ['a DC offset', 0, [signal.map((sample) => sample + 0.3)], '16'],
    ['8-bit samples', 1, [signal], '8'],
    ['µ-law samples', 1, [signal], 'µ-law'],
  ])('with %s is within %i of the clean file', async (_case, tolerance, channels, bitDepth) => {
    const grades = await analyzeBothPaths(createWavBytes(channels, bitDepth));

    for (const grade of grades) {
      expect(Math.abs(grade - expectedGrade)).toBeLessThanOrEqual(tolerance);
    }
  });
});
