import { fitLogisticModel } from './logisticRegression';

describe('fitLogisticModel', () => {
  it('puts the boundary midway between classes that do not overlap', () => {
    const examples = [4, 5, 6, 14, 15, 16].map((score) => ({ score, isPositive: score > 10 }));

    const { slope, intercept } = fitLogisticModel(examples);

    expect(-intercept / slope).toBeCloseTo(10);
  });
});
