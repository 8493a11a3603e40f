import fc from 'fast-check';
import { createTone } from '../testing/signals';
import { createPeaksTrace, createTrace } from './trace';

const createBeat = (startSec) => ({
  s1StartSec: startSec,
  s1EndSec: startSec + 0.1,
  s2StartSec: startSec + 0.2,
  s2EndSec: startSec + 0.3,
});

const OPTIONS = {
  audio: { samples: createTone(100, { durationSec: 4 }), sampleRateHz: 4000 },
  window: { startSec: 1, endSec: 2 },
  size: { width: 100, height: 40 },
  beats: [0.85, 1.4, 3.6].map(createBeat),
};

const parsePoints = (path) =>
  [...path.matchAll(/[ML](\S+) ([^LZ]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

function getRange(path, axis) {
  const values = parsePoints(path).map((point) => point[axis]);
  return [Math.min(...values), Math.max(...values)];
}

describe('createTrace', () => {
  it('fills size by default', () => {
    const { path } = createTrace(OPTIONS);

    expect(getRange(path, 'x')).toEqual([0, 100]);
    expect(getRange(path, 'y')).toEqual([0, 40]);
  });

  it.each([
    [1, [9.7, 30.3]],
    [0.1, [0, 40]],
  ])('scales to a fullScale of %d within size', (fullScale, expectedRange) => {
    expect(getRange(createTrace({ ...OPTIONS, fullScale }).path, 'y')).toEqual(expectedRange);
  });

  it('draws silence as a line', () => {
    const audio = { samples: new Float32Array(8000), sampleRateHz: 4000 };

    expect(getRange(createTrace({ ...OPTIONS, audio }).path, 'y')).toEqual([19.4, 20.6]);
  });

  it('keeps a one-sample peak at its time in a window that extends past the audio', () => {
    const audio = { samples: new Float32Array(4000).fill(1, 2000, 2001), sampleRateHz: 4000 };

    const { path } = createTrace({ ...OPTIONS, audio, window: { startSec: -1, endSec: 4 } });

    expect(parsePoints(path).find(({ y }) => y === 0).x).toBeCloseTo(30, 0);
  });

  it('marks each systole, cut at the edge of the window', () => {
    const trace = createTrace({ ...OPTIONS, murmurTiming: 'systolic' });

    expect(trace.murmurBands).toEqual([
      { x: 0, width: 5 },
      { x: 50, width: 10 },
    ]);
    expect(getRange(trace.murmurPath, 'x')[1]).toBeCloseTo(60, 0);
    expect(parsePoints(trace.path)).toEqual(expect.arrayContaining(parsePoints(trace.murmurPath)));
  });

  it('marks the diastoles of a continuous murmur, but not a gap in the beats', () => {
    expect(createTrace({ ...OPTIONS, murmurTiming: 'continuous' }).murmurBands).toEqual([
      { x: 0, width: 5 },
      { x: 15, width: 25 },
      { x: 50, width: 10 },
    ]);
  });

  it('marks only the diastoles of a diastolic murmur', () => {
    expect(createTrace({ ...OPTIONS, murmurTiming: 'diastolic' }).murmurBands).toEqual([
      { x: 15, width: 25 },
    ]);
  });

  it('marks no murmur without murmurTiming', () => {
    expect(createTrace(OPTIONS)).toMatchObject({ murmurPath: '', murmurBands: [] });
  });

  it('locates the heart sounds within the window', () => {
    expect(createTrace(OPTIONS).soundMarkers).toEqual([
      { sound: 'S2', x: 10 },
      { sound: 'S1', x: 45 },
      { sound: 'S2', x: 65 },
    ]);
  });

  it('gives only finite coordinates for any input', () => {
    const numberArbitrary = fc.oneof(
      fc.double({ min: -5, max: 50 }),
      fc.integer({ min: -1, max: 9 }),
      fc.constantFrom(NaN, Infinity, -Infinity),
    );
    const createRecord = (...keys) =>
      fc.record(Object.fromEntries(keys.map((key) => [key, numberArbitrary])));
    const traceOptions = fc.record({
      waveformPeaks: fc.array(numberArbitrary),
      waveformStartSec: numberArbitrary,
      window: createRecord('startSec', 'endSec'),
      size: createRecord('width', 'height'),
      beats: fc.array(createRecord('s1StartSec', 's1EndSec', 's2StartSec', 's2EndSec')),
      murmurTiming: fc.constantFrom('systolic', 'continuous'),
      fullScale: fc.option(numberArbitrary, { nil: undefined }),
    });

    fc.assert(
      fc.property(traceOptions, (options) => {
        const audio = { samples: Float32Array.from(options.waveformPeaks), sampleRateHz: 2 };

        const traces = [createTrace({ ...options, audio }), createPeaksTrace(options)];

        expect(JSON.stringify(traces)).not.toMatch(/NaN|Infinity|null/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createPeaksTrace', () => {
  it('mirrors the envelope about the center line', () => {
    const trace = createPeaksTrace({ ...OPTIONS, waveformPeaks: [0, 1, 0], waveformStartSec: 0 });

    expect(trace.path).toBe('M0 19.4L50 0L100 19.4L100 20.6L50 40L0 20.6Z');
  });

  it('offsets the beats by waveformStartSec', () => {
    const { murmurBands } = createPeaksTrace({
      ...OPTIONS,
      waveformPeaks: new Array(125).fill(1),
      waveformStartSec: 3,
      murmurTiming: 'systolic',
    });

    expect(murmurBands).toEqual([{ x: 35, width: 5 }]);
  });
});
