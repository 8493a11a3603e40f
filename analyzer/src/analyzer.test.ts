import { analysisResponseSchema } from '@thrum/core/api';
import { concatenateSamples, encodeWav, getPeak } from '@thrum/core/audio';
import { analysisInputsSchema } from '@thrum/core/records';
import { createSeededRandom } from '@thrum/core/testing';
import { createTone } from '../../core/src/testing/signals';
import { listHeartbeatBeats, synthesizeHeartbeat } from '../../dev/src/heartbeat';
import { createBandNoise } from '../../dev/src/heartbeat/bandNoise';
import { loadAnalyzer } from './analyzer';

const SAMPLE_RATE_HZ = 4000;
const DURATION_SEC = 10;

const analyzer = await loadAnalyzer();

function createSamples(preset, options = {}) {
  return synthesizeHeartbeat({ preset, durationSec: DURATION_SEC, ...options }).samples;
}

function analyzeSamples(samples, { sampleRateHz = SAMPLE_RATE_HZ, ...inputs } = {}) {
  return analyzer.analyzeAudio(
    encodeWav({ samples, sampleRateHz }),
    analysisInputsSchema.parse({ site: 'mitral', ...inputs }),
  );
}

/** Adds 100–300 Hz noise whose peak amplitude is getAmplitude(timeSec). S1 peaks at 0.065. */
function addNoise(samples, getAmplitude) {
  const getNoise = createBandNoise(createSeededRandom(7), 100, 300);
  return samples.map((sample, index) => sample + getNoise() * getAmplitude(index / SAMPLE_RATE_HZ));
}

/** Adds a murmur of getAmplitude(timeSec, beat) to the normal preset, for the nearest beat. */
function createMurmur(getAmplitude) {
  const beats = listHeartbeatBeats({ preset: 'normal', durationSec: DURATION_SEC + 1 });
  return addNoise(createSamples('normal'), (timeSec) =>
    getAmplitude(
      timeSec,
      beats.find((beat) => timeSec < beat.s2StartSec + 0.28),
    ),
  );
}

/** Returns exactly periodic pairs of damped tones: one at 60 Hz, then a quieter one. */
function createTonePairs({ periodSec, secondDelaySec, secondPitchHz }) {
  const getTone = (elapsedSec, pitchHz) =>
    elapsedSec < 0
      ? 0
      : Math.sin(2 * Math.PI * pitchHz * elapsedSec) * Math.exp(-elapsedSec / 0.02);
  const samples = createSamples('silence').map((_, index) => {
    const elapsedSec = (index / SAMPLE_RATE_HZ) % periodSec;
    return (
      0.5 * getTone(elapsedSec, 60) + 0.3 * getTone(elapsedSec - secondDelaySec, secondPitchHz)
    );
  });
  return addNoise(samples, () => 0.004);
}

