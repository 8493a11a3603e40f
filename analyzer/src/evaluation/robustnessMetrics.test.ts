import { getDegradationMetrics, getManikinMetrics, getSweepMetrics } from './robustnessMetrics';

describe('getDegradationMetrics', () => {
  /** Returns a murmur that was given originalGrade, and its copy under panting with result. */
  function createPair(source, originalGrade, result) {
    const labels = { source, subjectId: source, hasMurmur: true };
    return [
      { ...labels, kind: 'circor', result: { grade: originalGrade } },
      { ...labels, kind: 'panting', result },
    ];
  }
  const metrics = getDegradationMetrics(
    [
      ...createPair('a', 3, { grade: 2, confidence: 0.6 }),
      ...createPair('b', 2, { grade: 0, confidence: 0.595 }),
      ...createPair('c', 2, { grade: 1, confidence: 0.9 }),
      ...createPair('d', 2, null),
      ...createPair('missed before panting', 0, { grade: 0, confidence: 0.9 }),
    ],
    'panting',
  );

  it('counts only a lower class with no warning', () => {
    expect(metrics['Detected murmurs confidently put in a lower class'].value).toBe(0.25);
  });

  it('counts an unreadable murmur as no longer detected', () => {
    expect(metrics['Detected murmurs still detected'].value).toBe(0.5);
  });
});

describe('getManikinMetrics', () => {
  it('counts an unreadable normal recording as neither right nor confidently wrong', () => {
    const metrics = getManikinMetrics([{ subjectId: 'a', hasMurmur: false, result: null }]);

    expect(metrics).toMatchObject({ Right: { value: 0 }, 'Confidently wrong': { value: 0 } });
  });
});

describe('getSweepMetrics', () => {
  function createSweep(subjectId, grades) {
    return grades.map((grade, index) => ({
      kind: 'systolic',
      subjectId,
      levelDb: 6 * (index - 1),
      result: { grade },
    }));
  }
  const metrics = getSweepMetrics([...createSweep('a', [1, 3, 4]), ...createSweep('b', [1, 3, 2])]);

  it('counts the sweeps whose grade never falls', () => {
    expect(metrics['Level sweeps whose grade never falls'].value).toBe(0.5);
  });

  it('expects grade 3 or more only from 0 dB upwards', () => {
    expect(metrics['Murmurs at or over S1 and S2 graded 3 or more'].value).toBe(0.75);
  });
});
