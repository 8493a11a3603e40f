import { listHeartbeatBeats, synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { createNoise, createTone, measureErrorDb, measureLevelDb } from '../../testing/signals';
import { createBandPassFilter } from '../filters';
import { concatenateSamples, getRms } from '../samples';
import { cancelNoise } from './cancelNoise';

const DURATION_SEC = 10;
const SAMPLE_COUNT = DURATION_SEC * 4000;
const ADAPTATION_SEC = 1;

function createBandNoise(lowCutoffHz, highCutoffHz) {
  return createBandPassFilter(lowCutoffHz, highCutoffHz).processChunk(createNoise(SAMPLE_COUNT));
}

const NOISES = {
  'white noise': createNoise(SAMPLE_COUNT),
  '50 Hz hum': createTone(50, { durationSec: DURATION_SEC }),
  '60 Hz hum': createTone(60, { durationSec: DURATION_SEC }),
  '49.9 Hz hum with harmonics': createTone(49.9, { durationSec: DURATION_SEC }).map(
    (sample) => sample ** 5,
  ),
};

function sliceSpans(samples, spans) {
  return concatenateSamples(
    spans.map(([startSec, endSec]) => samples.subarray(startSec * 4000, endSec * 4000)),
  );
}

/** Mixes noise into a heartbeat at an SNR of 10 dB and cancels it. */
function measureCancellation(noise, preset, heartRateBpm) {
  const options = { preset, heartRateBpm, durationSec: DURATION_SEC, seed: 3 };
  const cleanSamples = synthesizeHeartbeat(options).samples;
  const noiseScale = getRms(cleanSamples) / getRms(noise) / Math.sqrt(10);
  const input = cleanSamples.map((sample, index) => sample + noiseScale * noise[index]);
  const output = cancelNoise(input, 4000);

  const beats = listHeartbeatBeats(options).filter((beat) => beat.s1StartSec > ADAPTATION_SEC);
  const systoles = beats.map((beat) => [beat.s1EndSec, beat.s2StartSec]);
  const diastoles = beats.slice(1).map((beat, index) => [beats[index].s2EndSec, beat.s1StartSec]);
  // The heartbeat has its own background noise, so the murmur is systole's excess over diastole.
  const getMurmurPower = (samples) =>
    getRms(sliceSpans(samples, systoles)) ** 2 - getRms(sliceSpans(samples, diastoles)) ** 2;
  return {
    noiseChangeDb: measureLevelDb(sliceSpans(output, diastoles), sliceSpans(input, diastoles)),
    systoleChangeDb: measureLevelDb(
      sliceSpans(output, systoles),
      sliceSpans(cleanSamples, systoles),
    ),
    murmurChangeDb: 10 * Math.log10(getMurmurPower(output) / getMurmurPower(cleanSamples)),
  };
}

describe('cancelNoise', () => {
  describe.each(Object.keys(NOISES))('with %s', (noiseName) => {
    const noise = NOISES[noiseName];
    // Without hiss, the heartbeat's own background stays in diastole: it lies in the murmur band.
    const maxChangeDb = noiseName === 'white noise' ? -10 : -4;

    it.each([
      ['soft', 110],
      ['moderate', 70],
      ['moderate', 200],
      ['loud', 140],
    ])(
      'attenuates diastole, and a %s murmur at %i bpm by at most 1.5 dB',
      (preset, heartRateBpm) => {
        const { noiseChangeDb, murmurChangeDb } = measureCancellation(noise, preset, heartRateBpm);

        expect(noiseChangeDb).toBeLessThan(maxChangeDb);
        expect(Math.abs(murmurChangeDb)).toBeLessThan(1.5);
      },
    );

    it('attenuates the noise alone by 10 dB', () => {
      const output = cancelNoise(noise, 4000).subarray(ADAPTATION_SEC * 4000);

      expect(measureLevelDb(output, noise)).toBeLessThan(-10);
    });

    it('adds no sound to a normal systole', () => {
      expect(measureCancellation(noise, 'normal', 110).systoleChangeDb).toBeLessThan(0.5);
    });
  });

  describe.each([
    [50, 200],
    [100, 400],
    [200, 600],
  ])('with a continuous murmur at %i–%i Hz', (lowCutoffHz, highCutoffHz) => {
    it.each([0, 6, 15])('lowers its diastole by under 3 dB when it swells by %i dB', (swellDb) => {
      const options = { preset: 'normal', heartRateBpm: 100, durationSec: DURATION_SEC };
      const beats = listHeartbeatBeats(options);
      const murmur = createBandNoise(lowCutoffHz, highCutoffHz);
      const input = synthesizeHeartbeat(options).samples.map((sample, index) => {
        const distanceSec = Math.min(
          ...beats.map((beat) => Math.abs(index / 4000 - beat.s2StartSec)),
        );
        const breathGain = 10 ** ((swellDb / 20) * Math.max(0, 1 - distanceSec / 0.3));
        return sample + 0.04 * breathGain * murmur[index];
      });
      const diastoles = beats
        .slice(2)
        .map((beat, index) => [beats[index + 1].s2EndSec, beat.s1StartSec]);

      const output = cancelNoise(input, 4000);

      expect(
        measureLevelDb(sliceSpans(output, diastoles), sliceSpans(input, diastoles)),
      ).toBeGreaterThan(-3);
    });
  });

  it.each([50, 60])(
    'adds no echo of S1 and S2 under %i Hz hum that is louder than them',
    (frequencyHz) => {
      const cleanSamples = synthesizeHeartbeat({
        preset: 'normal',
        durationSec: DURATION_SEC,
      }).samples;
      const hum = createTone(frequencyHz, { durationSec: DURATION_SEC, amplitude: 0.2 });
      const adaptedSpans = [[4, DURATION_SEC]];

      const output = cancelNoise(
        cleanSamples.map((sample, index) => sample + hum[index]),
        4000,
      );

      expect(
        measureErrorDb(sliceSpans(output, adaptedSpans), sliceSpans(cleanSamples, adaptedSpans)),
      ).toBeLessThan(-13);
    },
  );

  it.each([2000, 4000])('reconstructs noise-free sounds at %i Hz', (sampleRateHz) => {
    const burst = createTone(200, { durationSec: 0.2, sampleRateHz });
    const pause = new Float32Array(0.3 * sampleRateHz);
    const samples = concatenateSamples(new Array(6).fill([burst, pause]).flat());

    expect(measureErrorDb(cancelNoise(samples, sampleRateHz), samples)).toBeLessThan(-100);
  });

  it('leaves digital silence silent', () => {
    expect(getRms(cancelNoise(new Float32Array(8000), 4000))).toBe(0);
  });

  it('does not modify its input', () => {
    const samples = createNoise(4000);

    cancelNoise(samples, 4000);

    expect(samples).toEqual(createNoise(4000));
  });
});
