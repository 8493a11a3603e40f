import { isDenoisedHeartbeatPlausible, isHeartbeatPlausible } from './verification';

const INTERVALS_SEC = {
  fixed: [0.496, 0.512, 0.496, 0.496, 0.512, 0.496],
  varying: [0.47, 0.47, 0.5, 0.53, 0.53, 0.5],
};
const MURMUR_LOGITS = { absent: -5, faint: 1, soft: 5, loud: 5 };

function createEvidence(heartbeatLogit, { rate = 'varying', murmur = 'absent', weight = 0.9 }) {
  return {
    heartbeatLogit,
    logits: {
      atLeastGrade1: MURMUR_LOGITS[murmur],
      atLeastGrade3: murmur === 'loud' ? 5 : -5,
    },
    intervals: INTERVALS_SEC[rate].map((endSec) => ({ startSec: 0, endSec, weight })),
  };
}

describe('isHeartbeatPlausible', () => {
  it.each([
    [true, 3, { rate: 'fixed' }],
    [false, 1, {}],
    [false, 3, { weight: 0.1 }],
    [true, 5, { weight: 0.1 }],
    [false, 1, { murmur: 'faint' }],
    [true, 1, { murmur: 'soft' }],
    [false, -1, { murmur: 'soft' }],
    [true, -1, { murmur: 'loud' }],
    [false, -1, { murmur: 'loud', rate: 'fixed' }],
    [false, -5, { murmur: 'loud' }],
  ])('returns %s for a logit of %i with %j', (expected, heartbeatLogit, options) => {
    expect(isHeartbeatPlausible(createEvidence(heartbeatLogit, options))).toBe(expected);
  });
});

describe('isDenoisedHeartbeatPlausible', () => {
  it.each([
    [true, 3, {}],
    [false, 1, {}],
    [false, 5, { rate: 'fixed' }],
    [false, 5, { weight: 0.1 }],
  ])('returns %s for a logit of %i with %j', (expected, heartbeatLogit, options) => {
    expect(isDenoisedHeartbeatPlausible(createEvidence(heartbeatLogit, options))).toBe(expected);
  });
});