describe('grades', () => {
  it.each([
    ['normal', [0]],
    ['soft', [1, 2]],
    ['moderate', [3]],
    ['loud', [4]],
  ])('grades the %s preset as one of %j', async (preset, expectedGrades) => {
    const response = analysisResponseSchema.parse(await analyzeSamples(createSamples(preset)));

    expect(expectedGrades).toContain(response.levineGrade);
  });

  it.each([50, 180, 250])('grades the moderate preset as 3 at %i bpm', async (heartRateBpm) => {
    const response = await analyzeSamples(createSamples('moderate', { heartRateBpm }));

    expect(response.levineGrade).toBe(3);
  });

  it('never lowers the grade as a murmur rises until it masks S1 and S2', async () => {
    const grades = [];
    for (const amplitude of [0, 0.003, 0.005, 0.012, 0.03, 0.06, 0.2, 0.6]) {
      const samples = createMurmur((timeSec, beat) =>
        timeSec > beat.s1StartSec + 0.02 && timeSec < beat.s2EndSec ? amplitude : 0,
      );
      grades.push((await analyzeSamples(samples)).levineGrade);
    }

    expect(grades.join()).toMatch(/^(0,)+(1,)+(2,)+(3,)+(4,)+4$/);
  });

  it('detects a continuous murmur that peaks at S2', async () => {
    const samples = createMurmur(
      (timeSec, beat) => 0.05 * (1 - 2.6 * Math.abs(timeSec - beat.s2StartSec)),
    );

    expect(await analyzeSamples(samples)).toMatchObject({ murmurTiming: 'continuous' });
  });

  it('detects a murmur that starts with S1 and ends early in systole', async () => {
    const samples = createMurmur((timeSec, { s1StartSec }) =>
      timeSec > s1StartSec && timeSec < s1StartSec + 0.13 ? 0.03 : 0,
    );

    expect(await analyzeSamples(samples)).toMatchObject({ murmurTiming: 'systolic' });
  });

  it('reports a murmur that fades after S2 as diastolic', async () => {
    const samples = createMurmur((timeSec, { s2StartSec }) =>
      timeSec > s2StartSec + 0.03 ? 0.1 * (s2StartSec + 0.28 - timeSec) : 0,
    );

    expect(await analyzeSamples(samples)).toMatchObject({ murmurTiming: 'diastolic' });
  });

  it('grades a murmur that fills only the second half of the recording', async () => {
    const samples = concatenateSamples([createSamples('normal'), createSamples('loud')]);

    expect(await analyzeSamples(samples)).toMatchObject({ levineGrade: 4 });
  });

  it.each([
    ['soft', 3.3, [1, 2]],
    ['loud', 0, [4]],
    ['loud', 3.3, [4]],
    ['loud', 6.1, [4]],
    ['loud', 10, [4]],
  ])(
    'grades a %s murmur that lasts 5 s of 15 s from %d s as one of %j',
    async (preset, startSec, expectedGrades) => {
      const samples = createSamples('normal', { durationSec: 15 });
      samples.set(createSamples(preset, { durationSec: 5 }), startSec * SAMPLE_RATE_HZ);

      expect(expectedGrades).toContain((await analyzeSamples(samples)).levineGrade);
    },
  );

  it('keeps a soft murmur soft when a noise gate attenuates diastole', async () => {
    const beats = listHeartbeatBeats({ preset: 'soft', durationSec: DURATION_SEC + 1 });
    const isDiastole = (timeSec) =>
      !beats.some(({ s1StartSec, s2EndSec }) => timeSec >= s1StartSec && timeSec <= s2EndSec);
    const samples = createSamples('soft').map((sample, index) =>
      isDiastole(index / SAMPLE_RATE_HZ) ? 0.1 * sample : sample,
    );

    expect(await analyzeSamples(samples)).toMatchObject({ levineGrade: 2 });
  });

  it('does not take panting for a murmur', async () => {
    const samples = addNoise(
      createSamples('normal'),
      (timeSec) => 0.015 * Math.sin(Math.PI * 5.8 * timeSec) ** 2,
    );

    expect(await analyzeSamples(samples)).toMatchObject({ levineGrade: 0 });
  });

  it('leaves a stretch of loud noise out of the grade and the rate', async () => {
    const samples = addNoise(createSamples('normal'), (timeSec) =>
      timeSec > 4 && timeSec < 6.5 ? 0.6 : 0,
    );

    expect(await analyzeSamples(samples)).toMatchObject({
      levineGrade: 0,
      heartRateBpm: expect.closeTo(110, -1),
    });
  });
});

describe('confidence', () => {
  const addPanting = (samples) =>
    addNoise(samples, (timeSec) => 0.08 * Math.sin(Math.PI * 5.8 * timeSec) ** 2);

  it.each(['normal', 'soft', 'moderate', 'loud'])('is high for the %s preset', async (preset) => {
    const response = await analyzeSamples(createSamples(preset));

    expect(response.confidence).toBeGreaterThanOrEqual(0.6);
  });

  it('is low, because of breathing, when panting masks a soft murmur', async () => {
    const response = await analyzeSamples(addPanting(createSamples('soft')));

    expect(response.lowConfidenceReason).toBe('breathing');
  });
});

describe.each([
  ['normal', 0],
  ['soft', 2],
  ['loud', 4],
])('the grade of the %s preset', (preset, levineGrade) => {
  const samples = createSamples(preset);
  const expected = { levineGrade };

  it.each([0.02, 1])('is the same at a peak of %d', async (peak) => {
    const gain = peak / getPeak(samples);

    expect(await analyzeSamples(samples.map((sample) => sample * gain))).toMatchObject(expected);
  });

  it('is the same with a DC offset', async () => {
    expect(await analyzeSamples(samples.map((sample) => sample + 0.4))).toMatchObject(expected);
  });

  it.each([2000, 44_100, 96_000])('is the same at %i Hz', async (sampleRateHz) => {
    const resampled = createSamples(preset, { sampleRateHz });

    expect(await analyzeSamples(resampled, { sampleRateHz })).toMatchObject(expected);
  });
});

