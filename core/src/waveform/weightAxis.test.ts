import { getWeightDomain } from './weightAxis';

describe('getWeightDomain', () => {
  it('returns a non-empty domain for equal weights', () => {
    expect(getWeightDomain([10, 10])).toEqual([9.25, 10.75]);
  });

  it('extends beyond weights that differ widely', () => {
    expect(getWeightDomain([10, 30])).toEqual([7, 33]);
  });
});
