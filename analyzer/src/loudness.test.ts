import { combineLoudnessDb } from './loudness';

describe('combineLoudnessDb', () => {
  it('keeps a measured value that is slightly over the estimate', () => {
    expect(combineLoudnessDb(9, 8)).toBe(9);
  });

  it('lowers a measured value that is far over the estimate', () => {
    expect(combineLoudnessDb(20, 5)).toBe(6.5);
  });

  it('raises a measured value that is under the estimate', () => {
    expect(combineLoudnessDb(2, 15)).toBe(15);
  });
});
