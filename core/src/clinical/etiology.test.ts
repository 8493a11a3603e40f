import { createAnalysisInputsFixture } from '../testing';
import { estimateEtiology } from './etiology';

describe('estimateEtiology', () => {
  it.each([
    [0, null, 'mitral', 9, 'unknown'],
    [2, 'continuous', 'pulmonic', 0.3, 'congenital_shunt'],
    [4, 'continuous', 'mitral', 9, 'congenital_shunt'],
    [2, 'systolic', 'pulmonic', 0.9, 'flow_innocent'],
    [1, 'systolic', 'aortic', 0.3, 'flow_innocent'],
    [2, 'systolic', 'aortic', 1, 'unknown'],
    [2, 'systolic', 'aortic', null, 'unknown'],
    [3, 'systolic', 'aortic', 0.3, 'other'],
    [3, 'systolic', 'tricuspid', 1.9, 'congenital_shunt'],
    [3, 'systolic', 'tricuspid', 2, 'tricuspid_regurgitation'],
    [3, 'systolic', 'tricuspid', null, 'tricuspid_regurgitation'],
    [2, 'systolic', 'tricuspid', 0.5, 'tricuspid_regurgitation'],
    [1, 'systolic', 'mitral', 9, 'mitral_regurgitation'],
  ])('maps grade %d, %s, %s site, age %s to %s', (grade, timing, site, ageYears, expected) => {
    const inputs = createAnalysisInputsFixture({ site, ageYears });

    expect(estimateEtiology({ grade, timing }, inputs).etiology).toBe(expected);
  });
});
