import { applyGain } from './gain';
import { getPeak } from './samples';

const RAMP = new Float32Array(2001).map((_, index) => index / 1000 - 1);

describe('applyGain', () => {
  it.each([1, 12, 40])('is linear below the limiter at a gain of %i', (gain) => {
    const samples = RAMP.map((sample) => (0.79 * sample) / gain);

    expect(applyGain(samples, gain)).toEqual(samples.map((sample) => sample * gain));
  });

  it('never exceeds full scale', () => {
    expect(getPeak(applyGain(RAMP, 40))).toBeLessThanOrEqual(1);
  });

  it('enters the limiter with a continuous slope', () => {
    const output = applyGain(RAMP, 2);

    const secondDifferences = output
      .subarray(2)
      .map((sample, index) => sample - 2 * output[index + 1] + output[index]);
    expect(getPeak(secondDifferences)).toBeLessThan(1e-4);
  });

  it.each([0.5, 55, NaN])('rejects a gain of %d', (gain) => {
    expect(() => applyGain(RAMP, gain)).toThrow(`gain must be between 1 and 40, received ${gain}`);
  });
});
