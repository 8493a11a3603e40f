import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { createNoise, createTone } from '../../testing/signals';
import { concatenateSamples } from '../samples';
import { HeartRateMonitor } from './HeartRateMonitor';

const synthesizeSamples = (preset, durationSec, heartRateBpm) =>
  synthesizeHeartbeat({ preset, durationSec, heartRateBpm }).samples;

/** Returns the monitor's output after each 100 ms of the concatenated parts. */
function listHeartRates(...parts) {
  const samples = concatenateSamples(parts);
  const monitor = new HeartRateMonitor();
  return Array.from({ length: samples.length / 400 }, (_, index) =>
    monitor.addSamples(samples.subarray(400 * index, 400 * (index + 1))),
  );
}

describe('HeartRateMonitor', () => {
  describe.each(['normal', 'soft', 'moderate', 'loud'])('with the %s preset', (preset) => {
    it.each([50, 80, 110, 160, 220])('measures %i bpm within a tenth', (heartRateBpm) => {
      const heartRates = listHeartRates(synthesizeSamples(preset, 10, heartRateBpm));

      expect(Math.abs(heartRates.at(-1) / heartRateBpm - 1)).toBeLessThan(0.1);
    });

    it('finds the heartbeat within 4.5 s of placing the chestpiece, and keeps it', () => {
      const heartRates = listHeartRates(
        synthesizeSamples('noise', 3),
        synthesizeSamples(preset, 20),
      );

      expect(heartRates.slice(75)).not.toContain(null);
    });
  });

  it('counts both beats of a dog that pairs them', () => {
    const beatPair = synthesizeSamples('normal', 1.1, 100);
    const period = concatenateSamples([beatPair, new Float32Array(0.7 * 4000)]);

    const heartRates = listHeartRates(...new Array(6).fill(period));

    expect(Math.abs(heartRates.at(-1) / (120 / 1.8) - 1)).toBeLessThan(0.1);
  });

  it.each([
    ['silence', new Float32Array(40_000)],
    ['loud white noise', createNoise(40_000)],
    ['rumble', synthesizeSamples('noise', 10)],
    ['mains hum', createTone(50, { durationSec: 10 })],
    ['mains hum at 60 Hz', createTone(60, { durationSec: 10 })],
  ])('finds no heartbeat in %s', (_, samples) => {
    expect(new Set(listHeartRates(samples))).toEqual(new Set([null]));
  });

  it.each([
    ['silence', new Float32Array(10_000)],
    ['room noise', synthesizeSamples('noise', 2.5)],
  ])('loses the heartbeat within 2.5 s of lifting the chestpiece into %s', (_, samples) => {
    expect(listHeartRates(synthesizeSamples('normal', 10), samples).at(-1)).toBeNull();
  });

  it('loses the heartbeat when the chestpiece rubs on its way to another site', () => {
    const rubbingNoise = createNoise(2800, 0.1).map((sample) => 4 * sample);

    const heartRates = listHeartRates(
      synthesizeSamples('normal', 10),
      rubbingNoise,
      synthesizeSamples('normal', 1),
    );

    expect(heartRates.at(-1)).toBeNull();
  });
});
