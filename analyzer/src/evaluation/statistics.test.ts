import {
  estimateGroupedProportion,
  estimateProportion,
  getAuc,
  getCalibrationError,
  getSpecificityAtSensitivity,
} from './statistics';

function createPredictions(positiveScores, negativeScores) {
  return [
    ...positiveScores.map((score) => ({ score, isPositive: true })),
    ...negativeScores.map((score) => ({ score, isPositive: false })),
  ];
}

describe('getAuc', () => {
  it('returns the fraction of pairs in the right order', () => {
    expect(getAuc(createPredictions([10, 2], [1, 3]))).toBe(0.75);
  });

  it('counts a tie as half', () => {
    expect(getAuc(createPredictions([0, 1], [0, 0]))).toBe(0.75);
  });

  it('returns NaN when one class is missing', () => {
    expect(getAuc(createPredictions([1], []))).toBeNaN();
  });
});

describe('getSpecificityAtSensitivity', () => {
  it('uses the highest threshold that reaches the sensitivity', () => {
    const predictions = createPredictions([1, 3, 5, 7], [0, 2, 3, 4]);

    expect(getSpecificityAtSensitivity(predictions, 0.7)).toBe(0.5);
  });
});

describe('getCalibrationError', () => {
  it('returns 0 when three in four predictions of 0.75 are right', () => {
    expect(getCalibrationError(createPredictions([0.75, 0.75, 0.75], [0.75]))).toBe(0);
  });

  it('does not let errors in different bins cancel', () => {
    expect(getCalibrationError(createPredictions([0], [1]))).toBe(1);
  });
});

describe('estimateProportion', () => {
  it('returns the Wilson interval', () => {
    const estimate = estimateProportion([...Array(8).fill(true), false, false]);

    expect(estimate).toEqual({
      value: 0.8,
      low: expect.closeTo(0.49, 3),
      high: expect.closeTo(0.943, 3),
      count: 10,
    });
  });
});

describe('estimateGroupedProportion', () => {
  it('widens the interval when the flags of a group agree', () => {
    const groups = Array.from({ length: 10 }, (_, index) => Array(10).fill(index < 5));

    expect(estimateGroupedProportion(groups).low).toBeLessThan(0.3);
  });

  it('keeps a width when every flag is true', () => {
    expect(estimateGroupedProportion([[true], [true]]).low).toBeLessThan(0.5);
  });
});