describe('beats', () => {
  it.each([42, 70, 160, 220, 255])('measures %i bpm within 5 percent', async (heartRateBpm) => {
    const response = await analyzeSamples(createSamples('normal', { heartRateBpm }));

    expect(Math.abs(response.heartRateBpm / heartRateBpm - 1)).toBeLessThan(0.05);
  });

  it('measures a heart with an exactly fixed rate', async () => {
    const samples = createTonePairs({ periodSec: 0.6, secondDelaySec: 0.2, secondPitchHz: 90 });

    expect(await analyzeSamples(samples)).toMatchObject({ levineGrade: 0, heartRateBpm: 100 });
  });

  it('locates every S1 and S2 within 50 ms', async () => {
    const expectedBeats = listHeartbeatBeats({ preset: 'soft', durationSec: DURATION_SEC });

    const { beats } = await analyzeSamples(createSamples('soft'));

    expect(beats.slice(0, expectedBeats.length)).toMatchObject(
      expectedBeats.map(({ s1StartSec, s2StartSec }) => ({
        s1StartSec: expect.closeTo(s1StartSec, 1),
        s2StartSec: expect.closeTo(s2StartSec, 1),
      })),
    );
  });
});

describe('unreadable audio', () => {
  const silence = createSamples('silence');

  it('reports silence as such', async () => {
    expect(await analyzeSamples(silence, { noiseCancel: true })).toEqual({
      status: 'unreadable',
      unreadableReason: 'silence',
    });
  });

  it.each([
    [
      'footsteps',
      addNoise(
        silence,
        (timeSec) =>
          0.002 + (0.3 + 0.1 * Math.sin(3 * timeSec)) * Math.exp(-(timeSec % 0.62) / 0.07),
      ),
    ],
    ['noise', createSamples('noise')],
    ['mains hum', createTone(50, { durationSec: DURATION_SEC })],
    ['panting', addNoise(silence, (timeSec) => 0.2 * Math.sin(Math.PI * 5.5 * timeSec) ** 2)],
    [
      'an accented metronome',
      createTonePairs({ periodSec: 0.5, secondDelaySec: 0.25, secondPitchHz: 90 }),
    ],
    [
      'evenly spaced noise bursts',
      addNoise(silence, (timeSec) => (timeSec % 0.6 < 0.3 ? 0.3 : 0.003)),
    ],
    [
      '3 s of beats and 12 s of zeros',
      createSamples('loud', { durationSec: 15 }).fill(0, 3 * SAMPLE_RATE_HZ),
    ],
  ])('reports %s as unreadable, also after noise reduction', async (_, samples) => {
    const response = await analyzeSamples(samples, { noiseCancel: true });

    expect(response.status).toBe('unreadable');
  });
});

describe('the second attempt after noise reduction', () => {
  const harmonics = [50, 100, 150, 200].map((frequencyHz) =>
    createTone(frequencyHz, { durationSec: DURATION_SEC, amplitude: 0.2 }),
  );
  const samplesWithHum = createSamples('loud').map((sample, index) =>
    harmonics.reduce((total, harmonic) => total + harmonic[index], sample),
  );

  it('is not made without noiseCancel', async () => {
    expect(await analyzeSamples(samplesWithHum)).toMatchObject({ status: 'unreadable' });
  });

  it('grades a murmur under loud hum, with low confidence', async () => {
    const response = await analyzeSamples(samplesWithHum, { noiseCancel: true });

    expect(response).toMatchObject({ murmurPresent: true, heartRateBpm: expect.closeTo(110, -1) });
    expect(response.confidence).toBeLessThan(0.6);
  });

  it('does not change the result of a readable recording', async () => {
    const samples = createSamples('soft');

    expect(await analyzeSamples(samples, { noiseCancel: true })).toEqual(
      await analyzeSamples(samples),
    );
  });

  it.each([2, 3, 4, 5, 6, 7])('finds no beats in steady noise with seed %i', async (seed) => {
    const response = await analyzeSamples(createSamples('noise', { seed }), { noiseCancel: true });

    expect(response.status).toBe('unreadable');
  });
});

describe('limits', () => {
  it.each([5, 120])('analyzes %i s', async (durationSec) => {
    const response = await analyzeSamples(createSamples('loud', { durationSec }));

    expect(analysisResponseSchema.parse(response)).toMatchObject({ levineGrade: 4 });
  });

  it('rejects audio under 5 s, naming its duration', async () => {
    await expect(
      analyzeSamples(createSamples('loud', { durationSec: 4.99 })),
    ).rejects.toMatchObject({
      name: 'AudioInputError',
      message: expect.stringContaining('4.9 seconds'),
    });
  });
});
