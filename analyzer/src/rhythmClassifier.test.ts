import { createSeededRandom } from '@thrum/core/testing';
import { generateIntervalsSec } from './evaluation/canineRhythms';
import { classifyRhythm, isHeartRateUncertain } from './rhythmClassifier';

function createIntervals(durationsSec, weight = 0.7) {
  let timeSec = 0;
  return durationsSec.map((durationSec) => ({
    startSec: timeSec,
    endSec: (timeSec += durationSec),
    weight,
  }));
}

const repeatPattern = (durationsSec, count) => new Array(count).fill(durationsSec).flat();

function measureShare(canineRhythm, expectedRhythm) {
  const rhythms = Array.from({ length: 200 }, (_, seed) =>
    classifyRhythm(
      createIntervals(generateIntervalsSec(createSeededRandom(seed), canineRhythm, 15)),
    ),
  );
  return rhythms.filter((rhythm) => rhythm === expectedRhythm).length / rhythms.length;
}

describe('classifyRhythm', () => {
  it.each([
    ['a constant interval', [0.5], 'regular'],
    ['a puppy whose intervals differ by one frame', [0.256, 0.272], 'regular'],
    ['a dog that pairs its beats', [0.6, 1.2], 'sinus_arrhythmia'],
    ['runs of fast beats between pauses', [0.4, 0.35, 0.45, 0.9, 1.3], 'sinus_arrhythmia'],
    ['paired beats at 150 bpm', [0.31, 0.49], 'irregular'],
    ['premature beats in a steady rhythm', [0.6, 0.6, 0.6, 0.6, 0.4, 0.8], 'irregular'],
  ])('classifies %s', (_, pattern, expectedRhythm) => {
    expect(classifyRhythm(createIntervals(repeatPattern(pattern, 10)))).toBe(expectedRhythm);
  });

  it('calls 90% of fibrillation-like rhythms irregular', () => {
    expect(measureShare('fibrillation-like', 'irregular')).toBeGreaterThanOrEqual(0.9);
  });

  it.each(['gradual', 'abrupt', 'paired'])(
    'calls at most 1 in 50 of %s sinus arrhythmia irregular',
    (kind) => {
      expect(measureShare(`${kind} sinus arrhythmia`, 'irregular')).toBeLessThanOrEqual(0.02);
    },
  );

  it('does not classify five intervals', () => {
    expect(classifyRhythm(createIntervals(repeatPattern([0.5], 5)))).toBe('undetermined');
  });

  it('does not classify doubtful beats', () => {
    expect(classifyRhythm(createIntervals(repeatPattern([0.2, 0.5], 20), 0.1))).toBe(
      'undetermined',
    );
  });
});

describe('isHeartRateUncertain', () => {
  it.each([
    ['clear irregular beats', [0.22, 0.3, 0.26, 0.33], 0.7, false],
    ['doubtful irregular beats', [0.22, 0.3, 0.26, 0.33], 0.2, true],
    ['irregular beats of which some are missed', [0.22, 0.56, 0.26, 0.6], 0.7, true],
    ['doubtful sinus arrhythmia', [0.6, 1.2], 0.2, false],
  ])('judges %s', (_, pattern, weight, isUncertain) => {
    expect(isHeartRateUncertain(createIntervals(repeatPattern(pattern, 10), weight))).toBe(
      isUncertain,
    );
  });
});
