import { State, STATE_COUNT } from './network';

/** A run of frames in one state; endFrame is exclusive. */
export interface Segment {
  state: number;
  startFrame: number;
  endFrame: number;
}

/** Indexed by state. Diastole may last 1.9 s, so that a sinus pause gains no beat. */
const STATE_RULES = [
  { previousState: State.diastole, minFrameCount: 2, maxFrameCount: 14 },
  { previousState: State.s1, minFrameCount: 2, maxFrameCount: 24 },
  { previousState: State.systole, minFrameCount: 2, maxFrameCount: 12 },
  { previousState: State.s2, minFrameCount: 1, maxFrameCount: 120 },
  { previousState: State.noHeartbeat, minFrameCount: 1, maxFrameCount: 1 },
];

/** Log-probability cost of leaving or rejoining the heart cycle. */
const INTERRUPTION_PENALTY = 8;
const MIN_PROBABILITY = 1e-3;

/** Row i holds each state's summed log-probability over the frames before i. */
function accumulateLogProbabilities(stateProbabilities: Float32Array): Float64Array {
  const sums = new Float64Array(stateProbabilities.length + STATE_COUNT);
  stateProbabilities.forEach((probability, index) => {
    sums[index + STATE_COUNT] = sums[index] + Math.log(probability + MIN_PROBABILITY);
  });
  return sums;
}

function getTransitionScore(fromState: number, toState: number): number {
  if (fromState === STATE_RULES[toState].previousState) {
    return 0;
  }
  const isInterruption = fromState === State.noHeartbeat || toState === State.noHeartbeat;
  return isInterruption ? -INTERRUPTION_PENALTY : -Infinity;
}

/**
 * Returns the most probable sequence of S1, systole, S2 and diastole (semi-Markov Viterbi). It
 * bounds each state's duration but assumes no rhythm. A frame with no heartbeat is its own segment.
 */
export function decodeSegments(stateProbabilities: Float32Array): Segment[] {
  const frameCount = stateProbabilities.length / STATE_COUNT;
  const logSums = accumulateLogProbabilities(stateProbabilities);
  // Each table is indexed by frame * STATE_COUNT + state.
  const entryScores = new Float64Array(logSums.length).fill(-Infinity, STATE_COUNT);
  const previousStates = new Uint8Array(logSums.length);
  const durations = new Uint8Array(logSums.length);
  const exitScores = new Float64Array(STATE_COUNT);

  for (let frame = 1; frame <= frameCount; frame++) {
    const row = frame * STATE_COUNT;
    exitScores.fill(-Infinity);
    for (let state = 0; state < STATE_COUNT; state++) {
      const { minFrameCount, maxFrameCount } = STATE_RULES[state];
      for (let duration = minFrameCount; duration <= Math.min(maxFrameCount, frame); duration++) {
        const entry = row - duration * STATE_COUNT + state;
        const score = entryScores[entry] + logSums[row + state] - logSums[entry];
        if (score > exitScores[state]) {
          exitScores[state] = score;
          durations[row + state] = duration;
        }
      }
    }
    for (let toState = 0; toState < STATE_COUNT; toState++) {
      for (let fromState = 0; fromState < STATE_COUNT; fromState++) {
        const score = exitScores[fromState] + getTransitionScore(fromState, toState);
        if (score > entryScores[row + toState]) {
          entryScores[row + toState] = score;
          previousStates[row + toState] = fromState;
        }
      }
    }
  }

  const segments: Segment[] = [];
  let state = exitScores.indexOf(Math.max(...exitScores));
  let endFrame = frameCount;
  while (endFrame > 0) {
    const startFrame = endFrame - durations[endFrame * STATE_COUNT + state];
    segments.push({ state, startFrame, endFrame });
    state = previousStates[startFrame * STATE_COUNT + state];
    endFrame = startFrame;
  }
  return segments.reverse();
}
