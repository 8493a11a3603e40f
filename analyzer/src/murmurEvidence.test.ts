import { selectMurmurEvidence } from './murmurEvidence';

function createSpan(startSec, endSec, atLeastGrade1, overrides = {}) {
  return {
    startSec,
    endSec,
    logits: { atLeastGrade1 },
    measuredLoudnessDb: 0,
    estimatedLoudnessDb: 0,
    heartbeatLogit: 10,
    ...overrides,
  };
}

const CLEAN_INTERVALS = [{ startSec: 0, endSec: 12 }];
const NORMAL_WHOLE = createSpan(0, 12, -3);
const LOUD_STRETCH = createSpan(6, 12, 8, { measuredLoudnessDb: 15, estimatedLoudnessDb: 15 });

describe('selectMurmurEvidence', () => {
  it('reports a murmur that only one stretch holds', () => {
    const output = { whole: NORMAL_WHOLE, stretches: [createSpan(0, 6, -3), LOUD_STRETCH] };

    const evidence = selectMurmurEvidence(output, CLEAN_INTERVALS);

    expect(evidence.murmurSpan).toEqual({ startSec: 6, endSec: 12 });
    expect(evidence.loudnessDb).toBeGreaterThan(12);
  });

  it('keeps the whole recording when a stretch is only slightly stronger', () => {
    const output = { whole: NORMAL_WHOLE, stretches: [createSpan(0, 6, -2.8)] };

    expect(selectMurmurEvidence(output, CLEAN_INTERVALS).logits.atLeastGrade1).toBe(-3);
  });

  it('ignores a stretch that is mostly not clean beats', () => {
    const output = { whole: NORMAL_WHOLE, stretches: [LOUD_STRETCH] };

    expect(selectMurmurEvidence(output, [{ startSec: 0, endSec: 8 }])).toMatchObject({
      logits: { atLeastGrade1: -3 },
      loudnessDb: 0,
    });
  });

  it('discounts a stretch more in a longer recording', () => {
    const [shortLogit, longLogit] = [4, 40].map((normalCount) => {
      const stretches = [LOUD_STRETCH, ...Array(normalCount).fill(createSpan(0, 6, -3))];
      return selectMurmurEvidence({ whole: NORMAL_WHOLE, stretches }, CLEAN_INTERVALS).logits
        .atLeastGrade1;
    });

    expect(longLogit).toBeLessThan(shortLogit);
  });

  it('takes maxPartLogit from a stretch with no clean beats too', () => {
    const output = { whole: NORMAL_WHOLE, stretches: [LOUD_STRETCH] };

    expect(selectMurmurEvidence(output, []).maxPartLogit).toBeGreaterThan(7);
  });

  it('averages the stretches of the strongest half', () => {
    const logits = [-4, -4, -4, -4, -3, 0.5, 1.5];
    const stretches = logits.map((logit, index) => createSpan(index, index + 4.5, logit));

    expect(selectMurmurEvidence({ whole: NORMAL_WHOLE, stretches }, []).maxPartLogit).toBe(0.5);
  });

  it('ignores the measured loudness of a diastolic murmur', () => {
    const logits = { atLeastGrade1: 5, diastolic: 5 };
    const whole = createSpan(0, 12, 5, { logits, measuredLoudnessDb: -5, estimatedLoudnessDb: 10 });

    expect(selectMurmurEvidence({ whole, stretches: [whole] }, []).loudnessDb).toBe(11);
  });

  it.each([
    ['averages a measured loudness and an estimate that agree', 11, 10, 10.5],
    ['raises a loudness that noise lowered', 4, 10, 9],
    ['bounds a loudness that a noise gate raised', 15, 6, 8],
  ])('%s', (_, measuredLoudnessDb, estimatedLoudnessDb, expectedDb) => {
    const whole = createSpan(0, 12, 5, { measuredLoudnessDb, estimatedLoudnessDb });

    expect(selectMurmurEvidence({ whole, stretches: [whole] }, []).loudnessDb).toBe(expectedDb);
  });
});
