import { getMurmurSpans } from './murmurSpans';

const BEATS = [0, 1].map((startSec) => ({
  s1StartSec: startSec,
  s1EndSec: startSec + 0.125,
  s2StartSec: startSec + 0.25,
  s2EndSec: startSec + 0.375,
}));

describe('getMurmurSpans', () => {
  it.each([
    ['systolic', [0.125, 1.125]],
    ['diastolic', [0.375]],
    ['continuous', [0.125, 0.375, 1.125]],
  ])('starts the spans of a %s murmur at %j', (murmurTiming, expectedStartsSec) => {
    const spans = getMurmurSpans(BEATS, murmurTiming);

    expect(spans.map(({ startSec }) => startSec)).toEqual(expectedStartsSec);
  });
});
