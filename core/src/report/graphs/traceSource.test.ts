import { createContentFixture } from '../../testing/reports';
import { createTakeTrace } from './traceSource';

describe('createTakeTrace', () => {
  it('marks the murmur relative to the start of the excerpt', () => {
    const beats = [{ s1StartSec: 10.9, s1EndSec: 11, s2StartSec: 11.2, s2EndSec: 11.3 }];
    const take = createContentFixture({ takes: [['mitral', 3, { beats }]] }).assessment.loudestTake;
    const excerpt = { samples: new Float32Array(16_000), sampleRateHz: 4000, startSec: 10 };
    const size = { width: 400, height: 100 };

    const trace = createTakeTrace(take, { [take.id]: excerpt }, { durationSec: 4 }, size);

    expect(trace.murmurBands).toEqual([{ x: 100, width: 20 }]);
  });
});
