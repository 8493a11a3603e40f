import { SampleRingBuffer } from '@/features/recording/SampleRingBuffer';
import { isChestpieceLifted, measureChestContact } from './chestContact';

/** Returns one 100 ms heart sound and the silence up to the next beat, on top of offset. */
function createBeat(intervalSec, offset) {
  return new Float32Array(Math.round(4000 * intervalSec)).map(
    (_, index) => offset + (index < 400 ? 0.1 * Math.sin(index / 5) : 0),
  );
}

function detectLift(referenceIntervalsSec, nextIntervalSec, offset = 0) {
  const buffer = new SampleRingBuffer(24_000);
  for (let index = 0; index < 10; index++) {
    for (const intervalSec of referenceIntervalsSec) {
      buffer.writeSamples(createBeat(intervalSec, offset));
    }
  }
  const contact = measureChestContact(buffer, new Float32Array());
  buffer.writeSamples(createBeat(nextIntervalSec, offset));
  return isChestpieceLifted(buffer, contact);
}

describe('isChestpieceLifted', () => {
  it.each([
    ['40 bpm', [1.5], 1.5],
    ['paired beats', [0.6, 1.2], 1.3],
    ['an interval that doubles', [0.7], 1.4],
    ['an interval that doubles at a fast rate', [0.5], 1],
  ])('is false between beats with %s', (_case, intervalsSec, nextIntervalSec) => {
    expect(detectLift(intervalsSec, nextIntervalSec)).toBe(false);
  });

  it.each([0.3, 0.6, 1.5])(
    'is true 2 s after the last beat at intervals of %f s',
    (intervalSec) => {
      expect(detectLift([intervalSec], 2)).toBe(true);
    },
  );

  it('ignores a constant offset', () => {
    expect(detectLift([0.5], 2, 0.3)).toBe(true);
  });
});
