import { State, STATE_COUNT } from './network';
import { decodeRhythm, getHeartRateBpm } from './rhythm';

function createFrames(state, frameCount, probability = 0.96) {
  const row = Array(STATE_COUNT).fill((1 - probability) / (STATE_COUNT - 1));
  row[state] = probability;
  return Array(frameCount).fill(row).flat();
}

/** A frame is 16 ms, so 25 frames are 0.4 s. */
function createBeat(frameCount = 25, probability = 0.96) {
  return [
    ...createFrames(State.s1, 5, probability),
    ...createFrames(State.systole, 6, probability),
    ...createFrames(State.s2, 4, probability),
    ...createFrames(State.diastole, frameCount - 15),
  ];
}

function createIntervals(...timesSec) {
  return timesSec.slice(1).map((endSec, index) => ({ startSec: timesSec[index], endSec }));
}

function decodeParts(...parts) {
  return decodeRhythm(Float32Array.from(parts.flat()));
}

describe('decodeRhythm', () => {
  it('returns the start and end of S1 and S2 in seconds', () => {
    const { beats } = decodeParts(createFrames(State.diastole, 10), createBeat());

    expect(beats).toEqual([{ s1StartSec: 0.16, s1EndSec: 0.24, s2StartSec: 0.336, s2EndSec: 0.4 }]);
  });

  it('keeps a 1.6 s pause as one interval', () => {
    const { intervals } = decodeParts(createBeat(), createBeat(100), createBeat());

    expect(intervals).toMatchObject(createIntervals(0, 0.4, 2));
  });

  it('adds no beat for an S1-like sound that no S2 follows', () => {
    const knock = [...createFrames(State.s1, 3, 0.7), ...createFrames(State.diastole, 22)];

    expect(decodeParts(createBeat(), knock, createBeat()).intervals).toMatchObject(
      createIntervals(0, 0.8),
    );
  });

  it('measures no interval across a stretch with no heartbeat', () => {
    const noise = createFrames(State.noHeartbeat, 50);

    const rhythm = decodeParts(createBeat(), createBeat(), noise, createBeat(), createBeat());

    expect(rhythm).toMatchObject({
      intervals: [...createIntervals(0, 0.4), ...createIntervals(1.6, 2)],
    });
  });

  it('leaves out a beat of low probability', () => {
    const { beats } = decodeParts(createBeat(), createBeat(25, 0.3), createBeat());

    expect(beats.map((beat) => beat.s1StartSec)).toEqual([0, 0.8]);
  });

  it('leaves out a beat that the recording ends inside', () => {
    expect(decodeParts(createBeat(), createFrames(State.s1, 5)).beats).toHaveLength(1);
  });
});

describe('getHeartRateBpm', () => {
  const beatsAt75Bpm = Array(3).fill(createBeat(50));

  function decodeHeartRateBpm(...parts) {
    return getHeartRateBpm(decodeParts(...parts).intervals);
  }

  it('returns beats over time, not the rate of the most common interval', () => {
    expect(
      decodeHeartRateBpm(createBeat(), createBeat(), createBeat(), createBeat(75), createBeat()),
    ).toBeCloseTo(100);
  });

  it('discounts a doubtful beat that splits an interval', () => {
    const splitBeat = [...createBeat(25), ...createBeat(25, 0.55)];

    expect(decodeHeartRateBpm(...beatsAt75Bpm, splitBeat, ...beatsAt75Bpm)).toBeLessThan(75 * 1.05);
  });

  it('discounts an interval that may hold a missed beat', () => {
    const mergedBeats = [
      ...createBeat(50),
      ...createFrames(State.s1, 3, 0.7),
      ...createFrames(State.diastole, 47),
    ];

    expect(decodeHeartRateBpm(...beatsAt75Bpm, mergedBeats, ...beatsAt75Bpm)).toBeGreaterThan(
      75 * 0.95,
    );
  });
});
