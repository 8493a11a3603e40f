import { decodeEnsemble } from './decodeEnsemble';
import { State, STATE_COUNT } from './network';

const BEAT_STATES = [
  ...Array(5).fill(State.s1),
  ...Array(6).fill(State.systole),
  ...Array(4).fill(State.s2),
  ...Array(10).fill(State.diastole),
];
const BEAT_COUNT = 25;
const DURATION_SEC = 10;

/** Returns an output whose frames give their phase probability, and otherState the remainder. */
function createOutput(probability, otherState, heartbeatLogit = 8) {
  const rows = Array(BEAT_COUNT)
    .fill(BEAT_STATES)
    .flat()
    .flatMap((state) => {
      const row = Array(STATE_COUNT).fill(0);
      row[state] += probability;
      row[otherState] += 1 - probability;
      return row;
    });
  return {
    stateProbabilities: Float32Array.from(rows),
    heartbeatFraction: otherState === State.noHeartbeat ? probability : 1,
    whole: { heartbeatLogit },
  };
}

describe('decodeEnsemble', () => {
  const distinctMember = createOutput(0.95, State.diastole);

  it('uses the average when its beats are distinct', () => {
    const average = createOutput(0.7, State.diastole);

    const decoded = decodeEnsemble({ average, members: [distinctMember] }, DURATION_SEC);

    expect(decoded).toMatchObject({ output: average, hasDoubtfulBeats: false });
  });

  it('uses the member with the most distinct beats when the members disagree', () => {
    const average = createOutput(0.45, State.diastole);
    const members = [createOutput(0.6, State.diastole), distinctMember];

    const decoded = decodeEnsemble({ average, members }, DURATION_SEC);

    expect(decoded).toMatchObject({ output: distinctMember, hasDoubtfulBeats: true });
  });

  it('finds beats that the segmenter takes for a machine', () => {
    const output = createOutput(0.3, State.noHeartbeat, -3);

    const { beats } = decodeEnsemble({ average: output, members: [output] }, DURATION_SEC);

    expect(beats).toHaveLength(BEAT_COUNT);
  });
});
