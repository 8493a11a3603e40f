import { getMaskingFigures, getSweepFigures } from './robustnessFigures';

describe('getMaskingFigures', () => {
  it('counts only a confident grade 0 as absent with no warning', () => {
    const results = [
      { grade: 0, confidence: 0.9 },
      { grade: 0, confidence: 0.59 },
      { grade: 2, confidence: 0.9 },
      null,
    ];

    const figures = getMaskingFigures(
      results.map((result) => ({ kind: 'masked', subjectId: 'a', result })),
    );

    expect(figures['Called absent with no warning'].value).toBe(0.25);
  });
});

describe('getSweepFigures', () => {
  function createSweep(subjectId, grades) {
    return grades.map((grade, index) => ({
      kind: 'systolic',
      subjectId,
      levelDb: 6 * (index - 1),
      result: { grade },
    }));
  }
  const figures = getSweepFigures([...createSweep('a', [1, 3, 4]), ...createSweep('b', [1, 3, 2])]);

  it('counts the sweeps whose grade never falls', () => {
    expect(figures['Level sweeps whose grade never falls'].value).toBe(0.5);
  });

  it('expects grade 3 or more only from 0 dB upwards', () => {
    expect(figures['Murmurs at or over S1 and S2 graded 3 or more'].value).toBe(0.75);
  });
});
