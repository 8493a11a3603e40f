import { isHeartbeatCertain, isHeartbeatPlausible } from './verification';

const INTERVALS_SEC = {
  fixed: [0.496, 0.512, 0.496, 0.496, 0.512, 0.496],
  varying: [0.47, 0.47, 0.5, 0.53, 0.53, 0.5],
};

function createEvidence(heartbeatLogit, rateKind, hasLoudMurmur = false) {
  return {
    heartbeatLogit,
    logits: { atLeastGrade3: hasLoudMurmur ? 5 : -5 },
    intervals: INTERVALS_SEC[rateKind].map((endSec) => ({ startSec: 0, endSec })),
  };
}

describe('isHeartbeatPlausible', () => {
  it.each([
    [true, 1, 'fixed'],
    [false, -1, 'fixed'],
    [true, -1, 'varying'],
    [false, -3, 'varying'],
  ])('returns %s for a logit of %i at a %s rate', (expected, heartbeatLogit, rateKind) => {
    expect(isHeartbeatPlausible(createEvidence(heartbeatLogit, rateKind))).toBe(expected);
  });

  it.each([
    [true, 'varying'],
    [false, 'fixed'],
  ])('returns %s for a loud murmur with no audible S1 or S2 at a %s rate', (expected, rateKind) => {
    expect(isHeartbeatPlausible(createEvidence(-5, rateKind, true))).toBe(expected);
  });
});

describe('isHeartbeatCertain', () => {
  it.each([
    [true, 3, 'varying'],
    [false, 1, 'varying'],
    [false, 3, 'fixed'],
  ])('returns %s for a logit of %i at a %s rate', (expected, heartbeatLogit, rateKind) => {
    expect(isHeartbeatCertain(createEvidence(heartbeatLogit, rateKind))).toBe(expected);
  });
});
